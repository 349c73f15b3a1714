from fastapi import APIRouter

from firnline.auth.dependencies import CurrentUser, LockedUser
from firnline.dependencies import AppSettings, DatabaseSession
from firnline.users import deletion, service
from firnline.users.schemas import ProfileResponse, ProfileUpdate

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
def get_profile(user: CurrentUser) -> ProfileResponse:
    return ProfileResponse.model_validate(user)


@router.put("")
def update_profile(
    update: ProfileUpdate, user: LockedUser, db_session: DatabaseSession
) -> ProfileResponse:
    service.update_profile(db_session, user, update)
    return ProfileResponse.model_validate(user)


@router.delete("", status_code=204)
def delete_account(user: LockedUser, db_session: DatabaseSession, settings: AppSettings) -> None:
    deletion.delete_account(db_session, settings, user)
