import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.inkhum';
/** Both stores want a higher one with each upload. */
const BUILD_NUMBER = 1;

// Expo cannot import TypeScript from here, so a test holds these to src/theme/palettes.ts.
const COLORS = { accent: '#08726F', lightPaper: '#F9F5EC', darkPaper: '#181613' };

// Libraries ask for these, for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACCESS_WIFI_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, which come with expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Apple's codes for: the app's own files, its own settings, timing, and checking for room.
const API_REASONS = {
  FileTimestamp: ['C617.1'],
  UserDefaults: ['CA92.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

// Whatever the backend keeps beside the install id counts as linked.
const COLLECTED_DATA = [
  { type: 'DeviceID', linked: true, purposes: ['AppFunctionality'] },
  { type: 'PurchaseHistory', linked: true, purposes: ['AppFunctionality'] },
  { type: 'EmailAddress', linked: true, purposes: ['AppFunctionality', 'DeveloperAdvertising'] },
  { type: 'ProductInteraction', linked: false, purposes: ['Analytics'] },
  { type: 'CrashData', linked: false, purposes: ['AppFunctionality'] },
];

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  buildNumber: String(BUILD_NUMBER),
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Book',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: ['org.idpf.epub-container', 'com.adobe.pdf'],
      },
    ],
    // iOS then hands over a copy. An original's address loses its access rights on the way to JS.
    LSSupportsOpeningDocumentsInPlace: false,
    // Settings are left out of backups by default, so a restored phone would forget its opt-outs.
    RCTAsyncStorageExcludeFromBackup: false,
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, linked, purposes }) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: linked,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: purposes.map(
        (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
      ),
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  versionCode: BUILD_NUMBER,
  adaptiveIcon: {
    foregroundImage: './assets/artwork/adaptive-icon.png',
    monochromeImage: './assets/artwork/adaptive-icon.png',
    backgroundColor: COLORS.accent,
  },
  // Android stops backing an app up at 25 MB, and would restore whatever it held before that.
  allowBackup: false,
  blockedPermissions: UNUSED_PERMISSIONS,
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: [
        { scheme: 'content', mimeType: 'application/epub+zip' },
        { scheme: 'content', mimeType: 'application/pdf' },
      ],
    },
    // For apps that do not know an EPUB's media type.
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: {
        scheme: 'content',
        mimeType: 'application/octet-stream',
        host: '*',
        pathPattern: '.*\\\\.epub',
      },
    },
  ],
};

const plugins: ExpoConfig['plugins'] = [
  // Built with Xcode 27, an app without scenes is stopped before its first frame.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-audio',
    { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/artwork/splash-light.png',
      imageWidth: 160,
      backgroundColor: COLORS.lightPaper,
      dark: { image: './assets/artwork/splash-dark.png', backgroundColor: COLORS.darkPaper },
    },
  ],
  // Otherwise Android veils its buttons in a shade of its own, whatever the app's theme.
  ['expo-navigation-bar', { enforceContrast: false }],
  './plugins/withoutPushEntitlement',
  // Android draws only the icon's outline.
  ['expo-notifications', { icon: './assets/artwork/splash-light.png', color: COLORS.accent }],
];

export default function appConfig(): ExpoConfig {
  // Expo sets this while it bundles a release. Both systems block plain HTTP in one.
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && !process.env.EXPO_PUBLIC_BACKEND_URL?.startsWith('https://')) {
    throw new Error(
      "Set EXPO_PUBLIC_BACKEND_URL to the backend's https address to build a release",
    );
  }

  return {
    name: 'Inkhum',
    slug: 'inkhum',
    // Without one, Android cannot open a development build from Metro's link.
    scheme: 'inkhum',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/artwork/icon.png',
    primaryColor: COLORS.accent,
    ios,
    android,
    plugins,
  };
}
