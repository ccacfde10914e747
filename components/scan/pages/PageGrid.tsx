import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import { usePlace } from '@/components/scan/place';
import { attempt } from '@/lib/features/feedback/notices';
import type { DraftPage } from '@/lib/features/scan/draft';
import { movePage } from '@/lib/features/scan/editing';
import { say } from '@/lib/i18n';
import type { Size } from '@/lib/imaging/geometry';
import { GUTTER } from '@/lib/theme/metrics';

import { columnsIn, offsetToShow, TILE_GAP } from './gridLayout';
import { PageTile } from './PageTile';
import { useTilesAtRest } from './useTilesAtRest';

interface PageGridProps {
  pages: DraftPage[];
  chosenIndex: number;
}

/** Opens where it was left, and scrolls only as far as it takes to keep the chosen page in view. */
export function PageGrid({ pages, chosenIndex }: PageGridProps) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [view, setView] = useState<Size>();
  const [contentHeight, setContentHeight] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  useTilesAtRest(view, isDragging);
  const renderTile = useCallback<SortableGridRenderItem<DraftPage>>(
    ({ item, index }) => <PageTile page={item} number={index + 1} isChosen={index === chosenIndex} />,
    [chosenIndex],
  );

  useEffect(() => {
    if (!view || contentHeight <= view.height) return;
    const y = offsetToShow(view, chosenIndex, usePlace.getState().gridOffset);
    scroller.current?.scrollTo({ y, animated: false });
  }, [chosenIndex, contentHeight, scroller, view]);

  function drop({ key, toIndex }: SortableGridDragEndParams<DraftPage>): void {
    setIsDragging(false);
    void attempt(() => movePage(key, toIndex));
    usePlace.setState({ pageId: key });
  }

  return (
    <Animated.ScrollView
      ref={scroller}
      role="radiogroup"
      aria-label={say('pages.title')}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
      onContentSizeChange={(_, height) => setContentHeight(height)}
      onScroll={({ nativeEvent }) => usePlace.setState({ gridOffset: nativeEvent.contentOffset.y })}
    >
      <Sortable.Grid
        data={pages}
        renderItem={renderTile}
        columns={columnsIn(view?.width ?? 0)}
        rowGap={TILE_GAP}
        columnGap={TILE_GAP}
        scrollableRef={scroller}
        activeItemScale={1.05}
        inactiveItemOpacity={1}
        onDragStart={() => setIsDragging(true)}
        onDragEnd={drop}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
});
