import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { StoredImage } from '@/components/StoredImage';
import type { Action } from '@/components/Tappable';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import { formatDate, formatDetails, formatPageCount, formatSize } from '@/lib/i18n/format';
import type { Category, Document } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';

interface DocumentRowProps {
  document: Document;
  category?: Category;
  onPress: Action;
  onMenu?: Action;
}

export function DocumentRow({ document, category, onPress, onMenu }: DocumentRowProps) {
  const colors = usePalette();
  const { name, thumbnailPath, isProtected, format, pageCount, sizeBytes, createdAt } = document;
  const picture = thumbnailPath ? (
    <StoredImage
      path={thumbnailPath}
      label=""
      fit="cover"
      style={[styles.thumbnail, { borderColor: colors.hairline }]}
    />
  ) : (
    <IconTile
      icon={isProtected ? 'lock' : 'file-pdf-box'}
      accent={isProtected ? ACCENTS.green : ACCENTS.red}
    />
  );
  return (
    <Row
      leading={<View style={styles.slot}>{picture}</View>}
      title={name}
      detail={formatDetails(
        pageCount > 0 && formatPageCount(pageCount),
        formatSize(sizeBytes),
        formatDate(createdAt),
        format === 'images' && say('documents.images'),
        isProtected && say('documents.protected'),
      )}
      tag={category && { icon: 'tag', accent: category.color, text: category.name }}
      onPress={onPress}
      onMenu={onMenu}
    />
  );
}

const styles = StyleSheet.create({
  slot: { width: 42, height: 54, justifyContent: 'center' },
  thumbnail: { flex: 1, borderWidth: 1, borderRadius: 4 },
});
