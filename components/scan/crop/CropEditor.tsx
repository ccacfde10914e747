import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/content/EmptyState';
import { usePalette } from '@/hooks/usePalette';
import type { DraftPage } from '@/lib/features/scan/draft';
import { say } from '@/lib/i18n';
import type { Rotation } from '@/lib/imaging/edits';
import type { Size } from '@/lib/imaging/geometry';

import { CropStage } from './CropStage';
import { CropResult } from './result/CropResult';
import { useCropAhead } from './useCropAhead';
import type { EditCrop } from './useCropHistory';
import type { CropPhoto } from './useCropPhoto';
import { useCropSteps } from './useCropSteps';
import { useLiveCrop } from './useLiveCrop';

interface CropEditorProps {
  page: DraftPage;
  photo: CropPhoto | null | undefined;
  onEdit: EditCrop;
  onTurnShown(rotation: Rotation): void;
}

export function CropEditor({ page, photo, onEdit, onTurnShown }: CropEditorProps) {
  const colors = usePalette();
  const [stage, setStage] = useState<Size>();
  const photoShows = Boolean(photo && stage);
  const toCome = useCropSteps(page, photoShows);
  const live = useLiveCrop(page.crop, toCome.includes('bend'));
  useCropAhead(page.id, photoShows && toCome.length === 0, live);
  useEffect(() => onTurnShown(live.rotation), [live.rotation, onTurnShown]);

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
    <View testID="crop-editor" aria-busy={!photoShows || toCome.length > 0} style={styles.fill}>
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
      <CropResult page={page} photo={photo} live={live} toCome={toCome} onEdit={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'center' },
});
