from dataclasses import dataclass
from typing import Protocol

from firnline.forecasts.schemas import Forecast

FORECAST_DAY_COUNT = 7


@dataclass(frozen=True)
class ForecastLocation:
    lat: float
    lon: float
    base_elev_m: int
    top_elev_m: int


class ForecastProviderError(Exception):
    """The provider is unreachable, refused the request or sent an invalid response."""


class ForecastProvider(Protocol):
    async def fetch_forecast(self, location: ForecastLocation) -> Forecast | None:
        """Returns None when there is no data for `location`. The caller applies the timeout."""
