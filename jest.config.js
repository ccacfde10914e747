// These ship only as ES modules, so Jest has to compile them.
const ES_PACKAGES = [
  '@exodus',
  '@libpdf',
  '@noble',
  '@scure',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'exifreader',
  'htmlparser2',
  'image-meta',
  'p-limit',
  'pretty-bytes',
  'yocto-queue',
].join('|');

const NATIVE_PACKAGES = '@?react-native|react-freeze|@?expo|@gorhom|@shopify|standard-navigation';
// Looking a global up through Jest's sandbox is slow, and hot loops do it at every step.
const HOT_GLOBALS = ['Math', 'Object', 'Array', 'Number', 'Uint8Array', 'Float32Array'];
const ESBUILD = '<rootDir>/__tests__/support/esbuildTransform.js';
const PHONE = '<rootDir>/__tests__/support/phone';

function phoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const source = '\\.[jt]sx?$';
  const [, babel] = preset.transform[source];
  return {
    displayName: platform,
    sandboxInjectedGlobals: HOT_GLOBALS,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    moduleNameMapper: preset.moduleNameMapper,
    testMatch: ['<rootDir>/__tests__/phones/**/*.test.tsx'],
    testEnvironment: `${PHONE}/environment.js`,
    resolver: `${PHONE}/resolver.js`,
    setupFiles: [`${PHONE}/hermesGlobals.ts`, ...preset.setupFiles],
    setupFilesAfterEnv: [`${PHONE}/setup.ts`],
    // expo-router's renderer turns fake timers on, and the app's long work waits on timers.
    // React's scheduler keeps the setImmediate that it loads with, and an earlier run's fake one never fires.
    fakeTimers: { advanceTimers: true, doNotFake: ['setImmediate', 'clearImmediate'] },
    transform: {
      // Plain JavaScript with nothing for a phone's preset to change, and megabytes of it.
      [`/node_modules/(${ES_PACKAGES}).*\\.m?js$`]: ESBUILD,
      '\\.m?[jt]sx?$': ['babel-jest', { ...babel, plugins: ['@babel/plugin-transform-dynamic-import'] }],
      '\\.(jpg|png|ttf|xml)$': `${PHONE}/assetTransform.js`,
    },
    transformIgnorePatterns: [`/node_modules/(?!${NATIVE_PACKAGES}|${ES_PACKAGES})`],
  };
}

module.exports = {
  // With an empty cache, the first test of a phone project also compiles React Native.
  testTimeout: 400_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/__tests__/support/slowestFirst.js',
  projects: [
    {
      displayName: 'unit',
      sandboxInjectedGlobals: HOT_GLOBALS,
      testMatch: ['<rootDir>/__tests__/unit/**/*.test.ts'],
      // OCR has only platform files.
      moduleNameMapper: { '^@/(.*/ocr)$': '<rootDir>/$1.web', '^@/(.*)$': '<rootDir>/$1' },
      transform: { '\\.m?[jt]s$': ESBUILD },
      transformIgnorePatterns: [`/node_modules/(?!${ES_PACKAGES})`],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
