const { createHash } = require('node:crypto');
const { parse } = require('node:path');

/** Registers an asset as Metro does, so that its real bytes can be read. */
module.exports = {
  process(_, path) {
    const { dir, name, ext } = parse(path);
    const hash = createHash('md5').update(path).digest('hex');
    const asset = {
      fileSystemLocation: dir,
      httpServerLocation: '/assets',
      name,
      type: ext.slice(1),
      hash,
      scales: [1],
    };
    return {
      code: `module.exports = require('@react-native/assets-registry/registry').registerAsset(${JSON.stringify(asset)});`,
    };
  },
};
