"""Compares an M-PESA statement with the books, and applies the rows that they lack."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.clock import to_local_date
from mizania.core.scope import build_scope_filter
from mizania.imports.cutover import find_cutover_date
from mizania.imports.errors import NoRowsError, OtherPaybillError
from mizania.imports.layouts import STATEMENT_COLUMNS
from mizania.imports.models import ImportKind, StatementRow, StatementRowKind
from mizania.imports.runs import ImportFile, lock_imports, record_import, split_into_batches
from mizania.imports.schemas.statements import (
    BalanceComparison,
    StatementImportResult,
    StatementItem,
    StatementSummary,
)
from mizania.imports.schemas.statements import StatementGroupKind as GroupKind
from mizania.imports.spreadsheets.table import Table
from mizania.imports.statements.findings import Findings
from mizania.imports.statements.ledger_balance import compute_mpesa_balance
from mizania.imports.statements.parsing import Statement, Transaction, parse_statement
from mizania.imports.statements.posting import StatementPoster
from mizania.institutions.lookup import get_institution
from mizania.loans.models import MatchState, Payment, PaymentSource


@dataclass
class _Selection:
    new_transactions: list[Transaction] = field(default_factory=list)
    already_recorded_count: int = 0
    before_cutover_count: int = 0


def import_statement(
    session: Session, actor: Actor, *, file: ImportFile, dry_run: bool
) -> StatementImportResult:
    """A dry run applies the rows and rolls back, so it shows exactly what confirming does."""
    table = Table(file.content, STATEMENT_COLUMNS)
    statement = parse_statement(table)
    paybill = get_institution(session, actor).paybill
    if paybill and statement.short_code not in (None, paybill):
        raise OtherPaybillError(
            f"statement is for short code {statement.short_code}, not {paybill}",
            short_code=statement.short_code,
            paybill=paybill,
        )
    report = dict(table.build_report())
    if table.error_count:
        return StatementImportResult(**report, accepted_count=0, skipped_count=0, summary=None)

    lock_imports(session, actor)
    savepoint = session.begin_nested()
    summary = _reconcile_statement(session, actor, statement, paybill)
    accepted_count = sum(group.count for group in summary.groups if group.is_applied)
    row_count = len(statement.transactions) + statement.not_completed_count
    result = StatementImportResult(
        **report,
        accepted_count=accepted_count,
        skipped_count=row_count - accepted_count,
        summary=summary,
    )
    if dry_run or not accepted_count:
        savepoint.rollback()
    else:
        savepoint.commit()
        record_import(session, actor, ImportKind.MPESA_STATEMENT, file, result)
    return result


def _reconcile_statement(
    session: Session, actor: Actor, statement: Statement, paybill: str | None
) -> StatementSummary:
    starts_at, ends_at = statement.starts_at, statement.ends_at
    if starts_at is None or ends_at is None:
        raise NoRowsError("statement has no completed row and names no period")
    cutover_date = find_cutover_date(session, actor)
    cutover_on = cutover_date or date.min
    findings = Findings()
    selection = _select_new_transactions(session, actor, statement, cutover_on, findings)
    StatementPoster(session, actor, findings).post_transactions(selection.new_transactions)

    listed_nos = {transaction.receipt_no for transaction in statement.transactions}
    for item in _list_receipts_in_period(session, actor, starts_at, ends_at, cutover_on):
        if item.receipt_no not in listed_nos:
            findings.add_item(GroupKind.NOT_ON_STATEMENT, item)

    closing_balance = None
    # Before the cutover day, the ledger has no balance to compare.
    if statement.closing_balance is not None and ends_at.date() >= cutover_on:
        ledger = compute_mpesa_balance(session, actor, ends_at)
        closing_balance = BalanceComparison(
            statement=statement.closing_balance,
            ledger=ledger,
            difference=statement.closing_balance - ledger,
        )
    return StatementSummary(
        short_code=statement.short_code,
        is_paybill_verified=paybill is not None and statement.short_code == paybill,
        starts_at=starts_at,
        ends_at=ends_at,
        cutover_date=cutover_date,
        already_recorded_count=selection.already_recorded_count,
        before_cutover_count=selection.before_cutover_count,
        not_completed_count=statement.not_completed_count,
        groups=findings.list_groups(),
        closing_balance=closing_balance,
    )


def _select_new_transactions(
    session: Session, actor: Actor, statement: Statement, cutover_on: date, findings: Findings
) -> _Selection:
    selection = _Selection()
    seen_keys = set()
    for batch in split_into_batches(statement.transactions):
        payments = _find_payments(session, actor, batch)
        seen_keys |= _find_stored_row_keys(session, actor, batch)
        for item in batch:
            key = (item.receipt_no, item.kind)
            payment = payments.get(item.receipt_no)
            if to_local_date(item.completed_at, actor.timezone) <= cutover_on:
                selection.before_cutover_count += 1
            elif item.kind is StatementRowKind.OTHER:
                findings.add_transaction(
                    GroupKind.OTHER_ROWS,
                    item,
                    amount=item.signed_amount,
                    description=item.type_name,
                )
            elif key in seen_keys:
                selection.already_recorded_count += 1
            elif item.kind is not StatementRowKind.RECEIPT or payment is None:
                selection.new_transactions.append(item)
            elif payment.amount == item.amount:
                selection.already_recorded_count += 1
            else:
                findings.add_transaction(
                    GroupKind.DIFFERENT_AMOUNTS,
                    item,
                    recorded_amount=payment.amount,
                    payment_id=payment.id,
                )
            seen_keys.add(key)
    return selection


def _find_payments(
    session: Session, actor: Actor, transactions: Sequence[Transaction]
) -> dict[str, Payment]:
    statement = select(Payment).where(
        build_scope_filter(actor, Payment),
        Payment.source == PaymentSource.MPESA,
        Payment.receipt_no.in_({item.receipt_no for item in transactions}),
    )
    return {payment.receipt_no: payment for payment in session.scalars(statement)}


def _find_stored_row_keys(
    session: Session, actor: Actor, transactions: Sequence[Transaction]
) -> set[tuple[str, StatementRowKind]]:
    statement = select(StatementRow.receipt_no, StatementRow.kind).where(
        build_scope_filter(actor, StatementRow),
        StatementRow.receipt_no.in_({item.receipt_no for item in transactions}),
    )
    return {(receipt_no, kind) for receipt_no, kind in session.execute(statement)}


def _list_receipts_in_period(
    session: Session, actor: Actor, starts_at: datetime, ends_at: datetime, cutover_on: date
) -> list[StatementItem]:
    statement = (
        select(
            Payment.id.label("payment_id"),
            Payment.receipt_no,
            Payment.paid_at.label("completed_at"),
            Payment.amount,
            Payment.payer_name.label("description"),
            Payment.account_ref,
        )
        .where(
            build_scope_filter(actor, Payment),
            Payment.source == PaymentSource.MPESA,
            Payment.match_state != MatchState.REVERSED,
            Payment.paid_at.between(starts_at, ends_at),
            Payment.paid_on > cutover_on,
        )
        .order_by(Payment.paid_at)
    )
    return [StatementItem.model_validate(row) for row in session.execute(statement)]
