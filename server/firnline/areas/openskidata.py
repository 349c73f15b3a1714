"""The fields of OpenSkiData format 16 that the importer reads. Other fields are ignored."""

from typing import Literal

from pydantic import Field

from firnline.areas.models import DifficultyConvention
from firnline.areas.schemas import Coordinate3d, Difficulty, Latitude, Longitude
from firnline.schemas import ApiModel

SourceLine = list[Coordinate3d | tuple[Longitude, Latitude]]


class SourceReference(ApiModel):
    type: str
    id: str


class Place(ApiModel):
    country: str = Field(alias="iso3166_1Alpha2")


class Statistics(ApiModel):
    min_elevation: float | None = None
    max_elevation: float | None = None


class CommonProperties(ApiModel):
    # Declared first, so that a file of another type is reported by this field.
    type: str
    # A hash of the geometry: it links records within one download, but is not stable.
    id: str
    name: str | None = None
    status: str | None
    sources: list[SourceReference] = Field(default_factory=list)

    @property
    def source_keys(self) -> list[str]:
        keys = sorted(f"{source.type}:{source.id}" for source in self.sources)
        return keys or [f"openskidata:{self.id}"]


class AreaProperties(CommonProperties):
    type: Literal["skiArea"]
    run_convention: DifficultyConvention
    places: list[Place] = Field(default_factory=list)
    statistics: Statistics | None = None


class AreaRecord(ApiModel):
    properties: AreaProperties


class AreaLinkProperties(ApiModel):
    id: str


class AreaLink(ApiModel):
    properties: AreaLinkProperties


class LineProperties(CommonProperties):
    ref: str | None = None
    oneway: bool | None = None
    ski_areas: list[AreaLink]


class RunProperties(LineProperties):
    type: Literal["run"]
    uses: list[str]
    difficulty: Literal[Difficulty, "freeride", "extreme"] | None
    grooming: str | None = None


class LiftProperties(LineProperties):
    type: Literal["lift"]
    lift_type: str
    access: str | None = None
    duration: float | None = None


class LineString(ApiModel):
    type: Literal["LineString"]
    coordinates: SourceLine

    @property
    def lines(self) -> list[SourceLine]:
        return [self.coordinates]


class MultiLineString(ApiModel):
    type: Literal["MultiLineString"]
    lines: list[SourceLine] = Field(alias="coordinates")


class Outline(ApiModel):
    type: Literal["Polygon", "MultiPolygon"]


class LineRecord(ApiModel):
    properties: LineProperties
    geometry: LineString | MultiLineString | Outline = Field(discriminator="type")


class RunRecord(LineRecord):
    properties: RunProperties


class LiftRecord(LineRecord):
    properties: LiftProperties
