import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Profile } from '@core/profile/types';
import { createTestPhone, type TestPhone } from '@test/createTestPhone';
import { renderApp } from '@test/renderApp';
import { flushPendingWork } from '@test/fixtures/sync';

function renderProfile(profile: Partial<Profile> = {}) {
  return renderApp('/profile', createTestPhone(profile));
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(flushPendingWork);
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await act(flushPendingWork);
}

async function updateOnOtherDevice({ server, user }: TestPhone, changes: Partial<Profile>) {
  user.profile = { ...user.profile, ...changes };
  server.events.publishEvent(user.id, 'profile');
  await act(flushPendingWork);
}

describe('setup', () => {
  test('a name completes the profile and leads to the map', async () => {
    const { user } = await renderApp('/', createTestPhone({ displayName: null }));

    await enterText('Display name', ' Snow Owl ');
    await pressControl('button', 'Continue');

    expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
    expect(user.profile).toMatchObject({ displayName: 'Snow Owl', weightKg: null });
  });

  test('requires a name', async () => {
    await renderApp('/', createTestPhone({ displayName: null }));

    await pressControl('button', 'Continue');

    expect(screen.getByText('Use 2 to 30 characters.')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('a typed weight is not rounded by switching units', async () => {
    const { user } = await renderProfile();
    await enterText('Body weight', '72,5');

    await pressControl('radio', 'Imperial');
    expect(screen.getByLabelText('Body weight')).toHaveDisplayValue('159.8');
    await pressControl('button', 'Save');

    expect(user.profile.weightKg).toBe(72.5);
  });

  test('a saved weight is not rounded by saving a name in other units', async () => {
    const { user } = await renderProfile({ weightKg: 72.5, units: 'imperial' });

    await enterText('Display name', 'Ibex');
    await pressControl('button', 'Save');

    expect(user.profile).toMatchObject({ displayName: 'Ibex', weightKg: 72.5 });
  });

  test('an empty field clears the weight', async () => {
    const { user } = await renderProfile({ weightKg: 72 });

    await enterText('Body weight', '');
    await pressControl('button', 'Save');

    expect(user.profile.weightKg).toBeNull();
  });

  test('states the weight limits in the unit of the user', async () => {
    await renderProfile({ units: 'imperial' });

    await enterText('Body weight', '60');
    await pressControl('button', 'Save');

    expect(screen.getByText('Enter a weight from 67 to 551 lb.')).toBeOnTheScreen();
  });

  test('a change from another device updates only the unedited field', async () => {
    const app = await renderProfile({ weightKg: 72 });
    await enterText('Display name', 'Ibex');

    await updateOnOtherDevice(app, { displayName: 'Marmot', weightKg: 80 });

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ibex');
    expect(screen.getByLabelText('Body weight')).toHaveDisplayValue('80');
  });

  test('saving keeps a weight that another device changed meanwhile', async () => {
    const app = await renderProfile({ weightKg: 72 });
    await enterText('Display name', 'Ibex');
    await updateOnOtherDevice(app, { weightKg: 80 });

    await pressControl('button', 'Save');

    expect(app.user.profile).toMatchObject({ displayName: 'Ibex', weightKg: 80 });
  });

  test('a failed save keeps the typed text', async () => {
    const { services } = await renderProfile();
    await enterText('Display name', 'Ibex');
    jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressControl('button', 'Save');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ibex');
  });
});

describe('health export', () => {
  test('turns on when the permission is granted', async () => {
    const { user } = await renderProfile();

    await pressControl('button', /Save workouts/);

    expect(user.profile.healthExport).toBe(true);
  });

  test.each([
    ['denied', /Access was denied/],
    ['unavailable', /missing on this phone/],
  ] as const)('stays off when the permission is %s', async (permission, expectedMessage) => {
    const { services, user } = await renderProfile();
    services.health.permission = permission;

    await pressControl('button', /Save workouts/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(user.profile.healthExport).toBe(false);
  });
});

describe('account', () => {
  test('the subscription row opens the management page of the store', async () => {
    const phone = createTestPhone();
    phone.billingData.grantPro(phone.user.id);
    await renderApp('/profile', phone);

    await pressControl('button', /Manage subscription/);

    expect(phone.services.device.openedUrls).toEqual([expect.stringContaining('apple.com')]);
  });

  test('the backup row counts the changes made offline', async () => {
    const { services } = await renderProfile();
    await act(async () => services.network.setOnline(false));

    await pressControl('radio', 'Imperial');

    expect(screen.getByText('1 change is not backed up')).toBeOnTheScreen();
  });

  test('sign-out warns about unsynced records', async () => {
    const { services } = await renderProfile();
    await act(async () => services.network.setOnline(false));
    await pressControl('radio', 'Imperial');

    await pressControl('button', 'Sign out');

    expect(screen.getByText(/only on this phone/)).toBeOnTheScreen();
  });

  test('sign-out warns about an active day', async () => {
    const { account } = await renderProfile();
    await act(() => account.activeDayStore.getState().startDay());

    await pressControl('button', 'Sign out');

    expect(screen.getByText(/A ski day is in progress/)).toBeOnTheScreen();
  });

  test('deletion says that a subscription is canceled in the store', async () => {
    await renderProfile();

    await pressControl('button', 'Delete account');

    expect(screen.getByText(/Cancel it in the App Store or on Google Play/)).toBeOnTheScreen();
  });

  test('deletion needs a connection', async () => {
    const { services } = await renderProfile();
    await act(async () => services.network.setOnline(false));

    await pressControl('button', 'Delete account');

    expect(screen.getByText('Deleting your account needs a connection.')).toBeOnTheScreen();
  });
});
