import { screen } from '@testing-library/react-native';

import { NO_EDITS, trimDay } from '@core/track/edits';
import {
  buildDescent,
  buildDrive,
  buildPause,
  buildStop,
  buildTrack,
  getTrackTime,
} from '@test/factories/tracks';
import {
  adjustControl,
  pressButtonAndFlush,
  setUpDay,
  TWO_RUN_LEGS,
} from '@test/fixtures/daySummary';

const buildTrim = (startSec: number, endSec: number) =>
  trimDay(NO_EDITS, { startT: getTrackTime(startSec), endT: getTrackTime(endSec) });

describe('a drive', () => {
  beforeEach(async () => {
    const points = buildTrack([...TWO_RUN_LEGS, buildStop(), buildDrive()]);
    const { renderDay } = await setUpDay({ points });
    await renderDay();
  });

  test('is listed as not counted', () => {
    expect(screen.getByText('Not counted: 1 drive (5.0 km)')).toBeOnTheScreen();
  });

  test('has its reason under Review', async () => {
    await pressButtonAndFlush('Review');

    expect(screen.getByText(/too fast for skis/)).toBeOnTheScreen();
  });

  test('can be counted after all', async () => {
    await pressButtonAndFlush('Review');
    await pressButtonAndFlush('Count it');
    await pressButtonAndFlush('Done');

    expect(screen.getByLabelText('Runs: 3')).toBeOnTheScreen();
  });

  test('is not counted again after Undo', async () => {
    await pressButtonAndFlush('Review');
    await pressButtonAndFlush('Count it');

    await pressButtonAndFlush('Undo');
    await pressButtonAndFlush('Done');

    expect(screen.getByLabelText('Runs: 2')).toBeOnTheScreen();
  });
});

describe('a trim', () => {
  test('of the end updates the totals on other devices', async () => {
    const { otherDevice, renderDay } = await setUpDay();
    await renderDay('/trim');

    adjustControl('End', -1);
    await pressButtonAndFlush('Save');

    expect(otherDevice.daysStore.getState().days).toMatchObject([{ runCount: 1 }]);
  });

  test('is suggested for a recording that continued for hours after the last run', async () => {
    const points = buildTrack([
      ...TWO_RUN_LEGS,
      buildPause(buildStop({ durationSec: 18 * 3600 })),
      buildStop(),
    ]);
    const { renderDay } = await setUpDay({ points });
    await renderDay();

    await pressButtonAndFlush('Trim');

    expect(screen.getByText('Not counted: trimmed time')).toBeOnTheScreen();
    expect(screen.getByLabelText('Runs: 2')).toBeOnTheScreen();
  });

  test('moves by a minute with each step button', async () => {
    const { renderDay } = await setUpDay();
    await renderDay('/trim');

    await pressButtonAndFlush('Start a minute later');

    expect(screen.getByLabelText('Start: 10:01')).toBeOnTheScreen();
  });

  test('can be widened beyond the saved range', async () => {
    const { renderDay } = await setUpDay({ edits: buildTrim(10, 200) });
    await renderDay('/trim');

    adjustControl('End', 1);
    await pressButtonAndFlush('Save');

    expect(screen.getByLabelText('Runs: 2')).toBeOnTheScreen();
  });

  test('is removed by saving the whole recording', async () => {
    const { renderDay } = await setUpDay({ edits: buildTrim(10, 200) });
    await renderDay('/trim');

    await pressButtonAndFlush('Count the whole recording');
    await pressButtonAndFlush('Save');

    expect(screen.getByLabelText('Runs: 2')).toBeOnTheScreen();
    expect(screen.queryByText(/Not counted/)).not.toBeOnTheScreen();
  });

  test('that holds no points can be undone', async () => {
    const points = buildTrack([buildDescent(), buildPause(buildStop()), buildDescent()]);
    const { renderDay } = await setUpDay({ points, edits: buildTrim(170, 240) });
    await renderDay();

    await pressButtonAndFlush('Review');
    await pressButtonAndFlush('Undo');
    await pressButtonAndFlush('Done');

    expect(screen.getByLabelText('Runs: 2')).toBeOnTheScreen();
  });

  test('is possible on a track without altitudes', async () => {
    const points = buildTrack(TWO_RUN_LEGS).map((point) => ({ ...point, altM: null }));
    const { renderDay } = await setUpDay({ points });
    await renderDay('/trim');

    adjustControl('Start', 1);

    expect(screen.getByLabelText('Start: 10:05')).toBeOnTheScreen();
  });
});
