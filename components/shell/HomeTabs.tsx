import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { Tappable } from '@/components/ui/controls/Tappable';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import { SPACE } from '@/lib/theme/metrics';

const TABS = [
  { route: 'index', title: 'tab.documents', icon: 'file-document-multiple' },
  { route: 'wallet', title: 'tab.wallet', icon: 'card-account-details' },
  { route: 'tools', title: 'tab.tools', icon: 'view-grid' },
  { route: 'shared', title: 'tab.shared', icon: 'share-variant' },
] as const;

interface TabBarProps {
  current: string;
  onChoose(route: string): void;
}

// The navigator's own bar has a fixed height, which clips large text.
function TabBar({ current, onChoose }: TabBarProps) {
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.hairline, paddingBottom: bottom }]}>
      {TABS.map(({ route, title, icon }) => {
        const selected = route === current;
        const color = selected ? 'brandText' : 'secondaryText';
        return (
          <Tappable
            key={route}
            role="tab"
            aria-selected={selected}
            label={say(title)}
            onPress={() => onChoose(route)}
            style={styles.tab}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={24} color={colors[color]} />
            <Label preset="smallControl" color={color} numberOfLines={1}>
              {say(title)}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

export function HomeTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index].name} onChoose={(route) => navigation.navigate(route)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.m,
  },
});
