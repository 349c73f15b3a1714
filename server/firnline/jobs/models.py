from datetime import datetime

from pydantic import JsonValue
from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firnline.database import Base


class OutboxEntry(Base):
    __tablename__ = "outbox_entries"
    __table_args__ = (Index(None, "job_name", unique=True, postgresql_where=text("is_periodic")),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    job_name: Mapped[str]
    payload: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    run_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_periodic: Mapped[bool] = mapped_column(default=False)
