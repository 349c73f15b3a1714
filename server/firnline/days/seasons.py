from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from firnline.days.models import SeasonStats, SkiDay

SEASON_FIRST_MONTH = 7


def get_season(local_date: date) -> str:
    """A season runs from 1 July to 30 June and is written as `2024/25`."""
    start_year = local_date.year if local_date.month >= SEASON_FIRST_MONTH else local_date.year - 1
    return f"{start_year}/{(start_year + 1) % 100:02}"


def recompute_season_stats(db_session: Session, user_id: UUID, season: str) -> None:
    totals = (
        select(
            SkiDay.user_id,
            SkiDay.season,
            func.count().label("days"),
            func.sum(SkiDay.run_count).label("runs"),
            func.sum(SkiDay.distance_m).label("distance_m"),
            func.sum(SkiDay.vertical_m).label("vertical_m"),
            func.sum(SkiDay.moving_sec).label("moving_sec"),
            func.max(SkiDay.max_speed_kmh).label("max_speed_kmh"),
        )
        .where(SkiDay.user_id == user_id, SkiDay.season == season)
        .group_by(SkiDay.user_id, SkiDay.season)
    )
    db_session.execute(delete(SeasonStats).filter_by(user_id=user_id, season=season))
    db_session.execute(insert(SeasonStats).from_select(totals.selected_columns.keys(), totals))
