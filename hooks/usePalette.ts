import { useTheme } from 'expo-router';

import { DARK, LIGHT, type Colors } from '@/lib/theme/colors';

export const usePalette = (): Colors => (useTheme().dark ? DARK : LIGHT);
