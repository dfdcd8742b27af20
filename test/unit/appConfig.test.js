import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import packageJson from '../../package.json';

/** Resolves the config with its plugins applied, as a native build does. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('blocks the network, overlay and microphone permissions on Android', () => {
  expect(listPermissions({ isBlocked: true })).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

it('declares only storage, which the camera needs on Android 7 to 9, and vibration', () => {
  expect(listPermissions({ isBlocked: false })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('allows the network when APP_VARIANT is development', () => {
  jest.replaceProperty(process, 'env', { APP_VARIANT: 'development' });

  expect(require('../../app.config').android.blockedPermissions).toEqual([]);
});

it('disables Android cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('has its own iOS usage strings for the camera and photos, and no others', () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Withy /),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Withy /),
  });
});

it('follows the system appearance, rotates and supports tablets', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  expect(infoPlist.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  expect(config.ios.supportsTablet).toBe(true);
});

it('has store identifiers and versions for iOS and Android only', () => {
  expect(config).toMatchObject({
    name: 'Withy',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    ios: {
      bundleIdentifier: 'app.withy.notebook',
      buildNumber: String(config.android.versionCode),
    },
    android: { package: 'app.withy.notebook' },
  });
});

it('refers to icons and light and dark splash images that exist', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const paths = [config.icon, foregroundImage, monochromeImage, splash.image, splash.dark.image];

  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

// Works around https://github.com/expo/expo/issues/50435. Remove with the patch on SDK 58.
it('builds the iOS image picker from source that checks mediaTypes before Live Photos', () => {
  const source = readFileSync('node_modules/expo-image-picker/ios/MediaHandler.swift', 'utf8');

  expect(source).toContain('if options.mediaTypes.contains(.livePhotos) && itemProvider.canLoad');
  expect(packageJson.expo.autolinking.ios.buildFromSource).toContain('expo-image-picker');
});

it('patches the bottom sheet to read the screen height on each keyboard event', () => {
  const path = 'node_modules/@gorhom/bottom-sheet/src/hooks/useAnimatedKeyboard.ts';

  expect(readFileSync(path, 'utf8')).toMatch(/KeyboardEvent\) => \{\s+const SCREEN_HEIGHT/);
});
