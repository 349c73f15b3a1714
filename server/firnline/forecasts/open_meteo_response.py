"""Parses an Open-Meteo response for an area's base and top, and aggregates its hours into days."""

from collections.abc import Callable
from datetime import date
from statistics import median_low
from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, Field, NaiveDatetime, TypeAdapter, model_validator

from firnline.forecasts.provider import FORECAST_DAY_COUNT
from firnline.forecasts.schemas import CurrentConditions, Forecast, ForecastDay

SKIING_HOURS = range(8, 18)
# WMO codes from here on are precipitation; lower codes are cloud cover and fog.
FIRST_PRECIPITATION_CODE = 51
MIN_PRECIPITATION_HOUR_COUNT = 2
MIN_FREEZING_LEVEL_M = -5_000
MAX_FREEZING_LEVEL_M = 9_000


def normalize_freezing_level(level_m: float | None) -> float | None:
    """Some models report a large sentinel, or extrapolate below sea level."""
    if level_m is None or not MIN_FREEZING_LEVEL_M <= level_m <= MAX_FREEZING_LEVEL_M:
        return None
    return max(level_m, 0)


FreezingLevel = Annotated[float | None, AfterValidator(normalize_freezing_level)]


class CurrentValues(BaseModel):
    time: NaiveDatetime
    temperature_2m: float | None
    weather_code: int | None
    wind_speed_10m: float | None
    wind_gusts_10m: float | None
    freezing_level_height: FreezingLevel


class HourlyValues(BaseModel):
    time: list[NaiveDatetime]
    temperature_2m: list[float | None]
    snowfall: list[float | None]
    freezing_level_height: list[FreezingLevel]
    wind_speed_10m: list[float | None]
    wind_gusts_10m: list[float | None]
    weather_code: list[int | None]

    @model_validator(mode="after")
    def require_equal_lengths(self) -> Self:
        if any(len(values) != len(self.time) for _name, values in self):
            raise ValueError("the hourly arrays differ in length")
        return self


class LocationValues(BaseModel):
    utc_offset_seconds: int
    current: CurrentValues
    hourly: HourlyValues


def require_equal_hours(locations: list[LocationValues]) -> list[LocationValues]:
    if locations[0].hourly.time != locations[-1].hourly.time:
        raise ValueError("hourly.time differs between the base and the top")
    return locations


# The locations are in request order, from the base to the top.
RESPONSE_ADAPTER = TypeAdapter[list[LocationValues]](
    Annotated[list[LocationValues], Field(min_length=2), AfterValidator(require_equal_hours)]
)


def select_weather_code(hourly_codes: list[int | None]) -> int | None:
    """Returns the median precipitation if it lasts long enough, else the median of all hours."""
    codes = [code for code in hourly_codes if code is not None]
    precipitation_codes = [code for code in codes if code >= FIRST_PRECIPITATION_CODE]
    if len(precipitation_codes) >= MIN_PRECIPITATION_HOUR_COUNT:
        return median_low(precipitation_codes)
    return median_low(codes) if codes else None


def aggregate_day(day: date, base: HourlyValues, top: HourlyValues) -> ForecastDay:
    indexes = [index for index, time in enumerate(top.time) if time.date() == day]

    def aggregate_hours(
        hourly_values: list[float | None], aggregate: Callable[[list[float]], float]
    ) -> float | None:
        values = [value for index in indexes if (value := hourly_values[index]) is not None]
        return round(aggregate(values), 1) if len(values) == len(indexes) else None

    return ForecastDay(
        date=day,
        weather_code=select_weather_code(
            [top.weather_code[index] for index in indexes if top.time[index].hour in SKIING_HOURS]
        ),
        base_min_temperature_c=aggregate_hours(base.temperature_2m, min),
        base_max_temperature_c=aggregate_hours(base.temperature_2m, max),
        top_min_temperature_c=aggregate_hours(top.temperature_2m, min),
        top_max_temperature_c=aggregate_hours(top.temperature_2m, max),
        snowfall_cm=aggregate_hours(top.snowfall, sum),
        wind_speed_kmh=aggregate_hours(top.wind_speed_10m, max),
        wind_gust_kmh=aggregate_hours(top.wind_gusts_10m, max),
        freezing_level_m=aggregate_hours(top.freezing_level_height, median_low),
    )


def parse_forecast(response_body: bytes) -> Forecast | None:
    """Returns None for a response without temperatures. Raises `ValidationError`."""
    base, *_, top = RESPONSE_ADAPTER.validate_json(response_body)
    today = top.current.time.date()
    dates = sorted({time.date() for time in top.hourly.time if time.date() >= today})
    days = [aggregate_day(day, base.hourly, top.hourly) for day in dates[:FORECAST_DAY_COUNT]]
    if all(day.top_max_temperature_c is None for day in days):
        return None
    current = CurrentConditions(
        weather_code=top.current.weather_code,
        base_temperature_c=base.current.temperature_2m,
        top_temperature_c=top.current.temperature_2m,
        wind_speed_kmh=top.current.wind_speed_10m,
        wind_gust_kmh=top.current.wind_gusts_10m,
        freezing_level_m=top.current.freezing_level_height,
    )
    return Forecast(utc_offset_min=top.utc_offset_seconds // 60, current=current, days=days)
