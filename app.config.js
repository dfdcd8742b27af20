const { version } = require('./package.json');

const APPLICATION_ID = 'app.withy.notebook';
const BUILD_NUMBER = 1;
const LIGHT_BACKGROUND = '#f1e7d0';
const DARK_BACKGROUND = '#1c1610';
const ICON_BACKGROUND = '#364c1f';

// The Android template and some libraries declare these. Only a development build needs them,
// to reach Metro.
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

module.exports = {
  name: 'Withy',
  slug: 'withy',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: process.env.APP_VARIANT === 'development' ? [] : DEVELOPMENT_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND,
    },
  },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: 'Withy uses the camera to add photos of your baskets to your projects.',
        photosPermission: 'Withy copies only the photos that you choose into your projects.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};
