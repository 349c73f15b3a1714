"""The base layer: pale shaded relief with contour lines."""

import numpy as np
from PIL import Image

from dev.server.resort.projection import FloatArray
from dev.server.tiles.surface import SAMPLE_COUNT, TILE_SIZE_PX, Surface, interpolate_pixels

DARKEST_COLOR = (150, 172, 194)
LIGHTEST_COLOR = (248, 251, 253)
PALETTE = np.linspace(DARKEST_COLOR, LIGHTEST_COLOR, 96).round().astype(np.uint8)
LEVEL_GROUND_BRIGHTNESS = 0.86
SHADING_STRENGTH = 0.36

CONTOUR_INTERVALS_M = (5, 10, 20, 25, 50, 100, 200)
# Keeps the contours on a typical slope several samples apart.
MIN_INTERVAL_PER_SPACING = 1.4
CONTOURS_PER_INDEX_CONTOUR = 5


def compute_line_coverage(
    elevation_m: FloatArray, rise_per_pixel_m: FloatArray, interval_m: float, width_px: float
) -> FloatArray:
    """Returns the antialiased share of each pixel that a contour line covers."""
    # The offset keeps level ground at a round elevation from lying on a line.
    level = (elevation_m + 0.5) / interval_m
    distance_px = np.abs(level - np.rint(level)) * interval_m / rise_per_pixel_m
    coverage: FloatArray = np.clip((width_px + 1) / 2 - distance_px, 0, 1)
    return coverage


def compute_contour_darkness(surface: Surface, interval_m: float) -> FloatArray:
    elevation_m = interpolate_pixels(surface.elevation_m)
    pixel_size_m = surface.spacing_m * SAMPLE_COUNT / TILE_SIZE_PX
    rise_per_pixel_m = interpolate_pixels(np.maximum(surface.slope, 0.001) * pixel_size_m)
    index_interval_m = interval_m * CONTOURS_PER_INDEX_CONTOUR
    contours = compute_line_coverage(elevation_m, rise_per_pixel_m, interval_m, 1.1)
    index_contours = compute_line_coverage(elevation_m, rise_per_pixel_m, index_interval_m, 1.6)
    darkness: FloatArray = np.maximum(0.2 * contours, 0.3 * index_contours)
    return darkness


def render_relief(surface: Surface) -> Image.Image:
    shading = LEVEL_GROUND_BRIGHTNESS + SHADING_STRENGTH * surface.illumination
    brightness = interpolate_pixels(shading)
    min_interval_m = surface.spacing_m * MIN_INTERVAL_PER_SPACING
    interval_m = next((value for value in CONTOUR_INTERVALS_M if value >= min_interval_m), None)
    if interval_m is not None:
        brightness = brightness - compute_contour_darkness(surface, interval_m)
    image = Image.fromarray((np.clip(brightness, 0, 1) * (len(PALETTE) - 1)).astype(np.uint8))
    image.putpalette(PALETTE.tobytes())
    return image
