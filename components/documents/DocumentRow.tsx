import { IconTile } from '@/components/ui/content/IconTile';
import { Row } from '@/components/ui/content/Row';
import type { Action } from '@/components/ui/controls/Tappable';
import { say } from '@/lib/i18n';
import { formatDate, formatDetails, formatPageCount, formatSize } from '@/lib/i18n/format';
import type { Category, Document } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';

import { RowPicture } from './RowPicture';

interface DocumentRowProps {
  document: Document;
  category?: Category;
  onPress: Action;
  onMenu?: Action;
}

export function DocumentRow({ document, category, onPress, onMenu }: DocumentRowProps) {
  const { name, thumbnailPath, isProtected, format, pageCount, sizeBytes, spaceBytes, createdAt } = document;
  return (
    <Row
      leading={
        <RowPicture path={thumbnailPath}>
          <IconTile
            icon={isProtected ? 'lock' : 'file-pdf-box'}
            accent={isProtected ? ACCENTS.green : ACCENTS.red}
          />
        </RowPicture>
      }
      title={name}
      detail={formatDetails(
        pageCount > 0 && formatPageCount(pageCount),
        formatSize(sizeBytes),
        formatDate(createdAt),
        format === 'images' && say('documents.images'),
        isProtected && say('documents.protected'),
      )}
      note={spaceBytes ? say('documents.space', { size: formatSize(spaceBytes) }) : undefined}
      tag={category && { icon: 'tag', accent: category.color, text: category.name }}
      onPress={onPress}
      onMenu={onMenu}
    />
  );
}
