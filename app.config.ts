import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Flatleaf',
  slug: 'flatleaf',
  scheme: 'flatleaf',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { typedRoutes: true },
  plugins: ['expo-router'],
};

export default config;
