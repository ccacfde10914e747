import type { SkImage } from '@shopify/react-native-skia';
import { create } from 'zustand';

import { FINE_FRAME_EDGE, type CameraFeed } from '@/lib/device/camera/feed';
import { graphics } from '@/lib/device/graphics/graphics';
import { tick } from '@/lib/device/system/haptics';
import { Cancelled, describeError, UserError } from '@/lib/errors';
import { dismissNotice, notify } from '@/lib/features/feedback/notices';
import { addCapture } from '@/lib/features/scan/capture';
import { originalPath } from '@/lib/features/scan/draftFolder';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { removePhoto } from '@/lib/features/scan/editing';
import { inCaptureOrder } from '@/lib/features/scan/pageIds';
import { withPhoto } from '@/lib/features/scan/photoSlot';
import { flatPreview } from '@/lib/features/scan/previews';
import { say } from '@/lib/i18n';
import { detectOutline, type Detection } from '@/lib/imaging/detect/detector';
import { inDrawScope } from '@/lib/imaging/drawing/layer';
import { shrunk } from '@/lib/imaging/drawing/shrink';
import { inspectPage } from '@/lib/imaging/inspect/inspection';
import { isSamePrint } from '@/lib/imaging/inspect/printChange';
import { MIN_FREE_BYTES, requireFreeSpace } from '@/lib/storage/freeSpace';
import { StorageFull } from '@/lib/storage/storageFull';

import { suspend } from './switches';
import { createTrigger, type Verdict } from './trigger';

const MOST_FAILURES = 3;

interface HandsFreeState {
  verdict: Verdict;
  /** The page that was taken last. */
  pageId: string | null;
  /** How many pages are being worked on. A look would be held up by that, and the camera taken for slow. */
  preparing: number;
}

export const useHandsFreeState = create<HandsFreeState>(() => ({
  verdict: 'noPage',
  pageId: null,
  preparing: 0,
}));

const newTrigger = () =>
  createTrigger({
    inspect: (frame, corners) => inspectPage(graphics, frame, corners),
    isSamePrint: (before, after) => isSamePrint(graphics, before, after),
  });

let trigger = newTrigger();
let failures = 0;

/** Of a draft that has one. */
const newestPageId = () =>
  currentDraft()
    .pages.map(({ id }) => id)
    .sort(inCaptureOrder)
    .reverse()[0];

/** Shows a page's photo to the trigger as it would a frame. */
const asFrame = <Result>(pageId: string, look: (frame: SkImage, found: Detection | null) => Result) =>
  withPhoto(originalPath(currentDraft(), pageId), (photo) =>
    inDrawScope(graphics, (scope) => {
      const frame = shrunk(scope, photo, FINE_FRAME_EDGE);
      return look(frame, detectOutline(graphics, frame));
    }),
  );

/** A page that defeats this work meets it again after Done, and its failure is shown then. */
async function prepare(work: () => Promise<unknown>): Promise<void> {
  useHandsFreeState.setState(({ preparing }) => ({ preparing: preparing + 1 }));
  await work().catch(() => {});
  useHandsFreeState.setState(({ preparing }) => ({ preparing: preparing - 1 }));
}

/** The scan's newest page may still lie in view, so it counts as taken. */
export function beginHandsFree(): void {
  trigger = newTrigger();
  failures = 0;
  useHandsFreeState.setState({ verdict: 'noPage', pageId: null });
  void prepare(async () => currentDraft().pages.length > 0 && asFrame(newestPageId(), trigger.notePhoto));
}

/** True when it is time for `takeLinedUpPage`. */
export function isPageLinedUp(frame: SkImage, found: Detection | null): boolean {
  const verdict = trigger.look(frame, found, Date.now());
  useHandsFreeState.setState({ verdict });
  return verdict === 'ready';
}

async function addPage(feed: CameraFeed): Promise<string> {
  await addCapture(await feed.takePhoto());
  return newestPageId();
}

function showAsTaken(pageId: string): void {
  // A failure that has been made good needs no notice. One that cost a page does.
  if (failures > 0 && !trigger.hasMissedPage()) dismissNotice();
  failures = 0;
  useHandsFreeState.setState({ verdict: 'taken', pageId });
  // The photo is in memory and the user is turning the page, so Done is left with little to do.
  void prepare(async () => (await flatPreview(pageId)).image.dispose());
}

/** The tick comes only once the photo is stored and found good, since it tells the user to turn the page. */
export async function takeLinedUpPage(feed: CameraFeed): Promise<void> {
  try {
    // Left to itself, the app must not use up the space that saving needs.
    await requireFreeSpace(MIN_FREE_BYTES);
    const pageId = await addPage(feed);
    if (!(await asFrame(pageId, trigger.acceptPhoto).catch(() => false))) {
      await removePhoto(pageId);
      throw new UserError(say('camera.handsFree.spoilt'));
    }
    tick();
    showAsTaken(pageId);
  } catch (error) {
    const mayPass = !(error instanceof StorageFull) && ++failures < MOST_FAILURES;
    if (mayPass || error instanceof Cancelled) throw error;
    suspend('handsFree');
    notify('error', say('camera.handsFree.stopped', { reason: describeError(error) }));
  }
}

/** The shutter, while Hands-free is on. */
export async function takePageAsItIs(feed: CameraFeed): Promise<void> {
  const pageId = await addPage(feed);
  await prepare(() => asFrame(pageId, trigger.notePhoto));
  showAsTaken(pageId);
}
