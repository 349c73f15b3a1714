import re
from typing import get_args

from firnline.users.models import Language

DEFAULT_LANGUAGE: Language = "en"
LANGUAGES: tuple[Language, ...] = get_args(Language)


def negotiate_language(language_tags: str) -> Language:
    """Returns the first supported language of a `ui_locales` or Accept-Language value."""
    for language_tag in re.split(r"[\s,;]+", language_tags.lower()):
        for language in LANGUAGES:
            if language_tag.partition("-")[0] == language:
                return language
    return DEFAULT_LANGUAGE
