import { MS_PER_DAY } from '@core/time/constants';
import { createTestPhone, launchSignedIn, type TestPhone } from '@test/createTestPhone';
import { flushPendingWork } from '@test/fixtures/sync';

beforeEach(() => jest.useFakeTimers());

async function launchStore(phone: TestPhone) {
  const { appState, account } = await launchSignedIn(phone);
  await flushPendingWork();
  const { getState } = account.friendsStore;
  const getFriendNames = () => getState().snapshot?.friends.map((friend) => friend.displayName);
  return { ...phone, appState, account, getState, getFriendNames };
}

async function launchWithFriend() {
  const phone = createTestPhone();
  const friend = phone.friendData.addFriend(phone.user, 'Powder Fox');
  phone.friendData.addDay(friend, '2027-01-08', { verticalM: 4950 });
  return { ...(await launchStore(phone)), friend };
}

test('a restart without a connection restores the last snapshot', async () => {
  const phone = await launchWithFriend();
  await phone.getState().refreshLatestDays(phone.friend.id);
  await phone.getState().refreshFriends();
  phone.services.network.setOnline(false);

  const { getState } = await launchStore(phone);

  expect(getState().snapshot).toMatchObject({
    friends: [{ displayName: 'Powder Fox' }],
    latestDaysByFriendId: { [phone.friend.id]: { '2026/27': { verticalM: 4950 } } },
  });
});

test('the next user of the device does not get the cached friends', async () => {
  const phone = await launchWithFriend();
  await phone.appState.sessionStore.getState().signOut();
  phone.services.authBrowser.authorizationCode = phone.server.addUser().authorizationCode;
  phone.server.failures.add('unreachable', { pattern: /friends/ });

  const { getState } = await launchStore(phone);

  expect(getState().snapshot).toBeNull();
});

test('a response that arrives after account deletion is not cached', async () => {
  const { appState, server, services, user, getState } = await launchWithFriend();
  const heldReply = server.failures.holdNextReply(/GET \/friends/);
  const refresh = getState().refreshFriends();
  const releaseReply = await heldReply;

  await appState.sessionStore.getState().deleteAccount();
  releaseReply();
  await refresh;

  expect(await services.keyValueStore.getAllKeys()).not.toContainEqual(
    expect.stringContaining(user.id),
  );
});

test('a refresh that predates a removal does not restore the friend', async () => {
  const { server, friend, getState, getFriendNames } = await launchWithFriend();
  const heldReply = server.failures.holdNextReply(/GET \/friends/);
  const refresh = getState().refreshFriends();
  const releaseReply = await heldReply;

  await getState().removeFriend(friend.id);
  server.failures.add('unreachable');
  releaseReply();
  await refresh;

  expect(getFriendNames()).toEqual([]);
});

test('a burst of events causes at most two refreshes', async () => {
  const { server, user } = await launchWithFriend();
  server.requestLines.length = 0;

  for (let index = 0; index < 50; index += 1) {
    server.events.publishEvent(user.id, 'friends');
  }
  await flushPendingWork();

  expect([1, 2]).toContain(server.requestLines.filter((line) => line === 'GET /friends').length);
});

test('a change made while offline appears when the network returns', async () => {
  const { services, user, friendData, getFriendNames } = await launchWithFriend();
  services.network.setOnline(false);
  friendData.addFriend(user, 'Ibex');

  services.network.setOnline(true);
  await flushPendingWork();

  expect(getFriendNames()).toEqual(['Powder Fox', 'Ibex']);
});

test('a 404 for the stats of a friend removes the friend', async () => {
  const { server, user, friend, friendData, getState, getFriendNames } = await launchWithFriend();
  server.events.closeAllSockets();
  friendData.deleteFriendship(friend.id, user.id);

  await getState().refreshLatestDays(friend.id);

  expect(getFriendNames()).toEqual([]);
});

test('an unsynced display name is uploaded before an invitation is accepted', async () => {
  const phone = await launchStore(createTestPhone({ displayName: null }));
  const { code } = phone.friendData.createInvitation(phone.server.addUser());
  phone.server.failures.add('unreachable', { pattern: /PUT \/me/, count: 1 });
  await phone.account.profileStore.getState().updateProfile({ displayName: 'Snow Owl' });
  await flushPendingWork();
  phone.server.requestLines.length = 0;

  await phone.getState().acceptInvitation(code);

  expect(phone.server.requestLines.filter((line) => !line.startsWith('GET'))).toEqual([
    'PUT /me',
    `POST /invitations/${code}/accept`,
  ]);
});

test('an invitation lasts 7 days on a device whose clock is wrong', async () => {
  const { services, getState } = await launchStore(createTestPhone());
  services.clock.advanceTime(30 * MS_PER_DAY);

  const { expiresAt } = await getState().createInvitation();

  expect(expiresAt - services.clock.getTime()).toBe(7 * MS_PER_DAY);
});
