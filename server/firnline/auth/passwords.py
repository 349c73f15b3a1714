import unicodedata

from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.orm import Session

from firnline.users.models import User
from firnline.users.service import find_user_by_email

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
PASSWORD_CONTEXT = CryptContext(schemes=["argon2"])


def has_valid_length(password: str) -> bool:
    return MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send "č" as one code point or two."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(normalize_password(password))


def authenticate_user(db_session: Session, email: str, password: str) -> User | None:
    """Takes the same time for an unknown `email` as for a wrong `password`."""
    if not has_valid_length(password):
        return None
    user = find_user_by_email(db_session, email)
    if user is None:
        PASSWORD_CONTEXT.dummy_verify()
        return None
    if not PASSWORD_CONTEXT.verify(normalize_password(password), user.password_hash):
        return None
    # Detects a password reset or deletion during the verification, and delays a later one.
    return db_session.scalar(
        select(User)
        .filter_by(id=user.id, password_hash=user.password_hash)
        .with_for_update(read=True)
    )
