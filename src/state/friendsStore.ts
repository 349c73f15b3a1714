import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCause } from '@core/errors/errorCause';
import { classifyInvitationError, type InvitationRefusal } from '@core/friends/invitationRefusal';
import { addFriend, addInvitation, omitFriend, omitInvitation } from '@core/friends/snapshot';
import type { FriendsSnapshot, Invitation, Skier } from '@core/friends/types';
import type { AccountContext } from '@data/accountContext';
import { createFriendApi } from '@data/friends/friendApi';
import { createUserEntry } from '@data/keyValueEntry';
import { createProfileSync } from '@data/profile/profileSync';

import type { AccountData } from './accountData';
import { subscribeToResume } from './subscribeToResume';

type AcceptanceResult =
  | { outcome: 'accepted' | 'alreadyFriends'; friend: Skier }
  | { outcome: 'refused'; refusal: InvitationRefusal };

/** Except for `refreshFriends`, an action rejects with a request error and is not retried. */
interface FriendsState {
  /** Null until the first successful refresh on this device. */
  snapshot: FriendsSnapshot | null;
  /** Null unless the last refresh failed. */
  refreshError: unknown;
  refreshFriends(): Promise<void>;
  refreshLatestDays(friendId: string): Promise<void>;
  removeFriend(friendId: string): Promise<void>;
  /** With an `email`, the server also mails the invitation. */
  createInvitation(email?: string): Promise<Invitation>;
  acceptInvitation(code: string): Promise<AcceptanceResult>;
  /** Resolves with a refusal if the invitation was no longer pending. */
  revokeInvitation(code: string): Promise<InvitationRefusal | null>;
}

export type FriendsStore = StoreApi<FriendsState>;

/** Resolves with the cached snapshot, and refreshes it in the background. */
export async function loadFriendsStore(
  context: AccountContext,
  { events, profileStore }: AccountData,
): Promise<FriendsStore> {
  const friendApi = createFriendApi(context);
  const cacheEntry = createUserEntry<FriendsSnapshot>(context, 'friends');
  const cachedSnapshot = await cacheEntry.readValue();
  const refreshMutex = new Mutex();
  let isRefreshRequested = false;
  let mutationCount = 0;

  function saveSnapshot(snapshot: FriendsSnapshot): void {
    store.setState({ snapshot });
    // A full disk must not fail an action that the server has completed.
    cacheEntry.writeValue(snapshot).catch(console.error);
  }

  function updateSnapshot(update: (snapshot: FriendsSnapshot) => FriendsSnapshot): void {
    const { snapshot } = store.getState();
    if (snapshot) {
      saveSnapshot(update(snapshot));
    }
  }

  function applyMutation(update: (snapshot: FriendsSnapshot) => FriendsSnapshot): void {
    mutationCount += 1;
    updateSnapshot(update);
    void refreshFriends();
  }

  async function fetchSnapshot(): Promise<void> {
    const initialMutationCount = mutationCount;
    const [friends, invitations] = await Promise.all([
      friendApi.fetchFriends(),
      friendApi.fetchInvitations(),
    ]);
    // A response that predates a mutation would undo it.
    if (mutationCount === initialMutationCount) {
      const latestDays = store.getState().snapshot?.latestDaysByFriendId;
      saveSnapshot({
        friends,
        invitations,
        latestDaysByFriendId: Object.fromEntries(friends.map(({ id }) => [id, latestDays?.[id]])),
        fetchedAt: context.services.clock.getTime(),
      });
    }
  }

  /** All calls during a refresh share one further refresh: an import sends an event per day. */
  function refreshFriends(): Promise<void> {
    isRefreshRequested = true;
    return refreshMutex.runExclusive(async () => {
      if (isRefreshRequested) {
        isRefreshRequested = false;
        store.setState({ refreshError: null });
        await fetchSnapshot().catch((refreshError: unknown) => store.setState({ refreshError }));
      }
    });
  }

  const store: FriendsStore = createStore<FriendsState>((_setState, getState) => ({
    snapshot: cachedSnapshot,
    refreshError: null,
    refreshFriends,

    async refreshLatestDays(friendId) {
      try {
        const days = await refreshMutex.runExclusive(() => friendApi.fetchLatestDays(friendId));
        updateSnapshot((snapshot) => ({
          ...snapshot,
          latestDaysByFriendId: { ...snapshot.latestDaysByFriendId, [friendId]: days },
        }));
      } catch (error) {
        if (getErrorCause(error) !== 'notFound') {
          throw error;
        }
        applyMutation((snapshot) => omitFriend(snapshot, friendId));
      }
    },

    async removeFriend(friendId) {
      await friendApi.removeFriend(friendId);
      applyMutation((snapshot) => omitFriend(snapshot, friendId));
    },

    async createInvitation(email) {
      await uploadPendingProfile();
      const invitation = await friendApi.createInvitation(email);
      applyMutation((snapshot) => addInvitation(snapshot, invitation));
      return invitation;
    },

    async acceptInvitation(code) {
      await uploadPendingProfile();
      // Read before the request, because its event can arrive before its response.
      const previousFriends = getState().snapshot?.friends ?? [];
      try {
        const friend = await friendApi.acceptInvitation(code);
        applyMutation((snapshot) => addFriend(snapshot, friend));
        const wasFriend = previousFriends.some(({ id }) => id === friend.id);
        return { outcome: wasFriend ? 'alreadyFriends' : 'accepted', friend };
      } catch (error) {
        return { outcome: 'refused', refusal: classifyInvitationError(error) };
      }
    },

    async revokeInvitation(code) {
      const refusal = await friendApi.revokeInvitation(code).catch(classifyInvitationError);
      applyMutation((snapshot) => omitInvitation(snapshot, code));
      return refusal ?? null;
    },
  }));

  /** The server refuses invitations until it has the display name from profile setup. */
  async function uploadPendingProfile(): Promise<void> {
    if (profileStore.getState().backup.state === 'pending') {
      // Not a sync pass, which would also wait for every track upload.
      await createProfileSync(context).pushRecord(context.userId);
    }
  }

  events.subscribeToTopic('friends', () => void refreshFriends());
  subscribeToResume(context, () => void refreshFriends());
  void refreshFriends();
  return store;
}
