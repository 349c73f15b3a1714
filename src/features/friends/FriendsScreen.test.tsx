import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createTestPhone } from '@test/createTestPhone';
import { renderApp } from '@test/renderApp';
import { flushPendingWork } from '@test/fixtures/sync';

function createPhoneWithFriend() {
  const phone = createTestPhone();
  const friend = phone.friendData.addFriend(phone.user, 'Powder Fox');
  phone.friendData.addDay(friend, '2027-01-09', { verticalM: 4950, runCount: 12 });
  phone.friendData.addDay(phone.user, '2027-01-08', { verticalM: 3800, runCount: 13 });
  phone.friendData.addDay(phone.user, '2026-03-01', { verticalM: 700 });
  return { ...phone, friend };
}

function expectRanking(expectedRows: RegExp[]) {
  const rows = screen.getAllByTestId('ranking-row');
  expect(rows).toHaveLength(expectedRows.length);
  expectedRows.forEach((pattern, index) => expect(rows[index]).toHaveTextContent(pattern));
}

test('ranks the user among the friends by vertical', async () => {
  await renderApp('/friends', createPhoneWithFriend());

  expectRanking([
    /^1.*Powder Fox1 day · skied today4,950 m/,
    /^2.*You1 day · skied yesterday3,800 m/,
  ]);
});

test('ranks by the selected metric', async () => {
  await renderApp('/friends', createPhoneWithFriend());

  await userEvent.press(screen.getByRole('radio', { name: 'Runs' }));

  expectRanking([/You.*13$/, /Powder Fox.*12$/]);
});

test('ranks the selected season', async () => {
  await renderApp('/friends', createPhoneWithFriend());

  await userEvent.press(screen.getByRole('button', { name: 'Season: 2026/27' }));
  await userEvent.press(screen.getByRole('radio', { name: '2025/26' }));

  expectRanking([/You.*700 m/, /Powder FoxNo days this season/]);
});

test('the totals of the user follow a change made offline', async () => {
  const { account, services } = await renderApp('/friends', createPhoneWithFriend());
  const { days, deleteDay } = account.daysStore.getState();

  await act(async () => {
    services.network.setOnline(false);
    await Promise.all(days.map(({ id }) => deleteDay(id)));
  });

  expectRanking([/Powder Fox.*4,950 m/, /YouNo days this season/]);
});

test('states the age of the ranking while offline', async () => {
  const { services } = await renderApp('/friends', createPhoneWithFriend());

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText(/You’re offline. Last updated .*9:00/)).toBeOnTheScreen();
});

test('pull to refresh loads a change whose event was lost', async () => {
  const { server, user, friendData } = await renderApp('/friends', createPhoneWithFriend());
  server.events.closeAllSockets();
  friendData.addFriend(user, 'Ibex');

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await act(flushPendingWork);

  expect(screen.getByText('Ibex')).toBeOnTheScreen();
});

test('a failed refresh keeps the ranking under a warning', async () => {
  const { account, server } = await renderApp('/friends', createPhoneWithFriend());
  server.failures.add({ status: 500, code: 'internal_error' });

  await act(account.friendsStore.getState().refreshFriends);

  expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expectRanking([/Powder Fox/, /You/]);
});

test('shows a skeleton during the first load', async () => {
  const phone = createTestPhone();
  void phone.server.failures.holdNextReply(/GET \/friends/);

  await renderApp('/friends', phone);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry recovers from a failed first load', async () => {
  const phone = createTestPhone();
  phone.server.failures.add('unreachable', { pattern: /friends/ });
  await renderApp('/friends', phone);
  phone.server.failures.clear();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Better with friends')).toBeOnTheScreen();
});
