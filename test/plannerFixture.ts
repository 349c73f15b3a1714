import { act, fireEvent, screen } from '@testing-library/react-native';

import { toCoordinate } from '@core/geo/distance';
import { NETWORK_BUILD_DELAY_MS } from '@features/planner/useRouteNetwork';

import { createTestPhone } from './createTestPhone';
import { buildArea } from './factories/areas';
import {
  buildPosition,
  buildSlopeHut,
  buildSlopeLift,
  buildSlopePiste,
} from './factories/routeFeatures';
import { renderApp } from './renderApp';

export const PLANNER_PATH = `/planner/${buildArea().id}`;

/** Two lifts in a row, each with a piste back to its bottom, and two isolated features. */
const FEATURES = [
  buildSlopeLift('Chair', '0,0 0,1000', { durationSec: 300 }),
  buildSlopePiste('Meadow', '0,1000 375,500 0,0'),
  buildSlopeLift('Tow', '0,1000 0,3000', { liftType: 't-bar', durationSec: 600 }),
  buildSlopePiste('Wall', '0,3000 750,2000 0,1000', { difficulty: 'advanced' }),
  buildSlopeLift('Isolated', '9000,0 9000,1000'),
  buildSlopeHut(-5000, 0),
];

export function createPlannerPhone({ isPro = true } = {}) {
  const phone = createTestPhone();
  phone.areaData.addArea(buildArea(), FEATURES);
  if (isPro) {
    phone.billingData.grantPro(phone.user.id);
  }
  return phone;
}

export function waitForNetworkBuild() {
  return act(() => jest.advanceTimersByTimeAsync(NETWORK_BUILD_DELAY_MS));
}

export async function renderPlanner(query = '', phone = createPlannerPhone()) {
  const app = await renderApp(`${PLANNER_PATH}${query}`, phone);
  await waitForNetworkBuild();
  return app;
}

export function pressFeatures(...featureIds: string[]) {
  featureIds.forEach((id) => fireEvent.press(screen.getByTestId(`feature-${id}`)));
}

export function pressMap(eastM: number, northM: number) {
  const coordinate = toCoordinate(buildPosition(eastM, northM));
  fireEvent(screen.getByTestId('map'), 'press', { coordinate, zoom: 14, features: [] });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export function getStepNames() {
  return screen.queryAllByTestId('step-name').map((element) => element.props.children);
}
