import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import de from './src/i18n/locales/de.json';
import en from './src/i18n/locales/en.json';
import fr from './src/i18n/locales/fr.json';
import hr from './src/i18n/locales/hr.json';
import it from './src/i18n/locales/it.json';
import sl from './src/i18n/locales/sl.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.firnline';
const BRAND_COLOR = '#16283A';
// Expo evaluates this file alone, so it can import JSON but no other TypeScript module.
const CATALOGS = { en, sl, hr, de, it, fr };

/** The files offered to the app under "Open with". Only GPX has a standard type identifier. */
const TRACK_FILE_TYPES = [
  { name: 'GPX', extension: 'gpx', identifier: 'com.topografix.gpx', parent: 'public.xml' },
  {
    name: 'Slopes',
    extension: 'slopes',
    identifier: `${APPLICATION_ID}.slopes`,
    parent: 'public.data',
  },
  {
    name: 'Ski Tracks',
    extension: 'skiz',
    identifier: `${APPLICATION_ID}.skiz`,
    parent: 'public.data',
  },
];

/** Android reports an unknown extension as `application/octet-stream`. */
const TRACK_MIME_TYPES = ['application/gpx+xml', 'application/gpx', 'application/octet-stream'];

function getUsageDescriptions({ permissions }: typeof en): Record<string, string> {
  return {
    NSLocationWhenInUseUsageDescription: permissions.locationWhenInUse,
    NSLocationAlwaysUsageDescription: permissions.locationAlways,
    NSLocationAlwaysAndWhenInUseUsageDescription: permissions.locationAlways,
    NSHealthUpdateUsageDescription: permissions.healthWrite,
    // App review requires this text although the app requests no read access.
    NSHealthShareUsageDescription: permissions.healthRead,
  };
}

const config: ExpoConfig = {
  name: 'Firnline',
  slug: 'firnline',
  scheme: 'firnline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(CATALOGS).map(([language, catalog]) => [
      language,
      { ios: getUsageDescriptions(catalog) },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      ...getUsageDescriptions(en),
      CFBundleAllowMixedLocalizations: true,
      CFBundleDocumentTypes: TRACK_FILE_TYPES.map(({ name, identifier }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [identifier],
      })),
      UTImportedTypeDeclarations: TRACK_FILE_TYPES.map(
        ({ name, extension, identifier, parent }) => ({
          UTTypeIdentifier: identifier,
          UTTypeDescription: name,
          UTTypeConformsTo: [parent],
          UTTypeTagSpecification: { 'public.filename-extension': [extension] },
        }),
      ),
      // iOS then sends a copy in the app's inbox, which the import deletes.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Two filters, because a path pattern restricts every MIME type of its filter.
    intentFilters: [
      {
        action: 'VIEW',
        category: 'DEFAULT',
        data: TRACK_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
      {
        action: 'VIEW',
        category: 'DEFAULT',
        data: TRACK_FILE_TYPES.map(({ extension }) => ({
          scheme: 'content',
          host: '*',
          mimeType: '*/*',
          pathPattern: `.*\\\\.${extension}`,
        })),
      },
    ],
    permissions: [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_DISTANCE',
      'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    'expo-web-browser',
    'expo-iap',
    'react-native-health-connect',
    '@maplibre/maplibre-react-native',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(CATALOGS) }],
    [
      'expo-location',
      {
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription: en.permissions.healthWrite,
        NSHealthShareUsageDescription: en.permissions.healthRead,
      },
    ],
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
  ],
};

export default config;
