"""Gives the pistes the elevations of the height field."""

import numpy as np

from dev.server.resort.center_lines import find_end_vertices, trace_center_lines
from dev.server.resort.layout import LAYOUT
from dev.server.resort.projection import FloatArray
from dev.server.resort.terrain import sample_elevation_m

MIN_DROP_PER_VERTEX_M = 0.9


def grade_profile(elevations_m: FloatArray) -> FloatArray:
    """Cuts rises and fills hollows so that every vertex descends. Both ends are unchanged."""
    min_drops_m = np.arange(len(elevations_m)) * MIN_DROP_PER_VERTEX_M
    leveled_m = elevations_m + min_drops_m
    leveled_m = np.clip(leveled_m, leveled_m[-1], leveled_m[0])
    cut_m = np.minimum.accumulate(leveled_m)
    filled_m = np.maximum.accumulate(leveled_m[::-1])[::-1]
    graded_m: FloatArray = (cut_m + filled_m) / 2 - min_drops_m
    return graded_m


def build_piste_lines() -> list[FloatArray]:
    """Returns the vertices of each of `LAYOUT.pistes`. Lines that meet share a vertex."""
    lines: list[FloatArray] = []
    for piste, center_line in zip(LAYOUT.pistes, trace_center_lines(), strict=True):
        east_m, north_m, _ = center_line.T
        start, end = find_end_vertices(piste.waypoints, lines)
        ground_m = sample_elevation_m(east_m, north_m)
        offsets_m = np.linspace(start[2] - ground_m[0], end[2] - ground_m[-1], len(ground_m))
        lines.append(np.column_stack([east_m, north_m, grade_profile(ground_m + offsets_m)]))
    return lines
