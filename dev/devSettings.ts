import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SimulatedBillingOutcome } from './standIns/billing';
import { DEFAULT_LOCATION_SETTINGS, type LocationSettings } from './standIns/location/settings';

export const HEALTH_PERMISSIONS = ['granted', 'denied', 'unavailable'] as const;

/** Something that left the app through a stand-in. */
export interface DevEvent {
  type:
    | 'sharedText'
    | 'sharedFile'
    | 'openedUrl'
    | 'openedSettings'
    | 'healthPermissionRequest'
    | 'workout';
  detail: string;
}

export interface DevSettings extends LocationSettings {
  isPanelVisible: boolean;
  isAirplaneMode: boolean;
  clockOffsetMs: number;
  billingOutcome: SimulatedBillingOutcome;
  healthPermission: (typeof HEALTH_PERMISSIONS)[number];
  events: DevEvent[];
}

export type DevSettingsStore = StoreApi<DevSettings>;

declare global {
  var devSettings: DevSettingsStore;
}

const DEFAULT_SETTINGS: DevSettings = {
  ...DEFAULT_LOCATION_SETTINGS,
  isPanelVisible: true,
  isAirplaneMode: false,
  clockOffsetMs: 0,
  billingOutcome: 'success',
  healthPermission: 'granted',
  events: [],
};

export function createDevSettingsStore(): DevSettingsStore {
  return createStore<DevSettings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: 'devSettings',
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}

export function appendDevEvent(devSettings: DevSettingsStore, event: DevEvent): void {
  devSettings.setState(({ events }) => ({ events: [...events, event] }));
}
