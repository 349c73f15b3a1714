"""The steps of sign-in: validate the app's request, issue a code, redeem the code."""

from collections.abc import Mapping

from authlib.oauth2 import OAuth2Error
from authlib.oauth2.rfc6749 import AuthorizationEndpointMixin
from fastapi import Response

from firnline.auth.oauth import APP_CLIENT_ID, AppAuthorizationServer, AppClient, AppGrant
from firnline.auth.schemas import SessionCreate
from firnline.errors import ApiError
from firnline.users.models import User

ConsentGrant = AuthorizationEndpointMixin[AppClient, User]


class InvalidAuthorizationRequestError(ApiError):
    status_code = 400
    code = "invalid_request"


class InvalidGrantError(ApiError):
    status_code = 400
    code = "invalid_grant"


def validate_authorization_request(
    server: AppAuthorizationServer, parameters: Mapping[str, str]
) -> ConsentGrant:
    try:
        return server.get_consent_grant(parameters)
    except OAuth2Error as error:
        raise InvalidAuthorizationRequestError(error.get_error_description()) from error


def issue_authorization_code(
    server: AppAuthorizationServer, grant: ConsentGrant, user: User
) -> Response:
    """Returns the redirect that carries the code to the app."""
    return server.create_authorization_response(grant.request, user, grant)


def redeem_authorization_code(server: AppAuthorizationServer, request: SessionCreate) -> User:
    parameters = {"grant_type": AppGrant.GRANT_TYPE, "client_id": APP_CLIENT_ID}
    oauth_request = server.create_oauth2_request(parameters | request.model_dump())
    try:
        server.get_token_grant(oauth_request).validate_token_request()
    except OAuth2Error as error:
        raise InvalidGrantError(error.get_error_description()) from error
    server.db_session.delete(oauth_request.authorization_code)
    return server.db_session.get_one(User, oauth_request.authorization_code.user_id)
