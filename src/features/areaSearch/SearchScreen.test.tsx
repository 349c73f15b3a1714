import { act, screen, userEvent } from '@testing-library/react-native';

import { CACHE_FALLBACK_TIMEOUT_MS } from '@data/api/cacheFallback';
import { createTestPhone } from '@test/createTestPhone';
import { buildArea } from '@test/factories/areas';
import { renderApp } from '@test/renderApp';

async function openSearch() {
  const phone = createTestPhone();
  phone.areaData.addArea();
  phone.areaData.addArea(
    buildArea({ id: 'austrian', name: 'Großer Kogel', country: 'AT', bbox: [14, 47, 14.1, 47.1] }),
  );
  phone.services.location.setPosition({ lat: 46, lon: 14 });
  await renderApp('/', phone);
  await userEvent.press(screen.getByRole('button', { name: 'Search ski areas' }));
  return phone;
}

function typeQuery(query: string) {
  return userEvent.type(screen.getByRole('searchbox'), query);
}

test('lists recent and nearby areas with country and distance', async () => {
  await openSearch();

  const rows = await screen.findAllByRole('button', { name: /1 lift/ });

  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Test Mountain.*Slovenia.*You are here/);
  expect(rows[1]).toHaveTextContent(/Großer Kogel.*Austria.*111 km/);
});

test('a result opens its area on the map', async () => {
  await openSearch();
  await typeQuery('kogel');

  await userEvent.press(await screen.findByRole('button', { name: /Großer Kogel/ }));

  expect(await screen.findByRole('heading', { name: 'Großer Kogel' })).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await openSearch();

  await typeQuery('kogelx');

  expect(await screen.findByText('No ski area found')).toBeOnTheScreen();
});

test('searches the cached areas while offline', async () => {
  const { services } = await openSearch();
  await act(async () => services.network.setOnline(false));

  await typeQuery('grosser');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Großer Kogel/ })).toBeOnTheScreen();
});

test('a slow reply replaces the cached results', async () => {
  const { areaData, server } = await openSearch();
  areaData.addArea(buildArea({ id: 'uncached', name: 'Kleiner Kogel' }));
  const heldReply = server.failures.holdNextReply(/GET \/areas$/);
  await userEvent.paste(screen.getByRole('searchbox'), 'kogel');
  await screen.findByText(/^No connection/, {}, { timeout: 2 * CACHE_FALLBACK_TIMEOUT_MS });
  const releaseReply = await heldReply;

  releaseReply();

  expect(await screen.findByText('Kleiner Kogel')).toBeOnTheScreen();
});

test('asks for a name when there is nothing to suggest', async () => {
  await renderApp('/search');

  expect(await screen.findByText('Where are you skiing?')).toBeOnTheScreen();
});
