from dataclasses import dataclass
from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse

from firnline.dependencies import AppSettings
from firnline.i18n.languages import negotiate_language
from firnline.i18n.templates import get_template
from firnline.pages.csrf import get_or_create_csrf_token, set_csrf_cookie
from firnline.settings import Settings
from firnline.users.models import Language

APP_URL = "firnline://"


def get_csp_source(uri: str) -> str:
    parts = urlsplit(uri)
    is_web_uri = parts.scheme in ("http", "https")
    return f"{parts.scheme}://{parts.netloc}" if is_web_uri else f"{parts.scheme}:"


def create_security_headers(settings: Settings) -> dict[str, str]:
    """Omits Cross-Origin-Opener-Policy: a sign-in popup reports back through `window.opener`."""
    # Browsers apply form-action to the redirect that follows a form submission too.
    redirect_sources = " ".join(get_csp_source(uri) for uri in settings.auth.redirect_uris)
    return {
        "Content-Security-Policy": (
            "default-src 'self'; base-uri 'none'; frame-ancestors 'none'; "
            f"form-action 'self' {redirect_sources}"
        ),
        "Cache-Control": "no-store",
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
    }


@dataclass(frozen=True)
class PageRenderer:
    request: Request
    settings: AppSettings

    @property
    def language(self) -> Language:
        ui_locales = self.request.query_params.get("ui_locales", "")
        accept_language = self.request.headers.get("Accept-Language", "")
        return negotiate_language(f"{ui_locales} {accept_language}")

    def render_page(
        self, template_name: str, status_code: int = 200, **variables: object
    ) -> HTMLResponse:
        csrf_token = get_or_create_csrf_token(self.request, self.settings)
        html = get_template(f"pages/{template_name}", self.language).render(
            variables,
            query=dict(self.request.query_params),
            csrf_token=csrf_token,
            app_url=APP_URL,
            public_url=self.settings.public_url,
        )
        response = HTMLResponse(html, status_code, create_security_headers(self.settings))
        set_csrf_cookie(response, self.settings, csrf_token)
        return response


Renderer = Annotated[PageRenderer, Depends()]
