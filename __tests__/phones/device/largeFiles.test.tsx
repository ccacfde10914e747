import { createHash, randomFillSync } from 'node:crypto';

import { filesIn, phone, readFrom, resetPhone } from '@/__tests__/support/phone';
import { pickFile, pickPhotos } from '@/lib/device/files/pickers';
import { savePdfToDevice } from '@/lib/device/outgoing/saveToDevice';
import { deviceFiles } from '@/lib/storage/deviceFiles';

beforeEach(resetPhone);

const large = randomFillSync(new Uint8Array(100 * 2 ** 20 - 3));
const hashOf = (bytes) => createHash('md5').update(bytes).digest('hex');
const HASH = hashOf(large);

it('reads a picked PDF and a picked photo of 100 MB, and leaves no copy', async () => {
  phone.fileToPick = { name: 'a.pdf', bytes: large };
  phone.photosToPick = [{ name: 'a.jpg', bytes: large }];
  for (const file of [await pickFile('pdf'), ...(await pickPhotos(1))]) {
    expect(hashOf(await file.read())).toBe(HASH);
    await file.release();
  }
  expect([...filesIn('cache'), ...filesIn('temporary')]).toEqual([]);
});

it('reads such a PDF back from the library, and saves it to the device', async () => {
  await deviceFiles.write('library/a.pdf', large);
  await savePdfToDevice({
    name: 'a.pdf',
    mimeType: 'application/pdf',
    read: () => deviceFiles.read('library/a.pdf'),
  });
  expect(hashOf(readFrom('saved', filesIn('saved')[0]))).toBe(HASH);
});
