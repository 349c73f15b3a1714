from uuid import UUID

from sqlalchemy.orm import Session

from firnline.events.publisher import publish_event
from firnline.friends.friendships import select_friendships


def publish_to_friends(db_session: Session, user_id: UUID) -> None:
    """Publishes the `friends` event to every friend of `user_id`."""
    publish_event(db_session, select_friendships(user_id).c.friend_id, "friends")
