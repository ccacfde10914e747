import { router, type Href } from 'expo-router';

import { reportError } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { readDraftText } from '@/lib/features/ocr/recognition';
import { setRetake } from '@/lib/features/scan/capture';
import { currentDraft, retireDraft } from '@/lib/features/scan/draftStore';
import { markReviewed } from '@/lib/features/scan/editing';
import {
  isReview,
  nextStep,
  passedAfter,
  type ScanEvent,
  type Screen,
  type Step,
} from '@/lib/features/scan/nextStep';
import { say } from '@/lib/i18n';

import { leaveScan } from './leaving';
import { usePlace } from './place';

const routeOf = (screen: Screen): Href =>
  'pageId' in screen
    ? { pathname: `/scan/${screen.to}`, params: { page: screen.pageId, from: screen.from } }
    : `/scan/${screen.to}`;

async function readText(): Promise<void> {
  const draft = currentDraft();
  await runTask(say('ocr.reading'), readDraftText);
  router.replace('/recognised');
  await retireDraft(draft);
}

function takeStep(event: ScanEvent): Step {
  const [draft, { passed }] = [currentDraft(), usePlace.getState()];
  const step = nextStep(draft, event, passed);
  usePlace.setState({ passed: passedAfter(passed, draft, event, step) });
  if ('pageId' in step) usePlace.setState({ pageId: step.pageId });
  if (event.type === 'backFromCamera' && draft.retakeOf) setRetake(null).catch(reportError);
  if (isReview(step)) markReviewed().catch(reportError);
  return step;
}

/**
 * Goes wherever `nextStep` says. Each step replaces the last, so that no hidden screen holds the camera or a
 * photo. The first is pushed, over the tab that the scan began on.
 */
export async function advance(event: ScanEvent, move: 'replace' | 'push' = 'replace'): Promise<void> {
  const step = takeStep(event);
  switch (step.to) {
    case 'stay':
      return;
    case 'leave':
      return leaveScan();
    case 'readText':
      return readText();
    case 'export':
      // Pages stays underneath, for an ordinary Back.
      return router.navigate(routeOf(step));
    default:
      return router[move](routeOf(step));
  }
}
