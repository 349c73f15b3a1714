"""Converts osmium's huts and restaurants into features of the areas that they lie in."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Annotated

import numpy as np
import orjson
import shapely
from pydantic import BaseModel, Field, PlainValidator

from firnline.areas.features import ImportedArea, ImportedFeature
from firnline.areas.geometry import expand_bounding_box, get_distances_m, round_vertices
from firnline.areas.import_summary import ImportSummary
from firnline.areas.names import is_latin_script
from firnline.areas.schemas import FeatureKind

# From the nearest vertex of a piste or lift.
MAX_DISTANCE_M = 300
HUT_TOURISM_VALUES = ("alpine_hut", "wilderness_hut")
RESTAURANT_AMENITY_VALUES = ("restaurant", "cafe", "fast_food", "bar", "pub")


def parse_geometry(value: object) -> shapely.Geometry:
    geometry = shapely.from_geojson(orjson.dumps(value), on_invalid="ignore")
    if geometry is None or geometry.is_empty:
        raise ValueError("expected a non-empty GeoJSON geometry")
    return geometry


class OsmTags(BaseModel):
    element_type: str | None = Field(default=None, alias="@type")
    element_id: int | None = Field(default=None, alias="@id")
    name: str | None = None
    english_name: str | None = Field(default=None, alias="name:en")
    tourism: str | None = None
    amenity: str | None = None

    @property
    def kind(self) -> FeatureKind | None:
        # Most huts are also tagged as restaurants.
        if self.tourism in HUT_TOURISM_VALUES:
            return "hut"
        return "restaurant" if self.amenity in RESTAURANT_AMENITY_VALUES else None

    @property
    def display_name(self) -> str | None:
        if self.name and is_latin_script(self.name):
            return self.name
        return self.english_name or self.name


class OsmRecord(BaseModel):
    properties: OsmTags
    geometry: Annotated[shapely.Geometry, PlainValidator(parse_geometry)]


def find_elevation_m(area: ImportedArea, point: shapely.Point) -> float | None:
    """Returns the elevation of the nearest vertex, or None beyond MAX_DISTANCE_M.

    Few elements have an `ele` tag, and it can disagree with the terrain model of the pistes.
    """
    distances_m = get_distances_m(area.vertices, point.x, point.y)
    index = distances_m.argmin()
    return float(area.vertices[index, 2]) if distances_m[index] <= MAX_DISTANCE_M else None


def get_source_key(tags: OsmTags, point: shapely.Point) -> str:
    if tags.element_id is None:
        return f"position:{point.x:.4f},{point.y:.4f}"
    return f"openstreetmap:{tags.element_type}/{tags.element_id}"


def group_points_by_area(
    records: Iterable[OsmRecord], areas: Sequence[ImportedArea], summary: ImportSummary
) -> defaultdict[ImportedArea, list[ImportedFeature]]:
    area_tree = shapely.STRtree(
        [shapely.box(*expand_bounding_box(area.bbox, MAX_DISTANCE_M)) for area in areas]
    )
    features_by_area: defaultdict[ImportedArea, list[ImportedFeature]] = defaultdict(list)
    for record in records:
        tags = record.properties
        if tags.kind is None:
            summary.record_skip("point of interest", "neither a hut nor a restaurant")
            continue
        # Without --geometry-types, osmium exports a building both as a line and as a polygon.
        if isinstance(record.geometry, shapely.LineString):
            summary.record_skip("point of interest", "a line, not a point or polygon")
            continue

        point = shapely.centroid(record.geometry)
        is_assigned = False
        for area in (areas[index] for index in area_tree.query(point)):
            elevation_m = find_elevation_m(area, point)
            if elevation_m is not None:
                feature = ImportedFeature(
                    source_key=get_source_key(tags, point),
                    kind=tags.kind,
                    vertices=round_vertices(np.array([[point.x, point.y, elevation_m]])),
                    name=tags.display_name,
                )
                features_by_area[area].append(feature)
                is_assigned = True
        if not is_assigned:
            summary.record_skip("point of interest", f"over {MAX_DISTANCE_M} m from a ski area")
    return features_by_area
