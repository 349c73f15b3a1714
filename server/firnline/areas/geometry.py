import math

import numpy as np
from numpy.typing import NDArray

from firnline.areas.schemas import BoundingBox

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_DEGREE_LAT = math.radians(EARTH_RADIUS_M)

# One row of longitude, latitude and elevation per vertex.
Vertices = NDArray[np.float64]


def get_meters_per_degree_lon(lat: float) -> float:
    return METERS_PER_DEGREE_LAT * math.cos(math.radians(lat))


def round_vertices(vertices: Vertices) -> Vertices:
    """Rounds to about 0.1 m on each axis."""
    return np.column_stack([vertices[:, :2].round(6), vertices[:, 2].round(1)])


def get_bounding_box(vertices: Vertices) -> BoundingBox:
    west, south, _ = vertices.min(axis=0).tolist()
    east, north, _ = vertices.max(axis=0).tolist()
    return (west, south, east, north)


def expand_bounding_box(bbox: BoundingBox, margin_m: float) -> BoundingBox:
    west, south, east, north = bbox
    lat_margin = margin_m / METERS_PER_DEGREE_LAT
    lon_margin = margin_m / get_meters_per_degree_lon((south + north) / 2)
    return (west - lon_margin, south - lat_margin, east + lon_margin, north + lat_margin)


def get_distances_m(vertices: Vertices, lon: float, lat: float) -> NDArray[np.float64]:
    """Planar approximation, valid within the extent of a ski area."""
    return np.hypot(
        (vertices[:, 0] - lon) * get_meters_per_degree_lon(lat),
        (vertices[:, 1] - lat) * METERS_PER_DEGREE_LAT,
    )
