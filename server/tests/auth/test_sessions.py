from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from firnline.auth.sessions import SESSION_LIFETIME


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_request_without_a_valid_token_is_unauthorized(client, headers):
    response = client.get("/me", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_unused_session_expires(client, user):
    with time_machine.travel(datetime.now(UTC) + SESSION_LIFETIME):
        assert client.get("/me", headers=user.headers).status_code == 401


def test_use_extends_the_session(client, user):
    initial_expiry = datetime.now(UTC) + SESSION_LIFETIME
    with time_machine.travel(initial_expiry - timedelta(days=1)):
        client.get("/me", headers=user.headers)

    with time_machine.travel(initial_expiry + timedelta(days=1)):
        assert client.get("/me", headers=user.headers).status_code == 200
