import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Tappable } from '@/components/ui/controls/Tappable';
import { usePalette } from '@/hooks/usePalette';
import { browseFolder } from '@/lib/features/documents/browsing';
import { say } from '@/lib/i18n';
import type { Folder } from '@/lib/storage/records';
import { SPACE } from '@/lib/theme/metrics';

interface FolderPathProps {
  path: Folder[];
}

export function FolderPath({ path }: FolderPathProps) {
  const colors = usePalette();
  const steps = [{ id: null, name: say('folder.top') }, ...path];
  return (
    <View style={styles.bar}>
      <View style={styles.steps}>
        {steps.map(({ id, name }, index) =>
          index === path.length ? (
            <Label key={id} role="heading" preset="title" style={styles.current}>
              {name}
            </Label>
          ) : (
            <Fragment key={id}>
              <Tappable label={name} onPress={() => browseFolder(id)} style={styles.step}>
                <Label preset="control" color="brandText" numberOfLines={1}>
                  {name}
                </Label>
              </Tappable>
              <Icon name="chevron-right" size={18} color={colors.secondaryText} />
            </Fragment>
          ),
        )}
      </View>
      <IconButton
        icon="folder-cog-outline"
        label={say('organise.title')}
        onPress={() => router.navigate('/organise')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  steps: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  step: { maxWidth: '85%', justifyContent: 'center', alignItems: 'center' },
  current: { flexShrink: 1 },
});
