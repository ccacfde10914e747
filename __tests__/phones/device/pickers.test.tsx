import { filesIn, isIos, phone, resetPhone } from '@/__tests__/support/phone';
import { namedSample, sampleJpeg } from '@/__tests__/support/samplePhotos';
import { clearCacheCopies } from '@/lib/device/files/cache';
import { GalleryDenied } from '@/lib/device/files/pickedFile';
import { pickFile, pickPhotos } from '@/lib/device/files/pickers';

const file = (name: string, ...bytes: number[]) => ({ name, bytes: Uint8Array.from(bytes) });

beforeEach(resetPhone);

describe('pickPhotos', () => {
  it('keeps the picked order, and lets damaged and empty photos through untouched', async () => {
    phone.photosToPick = [file('z.jpg', 1, 2, 3), namedSample(), file('a.png')];
    const picked = await pickPhotos(10);
    expect(picked.map(({ name, size }) => [name, size])).toEqual([
      ['z.jpg', 3],
      ['page-1.jpg', sampleJpeg().length],
      ['a.png', 0],
    ]);
    expect(await picked[0].read()).toEqual(Uint8Array.of(1, 2, 3));
    expect(phone.asked.size).toBe(0);
  });

  it.each([
    [0, 0],
    [1, 1],
    [2, 2],
    [500, 3],
  ])('with room for %i, takes %i of three', async (limit, taken) => {
    phone.photosToPick = [file('1.jpg'), file('2.jpg'), file('3.jpg')];
    expect(await pickPhotos(limit)).toHaveLength(taken);
  });

  it('numbers a photo that has no name', async () => {
    phone.photosToPick = [file('a.jpg'), file('')];
    expect((await pickPhotos(2))[1].name).toBe('Photo 2');
  });

  it('deletes its copy on release, however often that is called', async () => {
    phone.photosToPick = [file('a.jpg', 1)];
    const [picked] = await pickPhotos(1);
    expect(filesIn('cache')).toHaveLength(1);
    await picked.release();
    await picked.release();
    expect(filesIn('cache')).toEqual([]);
  });

  it('tells Cancel from a refusal', async () => {
    expect(await pickPhotos(5)).toEqual([]);
    phone.allows.pickingPhotos = false;
    await expect(pickPhotos(5)).rejects.toBeInstanceOf(GalleryDenied);
  });
});

describe('pickFile', () => {
  it("reads the file, and releases the app's copy but never the user's own", async () => {
    phone.fileToPick = file('Łódź #1 100%.TXT', 72, 105);
    const picked = await pickFile('text');
    expect(picked).toMatchObject({ name: 'Łódź #1 100%.TXT', size: 2 });
    expect(await picked.read()).toEqual(Uint8Array.of(72, 105));
    await picked.release();
    expect([...filesIn('cache'), ...filesIn('temporary')]).toEqual([]);
    expect(filesIn('outside')).toEqual(isIos ? [] : ['Łódź #1 100%.TXT']);
  });

  it('leaves no copy after a sweep, even if it was never released', async () => {
    phone.fileToPick = file('a.pdf', 1);
    await pickFile('pdf');
    await clearCacheCopies();
    expect([...filesIn('cache'), ...filesIn('temporary')]).toEqual([]);
  });

  it('gives null on Cancel', async () => {
    expect(await pickFile('pdf')).toBeNull();
  });
});
