"""The plane of the height field: Web Mercator, centered on the resort and true to scale there."""

import math

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.floating]

CENTER_LON = 14.72
CENTER_LAT = 45.62
EQUATOR_LENGTH_M = 40_030_229
WORLD_SIZE_M = EQUATOR_LENGTH_M * math.cos(math.radians(CENTER_LAT))
CENTER_X_M = WORLD_SIZE_M * CENTER_LON / 360
CENTER_Y_M = WORLD_SIZE_M * math.asinh(math.tan(math.radians(CENTER_LAT))) / math.tau


def convert_to_lon_lat(east_m: FloatArray, north_m: FloatArray) -> tuple[FloatArray, FloatArray]:
    lon = (east_m + CENTER_X_M) / WORLD_SIZE_M * 360
    lat = np.degrees(np.arctan(np.sinh((north_m + CENTER_Y_M) / WORLD_SIZE_M * math.tau)))
    return lon, lat


def convert_from_tile_units(
    zoom: int, x: FloatArray, y: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Returns `east_m` and `north_m` for fractional tile indices."""
    east_m = (x / 2**zoom - 0.5) * WORLD_SIZE_M - CENTER_X_M
    north_m = (0.5 - y / 2**zoom) * WORLD_SIZE_M - CENTER_Y_M
    return east_m, north_m
