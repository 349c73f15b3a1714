import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { parseInvitationCode } from '@core/friends/invitationCode';
import { loadPendingInvitationStore } from '@state/pendingInvitationStore';
import { createTestPhone, type TestPhone } from '@test/createTestPhone';
import { renderApp, renderSignedOutApp } from '@test/renderApp';
import { INVITATION_LIFETIME_MS } from '@test/server/friendRoutes';
import { flushPendingWork } from '@test/fixtures/sync';

const CODE = 'K7QM4XT2';
const FORMATTED_CODE = 'K7QM 4XT2';

function createInvitedPhone(phone = createTestPhone()) {
  const sender = phone.server.addUser({ displayName: 'Powder Fox' });
  phone.friendData.createInvitation(sender);
  return { ...phone, sender };
}

function renderWithSentInvitation() {
  const phone = createTestPhone();
  phone.friendData.createInvitation(phone.user);
  return renderApp('/friends', phone);
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
  await act(flushPendingWork);
}

async function enterCode(text: string) {
  await pressButton('Enter code');
  await userEvent.paste(screen.getByLabelText('Invitation code'), text);
  await pressButton('Add friend');
}

async function inviteByEmail(text: string) {
  await pressButton('Invite');
  await pressButton('Invite by email');
  await userEvent.paste(screen.getByLabelText('Email address'), text);
  await pressButton('Send invitation');
}

function countAcceptRequests({ server }: TestPhone) {
  return server.requestLines.filter((line) => line.endsWith('/accept')).length;
}

async function readStoredCode({ services }: TestPhone) {
  return (await loadPendingInvitationStore(services)).getState().code;
}

describe('sent invitations', () => {
  test('Invite shares the link and the code', async () => {
    const { services } = await renderApp('/friends');

    await pressButton('Invite');
    await pressButton('Share a link');

    expect(services.share.sharedMessages).toEqual([
      expect.stringMatching(`/invite/${CODE}\n.*${FORMATTED_CODE}`),
    ]);
  });

  test('an invitation by email is listed with its address and expiry', async () => {
    await renderApp('/friends');

    await inviteByEmail(' ibex@example.com ');

    expect(screen.getByText('ibex@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Expires in 7 days')).toBeOnTheScreen();
  });

  test.each(['', 'ibex', 'ibex@example'])('the address "%s" is refused', async (text) => {
    await renderApp('/friends');

    await inviteByEmail(text);

    expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
  });

  test('sharing again reuses the code', async () => {
    const { services } = await renderWithSentInvitation();

    await pressButton(`Share invitation ${FORMATTED_CODE}`);

    expect(services.share.sharedMessages.map(parseInvitationCode)).toEqual([CODE]);
  });

  test('a revoked invitation stops working', async () => {
    const { server, friendData } = await renderWithSentInvitation();

    await pressButton(`Revoke invitation ${FORMATTED_CODE}`);
    await pressButton('Revoke');

    expect(screen.queryByText(FORMATTED_CODE)).toBeNull();
    expect(() => friendData.acceptInvitation(server.addUser(), CODE)).toThrow('invitation_revoked');
  });

  test('revoking an invitation that was accepted meanwhile says so', async () => {
    const { server, friendData } = await renderWithSentInvitation();
    await pressButton(`Revoke invitation ${FORMATTED_CODE}`);
    server.events.closeAllSockets();
    friendData.acceptInvitation(server.addUser(), CODE);

    await pressButton('Revoke');

    expect(await screen.findByText('This invitation has already been used.')).toBeOnTheScreen();
  });

  test('an invitation leaves the list when it expires', async () => {
    const { services } = await renderWithSentInvitation();
    const codeText = screen.getByText(FORMATTED_CODE);

    services.clock.advanceTime(INVITATION_LIFETIME_MS);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(codeText).not.toBeOnTheScreen();
  });
});

