from datetime import datetime

from sqlalchemy import LargeBinary
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from firnline.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    limit_name: Mapped[str] = mapped_column(primary_key=True)
    # One HMAC per part of the subject, so the table holds no address or user id.
    subject_hashes: Mapped[tuple[bytes, ...]] = mapped_column(
        ARRAY(LargeBinary, as_tuple=True), primary_key=True
    )
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
