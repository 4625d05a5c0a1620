"""JSON logs on standard error, one object per line, free of secrets and personal data."""

import logging
import logging.config
import re

import structlog
from asgi_correlation_id import correlation_id
from structlog.typing import EventDict, WrappedLogger

# PostgreSQL quotes the offending row, with its national ID or password hash, in this line.
_DATABASE_DETAIL = re.compile(r"DETAIL: .*")


def configure_logging(level: str) -> None:
    formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(allow=["method", "route", "status", "duration_ms"]),
            _add_request_id,
        ],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.format_exc_info,
            _redact_database_details,
            structlog.processors.JSONRenderer(),
        ],
    )
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": lambda: formatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"handlers": ["stderr"], "level": level},
            "loggers": {
                "uvicorn": {"propagate": True},
                # These log whole URLs, which hold callback tokens and searched national IDs.
                "uvicorn.access": {"level": "WARNING"},
                "httpx2": {"level": "WARNING"},
                # At INFO, these log each poll of an empty outbox and each readiness check.
                "alembic.runtime": {"level": "WARNING"},
                "celery": {"level": "WARNING"},
            },
        }
    )


def _add_request_id(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    if request_id := correlation_id.get():
        event["request_id"] = request_id
    return event


def _redact_database_details(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    for key in event.keys() & {"event", "exception"}:
        event[key] = _DATABASE_DETAIL.sub("DETAIL: [redacted]", event[key])
    return event
