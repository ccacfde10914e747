import type { SkImage } from '@shopify/react-native-skia';

import type { PickedFile } from '@/lib/device/files/pickedFile';
import type { Rotation } from '@/lib/imaging/edits';
import type { Size } from '@/lib/imaging/geometry';

/** Twice the detector's own working size, which samples between its pixels. */
export const FRAME_EDGE = 448;
/** For Hands-free. At this size a pixel is 0.4 mm of A4, so blur shows before it spoils ordinary print. */
export const FINE_FRAME_EDGE = 896;

/** A small picture of everything that the preview shows. */
export interface Frame {
  /** The caller disposes it. */
  image: SkImage;
  /** Degrees clockwise that lay the image over the preview. */
  rotation: Rotation;
}

export interface Pace {
  /** The least pause between two looks. */
  restMs: number;
  /** A frame that takes longer to come makes the pauses grow, since the shutter has to wait behind it. */
  briskMs: number;
  /** A look that takes longer is too late to help with aiming. */
  slowMs: number;
}

/** A running camera: video frames in the browser, silent stills on a phone. */
export interface CameraFeed {
  hasTorch: boolean;
  pace: Pace;
  /** Unmirrored, at the camera's best resolution. */
  takePhoto(): Promise<PickedFile>;
  /** Null while the camera has no frame to spare. */
  grabFrame(maxEdge: number): Promise<Frame | null>;
}

export type CameraProblem = 'denied' | 'absent' | 'failed' | 'silent';

export interface CameraState {
  /** Absent while the camera starts, rests or has a problem. */
  feed?: CameraFeed;
  problem?: CameraProblem;
}

export interface PreviewProps {
  /** False lets go of the camera. Turning true again checks the permission afresh. */
  active: boolean;
  torch: boolean;
  onState(state: CameraState): void;
  /** The picture's proportions, where they are not 3:4. The preview's box must take them. */
  onShape(shape: Size): void;
}
