"""Mirrors src/core/plannedRoute/types.ts."""

from uuid import UUID

from pydantic import Field

from firnline.areas.schemas import Coordinate3d, MapFeatureProperties
from firnline.schemas import ApiModel, Timestamp
from firnline.sync.schemas import AreaId, ChangePage, Measurement, Title

MAX_ROUTE_FEATURE_COUNT = 500


class RouteStep(ApiModel):
    feature: MapFeatureProperties
    coordinates: list[Coordinate3d]


class PlannedRouteUpdate(ApiModel):
    area_id: AreaId
    name: Title
    feature_ids: list[str] = Field(max_length=MAX_ROUTE_FEATURE_COUNT)
    steps: list[RouteStep] = Field(max_length=MAX_ROUTE_FEATURE_COUNT)
    distance_m: Measurement
    vertical_m: Measurement
    updated_at: Timestamp


class PlannedRouteResponse(PlannedRouteUpdate):
    id: UUID


class PlannedRoutePage(ChangePage[PlannedRouteResponse]):
    pass
