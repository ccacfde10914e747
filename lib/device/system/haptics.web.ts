const TICK_MS = 10;

export function tick(): void {
  // Safari has no vibration, and Chromium logs an error for one before the first tap.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(TICK_MS);
}
