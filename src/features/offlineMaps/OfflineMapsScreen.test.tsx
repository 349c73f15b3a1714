import { act, screen, userEvent } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_MINUTE } from '@core/time/constants';
import { createTestPhone } from '@test/createTestPhone';
import { buildArea } from '@test/factories/areas';
import { FakeTileHost, TILE_HOST_URL } from '@test/fakes/fakeTileHost';
import { pressButton } from '@test/pressButton';
import { renderApp } from '@test/renderApp';
import { PACK_AREA } from '@test/fixtures/offlinePacks';

function advanceTimers(durationMs = MS_PER_MINUTE) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderOfflineMaps() {
  const phone = createTestPhone();
  const tileHost = new FakeTileHost();
  const handleApiRequest = phone.server.handleRequest.bind(phone.server);
  phone.server.handleRequest = (request) =>
    request.url.startsWith(TILE_HOST_URL)
      ? tileHost.handleRequest(request)
      : handleApiRequest(request);
  phone.areaData.addArea(PACK_AREA);
  phone.billingData.grantPro(phone.user.id);
  const app = await renderApp('/offline-maps', phone);
  const { downloadPack, refreshPacks } = app.account.offlinePacksStore.getState();
  return {
    ...app,
    tileHost,
    refreshPacks: () => act(refreshPacks),
    startDownload: () => act(() => downloadPack(PACK_AREA)),
    async completeDownload(area = PACK_AREA) {
      await act(() => downloadPack(area));
      await advanceTimers();
    },
  };
}

const INSTALLED_TEXT = /MB · 9 Jan 2027/;

test('a search result shows its size estimate before the download', async () => {
  await renderOfflineMaps();
  await pressButton('Download an area');

  await userEvent.type(screen.getByRole('searchbox'), 'Test');
  await pressButton(/Test Mountain/);

  expect(await screen.findByText(/^About \d+\.\d\sMB$/)).toBeOnTheScreen();
});

test('a download in progress shows a progress bar', async () => {
  const app = await renderOfflineMaps();

  await app.startDownload();
  await advanceTimers(2000);

  expect(screen.getByRole('progressbar', { name: 'Test Mountain' })).toBeOnTheScreen();
  expect(screen.getByText(/^Downloading · [1-9]\d?%$/)).toBeOnTheScreen();
});

test('a download without a network waits for a connection', async () => {
  const app = await renderOfflineMaps();
  await act(async () => app.services.network.setOnline(false));

  await app.startDownload();

  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

test('canceling a first download removes its row', async () => {
  const app = await renderOfflineMaps();
  await app.startDownload();

  await pressButton('Cancel download: Test Mountain');

  expect(await screen.findByText('No signal needed')).toBeOnTheScreen();
});

test('Retry completes a failed download', async () => {
  const app = await renderOfflineMaps();
  app.server.failures.add('unreachable', { pattern: /areas/ });
  await app.completeDownload();
  expect(screen.getByText('Download failed: no connection')).toBeOnTheScreen();
  app.server.failures.clear();

  await pressButton('Retry');
  await advanceTimers();

  expect(screen.getByText(INSTALLED_TEXT)).toBeOnTheScreen();
});

test('Update replaces a stale pack', async () => {
  const app = await renderOfflineMaps();
  await app.completeDownload();
  app.areaData.addArea({ ...PACK_AREA, dataVersion: 2 });
  await app.refreshPacks();
  expect(screen.getByText('Newer map available')).toBeOnTheScreen();

  await pressButton('Update');
  await advanceTimers();

  expect(app.account.offlinePacksStore.getState().packs[0]?.installed?.dataVersion).toBe(2);
});

test('a pack whose tiles failed says that it has no base map', async () => {
  const app = await renderOfflineMaps();
  app.tileHost.failRequests(/png/);

  await app.completeDownload();

  expect(screen.getByText('Pistes and lifts only, no base map')).toBeOnTheScreen();
});

test('a pack past the tile age limit says that its base map expired', async () => {
  const app = await renderOfflineMaps();
  await app.completeDownload();

  app.services.clock.advanceTime(31 * MS_PER_DAY);
  app.server.clock.advanceTime(31 * MS_PER_DAY);
  await app.refreshPacks();

  expect(screen.getByText(/Base map expired/)).toBeOnTheScreen();
});

test('a pack can be deleted after Pro lapses', async () => {
  const app = await renderOfflineMaps();
  await app.completeDownload();
  app.billingData.revokePro(app.user.id);
  await screen.findByText(/Your maps still work/);

  await pressButton('Delete: Test Mountain');
  await pressButton('Delete');

  expect(await screen.findByText('No signal needed')).toBeOnTheScreen();
});

test('pressing a pack opens its area on the Map tab', async () => {
  const app = await renderOfflineMaps();
  const area = app.areaData.addArea(
    buildArea({ ...PACK_AREA, id: '00000000-0000-4000-8000-0000000000a2', name: 'Second Peak' }),
  );
  await app.completeDownload(area);

  await pressButton(INSTALLED_TEXT);

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Second Peak' })).toBeOnTheScreen();
});

test('the area sheet starts a download for a Pro user after the estimate', async () => {
  await renderOfflineMaps();
  await pressButton('Back');

  await pressButton('Download');
  await pressButton('Start download');
  await advanceTimers();

  expect(screen.getByRole('button', { name: 'Downloaded' })).toBeOnTheScreen();
});

test('the area sheet shows a pack without tiles as incomplete', async () => {
  const app = await renderOfflineMaps();
  app.tileHost.failRequests(/png/);
  await app.completeDownload();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Incomplete' })).toBeOnTheScreen();
});
