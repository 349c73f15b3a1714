import { buildArea } from '@test/factories/areas';
import { PACK_AREA, PACK_FEATURES, setUpOfflinePacks } from '@test/fixtures/offlinePacks';

const FIRST_ZOOM_PATTERN = /tiles\/9\//;
const LAST_ZOOM_PATTERN = /tiles\/15\//;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a pack has its area and features after a cold start offline', async () => {
  const phone = await setUpOfflinePacks();
  await phone.completeDownload();
  phone.services.network.setOnline(false);

  await phone.restartApp();

  expect(phone.getPack()).toMatchObject({ state: 'ready', area: PACK_AREA });
  expect(await phone.getState().readFeatures(PACK_AREA.id)).toEqual(PACK_FEATURES);
});

test('the map source resolves to stored files', async () => {
  const phone = await setUpOfflinePacks();

  await phone.completeDownload();

  const mapSource = phone.getPack()?.installed?.mapSource;
  const uris = [...phone.fileStore.files.keys()].map((path) => `memory://${path}`);
  expect(uris).toContain(mapSource?.tileUrlTemplate?.replace('{z}/{x}/{y}', '9/275/182'));
  expect(uris).toContain(
    mapSource?.glyphsUrl?.replace('{fontstack}/{range}', 'AtkinsonHyperlegibleNext-Bold/0-255'),
  );
});

test('the reported size equals the stored bytes', async () => {
  const phone = await setUpOfflinePacks();

  await phone.completeDownload();

  expect(phone.getState().totalSizeBytes).toBe(phone.getStoredBytes());
});

test('a free user cannot start a download', async () => {
  const phone = await setUpOfflinePacks();
  phone.entitlement.isPro = false;

  expect(await phone.getState().downloadPack(PACK_AREA)).toBe('proRequired');
  expect(phone.getState().packs).toEqual([]);
});

test('the tile host never receives the session token', async () => {
  const phone = await setUpOfflinePacks();

  await phone.completeDownload();

  const headerValues = phone.tileHost.requests.map(({ headers }) => headers.get('Authorization'));
  expect(new Set(headerValues)).toEqual(new Set([null]));
});

test('requests 5 tiles per second', async () => {
  const phone = await setUpOfflinePacks();
  await phone.startDownload();
  const initialCount = phone.tileHost.requests.length;

  await jest.advanceTimersByTimeAsync(2000);

  expect(phone.tileHost.requests).toHaveLength(initialCount + 10);
});

test('a running download has progress and a thumbnail', async () => {
  const phone = await setUpOfflinePacks();

  await phone.startDownload();

  expect(phone.getState().downloadProgress).toBeGreaterThan(0);
  expect(phone.getState().downloadProgress).toBeLessThan(1);
  expect(phone.getPack()?.thumbnail).toHaveLength(PACK_FEATURES.length);
});

test('downloads one pack at a time', async () => {
  const phone = await setUpOfflinePacks();
  const secondArea = buildArea({ id: 'area-2' });
  phone.publishArea(secondArea);

  await phone.startDownload();
  await phone.getState().downloadPack(secondArea);
  expect(phone.getState().packs.map(({ state }) => state)).toEqual(['downloading', 'queued']);

  await jest.runAllTimersAsync();
  expect(phone.getState().packs.map(({ state }) => state)).toEqual(['ready', 'ready']);
});

test('canceling a first download leaves no pack and no files', async () => {
  const phone = await setUpOfflinePacks();
  await phone.startDownload();

  await phone.getState().cancelDownload(PACK_AREA.id);
  await jest.runAllTimersAsync();

  expect(phone.getState().packs).toEqual([]);
  expect(phone.fileStore.files.size).toBe(0);
});

test('resumes after a restart without requesting stored tiles', async () => {
  const phone = await setUpOfflinePacks();
  await phone.startDownload();
  const expectedCount = phone.tileHost.countRequests(FIRST_ZOOM_PATTERN);

  await phone.restartApp();

  expect(phone.getPack()?.installed?.baseMapStatus).toBe('available');
  expect(phone.tileHost.countRequests(FIRST_ZOOM_PATTERN)).toBe(expectedCount);
});

