import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import type { EditCrop } from '@/hooks/useCropHistory';
import type { CropPhoto } from '@/hooks/useCropPhoto';
import { useHandleDrag } from '@/hooks/useHandleDrag';
import { useHandleEdits } from '@/hooks/useHandleEdits';
import type { LiveCorners } from '@/hooks/useLiveCorners';
import type { DraftPage } from '@/lib/features/scan/draft';
import { toFractions, type Size } from '@/lib/imaging/geometry';
import { handlePoint, HANDLES } from '@/lib/imaging/handles';
import { fitPhoto, imageToView, toView } from '@/lib/imaging/handlesView';
import { sizeOf } from '@/lib/imaging/pixels';

import { HandleGrip } from './HandleGrip';
import { LiveImage } from './LiveImage';
import { Magnifier } from './Magnifier';
import { Outline } from './Outline';

interface CropStageProps {
  page: DraftPage;
  photo: CropPhoto;
  size: Size;
  live: LiveCorners;
  onEdit: EditCrop;
}

/** The photo with its handles. A touch anywhere on the stage may grab one, also beside the photo. */
export function CropStage({ page, photo, size, live, onEdit }: CropStageProps) {
  const { corners, rotation } = page.crop;
  const { shown } = live;
  const view = useMemo(() => fitPhoto(sizeOf(photo.full), rotation, size), [photo, rotation, size]);
  const screenSize = useMemo(() => sizeOf(photo.screen), [photo]);
  const matrix = useDerivedValue(() => imageToView(screenSize, view, 1, { x: 0, y: 0 }));
  const quad = useDerivedValue(() => toView(shown.get(), view));
  const { drop, nudge } = useHandleEdits(page.id, photo.full, view, onEdit);
  const { gesture, drag } = useHandleDrag(live, size, view, drop);
  const { left, top, width, height } = view;
  const resting = toFractions(toView(corners, view), view);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View testID="crop-photo" style={[styles.photo, { left, top, width, height }]}>
          <LiveImage image={photo.screen} size={{ width, height }} matrix={matrix} />
          <Outline quad={quad} size={view} dimming={0.6} />
          {HANDLES.map((handle) => (
            <HandleGrip
              key={handle}
              handle={handle}
              quad={quad}
              drag={drag}
              position={handlePoint(resting, handle)}
              onNudge={(by) => nudge(handle, by)}
            />
          ))}
        </View>
        <Magnifier photo={photo.full} view={view} quad={quad} drag={drag} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute' },
});
