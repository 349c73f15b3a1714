import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'd3-array';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import type { Account } from '@state/account';
import { createTestPhone, launchSignedIn } from '@test/createTestPhone';
import { addServerDay } from '@test/factories/seasons';
import { renderApp } from '@test/renderApp';
import { PAGE_SIZE } from '@test/server/recordTable';
import { buildDayPoints } from '@test/fixtures/sync';

const EMPTY_TITLE = 'Record your first ski day';
const DOWNLOAD_PATTERN = /^GET \/days$/;

async function importDay({ daysStore }: Account) {
  const fileDay = { points: buildDayPoints(), name: 'Powder', utcOffsetMin: 60, edits: null };
  await act(() => daysStore.getState().importDay(fileDay));
}

describe('list', () => {
  test('a fresh account shows the empty state and zero totals', async () => {
    await renderApp('/logbook');

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Vertical: 0 m')).toBeOnTheScreen();
  });

  test('groups days by season, newest first', async () => {
    const phone = createTestPhone();
    ['2025-01-15', '2026-12-20', '2025-02-01'].forEach((date) => addServerDay(phone.user, date));

    await renderApp('/logbook', phone);

    const headers = await screen.findAllByRole('heading', { name: /^\d{4}\/\d{2} · / });
    expect(headers.map((header) => header.props.children)).toEqual([
      '2026/27 · 1 day',
      '2024/25 · 2 days',
    ]);
  });

  test('the season card shows the latest season that has a day', async () => {
    const phone = createTestPhone();
    addServerDay(phone.user, '2025-01-15');

    await renderApp('/logbook', phone);

    expect(await screen.findByText('Season 2024/25')).toBeOnTheScreen();
  });

  test.each([
    [{ title: 'Powder', areaName: 'Ischgl' }, 'Powder'],
    [{ title: '', areaName: 'Ischgl' }, 'Ischgl'],
    [{ title: '', areaName: null }, 'Ski day'],
  ])('a day with %j is titled %s', async (fields, expectedTitle) => {
    const phone = createTestPhone();
    addServerDay(phone.user, '2027-01-08', fields);

    await renderApp('/logbook', phone);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a double tap on a row opens the day once', async () => {
    const phone = createTestPhone();
    addServerDay(phone.user, '2027-01-08', { title: 'Powder' });
    await renderApp('/logbook', phone);
    const row = await screen.findByRole('button', { name: /Powder/ });

    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await act(async () => router.back());

    expect(screen.getByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
  });

  test("a row shows its figures in the user's units", async () => {
    const phone = createTestPhone({ units: 'imperial' });
    addServerDay(phone.user, '2027-01-08', {
      analysis: { verticalM: 3048, runCount: 13, distanceM: 16_093 },
    });

    await renderApp('/logbook', phone);

    expect(await screen.findByText('10,000 ft · 13 runs · 10.0 mi')).toBeOnTheScreen();
  });

  test('pull to refresh downloads a new day', async () => {
    const { user } = await renderApp('/logbook');
    addServerDay(user, '2027-01-08', { title: 'Powder' });

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(screen.getByText('Powder')).toBeOnTheScreen();
  });
});

describe('backup status', () => {
  test('a day is marked until it is uploaded', async () => {
    const { account, services } = await renderApp('/logbook');
    act(() => services.network.setOnline(false));
    await importDay(account);
    expect(screen.getByLabelText('Not backed up yet')).toBeOnTheScreen();

    act(() => services.network.setOnline(true));

    await waitFor(() => expect(screen.queryByLabelText('Not backed up yet')).not.toBeOnTheScreen());
  });

  test.each([
    ['track_too_large', 'the track is too large'],
    ['invalid_track', 'the track is damaged'],
    ['unlisted_code', 'the server didn’t accept this day'],
  ])('a day refused with %s shows the reason', async (code, expectedReason) => {
    const { account, server } = await renderApp('/logbook');
    server.failures.add({ status: 422, code }, { pattern: /^PUT \/days/ });

    await importDay(account);

    expect(await screen.findByText(`Not backed up: ${expectedReason}`)).toBeOnTheScreen();
  });
});

describe('first download', () => {
  test('shows a skeleton while it is running', async () => {
    const phone = createTestPhone();
    void phone.server.failures.holdNextReply(DOWNLOAD_PATTERN);

    await renderApp('/logbook', phone);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).not.toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const phone = createTestPhone();
    addServerDay(phone.user, '2027-01-08', { title: 'Powder' });
    phone.server.failures.add('unreachable', { pattern: DOWNLOAD_PATTERN });
    await renderApp('/logbook', phone);
    expect(await screen.findByText('Your days couldn’t be loaded')).toBeOnTheScreen();
    phone.server.failures.clear();

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Powder')).toBeOnTheScreen();
  });

  test('warns when only its first page arrived', async () => {
    const phone = createTestPhone();
    range(PAGE_SIZE + 1).forEach(() => addServerDay(phone.user, '2027-01-08'));
    void phone.server.failures.holdNextReply(DOWNLOAD_PATTERN).then((releaseReply) => {
      phone.server.failures.add('unreachable', { pattern: DOWNLOAD_PATTERN });
      releaseReply();
    });

    await renderApp('/logbook', phone);

    expect(await screen.findByText(/may not be on this phone yet/)).toBeOnTheScreen();
  });

  test('is not awaited again on an offline launch', async () => {
    const phone = createTestPhone();
    const { account } = await launchSignedIn(phone);
    await account.syncStore.getState().syncNow();
    phone.services.network.setOnline(false);

    await renderApp('/logbook', phone);

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});
