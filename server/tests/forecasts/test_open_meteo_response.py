from datetime import date

import pytest
from pydantic import ValidationError

from firnline.forecasts.open_meteo_response import parse_forecast
from tests.forecasts.factories import HOUR_COUNT, build_location, build_response_body


def parse_days(**top_overrides):
    return parse_forecast(build_response_body(top=build_location(**top_overrides))).days


def test_temperatures_come_from_their_own_elevation():
    base = build_location(temperature_2m={14: 3})
    top = build_location(temperature_2m={5: -12})

    day = parse_forecast(build_response_body(base, top)).days[0]

    assert (day.base_min_temperature_c, day.base_max_temperature_c) == (-5, 3)
    assert (day.top_min_temperature_c, day.top_max_temperature_c) == (-12, -5)


def test_snowfall_is_summed_per_local_date():
    days = parse_days(snowfall={3: 0.7, 23: 1.4, 30: 5})

    assert [day.snowfall_cm for day in days] == [2.1, 5, 0, 0, 0, 0, 0]


def test_wind_is_the_daily_maximum():
    assert parse_days(wind_speed_10m={12: 55})[0].wind_speed_kmh == 55


def test_null_hour_makes_only_its_own_daily_value_unknown():
    days = parse_days(snowfall={HOUR_COUNT - 1: None})

    assert (days[5].snowfall_cm, days[6].snowfall_cm, days[6].wind_speed_kmh) == (0, None, 10)


@pytest.mark.parametrize(("level_m", "expected"), [(0, 0), (-150, 0), (-100_000, None)])
def test_freezing_level_range(level_m, expected):
    days = parse_days(freezing_level_height=dict.fromkeys(range(24), level_m))

    assert days[0].freezing_level_m == expected


@pytest.mark.parametrize(
    ("codes_by_hour", "expected"),
    [({2: 75, 3: 75, 4: 75}, 0), ({12: 71}, 0), ({11: 71, 12: 73, 13: 73}, 73)],
)
def test_weather_code_describes_the_skiing_hours(codes_by_hour, expected):
    assert parse_days(weather_code=codes_by_hour)[0].weather_code == expected


def test_days_before_the_current_time_are_dropped():
    assert parse_days(current_time="2030-01-02T00:15")[0].date == date(2030, 1, 2)


def test_response_with_only_nulls_has_no_data():
    top = build_location(temperature_2m=dict.fromkeys(range(HOUR_COUNT)))

    assert parse_forecast(build_response_body(top=top)) is None


def test_hourly_arrays_of_unequal_length_are_refused():
    top = build_location()
    top["hourly"]["snowfall"].pop()

    with pytest.raises(ValidationError, match="differ in length"):
        parse_forecast(build_response_body(top=top))
