import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Label } from '@/components/Label';
import { splitIntoPassages } from '@/lib/features/text/passages';
import { GUTTER } from '@/lib/theme/metrics';

interface PlainTextProps {
  text: string;
}

export function PlainText({ text }: PlainTextProps) {
  const passages = useMemo(() => splitIntoPassages(text), [text]);
  return (
    <FlatList
      tabIndex={0}
      data={passages}
      initialNumToRender={2}
      windowSize={7}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Label preset="monospace" selectable>
          {item}
        </Label>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
});
