import { act, screen } from '@testing-library/react-native';

import { buildPlannedRoute } from '@test/factories/plannedRoutes';
import { createPlannerPhone, pressControl } from '@test/fixtures/planner';
import { renderApp } from '@test/renderApp';

const AREA_FIX = { lat: 46, lon: 14, altM: 1700, accuracyM: 5, speedMs: 0 };

function createFreePhone() {
  const phone = createPlannerPhone({ isPro: false });
  phone.services.location.setPosition(AREA_FIX);
  return phone;
}

async function renderWithSavedRoute(phone = createFreePhone()) {
  const { account } = await renderApp('/', phone);
  await act(() => account.plannedRoutesStore.getState().saveRoute(buildPlannedRoute()));
}

describe('Plan route without Pro', () => {
  test('opens the paywall', async () => {
    await renderApp('/', createFreePhone());

    await pressControl(/Plan route/);

    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('opens the list when the area has saved routes', async () => {
    await renderWithSavedRoute();

    await pressControl(/Plan route/);

    expect(screen.getByText('Morning loop')).toBeOnTheScreen();
  });
});

describe('while recording', () => {
  beforeEach(async () => {
    const phone = createFreePhone();
    const { clock, location } = phone.services;
    await renderWithSavedRoute(phone);
    await pressControl('Record');
    await act(() => location.deliverFixes([{ ...AREA_FIX, t: clock.getTime() + 1000 }]));
    await pressControl('Show a saved route');
    await pressControl(/Morning loop/);
  });

  test('the selected route is drawn on the map', () => {
    expect(screen.getByTestId('overlay-bands')).toBeOnTheScreen();
  });

  test('Hide route removes it from the map', async () => {
    await pressControl('Hide route');

    expect(screen.queryByTestId('overlay-bands')).toBeNull();
  });
});
