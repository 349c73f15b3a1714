import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { systemClock } from '@lib/clock';
import { openSqliteDatabase } from '@lib/database/sqliteDatabase';
import { createLocationService } from '@lib/location/locationService';
import { createNativeServices } from '@lib/nativeServices';
import type { FixSink } from '@services/location';
import type { Services } from '@services/services';

import type { DevSettingsStore } from './devSettings';
import { createBillingStandIn } from './standIns/billing';
import { createShiftedClock } from './standIns/clock';
import { createReplayLocation } from './standIns/location/replayLocation';
import { createSwitchableLocation } from './standIns/location/switchableLocation';

export function createPhoneServices(devSettings: DevSettingsStore): Services {
  const services = {
    ...createNativeServices(),
    clock: createShiftedClock(systemClock, devSettings),
    database: openSqliteDatabase(),
  };
  const storeFixes: FixSink = (fixes) => appendTrackPoints(services.database, fixes);
  return {
    ...services,
    billing: createBillingStandIn(services, () => devSettings.getState().billingOutcome),
    location: createSwitchableLocation(
      {
        native: createLocationService(storeFixes),
        replay: createReplayLocation(services, devSettings, storeFixes),
      },
      () => devSettings.getState().isReplayOnPhone,
    ),
  };
}
