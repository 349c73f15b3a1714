from datetime import UTC, datetime

import pytest
import time_machine

from firnline.auth.password_reset import RESET_TOKEN_LIFETIME
from tests.auth.browser import (
    get_heading,
    get_link_url,
    get_mail_link,
    redeem_code,
    request_code,
    submit_credentials,
    submit_form,
)

NEW_PASSWORD = "fresh powder"


@pytest.fixture
def request_link(client, user, deliver_mails):
    def request_reset_and_get_link():
        submit_form(client, "/auth/forgot-password", email=user.email)
        return get_mail_link(deliver_mails()[-1])

    return request_reset_and_get_link


def test_new_password_replaces_the_old_one(client, user, request_link):
    submit_form(client, request_link(), password=NEW_PASSWORD)

    assert submit_credentials(client, user.email, NEW_PASSWORD).status_code == 303
    assert submit_credentials(client, user.email).status_code == 400


def test_reset_revokes_only_the_sessions_of_that_user(client, create_user, user, request_link):
    other_user = create_user()

    submit_form(client, request_link(), password=NEW_PASSWORD)

    assert client.get("/me", headers=user.headers).status_code == 401
    assert client.get("/me", headers=other_user.headers).status_code == 200


def test_reset_revokes_an_unredeemed_code(client, user, request_link):
    code = request_code(client, user.email)

    submit_form(client, request_link(), password=NEW_PASSWORD)

    assert redeem_code(client, code).status_code == 400


def test_reset_consumes_every_link_of_the_user(client, request_link):
    links = [request_link(), request_link()]

    submit_form(client, links[0], password=NEW_PASSWORD)

    assert [client.get(link).status_code for link in links] == [410, 410]


def test_get_request_does_not_consume_the_link(client, request_link):
    link = request_link()
    client.get(link)

    assert get_heading(submit_form(client, link, password=NEW_PASSWORD)) == "Password changed"


def test_expired_link_offers_a_new_one(client, request_link):
    link = request_link()

    with time_machine.travel(datetime.now(UTC) + RESET_TOKEN_LIFETIME):
        page = submit_form(client, link, password=NEW_PASSWORD)

    assert get_link_url(page, "Get a new link") == "/auth/forgot-password?ui_locales=en"


def test_short_password_changes_nothing(client, user, request_link):
    assert submit_form(client, request_link(), password="short").status_code == 400

    assert submit_credentials(client, user.email).status_code == 303


def test_mail_uses_the_locale_of_the_user(client, create_user, deliver_mails):
    submit_form(client, "/auth/forgot-password", email=create_user(locale="it").email)

    assert deliver_mails()[0].subject == "Reimposta la password"


def test_unknown_address_gets_no_mail(client, deliver_mails):
    submit_form(client, "/auth/forgot-password", email="unknown@example.com")

    assert deliver_mails() == []
