from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from firnline.areas.router import router as areas_router
from firnline.auth.router import router as auth_router
from firnline.billing.router import router as billing_router
from firnline.database import create_database_engine, create_session_factory
from firnline.days.router import router as days_router
from firnline.dependencies import AppContext
from firnline.errors import ErrorResponse, register_error_handlers
from firnline.events.router import router as events_router
from firnline.forecasts.router import router as forecasts_router
from firnline.friends.router import router as friends_router
from firnline.health import router as health_router
from firnline.middleware import BodySizeLimitMiddleware, ServerTimeMiddleware
from firnline.planned_routes.router import router as planned_routes_router
from firnline.services import Services
from firnline.settings import Settings
from firnline.users.router import router as users_router

ROUTERS = (
    auth_router,
    users_router,
    days_router,
    planned_routes_router,
    friends_router,
    areas_router,
    forecasts_router,
    billing_router,
    events_router,
    health_router,
)


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_database_engine(settings.database_url)

    @asynccontextmanager
    async def manage_engine(_app: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()

    app = FastAPI(
        title="Firnline",
        version="1.0.0",
        lifespan=manage_engine,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The interactive documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = AppContext(settings, services, create_session_factory(engine))
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(ServerTimeMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
