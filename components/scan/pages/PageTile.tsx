import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { advance } from '@/components/scan/advance';
import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Tappable } from '@/components/ui/controls/Tappable';
import { confirmRisk } from '@/components/ui/overlays/ask';
import { showMenu } from '@/components/ui/overlays/choose';
import type { DraftPage } from '@/lib/features/scan/draft';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { movePage, removePage } from '@/lib/features/scan/editing';
import { say } from '@/lib/i18n';
import { formatDetails } from '@/lib/i18n/format';
import { SPACE } from '@/lib/theme/metrics';

import { PageThumbnail } from './PageThumbnail';

function askWhereTo(pageId: string, index: number): Promise<void> {
  const last = currentDraft().pages.length - 1;
  const to = (target: number) => ({
    disabled: target === index || target < 0 || target > last,
    onPress: () => movePage(pageId, target),
  });
  return showMenu(say('pages.move', { number: index + 1 }), [
    { label: say('pages.moveFirst'), icon: 'page-first', ...to(0) },
    { label: say('pages.moveEarlier'), icon: 'chevron-left', ...to(index - 1) },
    { label: say('pages.moveLater'), icon: 'chevron-right', ...to(index + 1) },
    { label: say('pages.moveLast'), icon: 'page-last', ...to(last) },
  ]);
}

interface PageTileProps {
  page: DraftPage;
  index: number;
}

export const PageTile = memo(function PageTile({ page, index }: PageTileProps) {
  const number = index + 1;

  async function remove() {
    if (await confirmRisk(say('pages.deleteTitle', { number }), say('common.cannotUndo')))
      await removePage(page.id);
  }

  return (
    <Card testID={`page-${number}`}>
      <PageThumbnail page={page} aspectRatio={0.85} />
      <Tappable
        label={say('pages.move', { number })}
        onPress={() => askWhereTo(page.id, index)}
        style={styles.title}
      >
        <Label preset="control" style={styles.name} numberOfLines={1}>
          {formatDetails(
            say('common.page', { number }),
            page.side !== null && say(`common.side.${page.side}`),
          )}
        </Label>
        <Icon name="swap-horizontal" size={20} />
      </Tappable>
      <View style={styles.actions}>
        <IconButton
          icon="crop"
          label={say('pages.recrop', { number })}
          onPress={() => advance({ type: 'recrop', pageId: page.id })}
        />
        <IconButton
          icon="auto-fix"
          label={say('pages.refilter', { number })}
          onPress={() => advance({ type: 'refilter', pageId: page.id })}
        />
        <IconButton icon="delete-outline" label={say('pages.delete', { number })} onPress={remove} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.l },
  name: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
