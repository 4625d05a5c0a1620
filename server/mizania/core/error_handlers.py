"""Converts exceptions to the API's one error body."""

import logging
from collections.abc import Iterable, Mapping
from decimal import Decimal
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from mizania.core.errors import (
    DomainError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    UnexpectedError,
    list_error_codes,
)
from mizania.core.routing import RequestAlreadyCommittedError
from mizania.core.schemas import ApiModel

logger = logging.getLogger(__name__)

_CODES_BY_HTTP_STATUS = {404: NotFoundError.code, 413: PayloadTooLargeError.code}


def _add_error_codes(schema: dict[str, Any]) -> None:
    schema["enum"] = list_error_codes()


class ErrorBody(ApiModel):
    code: str = Field(json_schema_extra=_add_error_codes)
    message: str
    field_errors: dict[str, str] = Field(default={}, description="Error code by field name")
    details: dict[str, str] = Field(default={}, description="Values for the translated message")


def describe_domain_error(error: DomainError) -> ErrorBody:
    return ErrorBody(
        code=error.code,
        message=str(error),
        field_errors={error.field: error.code} if error.field else {},
        details={to_camel(name): _format_detail(value) for name, value in error.details.items()},
    )


def describe_validation_failures(failures: Iterable[Mapping[str, Any]]) -> ErrorBody:
    failures_by_field = {_get_field_name(failure): failure for failure in failures}
    return ErrorBody(
        code=InvalidInputError.code,
        message="; ".join(f"{name}: {item['msg']}" for name, item in failures_by_field.items()),
        field_errors={name: failure["type"] for name, failure in failures_by_field.items()},
    )


def build_error_response(error: DomainError) -> Response:
    return _build_response(error.status_code, describe_domain_error(error))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestAlreadyCommittedError)
    async def handle_repeated_request(_: Request, error: RequestAlreadyCommittedError) -> Response:
        return error.response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        body = describe_validation_failures(error.errors())
        return _build_response(InvalidInputError.status_code, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        code = _CODES_BY_HTTP_STATUS.get(error.status_code, InvalidInputError.code)
        body = ErrorBody(code=code, message=error.detail or HTTPStatus(error.status_code).phrase)
        return _build_response(error.status_code, body, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> Response:
        logger.error("Database operation failed: %s", error)
        return build_error_response(ServiceUnavailableError("the database is unavailable"))

    # Starlette raises the exception again after this response, so the server logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return build_error_response(UnexpectedError("the request failed; see the server log"))


def _build_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> Response:
    return JSONResponse(body.model_dump(by_alias=True), status_code, headers)


def _format_detail(value: object) -> str:
    return f"{value:.2f}" if isinstance(value, Decimal) else str(value)


def _get_field_name(failure: Mapping[str, Any]) -> str:
    first, *rest = failure["loc"] or ["body"]
    path = rest if rest and first in ("body", "query", "path") else [first, *rest]
    return ".".join(str(part) for part in path)
