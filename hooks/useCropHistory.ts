import { useState } from 'react';

import { attempt } from '@/lib/features/feedback/notices';
import { draftPage } from '@/lib/features/scan/draftStore';
import { editCrop } from '@/lib/features/scan/editing';
import type { Crop } from '@/lib/imaging/edits';
import { distance } from '@/lib/imaging/geometry';

interface Step {
  before: Crop;
  run?: string;
}

/** Edits in one unbroken `run`, such as key presses on a handle, are undone together. */
export type EditCrop = (changes: Partial<Crop>, run?: string) => void;

const isSame = (a: Crop, b: Crop) =>
  a.rotation === b.rotation && a.corners.every((corner, index) => distance(corner, b.corners[index]) < 1e-6);

export function useCropHistory(pageId: string) {
  const [steps, setSteps] = useState<Step[]>([]);
  // Nothing waits for the disk, or a quick second tap on Rotate or Undo would be dropped.
  const apply = (changes: Partial<Crop>) => void attempt(() => editCrop(pageId, changes));

  const edit: EditCrop = (changes, run) => {
    const before = draftPage(pageId).crop;
    if (!isSame(before, { ...before, ...changes })) {
      setSteps((past) => (run && past.at(-1)?.run === run ? past : [...past, { before, run }]));
    }
    apply(changes);
  };

  function undo(): void {
    const last = steps.at(-1);
    setSteps(steps.slice(0, -1));
    if (last) apply(last.before);
  }

  return { edit, undo, canUndo: steps.length > 0 };
}
