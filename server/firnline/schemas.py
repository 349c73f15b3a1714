"""Base model and field types of the JSON API."""

from datetime import UTC, datetime, timedelta
from typing import Annotated

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
# 2200-01-01T00:00:00Z
MAX_TIMESTAMP_MS = 7_258_118_400_000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        # Pydantic refuses lone surrogates, which UTF-8 cannot encode, only in constrained strings.
        str_min_length=0,
    )


def parse_timestamp(value: object) -> datetime:
    if isinstance(value, datetime):
        return value
    if type(value) is not int or not 0 <= value <= MAX_TIMESTAMP_MS:
        raise ValueError(f"expected integer Unix milliseconds in [0, {MAX_TIMESTAMP_MS}]")
    return UNIX_EPOCH + timedelta(milliseconds=value)


def serialize_timestamp(value: datetime) -> int:
    return (value - UNIX_EPOCH) // timedelta(milliseconds=1)


# A datetime in Python, integer Unix milliseconds in JSON.
Timestamp = Annotated[
    datetime,
    BeforeValidator(parse_timestamp),
    PlainSerializer(serialize_timestamp, when_used="json"),
    WithJsonSchema({"type": "integer", "minimum": 0, "maximum": MAX_TIMESTAMP_MS}),
]

# Excludes control characters, among them NUL, which PostgreSQL cannot store.
SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f\x7f]*$")
]
