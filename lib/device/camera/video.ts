import { fileAtUri } from '@/lib/device/files/pickers';
import { graphics } from '@/lib/device/graphics/graphics';
import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { MAX_TEXTURE_EDGE } from '@/lib/imaging/drawing/graphics';
import { imageFromPixels } from '@/lib/imaging/drawing/pixels';
import { shrinkToEdge, type Size } from '@/lib/imaging/geometry';

import type { CameraFeed, CameraProblem } from './feed';

// expo-camera's browser side takes the default 640×480 and mirrors a laptop's camera, so it is not used.

const PHOTO_QUALITY = 0.95;
// Plain values are wishes: the browser picks the camera's nearest mode, and `resizeMode` stops it cropping to fit.
const BEST_VIDEO = {
  facingMode: 'environment',
  width: MAX_TEXTURE_EDGE,
  height: 0.75 * MAX_TEXTURE_EDGE,
  resizeMode: 'none',
};
const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'absent',
};

export const openStream = async () => navigator.mediaDevices.getUserMedia({ video: BEST_VIDEO });

export const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export const problemBehind = (error: Error): CameraProblem => PROBLEMS[error.name] ?? 'failed';

export const videoSize = (video: HTMLVideoElement): Size => ({
  width: video.videoWidth,
  height: video.videoHeight,
});

const hasTorch = (stream: MediaStream) => 'torch' in stream.getVideoTracks()[0].getSettings();

export async function setTorch(stream: MediaStream, torch: boolean): Promise<void> {
  if (!hasTorch(stream)) return;
  await stream.getVideoTracks()[0].applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] });
}

function snapshot(video: HTMLVideoElement, { width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser could not make a canvas');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(video, 0, 0, width, height);
  return context;
}

export function videoFeed(video: HTMLVideoElement, stream: MediaStream): CameraFeed {
  const hasPicture = () => stream.active && video.readyState >= video.HAVE_CURRENT_DATA;
  return {
    hasTorch: hasTorch(stream),
    pace: { restMs: 60, briskMs: 500, slowMs: 1500 },
    async takePhoto() {
      if (!hasPicture()) throw new UserError(say('camera.noPhoto'));
      const { canvas } = snapshot(video, videoSize(video));
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
      const uri = URL.createObjectURL(jpeg);
      return fileAtUri(uri, say('camera.photoName')).finally(() => URL.revokeObjectURL(uri));
    },
    async grabFrame(maxEdge) {
      if (!hasPicture()) return null;
      const size = shrinkToEdge(videoSize(video), maxEdge);
      const { data } = snapshot(video, size).getImageData(0, 0, size.width, size.height);
      return {
        image: imageFromPixels(graphics, { ...size, rgba: new Uint8Array(data.buffer) }),
        rotation: 0,
      };
    },
  };
}
