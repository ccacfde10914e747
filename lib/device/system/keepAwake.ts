import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Stops the screen from locking, where the system allows it, until the returned function is called. */
export function keepAwake(): () => void {
  const tag = `task ${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
