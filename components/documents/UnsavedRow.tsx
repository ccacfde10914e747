import { IconTile } from '@/components/ui/content/IconTile';
import { Row } from '@/components/ui/content/Row';
import { IconButton } from '@/components/ui/controls/IconButton';
import type { Action } from '@/components/ui/controls/Tappable';
import { say } from '@/lib/i18n';
import { ACCENTS } from '@/lib/theme/colors';

import { RowPicture } from './RowPicture';

export interface UnsavedRowProps {
  title: string;
  detail: string;
  picturePath: string | null;
  /** Without it the row only shows what a question is about. */
  onResume?: Action;
  onDiscard?: Action;
}

export function UnsavedRow({ title, detail, picturePath, onResume, onDiscard }: UnsavedRowProps) {
  return (
    <Row
      leading={
        <RowPicture path={picturePath}>
          <IconTile icon="file-clock-outline" accent={ACCENTS.amber} />
        </RowPicture>
      }
      title={title}
      detail={detail}
      onPress={onResume}
      trailing={
        onDiscard && <IconButton icon="delete-outline" label={say('common.discard')} onPress={onDiscard} />
      }
    />
  );
}
