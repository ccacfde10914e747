import { AppState, type AppStateStatus } from 'react-native';

import { disposeIfImage } from '@/lib/imaging/drawing/disposal';
import { nextTurn } from '@/lib/job';

const isAway = (state: AppStateStatus) => state === 'inactive' || state === 'background';

function untilActive(): Promise<void> {
  return new Promise((resolve) => {
    const waiting = AppState.addEventListener('change', (state) => {
      if (isAway(state)) return;
      waiting.remove();
      resolve();
    });
  });
}

/** iOS refuses GPU work in the background and behind the lock screen, so work that met either is done again. */
export async function whileActive<Result>(
  work: () => Result | Promise<Result>,
  discard: (spoilt: Result) => void = disposeIfImage,
): Promise<Result> {
  for (;;) {
    if (isAway(AppState.currentState)) await untilActive();
    let hasLeft = false;
    const watching = AppState.addEventListener('change', (state) => (hasLeft ||= isAway(state)));
    const outcome = (async () => work())();
    // Drawing holds the thread, so word that the app has left comes only after it.
    await outcome.then(nextTurn, nextTurn);
    watching.remove();
    if (!hasLeft) return outcome;
    await outcome.then(discard, () => {});
  }
}
