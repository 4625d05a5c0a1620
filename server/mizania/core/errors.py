"""Base classes of the errors that the API reports to its callers."""

from typing import ClassVar


class DomainError(Exception):
    """An expected refusal.

    The message is technical. The app shows its own translation of `code`, filled in with
    `details`, under the input named by `field` (a camelCase JSON name) if there is one.
    """

    status_code: ClassVar[int]
    code: ClassVar[str]
    field: str | None = None

    def __init__(self, message: str, *, field: str | None = None, **details: object) -> None:
        super().__init__(message)
        self.field = field or self.field
        self.details = details


class UnauthenticatedError(DomainError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(DomainError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(DomainError):
    status_code = 422
    code = "invalid_input"


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"


class UnexpectedError(DomainError):
    status_code = 500
    code = "unexpected"


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"


class DuplicateNameError(ConflictError):
    code = "duplicate_name"
    field = "name"


class FutureDateError(InvalidInputError):
    code = "future_date"


class ReversedDateRangeError(InvalidInputError):
    code = "reversed_date_range"
    field = "to"


def list_error_codes(error_class: type[DomainError] = DomainError) -> list[str]:
    """Return the codes of every imported subclass of `error_class`."""
    codes: set[str] = set()
    for subclass in error_class.__subclasses__():
        codes.update([subclass.code, *list_error_codes(subclass)])
    return sorted(codes)
