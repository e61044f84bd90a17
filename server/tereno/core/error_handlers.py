"""Gives every failure the same `ErrorBody` response."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tereno.core.errors import ApiError, UnavailableError, convert_validation_errors
from tereno.core.logs import REQUEST_ID_HEADER

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(by_alias=True), error.status, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps whatever is raised while it reads the body, such as the size limit.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        status = HTTPStatus(error.status_code)
        api_error = ApiError(status, status.name.lower(), error.detail)
        api_error.headers.update(error.headers or {})
        return build_error_response(api_error)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(
            UnavailableError("database_unavailable", "The database is unavailable.")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> JSONResponse:
        error = ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The request failed.")
        # Starlette calls this handler outside the middleware that sets these headers.
        error.headers[REQUEST_ID_HEADER] = request.scope["request_id"]
        error.headers["Cache-Control"] = "no-store"
        return build_error_response(error)
