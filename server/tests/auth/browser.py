"""Drives the server's pages as a browser and the app do."""

import html
import re
from functools import cache
from urllib.parse import parse_qsl, urlencode, urlsplit

from firnline.auth.passwords import hash_password
from firnline.auth.settings import APP_REDIRECT_URI

PASSWORD = "first tracks"
# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def build_authorize_url(**overrides):
    parameters = {
        "response_type": "code",
        "client_id": "firnline-app",
        "redirect_uri": APP_REDIRECT_URI,
        "state": "app-state",
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
    }
    return f"/auth/authorize?{urlencode(parameters | overrides)}"


def get_heading(response):
    return html.unescape(re.search(r"<h1>(.*?)</h1>", response.text, re.DOTALL)[1]).strip()


def get_link_url(response, label):
    return html.unescape(re.search(rf'href="([^"]*)">{re.escape(label)}</a>', response.text)[1])


def get_mail_link(message):
    return re.search(r"https://\S+", message.text)[0]


def get_csrf_token(response):
    return re.search(r'name="csrf_token" value="([^"]+)"', response.text)[1]


def get_redirect_parameters(response):
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


def submit_form(client, url, **fields):
    fields["csrf_token"] = get_csrf_token(client.get("/auth/register"))
    return client.post(url, data=fields, follow_redirects=False)


def submit_credentials(client, email, password=PASSWORD):
    return submit_form(client, build_authorize_url(), email=email, password=password)


def request_code(client, email, password=PASSWORD):
    return get_redirect_parameters(submit_credentials(client, email, password))["code"]


def redeem_code(client, code, /, **overrides):
    body = {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": APP_REDIRECT_URI}
    return client.post("/auth/session", json=body | overrides)


def sign_in(client, email, password=PASSWORD):
    return redeem_code(client, request_code(client, email, password)).json()
