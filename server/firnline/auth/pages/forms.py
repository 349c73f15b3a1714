from typing import Annotated

from fastapi import Form
from fastapi.responses import HTMLResponse

from firnline.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from firnline.errors import ApiError
from firnline.pages.renderer import PageRenderer
from firnline.schemas import SingleLineText

EmailField = Annotated[SingleLineText, Form()]
PasswordField = Annotated[str, Form()]


class InvalidLinkError(ApiError):
    status_code = 410
    code = "invalid_link"

    def __init__(self, renewal_path: str) -> None:
        """`renewal_path` is the page that sends a new link."""
        super().__init__("The token is unknown, expired or consumed")
        self.renewal_path = renewal_path


def render_password_form(
    renderer: PageRenderer, template_name: str, email: str, has_error: bool = False
) -> HTMLResponse:
    return renderer.render_page(
        template_name,
        400 if has_error else 200,
        email=email,
        has_error=has_error,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )
