"""Imports OpenSkiData and OpenStreetMap files. docs/ski-data.md describes the rules."""

from collections.abc import Iterable, Sequence
from pathlib import Path

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from firnline.areas.area_matching import match_stored_areas
from firnline.areas.area_writer import update_area_row
from firnline.areas.features import ImportedArea, build_geojson_features, extract_point_features
from firnline.areas.import_summary import ImportSummary
from firnline.areas.input_files import (
    FileOpener,
    InputDirectory,
    InputFile,
    InvalidInputError,
    open_binary_file,
)
from firnline.areas.line_reader import group_lines_by_area
from firnline.areas.models import SkiArea
from firnline.areas.names import select_display_name
from firnline.areas.openskidata import AreaProperties, AreaRecord, LiftRecord, RunRecord
from firnline.areas.point_reader import OsmRecord, group_points_by_area

POINTS_OF_INTEREST_FILE_NAME = "pois.geojsonseq"


def find_skip_reason(area: ImportedArea) -> str | None:
    if area.properties.status != "operating":
        return "not operating"
    if select_display_name(area.properties.name) is None:
        return "no name"
    if not area.pistes:
        return "no downhill piste line"
    if not area.lifts:
        return "no operating lift"
    return None


def assemble_areas(
    area_properties: Iterable[AreaProperties],
    runs_file: InputFile,
    lifts_file: InputFile,
    summary: ImportSummary,
) -> list[ImportedArea]:
    lifts_by_area = group_lines_by_area(lifts_file.read_records(LiftRecord), summary)
    pistes_by_area = group_lines_by_area(runs_file.read_records(RunRecord), summary)
    areas = []
    for properties in area_properties:
        area = ImportedArea(properties, pistes_by_area[properties.id], lifts_by_area[properties.id])
        if reason := find_skip_reason(area):
            summary.record_skip("ski area", reason)
        else:
            areas.append(area)
    if not areas:
        raise InvalidInputError(
            "No operating, named ski area has both a piste and a lift; "
            "the three GeoJSON files must come from the same download"
        )
    return areas


def unlist_closed_areas(rows: Iterable[SkiArea], area_properties: Sequence[AreaProperties]) -> int:
    """Returns the number of rows unlisted. An area that is merely absent stays listed."""
    # The keys are sorted, so the first is the OpenStreetMap element where there is one.
    closed_keys = {area.source_keys[0] for area in area_properties if area.status != "operating"}
    closed_rows = [row for row in rows if row.is_listed and row.source_keys[0] in closed_keys]
    for row in closed_rows:
        row.is_listed = False
    return len(closed_rows)


def import_areas(
    db_session: Session, directory: Path, open_file: FileOpener = open_binary_file
) -> ImportSummary:
    """Reads all input before the first write, and leaves the commit to the caller."""
    input_directory = InputDirectory(directory, open_file)
    areas_file = input_directory.require_file("ski_areas.geojson")
    runs_file = input_directory.require_file("runs.geojson")
    lifts_file = input_directory.require_file("lifts.geojson")
    points_file = input_directory.find_file(POINTS_OF_INTEREST_FILE_NAME)

    summary = ImportSummary(has_points_of_interest_file=points_file is not None)
    area_properties = [record.properties for record in areas_file.read_records(AreaRecord)]
    areas = assemble_areas(area_properties, runs_file, lifts_file, summary)
    point_records = points_file.read_records(OsmRecord) if points_file else ()
    points_by_area = group_points_by_area(point_records, areas, summary)

    # Blocks a concurrent import, which would create the same areas again, but no reader.
    db_session.execute(text("LOCK TABLE ski_areas IN SHARE ROW EXCLUSIVE MODE"))
    stored_rows = db_session.scalars(select(SkiArea)).all()
    matches = match_stored_areas(areas, stored_rows)
    for area in areas:
        row = matches.get(area)
        point_features = build_geojson_features(points_by_area[area])
        if row is not None and points_file is None:
            point_features = extract_point_features(row.features_gzip)

        if row is None:
            row = SkiArea(data_version=0)
            update_area_row(row, area, point_features)
            db_session.add(row)
            summary.created_count += 1
        elif update_area_row(row, area, point_features):
            summary.updated_count += 1
        else:
            summary.unchanged_count += 1

    unmatched_rows = set(stored_rows) - set(matches.values())
    summary.unlisted_count = unlist_closed_areas(unmatched_rows, area_properties)
    db_session.flush()
    return summary
