import { screen } from '@testing-library/react-native';

import { buildDescent, buildTrack } from '@test/factories/tracks';
import { getOverlayData, pressButtonAndFlush, setUpDay } from '@test/fixtures/daySummary';

const SLOW_THEN_FAST_RUN = buildTrack([buildDescent(), buildDescent({ durationSec: 100 })]);

async function openRun(runIndex: number, ...options: Parameters<typeof setUpDay>) {
  const { renderDay } = await setUpDay(...options);
  await renderDay(`/runs/${runIndex}`);
}

async function excludeOpenRun() {
  await pressButtonAndFlush('More options');
  await pressButtonAndFlush('Leave out this run');
  await pressButtonAndFlush('Leave out');
}

test("shows the run's figures", async () => {
  await openRun(0, { points: buildTrack([buildDescent()]) });

  for (const label of [
    'Vertical: 300 m',
    'Distance: 1.2 km',
    'Duration: 2:30',
    'Max speed: 29 km/h',
    'Average: 29 km/h',
    'Slope: 14°',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows the pistes while the track is unreachable', async () => {
  const { server, renderDay } = await setUpDay();
  server.failures.add('unreachable', { pattern: /\/track/ });

  await renderDay('/runs/0');

  expect(screen.getByText('Larch')).toBeOnTheScreen();
});

test("starts the cursor at the max speed, in the user's units", async () => {
  const { otherDevice, renderDay } = await setUpDay({ points: SLOW_THEN_FAST_RUN });
  await otherDevice.profileStore.getState().updateProfile({ units: 'imperial' });

  await renderDay('/runs/0');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^27\smph$/ });
});

test('colors slow and fast parts of the line differently', async () => {
  await openRun(0, { points: SLOW_THEN_FAST_RUN });

  const colors = getOverlayData('tracks')?.features.map(({ properties }) => properties?.color);

  expect(colors?.at(1)).not.toBe(colors?.at(-1));
});

test('steps to the next run, which is the last', async () => {
  await openRun(0);

  await pressButtonAndFlush('Next run');

  expect(screen.getByRole('heading', { name: 'Run 2 of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next run' })).toBeDisabled();
});

test('steps to the previous run, which is the first', async () => {
  await openRun(1);

  await pressButtonAndFlush('Previous run');

  expect(screen.getByRole('heading', { name: 'Run 1 of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous run' })).toBeDisabled();
});

test('an excluded run is listed as not counted on its day', async () => {
  await openRun(0, { points: buildTrack([buildDescent()]) });

  await excludeOpenRun();

  expect(screen.getByText('Not counted: 1 run (300 m)')).toBeOnTheScreen();
});

test('an excluded run returns after Undo', async () => {
  await openRun(0);
  await excludeOpenRun();

  await pressButtonAndFlush('Review');
  await pressButtonAndFlush('Undo');
  await pressButtonAndFlush('Done');

  expect(screen.getByText('Larch')).toBeOnTheScreen();
});

test('an unknown run leads to its day', async () => {
  await openRun(7);

  await pressButtonAndFlush('Show the whole day');

  expect(screen.getByLabelText('Runs: 2')).toBeOnTheScreen();
});
