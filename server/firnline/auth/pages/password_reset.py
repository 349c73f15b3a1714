from typing import Annotated

from email_validator import EmailNotValidError
from fastapi import Depends, Response

from firnline.auth.jobs import SendResetLinkJob
from firnline.auth.models import PasswordResetToken
from firnline.auth.pages.forms import (
    EmailField,
    InvalidLinkError,
    PasswordField,
    count_account_mail,
    render_password_form,
)
from firnline.auth.password_reset import reset_password
from firnline.auth.passwords import has_valid_length
from firnline.auth.tokens import lock_token
from firnline.dependencies import DatabaseSession
from firnline.jobs.outbox import enqueue_job
from firnline.mail.addresses import parse_email
from firnline.pages.csrf import verify_csrf_token
from firnline.pages.renderer import Renderer
from firnline.pages.routing import create_page_router
from firnline.rate_limits.dependencies import ClientIp, RequestRateLimiter
from firnline.users.models import User

router = create_page_router("/auth")


def get_token_owner(db_session: DatabaseSession, token: str = "") -> User:
    reset_token = lock_token(db_session, PasswordResetToken, token)
    if reset_token is None:
        raise InvalidLinkError(renewal_path="/auth/forgot-password")
    return reset_token.user


TokenOwner = Annotated[User, Depends(get_token_owner)]


@router.get("/forgot-password")
def show_reset_request_form(renderer: Renderer, login_hint: str = "") -> Response:
    return renderer.render_page("forgot_password.html", email=login_hint, has_error=False)


@router.post("/forgot-password", dependencies=[Depends(verify_csrf_token)])
def submit_reset_request_form(
    renderer: Renderer,
    db_session: DatabaseSession,
    limiter: RequestRateLimiter,
    client_ip: ClientIp,
    email: EmailField = "",
) -> Response:
    try:
        email = parse_email(email)
    except EmailNotValidError:
        return renderer.render_page("forgot_password.html", 400, email=email, has_error=True)
    count_account_mail(limiter, client_ip, email)
    enqueue_job(db_session, SendResetLinkJob(email=email))
    return renderer.render_page("link_sent.html", email=email, is_registration=False)


@router.get("/reset-password")
def show_reset_form(user: TokenOwner, renderer: Renderer) -> Response:
    return render_password_form(renderer, "reset_password.html", user.email)


@router.post("/reset-password", dependencies=[Depends(verify_csrf_token)])
def submit_reset_form(
    user: TokenOwner, renderer: Renderer, db_session: DatabaseSession, password: PasswordField = ""
) -> Response:
    if not has_valid_length(password):
        return render_password_form(renderer, "reset_password.html", user.email, has_error=True)
    reset_password(db_session, user, password)
    return renderer.render_page("password_changed.html")
