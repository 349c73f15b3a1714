from sqlalchemy import select
from sqlalchemy.orm import Session

from firnline.events.publisher import publish_event
from firnline.friends.events import publish_to_friends
from firnline.users.models import User
from firnline.users.schemas import ProfileUpdate


def find_user_by_email(db_session: Session, email: str) -> User | None:
    return db_session.scalar(select(User).filter_by(email=email))


def update_profile(db_session: Session, user: User, update: ProfileUpdate) -> None:
    previous_display_name = user.display_name
    for field_name, value in update.items():
        setattr(user, field_name, value)
    publish_event(db_session, user.id, "profile")
    if user.display_name != previous_display_name:
        publish_to_friends(db_session, user.id)
