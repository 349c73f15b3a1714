import { MS_PER_DAY, MS_PER_MINUTE } from '@core/time/constants';
import { NO_EDITS } from '@core/track/edits';
import { roundTrackPoint } from '@core/trackFile/trackCodec';
import { createAreaCatalog } from '@data/areas/areaCatalog';
import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { createEventClient } from '@data/events/eventClient';
import { loadSyncEngine } from '@data/sync/syncEngine';
import { loadActiveDayStore } from '@state/activeDayStore';
import { loadDaysStore } from '@state/daysStore';
import { loadPlannedRoutesStore } from '@state/plannedRoutesStore';
import { loadProfileStore } from '@state/profileStore';
import { createSyncStore } from '@state/syncStore';

import { createTestAccountContext } from './createTestAccountContext';
import { createTestServices } from './createTestServices';
import { buildArea } from './factories/areas';
import { buildDescent, buildLiftRide, buildTrack } from './factories/tracks';
import { INITIAL_TIME } from './fakes/fakeClock';
import { addAreaRoutes } from './server/areaRoutes';
import { InMemoryServer } from './server/inMemoryServer';

/** Storage and the network are in memory, so all work that needs no timer completes. */
export function flushPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Two runs, starting `dayOffset` days after the fake clock's initial time. */
export function buildDayPoints(dayOffset = 0) {
  const legs = [buildDescent(), buildLiftRide(), buildDescent()];
  const startT = INITIAL_TIME + dayOffset * MS_PER_DAY;
  return buildTrack(legs, { startT, intervalSec: 5 }).map(roundTrackPoint);
}

/** Contains `buildDayPoints()`. */
export const DAY_AREA = buildArea({ bbox: [14.5, 46.25, 14.6, 46.35] });

/** Trims `buildDayPoints()` to its first run. */
export const FIRST_RUN_EDITS = {
  ...NO_EDITS,
  trim: { startT: INITIAL_TIME, endT: INITIAL_TIME + 4 * MS_PER_MINUTE },
};

/** A server with one user, and devices that run the account's stores. Enables fake timers. */
export function createSyncFixture() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const server = new InMemoryServer();
  const areaData = addAreaRoutes(server);
  const defaultUser = server.addUser();

  /** Pass the `services` of a terminated device to launch the app again on its storage. */
  async function launchDevice({
    user = defaultUser,
    services = createTestServices(server),
    isOnline = true,
  } = {}) {
    services.network.setOnline(isOnline);
    const context = await createTestAccountContext(services, {
      userId: user.id,
      token: user.token,
    });
    const areaCatalog = createAreaCatalog(context);
    const engine = await loadSyncEngine(context, areaCatalog);
    const events = createEventClient(context);
    const activeDayStore = await loadActiveDayStore(context, engine, areaCatalog);
    const device = {
      services,
      areaCatalog,
      events,
      activeDayStore,
      daysStore: await loadDaysStore(context, engine, areaCatalog),
      plannedRoutesStore: await loadPlannedRoutesStore(context, engine),
      profileStore: await loadProfileStore(context, engine),
      syncStore: createSyncStore(context, engine, events),
      terminateApp: context.dispose,

      async setOnline(hasConnection: boolean) {
        services.network.setOnline(hasConnection);
        await flushPendingWork();
      },

      async recordDay(points = buildDayPoints(), { shouldExportHealth = false } = {}) {
        await activeDayStore.getState().startDay();
        await appendTrackPoints(services.database, points);
        const dayId = await activeDayStore.getState().finishDay({ shouldExportHealth });
        if (dayId === null) {
          throw new Error(`A day with pointCount=${points.length} was discarded`);
        }
        await flushPendingWork();
        return dayId;
      },
    };
    await flushPendingWork();
    return device;
  }

  return { server, areaData, user: defaultUser, launchDevice };
}
