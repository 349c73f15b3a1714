import { act, userEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { createTestPhone } from '@test/createTestPhone';
import { addServerDay, buildRun } from '@test/factories/seasons';
import { renderApp } from '@test/renderApp';

async function renderRecords() {
  const phone = createTestPhone();
  const fastDay = addServerDay(phone.user, '2025-01-15', {
    analysis: { verticalM: 1000, runs: [buildRun(), buildRun({ index: 1, maxSpeedKmh: 84 })] },
  });
  const steepDay = addServerDay(phone.user, '2027-01-04', {
    analysis: { verticalM: 5000, runs: [buildRun({ maxSpeedKmh: 61 })] },
  });
  return { fastDay, steepDay, ...(await renderApp('/records', phone)) };
}

test('the totals span all seasons', async () => {
  await renderRecords();

  expect(await screen.findByLabelText('Vertical: 6,000 m')).toBeOnTheScreen();
});

test('a day record opens its day', async () => {
  const { steepDay } = await renderRecords();

  await userEvent.press(await screen.findByRole('button', { name: /Most vertical/ }));

  expect(screen).toHavePathname(`/days/${steepDay.id}`);
});

test('a run record opens its run', async () => {
  const { fastDay } = await renderRecords();

  await userEvent.press(await screen.findByRole('button', { name: /Fastest run/ }));

  expect(screen).toHavePathname(`/days/${fastDay.id}/runs/1`);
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
