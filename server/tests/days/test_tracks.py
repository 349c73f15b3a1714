import gzip
from concurrent.futures import ThreadPoolExecutor

import pytest

from firnline.days.track_format import MAX_DECOMPRESSED_BYTES, MAX_POINT_COUNT
from tests.days.factories import build_track, save_day, upload_track

INVALID_TRACKS = {
    "not gzip": b"<gpx/>",
    "empty": b"",
    "truncated": build_track()[:-10],
    "several gzip members": gzip.compress(b"") + build_track(),
    "zero padding": build_track() + bytes(10),
    "not JSON": gzip.compress(b"<gpx/>"),
    "unknown version": build_track(formatVersion=2),
    "unequal lengths": build_track(altM=[1]),
    "repeated time": build_track(t=[1000, 0]),
    "fraction": build_track(lat=[46.5, 0]),
    "null position": build_track(lon=[None, 0]),
    "latitude out of range": build_track(lat=[90_000_000, 1]),
    "nested array": build_track(altM=[[1], 2]),
}


@pytest.fixture
def day_id(client, user):
    return save_day(client, user)


def test_track_at_the_point_limit_is_stored_unchanged(client, user, day_id):
    content = build_track(MAX_POINT_COUNT)

    upload_track(client, user, day_id, content)

    assert client.get(f"/days/{day_id}/track", headers=user.headers).content == content


def test_track_above_the_point_limit_is_refused(client, user, day_id):
    response = upload_track(client, user, day_id, build_track(MAX_POINT_COUNT + 1))

    assert response.json()["code"] == "track_too_large"
    assert str(MAX_POINT_COUNT) in response.json()["message"]


def test_track_above_the_decompressed_limit_is_refused(client, user, day_id):
    content = gzip.compress(b" " * (MAX_DECOMPRESSED_BYTES + 1), compresslevel=1)

    assert upload_track(client, user, day_id, content).json()["code"] == "track_too_large"


@pytest.mark.parametrize("content", INVALID_TRACKS.values(), ids=list(INVALID_TRACKS))
def test_invalid_track_is_refused(client, user, day_id, content):
    assert upload_track(client, user, day_id, content).json()["code"] == "invalid_track"


def test_refused_upload_keeps_the_stored_track(client, user, day_id):
    content = build_track()
    upload_track(client, user, day_id, content)

    upload_track(client, user, day_id, b"invalid")

    assert client.get(f"/days/{day_id}/track", headers=user.headers).content == content


def test_deletion_removes_the_track_file(client, user, day_id, services, run_jobs):
    upload_track(client, user, day_id, build_track()).raise_for_status()

    client.delete(f"/days/{day_id}", headers=user.headers)
    run_jobs()

    assert list(services.file_store.root_directory.rglob("*.gz")) == []


def test_upload_that_races_a_deletion_leaves_no_file(client, user, services, run_jobs):
    day_ids = [save_day(client, user) for _ in range(8)]

    with ThreadPoolExecutor(8) as executor:
        for day_id in day_ids:
            executor.submit(upload_track, client, user, day_id, build_track())
            executor.submit(client.delete, f"/days/{day_id}", headers=user.headers)
    run_jobs()

    assert list(services.file_store.root_directory.rglob("*.gz")) == []
