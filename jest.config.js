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
  'htmlparser2',
  'p-limit',
  'pretty-bytes',
  'yocto-queue',
].join('|');

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/__tests__/unit/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transform: { '\\.m?[jt]s$': '<rootDir>/__tests__/support/esbuildTransform.js' },
      transformIgnorePatterns: [`/node_modules/(?!${ES_PACKAGES})`],
    },
  ],
};