test('pauses while offline and resumes when the network returns', async () => {
  const phone = await setUpOfflinePacks();
  await phone.startDownload();

  phone.services.network.setOnline(false);
  await jest.runAllTimersAsync();
  expect(phone.getPack()?.state).toBe('queued');

  phone.services.network.setOnline(true);
  await jest.runAllTimersAsync();
  expect(phone.getPack()?.installed?.baseMapStatus).toBe('available');
});

test.each([
  [3, { state: 'ready', failure: null }],
  [4, { state: 'failed', failure: 'noConnection' }],
])('after %d failed feature requests the pack is %j', async (count, expectedPack) => {
  const phone = await setUpOfflinePacks();
  phone.server.failures.add('unreachable', { pattern: /features/, count });

  await phone.completeDownload();

  expect(phone.getPack()).toMatchObject(expectedPack);
});

test('waits for Retry-After on status 429', async () => {
  const phone = await setUpOfflinePacks();
  phone.tileHost.failRequests(/png/, { status: 429, headers: { 'Retry-After': '60' } });
  await phone.startDownload();
  phone.tileHost.clearFailures();

  await jest.advanceTimersByTimeAsync(55_000);
  expect(phone.tileHost.countRequests(/png/)).toBe(5);

  await jest.runAllTimersAsync();
  expect(phone.getPack()?.installed?.baseMapStatus).toBe('available');
});

test.each([
  ['a server error', { status: 500 }],
  ['a wrong tile URL', { status: 404 }],
  ['a captive portal', { headers: { 'Content-Type': 'text/html' } }],
])('%s for tiles gives a usable pack without a base map', async (_cause, response) => {
  const phone = await setUpOfflinePacks();
  phone.tileHost.failRequests(/png/, response);

  await phone.completeDownload();

  expect(phone.getPack()).toMatchObject({
    state: 'ready',
    installed: { baseMapStatus: 'failed', mapSource: { tileUrlTemplate: null } },
  });
});

test('a failed glyph download gives a pack without glyphs', async () => {
  const phone = await setUpOfflinePacks();
  phone.tileHost.failRequests(/pbf/);

  await phone.completeDownload();

  expect(phone.getPack()?.installed).toMatchObject({
    baseMapStatus: 'available',
    mapSource: { glyphsUrl: null },
  });
});

test('a repeated download fetches only the missing tiles of a failed base map', async () => {
  const phone = await setUpOfflinePacks();
  phone.tileHost.failRequests(LAST_ZOOM_PATTERN);
  await phone.completeDownload();
  const expectedCount = phone.tileHost.countRequests(FIRST_ZOOM_PATTERN);
  phone.tileHost.clearFailures();

  await phone.completeDownload();

  expect(phone.getPack()?.installed?.baseMapStatus).toBe('available');
  expect(phone.tileHost.countRequests(FIRST_ZOOM_PATTERN)).toBe(expectedCount);
});

test.each([{ tileCacheMaxAgeDays: 0 }, { standard: null }])(
  'requests no tiles with %j',
  async (layers) => {
    const phone = await setUpOfflinePacks(layers);

    await phone.completeDownload();

    expect(phone.getPack()?.installed?.baseMapStatus).toBe('disabled');
    expect(phone.tileHost.countRequests(/png/)).toBe(0);
  },
);

test('the size estimate adds the size of a sampled tile for each tile of the download', async () => {
  const overlaysOnlyPhone = await setUpOfflinePacks({ standard: null });
  const overlayBytes = await overlaysOnlyPhone.getState().estimateSizeBytes(PACK_AREA);
  const phone = await setUpOfflinePacks();
  await phone.completeDownload();

  expect(await phone.getState().estimateSizeBytes(PACK_AREA)).toBe(
    overlayBytes + phone.countStoredTiles() * 100,
  );
});

test('a full disk fails the download and frees its tiles', async () => {
  const phone = await setUpOfflinePacks();
  await phone.startDownload();

  phone.fileStore.isFull = true;
  await jest.runAllTimersAsync();

  expect(phone.getPack()).toMatchObject({ state: 'failed', failure: 'storage' });
  expect(phone.countStoredTiles()).toBe(0);
});
