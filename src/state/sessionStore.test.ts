import { createTestPhone, launchSignedIn } from '@test/createTestPhone';

import { loadAppState } from './appState';

// The stores schedule retries, which must not outlive a test.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

test('a relaunch offline stays signed in', async () => {
  const phone = createTestPhone();
  await launchSignedIn(phone);
  phone.services.network.setOnline(false);

  const { sessionStore } = await loadAppState(phone.services);

  expect(sessionStore.getState().account?.userId).toBe(phone.user.id);
});

test('an unreadable token does not expire the session', async () => {
  const phone = createTestPhone();
  await launchSignedIn(phone);
  phone.services.tokenStore.isLocked = true;

  const { appState, account } = await launchSignedIn(phone);
  await account.syncStore.getState().syncNow();

  expect(appState.sessionStore.getState().isExpired).toBe(false);
});

test('a 401 from a captive portal does not expire the session', async () => {
  const phone = createTestPhone();
  await launchSignedIn(phone);
  phone.server.failures.add('captivePortal');

  const { appState, account } = await launchSignedIn(phone);
  await account.syncStore.getState().syncNow();

  expect(appState.sessionStore.getState().isExpired).toBe(false);
});

test('a 401 expires the session and keeps the account loaded', async () => {
  const phone = createTestPhone();
  const { appState, account } = await launchSignedIn(phone);
  phone.server.sessions.clear();

  await account.syncStore.getState().syncNow();

  expect(appState.sessionStore.getState().isExpired).toBe(true);
  expect(appState.sessionStore.getState().account).toBe(account);
});

test('a redirect with another state is ignored', async () => {
  const { services, user } = createTestPhone();
  services.authBrowser.authorizationCode = null;
  const { sessionStore } = await loadAppState(services);
  await sessionStore.getState().signIn();

  await sessionStore.getState().completeSignIn({ code: user.authorizationCode, state: 'forged' });

  expect(sessionStore.getState().account).toBeNull();
});

test('a sign-in completes after the app was killed behind the browser', async () => {
  const { services, user } = createTestPhone();
  services.authBrowser.authorizationCode = null;
  await (await loadAppState(services)).sessionStore.getState().signIn();
  const state = services.authBrowser.openedUrls[0]?.searchParams.get('state') ?? null;

  const { sessionStore } = await loadAppState(services);
  await sessionStore.getState().completeSignIn({ code: user.authorizationCode, state });

  expect(sessionStore.getState().account?.userId).toBe(user.id);
});

test('sign-out removes the token from the device', async () => {
  const phone = createTestPhone();
  const { appState } = await launchSignedIn(phone);

  await appState.sessionStore.getState().signOut();

  expect(phone.services.tokenStore.token).toBeNull();
});

test("a user's offline change is not uploaded to the next user's account", async () => {
  const phone = createTestPhone();
  const nextUser = phone.server.addUser();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { appState, account } = await launchSignedIn(phone);
  phone.services.network.setOnline(false);
  await account.profileStore.getState().updateProfile({ weightKg: 72 });
  await appState.sessionStore.getState().signOut();

  phone.services.network.setOnline(true);
  phone.services.authBrowser.authorizationCode = nextUser.authorizationCode;
  await appState.sessionStore.getState().signIn();
  await appState.sessionStore.getState().account?.syncStore.getState().syncNow();

  expect(nextUser.profile.weightKg).toBeNull();
});

test('sign-in adopts the language of the profile', async () => {
  const { appState } = await launchSignedIn(createTestPhone({ locale: 'hr' }));

  expect(appState.settingsStore.getState().language).toBe('hr');
});

test('a language picked before sign-in is saved to the profile', async () => {
  const { sessionStore, settingsStore } = await loadAppState(createTestPhone().services);
  await settingsStore.getState().selectLanguage('sl');

  await sessionStore.getState().signIn();

  expect(sessionStore.getState().account?.profileStore.getState().profile?.locale).toBe('sl');
});
