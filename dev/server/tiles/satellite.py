"""The satellite-like layer: snow, rock on steep ground and forest below the tree line."""

import numpy as np
from PIL import Image

from dev.server.resort.noise import get_wavelength_m, sample_noise
from dev.server.resort.projection import FloatArray
from dev.server.tiles.clearings import compute_clearing_share
from dev.server.tiles.surface import Surface, resize_to_tile

SNOW_COLOR = np.array([240, 243, 247])
ROCK_COLOR = np.array([104, 103, 106])
FOREST_COLOR = np.array([50, 72, 62])
SHADOW_TINT = np.array([0.5, 0.6, 0.76])
TREE_LINE_M = 1880
MIN_ROCK_SLOPE = 0.62
PATCH_OCTAVES = range(5, 9)
GRAIN_OCTAVES = range(9, 13)
TREE_CROWN_OCTAVE = 12
PERSISTENCE = 0.75


def sample_texture(surface: Surface, octaves: range) -> FloatArray:
    """Sums the `octaves` that are not much finer than the samples of `surface`."""
    texture = np.zeros_like(surface.elevation_m)
    for octave in octaves:
        if get_wavelength_m(octave) > surface.spacing_m / 1.5:
            amplitude = PERSISTENCE ** (octave - octaves.start)
            texture += amplitude * sample_noise(surface.east_m, surface.north_m, octave)
    return texture


def blend_colors(background: FloatArray, foreground: FloatArray, share: FloatArray) -> FloatArray:
    return background + (foreground - background) * np.clip(share, 0, 1)[..., None]


def render_satellite(surface: Surface) -> Image.Image:
    patches = sample_texture(surface, PATCH_OCTAVES)
    grain = sample_texture(surface, GRAIN_OCTAVES)
    natural_share = 1 - compute_clearing_share(surface)

    rock_share = np.clip((surface.slope - MIN_ROCK_SLOPE) * 2 + 0.3 * patches + 0.7 * grain, 0, 0.9)
    tree_density = np.clip((TREE_LINE_M - surface.elevation_m) / 380 + 1.2 * patches, -1, 0.85)
    crowns = sample_noise(surface.east_m, surface.north_m, TREE_CROWN_OCTAVE)
    forest_share = (tree_density + 1) * natural_share - 1 + 0.2 * grain + 0.1 * patches
    forest_share += crowns * min(1.3, get_wavelength_m(TREE_CROWN_OCTAVE) / surface.spacing_m / 2)

    color = blend_colors(SNOW_COLOR, ROCK_COLOR, rock_share * natural_share)
    color = blend_colors(color, FOREST_COLOR, forest_share)
    light = blend_colors(SHADOW_TINT, np.ones(3), 0.78 + 0.8 * surface.illumination + 0.03 * grain)
    return resize_to_tile(Image.fromarray((color * light).astype(np.uint8)))
