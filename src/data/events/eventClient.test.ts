import { createSyncFixture, flushPendingWork } from '@test/fixtures/sync';

async function subscribeToFriends() {
  const fixture = createSyncFixture();
  const device = await fixture.launchDevice();
  const listener = jest.fn();
  device.events.subscribeToTopic('friends', listener);
  return { ...fixture, device, listener };
}

test('delivers only the subscribed topic', async () => {
  const { server, user, listener } = await subscribeToFriends();

  server.events.publishEvent(user.id, 'entitlement');
  server.events.publishEvent(user.id, 'friends');
  await flushPendingWork();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reconnects and catches up after the server closes the socket', async () => {
  const { server, listener } = await subscribeToFriends();

  server.events.closeAllSockets();
  await jest.advanceTimersByTimeAsync(2000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('closes the socket in the background', async () => {
  const { server, device } = await subscribeToFriends();

  device.services.device.setInForeground(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.events.openCount).toBe(0);
});
