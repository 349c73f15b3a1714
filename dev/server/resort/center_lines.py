"""Traces the pistes through their waypoints. A vertex is `[east_m, north_m, elevation_m]`."""

from functools import cache

import numpy as np
from shapely import LineString, get_coordinates, line_interpolate_point

from dev.server.resort.layout import LAYOUT, Point2d
from dev.server.resort.projection import FloatArray

VERTEX_SPACING_M = 18
SMOOTHING_PASS_COUNT = 4


def find_nearest_vertex(vertices: FloatArray, point: Point2d) -> FloatArray:
    nearest: FloatArray = vertices[np.linalg.norm(vertices[:, :2] - point, axis=1).argmin()]
    return nearest


def find_end_vertices(
    waypoints: list[Point2d], earlier_lines: list[FloatArray]
) -> tuple[FloatArray, FloatArray]:
    network = np.vstack([LAYOUT.stations, LAYOUT.junctions, *earlier_lines])
    return find_nearest_vertex(network, waypoints[0]), find_nearest_vertex(network, waypoints[-1])


def smooth_line(points: FloatArray) -> FloatArray:
    """Chaikin's corner cutting, which retains both end points."""
    for _ in range(SMOOTHING_PASS_COUNT):
        starts, ends = points[:-1], points[1:]
        cuts = np.stack([0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends], axis=1)
        points = np.vstack([points[0], cuts.reshape(-1, 2), points[-1]])
    return points


def resample_line(points: FloatArray) -> FloatArray:
    line = LineString(points)
    distances_m = np.linspace(0, line.length, round(line.length / VERTEX_SPACING_M))
    return get_coordinates(line_interpolate_point(line, distances_m))


@cache
def trace_center_lines() -> list[FloatArray]:
    """Returns a line of constant gradient for each of `LAYOUT.pistes`."""
    lines: list[FloatArray] = []
    for piste in LAYOUT.pistes:
        start, end = find_end_vertices(piste.waypoints, lines)
        points = resample_line(smooth_line(np.array([start[:2], *piste.waypoints[1:-1], end[:2]])))
        lines.append(np.column_stack([points, np.linspace(start[2], end[2], len(points))]))
    return lines
