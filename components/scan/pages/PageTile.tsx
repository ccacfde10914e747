import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlace } from '@/components/scan/place';
import { Label } from '@/components/ui/content/Label';
import { Tappable } from '@/components/ui/controls/Tappable';
import { usePalette } from '@/hooks/usePalette';
import type { DraftPage } from '@/lib/features/scan/draft';
import { say } from '@/lib/i18n';
import { formatDetails } from '@/lib/i18n/format';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import { TILE_RATIO } from './gridLayout';
import { PageThumbnail } from './PageThumbnail';
import { useIsAtRest } from './useTilesAtRest';

interface PageTileProps {
  page: DraftPage;
  number: number;
  isChosen: boolean;
}

export const PageTile = memo(function PageTile({ page, number, isChosen }: PageTileProps) {
  const colors = usePalette();
  const isAtRest = useIsAtRest(number - 1);
  const side = page.side !== null && say(`common.side.${page.side}`);
  return (
    <Tappable
      testID={`page-${number}`}
      role="radio"
      aria-checked={isChosen}
      label={formatDetails(say('common.page', { number }), side)}
      onPress={() => usePlace.setState({ pageId: page.id })}
      style={styles.tile}
    >
      <PageThumbnail page={page} aspectRatio={TILE_RATIO} mayDraw={isAtRest} />
      {isChosen && <View style={[styles.ring, { borderColor: colors.brand }]} />}
      <View style={[styles.badge, { backgroundColor: isChosen ? colors.brand : colors.hairline }]}>
        <Label preset="smallControl" color={isChosen ? 'onBrand' : 'text'}>
          {formatDetails(String(number), side)}
        </Label>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.card, overflow: 'hidden' },
  ring: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: RADIUS.card },
  badge: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderTopRightRadius: RADIUS.chip,
  },
});
