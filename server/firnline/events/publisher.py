from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

EVENT_CHANNEL = "firnline_events"

EventTopic = Literal["days", "plannedRoutes", "profile", "friends", "entitlement"]


def publish_event(
    db_session: Session, user_id: UUID | ColumnElement[UUID], topic: EventTopic
) -> None:
    """Tells the devices of `user_id` to refetch `topic`. PostgreSQL delivers it on commit.

    With a column as `user_id`, one statement publishes to the user of each row.
    """
    db_session.execute(select(func.pg_notify(EVENT_CHANNEL, func.concat(user_id, f":{topic}"))))
