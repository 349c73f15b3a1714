"""The forecast cache, with a lease that lets one request across all processes refresh an area."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firnline.forecasts.models import CachedForecast
from firnline.forecasts.schemas import Forecast

CACHE_LIFETIME = timedelta(hours=1)
FAILURE_RETRY_DELAY = timedelta(minutes=1)
# Longer than the provider timeout, so it expires only when its holder has died.
LEASE_DURATION = timedelta(seconds=15)


def acquire_refresh_lease(db_session: Session, area_id: UUID) -> tuple[CachedForecast, bool]:
    """Returns the entry, and whether the caller now holds the lease and must refresh it."""
    now = datetime.now(UTC)
    entry = db_session.get(CachedForecast, area_id)
    if entry is not None and entry.next_refresh_at > now:
        return entry, False

    lease = {"next_refresh_at": now + LEASE_DURATION, "is_refreshing": True}
    leased_area_id = db_session.scalar(
        insert(CachedForecast)
        .values(area_id=area_id, **lease)
        .on_conflict_do_update(
            index_elements=[CachedForecast.area_id],
            set_=lease,
            where=CachedForecast.next_refresh_at <= now,
        )
        .returning(CachedForecast.area_id)
    )
    entry = db_session.get_one(CachedForecast, area_id, populate_existing=True)
    return entry, leased_area_id is not None


def release_lease(db_session: Session, area_id: UUID, refresh_delay: timedelta) -> CachedForecast:
    entry = db_session.get_one(CachedForecast, area_id)
    entry.is_refreshing = False
    entry.next_refresh_at = datetime.now(UTC) + refresh_delay
    return entry


def record_failure(db_session: Session, area_id: UUID) -> CachedForecast:
    return release_lease(db_session, area_id, FAILURE_RETRY_DELAY)


def store_forecast(db_session: Session, area_id: UUID, forecast: Forecast | None) -> CachedForecast:
    entry = release_lease(db_session, area_id, CACHE_LIFETIME)
    entry.payload = forecast.model_dump(mode="json") if forecast else None
    entry.fetched_at = datetime.now(UTC)
    return entry
