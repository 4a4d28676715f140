import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.crosslet';
const BRAND_COLOR = '#1B2150';
const DARK_BACKGROUND_COLOR = '#0B0E22';

const CHART_FILE_TYPES = [
  { extension: 'oxs', description: 'Open Cross Stitch chart' },
  { extension: 'xsd', description: 'Pattern Maker chart' },
  { extension: 'cstx', description: 'CSTX chart' },
].map((fileType) => ({ ...fileType, identifier: `${APPLICATION_ID}.${fileType.extension}` }));

/**
 * Android's `pathPattern` does not backtrack: `.*\.oxs` matches only a path with a single dot.
 * Each further dot needs its own pattern. The manifest unescapes backslashes once.
 */
const ANDROID_PATH_PATTERNS = CHART_FILE_TYPES.flatMap(({ extension }) => [
  extension,
  extension.toUpperCase(),
]).flatMap((extension) => [1, 2, 3, 4].map((dotCount) => '.*\\\\.'.repeat(dotCount) + extension));

const config: ExpoConfig = {
  name: 'Crosslet',
  slug: 'crosslet',
  version: '1.0.0',
  scheme: 'crosslet',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Otherwise a device backup restores chart files without their records.
      RCTAsyncStorageExcludeFromBackup: false,
      // iOS then passes the app a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: CHART_FILE_TYPES.map(({ description, identifier }) => ({
        CFBundleTypeName: description,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [identifier],
      })),
      UTImportedTypeDeclarations: CHART_FILE_TYPES.map(({ description, extension, identifier }) => ({
        UTTypeIdentifier: identifier,
        UTTypeDescription: description,
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: { 'public.filename-extension': [extension] },
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_PATH_PATTERNS.map((pathPattern) => ({
          scheme: 'content',
          host: '*',
          mimeType: '*/*',
          pathPattern,
        })),
      },
      // Mail apps and the download manager omit the file name from the URI and report this MIME type.
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content', mimeType: 'application/octet-stream' }],
      },
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    // The plugin's backup rules include only shared preferences, which would exclude every project.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
};

export default config;
