"""Imports running loans as at the end of a cutover day, against opening equity."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy.orm import Session

from mizania.audit.recording import create_records
from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.bulk import insert_rows
from mizania.core.clock import get_start_of_day
from mizania.core.database import raise_on_duplicate
from mizania.core.errors import ConflictError
from mizania.core.models import generate_id
from mizania.core.money import ZERO
from mizania.core.scope import select_in_scope
from mizania.imports.cutover import check_cutover_date
from mizania.imports.errors import NoRowsError
from mizania.imports.layouts import LOAN_COLUMNS
from mizania.imports.models import ImportKind
from mizania.imports.running_loans import RunningLoan, RunningLoanReader
from mizania.imports.runs import (
    ImportFile,
    lock_imports,
    record_import,
    report_progress,
    split_into_batches,
)
from mizania.imports.schemas.results import LoanImportResult, LoanImportTotals
from mizania.imports.spreadsheets.table import Table
from mizania.ledger.periods import OpenPeriod, get_open_period
from mizania.loans.application import LoanQuote, build_loan
from mizania.loans.differences import get_installment_values, get_loan_values
from mizania.loans.models import Installment, Loan
from mizania.loans.position import InstallmentPosition, LoanPosition, LoanState
from mizania.loans.recompute import recompute_loans


def import_loans(
    session: Session, actor: Actor, *, file: ImportFile, cutover_on: date | None, dry_run: bool
) -> LoanImportResult:
    table = Table(file.content, LOAN_COLUMNS)
    if not table.sheet.rows:
        raise NoRowsError("file has no row under its header")
    if not dry_run:
        lock_imports(session, actor)
    period = get_open_period(session, actor)
    cutover_on = cutover_on or period.today - timedelta(days=1)
    check_cutover_date(period, cutover_on, field="cutoverDate")
    reader = RunningLoanReader(session, actor, cutover_on)
    accepted: list[RunningLoan] = []
    totals = LoanImportTotals()
    for loan, position in filter(None, map(reader.read_row, table.read_rows())):
        accepted.append(loan)
        _add_to_totals(totals, loan, position)
    if table.error_count and not dry_run:
        accepted, totals = [], LoanImportTotals()
    result = LoanImportResult(
        **dict(table.build_report()),
        accepted_count=len(accepted),
        skipped_count=reader.skipped_count,
        cutover_date=cutover_on,
        totals=totals,
    )
    if accepted and not dry_run:
        with report_progress(session, actor, len(accepted)) as progress:
            for batch in split_into_batches(accepted):
                _store_loans(session, actor, period, batch)
                progress.advance(len(batch))
        record_import(session, actor, ImportKind.LOANS, file, result, cutover_on=cutover_on)
    return result


def _add_to_totals(totals: LoanImportTotals, loan: RunningLoan, position: LoanPosition) -> None:
    totals.principal += loan.figures.principal
    totals.paid += loan.figures.opening_paid
    totals.principal_outstanding += position.principal_outstanding
    totals.penalty_due += position.penalty_due
    totals.balance += position.balance
    totals.arrears += position.arrears
    totals.credit += position.credit
    totals.overdue_count += position.state is LoanState.OVERDUE
    totals.closed_count += position.state is LoanState.CLOSED


def _store_loans(
    session: Session, actor: Actor, period: OpenPeriod, batch: Sequence[RunningLoan]
) -> None:
    """Insert each loan with today's figures, which leaves `recompute_loans` only the posting."""
    client_ids = {running.figures.client_id for running in batch}
    clients = session.scalars(select_in_scope(actor, Client).where(Client.id.in_(client_ids)))
    clients_by_id = {client.id: client for client in clients}
    loans = []
    installment_rows = []
    for running in batch:
        quote = running.build_quote()
        position = running.compute_position(quote, period.today)
        loan = _build_loan(actor, clients_by_id[running.figures.client_id], running, quote)
        for name, value in {**get_loan_values(position), "replayed_on": period.today}.items():
            setattr(loan, name, value)
        loans.append(loan)
        installment_rows += [_build_installment_row(loan, item) for item in position.installments]
    with raise_on_duplicate(ConflictError("an accountNo was issued while the import ran")):
        create_records(session, actor, loans, action="loan.imported")
    insert_rows(session, Installment, installment_rows)
    recompute_loans(session, actor, period, loans)


def _build_loan(actor: Actor, client: Client, running: RunningLoan, quote: LoanQuote) -> Loan:
    figures = running.figures
    loan = build_loan(client, quote, account_no=running.account_no)
    loan.id = generate_id()
    loan.purpose = running.purpose
    # Whatever fee was charged belongs to the lender's earlier books.
    loan.fee = loan.fee_pct = ZERO
    loan.disbursed_on = figures.disbursed_on
    loan.disbursed_at = get_start_of_day(figures.disbursed_on, actor.timezone)
    loan.cutover_on = running.cutover_on
    loan.opening_paid = figures.opening_paid
    loan.opening_penalty = figures.opening_penalty
    return loan


def _build_installment_row(loan: Loan, position: InstallmentPosition) -> dict[str, object]:
    scheduled = position.scheduled
    return {
        "institution_id": loan.institution_id,
        "loan_id": loan.id,
        "no": scheduled.no,
        "due_date": scheduled.due_date,
        "principal_due": scheduled.principal_due,
        "interest_due": scheduled.interest_due,
        "remaining_principal": scheduled.remaining_principal,
        **get_installment_values(position),
    }
