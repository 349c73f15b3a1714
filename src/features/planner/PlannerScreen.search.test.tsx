import { act, screen, userEvent } from '@testing-library/react-native';

import { buildPosition } from '@test/factories/routeFeatures';
import {
  createPlannerPhone,
  getStepNames,
  pressControl,
  pressFeatures,
  pressMap,
  renderPlanner,
} from '@test/fixtures/planner';

async function renderRouteToWall() {
  const app = await renderPlanner('?destinationId=Wall');
  pressMap(0, 0);
  return app;
}

test('finds a way from a tapped point to the destination of the link', async () => {
  await renderRouteToWall();

  expect(getStepNames()).toEqual(['Chair', 'Tow']);
  expect(screen.getByText(/which lifts and pistes are open/)).toBeOnTheScreen();
});

test('the route shortens as the skier moves along it', async () => {
  const { services } = await renderPlanner('?destinationId=Wall');
  act(() => services.location.setPosition(buildPosition(0, 0)));
  expect(getStepNames()).toEqual(['Chair', 'Tow']);

  act(() => services.location.setPosition(buildPosition(0, 1000)));

  expect(getStepNames()).toEqual(['Tow']);
});

test('a denied location permission offers the system settings', async () => {
  const phone = createPlannerPhone();
  phone.services.location.access.foreground = 'denied';
  await renderPlanner('?destinationId=Wall', phone);

  await pressControl('Use my position');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a tapped feature becomes the destination', async () => {
  await renderRouteToWall();

  pressFeatures('Tow');

  expect(getStepNames()).toEqual(['Chair']);
});

test('a destination can be searched by its type', async () => {
  await renderRouteToWall();

  await pressControl('To: Wall');
  await userEvent.paste(screen.getByLabelText('Lift, piste, hut or restaurant'), 't-bar');
  await pressControl(/Tow/);

  expect(getStepNames()).toEqual(['Chair']);
});

test.each([
  { destinationId: 'Chair', eastM: 20, message: /already there: it’s 20\sm away/ },
  { destinationId: 'Chair', eastM: 4000, message: /start is too far/ },
  { destinationId: 'hut-1', eastM: 0, message: /No piste or lift comes close/ },
  { destinationId: 'Isolated', eastM: 0, message: /don’t lead there, at any difficulty/ },
  { destinationId: 'unknown', eastM: 0, message: /Tap a lift, piste, hut or restaurant/ },
])('shows $message', async ({ destinationId, eastM, message }) => {
  await renderPlanner(`?destinationId=${destinationId}`);

  pressMap(eastM, 0);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('mentions a long walk to the first step', async () => {
  await renderPlanner('?destinationId=Tow');

  pressMap(-200, 0);

  expect(screen.getByText(/200\sm on foot/)).toBeOnTheScreen();
});

test('a tap replaces a start that is too far', async () => {
  await renderPlanner('?destinationId=Tow');
  pressMap(4000, 0);

  pressMap(0, 0);

  expect(getStepNames()).toEqual(['Chair']);
});

test('an alternative gives a route without changing the stored limits', async () => {
  const { account } = await renderRouteToWall();
  await pressControl('Avoid drag lifts', 'checkbox');

  await pressControl('Allow drag lifts');

  expect(getStepNames()).toEqual(['Chair', 'Tow']);
  expect(account.plannedRoutesStore.getState().routeOptions.avoidDragLifts).toBe(true);
});

test('says when to leave for the arrival time', async () => {
  await renderRouteToWall();

  await pressControl(/When should I leave/);
  await pressControl('+5 min');
  await pressControl('Done');

  expect(screen.getByLabelText('Duration: 19 min')).toBeOnTheScreen();
  expect(screen.getByText('Leave by 15:46')).toBeOnTheScreen();
});

test('gives the earliest arrival when it is too late', async () => {
  const { services } = await renderRouteToWall();
  services.clock.setTime(Date.parse('2027-01-09T15:50:00+01:00'));

  await pressControl(/When should I leave/);
  await pressControl('Done');

  expect(screen.getByText('Leave now to be there at 16:09')).toBeOnTheScreen();
});

test('a found route can be followed without saving it', async () => {
  const { account } = await renderRouteToWall();

  await pressControl('Follow');

  expect(account.followedRouteStore.getState().route?.name).toBe('To Wall');
  expect(screen.getByRole('button', { name: 'Stop following' })).toBeOnTheScreen();
});
