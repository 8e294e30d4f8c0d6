"""Errors that a client can receive, over HTTP or in a socket acknowledgement."""

from collections.abc import Mapping, Sequence
from typing import Any, ClassVar

from pydantic import ConfigDict

from tossup.core.schemas import Schema


class ErrorResponse(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    fields: dict[str, str] | None = None
    """On 422: the error code of each invalid field."""
    limit: str | None = None
    """On 429: the name of the exceeded limit."""
    retry_after_seconds: int | None = None


class ApiError(Exception):
    """Subclasses set `status`, `code` and `default_message`."""

    status: ClassVar[int]
    code: ClassVar[str]
    default_message: ClassVar[str]

    def __init__(self, message: str | None = None, **details: Any) -> None:
        """`details` are the optional fields of `ErrorResponse`."""
        self.body = ErrorResponse(
            code=self.code, message=message or self.default_message, **details
        )
        super().__init__(self.body.message)

    def serialize(self) -> dict[str, Any]:
        return self.body.model_dump(exclude_none=True)


class UnauthenticatedError(ApiError):
    status = 401
    code = "unauthenticated"
    default_message = "The bearer token is missing, invalid, expired or revoked"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"
    default_message = "The signed-in user may not perform this action"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    default_message = "The resource does not exist or is not visible to the signed-in user"


class PayloadTooLargeError(ApiError):
    status = 413
    code = "payload_too_large"
    default_message = "The request body is too large"


class ValidationFailedError(ApiError):
    status = 422
    code = "validation_failed"
    default_message = "The request is invalid"


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"
    default_message = "A rate limit was exceeded"


class InternalError(ApiError):
    status = 500
    code = "internal_error"
    default_message = "The server failed to process the request"


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
    default_message = "The server cannot reach its database or Redis; retry the request"


def create_field_error(field: str, code: str, message: str) -> ValidationFailedError:
    """Report one invalid field. `field` is its name in JSON."""
    return ValidationFailedError(f"{field}: {message}", fields={field: code})


def _get_field_path(error: Mapping[str, Any], prefix_length: int) -> str:
    # The location of a JSON syntax error is an offset in the body, not a field.
    segments = () if error["type"] == "json_invalid" else error["loc"][prefix_length:]
    return ".".join(map(str, segments)) or "body"


def convert_pydantic_errors(
    errors: Sequence[Mapping[str, Any]], *, prefix_length: int = 0
) -> ValidationFailedError:
    """Name each field by its dotted path, without the first `prefix_length` segments."""
    errors_by_field = {_get_field_path(error, prefix_length): error for error in errors}
    return ValidationFailedError(
        "; ".join(f"{field}: {error['msg']}" for field, error in errors_by_field.items()),
        fields={field: error["type"] for field, error in errors_by_field.items()},
    )
