"""Weather values are those of the area's top unless named otherwise. Null means unknown."""

import datetime

from firnline.schemas import ApiModel, Timestamp


class CurrentConditions(ApiModel):
    weather_code: int | None
    base_temperature_c: float | None
    top_temperature_c: float | None
    wind_speed_kmh: float | None
    wind_gust_kmh: float | None
    freezing_level_m: float | None


class ForecastDay(ApiModel):
    date: datetime.date
    weather_code: int | None
    base_min_temperature_c: float | None
    base_max_temperature_c: float | None
    top_min_temperature_c: float | None
    top_max_temperature_c: float | None
    snowfall_cm: float | None
    wind_speed_kmh: float | None
    wind_gust_kmh: float | None
    freezing_level_m: float | None


class Forecast(ApiModel):
    utc_offset_min: int
    current: CurrentConditions
    days: list[ForecastDay]


class ForecastResponse(Forecast):
    fetched_at: Timestamp
