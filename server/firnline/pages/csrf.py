"""Double-submit protection: a form must repeat the value of a cookie."""

import hmac
import secrets
from typing import Annotated

from fastapi import Form, Request, Response

from firnline.dependencies import AppSettings
from firnline.errors import ApiError
from firnline.settings import Settings


class CsrfError(ApiError):
    status_code = 403
    code = "csrf_failed"


def uses_https(settings: Settings) -> bool:
    return settings.public_url.startswith("https://")


def get_cookie_name(settings: Settings) -> str:
    """The __Host- prefix stops a sibling domain from setting the cookie. It requires HTTPS."""
    return "__Host-csrf_token" if uses_https(settings) else "csrf_token"


def get_or_create_csrf_token(request: Request, settings: Settings) -> str:
    return request.cookies.get(get_cookie_name(settings)) or secrets.token_urlsafe()


def set_csrf_cookie(response: Response, settings: Settings, csrf_token: str) -> None:
    response.set_cookie(
        get_cookie_name(settings), csrf_token, secure=uses_https(settings), httponly=True
    )


async def verify_csrf_token(
    request: Request, settings: AppSettings, csrf_token: Annotated[str, Form()] = ""
) -> None:
    expected_token = get_or_create_csrf_token(request, settings)
    if not hmac.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise CsrfError("The csrf_token field does not match the cookie")
