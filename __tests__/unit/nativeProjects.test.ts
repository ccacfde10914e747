import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const ROOT = join(__dirname, '../..');
const copy = mkdtempSync(join(tmpdir(), 'flatleaf-prebuild-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');

function run(cwd: string, command: string, ...args: string[]) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(join(ROOT, 'node_modules/.bin', command), args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const autolinking = (command: string, platform: string) =>
  JSON.parse(run(ROOT, 'expo-modules-autolinking', command, '-p', platform, '--json'));

function linked(platform: string) {
  const ask = (command: string) => autolinking(command, platform);
  const expoModules = ask('resolve').modules.map(({ packageName }) => packageName);
  return [...expoModules, ...Object.keys(ask('react-native-config').dependencies)];
}

const readManifest = async (path: string) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
const appManifest = (build: string) =>
  readManifest(join(copy, 'android/app/src', build, 'AndroidManifest.xml'));
const permissionsIn = (manifest) => (manifest['uses-permission'] ?? []).map(({ $ }) => $);
const shortName = (permission) => permission['android:name'].replace('android.permission.', '');

let android: string[];

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'plugins', 'assets/icons']) {
    cpSync(join(ROOT, path), join(copy, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  run(copy, 'expo', 'prebuild', '--no-install');
  android = linked('android');
}, 240_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  it('keeps the camera and no network, microphone or media-reading permission, whatever its libraries ask for', async () => {
    const asked = permissionsIn(await appManifest('main'));
    for (const library of android) {
      const path = join(ROOT, 'node_modules', library, 'android/src/main/AndroidManifest.xml');
      if (existsSync(path)) asked.push(...permissionsIn(await readManifest(path)));
    }
    const removed = asked.filter((permission) => permission['tools:node'] === 'remove').map(shortName);
    const kept = new Set(asked.map(shortName).filter((name) => !removed.includes(name)));

    expect(removed).toEqual(expect.arrayContaining(['INTERNET', 'RECORD_AUDIO', 'READ_MEDIA_IMAGES']));
    expect(kept).toEqual(
      new Set(['ACCESS_NETWORK_STATE', 'CAMERA', 'VIBRATE', 'WAKE_LOCK', 'WRITE_EXTERNAL_STORAGE']),
    );
  });

  it('asks to write to storage only up to Android 10', async () => {
    const writes = permissionsIn(await appManifest('main')).filter(
      (one) => shortName(one) === 'WRITE_EXTERNAL_STORAGE',
    );
    expect(writes).toMatchObject([
      { 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' },
    ]);
  });

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', async (build) => {
    const manifest = await appManifest(build);
    expect(permissionsIn(manifest)).toContainEqual({
      'android:name': 'android.permission.INTERNET',
      'tools:node': 'replace',
    });
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  it('turns cloud backup off, with no rule against phone-to-phone transfer', async () => {
    const [application] = (await appManifest('main')).application;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.$).not.toHaveProperty(['android:dataExtractionRules']);
  });

  it('links ML Kit for text, and no other recogniser', () => {
    expect(android).toEqual(
      expect.arrayContaining(['@react-native-ml-kit/text-recognition', 'react-native-pdf']),
    );
    expect(android).not.toContain('expo-text-extractor');
  });

  it('builds the camera from source, without which its barcode switch does nothing', () => {
    expect(read('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
    const { configuration, modules } = autolinking('resolve', 'android');
    const [{ name }] = modules.find(({ packageName }) => packageName === 'expo-camera').projects;
    expect(configuration.buildFromSource).toContain(name);
  });

  it('links a PDF view that lets its rendering thread finish before it closes the document', () => {
    const { sourceDir } = autolinking('react-native-config', 'android').dependencies['react-native-pdf']
      .platforms.android;
    const source = (path: string) => readFileSync(join(sourceDir, 'src/main/java', path), 'utf8');
    expect(source('org/wonday/pdf/PdfView.java')).toMatch(
      /void recycle\(\) {\s*RenderingThread\.drain\(this\);\s*super\.recycle/,
    );
    expect(source('com/github/barteksc/pdfviewer/RenderingThread.java')).toMatch(
      /removeCallbacksAndMessages.*post\(.*await\(/s,
    );
  });
});

describe('iOS', () => {
  it('explains the camera and photos in its own words, and never mentions the microphone', () => {
    const reasons = [
      ...read('ios/Flatleaf/Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g),
    ];
    expect(reasons.map(([, name]) => name).sort()).toEqual(['Camera', 'PhotoLibrary', 'PhotoLibraryAdd']);
    for (const [, , reason] of reasons) expect(reason).toMatch(/^Flatleaf .+\.$/);
  });

  it('excludes the document folder from backup before JavaScript starts', () => {
    expect(read('ios/Flatleaf/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*ExpoReactNativeFactory\(/s,
    );
  });

  it('starts in a scene, as Xcode 27 requires, and opens no window outside it', () => {
    expect(read('ios/Flatleaf/Info.plist')).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
    expect(read('ios/Flatleaf/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(read('ios/Flatleaf/AppDelegate.swift')).not.toMatch(/UIWindow\(frame|startReactNative/);
  });

  it('keeps the document folder out of the Files app', () => {
    expect(read('ios/Flatleaf/Info.plist')).not.toMatch(
      /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/,
    );
  });

  it('lets a development build reach Metro', () => {
    expect(read('ios/Flatleaf/Info.plist')).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  });

  it("links the system's recogniser and no ML Kit", () => {
    const ios = linked('ios');
    expect(ios).toEqual(expect.arrayContaining(['expo-text-extractor', 'react-native-pdf']));
    expect(ios).not.toContain('@react-native-ml-kit/text-recognition');
  });
});
