import threading
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl, urlsplit

import anyio
import pytest

from firnline.forecasts.open_meteo import create_forecast_provider
from firnline.forecasts.provider import ForecastLocation, ForecastProviderError
from firnline.forecasts.settings import WeatherSettings
from tests.forecasts.factories import build_response_body

LOCATION = ForecastLocation(lat=46.29871, lon=14.53049, base_elev_m=1474, top_elev_m=1962)


class UpstreamHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_url = urlsplit(self.path)
        self.server.request_headers = self.headers
        if self.server.reply is not None:
            status_code, body = self.server.reply
            self.send_response(status_code)
            self.end_headers()
            self.wfile.write(body)


@pytest.fixture
def upstream():
    with HTTPServer(("127.0.0.1", 0), UpstreamHandler) as server:
        server.base_url = f"http://127.0.0.1:{server.server_port}/weather"
        server.reply = (200, build_response_body())
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def fetch_forecast(**settings):
    return anyio.run(create_forecast_provider(WeatherSettings(**settings)).fetch_forecast, LOCATION)


def test_unset_base_url_means_no_data():
    assert fetch_forecast() is None


def test_returns_the_parsed_forecast(upstream):
    forecast = fetch_forecast(base_url=upstream.base_url)

    assert (len(forecast.days), forecast.utc_offset_min) == (7, 60)


def test_one_request_carries_base_and_top(upstream):
    fetch_forecast(base_url=upstream.base_url)

    assert upstream.request_url.path == "/weather/v1/forecast"
    assert dict(parse_qsl(upstream.request_url.query)) == {
        "latitude": "46.2987,46.2987",
        "longitude": "14.5305,14.5305",
        "elevation": "1474,1962",
        "current": "temperature_2m,weather_code,wind_speed_10m,wind_gusts_10m,"
        "freezing_level_height",
        "hourly": "temperature_2m,snowfall,freezing_level_height,wind_speed_10m,wind_gusts_10m,"
        "weather_code",
        "forecast_days": "7",
        "timezone": "auto",
    }


def test_api_key_is_sent_as_a_header(upstream):
    fetch_forecast(base_url=upstream.base_url, api_key="secret")

    assert upstream.request_headers["X-Api-Key"] == "secret"


def test_location_without_coverage_has_no_data(upstream):
    upstream.reply = (400, b'{"error":true,"reason":"No data is available for this location"}')

    assert fetch_forecast(base_url=upstream.base_url) is None


@pytest.mark.parametrize(
    ("reply", "expected_message"),
    [
        ((400, b'{"error":true,"reason":"The supplied API key is invalid."}'), "key is invalid"),
        ((429, b'{"error":true,"reason":"Too many requests"}'), "status=429"),
        ((200, b'{"latitude":nan}'), "Invalid JSON"),
        ((200, b'{"daily":{}}'), "Invalid response"),
        (None, "The request failed"),
    ],
)
def test_unusable_reply_raises_provider_error(upstream, reply, expected_message):
    upstream.reply = reply

    with pytest.raises(ForecastProviderError, match=expected_message):
        fetch_forecast(base_url=upstream.base_url)
