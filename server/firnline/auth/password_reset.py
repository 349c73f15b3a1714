import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from firnline.auth.models import AuthorizationCode, PasswordResetToken, UserSession
from firnline.auth.passwords import hash_password
from firnline.auth.tokens import hash_token
from firnline.events.publisher import publish_event
from firnline.mail.service import enqueue_mail, render_mail
from firnline.settings import Settings
from firnline.users.models import User

# mails/reset_password.jinja and mails/already_registered.jinja state this duration.
RESET_TOKEN_LIFETIME = timedelta(hours=1)


def send_reset_link(
    db_session: Session, settings: Settings, user: User, template_name: str
) -> None:
    token = secrets.token_urlsafe()
    expires_at = datetime.now(UTC) + RESET_TOKEN_LIFETIME
    db_session.add(
        PasswordResetToken(token_hash=hash_token(token), user_id=user.id, expires_at=expires_at)
    )
    link = f"{settings.public_url}/auth/reset-password?token={token}&ui_locales={user.locale}"
    message = render_mail(settings, template_name, to=user.email, language=user.locale, link=link)
    enqueue_mail(db_session, message)


def reset_password(db_session: Session, user: User, password: str) -> None:
    """Also revokes every token, code and session of `user`, whose row the caller has locked."""
    user.password_hash = hash_password(password)
    for model in (PasswordResetToken, AuthorizationCode, UserSession):
        db_session.execute(delete(model).filter_by(user_id=user.id))
    # Connected devices refetch the profile, get a 401 and sign out.
    publish_event(db_session, user.id, "profile")
