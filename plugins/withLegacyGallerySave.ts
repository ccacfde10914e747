import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_10 = '29';

/** Saving an image needs the storage permission up to Android 10. Later versions are never asked for it. */
const withLegacyGallerySave: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== WRITE_STORAGE) ?? [];
    const limited = {
      'android:name': WRITE_STORAGE,
      'android:maxSdkVersion': ANDROID_10,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...others, { $: limited }];
    return mod;
  });

export default withLegacyGallerySave;
