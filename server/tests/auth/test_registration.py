from datetime import UTC, datetime

import pytest
import time_machine

from firnline.auth.registration import REGISTRATION_TOKEN_LIFETIME
from tests.auth.browser import (
    PASSWORD,
    build_authorize_url,
    get_heading,
    get_link_url,
    get_mail_link,
    get_redirect_parameters,
    sign_in,
    submit_credentials,
    submit_form,
)

EMAIL = "new@example.com"


@pytest.fixture
def request_link(client, deliver_mails):
    def register_and_get_link(url="/auth/register", **fields):
        submit_form(client, url, **{"email": EMAIL} | fields)
        return get_mail_link(deliver_mails()[-1])

    return register_and_get_link


def test_verified_user_signs_in_without_a_display_name(client, request_link):
    submit_form(client, request_link(email=" New@Example.com "), password=PASSWORD)

    profile = sign_in(client, EMAIL)["profile"]

    assert (profile["email"], profile["displayName"]) == (EMAIL, None)


def test_registering_an_address_gives_no_access_before_or_after_its_owner_verifies(
    client, request_link
):
    link = request_link(password="other password")
    assert submit_credentials(client, EMAIL, "other password").status_code == 400

    submit_form(client, link, password=PASSWORD)

    assert submit_credentials(client, EMAIL, "other password").status_code == 400


def test_link_creates_an_account_only_for_the_mailed_address(client, request_link):
    submit_form(client, request_link(), email="other@example.com", password=PASSWORD)

    assert submit_credentials(client, "other@example.com").status_code == 400


def test_mail_and_profile_use_the_language_of_the_page(client, request_link, deliver_mails):
    submit_form(client, request_link("/auth/register?ui_locales=hr"), password=PASSWORD)

    assert deliver_mails()[0].subject == "Potvrdi svoju adresu e-pošte"
    assert sign_in(client, EMAIL)["profile"]["locale"] == "hr"


def test_registration_returns_to_the_pending_authorization_request(client, deliver_mails):
    register_url = get_link_url(client.get(build_authorize_url()), "Create account")
    confirmation_page = submit_form(client, register_url, email=EMAIL)
    submit_form(client, get_mail_link(deliver_mails()[0]), password=PASSWORD)

    sign_in_url = get_link_url(confirmation_page, "Sign in")
    response = submit_form(client, sign_in_url, email=EMAIL, password=PASSWORD)

    assert get_redirect_parameters(response)["state"] == "app-state"


def test_verification_ends_with_a_link_to_the_app(client, request_link):
    page = submit_form(client, request_link(), password=PASSWORD)

    assert get_link_url(page, "Open Firnline") == "firnline://"


def test_get_request_does_not_consume_the_link(client, request_link):
    link = request_link()
    client.get(link)

    assert get_heading(submit_form(client, link, password=PASSWORD)) == "Your account is ready"


def test_verification_consumes_every_link_of_the_address(client, request_link):
    links = [request_link(), request_link()]

    submit_form(client, links[0], password=PASSWORD)

    assert [client.get(link).status_code for link in links] == [410, 410]


def test_expired_link_offers_a_new_one(client, request_link):
    link = request_link()

    with time_machine.travel(datetime.now(UTC) + REGISTRATION_TOKEN_LIFETIME):
        page = submit_form(client, link, password=PASSWORD)

    assert get_link_url(page, "Get a new link") == "/auth/register?ui_locales=en"


@pytest.mark.parametrize("password_length", [7, 129])
def test_invalid_password_length_is_refused_and_keeps_the_link(
    client, request_link, password_length
):
    link = request_link()

    page = submit_form(client, link, password="x" * password_length)

    assert "Use 8 to 128 characters." in page.text
    assert client.get(link).status_code == 200


def test_registered_address_gets_a_reset_link(client, user, deliver_mails):
    submit_form(client, "/auth/register", email=user.email)

    [message] = deliver_mails()

    assert message.subject == "You already have an account"
    assert get_heading(client.get(get_mail_link(message))) == "Choose a new password"
