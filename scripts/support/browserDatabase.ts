import type { Page } from '@playwright/test';

/** In the browser, expo-sqlite keeps each database in a pool file behind a header of this size. */
const HEADER_BYTES = 4096;
const DATABASE_FILE = `(async () => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    if ((await (await handle.getFile()).slice(0, 512).text()).includes('flatleaf.db\\0')) return handle;
  }
})()`;

/** Rewrites the database of an app that has run once. It leaves a static file open in place of the app. */
export async function rewriteDatabase(
  page: Page,
  origin: string,
  change: (stored: Buffer) => Buffer,
): Promise<void> {
  await page.goto(`${origin}/metadata.json`);
  const file = await page.evaluateHandle<FileSystemFileHandle>(DATABASE_FILE);
  const stored = await file.evaluate(
    async (handle, start) => [...new Uint8Array(await (await handle.getFile()).slice(start).arrayBuffer())],
    HEADER_BYTES,
  );
  await file.evaluate(
    async (handle, { position, bytes }) => {
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position, data: new Uint8Array(bytes) });
      await stream.truncate(position + bytes.length);
      await stream.close();
    },
    { position: HEADER_BYTES, bytes: [...change(Buffer.from(stored))] },
  );
}
