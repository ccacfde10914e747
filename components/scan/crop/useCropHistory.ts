import { useState } from 'react';

import { attempt } from '@/lib/features/feedback/notices';
import type { DraftPage } from '@/lib/features/scan/draft';
import { draftPage } from '@/lib/features/scan/draftStore';
import { cropChoiceOf, editCrop, type CropChoice } from '@/lib/features/scan/editing';
import { isSameCrop } from '@/lib/imaging/edits';

interface Step {
  before: CropChoice;
  run?: string;
}

/** Edits in one unbroken `run`, such as key presses on a handle, are undone together. */
export type EditCrop = (changes: Partial<CropChoice>, run?: string) => void;

/** Until the detector answers, taking the corners from it is a change even where nothing moves. */
const differs = (before: DraftPage, after: DraftPage) =>
  !isSameCrop(before.crop, after.crop) || (after.detection === undefined && before.stage !== after.stage);

export function useCropHistory(pageId: string) {
  const [steps, setSteps] = useState<Step[]>([]);
  // Nothing waits for the disk, or a quick second tap on Rotate or Undo would be dropped.
  const apply = (changes: Partial<CropChoice>) => void attempt(() => editCrop(pageId, changes));

  const edit: EditCrop = (changes, run) => {
    const page = draftPage(pageId);
    apply(changes);
    if (!differs(page, draftPage(pageId))) return;
    setSteps((past) =>
      run && past.at(-1)?.run === run ? past : [...past, { before: cropChoiceOf(page), run }],
    );
  };

  function undo(): void {
    const last = steps.at(-1);
    setSteps(steps.slice(0, -1));
    if (last) apply(last.before);
  }

  return { edit, undo, canUndo: steps.length > 0 };
}
