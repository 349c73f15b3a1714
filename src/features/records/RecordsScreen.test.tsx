import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestPhone } from '@test/createTestPhone';
import { addServerDay, buildRun } from '@test/factories/seasons';
import { renderApp } from '@test/renderApp';

async function renderRecords() {
  const phone = createTestPhone();
  const fastDay = addServerDay(phone.user, '2025-01-15', {
    analysis: {
      verticalM: 1000,
      runCount: 2,
      runs: [buildRun(), buildRun({ index: 1, maxSpeedKmh: 84 })],
    },
  });
  addServerDay(phone.user, '2027-01-04', {
    analysis: { verticalM: 5000, runs: [buildRun({ maxSpeedKmh: 61 })] },
  });
  return { fastDay, ...(await renderApp('/records', phone)) };
}

test('the totals span all seasons', async () => {
  await renderRecords();

  expect(await screen.findByLabelText('Vertical: 6,000 m')).toBeOnTheScreen();
});

test('a day record opens its day', async () => {
  await renderRecords();

  await userEvent.press(await screen.findByRole('button', { name: /Most vertical/ }));

  expect(await screen.findByLabelText('Vertical: 5,000 m')).toBeOnTheScreen();
});

test('a run record opens its run', async () => {
  await renderRecords();

  await userEvent.press(await screen.findByRole('button', { name: /Fastest run/ }));

  expect(await screen.findByText(/Run 2 of 2/)).toBeOnTheScreen();
});

test('deleting a day passes its run record to the next best run', async () => {
  const { account, fastDay } = await renderRecords();

  await act(() => account.daysStore.getState().deleteDay(fastDay.id));

  expect(await screen.findByText('61 km/h')).toBeOnTheScreen();
});

test('a run left out on another device loses its record', async () => {
  const { account, user, fastDay } = await renderRecords();
  user.days.saveRecord({ ...fastDay, analysis: { ...fastDay.analysis, runs: [buildRun()] } });

  await act(() => account.syncStore.getState().syncNow());

  expect(await screen.findByText('61 km/h')).toBeOnTheScreen();
});
