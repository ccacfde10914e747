const { transformSync } = require('esbuild');

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      sourcemap: sourcefile.includes('node_modules') ? false : 'inline',
      // Jest's loader only follows require().
      supported: { 'dynamic-import': false },
    }),
};
