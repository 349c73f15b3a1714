from typing import Annotated

from fastapi import Depends, Response

from firnline.auth.jobs import SendRegistrationLinkJob
from firnline.auth.models import RegistrationToken
from firnline.auth.pages.forms import InvalidLinkError, PasswordField, render_password_form
from firnline.auth.pages.link_request import SubmittedLinkRequest
from firnline.auth.passwords import has_valid_length
from firnline.auth.registration import create_account
from firnline.auth.tokens import lock_token
from firnline.dependencies import DatabaseSession
from firnline.pages.csrf import verify_csrf_token
from firnline.pages.renderer import Renderer
from firnline.pages.routing import create_page_router

router = create_page_router("/auth")


def get_verified_email(db_session: DatabaseSession, token: str = "") -> str:
    registration_token = lock_token(db_session, RegistrationToken, token)
    if registration_token is None:
        raise InvalidLinkError(renewal_path="/auth/register")
    return registration_token.email


VerifiedEmail = Annotated[str, Depends(get_verified_email)]


@router.get("/register")
def show_registration_form(renderer: Renderer, login_hint: str = "") -> Response:
    return renderer.render_page("register.html", email=login_hint, has_error=False)


@router.post("/register", dependencies=[Depends(verify_csrf_token)])
def submit_registration_form(form: SubmittedLinkRequest) -> Response:
    return form.handle_submission(
        lambda email: SendRegistrationLinkJob(email=email, language=form.renderer.language),
        form_template="register.html",
        success_template="link_sent.html",
    )


@router.get("/verify")
def show_verification_form(email: VerifiedEmail, renderer: Renderer) -> Response:
    return render_password_form(renderer, "verify.html", email)


@router.post("/verify", dependencies=[Depends(verify_csrf_token)])
def submit_verification_form(
    email: VerifiedEmail,
    renderer: Renderer,
    db_session: DatabaseSession,
    password: PasswordField = "",
) -> Response:
    if not has_valid_length(password):
        return render_password_form(renderer, "verify.html", email, has_error=True)
    create_account(db_session, email, password, renderer.language)
    return renderer.render_page("account_created.html")
