from typing import Annotated

from fastapi import Depends, Response

from firnline.auth.jobs import SendResetLinkJob
from firnline.auth.models import PasswordResetToken
from firnline.auth.pages.forms import InvalidLinkError, PasswordField, render_password_form
from firnline.auth.pages.link_request import SubmittedLinkRequest
from firnline.auth.password_reset import reset_password
from firnline.auth.passwords import has_valid_length
from firnline.auth.tokens import lock_token
from firnline.dependencies import DatabaseSession
from firnline.pages.csrf import verify_csrf_token
from firnline.pages.renderer import Renderer
from firnline.pages.routing import create_page_router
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
def submit_reset_request_form(form: SubmittedLinkRequest) -> Response:
    return form.handle_submission(
        lambda email: SendResetLinkJob(email=email),
        form_template="forgot_password.html",
        success_template="reset_link_sent.html",
    )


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
