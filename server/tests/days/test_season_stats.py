import pytest
from sqlalchemy import select

from firnline.days.models import SeasonStats
from tests.days.factories import build_day, save_day


@pytest.fixture
def read_stats(session_factory):
    def read_stats_by_season():
        with session_factory() as db_session:
            return {stats.season: stats for stats in db_session.scalars(select(SeasonStats))}

    return read_stats_by_season


def test_days_of_a_season_are_aggregated(client, user, read_stats):
    save_day(client, user, totals={"verticalM": 900, "maxSpeedKmh": 70})
    save_day(client, user, totals={"verticalM": 300, "maxSpeedKmh": 50})

    stats = read_stats()["2024/25"]

    assert (stats.days, stats.runs, stats.vertical_m, stats.max_speed_kmh) == (2, 6, 1200, 70)


@pytest.mark.parametrize(
    ("start", "expected_season"),
    [
        ("2025-07-01T09:00:00+12:00", "2025/26"),
        ("2025-06-30T20:00:00-07:00", "2024/25"),
        ("2000-01-15T09:00:00+01:00", "1999/00"),
    ],
)
def test_season_follows_local_time(client, user, read_stats, start, expected_season):
    save_day(client, user, start=start)

    assert list(read_stats()) == [expected_season]


def test_newer_analysis_updates_the_season(client, user, read_stats):
    day_id = save_day(client, user)
    updated_at = build_day()["analysisUpdatedAt"] + 1

    save_day(client, user, day_id, totals={"verticalM": 600}, analysisUpdatedAt=updated_at)

    assert read_stats()["2024/25"].vertical_m == 600


def test_deletion_updates_the_season(client, user, read_stats):
    save_day(client, user)

    client.delete(f"/days/{save_day(client, user)}", headers=user.headers)

    assert read_stats()["2024/25"].days == 1


def test_deleting_the_last_day_removes_the_season(client, user, read_stats):
    client.delete(f"/days/{save_day(client, user)}", headers=user.headers)

    assert read_stats() == {}
