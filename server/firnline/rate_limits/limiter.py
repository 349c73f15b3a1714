"""Fixed-window counters in PostgreSQL, shared by all server processes."""

import hmac
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firnline.errors import ApiError
from firnline.locks import delete_unlocked_rows
from firnline.rate_limits.limits import RateLimit
from firnline.rate_limits.models import RateLimitCounter
from firnline.settings import Settings


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        super().__init__(
            f"{limit.name} exceeds max_attempts={limit.max_attempts} "
            f"in window_sec={limit.window.total_seconds():.0f}"
        )
        self.retry_after = retry_after
        self.headers = {"Retry-After": str(math.ceil(retry_after.total_seconds()))}


@dataclass(frozen=True)
class RateLimiter:
    """A count persists only if the transaction of `db_session` commits."""

    db_session: Session
    settings: Settings

    def count_attempt(self, limit: RateLimit, *subject: str) -> None:
        """Raises `RateLimitError` when `subject` has no attempt left in the current window."""
        now = datetime.now(UTC)
        window_end = now + limit.window
        is_expired = RateLimitCounter.expires_at <= now
        next_count = case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1)
        next_expiry = case((is_expired, window_end), else_=RateLimitCounter.expires_at)
        attempt_count, expires_at = self.db_session.execute(
            insert(RateLimitCounter)
            .values(
                limit_name=limit.name,
                subject_hashes=self.hash_subject(subject),
                attempt_count=1,
                expires_at=window_end,
            )
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.limit_name, RateLimitCounter.subject_hashes],
                set_={"attempt_count": next_count, "expires_at": next_expiry},
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        ).one()
        if attempt_count > limit.max_attempts:
            raise RateLimitError(limit, retry_after=expires_at - now)

    def reset_attempts(self, limit: RateLimit, *subject: str) -> None:
        self.db_session.execute(
            delete(RateLimitCounter).filter_by(
                limit_name=limit.name, subject_hashes=self.hash_subject(subject)
            )
        )

    def delete_counters(self, *subject_parts: str) -> None:
        """Deletes the counters of every limit whose subject contains one of `subject_parts`."""
        has_part = RateLimitCounter.subject_hashes.overlap(self.hash_subject(subject_parts))
        delete_unlocked_rows(self.db_session, RateLimitCounter, has_part)

    def hash_subject(self, subject: tuple[str, ...]) -> tuple[bytes, ...]:
        secret_key = self.settings.secret_key.get_secret_value().encode()
        # The key also signs session tokens; the prefix keeps a hash from being such a signature.
        return tuple(
            hmac.digest(secret_key, f"rate_limit:{part}".encode(), "sha256") for part in subject
        )
