"""Lookup of single-use tokens. Only their hashes are stored."""

import hashlib
from datetime import UTC, datetime
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from firnline.auth.models import SingleUseToken

TokenT = TypeVar("TokenT", bound=SingleUseToken)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def lock_token(db_session: Session, token_type: type[TokenT], token: str) -> TokenT | None:
    """Returns the unexpired row of `token`. The lock lets only one transaction consume it."""
    query = (
        select(token_type)
        .where(token_type.token_hash == hash_token(token))
        .where(token_type.expires_at > datetime.now(UTC))
    )
    unlocked_token = db_session.scalar(query)
    if unlocked_token is None:
        return None
    unlocked_token.lock_owner(db_session)
    return db_session.scalar(query.with_for_update())
