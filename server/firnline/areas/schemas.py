from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from firnline.areas.models import DifficultyConvention
from firnline.schemas import ApiModel, SingleLineText

Difficulty = Literal["novice", "easy", "intermediate", "advanced", "expert"]
FeatureKind = Literal["piste", "lift", "hut", "restaurant"]
LiftType = Literal[
    "cable_car",
    "gondola",
    "chair_lift",
    "mixed_lift",
    "drag_lift",
    "t-bar",
    "j-bar",
    "platter",
    "rope_tow",
    "magic_carpet",
    "funicular",
    "railway",
]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# West, south, east, north.
BoundingBox = tuple[Longitude, Latitude, Longitude, Latitude]
# The third value is the elevation in meters.
Coordinate3d = tuple[Longitude, Latitude, float]


class AreaFilter(ApiModel):
    query: Annotated[SingleLineText, Field(min_length=1, max_length=100)] | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    bbox: BoundingBox | None = None

    @model_validator(mode="after")
    def require_criterion(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        if self.query is None and self.lat is None and self.bbox is None:
            raise ValueError("one of query, lat with lon, or bbox is required")
        return self


class AreaResponse(ApiModel):
    id: UUID
    name: str
    country: str | None
    bbox: BoundingBox
    base_elev_m: int
    top_elev_m: int
    lift_count: int
    difficulty_convention: DifficultyConvention
    data_version: int


class AreaMatchResponse(ApiModel):
    area: AreaResponse
    distance_m: int | None = Field(description="From lat and lon to the bbox; 0 inside it.")


class MapFeatureProperties(ApiModel):
    id: str
    kind: FeatureKind
    name: str | None
    ref: str | None
    difficulty: Difficulty | None
    is_ungroomed: bool
    lift_type: LiftType | None
    oneway: bool | None
    duration_sec: int | None


class LineGeometry(ApiModel):
    type: Literal["LineString"]
    coordinates: list[Coordinate3d]


class PointGeometry(ApiModel):
    type: Literal["Point"]
    coordinates: Coordinate3d


class LineFeature(ApiModel):
    type: Literal["Feature"]
    geometry: LineGeometry
    properties: MapFeatureProperties


class PointFeature(ApiModel):
    type: Literal["Feature"]
    geometry: PointGeometry
    properties: MapFeatureProperties


class FeatureCollectionResponse(ApiModel):
    type: Literal["FeatureCollection"]
    features: list[LineFeature | PointFeature]


class TileLayer(ApiModel):
    url_template: str
    max_zoom: int
    attribution: str
    attribution_url: str | None
    logo_url: str | None


class MapLayersResponse(ApiModel):
    standard: TileLayer | None
    satellite: TileLayer | None
    glyphs_url: str
    tile_cache_max_age_days: int
