import re
import unicodedata

from sqlalchemy import ColumnElement, String, func

# OpenSkiData joins the variants of a name with ", ". A comma inside parentheses is part of one.
VARIANT_SEPARATOR = re.compile(r", (?![^(]*\))")


def is_latin_script(text: str) -> bool:
    letters = filter(str.isalpha, text)
    return all(unicodedata.name(letter, "").startswith(("LATIN", "MODIFIER")) for letter in letters)


def select_display_name(joined_variants: str | None) -> str | None:
    """Returns the first variant in Latin script, which the app's languages use, else the first."""
    stripped_variants = map(str.strip, VARIANT_SEPARATOR.split(joined_variants or ""))
    variants = [variant for variant in stripped_variants if variant]
    return next(filter(is_latin_script, variants), variants[0]) if variants else None


def normalize_ref(ref: str | None) -> str | None:
    """Writes the numbers of a shared section, such as "6 / 3b" or "6;3b", as "6, 3b"."""
    numbers = dict.fromkeys(map(str.strip, re.split(r"[,;/]", ref or "")))
    return ", ".join(filter(None, numbers)) or None


def is_ref(name: str) -> bool:
    """Mappers sometimes enter a piste's number, such as "13" or "8 / 10a", as its name."""
    return re.fullmatch(r"\d{1,3}[a-z]?(, \d{1,3}[a-z]?)*", normalize_ref(name) or "") is not None


def normalize_search_text(text: str) -> ColumnElement[str]:
    """Returns an SQL expression for `text` without case, diacritics or punctuation."""
    words = re.findall(r"[^\W_]+", unicodedata.normalize("NFKC", text).replace("İ", "i").casefold())
    return func.unaccent(" ".join(words), type_=String)
