import { useTheme as useNavigationTheme } from 'expo-router';

import { DARK, LIGHT } from '@/lib/theme/colors';

export function useTheme() {
  const { dark } = useNavigationTheme();
  return { colors: dark ? DARK : LIGHT };
}
