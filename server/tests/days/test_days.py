"""The merge rules are tested in e2e/contract, against this server and the in-memory one."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.days.factories import build_day, save_day


def test_saved_day_is_listed_unchanged(client, user):
    day_id = save_day(client, user, title="Powder'); --")

    records = client.get("/days", headers=user.headers).json()["records"]

    assert records == [build_day(title="Powder'); --", id=day_id, hasTrack=False)]


def test_concurrent_uploads_of_one_day_store_it_once(client, user):
    day_id = str(uuid4())

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: save_day(client, user, day_id), range(8)))

    assert len(client.get("/days", headers=user.headers).json()["records"]) == 1


def test_cursor_skips_no_day_during_concurrent_uploads(client, user):
    received_ids = set()
    cursor = "0"
    is_complete = False

    with ThreadPoolExecutor(8) as executor:
        uploads = [executor.submit(save_day, client, user) for _ in range(30)]
        while not is_complete:
            is_complete = all(upload.done() for upload in uploads)
            page = client.get("/days", headers=user.headers, params={"since": cursor}).json()
            received_ids.update(record["id"] for record in page["records"])
            cursor = page["cursor"]

    assert received_ids == {upload.result() for upload in uploads}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("title", "A" * 101), ("title", "A\x00"), ("areaName", "\x00"), ("utcOffsetMin", 10**12)],
)
def test_invalid_value_is_refused_with_its_field_name(client, user, field_name, value):
    body = build_day(**{field_name: value})

    response = client.put(f"/days/{uuid4()}", headers=user.headers, json=body)

    assert response.status_code == 422
    assert field_name in response.json()["message"]


def test_malformed_cursor_is_refused(client, user):
    assert client.get("/days?since=yesterday", headers=user.headers).status_code == 422
