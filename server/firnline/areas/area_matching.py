"""Recognizes the stored row of an imported area, since upstream ids change between downloads."""

from collections import defaultdict
from collections.abc import Sequence

import shapely

from firnline.areas.features import ImportedArea
from firnline.areas.geometry import expand_bounding_box
from firnline.areas.models import SkiArea

# Several areas can share a Skimap.org id, so it identifies an area only together with a position.
AMBIGUOUS_KEY_PREFIX = "skimap.org:"
BBOX_MARGIN_M = 500


def get_overlap_ratio(area: ImportedArea, row: SkiArea) -> float:
    """Intersection over union of the two bounding boxes."""
    area_box = shapely.box(*expand_bounding_box(area.bbox, BBOX_MARGIN_M))
    row_box = shapely.box(*expand_bounding_box(row.bbox, BBOX_MARGIN_M))
    return area_box.intersection(row_box).area / area_box.union(row_box).area


def match_stored_areas(
    areas: Sequence[ImportedArea], rows: Sequence[SkiArea]
) -> dict[ImportedArea, SkiArea]:
    """Pairs areas and rows one to one: by OpenStreetMap element first, then by best overlap."""
    rows_by_key: defaultdict[str, list[SkiArea]] = defaultdict(list)
    for row in rows:
        for key in row.source_keys:
            rows_by_key[key].append(row)

    candidates = []
    for area in areas:
        for key in area.properties.source_keys:
            is_unique_key = not key.startswith(AMBIGUOUS_KEY_PREFIX)
            for row in rows_by_key[key]:
                overlap_ratio = get_overlap_ratio(area, row)
                if is_unique_key or overlap_ratio > 0:
                    candidates.append(((is_unique_key, overlap_ratio), area, row))

    matches: dict[ImportedArea, SkiArea] = {}
    matched_rows: set[SkiArea] = set()
    for _score, area, row in sorted(candidates, key=lambda candidate: candidate[0], reverse=True):
        if area not in matches and row not in matched_rows:
            matches[area] = row
            matched_rows.add(row)
    return matches
