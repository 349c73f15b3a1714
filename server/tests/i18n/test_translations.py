import re

import pytest
from babel.messages.extract import extract_from_dir

from firnline.i18n.languages import DEFAULT_LANGUAGE, LANGUAGES
from firnline.i18n.templates import TEMPLATE_DIRECTORY, read_catalog
from tests.auth.browser import build_authorize_url, get_heading

TRANSLATED_LANGUAGES = [language for language in LANGUAGES if language != DEFAULT_LANGUAGE]


def find_placeholders(text):
    return sorted(re.findall(r"%(?:\(\w+\))?.?", text))


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_catalog_translates_exactly_the_messages_of_the_templates(language):
    extracted = extract_from_dir(
        TEMPLATE_DIRECTORY, [("**", "jinja2")], {"**": {"silent": "false"}}
    )
    expected_keys = {(context, message_id) for _, _, message_id, _, context in extracted}

    translated_keys = {
        (message.context, message.id)
        for message in read_catalog(language)
        if message.id and message.string and not message.fuzzy
    }

    assert translated_keys == expected_keys


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_translations_keep_the_placeholders(language):
    _header, *messages = read_catalog(language)

    for message in messages:
        assert find_placeholders(message.string) == find_placeholders(message.id), message.id


@pytest.mark.parametrize(
    ("ui_locales", "accept_language", "expected_heading"),
    [
        ("hr", "de", "Prijava"),
        ("es fr-CA", "", "Connexion"),
        ("", "es,de-AT;q=0.9,en;q=0.8", "Anmelden"),
        ("ja", "*", "Sign in"),
    ],
)
def test_page_uses_the_first_supported_language(
    client, ui_locales, accept_language, expected_heading
):
    url = build_authorize_url(ui_locales=ui_locales)

    page = client.get(url, headers={"Accept-Language": accept_language})

    assert get_heading(page) == expected_heading
