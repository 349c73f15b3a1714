import { screen, userEvent } from '@testing-library/react-native';

import { createTestPhone } from '@test/createTestPhone';
import { renderSignedOutApp } from '@test/renderApp';

test('a successful sign-in leads to the map', async () => {
  await renderSignedOutApp('/');

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test('starts in the language of the device', async () => {
  const phone = createTestPhone();
  phone.services.device.languageTags = ['sl-SI'];

  await renderSignedOutApp('/', phone);

  expect(screen.getByText('Vsak spust. Vsak dan. Vsaka sezona.')).toBeOnTheScreen();
});

test('the language picker translates the screen', async () => {
  await renderSignedOutApp('/');

  await userEvent.press(screen.getByRole('button', { name: 'Language: English' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Hrvatski' }));

  expect(await screen.findByText('Svaki spust. Svaki dan. Svaka sezona.')).toBeOnTheScreen();
});

test('a sign-in without a connection explains the failure', async () => {
  const { services } = await renderSignedOutApp('/');
  services.network.setOnline(false);

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});
