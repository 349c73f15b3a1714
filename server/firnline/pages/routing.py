import logging
from collections.abc import Callable, Coroutine
from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from sqlalchemy.exc import OperationalError

from firnline.dependencies import get_app_context
from firnline.errors import ApiError
from firnline.pages.renderer import PageRenderer

logger = logging.getLogger(__name__)

static_router = APIRouter()
static_router.frontend("/static", directory=Path(__file__).parent / "static")


class PageRoute(APIRoute):
    """Answers errors with an HTML page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            context = await get_app_context(request)
            renderer = PageRenderer(request, context.settings)
            try:
                return await handle_request(request)
            except RequestValidationError:
                return renderer.render_page("errors/invalid_request.html", 422)
            except OperationalError:
                logger.exception("Database operation failed")
                return renderer.render_page("errors/service_unavailable.html", 503)
            except ApiError as error:
                template_name = f"errors/{error.code}.html"
                response = renderer.render_page(template_name, error.status_code, error=error)
                response.headers.update(error.headers or {})
                return response

        return handle_page_request


def create_page_router(prefix: str) -> APIRouter:
    """Each `ApiError` that the routes raise needs a template `pages/errors/{code}.html`."""
    return APIRouter(prefix=prefix, route_class=PageRoute, include_in_schema=False)
