from fastapi import APIRouter

from firnline.auth.authorization import redeem_authorization_code
from firnline.auth.dependencies import CurrentSession, OAuthServer
from firnline.auth.pages import password_reset, registration, sign_in
from firnline.auth.schemas import SessionCreate, SessionResponse
from firnline.auth.sessions import create_session_token
from firnline.dependencies import AppSettings, DatabaseSession
from firnline.pages.routing import static_router
from firnline.users.schemas import ProfileResponse

router = APIRouter(tags=["auth"])
router.include_router(sign_in.router)
router.include_router(registration.router)
router.include_router(password_reset.router)
router.include_router(static_router)


@router.post("/auth/session")
def create_session(
    request: SessionCreate, server: OAuthServer, db_session: DatabaseSession, settings: AppSettings
) -> SessionResponse:
    user = redeem_authorization_code(server, request)
    token = create_session_token(db_session, settings, user.id)
    return SessionResponse(token=token, profile=ProfileResponse.model_validate(user))


@router.delete("/auth/session", status_code=204)
def delete_session(user_session: CurrentSession, db_session: DatabaseSession) -> None:
    db_session.delete(user_session)
