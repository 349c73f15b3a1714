"""A session token is a JWT that names a `UserSession` row. Deleting the row revokes it."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import update
from sqlalchemy.orm import Session

from firnline.auth.models import UserSession
from firnline.errors import ApiError
from firnline.locks import lock_user
from firnline.settings import Settings

# Longer than the gap between two ski seasons.
SESSION_LIFETIME = timedelta(days=400)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
JWT_ALGORITHM = "HS256"
JWT_AUDIENCE = "firnline:session"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.headers = {"WWW-Authenticate": "Bearer"}


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def create_session_token(db_session: Session, settings: Settings, user_id: UUID) -> str:
    user_session = UserSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    db_session.add(user_session)
    db_session.flush()
    claims = {"sid": str(user_session.id), "aud": JWT_AUDIENCE}
    return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)


def authenticate_token(db_session: Session, settings: Settings, token: str) -> UserSession:
    """Returns the session that `token` names and extends its expiry."""
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), [JWT_ALGORITHM], audience=JWT_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid") from error

    now = datetime.now(UTC)
    user_session = db_session.get(UserSession, UUID(claims["sid"]))
    if user_session is None or user_session.expires_at <= now:
        raise UnauthorizedError("The session is expired or revoked")
    if user_session.expires_at < now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
        lock_user(db_session, user_session.user_id)
        db_session.execute(
            update(UserSession)
            .where(UserSession.id == user_session.id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
    return user_session
