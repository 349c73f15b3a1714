import { act, screen, userEvent } from '@testing-library/react-native';

import {
  buildDescent,
  buildLiftRide,
  buildPause,
  buildSignalGap,
  buildStop,
  buildTrack,
} from '@test/factories/tracks';
import {
  adjustControl,
  advanceTimers,
  getOverlayData,
  pressButtonAndFlush,
  setUpDay,
} from '@test/fixtures/daySummary';
import { createSyncFixture, DAY_AREA } from '@test/fixtures/sync';

const CURSOR = 'Moment of the day';
const TRACK_DOWNLOAD = /^GET .*\/track/;

async function openDay(...options: Parameters<typeof setUpDay>) {
  const fixture = await setUpDay(...options);
  await fixture.renderDay();
  return fixture;
}

async function renameDay(title: string) {
  await pressButtonAndFlush('Rename day');
  await userEvent.paste(screen.getByPlaceholderText(DAY_AREA.name), title);
  await pressButtonAndFlush('Save');
}

describe('title', () => {
  test('is the area name on an untitled day', async () => {
    await openDay();

    expect(screen.getByRole('heading', { name: DAY_AREA.name })).toBeOnTheScreen();
  });

  test('shows a rename', async () => {
    await openDay();

    await renameDay('Powder day');

    expect(screen.getByRole('heading', { name: 'Powder day' })).toBeOnTheScreen();
  });

  test('changes without redrawing the track', async () => {
    await openDay();
    const trackData = getOverlayData('tracks');

    await renameDay('Powder day');

    expect(getOverlayData('tracks')).toBe(trackData);
  });
});

describe('run list', () => {
  test("names each lap's lift", async () => {
    await openDay();

    expect(screen.getByRole('heading', { name: 'Lap 2' })).toHaveTextContent(/Eagle/);
  });

  test('names a run by its piste, or else by its number', async () => {
    await openDay();

    expect(screen.getByRole('button', { name: 'Larch' })).toHaveTextContent(/Easy/);
    expect(screen.getByRole('button', { name: /Run 2/ })).toBeOnTheScreen();
  });

  test('opens a run', async () => {
    await openDay();

    await pressButtonAndFlush(/Larch/);

    expect(screen.getByRole('heading', { name: 'Run 1 of 2' })).toBeOnTheScreen();
  });

  test('shows the laps after the first 30 on request', async () => {
    const lapLegs = [
      buildLiftRide({ verticalM: 80 }),
      buildDescent({ verticalM: 80, turnDeg: 40 }),
    ];
    await openDay({ points: buildTrack(Array.from({ length: 31 }, () => lapLegs).flat()) });
    expect(screen.queryByText('Lap 31')).not.toBeOnTheScreen();

    await pressButtonAndFlush('Show more');

    expect(screen.getByText('Lap 31')).toBeOnTheScreen();
  });

  test('explains a day without runs', async () => {
    await openDay({ points: buildTrack([buildStop()]) });

    expect(screen.getByText('No runs on this day')).toBeOnTheScreen();
  });
});

test('a day without movement shows its position on the map', async () => {
  await openDay({ points: buildTrack([buildStop()]) });

  expect(getOverlayData('position')?.features).toHaveLength(1);
});

describe("another device's track", () => {
  test('does not delay the totals and runs', async () => {
    const { server, renderDay } = await setUpDay();
    void server.failures.holdNextReply(TRACK_DOWNLOAD);

    await renderDay();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Runs: 2')).toBeOnTheScreen();
    expect(screen.getByText('Larch')).toBeOnTheScreen();
  });

  test('is replaced by its outline while unreachable', async () => {
    const { server, renderDay } = await setUpDay();
    server.failures.add('unreachable', { pattern: TRACK_DOWNLOAD });

    await renderDay();

    expect(screen.getByText(/Connect to download it/)).toBeOnTheScreen();
    expect(screen.getByTestId('overlay-tracks')).toBeOnTheScreen();
  });

  test('loads on Retry', async () => {
    const { server, renderDay } = await setUpDay();
    server.failures.add('unreachable', { pattern: TRACK_DOWNLOAD, count: 1 });
    await renderDay();

    await pressButtonAndFlush('Retry');

    expect(screen.getByRole('img', { name: 'Altitude over the day' })).toBeOnTheScreen();
  });

  test('loads as soon as that device has uploaded it', async () => {
    const fixture = createSyncFixture();
    fixture.server.failures.add('unreachable', { pattern: /^PUT .*\/track/ });
    const { server, otherDevice } = await openDay({ fixture });
    expect(screen.getByText(/uploaded its track yet/)).toBeOnTheScreen();

    server.failures.clear();
    await act(() => otherDevice.syncStore.getState().syncNow());

    expect(await screen.findByRole('img', { name: 'Altitude over the day' })).toBeOnTheScreen();
  });
});

