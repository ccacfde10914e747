import { EmptyState } from '@/components/ui/content/EmptyState';
import { ItemList } from '@/components/ui/frames/ItemList';
import { TabFrame } from '@/components/ui/frames/TabFrame';
import { usePagedList } from '@/hooks/usePagedList';
import { listShares } from '@/lib/features/sharing/history';
import { say } from '@/lib/i18n';

import { ShareRow } from './ShareRow';

export function SharedScreen() {
  const list = usePagedList(['shares'], listShares);
  return (
    <TabFrame title={say('tab.shared')}>
      <ItemList
        {...list}
        ListEmptyComponent={
          list.data && (
            <EmptyState
              icon="share-variant-outline"
              title={say('shared.empty')}
              line={say('shared.emptyLine')}
            />
          )
        }
        renderItem={({ item }) => <ShareRow entry={item} />}
      />
    </TabFrame>
  );
}