describe('Enter code', () => {
  test.each(['k7qm 4xt2', `Join me: https://firnline.example/invite/${CODE} See you!`])(
    'accepts "%s"',
    async (text) => {
      await renderApp('/friends', createInvitedPhone());

      await enterCode(text);

      expect(await screen.findByText('You and Powder Fox are now friends')).toBeOnTheScreen();
    },
  );

  test.each(['', 'K7QM4XT0'])('explains the format of a code for "%s"', async (text) => {
    await renderApp('/friends');

    await enterCode(text);

    expect(screen.getByText(/Enter one code of 8 characters/)).toBeOnTheScreen();
  });

  test.each<[string, (phone: ReturnType<typeof createInvitedPhone>) => unknown]>([
    ['has expired', ({ server }) => server.clock.advanceTime(INVITATION_LIFETIME_MS)],
    ['was revoked', ({ friendData, sender }) => friendData.revokeInvitation(sender, CODE)],
    [
      'has already been used',
      ({ friendData, server }) => friendData.acceptInvitation(server.addUser(), CODE),
    ],
  ])('says that an invitation %s', async (reason, invalidateCode) => {
    const phone = createInvitedPhone();
    invalidateCode(phone);
    await renderApp('/friends', phone);

    await enterCode(CODE);

    expect(screen.getByText(new RegExp(`This invitation ${reason}`))).toBeOnTheScreen();
  });

  test('says that an invitation belongs to the user', async () => {
    await renderWithSentInvitation();

    await enterCode(CODE);

    expect(screen.getByText(/This is your own invitation/)).toBeOnTheScreen();
  });

  test('says that an invitation is unknown', async () => {
    await renderApp('/friends');

    await enterCode(CODE);

    expect(screen.getByText(/We can’t find this invitation/)).toBeOnTheScreen();
  });

  test('does not send a refused code again', async () => {
    const phone = await renderApp('/friends');
    await enterCode(CODE);

    fireEvent(screen.getByLabelText('Invitation code'), 'submitEditing');
    await pressButton('Add friend');

    expect(countAcceptRequests(phone)).toBe(1);
  });

  test('can be submitted again after a connection failure', async () => {
    const { server } = await renderApp('/friends', createInvitedPhone());
    server.failures.add('unreachable', { pattern: /accept/, count: 1 });
    await enterCode(CODE);

    await pressButton('Add friend');

    expect(screen.getByRole('button', { name: /Powder Fox/ })).toBeOnTheScreen();
  });

  test('says that the sender of a fresh code is already a friend', async () => {
    const phone = createTestPhone();
    phone.friendData.createInvitation(phone.friendData.addFriend(phone.user, 'Powder Fox'));
    await renderApp('/friends', phone);

    await enterCode(CODE);

    expect(await screen.findByText('You and Powder Fox are already friends')).toBeOnTheScreen();
  });
});

describe('invitation link', () => {
  test('asks before it sends a request', async () => {
    const phone = await renderApp(`/invite/${CODE}`, createInvitedPhone());

    expect(await screen.findByText('Accept this invitation?')).toBeOnTheScreen();
    expect(countAcceptRequests(phone)).toBe(0);
  });

  test('is kept through sign-in', async () => {
    await renderSignedOutApp(`/invite/${CODE}`, createInvitedPhone());

    await pressButton('Sign in');
    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: /Powder Fox/ })).toBeOnTheScreen();
  });

  test('waits for profile setup', async () => {
    await renderApp(`/invite/${CODE}`, createInvitedPhone(createTestPhone({ displayName: null })));

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
    expect(screen.queryByText('Accept this invitation?')).toBeNull();
  });

  test('keeps the screen that was open', async () => {
    await renderApp('/friends', createInvitedPhone());

    await act(async () => router.navigate(`/invite/${CODE}`));
    await pressButton('Later');

    expect(screen.getByRole('tab', { name: 'Friends', selected: true })).toBeOnTheScreen();
  });

  test.each([
    ['Later', CODE],
    ['Decline', null],
    ['Accept', null],
  ])('after %s, the stored code is %s', async (buttonName, expectedCode) => {
    const phone = await renderApp(`/invite/${CODE}`, createInvitedPhone());

    await pressButton(buttonName);

    expect(await readStoredCode(phone)).toBe(expectedCode);
  });

  test('is kept after a connection failure', async () => {
    const phone = await renderApp(`/invite/${CODE}`, createInvitedPhone());
    phone.server.failures.add('unreachable');

    await pressButton('Accept');

    expect(await readStoredCode(phone)).toBe(CODE);
  });

  test('is deleted with its reason after a refusal', async () => {
    const phone = await renderApp(`/invite/${CODE}`);

    await pressButton('Accept');

    expect(screen.getByText(/We can’t find this invitation/)).toBeOnTheScreen();
    expect(await readStoredCode(phone)).toBeNull();
  });

  test('is refused if its code is malformed', async () => {
    const phone = await renderApp('/invite/K7QM');

    expect(await screen.findByText(/We can’t find this invitation/)).toBeOnTheScreen();
    expect(await readStoredCode(phone)).toBeNull();
  });
});
