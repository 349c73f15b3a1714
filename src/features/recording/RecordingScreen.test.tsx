import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '@core/time/constants';
import type { MapOverlay } from '@services/mapView';
import { createTestPhone, launchSignedIn } from '@test/createTestPhone';
import { FakeMapView } from '@test/fakes/FakeMapView';
import { pressButton } from '@test/pressButton';
import {
  advanceTime,
  receiveFixes,
  returnFromBackground,
  simulateFullDisk,
} from '@test/fixtures/recording';
import { renderApp } from '@test/renderApp';
import { buildDayPoints } from '@test/fixtures/sync';

const POINTS = buildDayPoints();

async function renderRecording() {
  const app = await renderApp('/');
  await pressButton('Record');
  await screen.findByRole('button', { name: 'Pause' });
  return app;
}

function holdStop(duration = 800) {
  return userEvent.longPress(screen.getByRole('button', { name: 'Hold to stop' }), { duration });
}

function getTrackData() {
  const overlays: MapOverlay[] = screen.UNSAFE_getAllByType(FakeMapView).at(-1)?.props.overlays;
  return overlays.find(({ id }) => id === 'tracks')?.data;
}

function findDaySummary() {
  return screen.findByLabelText(/^Moving: /);
}

test('shows the live figures', async () => {
  const { services } = await renderRecording();

  await act(() => receiveFixes(services, POINTS));

  for (const label of ['Runs: 2', 'Distance: 3.6 km', 'Speed: 29 km/h', 'Time: 10:00']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('the timer stands still during a pause', async () => {
  const { services } = await renderRecording();
  await act(() => receiveFixes(services, POINTS));

  await pressButton('Pause');
  await act(() => advanceTime(services, MS_PER_MINUTE));

  expect(screen.getByLabelText('Time: 10:00')).toBeOnTheScreen();
});

test('releasing Stop before 800 ms asks for confirmation', async () => {
  const { account } = await renderRecording();

  await holdStop(700);

  expect(screen.getByText('Finish your ski day?')).toBeOnTheScreen();
  expect(account.activeDayStore.getState().activeDay?.state).toBe('recording');
});

test('holding Stop for 800 ms replaces the screen with the day summary', async () => {
  const { services } = await renderRecording();
  await act(() => receiveFixes(services, POINTS));

  await holdStop();
  await findDaySummary();
  await act(async () => router.back());

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('a day that is saved after Minimize leaves the tabs open', async () => {
  const { services } = await renderRecording();
  await act(() => receiveFixes(services, POINTS));
  jest
    .spyOn(services.location, 'stopFeed')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000)));

  await holdStop();
  await pressButton('Minimize');
  await act(() => advanceTime(services, 6000));

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('finishing a day stops following an unsaved route', async () => {
  const { services, account } = await renderRecording();
  const { followedRouteStore } = account;
  const route = { areaId: 'area', name: 'To the lodge', steps: [] };
  await act(() => followedRouteStore.getState().setFollowedRoute(route));
  await act(() => receiveFixes(services, POINTS));

  await holdStop();
  await findDaySummary();

  expect(followedRouteStore.getState().route).toBeNull();
});

test('a day with one point is discarded with a notice', async () => {
  const { services } = await renderRecording();
  await act(() => receiveFixes(services, POINTS.slice(0, 1)));

  await holdStop();

  expect(await screen.findByText(/Too little was recorded/)).toBeOnTheScreen();
});

test('warns after 60 s without a fix', async () => {
  const { services } = await renderRecording();

  await act(() => advanceTime(services, MS_PER_MINUTE));

  expect(screen.getByText(/^No GPS signal\./)).toBeOnTheScreen();
});

test('names disabled location services as the cause of missing fixes', async () => {
  const { services } = await renderRecording();
  services.location.access.isServiceEnabled = false;

  await act(() => advanceTime(services, MS_PER_MINUTE));

  expect(screen.getByText(/^Location is off\./)).toBeOnTheScreen();
});

test('shows an error when storage is full', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await renderRecording();
  await simulateFullDisk(services);

  await act(() => receiveFixes(services, POINTS));

  expect(screen.getByText(/^Storage is full\./)).toBeOnTheScreen();
});

test('fixes in the background update no store until the app returns', async () => {
  const { services, account } = await renderRecording();
  const { feedStatusStore, liveTrackStore } = account.recordingStore.getState();
  await act(async () => services.device.setInForeground(false));
  const listener = jest.fn();
  feedStatusStore.subscribe(listener);
  liveTrackStore.subscribe(listener);

  await act(() => receiveFixes(services, POINTS));
  expect(listener).not.toHaveBeenCalled();
  await act(() => returnFromBackground(services));

  expect(await screen.findByLabelText('Runs: 2')).toBeOnTheScreen();
});

test('a fix does not upload the finished laps to the map again', async () => {
  const { services } = await renderRecording();
  await act(() => receiveFixes(services, POINTS.slice(0, -1)));
  const expectedData = getTrackData();

  await act(() => receiveFixes(services, POINTS.slice(-1)));

  expect(expectedData?.features).not.toHaveLength(0);
  expect(getTrackData()).toBe(expectedData);
});

test('the bar above the tabs leads back to a minimized recording', async () => {
  await renderRecording();
  await pressButton('Minimize');
  await userEvent.press(screen.getByRole('tab', { name: 'Logbook' }));

  await pressButton('Recording');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a relaunch the next morning offers Finish, which ends the day at its last point', async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  await (await launchSignedIn(phone)).account.recordingStore.getState().startRecording();
  await receiveFixes(phone.services, POINTS);
  phone.services.clock.advanceTime(MS_PER_DAY);
  const { account } = await renderApp('/recording', phone);

  await pressButton('Finish');
  await findDaySummary();

  expect(account.daysStore.getState().days).toMatchObject([{ endedAt: POINTS.at(-1)?.t }]);
});

test('a day paused overnight advises finishing it instead of resuming', async () => {
  const { services } = await renderRecording();
  await pressButton('Pause');

  services.clock.advanceTime(MS_PER_DAY);
  await act(() => advanceTime(services, MS_PER_SECOND));

  expect(screen.getByText(/^Started on an earlier day\./)).toBeOnTheScreen();
});

test('a 401 is explained while the recording continues', async () => {
  const { server, account } = await renderRecording();
  server.sessions.clear();

  await act(() => account.syncStore.getState().syncNow());

  expect(screen.getByText(/^You were signed out\./)).toBeOnTheScreen();
});

test('after a 401 the recording continues, and Sign-in follows Stop', async () => {
  const { services, server, account } = await renderRecording();
  server.sessions.clear();
  await act(() => account.syncStore.getState().syncNow());
  await act(() => receiveFixes(services, POINTS));

  await holdStop();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(account.daysStore.getState().days).toMatchObject([{ runCount: 2 }]);
});

test('the route redirects to the map without an active day', async () => {
  await renderApp('/recording');

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
});
