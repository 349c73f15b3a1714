import re

import pytest
from fastapi.testclient import TestClient

from dev.server.database import derive_database_url
from firnline.main import create_app
from tests.auth.browser import (
    build_authorize_url,
    get_csrf_token,
    get_heading,
    get_password_hash,
    submit_form,
)

LINK_REQUEST_URLS = ["/auth/register", "/auth/forgot-password"]
EMAIL_FORM_URLS = [pytest.param(build_authorize_url(), id="/auth/authorize"), *LINK_REQUEST_URLS]
FORM_URLS = [*EMAIL_FORM_URLS, "/auth/verify", "/auth/reset-password"]


@pytest.mark.parametrize("url", FORM_URLS)
def test_form_without_csrf_token_and_cookie_is_refused(client, url):
    page = client.post(url, data={"email": "skier@example.com"})

    assert (page.status_code, get_heading(page)) == (403, "This page has expired")


def test_csrf_token_of_another_browser_is_refused(client):
    csrf_token = get_csrf_token(client.get("/auth/register"))
    client.cookies.clear()
    client.get("/auth/register")

    assert client.post("/auth/register", data={"csrf_token": csrf_token}).status_code == 403


@pytest.mark.parametrize("url", EMAIL_FORM_URLS)
def test_page_does_not_reveal_whether_an_address_is_registered(client, create_user, url):
    fields = {"email": "skier@example.com", "password": "wrong password"}
    expected_page = submit_form(client, url, **fields)
    create_user(email=fields["email"], password_hash=get_password_hash())

    page = submit_form(client, url, **fields)

    assert (page.status_code, page.text) == (expected_page.status_code, expected_page.text)


@pytest.mark.parametrize("url", LINK_REQUEST_URLS)
@pytest.mark.parametrize("email", ["", "skier@example", "a@example.com, b@example.com"])
def test_invalid_address_shows_an_error(client, url, email):
    assert "Enter an email address" in submit_form(client, url, email=email).text


@pytest.mark.parametrize("url", EMAIL_FORM_URLS)
def test_typed_markup_stays_text(client, url):
    page = submit_form(client, url, email='"><b>')

    assert 'value="&#34;&gt;&lt;b&gt;"' in page.text
    assert "<b>" not in page.text


@pytest.mark.parametrize("url", EMAIL_FORM_URLS)
def test_control_character_gives_an_error_page(client, url):
    assert get_heading(submit_form(client, url, email="a\x00b")) == "Something went wrong"


@pytest.mark.parametrize("url", LINK_REQUEST_URLS)
def test_confirmation_shows_the_address(client, url):
    page = submit_form(client, url, email="Ski&Co@example.com")

    assert "<strong>ski&amp;co@example.com</strong>" in page.text


def test_page_cannot_be_framed(client):
    assert (
        "frame-ancestors 'none'" in client.get("/auth/register").headers["Content-Security-Policy"]
    )


def test_headers_let_a_popup_return_to_each_redirect_uri(client, settings):
    settings.auth.redirect_uris.append("https://example.com:8081/callback.html")

    headers = client.get(build_authorize_url()).headers

    expected_directive = "form-action 'self' firnline: https://example.com:8081"
    assert headers["Content-Security-Policy"].endswith(expected_directive)
    assert "Cross-Origin-Opener-Policy" not in headers


def test_static_files_of_a_page_are_served(client):
    paths = re.findall(r'"(/static/[^"#]+)', client.get(build_authorize_url()).text)

    assert {client.get(path).status_code for path in paths} == {200}


def test_database_outage_gives_an_error_page(settings, services):
    database_url = derive_database_url("missing")
    app = create_app(settings.model_copy(update={"database_url": database_url}), services)

    page = TestClient(app).get("/auth/verify")

    assert (page.status_code, get_heading(page)) == (503, "Something went wrong")
