import { StyleSheet, View } from 'react-native';

import { advance } from '@/components/scan/advance';
import { leaveScan } from '@/components/scan/leaving';
import { usePlace } from '@/components/scan/place';
import { ScanFrame } from '@/components/scan/ScanFrame';
import { Banner } from '@/components/ui/content/Banner';
import { EmptyState } from '@/components/ui/content/EmptyState';
import { Button } from '@/components/ui/controls/Button';
import { useDraft } from '@/hooks/useDraft';
import { MAX_PAGES, roomLeft } from '@/lib/features/scan/draft';
import { say } from '@/lib/i18n';
import { formatPageCount } from '@/lib/i18n/format';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { PageActions } from './PageActions';
import { PageGrid } from './PageGrid';

export function PagesScreen() {
  const draft = useDraft();
  const chosenId = usePlace((place) => place.pageId);
  if (!draft) return null;
  const { pages } = draft;
  const chosenIndex = Math.max(
    0,
    pages.findIndex(({ id }) => id === chosenId),
  );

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
        <>
          <PageActions draft={draft} index={chosenIndex} />
          <Button
            icon="check"
            label={say('common.save')}
            disabled={pages.length === 0}
            onPress={() => advance({ type: 'save' })}
          />
        </>
      }
    >
      {roomLeft(draft) <= 0 && (
        <View style={styles.notice}>
          <Banner tone="info" text={say('pages.full', { max: MAX_PAGES })} />
        </View>
      )}
      {pages.length === 0 ? (
        <EmptyState icon="file-outline" title={say('pages.empty')} line={say('pages.emptyLine')} />
      ) : (
        <PageGrid pages={pages} chosenIndex={chosenIndex} />
      )}
    </ScanFrame>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingTop: SPACE.l },
});
