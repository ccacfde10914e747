import { safeFileName, type OutgoingFile } from './outgoingFile';

// Chromium silently drops every download past the tenth in one second.
const GAP_MS = 125;
const URL_LIFETIME_MS = 30_000;

/** Hands files to the browser, one at a time. `onStart` fires with the first. */
export async function download(files: OutgoingFile[], onStart?: () => void): Promise<void> {
  for (const [index, file] of files.entries()) {
    const bytes = (await file.read()) as Uint8Array<ArrayBuffer>;
    if (index === 0) onStart?.();
    else await new Promise((resolve) => setTimeout(resolve, GAP_MS));
    const href = URL.createObjectURL(new Blob([bytes], { type: file.mimeType }));
    Object.assign(document.createElement('a'), { href, download: safeFileName(file.name) }).click();
    setTimeout(() => URL.revokeObjectURL(href), URL_LIFETIME_MS);
  }
}
