import { groups, max, sort, sum } from 'd3-array';

import { getSeason } from '@core/season/season';
import { MS_PER_DAY } from '@core/time/constants';
import { getLocalDate, type LocalDate } from '@core/time/localDate';
import type { DayTotals } from '@core/track/types';
import type { ApiSchemas } from '@data/api/client';
import { buildDay, buildDayAnalysis } from '@test/factories/days';

import type { InMemoryServer, ServerUser } from './inMemoryServer';
import { HttpError } from './routing';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITATION_LIFETIME_MS = 7 * MS_PER_DAY;

interface StoredInvitation {
  response: ApiSchemas['InvitationResponse'];
  sender: ServerUser;
  state: 'pending' | 'used' | 'revoked';
}

function getFriendStats(user: ServerUser, since: number): ApiSchemas['FriendStatsResponse'] {
  const sharedDays = sort(user.days.listRecords(), (day) => -day.startedAt).map((day) => {
    const { runCount, distanceM, verticalM, movingSec, maxSpeedKmh } = day.analysis;
    const localDate = getLocalDate(day.startedAt, day.utcOffsetMin);
    return { localDate, runCount, distanceM, verticalM, movingSec, maxSpeedKmh };
  });
  const seasons = groups(sharedDays, (day) => getSeason(day.localDate)).flatMap(([season, days]) =>
    days.slice(0, 1).map((latestDay) => ({
      season,
      days: days.length,
      runs: sum(days, (day) => day.runCount),
      distanceM: sum(days, (day) => day.distanceM),
      verticalM: sum(days, (day) => day.verticalM),
      movingSec: sum(days, (day) => day.movingSec),
      maxSpeedKmh: max(days, (day) => day.maxSpeedKmh) ?? 0,
      lastSkiedDate: latestDay.localDate,
      latestDay,
    })),
  );
  return { id: user.id, displayName: user.profile.displayName ?? '', since, seasons };
}

/** The result changes the data as other users would, and publishes the same events. */
export function addFriendRoutes(server: InMemoryServer) {
  const invitationsByCode = new Map<string, StoredInvitation>();
  const sinceByPairKey = new Map<string, number>();
  const getPairKey = (...userIds: string[]) => userIds.sort().join();

  function publishEvents(userIds: string[]) {
    userIds.forEach((userId) => server.events.publishEvent(userId, 'friends'));
  }

  function listFriends(user: ServerUser) {
    return [...server.users.values()].flatMap((other) => {
      const since = sinceByPairKey.get(getPairKey(user.id, other.id));
      return since === undefined ? [] : [getFriendStats(other, since)];
    });
  }

  function createFriendship(userId: string, friendId: string) {
    sinceByPairKey.set(getPairKey(userId, friendId), server.clock.getTime());
    publishEvents([userId, friendId]);
  }

  function deleteFriendship(userId: string, friendId: string) {
    sinceByPairKey.delete(getPairKey(userId, friendId));
    publishEvents([userId, friendId]);
  }

  function addFriend(user: ServerUser, displayName: string) {
    const friend = server.addUser({ displayName });
    createFriendship(user.id, friend.id);
    return friend;
  }

  function addDay(user: ServerUser, localDate: LocalDate, totals: Partial<DayTotals> = {}) {
    const day = buildDay({ startedAt: Date.parse(localDate), analysis: buildDayAnalysis(totals) });
    user.days.saveRecord({ ...day, hasTrack: false });
    publishEvents(listFriends(user).map(({ id }) => id));
  }

  function getFriend(user: ServerUser, friendId: string) {
    const friend = listFriends(user).find(({ id }) => id === friendId);
    if (!friend) {
      throw new HttpError(404, 'not_found');
    }
    return friend;
  }

  /** The first code is `K7QM4XT2`. */
  function createInvitation(sender: ServerUser, email: string | null = null) {
    const code = `K7QM4XT${CODE_ALPHABET[invitationsByCode.size]}`;
    const createdAt = server.clock.getTime();
    const link = `https://firnline.example/invite/${code}`;
    const response = {
      code,
      link,
      email,
      createdAt,
      expiresAt: createdAt + INVITATION_LIFETIME_MS,
    };
    invitationsByCode.set(code, { response, sender, state: 'pending' });
    publishEvents([sender.id]);
    return response;
  }

  function getInvitation(code: string) {
    const invitation = invitationsByCode.get(code);
    if (!invitation) {
      throw new HttpError(404, 'invitation_unknown');
    }
    return invitation;
  }

  function getCurrentState({ state, response }: StoredInvitation) {
    return state === 'pending' && response.expiresAt <= server.clock.getTime() ? 'expired' : state;
  }

  function acceptInvitation(user: ServerUser, code: string) {
    const invitation = getInvitation(code);
    if (invitation.sender === user) {
      throw new HttpError(409, 'invitation_self');
    }
    if (getCurrentState(invitation) !== 'pending') {
      throw new HttpError(410, `invitation_${getCurrentState(invitation)}`);
    }
    if (!sinceByPairKey.has(getPairKey(user.id, invitation.sender.id))) {
      invitation.state = 'used';
      createFriendship(user.id, invitation.sender.id);
    }
    return getFriend(user, invitation.sender.id);
  }

  function revokeInvitation(user: ServerUser, code: string) {
    const invitation = getInvitation(code);
    if (invitation.sender !== user) {
      throw new HttpError(404, 'invitation_unknown');
    }
    if (invitation.state === 'used') {
      throw new HttpError(410, 'invitation_used');
    }
    invitation.state = 'revoked';
    publishEvents([user.id]);
  }

  server.addRoute('get', '/invitations', ({ user }) =>
    [...invitationsByCode.values()]
      .filter(
        (invitation) => invitation.sender === user && getCurrentState(invitation) === 'pending',
      )
      .map(({ response }) => response)
      .reverse(),
  );

  server.addRoute('post', '/invitations', async ({ user, request }) => {
    const { email }: ApiSchemas['InvitationCreate'] = await request.json();
    if (email && !/@.+\./.test(email)) {
      throw new HttpError(422, 'invalid_request');
    }
    return createInvitation(user, email);
  });

  server.addRoute('delete', '/invitations/{code}', ({ user, getParameter }) =>
    revokeInvitation(user, getParameter('code')),
  );

  server.addRoute('post', '/invitations/{code}/accept', ({ user, getParameter }) =>
    acceptInvitation(user, getParameter('code')),
  );

  server.addRoute('get', '/friends', ({ user }) =>
    listFriends(user).map((friend) => ({
      ...friend,
      seasons: friend.seasons.map(({ latestDay, ...totals }) => totals),
    })),
  );

  server.addRoute('get', '/friends/{friend_id}/stats', ({ user, getParameter }) =>
    getFriend(user, getParameter('friend_id')),
  );

  server.addRoute('delete', '/friends/{friend_id}', ({ user, getParameter }) =>
    deleteFriendship(user.id, getParameter('friend_id')),
  );

  return {
    addFriend,
    addDay,
    deleteFriendship,
    createInvitation,
    acceptInvitation,
    revokeInvitation,
  };
}
