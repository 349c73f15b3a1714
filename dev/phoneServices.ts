import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { openSqliteDatabase } from '@lib/database/sqliteDatabase';
import { createLocationService } from '@lib/location/locationService';
import { createNativeServices } from '@lib/nativeServices';
import type { Services } from '@services/services';

import type { DevSettingsStore } from './devSettings';
import { createBillingStandIn } from './standIns/billing';

export function createPhoneServices(devSettings: DevSettingsStore): Services {
  const services = { ...createNativeServices(), database: openSqliteDatabase() };
  return {
    ...services,
    billing: createBillingStandIn(services, () => devSettings.getState().billingOutcome),
    location: createLocationService((fixes) => appendTrackPoints(services.database, fixes)),
  };
}
