import type { SkImage } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { LiveImage } from '@/components/scan/liveImage/LiveImage';
import { handlePoint, HANDLES, type Handle } from '@/lib/imaging/editor/handles';
import { imageToView, toView, type PhotoView } from '@/lib/imaging/editor/handlesView';
import { toFractions, type Point, type Quad } from '@/lib/imaging/geometry';

import { HandleGrip } from './HandleGrip';
import { Outline } from './Outline';
import type { Drag } from './useHandleDrag';

interface OutlinedPhotoProps {
  image: SkImage;
  view: PhotoView;
  corners: DerivedValue<Quad>;
  /** The corners as of the last finished move, for screen readers. */
  restingCorners: Quad;
  drag: DerivedValue<Drag | null>;
  onNudge(handle: Handle, by: Point): void;
}

export function OutlinedPhoto({ image, view, corners, restingCorners, drag, onNudge }: OutlinedPhotoProps) {
  // Plain numbers, so that the photo is drawn again only when its place changes.
  const [width, height] = [image.width(), image.height()];
  const placement = useDerivedValue(() => ({
    matrix: imageToView({ width, height }, view, 1, { x: 0, y: 0 }),
  }));
  const quad = useDerivedValue(() => toView(corners.get(), view));
  const resting = toFractions(toView(restingCorners, view), view);

  return (
    <>
      <LiveImage image={image} size={{ width: view.width, height: view.height }} placement={placement} />
      <Outline quad={quad} size={view} dimming={0.6} />
      {HANDLES.map((handle) => (
        <HandleGrip
          key={handle}
          handle={handle}
          quad={quad}
          drag={drag}
          position={handlePoint(resting, handle)}
          onNudge={(by) => onNudge(handle, by)}
        />
      ))}
    </>
  );
}
