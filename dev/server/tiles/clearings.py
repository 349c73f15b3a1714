"""The strips that the pistes and lifts of the resort cut through forest and rock."""

from functools import cache

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from dev.server.resort.center_lines import trace_center_lines
from dev.server.resort.layout import LAYOUT
from dev.server.resort.projection import FloatArray
from dev.server.tiles.surface import Surface

MASK_RADIUS_M = 2600
MASK_PIXEL_SIZE_M = 4
PISTE_WIDTH_M = 48
LIFT_WIDTH_M = 12


@cache
def draw_clearing_mask() -> Image.Image:
    size_px = 2 * MASK_RADIUS_M // MASK_PIXEL_SIZE_M
    mask = Image.new("L", (size_px, size_px))
    strips = [(line, PISTE_WIDTH_M) for line in trace_center_lines()]
    strips += [(np.array([lift.bottom, lift.top]), LIFT_WIDTH_M) for lift in LAYOUT.lifts]
    for vertices, width_m in strips:
        pixels = (vertices[:, :2] * [1, -1] + MASK_RADIUS_M) / MASK_PIXEL_SIZE_M
        width_px = width_m // MASK_PIXEL_SIZE_M
        ImageDraw.Draw(mask).line(pixels.ravel().tolist(), 255, width_px, joint="curve")
    return mask.filter(ImageFilter.GaussianBlur(2))


def compute_clearing_share(surface: Surface) -> FloatArray:
    """Returns 1 for the samples on a piste, fading to 0 beside it."""
    scale = surface.spacing_m / MASK_PIXEL_SIZE_M
    left_px = (MASK_RADIUS_M + surface.east_m[0, 0]) / MASK_PIXEL_SIZE_M - scale / 2
    top_px = (MASK_RADIUS_M - surface.north_m[0, 0]) / MASK_PIXEL_SIZE_M - scale / 2
    row_count, column_count = surface.elevation_m.shape
    samples = draw_clearing_mask().transform(
        (column_count, row_count),
        Image.Transform.AFFINE,
        (scale, 0, left_px, 0, scale, top_px),
        Image.Resampling.BILINEAR,
    )
    return np.asarray(samples, np.float64) / 255
