"""Builds Open-Meteo responses."""

import json

HOUR_COUNT = 7 * 24
DEFAULT_VALUES = {
    "temperature_2m": -5,
    "snowfall": 0,
    "freezing_level_height": 900,
    "wind_speed_10m": 10,
    "wind_gusts_10m": 20,
    "weather_code": 0,
}


def build_location(current_time="2030-01-01T09:15", **hourly_overrides):
    """Each override maps hour indexes to values."""
    times = [f"2030-01-{index // 24 + 1:02}T{index % 24:02}:00" for index in range(HOUR_COUNT)]
    hourly = {
        name: [hourly_overrides.get(name, {}).get(index, default) for index in range(HOUR_COUNT)]
        for name, default in DEFAULT_VALUES.items()
    }
    return {
        "utc_offset_seconds": 3600,
        "current": {"time": current_time} | DEFAULT_VALUES,
        "hourly": {"time": times} | hourly,
    }


def build_response_body(base=None, top=None):
    return json.dumps([base or build_location(), top or build_location()]).encode()
