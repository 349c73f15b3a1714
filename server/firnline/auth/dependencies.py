from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from firnline.auth.models import UserSession
from firnline.auth.oauth import AppAuthorizationServer
from firnline.auth.sessions import UnauthorizedError, authenticate_token
from firnline.dependencies import (
    AppContext,
    AppSettings,
    CurrentAppContext,
    DatabaseSession,
    run_transaction,
)
from firnline.locks import lock_user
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
    user = lock_user(db_session, user_session.user_id)
    if user is None:
        raise UnauthorizedError("The account was deleted during the request")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
# For routes that write: the row lock serializes one user's writes and account deletion.
LockedUser = Annotated[User, Depends(lock_current_user)]


async def fetch_user_id(context: AppContext, token: str) -> UUID:
    return (await run_transaction(context, authenticate_token, context.settings, token)).user_id


async def get_current_user_id(credentials: BearerCredentials, context: CurrentAppContext) -> UUID:
    return await fetch_user_id(context, credentials.credentials)


# Unlike `CurrentUser`, releases its database connection before the next dependency runs.
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


async def create_authorization_server(
    db_session: DatabaseSession, settings: AppSettings
) -> AppAuthorizationServer:
    return AppAuthorizationServer(db_session, settings)


OAuthServer = Annotated[AppAuthorizationServer, Depends(create_authorization_server)]
