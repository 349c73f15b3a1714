"""The height field: fractal mountains everywhere, fitted to the elevations of the layout."""

from functools import cache

import numpy as np

from dev.server.resort.center_lines import trace_center_lines
from dev.server.resort.layout import LAYOUT
from dev.server.resort.noise import get_wavelength_m, sample_noise
from dev.server.resort.projection import FloatArray

MEAN_ELEVATION_M = 1600
AMPLITUDES_M = (500, 500, 600, 750, 620, 330, 125, 36, 7, 1.5)
RIDGED_OCTAVES = range(1, 8)
RIDGE_ROUNDNESS = 0.035

# Radius and variance of the Gaussian kernels that fit the massif and the single slopes.
KERNELS = ((1800, 1), (450, 0.06))
# Lets the fit deviate from the control points, which keeps it smooth.
REGULARIZATION = 0.002
VERTICES_PER_CONTROL_POINT = 12


def sample_fractal_m(east_m: FloatArray, north_m: FloatArray, spacing_m: float) -> FloatArray:
    elevation_m = np.full(np.broadcast(east_m, north_m).shape, MEAN_ELEVATION_M, np.float64)
    for octave, amplitude_m in enumerate(AMPLITUDES_M):
        # Octaves fade out below four samples per wavelength, where they would alias.
        visibility = min(1, get_wavelength_m(octave) / spacing_m / 2 - 1)
        if visibility <= 0:
            break
        noise = sample_noise(east_m, north_m, octave)
        if octave in RIDGED_OCTAVES:
            noise = 0.3 - 1.5 * np.sqrt(noise * noise + RIDGE_ROUNDNESS**2)
        elevation_m += noise * (amplitude_m * visibility)
    return elevation_m


def evaluate_kernel(values_m: FloatArray, centers_m: FloatArray, radius_m: float) -> FloatArray:
    """A Gaussian along one axis. Adds a last dimension with one entry per center."""
    # The limit avoids subnormal results, which are slow to multiply.
    exponents = np.minimum(((values_m[..., None] - centers_m) / radius_m) ** 2, 100)
    influences: FloatArray = np.exp(-exponents)
    return influences


@cache
def fit_control_points() -> tuple[FloatArray, FloatArray, FloatArray]:
    """Kernel ridge regression. Returns `east_m`, `north_m` and the weight of each control point."""
    piste_points = [line[::VERTICES_PER_CONTROL_POINT] for line in trace_center_lines()]
    east_m, north_m, elevation_m = np.vstack([LAYOUT.stations, LAYOUT.landforms, *piste_points]).T
    covariance = REGULARIZATION * np.eye(len(elevation_m))
    for radius_m, variance in KERNELS:
        along_east = evaluate_kernel(east_m, east_m, radius_m)
        covariance += variance * along_east * evaluate_kernel(north_m, north_m, radius_m)
    residuals_m = elevation_m - sample_fractal_m(east_m, north_m, spacing_m=1)
    return east_m, north_m, np.linalg.solve(covariance, residuals_m)


def sample_elevation_m(east_m: FloatArray, north_m: FloatArray, spacing_m: float = 1) -> FloatArray:
    """Omits the detail that samples `spacing_m` apart cannot resolve.

    For a grid, pass a row and a column: the kernels are then evaluated once per axis.
    """
    elevation_m = sample_fractal_m(east_m, north_m, spacing_m)
    centers_east_m, centers_north_m, weights = fit_control_points()
    for radius_m, variance in KERNELS:
        along_east = evaluate_kernel(east_m, centers_east_m, radius_m)
        along_north = evaluate_kernel(north_m, centers_north_m, radius_m)
        elevation_m += np.vecdot(variance * weights * along_east, along_north)
    return elevation_m
