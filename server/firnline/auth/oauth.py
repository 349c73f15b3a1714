"""Authlib's authorization code grant with PKCE, for the app as the only client."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from authlib.oauth2.rfc6749 import (
    AuthorizationCodeGrant,
    AuthorizationServer,
    ClientMixin,
    OAuth2Request,
)
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from authlib.oauth2.rfc7636 import CodeChallenge
from fastapi.responses import JSONResponse, Response
from sqlalchemy.orm import Session

from firnline.auth.models import AuthorizationCode
from firnline.auth.tokens import hash_token, lock_token
from firnline.settings import Settings
from firnline.users.models import User

APP_CLIENT_ID = "firnline-app"
AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppClient(ClientMixin):
    """A public client: it has no secret and no scopes."""

    redirect_uris: list[str]

    def get_client_id(self) -> str:
        return APP_CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in self.redirect_uris

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == AppGrant.GRANT_TYPE


class AppRequest(OAuth2Request[AppClient, User]):
    def __init__(self, uri: str, parameters: Mapping[str, str]) -> None:
        super().__init__("POST", uri)
        self.payload = BasicOAuth2Payload(parameters)

    @property
    def form(self) -> Mapping[str, str]:
        return self.payload.data


class S256CodeChallenge(CodeChallenge):
    """Refuses the `plain` method, which Authlib accepts by default."""

    SUPPORTED_CODE_CHALLENGE_METHOD = ["S256"]  # noqa: RUF012

    def get_authorization_code_challenge_method(self, authorization_code: AuthorizationCode) -> str:
        return "S256"


class AppGrant(AuthorizationCodeGrant[AppClient, User, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012

    server: "AppAuthorizationServer"

    def save_authorization_code(self, code: str, request: OAuth2Request[AppClient, User]) -> None:
        self.server.db_session.add(
            AuthorizationCode(
                token_hash=hash_token(code),
                user_id=request.user.id,
                redirect_uri=request.payload.redirect_uri,
                code_challenge=request.payload.data["code_challenge"],
                expires_at=datetime.now(UTC) + AUTHORIZATION_CODE_LIFETIME,
            )
        )

    def query_authorization_code(self, code: str, client: AppClient) -> AuthorizationCode | None:
        return lock_token(self.server.db_session, AuthorizationCode, code)


class AppAuthorizationServer(AuthorizationServer[AppClient, User, Response]):
    """Authlib has no server integration for FastAPI. One instance serves one request."""

    # Reports an invalid request before the user types a password.
    defer_anonymous_errors = False

    def __init__(self, db_session: Session, settings: Settings) -> None:
        super().__init__()
        self.db_session = db_session
        self.settings = settings
        self.register_grant(AppGrant, [S256CodeChallenge()])

    def query_client(self, client_id: str) -> AppClient | None:
        return AppClient(self.settings.auth.redirect_uris) if client_id == APP_CLIENT_ID else None

    def create_oauth2_request(self, request: Mapping[str, str]) -> AppRequest:
        return AppRequest(self.settings.public_url, request)

    def handle_response(
        self, status: int | None, body: object, headers: list[tuple[str, str]]
    ) -> Response:
        return JSONResponse(body, status or 200, dict(headers))

    def send_signal(self, name: str, *args: object, **kwargs: object) -> None:
        """Authlib requires this hook. Nothing subscribes to its signals."""
