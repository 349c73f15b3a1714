import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestPhone } from '@test/createTestPhone';
import { addServerDay } from '@test/factories/seasons';
import { renderApp } from '@test/renderApp';

async function renderTwoSeasons(url = '/season') {
  const phone = createTestPhone();
  addServerDay(phone.user, '2025-12-20', { analysis: { verticalM: 1000 } });
  addServerDay(phone.user, '2026-03-01', { analysis: { verticalM: 9000 } });
  const bestDay = addServerDay(phone.user, '2027-01-04', {
    title: 'Powder',
    analysis: { verticalM: 5000 },
  });
  addServerDay(phone.user, '2027-01-05', { analysis: { verticalM: 2000 } });
  return { bestDay, ...(await renderApp(url, phone)) };
}

test('shows the best day of the season', async () => {
  await renderTwoSeasons();

  expect(await screen.findByRole('button', { name: /Powder/ })).toBeOnTheScreen();
});

test('describes the chart to screen readers', async () => {
  await renderTwoSeasons();

  expect(
    await screen.findByLabelText('Vertical per day, 2 days, at most 5,000 m'),
  ).toBeOnTheScreen();
});

test('compares the season with the last one at the same date', async () => {
  await renderTwoSeasons();

  expect(await screen.findByText('6,000 m ahead of last season')).toBeOnTheScreen();
});

test('the picker switches the totals to another season', async () => {
  await renderTwoSeasons();

  await userEvent.press(screen.getByRole('button', { name: 'Season: 2026/27' }));
  await userEvent.press(screen.getByRole('radio', { name: '2025/26' }));

  expect(await screen.findByLabelText('Vertical: 10,000 m')).toBeOnTheScreen();
});

test('deleting a day updates the totals', async () => {
  const { account, bestDay } = await renderTwoSeasons();

  await act(() => account.daysStore.getState().deleteDay(bestDay.id));

  expect(screen.getByLabelText('Vertical: 2,000 m')).toBeOnTheScreen();
});

test('an invalid season parameter opens the current season', async () => {
  await renderTwoSeasons('/season?season=winter');

  expect(await screen.findByLabelText('Vertical: 7,000 m')).toBeOnTheScreen();
});
