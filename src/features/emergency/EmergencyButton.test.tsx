import { act, screen, userEvent } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@core/time/constants';
import { createTestPhone } from '@test/createTestPhone';
import { buildArea } from '@test/factories/areas';
import { buildPiste } from '@test/factories/mapFeatures';
import { renderApp } from '@test/renderApp';

const FIX = { lat: 46.005, lon: 14.001, altM: 1850, accuracyM: 6 };

function createPhoneInCanada() {
  const phone = createTestPhone();
  phone.areaData.addArea(buildArea({ country: 'CA' }), [buildPiste({ name: 'Ridge', ref: '7' })]);
  phone.services.location.setPosition(FIX);
  return phone;
}

async function openSheetOffline(phone = createPhoneInCanada()) {
  await renderApp('/', phone);
  await screen.findByTestId('feature-piste-1');
  await act(async () => phone.services.network.setOnline(false));
  await userEvent.press(screen.getByRole('button', { name: 'Emergency' }));
  return phone.services;
}

test('shows the position', async () => {
  await openSheetOffline();

  expect(screen.getByLabelText('Latitude: 46.00500° N')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longitude: 14.00100° E')).toBeOnTheScreen();
  expect(screen.getByLabelText('Altitude: 1,850 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: ±6 m')).toBeOnTheScreen();
});

test('names the nearest piste', async () => {
  await openSheetOffline();

  expect(await screen.findByText('Ridge, Test Mountain')).toBeOnTheScreen();
  expect(screen.getByText('Piste 7 · Easy · 77 m away')).toBeOnTheScreen();
});

test("dials the country's emergency number", async () => {
  const { device } = await openSheetOffline();

  await userEvent.press(await screen.findByRole('button', { name: 'Call 911' }));

  expect(device.openedUrls).toEqual(['tel:911']);
});

test('shares the position as text', async () => {
  const { share } = await openSheetOffline();

  await userEvent.press(screen.getByRole('button', { name: 'Share my position' }));

  expect(share.sharedMessages[0]?.split('\n')).toEqual([
    expect.stringMatching(/^I need help\. My position at \d+:\d\d:$/),
    '46.00500° N, 14.00100° E',
    'Altitude: 1,850\u00a0m',
    'Accuracy: ±6\u00a0m',
    'Ridge, Test Mountain (Piste 7 · Easy · 77\u00a0m away)',
    'https://www.openstreetmap.org/?mlat=46.00500&mlon=14.00100&zoom=16',
  ]);
});

test('warns of a stale fix', async () => {
  const phone = createPhoneInCanada();
  const { clock, location } = phone.services;
  location.setPosition({ ...FIX, t: clock.getTime() - 10 * MS_PER_MINUTE });

  await openSheetOffline(phone);

  expect(screen.getByText('This position is 10 min old.')).toBeOnTheScreen();
});

test('without permission, offers 112 before the number for the area on the map', async () => {
  const phone = createPhoneInCanada();
  phone.services.location.access.foreground = 'denied';

  await openSheetOffline(phone);

  const [firstButton, secondButton] = screen.getAllByRole('button', { name: /call/i });
  expect(firstButton).toHaveTextContent(/Call 112/);
  expect(secondButton).toHaveTextContent(/Canada: call 911/);
});

test('shows the position after permission is granted from the sheet', async () => {
  const phone = createTestPhone();
  phone.services.location.access.foreground = 'undetermined';
  phone.services.location.setPosition(FIX);
  await renderApp('/', phone);
  await userEvent.press(screen.getByRole('button', { name: 'Emergency' }));

  await userEvent.press(screen.getByRole('button', { name: 'Use location' }));

  expect(await screen.findByLabelText('Latitude: 46.00500° N')).toBeOnTheScreen();
});
