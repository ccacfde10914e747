import { filesIn, leaveInCache, phone, resetPhone } from '@/__tests__/support/phone';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';
import { PROBE_TIMEOUT_MS } from '@/lib/device/camera/captureQueue';
import { FRAME_EDGE } from '@/lib/device/camera/feed';
import { USUAL_GRIP } from '@/lib/device/camera/orientation';
import { stillsFeed } from '@/lib/device/camera/stills';

beforeEach(resetPhone);
afterEach(() => jest.useRealTimers());

const still = (bytes = sampleJpeg(), exif = {}) => ({ uri: leaveInCache('Camera', '.jpg', bytes), exif });
const feedOf = (takePicture) => stillsFeed(takePicture, () => USUAL_GRIP);

it('takes a silent probe, shrinks it, reads its rotation and leaves no file', async () => {
  const takePicture = jest.fn(async () => still(sampleJpeg(), { Orientation: 8 }));
  const { image, rotation } = await feedOf(takePicture).grabFrame(FRAME_EDGE);
  expect(takePicture).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
  expect([image.width(), image.height(), rotation]).toEqual([0.75 * FRAME_EDGE, FRAME_EDGE, 180]);
  expect(filesIn('cache')).toEqual([]);
});

it('never reads a probe into JavaScript at full size', async () => {
  await feedOf(async () => still()).grabFrame(FRAME_EDGE);
  expect(phone.reads).toHaveLength(1);
  expect(phone.reads[0]).toBeLessThan(sampleJpeg().length / 2);
});

it('deletes a probe that cannot be decoded', async () => {
  await expect(feedOf(async () => still(sampleJpeg().slice(0, 200))).grabFrame(FRAME_EDGE)).rejects.toThrow();
  expect(filesIn('cache')).toEqual([]);
});

it('deletes a probe that arrives after it was given up', async () => {
  jest.useFakeTimers();
  let deliver;
  const frame = feedOf(() => new Promise((resolve) => (deliver = resolve))).grabFrame(FRAME_EDGE);
  await Promise.all([expect(frame).rejects.toThrow(), jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS)]);
  deliver(still());
  expect(filesIn('cache')).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(filesIn('cache')).toEqual([]);
});

it('hands the photo over as the camera wrote it, with its EXIF', async () => {
  const takePicture = jest.fn(async () => still());
  const photo = await feedOf(takePicture).takePhoto();
  expect(takePicture).toHaveBeenCalledWith({ quality: 1, exif: true, skipProcessing: true });
  expect((await photo.read()).join()).toBe(sampleJpeg().join());
  await photo.release();
  expect(filesIn('cache')).toEqual([]);
});

it('says in plain words when the camera fails', async () => {
  const feed = feedOf(() => Promise.reject(new Error('ERR_IMAGE_CAPTURE_FAILED')));
  await expect(feed.takePhoto()).rejects.toThrow('The camera did not deliver the photo. Try again.');
});
