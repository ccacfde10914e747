import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { Colors } from '@/lib/theme/colors';
import { TYPE } from '@/lib/theme/type';

interface LabelProps extends TextProps {
  preset?: keyof typeof TYPE;
  color?: keyof Colors;
}

export function Label({ preset = 'body', color = 'text', style, ...rest }: LabelProps) {
  const colors = usePalette();
  return <Text maxFontSizeMultiplier={2} style={[TYPE[preset], { color: colors[color] }, style]} {...rest} />;
}
