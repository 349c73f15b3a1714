import { act, screen, userEvent, within } from '@testing-library/react-native';

import type { Profile } from '@core/profile/types';
import { createTestPhone } from '@test/createTestPhone';
import { renderApp } from '@test/renderApp';
import { flushPendingWork } from '@test/fixtures/sync';

async function renderFriends(profile: Partial<Profile> = {}) {
  const phone = createTestPhone(profile);
  const friend = phone.friendData.addFriend(phone.user, 'Ibex');
  phone.friendData.addDay(friend, '2026-02-01', { verticalM: 700 });
  phone.friendData.addDay(friend, '2027-01-02', { verticalM: 1000 });
  phone.friendData.addDay(friend, '2027-01-07', { verticalM: 2000 });
  phone.friendData.addDay(phone.user, '2027-01-03', { verticalM: 400 });
  phone.friendData.addDay(phone.user, '2027-01-06', { verticalM: 100 });
  return { ...(await renderApp('/friends', phone)), friend };
}

async function openComparison() {
  await userEvent.press(screen.getByRole('button', { name: /Ibex/ }));
  await act(flushPendingWork);
}

async function removeFriend() {
  await userEvent.press(screen.getByRole('button', { name: 'More options' }));
  await userEvent.press(screen.getByRole('button', { name: 'Remove friend' }));
  await screen.findByText('Remove Ibex?');
  await userEvent.press(screen.getByRole('button', { name: 'Remove friend' }));
}

function getVerticalRow(cardName: 'season' | 'latest-day') {
  return within(screen.getByTestId(`${cardName}-comparison`)).getByLabelText(/^Vertical/);
}

test('compares the season totals', async () => {
  await renderFriends();

  await openComparison();

  expect(getVerticalRow('season')).toHaveAccessibleName('Vertical: you 500 m, Ibex 3,000 m');
});

test('compares the latest days', async () => {
  await renderFriends();

  await openComparison();

  expect(getVerticalRow('latest-day')).toHaveAccessibleName('Vertical: you 100 m, Ibex 2,000 m');
});

test('shows both columns in the units of the user', async () => {
  await renderFriends({ units: 'imperial' });

  await openComparison();

  expect(getVerticalRow('season')).toHaveAccessibleName('Vertical: you 1,640 ft, Ibex 9,843 ft');
});

test('the latest day follows the selected season', async () => {
  await renderFriends();
  await openComparison();

  await userEvent.press(screen.getByRole('button', { name: 'Season: 2026/27' }));
  await userEvent.press(screen.getByRole('radio', { name: '2025/26' }));

  expect(getVerticalRow('latest-day')).toHaveAccessibleName('Vertical: you –, Ibex 700 m');
});

test('a new day of the friend replaces the latest day', async () => {
  const { friend, friendData } = await renderFriends();
  await openComparison();

  friendData.addDay(friend, '2027-01-09', { verticalM: 4950 });
  await act(flushPendingWork);

  expect(getVerticalRow('latest-day')).toHaveAccessibleName(/Ibex 4,950 m/);
});

test('shows the cached latest day offline', async () => {
  const { services } = await renderFriends();
  await openComparison();
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await act(async () => services.network.setOnline(false));

  await openComparison();

  expect(getVerticalRow('latest-day')).toHaveAccessibleName(/Ibex 2,000 m/);
});

test('shows only the season totals when first opened offline', async () => {
  const { services } = await renderFriends();
  await act(async () => services.network.setOnline(false));

  await openComparison();

  expect(getVerticalRow('season')).toHaveAccessibleName(/Ibex 3,000 m/);
  expect(screen.getByText('The latest day couldn’t be loaded.')).toBeOnTheScreen();
});

test('Remove friend returns to Friends without the friend', async () => {
  await renderFriends();
  await openComparison();

  await removeFriend();

  expect(await screen.findByText('Better with friends')).toBeOnTheScreen();
});

test('a failed removal keeps the comparison open', async () => {
  const { server } = await renderFriends();
  await openComparison();
  server.failures.add('unreachable');

  await removeFriend();
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(getVerticalRow('season')).toBeOnTheScreen();
});

test('says so when the friend removes the user meanwhile', async () => {
  const { user, friend, friendData } = await renderFriends();
  await openComparison();

  friendData.deleteFriendship(friend.id, user.id);
  await act(flushPendingWork);

  expect(screen.getByText('No longer friends')).toBeOnTheScreen();
});
