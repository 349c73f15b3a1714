"""The importer's form of areas and their features, and its GeoJSON encoding."""

import gzip
import hashlib
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

import numpy as np
import orjson

from firnline.areas.geometry import Vertices, get_bounding_box
from firnline.areas.openskidata import AreaProperties
from firnline.areas.schemas import BoundingBox, Difficulty, FeatureKind

FEATURE_ID_LENGTH = 12
POINT_KINDS = ("hut", "restaurant")


@dataclass(frozen=True, slots=True)
class ImportedFeature:
    source_key: str
    kind: FeatureKind
    vertices: Vertices
    name: str | None
    ref: str | None = None
    difficulty: Difficulty | None = None
    is_ungroomed: bool = False
    lift_type: str | None = None
    oneway: bool | None = None
    duration_sec: int | None = None


@dataclass(eq=False)
class ImportedArea:
    properties: AreaProperties
    pistes: list[ImportedFeature]
    lifts: list[ImportedFeature]

    @cached_property
    def vertices(self) -> Vertices:
        return np.concatenate([line.vertices for line in self.pistes + self.lifts])

    @cached_property
    def bbox(self) -> BoundingBox:
        return get_bounding_box(self.vertices)


def build_geojson_feature(feature: ImportedFeature, feature_id: str) -> object:
    is_point = feature.kind in POINT_KINDS
    return {
        "type": "Feature",
        "geometry": {
            "type": "Point" if is_point else "LineString",
            "coordinates": (feature.vertices[0] if is_point else feature.vertices).tolist(),
        },
        "properties": {
            "id": feature_id,
            "kind": feature.kind,
            "name": feature.name,
            "ref": feature.ref,
            "difficulty": feature.difficulty,
            "isUngroomed": feature.is_ungroomed,
            "liftType": feature.lift_type,
            "oneway": feature.oneway,
            "durationSec": feature.duration_sec,
        },
    }


def build_geojson_features(features: Iterable[ImportedFeature]) -> list[object]:
    """The result does not depend on the order of `features`.

    An id derives from the OpenStreetMap element, so it survives edits to geometry and tags. The
    parts of an element that was split are numbered by position.
    """
    part_counts: Counter[str] = Counter()
    geojson_features = []
    for feature in sorted(features, key=lambda item: (item.source_key, item.vertices.tolist())):
        element_key = f"{feature.kind}:{feature.source_key}"
        digest = hashlib.sha256(f"{element_key}:{part_counts[element_key]}".encode()).hexdigest()
        part_counts[element_key] += 1
        geojson_features.append(build_geojson_feature(feature, digest[:FEATURE_ID_LENGTH]))
    return geojson_features


def extract_point_features(features_gzip: bytes) -> list[object]:
    features = orjson.loads(gzip.decompress(features_gzip))["features"]
    return [feature for feature in features if feature["properties"]["kind"] in POINT_KINDS]
