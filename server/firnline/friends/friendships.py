from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Subquery, delete, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firnline.events.publisher import publish_event
from firnline.friends.models import Friendship


def select_friendships(user_id: UUID) -> Subquery:
    """Returns one row with the columns `friend_id` and `since` per friend of `user_id`."""
    return union_all(
        select(Friendship.user_b_id.label("friend_id"), Friendship.since).where(
            Friendship.user_a_id == user_id
        ),
        select(Friendship.user_a_id, Friendship.since).where(Friendship.user_b_id == user_id),
    ).subquery()


def create_friendship(db_session: Session, user_id: UUID, friend_id: UUID) -> bool:
    """Returns False when the friendship already exists."""
    user_a_id, user_b_id = sorted((user_id, friend_id))
    friendship = db_session.scalar(
        insert(Friendship)
        .values(user_a_id=user_a_id, user_b_id=user_b_id, since=datetime.now(UTC))
        .on_conflict_do_nothing()
        .returning(Friendship)
    )
    if friendship is not None:
        publish_to_pair(db_session, friendship)
    return friendship is not None


def delete_friendship(db_session: Session, user_id: UUID, friend_id: UUID) -> None:
    """Idempotent, because the friend may have deleted the friendship first."""
    user_a_id, user_b_id = sorted((user_id, friend_id))
    friendship = db_session.scalar(
        delete(Friendship).filter_by(user_a_id=user_a_id, user_b_id=user_b_id).returning(Friendship)
    )
    if friendship is not None:
        publish_to_pair(db_session, friendship)


def publish_to_pair(db_session: Session, friendship: Friendship) -> None:
    publish_event(db_session, friendship.user_a_id, "friends")
    publish_event(db_session, friendship.user_b_id, "friends")
