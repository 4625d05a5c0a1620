"""Imports clients with their credit limits. It only adds: a known client is left as they are."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.audit.recording import create_records
from mizania.clients.errors import DuplicateNationalIdError
from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.database import raise_on_duplicate
from mizania.core.money import ZERO, sum_amounts
from mizania.core.scope import build_scope_filter, select_in_scope
from mizania.imports.errors import NoRowsError
from mizania.imports.known_clients import KnownClients, strip_leading_zeros
from mizania.imports.layouts import CLIENT_COLUMNS
from mizania.imports.models import ImportKind
from mizania.imports.runs import (
    ImportFile,
    lock_imports,
    record_import,
    report_progress,
    split_into_batches,
)
from mizania.imports.schemas.results import ClientImportResult, RowErrorCode
from mizania.imports.schemas.results import ImportField as Field
from mizania.imports.spreadsheets import cells
from mizania.imports.spreadsheets.dates import parse_date
from mizania.imports.spreadsheets.table import Row, Table
from mizania.institutions.models import Branch
from mizania.loans.models import Loan


class ClientValues(NamedTuple):
    branch_id: UUID
    full_name: str
    national_id: str
    phone: str
    dob: date | None
    address: str
    occupation: str
    next_of_kin: str
    credit_limit: Decimal


def import_clients(
    session: Session, actor: Actor, *, file: ImportFile, dry_run: bool
) -> ClientImportResult:
    table = Table(file.content, CLIENT_COLUMNS)
    if not table.sheet.rows:
        raise NoRowsError("file has no row under its header")
    if not dry_run:
        lock_imports(session, actor)
    reader = _ClientReader(session, actor)
    for row in table.read_rows():
        reader.read_row(row)
    accepted = [] if table.error_count and not dry_run else reader.new_clients
    result = ClientImportResult(
        **dict(table.build_report()),
        accepted_count=len(accepted),
        skipped_count=reader.skipped_count,
        total_credit_limit=sum_amounts(client.credit_limit for client in accepted),
    )
    if accepted and not dry_run:
        _store_clients(session, actor, accepted)
        record_import(session, actor, ImportKind.CLIENTS, file, result)
    return result


class _ClientReader:
    """Sorts rows into new clients, clients to skip, and errors."""

    def __init__(self, session: Session, actor: Actor) -> None:
        self.new_clients: list[ClientValues] = []
        self.skipped_count = 0
        self._today = actor.today
        self._known_clients = KnownClients(session, actor)
        self._branch_ids = {
            cells.normalize_name(branch.name): branch.id
            for branch in session.scalars(select_in_scope(actor, Branch))
        }
        self._account_keys = set(
            session.scalars(select(Loan.account_key).where(build_scope_filter(actor, Loan)))
        )
        self._row_numbers: dict[str, int] = {}

    def read_row(self, row: Row) -> None:
        values = self._parse_values(row)
        if values is None:
            return
        known = self._known_clients.find_client(values.national_id)
        if known is None and values.national_id in self._account_keys:
            # Matching tries account numbers first, so their payments would go to that loan.
            row.add_error(Field.NATIONAL_ID, RowErrorCode.NATIONAL_ID_IS_ACCOUNT_NO)
        elif known is None:
            self.new_clients.append(values)
        elif known.phone == values.phone or _is_same_name(known.full_name, values.full_name):
            self.skipped_count += 1
        else:
            row.add_error(Field.NATIONAL_ID, RowErrorCode.NATIONAL_ID_TAKEN, name=known.full_name)

    def _parse_values(self, row: Row) -> ClientValues | None:
        full_name = row.read_required(Field.FULL_NAME, cells.parse_name)
        national_id = row.read_required(Field.NATIONAL_ID, cells.parse_national_id)
        if national_id:
            row.check_unique(Field.NATIONAL_ID, strip_leading_zeros(national_id), self._row_numbers)
        phone = row.read_required(Field.PHONE, cells.parse_phone)
        branch_id = self._read_branch_id(row)
        dob = row.read_optional(Field.DOB, parse_date)
        if dob and dob > self._today:
            row.add_error(Field.DOB, RowErrorCode.FUTURE_DATE, date=dob)
        address = row.read_optional(Field.ADDRESS, cells.parse_text) or ""
        occupation = row.read_optional(Field.OCCUPATION, cells.parse_text) or ""
        next_of_kin = row.read_optional(Field.NEXT_OF_KIN, cells.parse_text) or ""
        limit = row.read_optional(Field.CREDIT_LIMIT, cells.parse_amount) or ZERO
        if row.has_errors or not (full_name and national_id and phone and branch_id):
            return None
        return ClientValues(
            branch_id, full_name, national_id, phone, dob, address, occupation, next_of_kin, limit
        )

    def _read_branch_id(self, row: Row) -> UUID | None:
        if len(self._branch_ids) == 1 and row.is_blank(Field.BRANCH):
            return next(iter(self._branch_ids.values()))
        name = row.read_required(Field.BRANCH, cells.parse_name)
        if name is None:
            return None
        branch_id = self._branch_ids.get(cells.normalize_name(name))
        if branch_id is None:
            row.add_error(Field.BRANCH, RowErrorCode.UNKNOWN_BRANCH)
        return branch_id


def _is_same_name(first: str, second: str) -> bool:
    return cells.normalize_name(first) == cells.normalize_name(second)


def _store_clients(session: Session, actor: Actor, new_clients: Sequence[ClientValues]) -> None:
    owner = {"institution_id": actor.institution_id, "created_by": actor.user_id}
    with report_progress(session, actor, len(new_clients)) as progress:
        for batch in split_into_batches(new_clients):
            clients = [Client(**owner, **values._asdict()) for values in batch]
            # An officer can add one of these clients while the import runs.
            with raise_on_duplicate(DuplicateNationalIdError()):
                create_records(session, actor, clients, action="client.imported")
            progress.advance(len(batch))
