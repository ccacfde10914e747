import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Tappable, type Action } from '@/components/ui/controls/Tappable';
import { say } from '@/lib/i18n';
import { SPACE } from '@/lib/theme/metrics';

import { Card } from './Card';
import { Label } from './Label';
import { Tag, type TagProps } from './Tag';

interface RowProps {
  /** An icon tile or a thumbnail. */
  leading: ReactNode;
  title: string;
  detail?: string;
  /** A second line of detail. */
  note?: string;
  tag?: TagProps;
  disabled?: boolean;
  /** Without it the row is not a button. */
  onPress?: Action;
  /** Opens the row's menu, on a long press and from a button for those who cannot hold. */
  onMenu?: Action;
  trailing?: ReactNode;
}

export function Row({ leading, title, detail, note, tag, disabled, onPress, onMenu, trailing }: RowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Label preset="strong" numberOfLines={2}>
          {title}
        </Label>
        {[detail, note].filter(Boolean).map((line) => (
          <Label key={line} preset="caption" color="secondaryText" numberOfLines={3}>
            {line}
          </Label>
        ))}
        {tag && <Tag {...tag} />}
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Tappable
          label={[title, detail, note, tag?.text].filter(Boolean).join(', ')}
          disabled={disabled}
          onPress={onPress}
          onLongPress={onMenu}
          style={styles.body}
        >
          {content}
        </Tappable>
      ) : (
        <View accessible style={styles.body}>
          {content}
        </View>
      )}
      {trailing}
      {onMenu && (
        <IconButton icon="dots-vertical" label={say('common.menuFor', { name: title })} onPress={onMenu} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.l, padding: SPACE.l },
  texts: { flex: 1, gap: SPACE.xxs },
});
