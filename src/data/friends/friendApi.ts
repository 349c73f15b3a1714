import type { Invitation, LatestDayBySeason, Skier } from '@core/friends/types';
import type { AccountContext } from '@data/accountContext';
import { unwrapResponse, type ApiSchemas } from '@data/api/client';

export interface FriendApi {
  fetchFriends(): Promise<Skier[]>;
  fetchLatestDays(friendId: string): Promise<LatestDayBySeason>;
  removeFriend(friendId: string): Promise<void>;
  fetchInvitations(): Promise<Invitation[]>;
  createInvitation(email?: string): Promise<Invitation>;
  acceptInvitation(code: string): Promise<Skier>;
  revokeInvitation(code: string): Promise<void>;
}

export function createFriendApi({ api, serverClock, services }: AccountContext): FriendApi {
  function parseInvitation(response: ApiSchemas['InvitationResponse']): Invitation {
    const { code, link, email, expiresAt } = response;
    const remainingMs = expiresAt - serverClock.getTime();
    return { code, link, email, expiresAt: services.clock.getTime() + remainingMs };
  }

  return {
    fetchFriends: () => unwrapResponse(api.GET('/friends')),

    async fetchLatestDays(friendId) {
      const params = { path: { friend_id: friendId } };
      const { seasons } = await unwrapResponse(api.GET('/friends/{friend_id}/stats', { params }));
      return Object.fromEntries(
        seasons.map(({ season, latestDay: { runCount, ...day } }) => [
          season,
          { ...day, days: 1, runs: runCount },
        ]),
      );
    },

    async removeFriend(friendId) {
      const params = { path: { friend_id: friendId } };
      await unwrapResponse(api.DELETE('/friends/{friend_id}', { params }));
    },

    async fetchInvitations() {
      return (await unwrapResponse(api.GET('/invitations'))).map(parseInvitation);
    },

    async createInvitation(email) {
      return parseInvitation(await unwrapResponse(api.POST('/invitations', { body: { email } })));
    },

    acceptInvitation: (code) =>
      unwrapResponse(api.POST('/invitations/{code}/accept', { params: { path: { code } } })),

    async revokeInvitation(code) {
      await unwrapResponse(api.DELETE('/invitations/{code}', { params: { path: { code } } }));
    },
  };
}
