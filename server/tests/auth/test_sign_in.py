from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
import time_machine

from firnline.auth.oauth import AUTHORIZATION_CODE_LIFETIME
from firnline.auth.passwords import hash_password
from tests.auth.browser import (
    CODE_CHALLENGE,
    PASSWORD,
    build_authorize_url,
    get_redirect_parameters,
    redeem_code,
    request_code,
    sign_in,
    submit_credentials,
    submit_form,
)

INVALID_AUTHORIZATION_PARAMETERS = [
    {"client_id": "other-app"},
    {"redirect_uri": "https://example.com/callback"},
    {"redirect_uri": ""},
    {"response_type": "token"},
    {"code_challenge_method": "plain"},
    {"code_challenge_method": ""},
    {"code_challenge": "", "code_challenge_method": ""},
]


def test_valid_credentials_redirect_to_the_app_with_the_state(client, user):
    response = submit_credentials(client, user.email)

    assert response.headers["Location"].startswith("firnline://auth/callback?code=")
    assert get_redirect_parameters(response)["state"] == "app-state"


def test_code_is_exchanged_for_a_token_and_the_profile(client, user):
    session = sign_in(client, user.email)

    profile = client.get("/me", headers={"Authorization": f"Bearer {session['token']}"}).json()
    assert session["profile"] == profile
    assert profile["id"] == str(user.id)


def test_email_ignores_case_and_surrounding_spaces(client, user):
    assert submit_credentials(client, f" {user.email.upper()} ").status_code == 303


def test_password_matches_in_either_unicode_normal_form(client, create_user):
    user = create_user(password_hash=hash_password("smu\u010danje!"))

    assert submit_credentials(client, user.email, "smuc\u030canje!").status_code == 303


@pytest.mark.parametrize("password", ["wrong password", "", "null\x00byte", "x" * 5000], ids=len)
def test_wrong_password_shows_an_error_and_keeps_the_email(client, user, password):
    response = submit_credentials(client, user.email, password)

    assert response.status_code == 400
    assert "Wrong email or password." in response.text
    assert f'value="{user.email}"' in response.text


@pytest.mark.parametrize("overrides", INVALID_AUTHORIZATION_PARAMETERS)
def test_invalid_authorization_request_shows_no_form(client, overrides):
    response = client.get(build_authorize_url(**overrides), follow_redirects=False)

    assert response.status_code == 400
    assert "<form" not in response.text


@pytest.mark.parametrize("overrides", INVALID_AUTHORIZATION_PARAMETERS)
def test_invalid_authorization_request_gets_no_code(client, user, overrides):
    url = build_authorize_url(**overrides)

    assert submit_form(client, url, email=user.email, password=PASSWORD).status_code == 400


@pytest.mark.parametrize(
    "overrides",
    [
        {"code": "unknown"},
        {"codeVerifier": ""},
        {"codeVerifier": CODE_CHALLENGE},
        {"redirectUri": "firnline://other"},
    ],
)
def test_mismatched_exchange_is_refused(client, user, overrides):
    response = redeem_code(client, request_code(client, user.email), **overrides)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_grant")


def test_code_expires(client, user):
    code = request_code(client, user.email)

    with time_machine.travel(datetime.now(UTC) + AUTHORIZATION_CODE_LIFETIME):
        assert redeem_code(client, code).status_code == 400


def test_code_is_redeemed_once_under_concurrent_requests(client, user):
    code = request_code(client, user.email)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: redeem_code(client, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_sign_out_revokes_only_the_current_session(client, user):
    other_headers = {"Authorization": f"Bearer {sign_in(client, user.email)['token']}"}

    assert client.delete("/auth/session", headers=user.headers).status_code == 204

    assert client.get("/me", headers=user.headers).status_code == 401
    assert client.get("/me", headers=other_headers).status_code == 200
