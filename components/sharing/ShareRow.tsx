import { router } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/content/Icon';
import { IconTile } from '@/components/ui/content/IconTile';
import { Row } from '@/components/ui/content/Row';
import { IconButton } from '@/components/ui/controls/IconButton';
import { UserError } from '@/lib/errors';
import { reportError } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { removeShare, type ShareEntry } from '@/lib/features/sharing/history';
import { openStoredText } from '@/lib/features/text/reading';
import { say } from '@/lib/i18n';
import { formatDetails, formatTime } from '@/lib/i18n/format';
import { ACCENTS, tint } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';

const TILES = {
  pdf: { icon: 'file-pdf-box', accent: ACCENTS.red },
  txt: { icon: 'text', accent: ACCENTS.amber },
  images: { icon: 'image-multiple-outline', accent: ACCENTS.sky },
} as const;

async function open({ isMissing, documentId, noteId, cardId, textPath, fileName }: ShareEntry) {
  if (isMissing) throw new UserError(say('storage.fileMissing'));
  if (documentId) router.navigate(`/document/${documentId}`);
  else if (noteId) router.navigate(`/note/${noteId}`);
  else if (cardId) router.navigate(`/card/${cardId}`);
  else if (textPath) {
    await runTask(say('reader.opening'), (job) => openStoredText(fileName, textPath, job));
    router.navigate('/reader');
  }
}

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="delete-outline" color={ACCENTS.red} />
  </View>
);

interface ShareRowProps {
  entry: ShareEntry;
}

export function ShareRow({ entry }: ShareRowProps) {
  const swipe = useRef<SwipeableMethods>(null);
  // In the browser, letting go of a swipe also counts as a click on the row.
  const isSwiped = useRef(false);
  const remove = () =>
    removeShare(entry.id).catch((error: unknown) => {
      swipe.current?.close();
      reportError(error);
    });

  return (
    <Swipeable
      ref={swipe}
      renderLeftActions={renderBin}
      renderRightActions={renderBin}
      leftThreshold={96}
      rightThreshold={96}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableOpen={() => void remove()}
    >
      <Row
        leading={<IconTile {...TILES[entry.format]} />}
        title={entry.fileName}
        detail={formatDetails(say(`shared.format.${entry.format}`), formatTime(entry.sharedAt))}
        tag={
          entry.isMissing
            ? { icon: 'alert-outline', accent: ACCENTS.amber, text: say('shared.missing') }
            : undefined
        }
        onPress={() => isSwiped.current || open(entry)}
        trailing={
          <IconButton icon="close" label={say('shared.remove', { name: entry.fileName })} onPress={remove} />
        }
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  bin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: tint(ACCENTS.red),
  },
});
