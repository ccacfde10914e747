import type { CameraCapturedPicture, CameraPictureOptions } from 'expo-camera';

import { shrinkAtUri } from '@/lib/device/files/photoDecoder';
import { fileAtUri } from '@/lib/device/files/pickers';
import { graphics } from '@/lib/device/graphics/graphics';
import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { decodeImage } from '@/lib/imaging/import/decode';

import { createCaptureQueue } from './captureQueue';
import type { CameraFeed } from './feed';
import { rotationOfStill, type Grip } from './orientation';

// Android then writes the camera's own JPEG untouched. iOS always encodes again, and keeps the lens only with `exif`.
const PHOTO: CameraPictureOptions = { quality: 1, exif: true, skipProcessing: true };
// A probe is full size too: another `pictureSize` would restart the camera before every photo.
const PROBE: CameraPictureOptions = { ...PHOTO, quality: 0.3, shutterSound: false };

const fileOf = ({ uri }: CameraCapturedPicture) => fileAtUri(uri, say('camera.photoName'));

const discard = async (still: CameraCapturedPicture) => (await fileOf(still)).release();

export function stillsFeed(
  takePicture: (options: CameraPictureOptions) => Promise<CameraCapturedPicture>,
  currentGrip: () => Grip,
): CameraFeed {
  const queue = createCaptureQueue(discard);
  return {
    // expo-camera cannot tell, and ignores the torch where there is none.
    hasTorch: true,
    pace: { restMs: 250, briskMs: 500, slowMs: 2500 },
    takePhoto: () =>
      queue
        .photo(() => takePicture(PHOTO))
        .then(fileOf, (cause: unknown) => {
          throw new UserError(say('camera.noPhoto'), { cause });
        }),
    async grabFrame(maxEdge) {
      const grip = currentGrip();
      const still = await queue.probe(() => takePicture(PROBE));
      if (!still) return null;
      // The system shrinks it off the JavaScript thread, and the shutter is free meanwhile.
      const small = await shrinkAtUri(still.uri, maxEdge).finally(() => discard(still));
      const image = decodeImage(graphics, small);
      return { image, rotation: rotationOfStill(sizeOf(image), still.exif?.Orientation, grip) };
    },
  };
}
