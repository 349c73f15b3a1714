import fc from 'fast-check';

import { NO_EDITS } from '@core/track/edits';
import type { DayEdits, TrackPoint } from '@core/track/types';
import { isRequestError } from '@core/errors/requestErrors';
import { buildPlannedRoute } from '@test/factories/plannedRoutes';
import {
  buildDayPoints,
  createSyncFixture,
  DAY_AREA,
  FIRST_RUN_EDITS,
  flushPendingWork,
} from '@test/fixtures/sync';

const SEED = 20_250_115;
/** Too small for the server clock to mistake it for an offset when a reply spans two steps. */
const STEP_DURATION_MS = 100;
const MAX_RETRY_DELAY_MS = 300_000;

/** Two devices of one user, and the records that must exist once both have synced. */
async function createSimulation() {
  const { server, areaData, user, launchDevice } = createSyncFixture();
  areaData.addArea(DAY_AREA);
  return {
    server,
    user,
    launchDevice,
    devices: { first: await launchDevice(), second: await launchDevice() },
    expectedDays: new Map<string, { title: string; edits: DayEdits; points: TrackPoint[] }>(),
    expectedRouteNames: new Map<string, string>(),
  };
}

type Simulation = Awaited<ReturnType<typeof createSimulation>>;
type DeviceName = keyof Simulation['devices'];
type Device = Simulation['devices'][DeviceName];

interface Step extends Simulation {
  stepIndex: number;
  deviceName: DeviceName;
  device: Device;
  /** One of the days and one of the routes that the device currently lists. */
  dayId: string | undefined;
  routeId: string | undefined;
}

const ACTIONS = {
  async recordDay({ device, stepIndex, expectedDays }: Step) {
    const points = buildDayPoints(stepIndex);
    expectedDays.set(await device.recordDay(points), { title: '', edits: NO_EDITS, points });
  },
  async renameDay({ device, dayId, stepIndex, expectedDays }: Step) {
    if (dayId) {
      const title = `Title ${stepIndex}`;
      await device.daysStore.getState().renameDay(dayId, title);
      Object.assign(expectedDays.get(dayId) ?? {}, { title });
    }
  },
  async editDay({ device, dayId, stepIndex, expectedDays }: Step) {
    if (dayId) {
      const edits = {
        ...NO_EDITS,
        excludedRanges: [{ startT: stepIndex, endT: FIRST_RUN_EDITS.trim.endT }],
      };
      try {
        await device.daysStore.getState().applyEdits(dayId, edits);
        Object.assign(expectedDays.get(dayId) ?? {}, { edits });
      } catch (error) {
        // The other device's track is not always downloadable.
        expect(isRequestError(error)).toBe(true);
      }
    }
  },
  async deleteDay({ device, dayId, expectedDays }: Step) {
    if (dayId) {
      await device.daysStore.getState().deleteDay(dayId);
      expectedDays.delete(dayId);
    }
  },
  async saveRoute({ device, expectedRouteNames }: Step) {
    const route = buildPlannedRoute();
    expectedRouteNames.set(await device.plannedRoutesStore.getState().saveRoute(route), route.name);
  },
  async renameRoute({ device, routeId, stepIndex, expectedRouteNames }: Step) {
    if (routeId) {
      await device.plannedRoutesStore.getState().renameRoute(routeId, `Route ${stepIndex}`);
      if (expectedRouteNames.has(routeId)) {
        expectedRouteNames.set(routeId, `Route ${stepIndex}`);
      }
    }
  },
  async deleteRoute({ device, routeId, expectedRouteNames }: Step) {
    if (routeId) {
      await device.plannedRoutesStore.getState().deleteRoute(routeId);
      expectedRouteNames.delete(routeId);
    }
  },
  changeWeight: ({ device, stepIndex }: Step) =>
    device.profileStore.getState().updateProfile({ weightKg: 50 + stepIndex }),
  toggleNetwork: ({ device: { services } }: Step) =>
    services.network.setOnline(!services.network.isOnline()),
  loseReplies: ({ server }: Step) => server.failures.add('lostReply', { count: 3 }),
  failTrackTransfers: ({ server }: Step) =>
    server.failures.add('unreachable', { pattern: /track$/, count: 2 }),
  startOutage: ({ server }: Step) =>
    server.failures.add({ status: 503, code: 'service_unavailable' }, { count: 4 }),
  loseQueue: ({ device }: Step) => device.services.keyValueStore.items.clear(),
  runTimers: () => jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS),
  async restartApp({
    device: { services, terminateApp },
    devices,
    deviceName,
    launchDevice,
  }: Step) {
    terminateApp();
    devices[deviceName] = await launchDevice({ services, isOnline: services.network.isOnline() });
  },
};

const stepArbitrary = fc.record({
  // The name makes a counterexample readable.
  namedAction: fc.constantFrom(...Object.entries(ACTIONS)),
  deviceName: fc.constantFrom<DeviceName>('first', 'second'),
  recordIndex: fc.nat(5),
  /** False starts the next step while requests are in flight. */
  shouldFlush: fc.boolean(),
});

async function readDeviceRecords({ daysStore, plannedRoutesStore }: Device) {
  const { days, readDay, loadPoints } = daysStore.getState();
  const daysById = new Map();
  for (const { id, title } of days) {
    const edits = (await readDay(id))?.analysis.edits;
    daysById.set(id, { title, edits, points: await loadPoints(id) });
  }
  const routeNames = new Map(
    plannedRoutesStore.getState().routes.map(({ id, name }) => [id, name]),
  );
  return { daysById, routeNames };
}

test('two devices converge on the newest edits and lose nothing', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
    async (steps) => {
      const simulation = await createSimulation();
      const { server, user, devices, expectedDays, expectedRouteNames } = simulation;
      const clocks = [server.clock, devices.first.services.clock, devices.second.services.clock];

      for (const [
        stepIndex,
        { namedAction, deviceName, recordIndex, shouldFlush },
      ] of steps.entries()) {
        const [, runAction] = namedAction;
        const device = devices[deviceName];
        const { days } = device.daysStore.getState();
        const { routes } = device.plannedRoutesStore.getState();
        const dayId = days[recordIndex % days.length]?.id;
        const routeId = routes[recordIndex % routes.length]?.id;
        clocks.forEach((clock) => clock.advanceTime(STEP_DURATION_MS));
        await runAction({ ...simulation, stepIndex, deviceName, device, dayId, routeId });
        if (shouldFlush) {
          await flushPendingWork();
        }
      }
      await devices.first.setOnline(true);
      await devices.second.setOnline(true);
      await jest.runAllTimersAsync();

      server.failures.clear();
      expect(devices.second.daysStore.getState().days).toEqual(
        devices.first.daysStore.getState().days,
      );
      expect(user.days.listRecords()).toMatchObject(
        Array.from(expectedDays, () => ({ areaId: DAY_AREA.id, hasTrack: true })),
      );
      for (const device of Object.values(devices)) {
        expect(device.syncStore.getState()).toMatchObject({ phase: 'idle', unsyncedCount: 0 });
        expect(device.profileStore.getState().profile).toEqual(user.profile);
        expect(await readDeviceRecords(device)).toEqual({
          daysById: expectedDays,
          routeNames: expectedRouteNames,
        });
      }
    },
  );
  // Makes the retry jitter reproducible. The values must differ: sql.js names databases by them.
  let randomValue = 0;
  jest
    .spyOn(Math, 'random')
    .mockImplementation(() => (randomValue = (randomValue + Math.SQRT2) % 1));

  await fc.assert(property, { seed: SEED, numRuns: 50 });
});
