import { lacksFront, nextToCrop, pageToRetake, roomLeft, type Draft } from './draft';

/** The step that reopened a page, and that gets it back. */
export type Origin = 'enhance' | 'review';

/** Something that the user has done. The draft already holds its result. */
export type ScanEvent =
  | { type: 'openCamera' | 'photosAdded' | 'photoDiscarded' | 'captureDone' | 'backFromCamera' }
  | { type: 'resumed' | 'backFromCrop' | 'enhanceDone' | 'save' }
  | { type: 'recrop' | 'refilter'; pageId: string }
  | { type: 'cropClosed' | 'turnToPhoto' | 'backFromEnhance' | 'turnToPage'; pageId: string; from?: Origin };

export type Screen =
  { to: 'camera' | 'pages' | 'card' | 'export' } | { to: 'crop' | 'enhance'; pageId: string; from?: Origin };

export type Step = Screen | { to: 'readText' | 'leave' | 'stay' };

/** What the user came through on the way to this screen. Back leads only to these. */
export interface Passed {
  review: boolean;
  camera: boolean;
  /** The end of taking photos, after which Confirm does not return to the camera. */
  done: boolean;
}

export const NOTHING_PASSED: Passed = { review: false, camera: false, done: false };

export const isReview = ({ to }: Step) => to === 'pages' || to === 'card';

export function passedAfter(passed: Passed, draft: Draft, event: ScanEvent, step: Step): Passed {
  if (isReview(step)) return { review: true, camera: false, done: true };
  if (step.to === 'camera' && !pageToRetake(draft)) return { ...passed, camera: true, done: false };
  return event.type === 'captureDone' ? { ...passed, done: true } : passed;
}

const CAMERA: Step = { to: 'camera' };

function review(draft: Draft): Step {
  if (draft.purpose !== 'card') return { to: 'pages' };
  return lacksFront(draft) ? CAMERA : { to: 'card' };
}

function cropNext(draft: Draft): Step | undefined {
  const page = nextToCrop(draft);
  return page && { to: 'crop', pageId: page.id };
}

function afterCapture(draft: Draft): Step {
  if (draft.purpose === 'text') return { to: 'readText' };
  const page = draft.purpose === 'scan' && draft.pages.find(({ isNew }) => isNew);
  return page ? { to: 'enhance', pageId: page.id } : review(draft);
}

const wantsBack = (draft: Draft) => draft.awaitsBack && roomLeft(draft) > 0;

const wantsMorePhotos = (draft: Draft, passed: Passed) =>
  !passed.done && (draft.mode === 'batch' || wantsBack(draft));

const beforeCamera = (draft: Draft, passed: Passed): Step =>
  passed.review && !lacksFront(draft) ? review(draft) : { to: 'leave' };

const beforeCrop = (draft: Draft, passed: Passed) => (passed.camera ? CAMERA : beforeCamera(draft, passed));

function beforeRetake(draft: Draft): Step | undefined {
  const page = pageToRetake(draft);
  return page && { to: 'crop', pageId: page.id, from: page.isNew ? undefined : 'review' };
}

function afterDiscard(draft: Draft, passed: Passed): Step {
  const isTakingPhotos = passed.camera && !passed.done;
  return draft.pages.length > 0 && !isTakingPhotos ? afterCapture(draft) : beforeCrop(draft, passed);
}

function whereItWasLeft(draft: Draft): Step {
  // A card's form has its own way to add the back.
  if (draft.pages.length === 0 || (draft.purpose === 'scan' && wantsBack(draft))) return CAMERA;
  // A photo to be read has no screen after Crop to wait on.
  return draft.purpose === 'text' ? { to: 'crop', pageId: draft.pages[0].id } : review(draft);
}

/** The whole order of a scan's screens. */
export function nextStep(draft: Draft, event: ScanEvent, passed: Passed): Step {
  switch (event.type) {
    case 'openCamera':
      return CAMERA;
    case 'photosAdded':
      return cropNext(draft) ?? { to: 'stay' };
    case 'photoDiscarded':
      return cropNext(draft) ?? afterDiscard(draft, passed);
    case 'backFromCamera':
      return beforeRetake(draft) ?? beforeCamera(draft, passed);
    case 'captureDone':
      return cropNext(draft) ?? afterCapture(draft);
    case 'cropClosed':
      if (event.from === 'enhance') return { to: 'enhance', pageId: event.pageId };
      if (event.from === 'review') return review(draft);
      return cropNext(draft) ?? (wantsMorePhotos(draft, passed) ? CAMERA : afterCapture(draft));
    case 'backFromCrop':
      return beforeCrop(draft, passed);
    case 'turnToPhoto':
      return { to: 'crop', pageId: event.pageId, from: event.from };
    case 'backFromEnhance':
      return event.from ? review(draft) : { to: 'crop', pageId: event.pageId, from: 'enhance' };
    case 'turnToPage':
      return { to: 'enhance', pageId: event.pageId, from: event.from };
    case 'enhanceDone':
      return review(draft);
    case 'recrop':
      return { to: 'crop', pageId: event.pageId, from: 'review' };
    case 'refilter':
      return { to: 'enhance', pageId: event.pageId, from: 'review' };
    case 'save':
      // Back from the camera can bring photos here that nobody has looked at.
      return cropNext(draft) ?? { to: 'export' };
    case 'resumed':
      return cropNext(draft) ?? whereItWasLeft(draft);
  }
}
