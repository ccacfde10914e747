import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { StoredImage } from '@/components/ui/content/StoredImage';
import { ActionBar } from '@/components/ui/controls/ActionBar';
import { Button } from '@/components/ui/controls/Button';
import { Gone } from '@/components/ui/frames/Gone';
import { NotLoaded } from '@/components/ui/frames/NotLoaded';
import { goBack, ScreenFrame } from '@/components/ui/frames/ScreenFrame';
import { confirmRisk } from '@/components/ui/overlays/ask';
import { showMenu } from '@/components/ui/overlays/choose';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { usePalette } from '@/hooks/usePalette';
import { runTask } from '@/lib/features/feedback/tasks';
import { shareCard } from '@/lib/features/sharing/sharing';
import { cardSides, deleteCard, getCard } from '@/lib/features/wallet/cards';
import { say } from '@/lib/i18n';
import { formatDetails } from '@/lib/i18n/format';
import { SIDES, type Document, type WalletCard } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';
import { GUTTER } from '@/lib/theme/metrics';

import { describeCardType } from './cardTypes';

const FLIP = {
  backfaceVisibility: 'hidden',
  transitionProperty: 'transform',
  transitionDuration: 350,
} as const;

function share(card: WalletCard) {
  const as = (format: Document['format']) => () =>
    runTask(say('share.preparing'), (job) => shareCard(card, format, job));
  return showMenu(card.name, [
    { label: say('share.asPdf'), icon: 'file-pdf-box', onPress: as('pdf') },
    { label: say('share.asImages'), icon: 'image-multiple-outline', onPress: as('images') },
  ]);
}

async function remove({ id, name }: WalletCard) {
  if (!(await confirmRisk(say('common.deleteNamed', { name }), say('common.cannotUndo')))) return;
  await deleteCard(id);
  goBack();
}

interface CardScreenProps {
  id: string;
}

export function CardScreen({ id }: CardScreenProps) {
  const colors = usePalette();
  const card = useLibraryQuery(['card', id], () => getCard(id));
  const [shown, setShown] = useState(0);
  if (!card) return card === null ? <Gone /> : <NotLoaded />;
  const { icon, label } = describeCardType(card.type);
  const sideName = (index: number) => say(`common.side.${SIDES[index]}`);

  return (
    <ScreenFrame
      title={card.name}
      subtitle={formatDetails(label, sideName(shown))}
      icon={icon}
      accent={ACCENTS.indigo}
      footer={
        <>
          <ActionBar
            actions={[
              card.backPath !== null && {
                label: say('wallet.flip'),
                icon: 'rotate-3d-variant',
                onPress: () => setShown(1 - shown),
              },
              { label: say('common.delete'), icon: 'delete-outline', onPress: () => remove(card) },
            ]}
          />
          <Button icon="share-variant-outline" label={say('share.action')} onPress={() => share(card)} />
        </>
      }
    >
      <View style={[styles.stage, { backgroundColor: colors.hairline }]}>
        {cardSides(card).map((path, index) => (
          <Animated.View
            key={path}
            aria-hidden={index !== shown}
            style={[
              styles.side,
              FLIP,
              { transform: [{ perspective: 1200 }, { rotateY: `${(index - shown) * 180}deg` }] },
            ]}
          >
            <StoredImage path={path} label={sideName(index)} style={styles.picture} />
          </Animated.View>
        ))}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  side: { position: 'absolute', inset: GUTTER },
  picture: { flex: 1 },
});
