import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { beginCapture } from '@/components/scan/entering';
import { Card } from '@/components/ui/content/Card';
import { EmptyState } from '@/components/ui/content/EmptyState';
import { IconTile } from '@/components/ui/content/IconTile';
import { Label } from '@/components/ui/content/Label';
import { Button } from '@/components/ui/controls/Button';
import { Tappable } from '@/components/ui/controls/Tappable';
import { ScrollBody } from '@/components/ui/frames/ScrollBody';
import { TabFrame } from '@/components/ui/frames/TabFrame';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { listCards } from '@/lib/features/wallet/cards';
import { say } from '@/lib/i18n';
import type { WalletCard } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { describeCardType } from './cardTypes';

interface CardTileProps {
  card: WalletCard;
}

function CardTile({ card: { id, name, type } }: CardTileProps) {
  const { icon, label } = describeCardType(type);
  return (
    <View style={styles.cell}>
      <Card style={styles.fill}>
        <Tappable
          label={`${name}, ${label}`}
          onPress={() => router.navigate(`/card/${id}`)}
          style={styles.tile}
        >
          <IconTile icon={icon} accent={ACCENTS.indigo} place="grid" />
          <View>
            <Label preset="strong" numberOfLines={2}>
              {name}
            </Label>
            <Label preset="caption" color="secondaryText">
              {label}
            </Label>
          </View>
        </Tappable>
      </Card>
    </View>
  );
}

export function WalletScreen() {
  const cards = useLibraryQuery(['cards'], listCards);
  return (
    <TabFrame
      title={say('tab.wallet')}
      footer={<Button icon="plus" label={say('wallet.add')} onPress={() => beginCapture('card')} />}
    >
      <ScrollBody>
        {cards?.length === 0 ? (
          <EmptyState
            icon="card-account-details-outline"
            title={say('wallet.empty')}
            line={say('wallet.emptyLine')}
          />
        ) : (
          <View style={styles.grid}>
            {cards?.map((card) => (
              <CardTile key={card.id} card={card} />
            ))}
          </View>
        )}
      </ScrollBody>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER / 2 },
  cell: { width: '50%', padding: GUTTER / 2 },
  tile: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l },
});
