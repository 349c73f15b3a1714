"""Generates winter weather from the date and the location, so the week advances daily."""

import math
import random
from datetime import date, datetime, timedelta, timezone
from typing import NamedTuple

from firnline.forecasts.provider import FORECAST_DAY_COUNT, ForecastLocation
from firnline.forecasts.schemas import CurrentConditions, Forecast, ForecastDay

LAPSE_RATE_C_PER_M = 0.0055
DAILY_TEMPERATURE_RANGE_C = 5
WARMEST_HOUR = 14
GUST_FACTOR = 1.7


class DayWeather(NamedTuple):
    weather_code: int
    top_max_temperature_c: float
    snowfall_cm: float
    wind_speed_kmh: float


# A cold front, a spell of high pressure, then the next front.
WEATHER_CYCLE = (
    DayWeather(75, -6, 18, 28),
    DayWeather(73, -9, 9, 33),
    DayWeather(1, -11, 0, 13),
    DayWeather(0, -6, 0, 8),
    DayWeather(2, -3, 0, 14),
    DayWeather(3, -4, 0, 25),
    DayWeather(71, -6, 4, 19),
    DayWeather(2, -5, 0, 16),
)


def generate_weather(location: ForecastLocation, day: date) -> DayWeather:
    seed = day.toordinal() + location.top_elev_m
    generator = random.Random(seed)
    typical = WEATHER_CYCLE[seed % len(WEATHER_CYCLE)]
    return DayWeather(
        typical.weather_code,
        round(typical.top_max_temperature_c + generator.uniform(-1.5, 1.5), 1),
        round(typical.snowfall_cm * generator.uniform(0.7, 1.3), 1),
        round(typical.wind_speed_kmh * generator.uniform(0.8, 1.2), 1),
    )


def get_base_temperature_c(location: ForecastLocation, top_temperature_c: float) -> float:
    vertical_m = location.top_elev_m - location.base_elev_m
    return round(top_temperature_c + vertical_m * LAPSE_RATE_C_PER_M, 1)


def get_freezing_level_m(location: ForecastLocation, top_temperature_c: float) -> float:
    return max(0, round(location.top_elev_m + top_temperature_c / LAPSE_RATE_C_PER_M, -1))


def generate_day(location: ForecastLocation, day: date) -> ForecastDay:
    weather = generate_weather(location, day)
    top_max_c = weather.top_max_temperature_c
    top_min_c = round(top_max_c - DAILY_TEMPERATURE_RANGE_C, 1)
    return ForecastDay(
        date=day,
        weather_code=weather.weather_code,
        base_min_temperature_c=get_base_temperature_c(location, top_min_c),
        base_max_temperature_c=get_base_temperature_c(location, top_max_c),
        top_min_temperature_c=top_min_c,
        top_max_temperature_c=top_max_c,
        snowfall_cm=weather.snowfall_cm,
        wind_speed_kmh=weather.wind_speed_kmh,
        wind_gust_kmh=round(weather.wind_speed_kmh * GUST_FACTOR),
        freezing_level_m=get_freezing_level_m(location, (top_min_c + top_max_c) / 2),
    )


def generate_current_conditions(location: ForecastLocation, now: datetime) -> CurrentConditions:
    weather = generate_weather(location, now.date())
    cooling_ratio = (1 - math.cos((now.hour - WARMEST_HOUR) / 24 * math.tau)) / 2
    top_c = round(weather.top_max_temperature_c - cooling_ratio * DAILY_TEMPERATURE_RANGE_C, 1)
    return CurrentConditions(
        weather_code=weather.weather_code,
        base_temperature_c=get_base_temperature_c(location, top_c),
        top_temperature_c=top_c,
        wind_speed_kmh=weather.wind_speed_kmh,
        wind_gust_kmh=round(weather.wind_speed_kmh * GUST_FACTOR),
        freezing_level_m=get_freezing_level_m(location, top_c),
    )


def generate_forecast(location: ForecastLocation) -> Forecast:
    utc_offset_min = round(location.lon / 15) * 60
    now = datetime.now(timezone(timedelta(minutes=utc_offset_min)))
    dates = [now.date() + timedelta(days=offset) for offset in range(FORECAST_DAY_COUNT)]
    return Forecast(
        utc_offset_min=utc_offset_min,
        current=generate_current_conditions(location, now),
        days=[generate_day(location, day) for day in dates],
    )


class GeneratedForecastProvider:
    async def fetch_forecast(self, location: ForecastLocation) -> Forecast:
        return generate_forecast(location)
