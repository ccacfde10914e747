import { filesIn, phone, readFrom, resetPhone } from '@/__tests__/support/phone';
import { GalleryDenied } from '@/lib/device/files/pickedFile';
import { saveImagesToDevice, savePdfToDevice } from '@/lib/device/outgoing/saveToDevice';
import { shareFiles, shareText } from '@/lib/device/outgoing/share';

const outgoing = (name: string, mimeType: string, ...bytes: number[]) => ({
  name,
  mimeType,
  read: async () => Uint8Array.from(bytes),
});
const pdf = outgoing('Rent 1/2 [Łódź] #3 100%.pdf', 'application/pdf', 1, 2, 3);
const PDF_NAME = 'Rent 1-2 (Łódź) #3 100%.pdf';
const pages = (count: number) =>
  Array.from({ length: count }, (_, index) => outgoing(`Lease ${index + 1}.jpg`, 'image/jpeg', index));
const arrived = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    name: `Lease ${index + 1}.jpg`,
    bytes: Uint8Array.of(index),
  }));

beforeEach(resetPhone);

describe('sharing', () => {
  it('shares a PDF under its display name, and says so as the sheet opens', async () => {
    const onOpen = jest.fn(() => phone.shared.length);
    await shareFiles([pdf], onOpen);
    expect(phone.shared).toEqual([
      { mimeType: 'application/pdf', files: [{ name: PDF_NAME, bytes: Uint8Array.of(1, 2, 3) }] },
    ]);
    expect(onOpen.mock.results).toEqual([{ type: 'return', value: 0 }]);
  });

  it('shares 100 images in one sheet, each written before the next is read', async () => {
    const writtenAtRead = [];
    const watched = pages(100).map((page) => ({
      ...page,
      read: () => (writtenAtRead.push(filesIn('cache').length), page.read()),
    }));
    await shareFiles(watched, () => {});
    expect(phone.shared).toEqual([{ mimeType: 'image/jpeg', files: arrived(100) }]);
    expect(writtenAtRead).toEqual([...Array(100).keys()]);
  });

  it('opens no sheet and leaves no copy when a file cannot be written', async () => {
    const onOpen = jest.fn();
    phone.freeBytes = 2;
    await expect(shareFiles([...pages(2), pdf], onOpen)).rejects.toThrow('Not enough storage');
    expect(onOpen).not.toHaveBeenCalled();
    expect(filesIn('cache')).toEqual([]);
  });

  it('shares text as text', async () => {
    const onOpen = jest.fn();
    await shareText('Note', 'Привет', onOpen);
    expect(phone.shared).toEqual([{ text: 'Привет' }]);
    expect(onOpen).toHaveBeenCalledTimes(1);
  });

  it('shares text that is too long for a message whole, as a file', async () => {
    const text = 'я'.repeat(300_000);
    await shareText('Note', text, () => {});
    const [{ name, bytes }] = phone.shared[0].files;
    expect([name, new TextDecoder().decode(bytes)]).toEqual(['Note.txt', text]);
  });
});

describe('saving to the device', () => {
  it('saves a PDF where the user chooses, with no permission', async () => {
    expect(await savePdfToDevice(pdf)).toBe(true);
    expect(readFrom('saved', PDF_NAME)).toEqual(Uint8Array.of(1, 2, 3));
    expect(filesIn('cache')).toEqual([]);
    expect(phone.asked.size).toBe(0);
  });

  it('gives false on Cancel', async () => {
    phone.cancelsSaving = true;
    expect(await savePdfToDevice(pdf)).toBe(false);
    expect([...filesIn('saved'), ...filesIn('cache')]).toEqual([]);
  });

  it('leaves no half-written PDF on a full disk', async () => {
    phone.freeBytes = 2;
    await expect(savePdfToDevice(pdf)).rejects.toThrow('Not enough storage');
    expect([...filesIn('saved'), ...filesIn('cache')]).toEqual([]);
  });

  it('adds images to the gallery in order', async () => {
    expect(await saveImagesToDevice(pages(3))).toBe(true);
    expect(phone.gallery).toEqual(arrived(3));
    expect(filesIn('cache')).toEqual([]);
  });

  it('adds an image whose name holds punctuation', async () => {
    await saveImagesToDevice([outgoing("Mum's ID, front & back!.jpg", 'image/jpeg', 1)]);
    expect(phone.gallery).toMatchObject([{ name: "Mum's ID, front & back!.jpg" }]);
  });

  it('explains a refused gallery', async () => {
    phone.allows.savingPhotos = false;
    await expect(saveImagesToDevice(pages(1))).rejects.toBeInstanceOf(GalleryDenied);
    expect(phone.gallery).toEqual([]);
  });
});
