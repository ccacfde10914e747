import { databaseInFormat, filesInFormat } from '@/__tests__/support/storedLibrary';
import { rewriteDatabase } from '@/scripts/support/browserDatabase';

import { heading } from './steps';
import { expect } from './test';

/** Opens the app on a library as a release stored it. */
export async function openLibraryInFormat(page, origin, version) {
  await page.goto('/');
  await expect(heading(page, 'No documents yet')).toBeVisible();
  await rewriteDatabase(page, origin, () => databaseInFormat(version));
  await page.evaluate(
    async (files) => {
      for (const [names, base64] of files) {
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1))
          folder = await folder.getDirectoryHandle(name, { create: true });
        const stream = await (await folder.getFileHandle(names.at(-1), { create: true })).createWritable();
        await stream.write(Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0)));
        await stream.close();
      }
    },
    filesInFormat(version).map(([path, bytes]) => [path.split('/'), Buffer.from(bytes).toString('base64')]),
  );
  await page.goto('/');
}
