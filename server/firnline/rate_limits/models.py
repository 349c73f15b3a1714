from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from firnline.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # HMAC of the limit's name and subject, so the table holds no address or user id.
    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
