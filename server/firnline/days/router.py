from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from firnline.auth.dependencies import CurrentUser, LockedUser
from firnline.days import service
from firnline.days.models import SkiDay
from firnline.days.responses import create_day_response, create_page_response
from firnline.days.schemas import DayPage, DayResponse, DayUpdate
from firnline.dependencies import AppServices, DatabaseSession
from firnline.sync.schemas import Cursor
from firnline.sync.service import list_changes

TRACK_MEDIA_TYPE = "application/gzip"

router = APIRouter(prefix="/days", tags=["days"])


@router.get("", response_model=DayPage)
def list_day_changes(
    user: CurrentUser, db_session: DatabaseSession, since: Cursor = None
) -> Response:
    return create_page_response(list_changes(db_session, SkiDay, user.id, since))


@router.put("/{day_id}", response_model=DayResponse)
def save_day(
    day_id: UUID, update: DayUpdate, user: LockedUser, db_session: DatabaseSession
) -> Response:
    return create_day_response(service.save_day(db_session, user.id, day_id, update))


@router.delete("/{day_id}", status_code=204)
def delete_day(day_id: UUID, user: LockedUser, db_session: DatabaseSession) -> None:
    service.delete_day(db_session, user.id, day_id)


@router.put("/{day_id}/track", status_code=204)
def upload_track(
    day_id: UUID,
    track: UploadFile,
    user: LockedUser,
    db_session: DatabaseSession,
    services: AppServices,
) -> None:
    day = service.get_day(db_session, user.id, day_id)
    service.save_track(db_session, services.file_store, day, track.file.read())


@router.get(
    "/{day_id}/track", response_class=Response, responses={200: {"content": {TRACK_MEDIA_TYPE: {}}}}
)
def download_track(
    day_id: UUID, user: CurrentUser, db_session: DatabaseSession, services: AppServices
) -> Response:
    day = service.get_day(db_session, user.id, day_id)
    return Response(service.read_track(services.file_store, day), media_type=TRACK_MEDIA_TYPE)
