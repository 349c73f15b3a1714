import type { PermissionStatus } from '@core/recording/access';
import type { LocationService } from '@services/location';

import type { DevSettingsStore } from '../../devSettings';
import type { SimulatedPermission } from './settings';

const PERMISSIONS: Record<
  SimulatedPermission,
  { status: PermissionStatus; afterRequest: SimulatedPermission }
> = {
  granted: { status: 'granted', afterRequest: 'granted' },
  denied: { status: 'denied', afterRequest: 'denied' },
  grantOnRequest: { status: 'undetermined', afterRequest: 'granted' },
  denyOnRequest: { status: 'undetermined', afterRequest: 'denied' },
};

export function createSimulatedAccess(
  devSettings: DevSettingsStore,
): Pick<
  LocationService,
  'getAccess' | 'requestForegroundPermission' | 'requestBackgroundPermission'
> {
  async function answerRequest(
    key: 'foregroundPermission' | 'backgroundPermission',
  ): Promise<void> {
    devSettings.setState((settings) => ({ [key]: PERMISSIONS[settings[key]].afterRequest }));
  }

  return {
    async getAccess() {
      const settings = devSettings.getState();
      return {
        isServiceEnabled: settings.isLocationServiceEnabled,
        isPrecise: settings.isLocationPrecise,
        foreground: PERMISSIONS[settings.foregroundPermission].status,
        background: PERMISSIONS[settings.backgroundPermission].status,
      };
    },
    requestForegroundPermission: () => answerRequest('foregroundPermission'),
    requestBackgroundPermission: () => answerRequest('backgroundPermission'),
  };
}
