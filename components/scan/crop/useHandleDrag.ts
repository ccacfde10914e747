import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { moveHandle, type Handle } from '@/lib/imaging/editor/handles';
import { extendTrail, restingPoint, type Sample } from '@/lib/imaging/editor/handlesRelease';
import { fromView, placeLens, toView, type PhotoView } from '@/lib/imaging/editor/handlesView';
import { nearestHandle, outlineInView } from '@/lib/imaging/editor/outline';
import type { Point, Quad, Size } from '@/lib/imaging/geometry';

import type { LiveCrop } from './useLiveCrop';

export interface Drag {
  handle: Handle;
  touchId: number;
  /** The corners, and the finger, as the touch began. */
  start: Quad;
  grip: Point;
  trail: Sample[];
  lens: Point;
}

/** Must put the outcome in the draft before it returns. `dropped` equals `start` after a mere tap. */
export type Drop = (handle: Handle, start: Quad, dropped: Quad) => void;

function now(): number {
  'worklet';
  return Date.now();
}

/** The gesture that moves the handles. It runs on the UI thread, and React hears only of the drop. */
export function useHandleDrag(live: LiveCrop, stage: Size, view: PhotoView, onDrop: Drop) {
  const { target, targetSides, targetRotation, progress, openTouches } = live;
  const drag = useSharedValue<Drag | null>(null);

  function finishTouch(handle: Handle, start: Quad, dropped: Quad) {
    scheduleOnUI(() => {
      'worklet';
      openTouches.set(openTouches.get() - 1);
    });
    onDrop(handle, start, dropped);
  }

  const follow = ({ start, handle, grip }: Drag, finger: Point) => {
    'worklet';
    const by = { x: finger.x - grip.x, y: finger.y - grip.y };
    target.set(by.x || by.y ? fromView(moveHandle(toView(start, view), handle, by, view), view) : start);
  };

  const grab = ({ changedTouches: [{ id, x, y }] }: GestureTouchEvent) => {
    'worklet';
    // The photo is about to turn, and must not do so under this finger.
    if (targetRotation.get() !== view.rotation) return;
    const start = target.get();
    const outline = outlineInView(start, targetSides.get(), view);
    const handle = nearestHandle(outline, { x: x - view.left, y: y - view.top });
    if (drag.get() || handle === null) return;
    const grip = { x, y };
    progress.set(1);
    openTouches.set(openTouches.get() + 1);
    drag.set({
      handle,
      touchId: id,
      start,
      grip,
      trail: [{ x, y, ms: now() }],
      lens: placeLens(grip, stage, null),
    });
  };

  const move = ({ changedTouches }: GestureTouchEvent) => {
    'worklet';
    const held = drag.get();
    const touch = changedTouches.find(({ id }) => id === held?.touchId);
    if (!held || !touch) return;
    const finger = { x: touch.x, y: touch.y, ms: now() };
    follow(held, finger);
    drag.set({ ...held, trail: extendTrail(held.trail, finger), lens: placeLens(finger, stage, held.lens) });
  };

  const drop = () => {
    'worklet';
    const held = drag.get();
    if (!held) return;
    follow(held, restingPoint(held.trail, now()));
    drag.set(null);
    scheduleOnRN(finishTouch, held.handle, held.start, target.get());
  };

  const lift = ({ changedTouches }: GestureTouchEvent) => {
    'worklet';
    if (changedTouches.some(({ id }) => id === drag.get()?.touchId)) drop();
  };

  // Touches, and not the pan's own position: that is an average, which jumps when a second finger lands.
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onTouchesDown(grab)
    .onTouchesMove(move)
    .onTouchesUp(lift)
    .onFinalize(drop);

  return { gesture, drag };
}
