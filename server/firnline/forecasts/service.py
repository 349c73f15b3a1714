"""Holds neither a database connection nor a worker thread while it waits for the provider."""

import logging
from uuid import UUID

import anyio

from firnline.areas.models import SkiArea
from firnline.areas.service import get_area
from firnline.dependencies import AppContext, run_transaction
from firnline.errors import ApiError
from firnline.forecasts import cache
from firnline.forecasts.models import CachedForecast
from firnline.forecasts.provider import ForecastLocation, ForecastProviderError
from firnline.forecasts.schemas import ForecastResponse

PROVIDER_TIMEOUT_SEC = 10
INITIAL_POLL_INTERVAL_SEC = 0.1
MAX_POLL_INTERVAL_SEC = 2.0

logger = logging.getLogger(__name__)


class NoForecastDataError(ApiError):
    status_code = 404
    code = "no_forecast_data"


class ForecastProviderUnavailableError(ApiError):
    status_code = 503
    code = "forecast_provider_unavailable"


def get_forecast_location(area: SkiArea) -> ForecastLocation:
    return ForecastLocation(
        lat=(area.south + area.north) / 2,
        lon=(area.west + area.east) / 2,
        base_elev_m=area.base_elev_m,
        top_elev_m=area.top_elev_m,
    )


async def refresh_entry(context: AppContext, area: SkiArea) -> CachedForecast:
    provider = context.services.forecast_provider
    try:
        with anyio.fail_after(PROVIDER_TIMEOUT_SEC):
            forecast = await provider.fetch_forecast(get_forecast_location(area))
    except (ForecastProviderError, TimeoutError) as error:
        logger.warning("Forecast refresh failed for area_id=%s: %r", area.id, error)
        return await run_transaction(context, cache.record_failure, area.id)
    return await run_transaction(context, cache.store_forecast, area.id, forecast)


async def load_entry(context: AppContext, area: SkiArea) -> CachedForecast:
    """Refreshes an expired entry, or polls until the request that holds the lease has done so."""
    poll_interval_sec = INITIAL_POLL_INTERVAL_SEC
    while True:
        entry, has_lease = await run_transaction(context, cache.acquire_refresh_lease, area.id)
        if has_lease:
            return await refresh_entry(context, area)
        if not entry.is_refreshing:
            return entry
        await anyio.sleep(poll_interval_sec)
        poll_interval_sec = min(poll_interval_sec * 2, MAX_POLL_INTERVAL_SEC)


async def get_forecast(context: AppContext, area_id: UUID) -> ForecastResponse:
    entry = await load_entry(context, await run_transaction(context, get_area, area_id))
    if entry.fetched_at is None:
        raise ForecastProviderUnavailableError(
            f"The provider failed and no forecast is cached for area_id={area_id}"
        )
    if entry.payload is None:
        raise NoForecastDataError(f"The provider has no data for area_id={area_id}")
    return ForecastResponse.model_validate(entry.payload | {"fetched_at": entry.fetched_at})
