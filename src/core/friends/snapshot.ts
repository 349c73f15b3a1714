import type { FriendsSnapshot, Invitation, Skier } from './types';

export function omitFriend(snapshot: FriendsSnapshot, friendId: string): FriendsSnapshot {
  return {
    ...snapshot,
    friends: snapshot.friends.filter(({ id }) => id !== friendId),
    latestDaysByFriendId: { ...snapshot.latestDaysByFriendId, [friendId]: undefined },
  };
}

/** Replaces a friend with the same id. */
export function addFriend(snapshot: FriendsSnapshot, friend: Skier): FriendsSnapshot {
  return { ...snapshot, friends: [...omitFriend(snapshot, friend.id).friends, friend] };
}

export function omitInvitation(snapshot: FriendsSnapshot, code: string): FriendsSnapshot {
  return { ...snapshot, invitations: snapshot.invitations.filter((other) => other.code !== code) };
}

/** Replaces an invitation with the same code. */
export function addInvitation(snapshot: FriendsSnapshot, invitation: Invitation): FriendsSnapshot {
  const { invitations } = omitInvitation(snapshot, invitation.code);
  return { ...snapshot, invitations: [invitation, ...invitations] };
}
