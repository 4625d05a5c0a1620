"""What a domain declares in its `tasks.py` for the Celery worker to run."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from mizania.core.database import SessionFactory
from mizania.core.settings import Settings


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory


@dataclass(frozen=True)
class PeriodicJob:
    """`run` finds its work in the database or the spool, and is safe to repeat or overlap."""

    name: str
    interval: timedelta
    run: Callable[[], object]
