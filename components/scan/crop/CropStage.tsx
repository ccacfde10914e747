import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { DraftPage } from '@/lib/features/scan/draft';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { fitPhoto } from '@/lib/imaging/editor/handlesView';
import type { Size } from '@/lib/imaging/geometry';

import { Magnifier } from './Magnifier';
import { OutlinedPhoto } from './OutlinedPhoto';
import { TurningFrame } from './TurningFrame';
import type { EditCrop } from './useCropHistory';
import type { CropPhoto } from './useCropPhoto';
import { useHandleDrag } from './useHandleDrag';
import { useHandleEdits } from './useHandleEdits';
import type { LiveCrop } from './useLiveCrop';

interface CropStageProps {
  page: DraftPage;
  photo: CropPhoto;
  size: Size;
  live: LiveCrop;
  onEdit: EditCrop;
}

/** The photo with its handles. A touch anywhere on the stage may grab one, also beside the photo. */
export function CropStage({ page, photo, size, live, onEdit }: CropStageProps) {
  const { rotation } = live;
  const view = useMemo(() => fitPhoto(sizeOf(photo.full), rotation, size), [photo, rotation, size]);
  const [views, setViews] = useState({ current: view, previous: view });
  if (views.current !== view) setViews({ current: view, previous: views.current });
  const { drop, nudge } = useHandleEdits(page, photo.full, view, onEdit);
  const { gesture, drag } = useHandleDrag(live, size, view, drop);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.stage]}>
        <TurningFrame key={rotation} view={view} previous={views.previous}>
          <OutlinedPhoto
            image={photo.screen}
            view={view}
            live={live}
            crop={page.crop}
            drag={drag}
            onNudge={nudge}
          />
        </TurningFrame>
        <Magnifier photo={photo.full} view={view} live={live} drag={drag} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
});
