import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform, type TextStyle } from 'react-native';

export const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

// Phones apply the user's text size themselves. A browser only states it.
const TEXT_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

const face = (fontFamily: string, size: number) => ({
  fontFamily,
  fontSize: size * TEXT_SCALE,
  lineHeight: Math.round(size * TEXT_SCALE * 1.4),
});

export const TYPE = {
  tabTitle: face('Inter_700Bold', 20),
  title: face('Inter_700Bold', 16),
  strong: face('Inter_600SemiBold', 15),
  body: face('Inter_400Regular', 15),
  control: face('Inter_500Medium', 14),
  caption: face('Inter_400Regular', 12),
  smallControl: face('Inter_500Medium', 12),
  heading: { ...face('Inter_600SemiBold', 12), textTransform: 'uppercase', letterSpacing: 0.6 },
  monospace: face(Platform.OS === 'ios' ? 'Menlo' : 'monospace', 13),
} satisfies Record<string, TextStyle>;
