import gzip
import json
from datetime import datetime
from uuid import uuid4

from firnline.schemas import serialize_timestamp


def build_day(start="2025-01-15T09:00:00+01:00", totals=None, **fields):
    start_time = datetime.fromisoformat(start)
    ended_at = serialize_timestamp(start_time) + 3_600_000
    analysis = {
        "distanceM": 12_000,
        "verticalM": 900,
        "movingSec": 1800,
        "maxSpeedKmh": 55.5,
        "runCount": 3,
        "lapCount": 3,
        "runDistanceM": 7000,
        "runVerticalM": 890,
        "runs": [],
        "laps": [],
        "intervals": [],
        "exclusions": [],
        "edits": {"trim": None, "includedRanges": [], "excludedRanges": []},
        "thumbnail": [],
    }
    return {
        "startedAt": serialize_timestamp(start_time),
        "endedAt": ended_at,
        "utcOffsetMin": int(start_time.utcoffset().total_seconds() // 60),
        "healthSaved": False,
        "title": "",
        "titleUpdatedAt": ended_at,
        "areaId": None,
        "areaName": None,
        "analysis": analysis | (totals or {}),
        "analysisUpdatedAt": ended_at,
    } | fields


def build_full_day(run_count):
    """Fills every list of the analysis, in the proportions of a recorded day."""
    time_range = {"startT": 1_736_928_000_000, "endT": 1_736_928_300_000}
    descent = time_range | {"distanceM": 1900, "verticalM": 410}
    piste = {"name": "Home Run", "ref": "1", "difficulty": "easy", "isUngroomed": False}
    lift = {"name": "Summit", "liftType": "chair_lift"}
    run = descent | {"avgSpeedKmh": 27.1, "maxSpeedKmh": 61.4, "pistes": [piste] * 2}
    coordinates = [[14.5 + index / 1e4, 46.3 - index / 1e4] for index in range(6 * run_count)]
    return build_day(
        totals={
            "runs": [run | {"index": index, "lapIndex": index} for index in range(run_count)],
            "laps": [{"index": index, "lift": lift} for index in range(run_count)],
            "intervals": [time_range | {"kind": "run"}] * 3 * run_count,
            "exclusions": [descent | {"reason": "liftDown", "lift": lift}],
            "edits": {
                "trim": time_range,
                "includedRanges": [time_range],
                "excludedRanges": [time_range],
            },
            "thumbnail": [coordinates],
        }
    )


def save_day(client, user, day_id=None, **fields):
    day_id = day_id or str(uuid4())
    client.put(f"/days/{day_id}", headers=user.headers, json=build_day(**fields)).raise_for_status()
    return day_id


def build_track(point_count=2, **columns):
    delta_count = point_count - 1
    document = {
        "formatVersion": 1,
        "t": [1_736_928_000_000] + [1000] * delta_count,
        "lat": [46_000_000] + [-1] * delta_count,
        "lon": [14_000_000] + [1] * delta_count,
        "altM": [None] + [0] * delta_count,
        "accuracyM": [None] * point_count,
        "speedMs": [-100] + [0] * delta_count,
        "segmentIndex": [0] * point_count,
    }
    return gzip.compress(json.dumps(document | columns).encode(), compresslevel=1)


def upload_track(client, user, day_id, content):
    return client.put(f"/days/{day_id}/track", headers=user.headers, files={"track": content})
