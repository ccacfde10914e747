import { memoryDevice } from '@/__tests__/support/memoryDevice';
import { pickedFile, restart } from '@/__tests__/support/nodeApp';
import { readPageSizes } from '@/__tests__/support/pdfReaders';
import { paintPicture } from '@/__tests__/support/pictures';
import { graphics } from '@/lib/device/graphics/graphics';
import { addPhotos } from '@/lib/features/scan/capture';
import { startDraft } from '@/lib/features/scan/draftStore';
import { shareCard } from '@/lib/features/sharing/sharing';
import { listCards, saveCard } from '@/lib/features/wallet/cards';

test.each([
  ['id', 595, 842],
  ['licence', 595, 842],
  ['certificate', 842, 595],
])('each side of a wide %s is shared on a sheet of %d×%d', async (type, width, height) => {
  await restart(memoryDevice());
  startDraft('card');
  const side = pickedFile(
    'a.png',
    paintPicture(graphics, { width: 86, height: 54 }, () => 90).encodeToBytes(),
  );
  await addPhotos([side, side]);
  await saveCard({ name: 'Mine', type }, {});
  const shareFiles = jest.spyOn(jest.requireMock('@/lib/device/outgoing/share'), 'shareFiles');
  await shareCard((await listCards())[0], 'pdf', {});
  const [[file]] = shareFiles.mock.lastCall;
  expect(readPageSizes(await file.read())).toEqual(Array(2).fill({ width, height }));
});
