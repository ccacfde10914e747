const AFTER_FIRST_SCREEN_MS = 500;

/** Fetches lazy code once the first screen is up, so that it is there if the browser goes offline. */
export function fetchAhead(load: () => Promise<unknown>): void {
  setTimeout(() => load().catch(() => {}), AFTER_FIRST_SCREEN_MS);
}
