import { act, screen, userEvent } from '@testing-library/react-native';
import { range } from 'd3-array';
import { router } from 'expo-router';

import { buildArea } from '@test/factories/areas';
import { buildSlopePiste } from '@test/factories/routeFeatures';
import {
  createPlannerPhone,
  getStepNames,
  PLANNER_PATH,
  pressControl,
  pressFeatures,
  renderPlanner,
  waitForNetworkBuild,
} from '@test/fixtures/planner';
import { renderApp } from '@test/renderApp';
import { buildDayPoints } from '@test/fixtures/sync';

async function submitName(name: string) {
  await userEvent.paste(screen.getByLabelText('Route name'), name);
  await pressControl('Save');
}

async function saveLap() {
  pressFeatures('Chair', 'Meadow');
  await pressControl('Save route');
  await submitName('Lap');
}

describe('editing', () => {
  test('lists tapped features in order, with their totals', async () => {
    await renderPlanner();

    pressFeatures('Chair', 'Meadow');

    expect(getStepNames()).toEqual(['Chair', 'Meadow']);
    expect(screen.getByLabelText('Vertical: 250 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration: 12 min')).toBeOnTheScreen();
  });

  test('times the route at the 8 m/s of the recorded runs', async () => {
    const { account } = await renderPlanner();
    pressFeatures('Chair', 'Meadow');

    await act(() =>
      account.daysStore
        .getState()
        .importDay({ name: null, utcOffsetMin: 60, points: buildDayPoints(), edits: null }),
    );

    expect(await screen.findByLabelText('At your pace: 10 min')).toBeOnTheScreen();
  });

  test('undo restores a removed step', async () => {
    await renderPlanner();
    pressFeatures('Chair', 'Meadow');
    await pressControl('Remove step 1');
    expect(getStepNames()).toEqual(['Meadow']);

    await pressControl('Undo');

    expect(getStepNames()).toEqual(['Chair', 'Meadow']);
  });

  test('Connect inserts the missing lift', async () => {
    await renderPlanner();
    pressFeatures('Chair', 'Wall');
    expect(screen.getByText('Wall doesn’t start here')).toBeOnTheScreen();

    await pressControl('Connect');

    expect(getStepNames()).toEqual(['Chair', 'Tow', 'Wall']);
    expect(screen.queryByText('Not connected')).toBeNull();
  });

  test('Connect asks before it uses a piste above the limit', async () => {
    await renderPlanner();
    pressFeatures('Tow', 'Meadow');

    await pressControl('Connect step 2');
    await pressControl('Allow harder pistes: Advanced');

    expect(getStepNames()).toEqual(['Tow', 'Wall', 'Meadow']);
  });
});

describe('saved routes', () => {
  test('a route saved offline is listed as waiting for backup', async () => {
    const { services } = await renderPlanner();
    act(() => services.network.setOnline(false));

    await saveLap();
    await pressControl('Close route');

    expect(screen.getByRole('button', { name: /^Lap/ })).toHaveTextContent(/Waiting for backup/);
  });

  test('saving changes replaces the open route', async () => {
    const { account } = await renderPlanner();
    await saveLap();

    pressFeatures('Chair');
    await pressControl('Save changes');

    expect(account.plannedRoutesStore.getState().routes).toMatchObject([
      { name: 'Lap', featureIds: ['Chair', 'Meadow', 'Chair'] },
    ]);
  });

  test('renames a route', async () => {
    await renderPlanner();
    await saveLap();

    await pressControl('Options for Lap');
    await pressControl('Rename');
    await submitName('Warm-up');

    expect(screen.getByRole('heading', { name: 'Warm-up' })).toBeOnTheScreen();
  });

  test('refuses a route above the size limit before asking for a name', async () => {
    const phone = createPlannerPhone();
    const vertices = range(25_000).map((index) => `${index},${-index}`);
    phone.areaData.addArea(buildArea(), [buildSlopePiste('Long', vertices.join(' '))]);
    await renderPlanner('', phone);
    pressFeatures('Long');

    await pressControl('Save route');

    expect(await screen.findByText(/too long to save/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Route name')).toBeNull();
  });
});

describe('after Pro has lapsed', () => {
  beforeEach(async () => {
    const { billingData, user } = await renderPlanner();
    await saveLap();
    billingData.revokePro(user.id);
    await screen.findByText(/needs Firnline Pro/);
  });

  test('a saved route cannot be edited', () => {
    pressFeatures('Chair');

    expect(getStepNames()).toEqual(['Chair', 'Meadow']);
  });

  test('a saved route can be deleted from the list', async () => {
    await pressControl('Close route');

    await pressControl('Options for Lap');
    await pressControl('Delete');
    await pressControl('Delete');

    expect(screen.queryByText('Lap')).toBeNull();
  });
});

describe('leaving', () => {
  beforeEach(async () => {
    await renderApp('/profile', createPlannerPhone());
    await act(async () => router.push(PLANNER_PATH));
    await waitForNetworkBuild();
  });

  test('cancelling the question keeps an unsaved route', async () => {
    pressFeatures('Chair');

    act(() => router.back());
    await pressControl('Keep planning');

    expect(getStepNames()).toEqual(['Chair']);
  });

  test('Discard leaves the screen', async () => {
    pressFeatures('Chair');

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  test('a saved route needs no confirmation', async () => {
    await saveLap();

    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });
});

test('renders the map before the network is built', async () => {
  await renderApp(PLANNER_PATH, createPlannerPhone());

  expect(screen.getByTestId('feature-Chair')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('an area that cannot be loaded shows the cause', async () => {
  await renderApp(PLANNER_PATH);

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});
