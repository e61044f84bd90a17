"""The errors that services raise. `error_handlers` turns them into responses."""

from collections.abc import Sequence
from http import HTTPStatus

from pydantic_core import ErrorDetails

from tereno.core.schemas import ErrorBody

MAX_REPORTED_ERROR_COUNT = 10


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody(code=code, message=message, field_errors=field_errors)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    def __init__(self, message: str, code: str = "invalid_token") -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "forbidden", message)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", message)


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class TooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "too_large", message)


class InvalidInputError(ApiError):
    def __init__(
        self,
        message: str,
        field_errors: dict[str, str] | None = None,
        code: str = "validation_failed",
    ) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, field_errors)


class TooManyAttemptsError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        message = f"Too many failed sign-ins. Retry in {retry_after_seconds} seconds."
        super().__init__(HTTPStatus.TOO_MANY_REQUESTS, "too_many_attempts", message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, code, message)


def convert_validation_errors(errors: Sequence[ErrorDetails]) -> InvalidInputError:
    """Describe Pydantic's `errors` without their input, which may be secret or unencodable."""
    errors_by_path = {
        ".".join(map(str, error["loc"])).removeprefix("body."): error
        for error in errors[:MAX_REPORTED_ERROR_COUNT]
    }
    return InvalidInputError(
        "; ".join(f"{path}: {error['msg']}" for path, error in errors_by_path.items()),
        {path: error["type"] for path, error in errors_by_path.items()},
    )
