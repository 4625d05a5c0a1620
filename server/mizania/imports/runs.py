"""What every import shares: its lock, its progress and its entry in the history."""

from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date
from typing import TypeVar

from sqlalchemy import Executable, delete, func, select, update
from sqlalchemy.orm import Session, joinedload

from mizania.audit.recording import create_record
from mizania.core.actor import Actor
from mizania.core.pagination import PageQuery, ResultPage, fetch_page
from mizania.core.scope import select_in_scope
from mizania.imports.models import Import, ImportKind, RunningImport
from mizania.imports.schemas.overview import ImportProgress
from mizania.imports.schemas.results import ImportResult
from mizania.imports.spreadsheets.cells import MAX_TEXT_LENGTH, get_cell_text

BATCH_SIZE = 500

ItemT = TypeVar("ItemT")


@dataclass(frozen=True, slots=True)
class ImportFile:
    name: str
    content: bytes


def lock_imports(session: Session, actor: Actor) -> None:
    """Wait for the institution's other imports, so that one file sent twice is imported once."""
    key = func.hashtextextended(f"imports:{actor.institution_id}", 0)
    session.execute(select(func.pg_advisory_xact_lock(key)))


def split_into_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    for start in range(0, len(items), BATCH_SIZE):
        yield items[start : start + BATCH_SIZE]


class ProgressReporter:
    """Commits on its own connection, because the import's transaction is visible to no one."""

    def __init__(self, session: Session, actor: Actor) -> None:
        self._engine = session.get_bind().engine
        self._institution_id = actor.institution_id
        self._is_own_row = RunningImport.institution_id == actor.institution_id

    def start(self, total_count: int) -> None:
        running = RunningImport(
            institution_id=self._institution_id, processed_count=0, total_count=total_count
        )
        with Session(self._engine) as session, session.begin():
            session.merge(running)

    def advance(self, count: int) -> None:
        processed_count = RunningImport.processed_count + count
        self._execute(
            update(RunningImport).where(self._is_own_row).values(processed_count=processed_count)
        )

    def finish(self) -> None:
        self._execute(delete(RunningImport).where(self._is_own_row))

    def _execute(self, statement: Executable) -> None:
        with self._engine.begin() as connection:
            connection.execute(statement)


@contextmanager
def report_progress(session: Session, actor: Actor, total_count: int) -> Iterator[ProgressReporter]:
    reporter = ProgressReporter(session, actor)
    reporter.start(total_count)
    try:
        yield reporter
    finally:
        reporter.finish()


def get_progress(session: Session, actor: Actor) -> ImportProgress:
    running = session.get(RunningImport, actor.institution_id)
    return ImportProgress.model_validate(running) if running else ImportProgress()


def record_import(
    session: Session,
    actor: Actor,
    kind: ImportKind,
    file: ImportFile,
    result: ImportResult,
    *,
    cutover_on: date | None = None,
) -> None:
    record = Import(
        institution_id=actor.institution_id,
        kind=kind,
        file_name=get_cell_text(file.name)[:MAX_TEXT_LENGTH],
        accepted_count=result.accepted_count,
        skipped_count=result.skipped_count,
        cutover_on=cutover_on,
        created_by=actor.user_id,
    )
    create_record(session, actor, record, action="import.completed")


def list_imports(
    session: Session, actor: Actor, query: PageQuery, *, kinds: Collection[ImportKind]
) -> ResultPage[Import]:
    statement = (
        select_in_scope(actor, Import)
        .where(Import.kind.in_(kinds))
        .options(joinedload(Import.creator, innerjoin=True))
    )
    return fetch_page(session, statement, query, order_by=[Import.id], descending=True)
