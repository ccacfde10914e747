import type { SkImage } from '@shopify/react-native-skia';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Label } from '@/components/ui/content/Label';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Tappable } from '@/components/ui/controls/Tappable';
import { NoticeSlot } from '@/components/ui/frames/NoticeSlot';
import { AlwaysDark } from '@/components/ui/frames/Themed';
import { present } from '@/components/ui/overlays/present';
import { useDraft } from '@/hooks/useDraft';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import type { Size } from '@/lib/imaging/geometry';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { FlattenedPage } from './FlattenedPage';

interface LargePreviewProps {
  pageId: string;
  /** At full size. */
  photo: SkImage;
  onClose(): void;
}

function LargePreview({ pageId, photo, onClose }: LargePreviewProps) {
  const colors = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState<Size>();
  // From the draft, since the bend or the turn may arrive while this is open.
  const crop = useDraft()?.pages.find(({ id }) => id === pageId)?.crop;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={say('crop.previewTitle')}
      testID="large-preview"
      style={[styles.fill, { backgroundColor: colors.screen, paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.header}>
        <Label role="heading" preset="title" style={styles.fill}>
          {say('crop.previewTitle')}
        </Label>
        <IconButton icon="close" label={say('common.close')} onPress={onClose} />
      </View>
      <NoticeSlot />
      <Tappable
        role="img"
        label={say('crop.preview')}
        onPress={onClose}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        style={styles.page}
      >
        {crop && room && (
          <FlattenedPage photo={photo} crop={crop} room={room}>
            <ActivityIndicator aria-hidden color={colors.secondaryText} />
          </FlattenedPage>
        )}
      </Tappable>
    </View>
  );
}

export const showLargePreview = (pageId: string, photo: SkImage) =>
  present((close) => (
    <AlwaysDark>
      <LargePreview pageId={pageId} photo={photo} onClose={close} />
    </AlwaysDark>
  ));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s, paddingLeft: GUTTER },
  page: { flex: 1, justifyContent: 'center', margin: SPACE.m },
});
