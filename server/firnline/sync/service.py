"""Change feeds, tombstones and timestamp clamping. Writers must hold the user's row lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import false, select, true, union_all
from sqlalchemy.orm import Session

from firnline.errors import ApiError
from firnline.events.publisher import publish_event
from firnline.sync.models import SyncedRecord, Tombstone

PAGE_SIZE = 50

Record = TypeVar("Record", bound=SyncedRecord)


class RecordDeletedError(ApiError):
    status_code = 410
    code = "record_deleted"


@dataclass(frozen=True)
class Changes(Generic[Record]):
    records: Sequence[Record]
    deleted_ids: list[UUID]
    cursor: str
    has_more: bool


def list_changes(
    db_session: Session, model: type[Record], user_id: UUID, cursor: str | None
) -> Changes[Record]:
    revision = int(cursor or 0)
    # One statement reads both tables from one snapshot. With two, the cursor could pass a change
    # that commits between them.
    changes = db_session.execute(
        union_all(
            select(model.id, model.revision, false().label("is_deleted")).where(
                model.user_id == user_id, model.revision > revision
            ),
            select(Tombstone.id, Tombstone.revision, true()).where(
                Tombstone.user_id == user_id,
                Tombstone.record_type == model.record_type,
                Tombstone.revision > revision,
            ),
        )
        .order_by("revision")
        .limit(PAGE_SIZE + 1)
    ).all()
    if not changes:
        return Changes(records=[], deleted_ids=[], cursor=str(revision), has_more=False)

    page = changes[:PAGE_SIZE]
    records = db_session.scalars(
        select(model)
        .where(model.user_id == user_id, model.id.in_([change.id for change in page]))
        .order_by(model.revision)
    ).all()
    return Changes(
        records=records,
        deleted_ids=[change.id for change in page if change.is_deleted],
        cursor=str(page[-1].revision),
        has_more=len(changes) > PAGE_SIZE,
    )


def has_tombstone(
    db_session: Session, model: type[SyncedRecord], user_id: UUID, record_id: UUID
) -> bool:
    return db_session.get(Tombstone, (user_id, record_id, model.record_type)) is not None


def find_record(
    db_session: Session, model: type[Record], user_id: UUID, record_id: UUID
) -> Record | None:
    """Returns None for an unknown `record_id` and raises for a deleted one."""
    record = db_session.get(model, (user_id, record_id))
    if record is None and has_tombstone(db_session, model, user_id, record_id):
        raise RecordDeletedError(f"The record with id={record_id} is deleted")
    return record


def delete_record(
    db_session: Session, model: type[Record], user_id: UUID, record_id: UUID
) -> Record | None:
    """Idempotent. An unknown `record_id` gets a tombstone too: its upload can be in flight."""
    if has_tombstone(db_session, model, user_id, record_id):
        return None
    db_session.add(Tombstone(user_id=user_id, id=record_id, record_type=model.record_type))
    record = db_session.get(model, (user_id, record_id))
    if record is not None:
        db_session.delete(record)
        publish_event(db_session, user_id, model.record_type)
    return record


def clamp_timestamp(updated_at: datetime) -> datetime:
    """Keeps a device with a fast clock from winning against later edits."""
    return min(updated_at, datetime.now(UTC))
