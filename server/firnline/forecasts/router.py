from uuid import UUID

from fastapi import APIRouter

from firnline.auth.dependencies import CurrentUserId
from firnline.dependencies import CurrentAppContext
from firnline.forecasts import service
from firnline.forecasts.schemas import ForecastResponse

router = APIRouter(tags=["forecasts"])


@router.get("/areas/{area_id}/forecast")
async def get_forecast(
    area_id: UUID, _user_id: CurrentUserId, context: CurrentAppContext
) -> ForecastResponse:
    """`fetchedAt` is over an hour old only while the provider is failing."""
    return await service.get_forecast(context, area_id)
