import { act, screen } from '@testing-library/react-native';

import type { LocationAccess } from '@core/recording/access';
import { createTestPhone } from '@test/createTestPhone';
import { pressButton } from '@test/pressButton';
import { renderApp } from '@test/renderApp';

function renderWithAccess(access: Partial<LocationAccess>) {
  const phone = createTestPhone();
  Object.assign(phone.services.location.access, access);
  return renderApp('/', phone);
}

test.each([
  ['Allow location to record', { foreground: 'denied' }],
  ['Allow precise location', { isPrecise: false }],
  ['Turn on location', { isServiceEnabled: false }],
] as const)('shows "%s" and creates no day', async (title, access) => {
  const { account } = await renderWithAccess(access);

  await pressButton('Record');

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(account.activeDayStore.getState().activeDay).toBeNull();
});

test('requests the background permission after the foreground one and an explanation', async () => {
  const { services } = await renderWithAccess({
    foreground: 'undetermined',
    background: 'undetermined',
  });

  await pressButton('Record');
  await screen.findByText('Record from your pocket');
  expect(services.location.requestedPermissions).toEqual(['foreground']);
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(services.location.feed?.mode).toBe('background');
});

test('records in the foreground with a warning when background location is denied', async () => {
  const { services } = await renderWithAccess({ background: 'denied' });

  await pressButton('Record');

  expect(await screen.findByText(/Keep Firnline open\./)).toBeOnTheScreen();
  expect(services.location.feed?.mode).toBe('foreground');
});

test('a failed start is explained', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await renderApp('/');
  services.location.startError = new Error('start rejected');

  await pressButton('Record');

  expect(await screen.findByText(/The recording couldn’t start/)).toBeOnTheScreen();
});

test('the position is not watched in the background', async () => {
  const { services } = await renderApp('/');
  expect(services.location.positionListeners.size).toBe(1);

  await act(async () => services.device.setInForeground(false));

  expect(services.location.positionListeners.size).toBe(0);
});
