"""Maps exceptions to `{code, message}` responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from firnline.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """Base class of domain exceptions. The app translates `code`; the message is for developers."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    headers: Mapping[str, str] | None = None


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, str(error), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        field_path = ".".join(str(part) for part in first_error["loc"])
        return create_error_response(422, "invalid_request", f"{field_path}: {first_error['msg']}")

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        # The name of status 413 differs between Python versions.
        is_too_large = error.status_code == 413
        code = "body_too_large" if is_too_large else HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed", exc_info=error)
        return create_error_response(503, "service_unavailable", "The database is unavailable")
