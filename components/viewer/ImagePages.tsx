import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { StoredImage } from '@/components/ui/content/StoredImage';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { usePalette } from '@/hooks/usePalette';
import { pageImagePaths } from '@/lib/features/documents/documents';
import { say } from '@/lib/i18n';

import { PAGE_GAP } from './pdfViewProps';

interface ImagePagesProps {
  documentId: string;
  onPageChange(index: number): void;
}

/** One image to a screenful. */
export function ImagePages({ documentId, onPageChange }: ImagePagesProps) {
  const colors = usePalette();
  const paths = useLibraryQuery(['pageImages', documentId], () => pageImagePaths(documentId));
  const [height, setHeight] = useState(0);
  return (
    <FlatList
      tabIndex={0}
      data={height > 0 ? paths : []}
      keyExtractor={(path) => path}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
      onLayout={({ nativeEvent }) => setHeight((last) => nativeEvent.layout.height || last)}
      onScroll={({ nativeEvent }) =>
        onPageChange(Math.max(0, Math.round(nativeEvent.contentOffset.y / height)))
      }
      style={{ backgroundColor: colors.hairline }}
      renderItem={({ item, index }) => (
        <StoredImage
          path={item}
          label={say('common.page', { number: index + 1 })}
          style={[styles.page, { height: height - 2 * PAGE_GAP }]}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  page: { margin: PAGE_GAP },
});
