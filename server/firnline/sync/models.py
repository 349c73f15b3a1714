from typing import ClassVar, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Sequence, String
from sqlalchemy.orm import Mapped, mapped_column

from firnline.database import Base

RecordType = Literal["days", "plannedRoutes"]

# Writers hold the user's row lock when they draw a value, so one user's revisions are in commit
# order and a cursor never passes an uncommitted change.
REVISION_SEQUENCE = Sequence("sync_revisions", metadata=Base.metadata)


class RevisionedRow(Base):
    """Devices generate `id`, so it is unique only together with `user_id`."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(
        BigInteger, default=REVISION_SEQUENCE.next_value(), onupdate=REVISION_SEQUENCE.next_value()
    )


class SyncedRecord(RevisionedRow):
    __abstract__ = True

    record_type: ClassVar[RecordType]


class Tombstone(RevisionedRow):
    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "record_type", "revision"),)

    record_type: Mapped[RecordType] = mapped_column(String, primary_key=True)
