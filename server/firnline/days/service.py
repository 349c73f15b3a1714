from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from firnline.days.models import SkiDay
from firnline.days.schemas import DayUpdate
from firnline.days.seasons import get_season, recompute_season_stats
from firnline.days.track_format import validate_track
from firnline.errors import NotFoundError
from firnline.events.publisher import publish_event
from firnline.files.jobs import DeleteDirectoryJob
from firnline.files.keys import get_user_directory_key
from firnline.files.store import FileStore
from firnline.friends.events import publish_to_friends
from firnline.jobs.outbox import enqueue_job
from firnline.sync.service import clamp_timestamp, delete_record, find_record


def get_day_directory_key(day: SkiDay) -> str:
    return f"{get_user_directory_key(day.user_id)}/days/{day.id}"


def get_track_key(day: SkiDay) -> str:
    return f"{get_day_directory_key(day)}/track.json.gz"


def build_day(user_id: UUID, day_id: UUID, update: DayUpdate) -> SkiDay:
    local_date = (update.started_at + timedelta(minutes=update.utc_offset_min)).date()
    return SkiDay(
        user_id=user_id,
        id=day_id,
        started_at=update.started_at,
        ended_at=update.ended_at,
        utc_offset_min=update.utc_offset_min,
        local_date=local_date,
        season=get_season(local_date),
    )


def set_analysis(day: SkiDay, update: DayUpdate) -> None:
    day.area_id = update.area_id
    day.area_name = update.area_name
    day.distance_m = update.analysis.distance_m
    day.vertical_m = update.analysis.vertical_m
    day.moving_sec = round(update.analysis.moving_sec)
    day.max_speed_kmh = update.analysis.max_speed_kmh
    day.run_count = update.analysis.run_count
    day.analysis_json = update.analysis.model_dump_json(by_alias=True)
    day.analysis_updated_at = clamp_timestamp(update.analysis_updated_at)


def publish_totals(db_session: Session, day: SkiDay) -> None:
    recompute_season_stats(db_session, day.user_id, day.season)
    publish_to_friends(db_session, day.user_id)


def save_day(db_session: Session, user_id: UUID, day_id: UUID, update: DayUpdate) -> SkiDay:
    """Keeps the newer title and the newer analysis, and returns the merged day."""
    stored_day = find_record(db_session, SkiDay, user_id, day_id)
    day = stored_day or build_day(user_id, day_id, update)
    has_new_title = stored_day is None or update.title_updated_at > day.title_updated_at
    has_new_analysis = stored_day is None or update.analysis_updated_at > day.analysis_updated_at

    if has_new_title:
        day.title = update.title
        day.title_updated_at = clamp_timestamp(update.title_updated_at)
    if has_new_analysis:
        set_analysis(day, update)
    day.health_saved = day.health_saved or update.health_saved
    db_session.add(day)
    db_session.flush()

    publish_event(db_session, user_id, "days")
    if has_new_analysis:
        publish_totals(db_session, day)
    return day


def delete_day(db_session: Session, user_id: UUID, day_id: UUID) -> None:
    day = delete_record(db_session, SkiDay, user_id, day_id)
    if day is not None:
        enqueue_job(db_session, DeleteDirectoryJob(directory_key=get_day_directory_key(day)))
        publish_totals(db_session, day)


def get_day(db_session: Session, user_id: UUID, day_id: UUID) -> SkiDay:
    day = find_record(db_session, SkiDay, user_id, day_id)
    if day is None:
        raise NotFoundError(f"No day has day_id={day_id}")
    return day


def save_track(db_session: Session, file_store: FileStore, day: SkiDay, content: bytes) -> None:
    """The caller holds the user's row lock, so a deletion's cleanup job runs after this write."""
    validate_track(content)
    file_store.write_file(get_track_key(day), content)
    day.has_track = True
    publish_event(db_session, day.user_id, "days")


def read_track(file_store: FileStore, day: SkiDay) -> bytes:
    try:
        return file_store.read_file(get_track_key(day))
    except FileNotFoundError as error:
        raise NotFoundError(f"No track is uploaded for day_id={day.id}") from error
