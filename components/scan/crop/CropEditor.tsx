import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/content/EmptyState';
import { Label } from '@/components/ui/content/Label';
import { usePalette } from '@/hooks/usePalette';
import type { DraftPage } from '@/lib/features/scan/draft';
import { isPiece } from '@/lib/features/scan/pageIds';
import { say } from '@/lib/i18n';
import type { Size } from '@/lib/imaging/geometry';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { CropStage } from './CropStage';
import { FlatPreview, PREVIEW } from './FlatPreview';
import { useCornerDetection } from './useCornerDetection';
import type { EditCrop } from './useCropHistory';
import type { CropPhoto } from './useCropPhoto';
import { useLiveCorners } from './useLiveCorners';

interface CropEditorProps {
  page: DraftPage;
  photo: CropPhoto | null | undefined;
  onEdit: EditCrop;
}

function advice({ id, detection, stage }: DraftPage, hasLooked: boolean) {
  if (!hasLooked) return 'crop.looking';
  if (isPiece(id) && stage === 'fresh') return 'crop.piece';
  if (detection?.sure || stage === 'confirmed') return 'crop.sure';
  return detection ? 'crop.unsure' : 'crop.notFound';
}

export function CropEditor({ page, photo, onEdit }: CropEditorProps) {
  const colors = usePalette();
  const [stage, setStage] = useState<Size>();
  const live = useLiveCorners(page.crop);
  const photoShows = Boolean(photo && stage);
  const hasLooked = useCornerDetection(page, photoShows);
  const line = advice(page, hasLooked);

  if (photo === null) {
    return (
      <View testID="crop-editor" aria-busy={false} style={styles.fill}>
        <EmptyState
          icon="image-off-outline"
          title={say('crop.unreadable')}
          line={say('crop.unreadableLine')}
        />
      </View>
    );
  }
  return (
    <View testID="crop-editor" aria-busy={!(photoShows && hasLooked)} style={styles.fill}>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) => setStage({ width: layout.width, height: layout.height })}
      >
        {photo && stage ? (
          <CropStage page={page} photo={photo} size={stage} live={live} onEdit={onEdit} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.secondaryText} />
        )}
      </View>
      <View style={styles.result}>
        <View style={PREVIEW}>
          {photo && <FlatPreview image={photo.small} corners={live.shown} crop={page.crop} />}
        </View>
        <Label
          role="status"
          aria-live="polite"
          preset="smallControl"
          color={line === 'crop.sure' ? 'secondaryText' : 'text'}
          style={styles.fill}
        >
          {say(line)}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'center' },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.m,
  },
});
