import gzip
import json

import pytest
from sqlalchemy import select
from sqlalchemy.orm import undefer

from firnline.areas.importer import import_areas
from firnline.areas.models import SkiArea
from tests.areas.factories import write_input_files


class ImportResult:
    def __init__(self, summary, rows):
        self.summary = summary
        self.areas = {row.name: row for row in rows}
        self.row_count = len(rows)

    @property
    def area(self):
        assert self.row_count == 1
        return next(iter(self.areas.values()))

    def get_features(self, kind):
        features = json.loads(gzip.decompress(self.area.features_gzip))["features"]
        return [feature for feature in features if feature["properties"]["kind"] == kind]

    def get_properties(self, kind):
        (feature,) = self.get_features(kind)
        return feature["properties"]


@pytest.fixture
def run_import(session_factory, tmp_path_factory):
    def import_features(**features):
        directory = tmp_path_factory.mktemp("areas")
        write_input_files(directory, **features)
        with session_factory.begin() as db_session:
            summary = import_areas(db_session, directory)
        with session_factory() as db_session:
            rows = db_session.scalars(select(SkiArea).options(undefer("*"))).all()
        return ImportResult(summary, rows)

    return import_features
