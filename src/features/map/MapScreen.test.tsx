import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createTestPhone, launchSignedIn } from '@test/createTestPhone';
import { buildArea } from '@test/factories/areas';
import { buildLift, buildPiste, buildPointOfInterest } from '@test/factories/mapFeatures';
import { renderApp } from '@test/renderApp';

const AREA = buildArea({ liftCount: 13 });
const FEATURES = [
  buildPiste({ name: 'Panorama', ref: '7' }),
  buildLift({ name: 'Summit Express', durationSec: 360 }),
  buildPointOfInterest({ name: 'Saddle Hut' }),
];
const CITY_POSITION = { lat: 46.5, lon: 14 };

function createPhone({ position = { lat: 46, lon: 14 }, features = FEATURES } = {}) {
  const phone = createTestPhone();
  phone.areaData.addArea(AREA, features);
  phone.services.location.setPosition(position);
  return phone;
}

afterEach(() => jest.restoreAllMocks());

describe('area sheet', () => {
  test('describes the area that the skier is in', async () => {
    await renderApp('/', createPhone());

    expect(await screen.findByRole('heading', { name: 'Test Mountain' })).toBeOnTheScreen();
    expect(screen.getByText('1,700–2,000 m · 13 lifts')).toBeOnTheScreen();
  });

  test('offers Record away from every area', async () => {
    await renderApp('/', createPhone({ position: CITY_POSITION }));

    expect(await screen.findByText('No ski area here yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test('opens the nearest area', async () => {
    await renderApp('/', createPhone({ position: CITY_POSITION }));

    await userEvent.press(await screen.findByRole('button', { name: /Test Mountain/ }));

    expect(await screen.findByTestId('feature-piste-1')).toBeOnTheScreen();
  });

  test('shows a map to a new user without asking for permission', async () => {
    const phone = createPhone();
    phone.services.location.access.foreground = 'undetermined';

    await renderApp('/', phone);

    expect(await screen.findByTestId('feature-piste-1')).toBeOnTheScreen();
    expect(phone.services.location.requestedPermissions).toEqual([]);
  });

  test('retries a failed download', async () => {
    const phone = createPhone();
    phone.server.failures.add({ status: 500, code: 'internal' }, { pattern: /features/ });
    await renderApp('/', phone);
    await screen.findByText('The server has a problem. Try again in a moment.');
    phone.server.failures.clear();

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByTestId('feature-piste-1')).toBeOnTheScreen();
  });

  test('loads the area when the network returns', async () => {
    const phone = createPhone();
    await launchSignedIn(phone);
    phone.services.network.setOnline(false);
    await renderApp('/', phone);
    await screen.findByText('No saved map here');

    await act(async () => phone.services.network.setOnline(true));

    expect(await screen.findByTestId('feature-piste-1')).toBeOnTheScreen();
  });

  test('draws new features after dataVersion has changed', async () => {
    const { areaData, services } = await renderApp('/', createPhone());
    await screen.findByTestId('feature-piste-1');
    await act(async () => services.device.setInForeground(false));

    areaData.addArea({ ...AREA, dataVersion: 2 }, [buildPiste({ id: 'piste-2' })]);
    await act(async () => services.device.setInForeground(true));

    expect(await screen.findByTestId('feature-piste-2')).toBeOnTheScreen();
  });
});

describe('locate button', () => {
  test('moves to the position once permission is granted', async () => {
    const phone = createPhone({ position: CITY_POSITION });
    phone.services.location.access.foreground = 'undetermined';
    await renderApp('/', phone);

    await userEvent.press(screen.getByRole('button', { name: 'Show my position' }));

    expect(await screen.findByText('No ski area here yet')).toBeOnTheScreen();
  });

  test('leads to the settings when permission is denied', async () => {
    const phone = createPhone();
    phone.services.location.access.foreground = 'denied';
    await renderApp('/', phone);

    await userEvent.press(screen.getByRole('button', { name: 'Show my position' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(phone.services.device.settingsOpenCount).toBe(1);
  });
});

describe('feature sheet', () => {
  async function openFeature(featureId: string, phone = createPhone()) {
    await renderApp('/', phone);
    await userEvent.press(await screen.findByTestId(`feature-${featureId}`));
  }

  test.each([
    ['piste-1', 'Piste 7 · Easy', ['Length: 1.1 km', 'Vertical: 300 m', 'Avg slope: 15°']],
    ['lift-1', 'Chairlift', ['Ride time: 6 min', 'Elevation profile from 1,700 m to 2,000 m']],
    ['hut-1', 'Mountain hut', ['Altitude: 2,000 m']],
  ])('describes %s', async (featureId, expectedSubtitle, expectedLabels) => {
    await openFeature(featureId);

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
    expectedLabels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  });

  test('states the difficulty of an ungroomed piste', async () => {
    const piste = buildPiste({ difficulty: 'expert', isUngroomed: true });

    await openFeature('piste-1', createPhone({ features: [piste] }));

    expect(screen.getByText('Expert · Ungroomed')).toBeOnTheScreen();
  });

  test('highlights the piste until the sheet is closed', async () => {
    await openFeature('piste-1');
    expect(screen.getByTestId('overlay-bands')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.queryByTestId('overlay-bands')).not.toBeOnTheScreen();
  });

  test("Android's back button closes the sheet", async () => {
    await renderApp('/', createPhone());
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await userEvent.press(await screen.findByTestId('feature-hut-1'));
    const pressBackButton = addListener.mock.lastCall?.[1];

    await act(async () => pressBackButton?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('heading', { name: 'Test Mountain' })).toBeOnTheScreen();
  });

  test('"Find a way here" opens the planner with the feature as its destination', async () => {
    const phone = createPhone();
    phone.billingData.grantPro(phone.user.id);
    await openFeature('hut-1', phone);

    await userEvent.press(screen.getByRole('button', { name: /Find a way here/ }));

    expect(await screen.findByText('Summit Express')).toBeOnTheScreen();
  });

  test('"Find a way here" opens the paywall for a free user', async () => {
    await openFeature('hut-1');

    await userEvent.press(screen.getByRole('button', { name: /Find a way here/ }));

    expect(await screen.findByRole('button', { name: 'Purchase' })).toBeOnTheScreen();
  });
});
