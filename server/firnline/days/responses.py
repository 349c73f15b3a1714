"""Embeds each stored analysis as it is. Parsing them would be most of the cost of a page."""

import orjson
from fastapi import Response

from firnline.days.models import SkiDay
from firnline.days.schemas import StoredDayFields
from firnline.sync.service import Changes


def serialize_day(day: SkiDay) -> dict[str, object]:
    fields = StoredDayFields.model_validate(day).model_dump(mode="json", by_alias=True)
    return fields | {"analysis": orjson.Fragment(day.analysis_json)}


def create_day_response(day: SkiDay) -> Response:
    return Response(orjson.dumps(serialize_day(day)), media_type="application/json")


def create_page_response(changes: Changes[SkiDay]) -> Response:
    page = {
        "records": [serialize_day(day) for day in changes.records],
        "deletedIds": changes.deleted_ids,
        "cursor": changes.cursor,
        "hasMore": changes.has_more,
    }
    return Response(orjson.dumps(page), media_type="application/json")
