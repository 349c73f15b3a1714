from uuid import UUID

from fastapi import APIRouter, Depends

from firnline.auth.dependencies import BearerCredentials
from firnline.auth.sessions import authenticate_token
from firnline.dependencies import CurrentAppContext
from firnline.forecasts import service
from firnline.forecasts.schemas import ForecastResponse

router = APIRouter(tags=["forecasts"])


async def require_session(credentials: BearerCredentials, context: CurrentAppContext) -> None:
    """Unlike `CurrentUser`, releases its database connection before the route runs."""
    await service.run_transaction(
        context, authenticate_token, context.settings, credentials.credentials
    )


@router.get("/areas/{area_id}/forecast", dependencies=[Depends(require_session)])
async def get_forecast(area_id: UUID, context: CurrentAppContext) -> ForecastResponse:
    """`fetchedAt` is over an hour old only while the provider is failing."""
    return await service.get_forecast(context, area_id)
