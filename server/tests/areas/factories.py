"""Builds features in the importer's input formats, and rows for tests that need no import."""

import gzip
import json
from uuid import uuid4

from firnline.areas.models import SkiArea
from firnline.areas.names import normalize_search_text

BASE = [14, 46, 1700]
TOP = [14.002, 46.01, 2000]


def build_feature(geometry_type, coordinates, properties):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_sources(osm_id=None, skimap_id=None):
    ids = {"openstreetmap": osm_id, "skimap.org": skimap_id}
    return [{"type": name, "id": source_id} for name, source_id in ids.items() if source_id]


def build_area(**overrides):
    properties = {
        "type": "skiArea",
        "id": "area-1",
        "name": "Test Mountain",
        "status": "operating",
        "sources": build_sources("relation/1"),
        "places": [{"iso3166_1Alpha2": "SI"}],
        "runConvention": "europe",
        "statistics": {"minElevation": 1750.2, "maxElevation": 1990.7},
    }
    return build_feature("Point", [14, 46], properties | overrides)


def build_line_properties(feature_type, osm_id, area_ids):
    return {
        "type": feature_type,
        "id": uuid4().hex,
        "status": "operating",
        "sources": build_sources(osm_id),
        "skiAreas": [build_area(id=area_id) for area_id in area_ids],
    }


def build_run(
    coordinates=(TOP, BASE), geometry_type="LineString", area_ids=("area-1",), **overrides
):
    properties = build_line_properties("run", "way/1", area_ids)
    properties |= {"uses": ["downhill"], "difficulty": "easy", "oneway": True}
    return build_feature(geometry_type, coordinates, properties | overrides)


def build_lift(
    coordinates=(BASE, TOP), geometry_type="LineString", area_ids=("area-1",), **overrides
):
    properties = build_line_properties("lift", "way/2", area_ids) | {"liftType": "chair_lift"}
    return build_feature(geometry_type, coordinates, properties | overrides)


def build_point_of_interest(coordinates=(14.002, 46.011), geometry_type="Point", **tags):
    properties = {"@type": "node", "@id": 1, "amenity": "restaurant"}
    return build_feature(geometry_type, coordinates, properties | tags)


def write_input_files(directory, areas=None, runs=None, lifts=None, points=None):
    collections = {
        "ski_areas": areas or [build_area()],
        "runs": runs or [build_run()],
        "lifts": lifts or [build_lift()],
    }
    for name, features in collections.items():
        collection = {"type": "FeatureCollection", "features": features}
        (directory / f"{name}.geojson").write_text(json.dumps(collection, indent=1))
    if points:
        lines = (f"\x1e{json.dumps(point)}\n" for point in points)
        (directory / "pois.geojsonseq").write_text("".join(lines))


def build_area_row(name="Test Mountain", bbox=(14, 46, 14.02, 46.02), **overrides):
    columns = dict(zip(("west", "south", "east", "north"), bbox, strict=True)) | {
        "id": uuid4(),
        "source_keys": [f"openstreetmap:{name}"],
        "name": name,
        "search_text": normalize_search_text(name),
        "country": "SI",
        "base_elev_m": 1700,
        "top_elev_m": 2000,
        "lift_count": 1,
        "difficulty_convention": "europe",
        "data_version": 1,
        "content_hash": "",
        "features_gzip": gzip.compress(b'{"type":"FeatureCollection","features":[]}'),
    }
    return SkiArea(**columns | overrides)


def insert_area(session_factory, **columns):
    row = build_area_row(**columns)
    with session_factory.begin() as db_session:
        db_session.add(row)
    return row.id
