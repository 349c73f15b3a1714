from uuid import uuid4

from firnline.schemas import MAX_TIMESTAMP_MS
from tests.days.factories import build_track, save_day, upload_track
from tests.planned_routes.factories import build_route

RECORD_ID = str(uuid4())
ROUTE_PATH = f"/planned-routes/{RECORD_ID}"
READ_PATHS = ["/days", f"/days/{RECORD_ID}/track", "/planned-routes"]


def read_records(client, user):
    return [client.get(path, headers=user.headers).content for path in READ_PATHS]


def write_records(client, user, name, updated_at):
    save_day(client, user, RECORD_ID, title=name, titleUpdatedAt=updated_at)
    upload_track(client, user, RECORD_ID, build_track(1, t=[updated_at])).raise_for_status()
    route = build_route(1) | {"name": name, "updatedAt": updated_at}
    client.put(ROUTE_PATH, headers=user.headers, json=route).raise_for_status()


def test_friend_reads_no_record_of_the_user(client, user, friend):
    expected_records = read_records(client, friend)

    write_records(client, user, "Private", updated_at=1)

    assert read_records(client, friend) == expected_records


def test_friend_cannot_overwrite_a_record_by_its_id(client, user, friend):
    write_records(client, user, "Original", updated_at=1)
    expected_records = read_records(client, user)

    write_records(client, friend, "Overwritten", updated_at=MAX_TIMESTAMP_MS)

    assert read_records(client, user) == expected_records


def test_friend_cannot_delete_a_record_by_its_id(client, run_jobs, user, friend):
    write_records(client, user, "Original", updated_at=1)
    write_records(client, friend, "Same id", updated_at=2)
    expected_records = read_records(client, user)

    client.delete(f"/days/{RECORD_ID}", headers=friend.headers).raise_for_status()
    client.delete(ROUTE_PATH, headers=friend.headers).raise_for_status()
    run_jobs()

    assert read_records(client, user) == expected_records
