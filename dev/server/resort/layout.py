"""The schema of layout.toml."""

import tomllib
from pathlib import Path

from pydantic import BaseModel

Point2d = tuple[float, float]
Point3d = tuple[float, float, float]


class Lift(BaseModel):
    name: str
    lift_type: str
    speed_ms: float
    bottom: Point3d
    top: Point3d


class Piste(BaseModel):
    ref: str
    name: str
    difficulty: str
    waypoints: list[Point2d]


class Place(BaseModel):
    name: str
    tags: dict[str, str]
    position: Point2d


class Layout(BaseModel):
    junctions: list[Point3d]
    landforms: list[Point3d]
    lifts: list[Lift]
    pistes: list[Piste]
    places: list[Place]

    @property
    def stations(self) -> list[Point3d]:
        return [station for lift in self.lifts for station in (lift.bottom, lift.top)]


LAYOUT = Layout.model_validate(tomllib.loads(Path(__file__).with_suffix(".toml").read_text()))
