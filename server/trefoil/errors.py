"""Domain errors and the handlers that turn them into responses."""

from typing import Any, ClassVar, Literal

from fastapi import HTTPException, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel

ErrorCode = Literal[
    "body_timeout",
    "database_unavailable",
    "invalid_token",
    "rate_limit",
    "record_limit",
    "unknown_device",
    "unknown_plant",
]


class ErrorResponse(BaseModel):
    detail: str
    code: ErrorCode


class ApiError(HTTPException):
    """An error with a fixed status, code and message, sent as an `ErrorResponse`."""

    http_status: ClassVar[int]
    code: ClassVar[ErrorCode]
    message: ClassVar[str]

    def __init__(self, headers: dict[str, str] | None = None) -> None:
        super().__init__(self.http_status, self.message, headers)


class InvalidTokenError(ApiError):
    http_status = status.HTTP_401_UNAUTHORIZED
    code = "invalid_token"
    message = "The bearer token is missing, malformed, expired or revoked"

    def __init__(self) -> None:
        super().__init__({"WWW-Authenticate": "Bearer"})


class UnknownDeviceError(ApiError):
    http_status = status.HTTP_404_NOT_FOUND
    code = "unknown_device"
    message = "deviceId is not registered"


class BodyTimeoutError(ApiError):
    http_status = status.HTTP_408_REQUEST_TIMEOUT
    code = "body_timeout"
    message = "The rest of the request body did not arrive"

    def __init__(self) -> None:
        super().__init__({"Connection": "close"})


class UnknownPlantError(ApiError):
    http_status = status.HTTP_409_CONFLICT
    code = "unknown_plant"
    message = "plantId does not reference a stored plant of this device"


class RecordLimitError(ApiError):
    http_status = status.HTTP_403_FORBIDDEN
    code = "record_limit"
    message = "The new records would take the journal above its record limit"


class RateLimitError(ApiError):
    http_status = status.HTTP_429_TOO_MANY_REQUESTS
    code = "rate_limit"
    message = "Rate limit exceeded; Retry-After gives the delay in seconds"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__({"Retry-After": str(retry_after_seconds)})


class DatabaseUnavailableError(ApiError):
    http_status = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "database_unavailable"
    message = "The database is unavailable"


class InvalidFieldError(RequestValidationError):
    """A 422 for a body field whose validity depends on more than the body."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__([{"type": "value_error", "loc": ("body", field_name), "msg": message}])


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that raises `error_classes`."""
    return {
        error_class.http_status: {"model": ErrorResponse, "description": error_class.message}
        for error_class in error_classes
    }


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(detail=error.message, code=error.code)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Omit the rejected input: FastAPI's handler echoes it, and fails on NaN and surrogates."""
    details = [{key: detail[key] for key in ("type", "loc", "msg")} for detail in error.errors()]
    return JSONResponse({"detail": details}, status.HTTP_422_UNPROCESSABLE_CONTENT)
