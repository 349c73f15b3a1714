import asyncio
import threading
from concurrent.futures import Future
from contextlib import contextmanager

from dev.server.forecast_provider import generate_forecast
from firnline.forecasts.provider import ForecastProviderError

WAIT_TIMEOUT_SEC = 30


class FakeForecastProvider:
    def __init__(self):
        self.requested_locations = []
        self.has_data = True
        self.is_failing = False
        self._call_semaphore = threading.Semaphore(0)
        self._unblocked = None

    async def fetch_forecast(self, location):
        self.requested_locations.append(location)
        self._call_semaphore.release()
        if self._unblocked is not None:
            await asyncio.shield(asyncio.wrap_future(self._unblocked))
        if self.is_failing:
            raise ForecastProviderError("Simulated failure")
        return generate_forecast(location) if self.has_data else None

    @contextmanager
    def block_calls(self):
        self._unblocked = Future()
        try:
            yield
        finally:
            self._unblocked.set_result(None)

    def wait_for_calls(self, call_count):
        for _ in range(call_count):
            assert self._call_semaphore.acquire(timeout=WAIT_TIMEOUT_SEC)
