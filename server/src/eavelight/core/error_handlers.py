"""Converts every failure to an HTTP response with the body {code, message, fields}."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_snake
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from eavelight.core.errors import ApiError, StorageFullError, UnavailableError, is_disk_full
from eavelight.core.schemas import Schema

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 1_000

FIELD_LABELS = {
    "qty": "Quantity",
    "lat": "Latitude",
    "lng": "Longitude",
    "checkNo": "Check number",
    "depositPct": "Deposit",
    "defaultDepositPct": "Default deposit",
    "discountPct": "Discount",
}

# Keys are Pydantic error types; other types keep Pydantic's message.
VALIDATION_MESSAGES = {
    "missing": "This is required",
    "json_invalid": "The request is not valid JSON",
    "string_too_short": "This is required",
    "string_too_long": "Use at most {max_length} characters",
    "string_unicode": "Remove the unreadable character",
    "too_short": "Add at least {min_length}",
    "too_long": "Use at most {max_length}",
    "greater_than": "Must be greater than {gt}",
    "greater_than_equal": "Must be {ge} or more",
    "less_than_equal": "Must be {le} or less",
    "decimal_max_places": "Use at most {decimal_places} decimal places",
    "int_type": "Must be a whole number",
    "value_error": "{error}",
}


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str]


def create_error_response(
    status_code: int, code: str, message: str, fields: dict[str, str] | None = None
) -> JSONResponse:
    body = ErrorBody(code=code, message=message, fields=fields or {})
    return JSONResponse(body.model_dump(), status_code)


def convert_api_error(error: ApiError) -> JSONResponse:
    return create_error_response(error.status_code, error.code, error.message, error.fields)


def report_service_failure(error: Exception) -> JSONResponse:
    logger.error("PostgreSQL, Redis, the disk or memory failed during a request", exc_info=error)
    return convert_api_error(StorageFullError() if is_disk_full(error) else UnavailableError())


def get_field_label(location: tuple[str | int, ...]) -> str:
    name = next(part for part in reversed(location) if isinstance(part, str))
    return FIELD_LABELS.get(name) or to_snake(name).replace("_", " ").capitalize()


def get_validation_message(error: dict[str, Any]) -> str:
    # A length rule that follows a validator reports blank text as "too_short", like a list.
    if error["type"] == "too_short" and isinstance(error["input"], str):
        return VALIDATION_MESSAGES["string_too_short"]
    template = VALIDATION_MESSAGES.get(error["type"])
    return template.format(**error.get("ctx", {})) if template else str(error["msg"])


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return convert_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        details = error.errors()[:MAX_FIELD_ERROR_COUNT]
        # The first part of a location is its source: body, query, path or header.
        fields = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): get_validation_message(detail)
            for detail in details
        }
        message = f"{get_field_label(details[0]['loc'])}: {get_validation_message(details[0])}"
        return create_error_response(422, "invalid_input", message, fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a failure to spool an upload to the temporary directory as a 400.
        if is_disk_full(error):
            return report_service_failure(error)
        code = HTTPStatus(error.status_code).name.lower()
        response = create_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    @app.exception_handler(OSError)
    @app.exception_handler(MemoryError)
    async def handle_service_error(request: Request, error: Exception) -> JSONResponse:
        return report_service_failure(error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(500, "server_error", "Something went wrong. Try again.")
