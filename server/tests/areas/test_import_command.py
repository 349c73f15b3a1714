import gzip

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from firnline.areas.models import SkiArea
from firnline.cli import app
from tests.areas.factories import build_point_of_interest, build_run, write_input_files


@pytest.fixture
def invoke_import(tmp_path, database_url, session_factory):
    runs = [build_run(), build_run(uses=["nordic"])]
    write_input_files(tmp_path, runs=runs, points=[build_point_of_interest()])
    return lambda: CliRunner().invoke(
        app, ["import-areas", str(tmp_path)], env={"DATABASE_URL": database_url}
    )


def compress_file(path):
    gzip_path = path.with_name(f"{path.name}.gz")
    gzip_path.write_bytes(gzip.compress(path.read_bytes()))
    path.unlink()
    return gzip_path


def truncate_file(path):
    path.write_bytes(path.read_bytes()[:-5])


def test_prints_counts_and_skip_reasons(invoke_import):
    output = invoke_import().stdout

    assert "1 created, 0 updated" in output
    assert "1  run: not for downhill skiing" in output


def test_reads_gzip_files(invoke_import, tmp_path):
    for path in list(tmp_path.iterdir()):
        compress_file(path)

    assert "1 created" in invoke_import().stdout


@pytest.mark.parametrize(
    ("file_name", "corrupt_file", "expected_message"),
    [
        ("runs.geojson", truncate_file, "runs.geojson is truncated"),
        ("pois.geojsonseq", truncate_file, "pois.geojsonseq is truncated"),
        ("runs.geojson", lambda path: truncate_file(compress_file(path)), ".gz is truncated"),
        ("runs.geojson", lambda path: path.write_text("<html>"), "is not GeoJSON"),
        ("runs.geojson", lambda path: path.write_bytes(b"\x1f\x8b\xff"), "is not GeoJSON"),
        ("runs.geojson", lambda path: path.write_text(""), "runs.geojson is truncated"),
        ("runs.geojson", lambda path: path.write_text("{}"), "contains no GeoJSON features"),
        ("lifts.geojson", lambda path: path.unlink(), "neither lifts.geojson nor"),
        ("lifts.geojson.gz", lambda path: path.touch(), "both lifts.geojson and"),
        (
            "lifts.geojson",
            lambda path: path.write_text(path.with_name("runs.geojson").read_text()),
            "properties.type: Input should be 'lift'",
        ),
        (
            "lifts.geojson",
            lambda path: path.write_text(path.read_text().replace("area-1", "area-9")),
            "must come from the same download",
        ),
    ],
)
def test_invalid_input_is_named_and_changes_nothing(
    invoke_import, tmp_path, session_factory, file_name, corrupt_file, expected_message
):
    corrupt_file(tmp_path / file_name)

    result = invoke_import()

    assert result.exit_code == 1
    assert expected_message in result.stderr
    with session_factory() as db_session:
        assert db_session.scalar(select(func.count(SkiArea.id))) == 0
