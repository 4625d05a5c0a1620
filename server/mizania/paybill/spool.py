"""Callbacks that are acknowledged but not yet in the database, one file each."""

import fcntl
import logging
import os
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from datetime import datetime
from pathlib import Path
from uuid import UUID

from pydantic import BaseModel, Field, ValidationError

from mizania.core.clock import get_now
from mizania.core.models import generate_id
from mizania.core.settings import Settings

logger = logging.getLogger(__name__)


class Callback(BaseModel):
    """A confirmation body as it arrived, and the identity in its URL."""

    id: UUID = Field(default_factory=generate_id)
    received_at: datetime = Field(default_factory=get_now)
    institution_id: UUID
    token_version: int
    body: str


class Spool:
    """A directory that any number of processes share."""

    def __init__(self, settings: Settings) -> None:
        self.directory = settings.storage_directory / "paybill-spool"

    def write_callback(self, callback: Callback) -> None:
        """Return only once the file would survive a power failure. Raises OSError."""
        self.directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        path = self._get_path(callback)
        # Readers see the file only after the rename, and so only complete.
        partial_path = path.with_suffix(".partial")
        with partial_path.open("wb") as file:
            file.write(callback.model_dump_json().encode())
            file.flush()
            os.fsync(file.fileno())
        partial_path.rename(path)
        descriptor = os.open(self.directory, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)

    def list_paths(self) -> list[Path]:
        """Return the files oldest first, since ids are ordered by time."""
        return sorted(self.directory.glob("*.json"))

    @contextmanager
    def claim_callbacks(self, paths: Sequence[Path]) -> Iterator[list[Callback]]:
        """Lock and read those of `paths` that no other matcher holds or has deleted.

        The operating system releases the locks of a process that is killed.
        """
        with ExitStack() as open_files:
            callbacks = []
            for path in paths:
                try:
                    file = open_files.enter_context(path.open("r+b"))
                    fcntl.flock(file, fcntl.LOCK_EX | fcntl.LOCK_NB)
                    callbacks.append(Callback.model_validate_json(file.read()))
                except (FileNotFoundError, BlockingIOError):
                    continue
                except ValidationError:
                    self._reject_file(path)
            yield callbacks

    def delete_callbacks(self, callbacks: Sequence[Callback]) -> None:
        for callback in callbacks:
            self._get_path(callback).unlink(missing_ok=True)

    def reject_callback(self, callback: Callback) -> None:
        self._reject_file(self._get_path(callback))

    def _reject_file(self, path: Path) -> None:
        """Keep the file for an operator, and stop retrying it."""
        rejected_path = path.rename(path.with_suffix(".rejected"))
        logger.error("Paybill callback cannot be stored in the database; see %s", rejected_path)

    def _get_path(self, callback: Callback) -> Path:
        return self.directory / f"{callback.id}.json"
