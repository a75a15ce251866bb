import type { ExpoConfig } from 'expo/config';
import type { Widget as AndroidWidget } from 'react-native-android-widget';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.twopurse';
const BRAND_BLUE = '#2563EB';

const cameraPermission =
  'Twopurse uses the camera to read your receipts. The photos stay on this phone.';
const photosPermission = 'Twopurse reads the receipt that you pick. The photo stays on this phone.';
const faceIDPermission = 'Twopurse uses Face ID to unlock the app and your gift vault.';

/** Expo's template or a library asks for each of these, for a feature that we leave alone. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_EXTERNAL_STORAGE',
];

const WIDGET_DESCRIPTION = 'This month’s spending, what is left and your streak.';

const androidWidget = (size: string, columns: number, rows: number): AndroidWidget => ({
  name: `Spending${size}`,
  label: `Spending, ${size.toLowerCase()}`,
  description: WIDGET_DESCRIPTION,
  targetCellWidth: columns,
  targetCellHeight: rows,
  minWidth: `${62 * columns}dp`,
  minHeight: `${80 * rows}dp`,
  resizeMode: 'horizontal|vertical',
  // The shortest that Android allows. It is what turns the month with the app closed.
  updatePeriodMillis: 30 * 60 * 1000,
});

const config: ExpoConfig = {
  name: 'Twopurse',
  slug: 'twopurse',
  scheme: 'twopurse',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_BLUE },
  },
  plugins: [
    'expo-router',
    // Android would otherwise mirror the keypad and the digits of a code on an Arabic or Hebrew phone.
    ['expo-localization', { supportsRTL: false }],
    'expo-iap',
    './plugins/withFreshLinks',
    './plugins/withNotificationIcon',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission: false }],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    [
      'expo-build-properties',
      {
        ios: { deploymentTarget: '16.4' },
        // Notifee has no plugin, and its Android core is a Maven folder inside its package.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    // 100,000 entries of about 700 bytes, twice over while an import waits to be sent.
    ['./plugins/withStorageSize', { megabytes: 256 }],
    // Plugins change a file from last to first, so this one must come before expo-widgets.
    './plugins/withoutLiveActivities',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: 'Spending',
            displayName: 'Spending',
            description: WIDGET_DESCRIPTION,
            supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
            contentMarginsDisabled: true,
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          androidWidget('Small', 2, 2),
          androidWidget('Medium', 4, 2),
          androidWidget('Large', 4, 4),
        ],
      },
    ],
    './plugins/withPrivateWidgets',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_BLUE },
    ],
  ],
};

export default config;
