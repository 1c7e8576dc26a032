"""Errors that services raise. Their messages are shown to users as they are."""

import errno

from psycopg.errors import DiskFull


class ApiError(Exception):
    status_code: int
    code: str

    def __init__(
        self, message: str, *, code: str | None = None, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.fields = fields or {}
        if code is not None:
            self.code = code


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidFieldError(ApiError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, field: str, message: str, *, code: str | None = None) -> None:
        super().__init__(message, code=code, fields={field: message})


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"

    def __init__(self) -> None:
        super().__init__("The server is unavailable right now. Try again in a moment.")


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"

    def __init__(self) -> None:
        super().__init__("The server is out of storage space, so this wasn't saved. Try later.")


def is_disk_full(error: BaseException | None) -> bool:
    """Return whether `error`, or one of its causes, reports a full disk or an exceeded quota."""
    if error is None:
        return False
    if isinstance(error, OSError):
        return error.errno in (errno.ENOSPC, errno.EDQUOT)
    return isinstance(error, DiskFull) or is_disk_full(error.__cause__)
