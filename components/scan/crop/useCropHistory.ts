import { useState } from 'react';

import { attempt } from '@/lib/features/feedback/notices';
import { isSameCropState, type CropChoice, type CropState } from '@/lib/features/scan/cropChoice';
import { draftPage } from '@/lib/features/scan/draftStore';
import { editCrop, restoreCrop } from '@/lib/features/scan/editing';

interface Step {
  before: CropState;
  run?: string;
}

/** Edits in one unbroken `run`, such as key presses on a handle, are undone together. */
export type EditCrop = (changes: Partial<CropChoice>, run?: string) => void;

/** Nothing here waits for the disk, or a quick second tap on Rotate or Undo would be dropped. */
export function useCropHistory(pageId: string) {
  const [steps, setSteps] = useState<Step[]>([]);

  const edit: EditCrop = (changes, run) => {
    const before = draftPage(pageId);
    void attempt(() => editCrop(pageId, changes));
    if (isSameCropState(before, draftPage(pageId))) return;
    setSteps((past) => (run && past.at(-1)?.run === run ? past : [...past, { before, run }]));
  };

  function undo(): void {
    const last = steps.at(-1);
    setSteps(steps.slice(0, -1));
    if (last) void attempt(() => restoreCrop(pageId, last.before));
  }

  return { edit, undo, canUndo: steps.length > 0 };
}
