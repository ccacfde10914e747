/** In the browser, photos, picked files and downloads pass through memory only, so there is nothing to clear. */
export async function clearCacheCopies(): Promise<void> {}
