"""Derives the columns of a `SkiArea` row from an imported area."""

import gzip
import hashlib
import statistics

import orjson

from firnline.areas.features import ImportedArea, build_geojson_features
from firnline.areas.models import SkiArea
from firnline.areas.names import normalize_search_text, select_display_name


def get_elevation_range_m(area: ImportedArea) -> tuple[float, float]:
    """Prefers the upstream statistics, which leave out access lifts from the valley."""
    if upstream := area.properties.statistics:
        base_m, top_m = upstream.min_elevation, upstream.max_elevation
        if base_m is not None and top_m is not None and base_m < top_m:
            return base_m, top_m
    elevations_m = area.vertices[:, 2]
    return float(elevations_m.min()), float(elevations_m.max())


def build_public_columns(area: ImportedArea) -> dict[str, object]:
    countries = sorted(place.country for place in area.properties.places)
    west, south, east, north = area.bbox
    base_m, top_m = get_elevation_range_m(area)
    return {
        "name": select_display_name(area.properties.name),
        "country": statistics.mode(countries) if countries else None,
        "west": west,
        "south": south,
        "east": east,
        "north": north,
        "base_elev_m": round(base_m),
        "top_elev_m": round(top_m),
        "lift_count": len({lift.source_key for lift in area.lifts}),
        "difficulty_convention": area.properties.run_convention,
    }


def update_area_row(row: SkiArea, area: ImportedArea, point_features: list[object]) -> bool:
    """Returns whether the content changed, in which case `data_version` is incremented."""
    row.source_keys = area.properties.source_keys
    row.search_text = normalize_search_text(area.properties.name or "")
    row.is_listed = True

    columns = build_public_columns(area)
    features = build_geojson_features(area.pistes + area.lifts) + point_features
    geojson = orjson.dumps({"type": "FeatureCollection", "features": features})
    content_hash = hashlib.sha256(orjson.dumps(columns) + geojson).hexdigest()
    if content_hash == row.content_hash:
        return False

    for column_name, value in columns.items():
        setattr(row, column_name, value)
    row.features_gzip = gzip.compress(geojson)
    row.content_hash = content_hash
    row.data_version += 1
    return True
