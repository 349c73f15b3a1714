"""Test logins, and a route that gives scripts and end-to-end tests a session without the form."""

from functools import cache
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from firnline.auth.passwords import hash_password
from firnline.auth.sessions import create_session_token
from firnline.dependencies import AppSettings, DatabaseSession
from firnline.mail.addresses import normalize_email
from firnline.schemas import ApiModel
from firnline.users.models import User
from firnline.users.service import find_user_by_email

TEST_PASSWORD = "firnline-dev"

router = APIRouter()


class LoginRequest(ApiModel):
    email: str
    display_name: str | None


class LoginResponse(ApiModel):
    user_id: UUID
    password: str
    token: str


@cache
def get_password_hash() -> str:
    return hash_password(TEST_PASSWORD)


def get_or_create_user(db_session: Session, email: str, display_name: str | None) -> User:
    user = find_user_by_email(db_session, email)
    if user is None:
        user = User(email=email, display_name=display_name, password_hash=get_password_hash())
        db_session.add(user)
        db_session.flush()
    return user


@router.post("/logins")
def create_login(
    request: LoginRequest, db_session: DatabaseSession, settings: AppSettings
) -> LoginResponse:
    user = get_or_create_user(db_session, normalize_email(request.email), request.display_name)
    token = create_session_token(db_session, settings, user.id)
    return LoginResponse(user_id=user.id, password=TEST_PASSWORD, token=token)
