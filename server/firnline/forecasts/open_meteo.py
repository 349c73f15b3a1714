from firnline.forecasts.provider import ForecastProvider
from firnline.forecasts.settings import WeatherSettings


def create_forecast_provider(settings: WeatherSettings) -> ForecastProvider:
    raise NotImplementedError
