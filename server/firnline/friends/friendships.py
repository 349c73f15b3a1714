from uuid import UUID

from sqlalchemy import Subquery, select, union_all

from firnline.friends.models import Friendship


def select_friendships(user_id: UUID) -> Subquery:
    """Returns one row with the columns `friend_id` and `since` per friend of `user_id`."""
    return union_all(
        select(Friendship.user_b_id.label("friend_id"), Friendship.since).where(
            Friendship.user_a_id == user_id
        ),
        select(Friendship.user_a_id, Friendship.since).where(Friendship.user_b_id == user_id),
    ).subquery()
