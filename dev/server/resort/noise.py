"""Deterministic Perlin noise that is continuous across the antimeridian."""

import math

import numpy as np

from dev.server.resort.projection import WORLD_SIZE_M, FloatArray

LATTICE_SIZE = 256
# Rotates and scales each octave. Integer parts keep WORLD_SIZE_M a multiple of the period.
OCTAVE_TRANSFORM = 2 + 1j
# RandomState, unlike Generator, guarantees the same values in every NumPy version.
GRADIENT_ANGLES = np.random.RandomState(7).uniform(0, math.tau, LATTICE_SIZE**2)
GRADIENTS_X = np.cos(GRADIENT_ANGLES, dtype=np.float32)
GRADIENTS_Y = np.sin(GRADIENT_ANGLES, dtype=np.float32)


def get_wavelength_m(octave: int) -> float:
    return WORLD_SIZE_M / LATTICE_SIZE / abs(OCTAVE_TRANSFORM) ** octave


def interpolate_smoothly(start: FloatArray, end: FloatArray, ratio: FloatArray) -> FloatArray:
    return start + (end - start) * ratio * ratio * ratio * (ratio * (ratio * 6 - 15) + 10)


def sample_noise(east_m: FloatArray, north_m: FloatArray, octave: int) -> FloatArray:
    """Returns values between -0.71 and 0.71."""
    transform = OCTAVE_TRANSFORM**octave * LATTICE_SIZE / WORLD_SIZE_M
    # The phase keeps the zeros of the octaves from coinciding at the origin.
    phase = octave * 17.37
    x = east_m * transform.real - north_m * transform.imag + phase
    y = east_m * transform.imag + north_m * transform.real + phase
    column, row = np.floor(x).astype(np.int64), np.floor(y).astype(np.int64)
    offset_x, offset_y = (x - column).astype(np.float32), (y - row).astype(np.float32)

    def sample_corner(corner_x: int, corner_y: int) -> FloatArray:
        mask = LATTICE_SIZE - 1
        index = ((row + corner_y) & mask) * LATTICE_SIZE + ((column + corner_x) & mask)
        along_x: FloatArray = GRADIENTS_X[index] * (offset_x - corner_x)
        along_y: FloatArray = GRADIENTS_Y[index] * (offset_y - corner_y)
        return along_x + along_y

    lower = interpolate_smoothly(sample_corner(0, 0), sample_corner(1, 0), offset_x)
    upper = interpolate_smoothly(sample_corner(0, 1), sample_corner(1, 1), offset_x)
    return interpolate_smoothly(lower, upper, offset_y)
