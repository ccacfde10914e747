import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Label } from '@/components/ui/content/Label';
import { piecesOf } from '@/lib/text/pieces';
import { GUTTER } from '@/lib/theme/metrics';

/** Short enough to lay out in a frame or two. */
const PASSAGE_LENGTH = 2000;

interface PlainTextProps {
  text: string;
}

export function PlainText({ text }: PlainTextProps) {
  const passages = useMemo(() => [...piecesOf(text, PASSAGE_LENGTH)], [text]);
  return (
    <FlatList
      tabIndex={0}
      data={passages}
      initialNumToRender={2}
      windowSize={7}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Label preset="monospace" selectable>
          {item.replace(/\n$/, '')}
        </Label>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
});
