"""Loads the Jinja templates of pages and mails with the translations of one language."""

from functools import cache, partial
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path

from babel.dates import format_timedelta
from babel.messages import Catalog
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from jinja2 import Environment, FileSystemLoader, StrictUndefined, Template, select_autoescape

from firnline.i18n.languages import DEFAULT_LANGUAGE
from firnline.users.models import Language

CATALOG_DIRECTORY = Path(__file__).parent / "catalogs"
TEMPLATE_DIRECTORY = Path(__file__).parent.parent / "templates"


def read_catalog(language: Language) -> Catalog:
    with (CATALOG_DIRECTORY / language / "LC_MESSAGES/messages.po").open("rb") as po_file:
        return read_po(po_file)


def load_translations(language: Language) -> NullTranslations:
    """Compiles the catalog in memory, so a deployment needs no build step."""
    if language == DEFAULT_LANGUAGE:
        return NullTranslations()
    mo_file = BytesIO()
    write_mo(mo_file, read_catalog(language))
    mo_file.seek(0)
    return GNUTranslations(mo_file)


@cache
def get_environment(language: Language) -> Environment:
    environment = Environment(
        loader=FileSystemLoader(TEMPLATE_DIRECTORY),
        extensions=["jinja2.ext.i18n"],
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    # The i18n extension adds this method at run time.
    environment.install_gettext_translations(  # type: ignore[attr-defined]
        load_translations(language), newstyle=True
    )
    environment.globals["language"] = language
    environment.filters["format_timedelta"] = partial(format_timedelta, locale=language)
    return environment


def get_template(template_name: str, language: Language) -> Template:
    return get_environment(language).get_template(template_name)
