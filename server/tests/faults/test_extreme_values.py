"""Replaces each value of a valid request in turn, which schema-based generation rarely reaches."""

import json
from urllib.parse import parse_qsl, urlencode, urlsplit
from uuid import uuid4

import pytest

from firnline.auth.settings import APP_REDIRECT_URI
from tests.auth.browser import (
    CODE_VERIFIER,
    PASSWORD,
    build_authorize_url,
    get_password_hash,
    request_code,
    submit_form,
)
from tests.days.factories import build_full_day
from tests.friends.actions import add_friend
from tests.planned_routes.factories import build_route

PLACEHOLDER = "<placeholder>"
JSON_LITERALS = {
    "lone surrogate": r'"ab\ud83dcd"',
    "NUL": r'"ab\u0000cd"',
    "NaN": "NaN",
    "largest float": "1.7e308",
    "integer above the float range": str(10**400),
}
VALID_BODIES = {
    "PUT /me": {"displayName": "Skier", "weightKg": 70, "units": "metric", "locale": "en"},
    "PUT /days/{id}": build_full_day(run_count=1),
    "PUT /planned-routes/{id}": build_route(1),
    "POST /invitations": {"email": "invited@example.com"},
    "POST /me/purchases": {"store": "google", "purchaseToken": "token"},
}
VALID_URLS = [
    build_authorize_url(login_hint="skier", ui_locales="en", scope=""),
    "/auth/register?login_hint=skier",
    "/auth/verify?token=token",
    "/auth/reset-password?token=token",
    "/areas?query=example&lat=46&lon=14",
    "/days?since=0",
]
# Percent-encoded: NUL, a lone surrogate and a line break.
QUERY_VALUES = ["a%00b", "a%ED%A0%BDb", "a%0D%0Ab", "nan", "1e999", "5e-324", str(2**64)]


def insert_placeholders(value):
    """Yields one copy of `value` per scalar in it, with PLACEHOLDER in place of that scalar."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in insert_placeholders(child))
    elif isinstance(value, list):
        for index, child in enumerate(value):
            for variant in insert_placeholders(child):
                yield [*value[:index], variant, *value[index + 1 :]]
    else:
        yield PLACEHOLDER


def send_variants(client, user, operation, body, literal):
    method, path = operation.split()
    return [
        client.request(
            method,
            path.format(id=uuid4()),
            headers=user.headers | {"Content-Type": "application/json"},
            content=json.dumps(variant).replace(json.dumps(PLACEHOLDER), literal),
        ).status_code
        for variant in insert_placeholders(body)
    ]


def list_url_variants(url, encoded_value):
    parts = urlsplit(url)
    parameters = dict(parse_qsl(parts.query, keep_blank_values=True))
    return [
        f"{parts.path}?{urlencode(variant, safe='<>')}".replace(PLACEHOLDER, encoded_value)
        for variant in insert_placeholders(parameters)
    ]


@pytest.fixture(params=JSON_LITERALS.values(), ids=list(JSON_LITERALS))
def literal(request):
    return request.param


@pytest.mark.parametrize("operation", VALID_BODIES)
def test_body_value_is_refused_or_stays_readable(client, create_user, user, operation, literal):
    friend = create_user()
    add_friend(client, user, friend)

    status_codes = send_variants(client, user, operation, VALID_BODIES[operation], literal)

    assert set(status_codes) <= {200, 422}
    for path in ("/me", "/me/entitlement", "/days", "/planned-routes", "/invitations"):
        assert client.get(path, headers=user.headers).status_code == 200
    assert client.get(f"/friends/{user.id}/stats", headers=friend.headers).status_code == 200


def test_code_exchange_value_is_refused(client, create_user, literal):
    user = create_user(password_hash=get_password_hash())
    code = request_code(client, user.email)
    body = {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": APP_REDIRECT_URI}

    status_codes = send_variants(client, user, "POST /auth/session", body, literal)

    assert set(status_codes) <= {400, 422}


@pytest.mark.parametrize("encoded_value", QUERY_VALUES)
def test_query_value_causes_no_server_error(client, user, encoded_value):
    for valid_url in VALID_URLS:
        for url in list_url_variants(valid_url, encoded_value):
            assert client.get(url, headers=user.headers).status_code < 500, url


@pytest.mark.parametrize("encoded_value", QUERY_VALUES[:3])
def test_sign_in_parameter_causes_no_server_error(client, create_user, encoded_value):
    email = create_user(password_hash=get_password_hash()).email

    for url in list_url_variants(build_authorize_url(), encoded_value):
        assert submit_form(client, url, email=email, password=PASSWORD).status_code < 500, url
