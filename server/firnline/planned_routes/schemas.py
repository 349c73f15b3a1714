"""Mirrors src/core/plannedRoute/types.ts."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from firnline.schemas import ApiModel, Timestamp
from firnline.sync.schemas import AreaId, ChangePage, Difficulty, LiftType, Measurement, Title

MAX_ROUTE_FEATURE_COUNT = 500


class RouteFeature(ApiModel):
    id: str
    kind: Literal["piste", "lift", "hut", "restaurant"]
    name: str | None
    ref: str | None
    difficulty: Difficulty | None
    is_ungroomed: bool
    lift_type: LiftType | None
    oneway: bool | None
    duration_sec: float | None


class RouteStep(ApiModel):
    feature: RouteFeature
    coordinates: list[tuple[float, float, float]]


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
