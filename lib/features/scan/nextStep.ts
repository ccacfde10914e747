import { nextToCrop, roomLeft, type Draft } from './draft';

/** The step that reopened a page, and that gets it back, or Done on the camera, which does not. */
export type Origin = 'enhance' | 'review' | 'done';

/** Something that the user has done. The draft already holds its result. */
export type ScanEvent =
  | { type: 'openCamera' | 'photosAdded' | 'photoDiscarded' | 'captureDone' | 'backFromCamera' }
  | { type: 'resumed' | 'enhanceDone' | 'save' }
  | { type: 'recrop' | 'refilter'; pageId: string }
  | { type: 'cropClosed' | 'backFromEnhance' | 'turnToPage'; pageId: string; from?: Origin };

export type Screen =
  { to: 'camera' | 'pages' | 'card' | 'export' } | { to: 'crop' | 'enhance'; pageId: string; from?: Origin };

export type Step = Screen | { to: 'readText' | 'leave' | 'stay' };

const review = ({ purpose }: Draft): Step => ({ to: purpose === 'card' ? 'card' : 'pages' });

function cropNext(draft: Draft, from?: Origin): Step | undefined {
  const page = nextToCrop(draft);
  return page && { to: 'crop', pageId: page.id, from };
}

function afterCapture(draft: Draft): Step {
  if (draft.purpose === 'card') return review(draft);
  if (draft.purpose === 'text') return { to: 'readText' };
  return { to: 'enhance', pageId: (draft.pages.find((page) => page.isNew) ?? draft.pages[0]).id };
}

const wantsMorePhotos = (draft: Draft) => draft.mode === 'batch' || (draft.awaitsBack && roomLeft(draft) > 0);

function whereItWasLeft(draft: Draft): Step {
  if (draft.pages.length === 0) return { to: 'camera' };
  // A photo to be read has no screen after Crop to wait on.
  return draft.purpose === 'text' ? { to: 'crop', pageId: draft.pages[0].id } : review(draft);
}

/** The whole order of a scan's screens. */
export function nextStep(draft: Draft, event: ScanEvent): Step {
  switch (event.type) {
    case 'openCamera':
      return { to: 'camera' };
    case 'photosAdded':
      return cropNext(draft) ?? { to: 'stay' };
    case 'photoDiscarded':
      return cropNext(draft) ?? { to: 'camera' };
    case 'backFromCamera':
      return draft.pages.length > 0 ? review(draft) : { to: 'leave' };
    case 'captureDone':
      return cropNext(draft, 'done') ?? afterCapture(draft);
    case 'cropClosed':
      if (event.from === 'enhance') return { to: 'enhance', pageId: event.pageId };
      if (event.from === 'review') return review(draft);
      if (event.from === 'done') return nextStep(draft, { type: 'captureDone' });
      return cropNext(draft) ?? (wantsMorePhotos(draft) ? { to: 'camera' } : afterCapture(draft));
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
      return { to: 'export' };
    case 'resumed':
      return cropNext(draft) ?? whereItWasLeft(draft);
  }
}
