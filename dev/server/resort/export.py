"""Writes the resort in the formats of OpenSkiData and osmium."""

import json
import math
from itertools import count
from pathlib import Path

import numpy as np

from dev.server.resort.layout import LAYOUT, Lift, Piste, Place
from dev.server.resort.profiles import build_piste_lines
from dev.server.resort.projection import CENTER_LAT, CENTER_LON, FloatArray, convert_to_lon_lat

JsonObject = dict[str, object]

AREA_ID = "mount-firn"
RECORD_SEPARATOR = "\x1e"


def build_feature(geometry_type: str, coordinates: object, properties: JsonObject) -> JsonObject:
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_area() -> JsonObject:
    elevations_m = [elevation_m for _, _, elevation_m in LAYOUT.stations]
    properties: JsonObject = {
        "type": "skiArea",
        "id": AREA_ID,
        "name": "Mount Firn",
        "status": "operating",
        "activities": ["downhill"],
        "runConvention": "europe",
        # Negative ids never occur in published OpenStreetMap data.
        "sources": [{"type": "openstreetmap", "id": "relation/-1"}],
        "places": [{"iso3166_1Alpha2": "SI"}],
        "statistics": {"minElevation": min(elevations_m), "maxElevation": max(elevations_m)},
    }
    return build_feature("Point", [CENTER_LON, CENTER_LAT], properties)


def build_line(way_id: int, vertices: FloatArray, properties: JsonObject) -> JsonObject:
    lon, lat = convert_to_lon_lat(vertices[:, 0], vertices[:, 1])
    coordinates = np.column_stack([lon.round(6), lat.round(6), vertices[:, 2].round(1)])
    common_properties: JsonObject = {
        "id": f"{AREA_ID}-{way_id}",
        "status": "operating",
        "sources": [{"type": "openstreetmap", "id": f"way/-{way_id}"}],
        "skiAreas": [{"properties": {"id": AREA_ID}}],
    }
    return build_feature("LineString", coordinates.tolist(), common_properties | properties)


def build_run(way_id: int, piste: Piste, vertices: FloatArray) -> JsonObject:
    properties: JsonObject = {
        "type": "run",
        "uses": ["downhill"],
        "name": piste.name,
        "ref": piste.ref,
        "difficulty": piste.difficulty,
        "difficultyConvention": "europe",
        "grooming": "backcountry" if piste.difficulty == "freeride" else "classic",
        "oneway": True,
    }
    return build_line(way_id, vertices, properties)


def build_lift(way_id: int, lift: Lift) -> JsonObject:
    properties: JsonObject = {
        "type": "lift",
        "name": lift.name,
        "liftType": lift.lift_type,
        "duration": round(math.dist(lift.bottom, lift.top) / lift.speed_ms),
    }
    return build_line(way_id, np.array([lift.bottom, lift.top]), properties)


def build_place(node_id: int, place: Place) -> JsonObject:
    lon_lat = convert_to_lon_lat(*np.array(place.position))
    properties: JsonObject = {"@type": "node", "@id": -node_id, "name": place.name, **place.tags}
    return build_feature("Point", np.round(lon_lat, 6).tolist(), properties)


def write_resort_files(output_directory: Path) -> None:
    way_ids = count(1)
    pistes = zip(LAYOUT.pistes, build_piste_lines(), strict=True)
    collections = {
        "ski_areas": [build_area()],
        "lifts": [build_lift(next(way_ids), lift) for lift in LAYOUT.lifts],
        "runs": [build_run(next(way_ids), piste, vertices) for piste, vertices in pistes],
    }
    for name, features in collections.items():
        collection = {"type": "FeatureCollection", "features": features}
        (output_directory / f"{name}.geojson").write_text(json.dumps(collection))

    places = [build_place(node_id, place) for node_id, place in enumerate(LAYOUT.places, 1)]
    records = [f"{RECORD_SEPARATOR}{json.dumps(place)}\n" for place in places]
    (output_directory / "pois.geojsonseq").write_text("".join(records))
