"""Field types that days and planned routes share."""

from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field

from firnline.schemas import ApiModel, SingleLineText

MAX_TITLE_LENGTH = 100

Cursor = Annotated[
    str | None,
    Query(pattern=r"^[0-9]{1,18}$", description="The `cursor` of the previous page."),
]
Title = Annotated[SingleLineText, Field(max_length=MAX_TITLE_LENGTH)]
# Not a foreign key: a record outlives the removal of its area from the map data.
AreaId = Annotated[SingleLineText, Field(max_length=100)]
# The upper bound only keeps sums within the range of their columns.
Measurement = Annotated[float, Field(ge=0, le=1e13)]

RecordSchema = TypeVar("RecordSchema", bound=ApiModel)


class ChangePage(ApiModel, Generic[RecordSchema]):
    records: list[RecordSchema]
    deleted_ids: list[UUID]
    cursor: str
    has_more: bool
