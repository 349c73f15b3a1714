import gzip
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from firnline.areas import service
from firnline.areas.map_router import router as map_router
from firnline.areas.schemas import (
    AreaFilter,
    AreaMatchResponse,
    AreaResponse,
    FeatureCollectionResponse,
)
from firnline.auth.dependencies import CurrentUser
from firnline.dependencies import DatabaseSession

router = APIRouter(tags=["areas"])
router.include_router(map_router)


@router.get("/areas")
def find_areas(
    area_filter: Annotated[AreaFilter, Query()], _user: CurrentUser, db_session: DatabaseSession
) -> list[AreaMatchResponse]:
    return service.find_areas(db_session, area_filter)


@router.get("/areas/{area_id}")
def get_area(area_id: UUID, _user: CurrentUser, db_session: DatabaseSession) -> AreaResponse:
    return AreaResponse.model_validate(service.get_area(db_session, area_id))


@router.get("/areas/{area_id}/features", response_model=FeatureCollectionResponse)
def get_area_features(
    area_id: UUID, request: Request, _user: CurrentUser, db_session: DatabaseSession
) -> Response:
    """The ETag is the area's `dataVersion`. A matching If-None-Match gives status 304."""
    area = service.get_area(db_session, area_id)
    entity_tag = f'"{area.data_version}"'
    headers = {
        "ETag": f"W/{entity_tag}",
        "Cache-Control": "private, no-cache",
        "Vary": "Accept-Encoding",
    }
    if entity_tag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        body = area.features_gzip
    else:
        body = gzip.decompress(area.features_gzip)
    return Response(body, headers=headers, media_type="application/json")
