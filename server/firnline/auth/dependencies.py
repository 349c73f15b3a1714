from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from firnline.auth.models import UserSession
from firnline.auth.oauth import AppAuthorizationServer
from firnline.auth.sessions import UnauthorizedError, authenticate_token
from firnline.dependencies import AppSettings, DatabaseSession
from firnline.users.models import User

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def get_current_session(
    credentials: BearerCredentials, db_session: DatabaseSession, settings: AppSettings
) -> UserSession:
    return authenticate_token(db_session, settings, credentials.credentials)


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(user_session: CurrentSession) -> User:
    return user_session.user


def lock_current_user(user_session: CurrentSession, db_session: DatabaseSession) -> User:
    user = db_session.get(
        User, user_session.user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise UnauthorizedError("The account was deleted during the request")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
# For routes that write: the row lock serializes one user's writes and account deletion.
LockedUser = Annotated[User, Depends(lock_current_user)]


async def create_authorization_server(
    db_session: DatabaseSession, settings: AppSettings
) -> AppAuthorizationServer:
    return AppAuthorizationServer(db_session, settings)


OAuthServer = Annotated[AppAuthorizationServer, Depends(create_authorization_server)]
