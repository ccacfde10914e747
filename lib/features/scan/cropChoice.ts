import { isSameCrop, type Rotation } from '@/lib/imaging/edits';
import { FULL_FRAME, isSameQuad, type Quad } from '@/lib/imaging/geometry';

import { CROP_STEPS, type CropStep, type DraftPage } from './draft';

/** The user's say in a crop. What is null is left to the app, whenever it answers. */
export interface CropChoice {
  corners: Quad | null;
  rotation: Rotation | null;
  flattensCurves: boolean;
}

export const AUTOMATIC: CropChoice = { corners: null, rotation: null, flattensCurves: true };

/** All that an edit on Crop can change, and so all that Undo puts back. */
export type CropState = Pick<DraftPage, 'crop' | 'setByUser' | 'flattensCurves' | 'pending'>;

/** Taking over from a step that has yet to answer is a change, even where nothing moves. */
export const isSameCropState = (a: CropState, b: CropState) =>
  isSameCrop(a.crop, b.crop) &&
  a.flattensCurves === b.flattensCurves &&
  a.pending.join() === b.pending.join();

const choiceIn = ({ crop, setByUser, flattensCurves }: CropState): CropChoice => ({
  corners: setByUser.corners ? crop.corners : null,
  rotation: setByUser.rotation ? crop.rotation : null,
  flattensCurves,
});

const hasSameOutline = (a: CropChoice, b: CropChoice) =>
  a.flattensCurves === b.flattensCurves &&
  (a.corners && b.corners ? isSameQuad(a.corners, b.corners) : a.corners === b.corners);

/** The page's crop as far as it is known at once, and the steps that will complete it. */
export function afterChoice(page: DraftPage, changes: Partial<CropChoice>): CropState {
  const before = choiceIn(page);
  const choice = { ...before, ...changes };
  // An automatic turn starts from where the photo stands, so that it turns once.
  const crop = { ...page.crop, rotation: choice.rotation ?? page.crop.rotation };
  const due = new Set(page.pending);
  const setDue = (step: CropStep, isDue: boolean) => (isDue ? due.add(step) : due.delete(step));

  const isRedrawn = !hasSameOutline(before, choice);
  if (isRedrawn) {
    crop.corners = choice.corners ?? page.detection?.corners ?? FULL_FRAME;
    delete crop.bend;
    setDue('corners', !choice.corners && page.detection === undefined);
    setDue('bend', choice.flattensCurves && (due.has('corners') || !isSameQuad(crop.corners, FULL_FRAME)));
  }
  if (changes.rotation !== undefined && (isRedrawn || choice.rotation !== before.rotation))
    setDue('turn', choice.rotation === null);

  return {
    crop,
    setByUser: { corners: choice.corners !== null, rotation: choice.rotation !== null },
    flattensCurves: choice.flattensCurves,
    pending: CROP_STEPS.filter((step) => due.has(step)),
  };
}