describe('a refused backup', () => {
  beforeEach(async () => {
    const { server } = await openDay();
    server.failures.add(
      { status: 413, code: 'body_too_large' },
      { pattern: /^PUT \/days/, count: 1 },
    );
    await renameDay('Powder day');
  });

  test('shows its reason', () => {
    expect(screen.getByText('Not backed up: the track is too large')).toBeOnTheScreen();
  });

  test('succeeds on Retry', async () => {
    await pressButtonAndFlush('Retry');

    expect(screen.getByText('Backed up')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('removes the day from other devices', async () => {
    const { otherDevice } = await openDay();

    await pressButtonAndFlush('More options');
    await pressButtonAndFlush('Delete day');
    await pressButtonAndFlush('Delete');

    expect(otherDevice.daysStore.getState().days).toEqual([]);
  });

  test('on another device replaces the open day with a notice', async () => {
    const { otherDevice, dayId } = await openDay();

    await act(() => otherDevice.daysStore.getState().deleteDay(dayId));

    expect(await screen.findByText('Day deleted')).toBeOnTheScreen();
  });
});

describe('altitude chart', () => {
  test('reads out the time, altitude and speed at the cursor', async () => {
    await openDay({ points: buildTrack([buildDescent({ verticalM: 400 })]) });

    adjustControl(CURSOR, 3);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /^10:00 · 1,980\sm · 29\skm\/h$/,
    });
  });

  test.each([
    ['a signal gap', buildSignalGap, '10:03 · No signal'],
    ['a pause', buildPause, '10:03 · Recording paused'],
  ])('shows no figures in %s', async (_, buildInterruption, expectedText) => {
    const interruption = buildInterruption(buildStop({ durationSec: 2400 }));
    await openDay({ points: buildTrack([buildDescent(), interruption, buildDescent()]) });

    adjustControl(CURSOR, 4);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lists the time without a signal', async () => {
    const gap = buildSignalGap(buildStop({ durationSec: 2400 }));

    await openDay({ points: buildTrack([buildDescent(), gap, buildDescent()]) });

    expect(screen.getByText('No signal 40 min')).toBeOnTheScreen();
  });

  test('places a marker on the map', async () => {
    await openDay();

    adjustControl(CURSOR, 1);

    expect(getOverlayData('position')?.features).toMatchObject([
      { geometry: { coordinates: [14.53, 46.3] } },
    ]);
  });
});

describe('replay', () => {
  const getCursorText = () => screen.getByText(/^10:\d\d · .*\sm · /).props.children;

  async function playDay(durationMs: number) {
    await pressButtonAndFlush('Replay the day');
    await advanceTimers(durationMs);
  }

  test('moves the marker without redrawing the track or rendering the run list', async () => {
    await openDay();
    const trackData = getOverlayData('tracks');
    const runTitleProps = screen.getByText('Larch').props;

    await playDay(1000);

    expect(screen.getByTestId('overlay-position')).toBeOnTheScreen();
    expect(getOverlayData('tracks')).toBe(trackData);
    expect(screen.getByText('Larch').props).toBe(runTitleProps);
  });

  test('stops at the end of the day', async () => {
    await openDay();

    await playDay(10_000);

    expect(screen.getByRole('button', { name: 'Replay the day' })).toBeOnTheScreen();
  });

  test('stops when the cursor is moved', async () => {
    await openDay();
    await playDay(1000);

    adjustControl(CURSOR, -1);

    expect(screen.getByRole('button', { name: 'Replay the day' })).toBeOnTheScreen();
  });

  test('waits while the app is in the background', async () => {
    const { services } = await openDay();
    await playDay(1000);
    const cursorText = getCursorText();

    act(() => services.device.setInForeground(false));
    await advanceTimers(1000);

    expect(getCursorText()).toBe(cursorText);
  });
});
