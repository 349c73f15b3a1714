"""Samples the height field for one tile. A margin around the tile makes neighbors seamless."""

from dataclasses import dataclass

import numpy as np
from PIL import Image

from dev.server.resort.projection import WORLD_SIZE_M, FloatArray, convert_from_tile_units
from dev.server.resort.terrain import sample_elevation_m

# Two pixels per point for a tile displayed at 256 points.
TILE_SIZE_PX = 512
SAMPLE_COUNT = 192
MARGIN_SAMPLE_COUNT = 4


@dataclass(frozen=True)
class Surface:
    spacing_m: float
    # A row and a column that broadcast to the shape of the other arrays.
    east_m: FloatArray
    north_m: FloatArray
    elevation_m: FloatArray
    # Rise over run.
    slope: FloatArray
    # From -1 to 1: positive on slopes that face the light in the northwest, 0 on level ground.
    illumination: FloatArray


def sample_surface(zoom: int, x: int, y: int) -> Surface:
    indices = np.arange(-MARGIN_SAMPLE_COUNT, SAMPLE_COUNT + MARGIN_SAMPLE_COUNT)
    offsets = (indices + 0.5) / SAMPLE_COUNT
    axes = convert_from_tile_units(zoom, x + offsets, y + offsets)
    east_m, north_m = np.meshgrid(*axes, sparse=True)
    spacing_m = WORLD_SIZE_M / 2**zoom / SAMPLE_COUNT
    elevation_m = sample_elevation_m(east_m, north_m, spacing_m)
    southward_rise, eastward_rise = np.gradient(elevation_m, spacing_m)
    slope = np.hypot(southward_rise, eastward_rise)
    illumination = (0.9 * eastward_rise + 0.4 * southward_rise) / np.hypot(1, slope)
    return Surface(spacing_m, east_m, north_m, elevation_m, slope, illumination)


def resize_to_tile(samples: Image.Image) -> Image.Image:
    """Scales an image with one pixel per sample to TILE_SIZE_PX and drops the margin."""
    start, end = MARGIN_SAMPLE_COUNT, MARGIN_SAMPLE_COUNT + SAMPLE_COUNT
    size = (TILE_SIZE_PX, TILE_SIZE_PX)
    return samples.resize(size, Image.Resampling.BICUBIC, box=(start, start, end, end))


def interpolate_pixels(samples: FloatArray) -> FloatArray:
    return np.asarray(resize_to_tile(Image.fromarray(samples.astype(np.float32))))
