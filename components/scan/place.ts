import { create } from 'zustand';

import { useDraftStore } from '@/lib/features/scan/draftStore';
import { NOTHING_PASSED, type Passed } from '@/lib/features/scan/nextStep';

interface Place {
  passed: Passed;
  /** The page that was last opened or chosen. */
  pageId: string | null;
  /** How far Pages is scrolled. */
  gridOffset: number;
}

const AT_START: Place = { passed: NOTHING_PASSED, pageId: null, gridOffset: 0 };

/** Where the user is in the open scan. Each step replaces the last, so no screen can keep this itself. */
export const usePlace = create(() => AT_START);

useDraftStore.subscribe(({ draft }, previous) => {
  if (draft?.id !== previous.draft?.id) usePlace.setState(AT_START);
});
