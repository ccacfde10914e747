const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const LAYERS = ['app', 'components', 'hooks', 'lib/features'];
const layersAbove = (layer) => ({
  group: LAYERS.slice(0, layer ? LAYERS.indexOf(layer) : undefined).map((name) => `@/${name}/*`),
  message: 'Imports point one way: app, components, hooks, lib/features, the rest of lib.',
});
const sideways = { group: ['../*', '@/scripts/*'], message: 'Reach other folders of the app through @/.' };
const appRuntime = {
  regex: '^(react|expo|@expo/|@shopify/|@/lib/(device|storage)/)',
  allowTypeImports: true,
  message: 'This code also runs in Node: pass Skia and device services in.',
};
const rawText = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use @/components/ui/content/Label.',
};
const restrict = (files, patterns, paths = []) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [...patterns, sideways], paths }],
  },
});

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', 'test-results', '.expo', 'expo-env.d.ts']),
  expo,
  {
    files: ['{app,components,hooks,lib,plugins,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The rule's shortcut for large graphs takes longer here than the search that it saves.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
    },
  },
  {
    files: ['components/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(padding|margin)|[gG]ap$/] > Literal[value>0]',
          message: 'Use SPACE from the theme.',
        },
      ],
    },
  },
  {
    files: ['e2e/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'waitForTimeout', message: 'Wait for the thing itself.' },
      ],
    },
  },
  // Playwright learns what a fixture needs from its first parameter, even when that is nothing.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrict(['components/**/*.{ts,tsx}'], [layersAbove('components')], [rawText]),
  restrict(['components/ui/content/Label.tsx'], [layersAbove('components')]),
  restrict(['hooks/**/*.ts'], [layersAbove('hooks')]),
  restrict(['lib/**/*.ts'], [layersAbove()]),
  restrict(['lib/features/**/*.ts'], [layersAbove('lib/features')]),
  restrict(['lib/{imaging,pdf,text}/**/*.ts'], [layersAbove(), appRuntime]),
]);
