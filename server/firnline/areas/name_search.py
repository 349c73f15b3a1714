from sqlalchemy import ColumnElement, false, func, select
from sqlalchemy.orm import Session

from firnline.areas.models import SkiArea
from firnline.areas.names import normalize_search_text

# Admits one typo in a word of five letters.
MIN_WORD_SIMILARITY = 0.35
MIN_FUZZY_QUERY_LENGTH = 4
# So many names contain these words that they would outweigh the distinctive part of a query.
STOP_WORDS = frozenset(
    ("area", "center", "centre", "mountain", "resort", "ski", "skigebiet", "skilift", "skilifte")
)

RelevanceOrder = tuple[ColumnElement[bool], ColumnElement[float]]


def remove_stop_words(text: str) -> str:
    return " ".join(word for word in text.split() if word not in STOP_WORDS) or text


def prepare_name_search(
    db_session: Session, query: str
) -> tuple[ColumnElement[bool], RelevanceOrder]:
    """Returns the WHERE and ORDER BY clauses, and sets this transaction's threshold for `%>`."""
    set_threshold = func.set_config(
        "pg_trgm.word_similarity_threshold", str(MIN_WORD_SIMILARITY), True
    )
    full_text, _ = db_session.execute(select(normalize_search_text(query), set_threshold)).one()
    keywords = remove_stop_words(full_text)

    condition = SkiArea.search_text.contains(keywords) if keywords else false()
    if len(keywords) >= MIN_FUZZY_QUERY_LENGTH:
        condition |= SkiArea.search_text.bool_op("%>")(keywords)
    starts_word = (" " + SkiArea.search_text).contains(f" {full_text}")
    similarity = func.word_similarity(keywords, SkiArea.search_text)
    return condition, (starts_word.desc(), similarity.desc())
