from sqlalchemy.orm import Session

from firnline.events.publisher import publish_event
from firnline.users.models import User
from firnline.users.schemas import ProfileUpdate


def update_profile(db_session: Session, user: User, update: ProfileUpdate) -> None:
    for field_name, value in update.items():
        setattr(user, field_name, value)
    publish_event(db_session, user.id, "profile")
