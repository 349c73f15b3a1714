import { createTestPhone, launchSignedIn, type TestPhone } from '@test/createTestPhone';
import { receiveFixes, returnFromBackground } from '@test/fixtures/recording';
import { buildDayPoints, flushPendingWork } from '@test/fixtures/sync';

const ENTRY_KEYS = [
  'language',
  'pendingInvitationCode',
  'prefersSatellite',
  'serverClockOffsetMs',
  'entitlement:user-1',
  'followedRoute:user-1',
  'friends:user-1',
  'routeOptions:user-1',
  'syncQueue:user-1',
];

async function createPhoneWithUnsyncedDay() {
  const phone = createTestPhone();
  const { account } = await launchSignedIn(phone);
  phone.services.network.setOnline(false);
  await account.recordingStore.getState().startRecording();
  await receiveFixes(phone.services, buildDayPoints());
  await account.recordingStore.getState().stopRecording();
  await flushPendingWork();
  return phone;
}

async function listDaysAfterLaunch(phone: TestPhone) {
  const { account } = await launchSignedIn(phone);
  await flushPendingWork();
  return account.daysStore.getState().days;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('a launch lists the stored days', () => {
  test.each(ENTRY_KEYS)('when the entry %s is truncated', async (key) => {
    const phone = await createPhoneWithUnsyncedDay();
    phone.services.keyValueStore.items.set(key, '[{"type":');

    expect(await listDaysAfterLaunch(phone)).toHaveLength(1);
  });

  test.each(ENTRY_KEYS)('when the entry %s is unreadable', async (unreadableKey) => {
    const phone = await createPhoneWithUnsyncedDay();
    const { keyValueStore } = phone.services;
    jest.spyOn(keyValueStore, 'getItem').mockImplementation(async (key) => {
      if (key === unreadableKey) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return keyValueStore.items.get(key) ?? null;
    });

    expect(await listDaysAfterLaunch(phone)).toHaveLength(1);
  });

  test('when a full disk prevents storing the language of the profile', async () => {
    const phone = await createPhoneWithUnsyncedDay();
    const { device, keyValueStore } = phone.services;
    device.languageTags = ['de-AT'];
    jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('No space left on device'));

    expect(await listDaysAfterLaunch(phone)).toHaveLength(1);
  });

  test('when the location access cannot be read', async () => {
    const phone = await createPhoneWithUnsyncedDay();
    jest.spyOn(phone.services.location, 'getAccess').mockRejectedValue(new Error('unavailable'));

    expect(await listDaysAfterLaunch(phone)).toHaveLength(1);
  });
});

test('location access that was unreadable at launch is read on entering the foreground', async () => {
  const phone = createTestPhone();
  jest.spyOn(phone.services.location, 'getAccess').mockRejectedValueOnce(new Error('unavailable'));
  const { account } = await launchSignedIn(phone);

  await returnFromBackground(phone.services);

  const { accessStore } = account.recordingStore.getState();
  expect(accessStore.getState().access.foreground).toBe('granted');
});
