"""Lock order: a transaction locks a user's row before any row that refers to that user."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, tuple_
from sqlalchemy.orm import Session

from firnline.database import Base
from firnline.users.models import User


def lock_user(db_session: Session, user_id: UUID) -> User | None:
    """Takes FOR NO KEY UPDATE, which does not block another user's foreign key check."""
    return db_session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def acquire_advisory_lock(db_session: Session, lock_name: str) -> None:
    """The lock is held until the transaction ends."""
    db_session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


def delete_unlocked_rows(
    db_session: Session, model: type[Base], condition: ColumnElement[bool]
) -> None:
    """Skips rows that another transaction has locked, so it needs no lock order."""
    key_columns = model.__mapper__.primary_key
    unlocked_keys = select(*key_columns).where(condition).with_for_update(skip_locked=True)
    db_session.execute(delete(model).where(tuple_(*key_columns).in_(unlocked_keys)))
