from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from firnline.database import Base
from firnline.sync.models import SyncedRecord


class SkiDay(SyncedRecord):
    """A finished day. The totals repeat those in `analysis_json`, so queries need not parse it."""

    __tablename__ = "ski_days"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index(None, "user_id", "season", "started_at"),
    )
    record_type = "days"

    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    utc_offset_min: Mapped[int]
    local_date: Mapped[date]
    season: Mapped[str]
    health_saved: Mapped[bool] = mapped_column(default=False)
    has_track: Mapped[bool] = mapped_column(default=False)

    title: Mapped[str]
    title_updated_at: Mapped[datetime]

    area_id: Mapped[str | None]
    area_name: Mapped[str | None]
    distance_m: Mapped[float]
    vertical_m: Mapped[float]
    moving_sec: Mapped[int] = mapped_column(BigInteger)
    max_speed_kmh: Mapped[float]
    run_count: Mapped[int]
    # A `DayAnalysis`, as the API sends it.
    analysis_json: Mapped[str]
    analysis_updated_at: Mapped[datetime]


class SeasonStats(Base):
    """Recomputed with each change to a day. A season without days has no row."""

    __tablename__ = "season_stats"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    season: Mapped[str] = mapped_column(primary_key=True)
    days: Mapped[int]
    runs: Mapped[int] = mapped_column(BigInteger)
    distance_m: Mapped[float]
    vertical_m: Mapped[float]
    moving_sec: Mapped[int] = mapped_column(BigInteger)
    max_speed_kmh: Mapped[float]
