"""Conversion of exceptions to the API's error format."""

import logging
from http import HTTPStatus
from typing import Any

import redis
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from tossup.core.errors import (
    ApiError,
    ErrorResponse,
    InternalError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    convert_pydantic_errors,
)

logger = logging.getLogger(__name__)

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    "5XX": {"model": ErrorResponse, "description": "The request failed and can be retried"},
}

_OUTAGE_ERRORS = (
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.TimeoutError,
    redis.ConnectionError,
    redis.TimeoutError,
)


def convert_exception(exception: Exception) -> ApiError:
    """Return the error that a client receives for `exception`, and log a server fault."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        # FastAPI starts each location with "body", "query" or "path".
        return convert_pydantic_errors(exception.errors(), prefix_length=1)
    if isinstance(exception, _OUTAGE_ERRORS):
        logger.warning("Backing service unavailable: %r", getattr(exception, "orig", exception))
        return ServiceUnavailableError()
    logger.error("Unhandled exception", exc_info=exception)
    return InternalError()


async def _handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    retry_after = error.body.retry_after_seconds
    headers = {} if retry_after is None else {"Retry-After": str(retry_after)}
    return JSONResponse(error.serialize(), error.status, headers)


async def _handle_http_exception(_request: Request, exception: Exception) -> JSONResponse:
    assert isinstance(exception, HTTPException)
    is_too_large = exception.status_code == PayloadTooLargeError.status
    code = (
        PayloadTooLargeError.code
        if is_too_large
        else HTTPStatus(exception.status_code).name.lower()
    )
    body = {"code": code, "message": exception.detail}
    return JSONResponse(body, exception.status_code, exception.headers)


def add_error_handlers(app: FastAPI) -> None:
    app.add_exception_handler(HTTPException, _handle_http_exception)
    for exception_type in (ApiError, RequestValidationError, *_OUTAGE_ERRORS, Exception):
        app.add_exception_handler(exception_type, _handle_exception)
