from unittest.mock import ANY
from uuid import uuid4

import pytest
from sqlalchemy import Engine, event

from tests.days.factories import build_day, build_track, save_day, upload_track
from tests.friends.actions import add_friend, list_friend_names

DAY_TOTALS = {"distanceM": 8000, "verticalM": 600, "movingSec": 1200, "maxSpeedKmh": 48.5}


def get_stats(client, user, friend):
    return client.get(f"/friends/{friend.id}/stats", headers=user.headers)


def count_queries(send_request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        send_request().raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_friend_receives_only_the_name_totals_and_dates(client, user, friend):
    totals = DAY_TOTALS | {"runCount": 2}
    save_day(client, friend, start="2025-01-15T09:00+01:00", title="Private", totals=totals)

    assert get_stats(client, user, friend).json() == {
        "id": str(friend.id),
        "displayName": "Friend",
        "since": ANY,
        "seasons": [
            {
                "season": "2024/25",
                "days": 1,
                "runs": 2,
                **DAY_TOTALS,
                "lastSkiedDate": "2025-01-15",
                "latestDay": {"localDate": "2025-01-15", **totals},
            }
        ],
    }


def test_friend_cannot_read_days_or_tracks(client, user, friend):
    day_id = save_day(client, user)
    upload_track(client, user, day_id, build_track()).raise_for_status()

    assert client.get("/days", headers=friend.headers).json()["records"] == []
    assert client.get(f"/days/{day_id}/track", headers=friend.headers).status_code == 404


def test_list_entry_equals_the_stats_without_the_latest_day(client, user, friend):
    save_day(client, friend)
    expected_entry = get_stats(client, user, friend).json()
    del expected_entry["seasons"][0]["latestDay"]

    assert client.get("/friends", headers=user.headers).json() == [expected_entry]


def test_each_season_has_its_own_last_skied_date(client, user, friend):
    save_day(client, user, start="2025-04-01T09:00+02:00")
    for local_date in ("2025-02-10", "2024-03-01", "2025-01-15"):
        save_day(client, friend, start=f"{local_date}T09:00+01:00")

    [entry] = client.get("/friends", headers=user.headers).json()

    assert [(season["season"], season["lastSkiedDate"]) for season in entry["seasons"]] == [
        ("2024/25", "2025-02-10"),
        ("2023/24", "2024-03-01"),
    ]


def test_deleted_day_is_no_longer_visible(client, user, friend):
    client.delete(f"/days/{save_day(client, friend)}", headers=friend.headers)

    assert get_stats(client, user, friend).json()["seasons"] == []


@pytest.mark.parametrize(
    ("method", "path", "body"), [("GET", "/friends", None), ("PUT", "/days/{id}", build_day())]
)
def test_query_count_is_independent_of_the_friend_count(
    client, create_user, user, friend, method, path, body
):
    def send_request():
        return client.request(method, path.format(id=uuid4()), headers=user.headers, json=body)

    expected_count = count_queries(send_request)
    for _ in range(3):
        other_friend = create_user()
        add_friend(client, user, other_friend)
        save_day(client, other_friend)

    assert count_queries(send_request) == expected_count > 0


def test_stats_of_a_friend_of_a_friend_are_not_found(client, create_user, user, friend):
    other_user = create_user()
    add_friend(client, friend, other_user)

    assert get_stats(client, user, other_user).status_code == 404


def test_removal_ends_access_in_both_directions(client, user, friend):
    assert client.delete(f"/friends/{friend.id}", headers=user.headers).status_code == 204

    assert get_stats(client, user, friend).status_code == 404
    assert get_stats(client, friend, user).status_code == 404


def test_removal_keeps_other_friendships(client, create_user, user, friend):
    add_friend(client, friend, create_user(display_name="Other"))

    client.delete(f"/friends/{friend.id}", headers=user.headers)

    assert list_friend_names(client, friend) == ["Other"]
