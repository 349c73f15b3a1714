import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@services/services';

import { createApp } from '../src/createApp';
import { createDevSettingsStore, type DevSettingsStore } from './devSettings';
import { DevPanel } from './panel/DevPanel';

/* eslint-disable @typescript-eslint/no-require-imports -- the native adapters throw when a browser evaluates them */
const createServices: (devSettings: DevSettingsStore) => Services =
  Platform.OS === 'web'
    ? require('./previewServices').createPreviewServices
    : require('./phoneServices').createPhoneServices;
/* eslint-enable @typescript-eslint/no-require-imports */

const devSettings = createDevSettingsStore();
// End-to-end tests change the settings through this global.
globalThis.devSettings = devSettings;

const App = createApp(createServices(devSettings));

registerRootComponent(function DevApp(): ReactNode {
  return (
    <>
      <App />
      <DevPanel devSettings={devSettings} />
    </>
  );
});
