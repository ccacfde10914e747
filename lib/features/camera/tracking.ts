import type { SkImage } from '@shopify/react-native-skia';

import type { CameraFeed } from '@/lib/device/camera/feed';
import type { Quad } from '@/lib/imaging/geometry';

import { overPreview } from './overPreview';
import { follow, NO_TRACK, type Sighting } from './steadying';

/** The first look compiles the shaders, and any one may meet a busy moment. */
const STRIKES = 3;
/** Detection holds the JavaScript thread, and this leaves three quarters of it to the screen. */
const REST_PER_WORK = 3;
/** A camera that takes a second is then free for the shutter 60% of the time, and one that takes two 69%. */
const REST_PER_DELAY = 3;
/** Lets the screen's transition end and the exposure settle. */
const FIRST_REST_MS = 400;

interface Tracker {
  frameEdge: number;
  detect(frame: SkImage): Sighting | null;
  /** In fractions of the preview. Called only when the outline changes. */
  onOutline(corners: Quad | null): void;
  /** Tracking has stopped, after several looks in a row that were slow or failed. */
  onTooSlow(): void;
}

/** Looks for the page again and again, one look at a time, until the returned function is called. */
export function trackOutline(
  feed: CameraFeed,
  { frameEdge, detect, onOutline, onTooSlow }: Tracker,
): () => void {
  let track = NO_TRACK;
  let strikes = 0;
  let stopped = false;
  let timer = setTimeout(lookAndRest, FIRST_REST_MS);

  function show(sighting: Sighting | null): void {
    const before = track.shown;
    track = follow(track, sighting, Date.now());
    if (track.shown !== before) onOutline(track.shown);
  }

  /** Returns how long it held the thread. */
  async function look(): Promise<number> {
    const asked = Date.now();
    const grabbing = feed.grabFrame(frameEdge);
    // A browser copies the frame before it returns; a phone takes its still on another thread.
    const grabMs = Date.now() - asked;
    const frame = await grabbing;
    if (!frame) return 0;
    const began = Date.now() - grabMs;
    try {
      if (stopped) return 0;
      const found = detect(frame.image);
      show(found && { corners: overPreview(found.corners, frame.rotation), sure: found.sure });
      return Date.now() - began;
    } finally {
      frame.image.dispose();
    }
  }

  async function lookAndRest(): Promise<void> {
    const began = Date.now();
    const workMs = await look().catch(() => null);
    if (stopped) return;
    const lookMs = Date.now() - began;
    strikes = workMs === null || lookMs > feed.pace.slowMs ? strikes + 1 : 0;
    if (strikes === STRIKES) return onTooSlow();
    if (workMs === null) show(null);
    // Capped, so that compiling the shaders does not hold up the second look for long.
    const forScreen = Math.min(REST_PER_WORK * (workMs ?? 0), feed.pace.slowMs);
    const forShutter = REST_PER_DELAY * (lookMs - (workMs ?? 0) - feed.pace.briskMs);
    timer = setTimeout(lookAndRest, Math.max(feed.pace.restMs, forScreen, forShutter));
  }

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
