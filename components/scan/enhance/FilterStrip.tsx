import { Image } from 'expo-image';
import { ScrollView, StyleSheet } from 'react-native';

import { Label } from '@/components/ui/content/Label';
import { Tappable } from '@/components/ui/controls/Tappable';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import { FILTERS, type Filter } from '@/lib/imaging/edits';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

interface FilterStripProps {
  thumbnails: Partial<Record<Filter, string>>;
  value: Filter;
  onChange(filter: Filter): unknown;
}

export function FilterStrip({ thumbnails, value, onChange }: FilterStripProps) {
  const colors = usePalette();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={say('enhance.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {FILTERS.map((filter) => {
        const chosen = filter === value;
        const label = say(`enhance.filter.${filter}`);
        return (
          <Tappable
            key={filter}
            role="radio"
            aria-checked={chosen}
            label={label}
            onPress={() => onChange(filter)}
            style={styles.option}
          >
            <Image
              source={thumbnails[filter]}
              cachePolicy="none"
              accessibilityLabel=""
              contentPosition="top"
              style={[
                styles.thumbnail,
                { backgroundColor: colors.surface, borderColor: chosen ? colors.brand : colors.hairline },
              ]}
            />
            <Label preset="smallControl" color={chosen ? 'brandText' : 'text'}>
              {label}
            </Label>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.xs,
  },
  option: { alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xxs },
  thumbnail: { width: 58, height: 64, borderWidth: 2, borderRadius: RADIUS.chip },
});
