import { MS_PER_HOUR } from '@core/time/constants';
import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { createTestPhone, launchSignedIn, type TestPhone } from '@test/createTestPhone';
import { createTestServices } from '@test/createTestServices';
import { buildGondolaDayPoints, GONDOLA } from '@test/factories/gondolaDay';
import { buildTrackFileDay } from '@test/factories/trackFiles';
import { buildDayPoints, DAY_AREA, flushPendingWork } from '@test/fixtures/sync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function createExportingPhone() {
  return createTestPhone({ healthExport: true, weightKg: 72 });
}

async function recordDay(phone: TestPhone, points = buildDayPoints()) {
  const { account } = await launchSignedIn(phone);
  await account.activeDayStore.getState().startDay();
  await appendTrackPoints(phone.services.database, points);
  const dayId = await account.activeDayStore.getState().finishDay({ shouldExportHealth: true });
  await flushPendingWork();
  return { account, dayId: String(dayId) };
}

async function relaunchApp(phone: TestPhone) {
  const { account } = await launchSignedIn(phone);
  await flushPendingWork();
  return account;
}

test('finishing a day writes a workout with the energy for the profile weight', async () => {
  const phone = createExportingPhone();

  const { account, dayId } = await recordDay(phone);

  const movingHours = Number(account.daysStore.getState().days[0]?.movingSec) / 3600;
  expect(phone.services.health.workouts.get(dayId)?.energyKcal).toBeCloseTo(6 * 72 * movingHours);
});

test('an exported day is not written again', async () => {
  const phone = createExportingPhone();
  const { account, dayId } = await recordDay(phone);

  await account.daysStore.getState().renameDay(dayId, 'Powder');
  await relaunchApp(phone);

  expect(phone.services.health.writeCount).toBe(1);
});

test.each(['before', 'after'])(
  'a process killed %s the write leaves one workout',
  async (phase) => {
    const phone = createExportingPhone();
    const { health } = phone.services;
    jest.spyOn(health, 'writeWorkout').mockImplementationOnce((workout) => {
      if (phase === 'after') {
        health.workouts.set(workout.dayId, workout);
      }
      return new Promise(() => {});
    });
    const { dayId } = await recordDay(phone);

    const account = await relaunchApp(phone);

    expect([...health.workouts.keys()]).toEqual([dayId]);
    expect(await account.daysStore.getState().readDay(dayId)).toMatchObject({ healthSaved: true });
  },
);

test('a failed write is retried on entering the foreground', async () => {
  const phone = createExportingPhone();
  const { device, health } = phone.services;
  jest.spyOn(console, 'error').mockImplementation();
  const writeSpy = jest.spyOn(health, 'writeWorkout').mockRejectedValue(new Error('I/O error'));
  await recordDay(phone);
  writeSpy.mockRestore();

  device.setInForeground(false);
  device.setInForeground(true);
  await flushPendingWork();

  expect(health.writeCount).toBe(1);
});

test('a revoked permission turns the export off', async () => {
  const phone = createExportingPhone();
  phone.services.health.permission = 'denied';

  await recordDay(phone);

  expect(phone.user.profile.healthExport).toBe(false);
  expect(phone.services.health.writeCount).toBe(0);
});

test('a device without a health store leaves the export on for other devices', async () => {
  const phone = createExportingPhone();
  phone.services.health.permission = 'unavailable';

  await recordDay(phone);

  expect(phone.user.profile.healthExport).toBe(true);
});

test('a pending day is not written after the export is turned off', async () => {
  const phone = createExportingPhone();
  phone.services.device.setInForeground(false);
  const { account } = await recordDay(phone);

  await account.healthStore.getState().setExportEnabled(false);
  phone.services.device.setInForeground(true);
  await flushPendingWork();

  expect(phone.services.health.writeCount).toBe(0);
});

test('a second device does not export a synced day', async () => {
  const phone = createExportingPhone();
  phone.services.device.setInForeground(false);
  await recordDay(phone);
  const services = createTestServices(phone.server);
  services.authBrowser.authorizationCode = phone.user.authorizationCode;

  const account = await relaunchApp({ ...phone, services });

  expect(account.daysStore.getState().days).toHaveLength(1);
  expect(services.health.writeCount).toBe(0);
});

describe('a day without a cached map', () => {
  test('is exported with the totals of its map analysis', async () => {
    const phone = createExportingPhone();
    phone.areaData.addArea(DAY_AREA, [GONDOLA]);

    const { dayId } = await recordDay(phone, buildGondolaDayPoints());

    expect(phone.services.health.workouts.get(dayId)?.distanceM).toBeLessThan(100);
  });

  test('is exported after a day without a reply from the server', async () => {
    const phone = createExportingPhone();
    await launchSignedIn(phone);
    phone.services.network.setOnline(false);
    await recordDay(phone);
    phone.services.clock.advanceTime(25 * MS_PER_HOUR);

    await relaunchApp(phone);

    expect(phone.services.health.writeCount).toBe(1);
  });
});

test('a day with a cached map is exported without a connection', async () => {
  const phone = createExportingPhone();
  const { account } = await launchSignedIn(phone);
  await account.areaCatalog.getFeatures(phone.areaData.addArea(DAY_AREA).id);
  phone.services.network.setOnline(false);

  await recordDay(phone);

  expect(phone.services.health.writeCount).toBe(1);
});

test('an imported day is not exported', async () => {
  const phone = createExportingPhone();
  const { account } = await launchSignedIn(phone);

  await account.daysStore.getState().importDay(buildTrackFileDay());
  await flushPendingWork();

  expect(phone.services.health.writeCount).toBe(0);
});
