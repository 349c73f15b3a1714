import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'd3-array';

import { createTestPhone } from '@test/createTestPhone';
import { buildArea } from '@test/factories/areas';
import { buildPiste } from '@test/factories/mapFeatures';
import { addServerDay, buildPisteLabel, buildRun } from '@test/factories/seasons';
import { renderApp } from '@test/renderApp';

const AREA = buildArea();
const SCREEN_URL = `/pistes/${AREA.id}?season=2026%2F27`;

function buildDayOnPiste(ref: string, area = AREA) {
  const runs = [buildRun({ pistes: [buildPisteLabel({ ref })] })];
  return { areaId: area.id, areaName: area.name, analysis: { runs } };
}

/** Piste 1 was skied in 2026/27, and piste 2 in the season before. */
function createPhoneWithPistes(pisteCount: number) {
  const phone = createTestPhone();
  const refs = range(1, pisteCount + 1).map(String);
  phone.areaData.addArea(
    AREA,
    refs.map((ref) => buildPiste({ id: ref, ref })),
  );
  addServerDay(phone.user, '2027-01-04', buildDayOnPiste('1'));
  addServerDay(phone.user, '2026-01-04', buildDayOnPiste('2'));
  return phone;
}

test('the progress of a season opens the pistes not skied in it', async () => {
  await renderApp('/season', createPhoneWithPistes(3));

  await userEvent.press(await screen.findByText('1 of 3 pistes skied'));

  const titles = await screen.findAllByText(/^Piste \d$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Piste 2', 'Piste 3']);
});

test('All time also counts earlier seasons', async () => {
  await renderApp(SCREEN_URL, createPhoneWithPistes(3));

  await userEvent.press(await screen.findByRole('radio', { name: 'All time' }));

  expect(await screen.findByText('2 of 3 pistes skied')).toBeOnTheScreen();
});

test('the same piste number in another area does not count', async () => {
  const phone = createPhoneWithPistes(3);
  addServerDay(phone.user, '2027-01-05', buildDayOnPiste('3', buildArea({ id: 'other-area' })));

  await renderApp(SCREEN_URL, phone);

  expect(await screen.findByText('1 of 3 pistes skied')).toBeOnTheScreen();
});

test('a piste pressed on the map is named above it as well as in the list', async () => {
  await renderApp(SCREEN_URL, createPhoneWithPistes(3));

  await userEvent.press(await screen.findByTestId('feature-3'));

  expect(screen.getAllByText('Piste 3')).toHaveLength(2);
});

test('Show more appends the rest of a long list', async () => {
  await renderApp(SCREEN_URL, createPhoneWithPistes(45));

  await userEvent.press(await screen.findByText('Show more'));

  expect(screen.getByText('Piste 45')).toBeOnTheScreen();
});

test.each([
  [1, 'You’ve skied every piste here.'],
  [0, 'The map of this area has no named or numbered pistes.'],
])('an area with %i pistes explains its empty list', async (pisteCount, expectedMessage) => {
  await renderApp(SCREEN_URL, createPhoneWithPistes(pisteCount));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a map that failed to load can be retried', async () => {
  const phone = createPhoneWithPistes(3);
  phone.server.failures.add('unreachable', { pattern: /^GET \/areas/ });
  await renderApp(SCREEN_URL, phone);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  phone.server.failures.clear();

  await userEvent.press(retryButton);

  expect(await screen.findByText('1 of 3 pistes skied')).toBeOnTheScreen();
});

test('returning to the season retries a map that failed to load', async () => {
  const phone = createPhoneWithPistes(3);
  phone.server.failures.add('unreachable', { pattern: /^GET \/areas/ });
  await renderApp('/season', phone);
  await userEvent.press(await screen.findByText('Piste map unavailable'));
  phone.server.failures.clear();

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText('1 of 3 pistes skied')).toBeOnTheScreen();
});
