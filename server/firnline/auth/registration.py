"""An account is created only by whoever opens the mailed link, with the password chosen there.

No unverified account exists, so registering another person's address gives no access to it.
"""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firnline.auth.models import RegistrationToken
from firnline.auth.password_reset import send_reset_link
from firnline.auth.passwords import hash_password
from firnline.auth.tokens import hash_token
from firnline.mail.service import enqueue_mail, render_mail
from firnline.settings import Settings
from firnline.users.models import Language, User
from firnline.users.service import find_user_by_email

# mails/verify_email.jinja states this duration.
REGISTRATION_TOKEN_LIFETIME = timedelta(hours=24)


def send_registration_link(
    db_session: Session, settings: Settings, email: str, language: Language
) -> None:
    user = find_user_by_email(db_session, email)
    if user is not None:
        send_reset_link(db_session, settings, user, "already_registered.jinja")
        return

    token = secrets.token_urlsafe()
    expires_at = datetime.now(UTC) + REGISTRATION_TOKEN_LIFETIME
    db_session.add(
        RegistrationToken(token_hash=hash_token(token), email=email, expires_at=expires_at)
    )
    link = f"{settings.public_url}/auth/verify?token={token}&ui_locales={language}"
    message = render_mail(settings, "verify_email.jinja", to=email, language=language, link=link)
    enqueue_mail(db_session, message)


def create_account(db_session: Session, email: str, password: str, language: Language) -> None:
    """Consumes every registration token of `email`."""
    db_session.execute(
        insert(User)
        .values(email=email, password_hash=hash_password(password), locale=language)
        .on_conflict_do_nothing()
    )
    db_session.execute(delete(RegistrationToken).filter_by(email=email))
