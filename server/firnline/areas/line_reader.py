"""Converts OpenSkiData runs and lifts into features, grouped by the upstream id of their area."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace
from typing import get_args

import numpy as np

from firnline.areas.features import ImportedFeature
from firnline.areas.geometry import round_vertices
from firnline.areas.import_summary import ImportSummary
from firnline.areas.names import is_ref, normalize_ref, select_display_name
from firnline.areas.openskidata import (
    LiftProperties,
    LiftRecord,
    Outline,
    RunProperties,
    RunRecord,
    SourceLine,
)
from firnline.areas.schemas import LiftType

UNGROOMED_GROOMING_VALUES = ("backcountry", "mogul")


def find_skip_reason(properties: RunProperties | LiftProperties) -> str | None:
    if properties.type == "run" and "downhill" not in properties.uses:
        return "not for downhill skiing"
    if properties.status != "operating":
        return "not operating"
    if properties.type == "lift" and properties.access == "private":
        return "private"
    if properties.type == "lift" and properties.lift_type not in get_args(LiftType):
        return f"unknown liftType {properties.lift_type}"
    if not properties.ski_areas:
        return "in no ski area"
    return None


def convert_line(properties: RunProperties | LiftProperties, line: SourceLine) -> ImportedFeature:
    feature = ImportedFeature(
        source_key=properties.source_keys[0],
        kind="lift" if properties.type == "lift" else "piste",
        vertices=round_vertices(np.array(line)),
        name=select_display_name(properties.name),
        ref=normalize_ref(properties.ref),
        oneway=properties.oneway,
    )
    if properties.type == "lift":
        duration_sec = round(properties.duration) if properties.duration else None
        return replace(feature, lift_type=properties.lift_type, duration_sec=duration_sec)
    if feature.name and is_ref(feature.name):
        merged_ref = normalize_ref(f"{feature.ref or ''},{feature.name}")
        feature = replace(feature, name=None, ref=merged_ref)
    match properties.difficulty:
        case "freeride" | "extreme":
            return replace(feature, difficulty="expert", is_ungroomed=True)
        case difficulty:
            is_ungroomed = properties.grooming in UNGROOMED_GROOMING_VALUES
            return replace(feature, difficulty=difficulty, is_ungroomed=is_ungroomed)


def group_lines_by_area(
    records: Iterable[RunRecord | LiftRecord], summary: ImportSummary
) -> defaultdict[str, list[ImportedFeature]]:
    features_by_area: defaultdict[str, list[ImportedFeature]] = defaultdict(list)
    for record in records:
        properties, geometry = record.properties, record.geometry
        if reason := find_skip_reason(properties):
            summary.record_skip(properties.type, reason)
        elif isinstance(geometry, Outline):
            summary.record_skip(properties.type, "a polygon, not a line")
        elif any(len(line) < 2 for line in geometry.lines):
            summary.record_skip(properties.type, "fewer than 2 vertices")
        elif any(len(vertex) < 3 for line in geometry.lines for vertex in line):
            summary.record_skip(properties.type, "no elevation")
        else:
            features = [convert_line(properties, line) for line in geometry.lines]
            for area_link in properties.ski_areas:
                features_by_area[area_link.properties.id].extend(features)
    return features_by_area
