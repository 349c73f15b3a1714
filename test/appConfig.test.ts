import { execFileSync } from 'node:child_process';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { LANGUAGES } from '@core/profile/types';

/** The native configuration after all config plugins, before library manifests are merged. */
interface IntrospectedConfig {
  locales: Record<string, { ios: Record<string, string> }>;
  _internal: {
    modResults: {
      android: { manifest: AndroidManifest };
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
    };
  };
}

const config: IntrospectedConfig = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
  ),
);
const { android, ios } = config._internal.modResults;
const androidPermissions = (android.manifest.manifest['uses-permission'] ?? [])
  .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
  .map(({ $: attributes }) => attributes['android:name']);
const usageDescriptions = Object.fromEntries(
  Object.entries(ios.infoPlist).filter(
    // expo-dev-launcher removes its local network description from release builds.
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  ),
);

test('Android declares the permissions of background recording', () => {
  expect(androidPermissions).toEqual(
    expect.arrayContaining([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]),
  );
});

test('iOS declares the location background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
});

test('Android declares only write permissions for Health Connect', () => {
  expect(androidPermissions.filter((name) => name.includes('.health.'))).toEqual([
    'android.permission.health.WRITE_EXERCISE',
    'android.permission.health.WRITE_DISTANCE',
    'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
  ]);
});

test('iOS has the HealthKit entitlement without background delivery or clinical records', () => {
  expect(Object.keys(ios.entitlements).filter((key) => key.includes('healthkit'))).toEqual([
    'com.apple.developer.healthkit',
  ]);
});

test('the usage descriptions of Info.plist are the English ones, without plugin defaults', () => {
  expect(usageDescriptions).toEqual(config.locales.en?.ios);
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every usage description is translated into %s',
  (language) => {
    const translations = config.locales[language]?.ios ?? {};

    const untranslatedKeys = Object.keys(usageDescriptions).filter(
      (key) => !translations[key] || translations[key] === usageDescriptions[key],
    );

    expect(untranslatedKeys).toEqual([]);
  },
);
