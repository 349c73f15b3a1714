import { createRegionAround } from '@core/area/mapRegion';
import { getCenter } from '@core/geo/boundingBox';
import { CACHE_FALLBACK_TIMEOUT_MS } from '@data/api/cacheFallback';
import { createTestPhone, launchSignedIn } from '@test/createTestPhone';
import { buildArea } from '@test/factories/areas';
import { buildLift, buildPiste } from '@test/factories/mapFeatures';

const HOME_AREA = buildArea();
const CANADIAN_AREA = buildArea({ id: 'canadian', country: 'CA', bbox: [-123, 50, -122.9, 50.1] });
const HOME_POSITION = getCenter(HOME_AREA.bbox);
const CANADIAN_REGION = createRegionAround(getCenter(CANADIAN_AREA.bbox));
const CITY_POSITION = { lat: 46.05, lon: 14.5 };

beforeEach(() => jest.useFakeTimers());

async function setUp() {
  const phone = createTestPhone();
  phone.areaData.addArea(HOME_AREA);
  phone.areaData.addArea(CANADIAN_AREA);
  const launchApp = async () => (await launchSignedIn(phone)).account.selectedAreaStore.getState;
  return { ...phone, launchApp, getState: await launchApp() };
}

async function setUpWithLastArea() {
  const phone = await setUp();
  await phone.getState().browseRegion(CANADIAN_REGION);
  return { ...phone, getState: await phone.launchApp() };
}

test('starts on the last area used', async () => {
  const { getState } = await setUpWithLastArea();

  expect(getState()).toMatchObject({
    selection: { type: 'selected', area: CANADIAN_AREA },
    cameraTarget: { bounds: CANADIAN_AREA.bbox },
  });
});

test('the area at the position replaces the last area', async () => {
  const { getState } = await setUpWithLastArea();

  await getState().followPosition(HOME_POSITION);

  expect(getState()).toMatchObject({
    selection: { area: HOME_AREA },
    cameraTarget: { bounds: HOME_AREA.bbox },
  });
});

test('a position outside every area keeps the last area', async () => {
  const { getState } = await setUpWithLastArea();

  await getState().followPosition(CITY_POSITION);

  expect(getState().selection.area).toEqual(CANADIAN_AREA);
});

test('centering on a position outside every area offers the nearest one', async () => {
  const { getState } = await setUpWithLastArea();

  await getState().centerOnPosition(CITY_POSITION);

  expect(getState()).toMatchObject({
    selection: { type: 'empty', nearestMatch: { area: HOME_AREA } },
    cameraTarget: { center: [14.5, 46.05] },
  });
});

test("suggests an area in the device's region when there is no position", async () => {
  const { getState, services } = await setUp();
  services.device.languageTags = ['fr-CA'];

  await getState().followPosition(null);

  expect(getState().selection).toEqual({ type: 'suggested', area: CANADIAN_AREA });
});

test('centering on a position in the suggested area selects it', async () => {
  const { getState } = await setUp();
  await getState().followPosition(null);

  await getState().centerOnPosition(HOME_POSITION);

  expect(getState().selection).toEqual({ type: 'selected', area: HOME_AREA });
});

test('panning to another area selects it and leaves the camera', async () => {
  const { getState } = await setUp();
  await getState().openArea(HOME_AREA);

  await getState().browseRegion(CANADIAN_REGION);

  expect(getState()).toMatchObject({
    selection: { area: CANADIAN_AREA },
    cameraTarget: { bounds: HOME_AREA.bbox },
  });
});

test('fits the camera to the pistes without the access lift', async () => {
  const { getState } = await setUp();
  const accessLift = buildLift({
    coordinates: [
      [13.95, 45.95, 600],
      [14, 46, 1700],
    ],
  });
  await getState().openArea(HOME_AREA);

  getState().fitCameraToPistes([buildPiste(), accessLift]);

  expect(getState().cameraTarget).toEqual({ bounds: [14, 46, 14, 46.01] });
});

test('features that load after a pan leave the camera', async () => {
  const { getState } = await setUp();
  await getState().openArea(HOME_AREA);
  await getState().browseRegion(createRegionAround(HOME_POSITION));

  getState().fitCameraToPistes([buildPiste()]);

  expect(getState().cameraTarget).toEqual({ bounds: HOME_AREA.bbox });
});

test('panning within the selected area sends no request', async () => {
  const { getState, server } = await setUp();
  await getState().openArea(HOME_AREA);

  await getState().browseRegion(createRegionAround(HOME_POSITION));

  expect(server.requestLines).not.toContain('GET /areas');
});

test('a fix does not replace the area that the user is browsing', async () => {
  const { getState } = await setUp();
  await getState().openArea(CANADIAN_AREA);

  await getState().followPosition(HOME_POSITION);

  expect(getState().selection.area).toEqual(CANADIAN_AREA);
});

test('follows the position again after the app was in the background', async () => {
  const { getState, services } = await setUp();
  await getState().openArea(CANADIAN_AREA);
  services.device.setInForeground(false);
  services.device.setInForeground(true);

  await getState().followPosition(HOME_POSITION);

  expect(getState().selection.area).toEqual(HOME_AREA);
});

test('a late reply does not replace a newer selection', async () => {
  const { getState, server } = await setUp();
  const heldReply = server.failures.holdNextReply(/GET \/areas$/);
  const lookup = getState().browseRegion(CANADIAN_REGION);
  const releaseReply = await heldReply;

  await getState().openArea(HOME_AREA);
  releaseReply();
  await lookup;

  expect(getState().selection.area).toEqual(HOME_AREA);
});

test('a slow reply replaces the result from the cache', async () => {
  const { getState, server, areaData } = await setUpWithLastArea();
  const uncachedArea = areaData.addArea(buildArea({ id: 'city', bbox: [14.4, 46, 14.6, 46.1] }));
  const heldReply = server.failures.holdNextReply(/GET \/areas$/);
  void getState().centerOnPosition(CITY_POSITION);
  const releaseReply = await heldReply;
  await jest.advanceTimersByTimeAsync(CACHE_FALLBACK_TIMEOUT_MS);
  expect(getState().selection).toMatchObject({ type: 'empty', isFromCache: true });

  releaseReply();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().selection.area).toEqual(uncachedArea);
});

test('finds a cached area at the position while offline', async () => {
  const { getState, services } = await setUpWithLastArea();
  services.network.setOnline(false);

  await getState().followPosition(HOME_POSITION);

  expect(getState().selection.area).toEqual(HOME_AREA);
});
