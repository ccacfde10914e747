import type { SkImage } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { LiveImage } from '@/components/scan/liveImage/LiveImage';
import { sidesOf } from '@/lib/imaging/bend/bend';
import { HANDLES, type Handle } from '@/lib/imaging/editor/handles';
import { imageToView, type PhotoView } from '@/lib/imaging/editor/handlesView';
import { handleOn, outlineInView } from '@/lib/imaging/editor/outline';
import type { Crop } from '@/lib/imaging/edits';
import type { Point } from '@/lib/imaging/geometry';

import { HandleGrip } from './HandleGrip';
import { Outline } from './Outline';
import type { Drag } from './useHandleDrag';
import type { LiveCrop } from './useLiveCrop';

interface OutlinedPhotoProps {
  image: SkImage;
  view: PhotoView;
  live: LiveCrop;
  /** As of the last finished move, for screen readers. */
  crop: Crop;
  drag: DerivedValue<Drag | null>;
  onNudge(handle: Handle, by: Point): void;
}

export function OutlinedPhoto({
  image,
  view,
  live: { corners, sides },
  crop,
  drag,
  onNudge,
}: OutlinedPhotoProps) {
  // Plain numbers, so that the photo is drawn again only when its place changes.
  const [width, height] = [image.width(), image.height()];
  const placement = useDerivedValue(() => ({
    matrix: imageToView({ width, height }, view, 1, { x: 0, y: 0 }),
  }));
  const outline = useDerivedValue(() => outlineInView(corners.get(), sides.get(), view));
  const resting = outlineInView(crop.corners, sidesOf(crop.bend), view);
  function positionOf(handle: Handle): Point {
    const { x, y } = handleOn(resting, handle);
    return { x: x / view.width, y: y / view.height };
  }

  return (
    <>
      <LiveImage image={image} size={{ width: view.width, height: view.height }} placement={placement} />
      <Outline outline={outline} size={view} dimming={0.6} />
      {HANDLES.map((handle) => (
        <HandleGrip
          key={handle}
          handle={handle}
          outline={outline}
          drag={drag}
          position={positionOf(handle)}
          onNudge={(by) => onNudge(handle, by)}
        />
      ))}
    </>
  );
}
