import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import { advance } from '@/components/scan/advance';
import { leaveScan } from '@/components/scan/leaving';
import { ScanFrame } from '@/components/scan/ScanFrame';
import { Banner } from '@/components/ui/content/Banner';
import { EmptyState } from '@/components/ui/content/EmptyState';
import { ButtonRow } from '@/components/ui/controls/ButtonRow';
import { useDraft } from '@/hooks/useDraft';
import { attempt } from '@/lib/features/feedback/notices';
import { MAX_PAGES, roomLeft, type DraftPage } from '@/lib/features/scan/draft';
import { movePage } from '@/lib/features/scan/editing';
import { say } from '@/lib/i18n';
import { formatPageCount } from '@/lib/i18n/format';
import { GUTTER } from '@/lib/theme/metrics';

import { PageTile } from './PageTile';

const renderTile: SortableGridRenderItem<DraftPage> = ({ item, index }) => (
  <PageTile page={item} index={index} />
);

const drop = ({ key, toIndex }: SortableGridDragEndParams<DraftPage>) =>
  void attempt(() => movePage(key, toIndex));

export function PagesScreen() {
  const draft = useDraft();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  if (!draft) return null;
  const { pages } = draft;
  const isFull = roomLeft(draft) <= 0;

  return (
    <ScanFrame
      title={say('pages.title')}
      subtitle={
        pages.length > 1
          ? say('pages.hint', { pages: formatPageCount(pages.length) })
          : formatPageCount(pages.length)
      }
      icon="book-open-page-variant-outline"
      onBack={leaveScan}
      footer={
        <ButtonRow
          buttons={[
            {
              kind: 'add',
              icon: 'plus',
              label: say('pages.add'),
              disabled: isFull,
              onPress: () => advance({ type: 'openCamera' }),
            },
            {
              icon: 'check',
              label: say('common.save'),
              disabled: pages.length === 0,
              onPress: () => advance({ type: 'save' }),
            },
          ]}
        />
      }
    >
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
        {isFull && <Banner tone="info" text={say('pages.full', { max: MAX_PAGES })} />}
        {pages.length === 0 ? (
          <EmptyState icon="file-outline" title={say('pages.empty')} line={say('pages.emptyLine')} />
        ) : (
          <Sortable.Grid
            data={pages}
            renderItem={renderTile}
            columns={2}
            rowGap={GUTTER}
            columnGap={GUTTER}
            scrollableRef={scroller}
            activeItemScale={1.05}
            inactiveItemOpacity={1}
            onDragEnd={drop}
          />
        )}
      </Animated.ScrollView>
    </ScanFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
});
