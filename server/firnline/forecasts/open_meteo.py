import httpx2
from pydantic import BaseModel, ValidationError

from firnline.forecasts.open_meteo_response import CurrentValues, HourlyValues, parse_forecast
from firnline.forecasts.provider import (
    FORECAST_DAY_COUNT,
    ForecastLocation,
    ForecastProvider,
    ForecastProviderError,
)
from firnline.forecasts.schemas import Forecast
from firnline.forecasts.settings import WeatherSettings

# Status 400 also means an invalid key or parameter; only the reason distinguishes the cases.
NO_DATA_REASON = "No data is available for this location"
MAX_LOGGED_BODY_LENGTH = 200


def join_variable_names(model: type[BaseModel]) -> str:
    return ",".join(name for name in model.model_fields if name != "time")


def build_query_parameters(location: ForecastLocation) -> dict[str, str | int]:
    return {
        "latitude": f"{location.lat:.4f},{location.lat:.4f}",
        "longitude": f"{location.lon:.4f},{location.lon:.4f}",
        "elevation": f"{location.base_elev_m},{location.top_elev_m}",
        "current": join_variable_names(CurrentValues),
        "hourly": join_variable_names(HourlyValues),
        "forecast_days": FORECAST_DAY_COUNT,
        "timezone": "auto",
    }


class OpenMeteoProvider:
    def __init__(self, settings: WeatherSettings) -> None:
        self.settings = settings
        # Loading the certificates blocks, so it must not happen per request on the event loop.
        self.ssl_context = httpx2.create_ssl_context()

    async def send_request(self, location: ForecastLocation) -> httpx2.Response:
        api_key = self.settings.api_key
        async with httpx2.AsyncClient(
            base_url=str(self.settings.base_url),
            headers={"X-Api-Key": api_key.get_secret_value()} if api_key else None,
            verify=self.ssl_context,
            timeout=None,
        ) as client:
            try:
                return await client.get("/v1/forecast", params=build_query_parameters(location))
            except httpx2.HTTPError as error:
                raise ForecastProviderError(f"The request failed: {error!r}") from error

    async def fetch_forecast(self, location: ForecastLocation) -> Forecast | None:
        if self.settings.base_url is None:
            return None
        response = await self.send_request(location)
        if response.status_code == 400 and NO_DATA_REASON in response.text:
            return None
        if response.status_code != 200:
            body = response.text[:MAX_LOGGED_BODY_LENGTH]
            raise ForecastProviderError(f"status={response.status_code}, body={body!r}")
        try:
            return parse_forecast(response.content)
        except ValidationError as error:
            first_error = error.errors(include_url=False, include_input=False)[0]
            raise ForecastProviderError(f"Invalid response: {first_error}") from error


def create_forecast_provider(settings: WeatherSettings) -> ForecastProvider:
    return OpenMeteoProvider(settings)
