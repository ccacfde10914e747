import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.flatleaf.scanner';
const BRAND = '#1D4ED8';

const CAMERA_REASON = 'Flatleaf uses the camera to photograph your pages. They stay on this phone.';
// Never shown, as the system's picker needs no permission, but the App Store requires it of the linked libraries.
const PHOTOS_REASON = 'Flatleaf opens only the photos that you pick.';
const SAVE_REASON = 'Flatleaf adds the pages that you choose to save to your photos.';

// Libraries and Expo's template ask for these, and the app has no use for them.
// ACCESS_NETWORK_STATE and WAKE_LOCK stay: neither can send anything, and a library may throw without them.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Flatleaf',
  slug: 'flatleaf',
  scheme: 'flatleaf',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // From Android 12 this stops cloud backup and leaves phone-to-phone transfer on.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
    },
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  experiments: { typedRoutes: true },
  plugins: [
    'expo-router',
    // Built with Xcode 27, an app that has no scene stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#0F172A' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        // On Android this acts only because package.json has expo-camera built from source.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_REASON, photosPermission: PHOTOS_REASON, microphonePermission: false },
    ],
    [
      'expo-media-library',
      { photosPermission: PHOTOS_REASON, savePhotosPermission: SAVE_REASON, granularPermissions: [] },
    ],
    './plugins/withReleaseOffline',
    './plugins/withLegacyGallerySave',
    './plugins/withBackupExclusion',
  ],
};

export default config;
