/** On a phone all code is in the app's bundle already. */
export function fetchAhead(_load: () => Promise<unknown>): void {}
