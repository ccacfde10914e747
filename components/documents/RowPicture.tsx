import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/ui/content/StoredImage';
import { usePalette } from '@/hooks/usePalette';

interface RowPictureProps {
  path: string | null;
  /** Stands in where there is no picture. */
  children: ReactNode;
}

/** A first page, at the head of a row. */
export function RowPicture({ path, children }: RowPictureProps) {
  const colors = usePalette();
  return (
    <View style={styles.slot}>
      {path ? (
        <StoredImage
          path={path}
          label=""
          fit="cover"
          style={[styles.picture, { borderColor: colors.hairline }]}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: 42, height: 54, justifyContent: 'center' },
  picture: { flex: 1, borderWidth: 1, borderRadius: 4 },
});
