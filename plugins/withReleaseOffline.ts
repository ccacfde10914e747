import { join } from 'node:path';

import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const { Manifest, Permissions } = AndroidConfig;

const INTERNET = 'android.permission.INTERNET';
const DEVELOPMENT_BUILDS = ['debug', 'debugOptimized'];

async function allowMetro(manifestPath: string): Promise<void> {
  const file = await Manifest.readAndroidManifestAsync(manifestPath);
  const others = file.manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== INTERNET) ?? [];
  file.manifest['uses-permission'] = [
    ...others,
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await Manifest.writeAndroidManifestAsync(manifestPath, file);
}

/** Removes Android's INTERNET permission, whichever library asks for it. Only development builds get it back. */
const withReleaseOffline: ConfigPlugin = (config) =>
  withDangerousMod(Permissions.withBlockedPermissions(config, [INTERNET]), [
    'android',
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const build of DEVELOPMENT_BUILDS) await allowMetro(join(sources, build, 'AndroidManifest.xml'));
      return mod;
    },
  ]);

export default withReleaseOffline;
