"""Compares the journal with itself, and each control account with the records behind it."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, case, func, literal, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO
from mizania.core.scope import build_scope_filter
from mizania.finance.book_check.results import build_check
from mizania.finance.investors import CAPITAL_CHANGE
from mizania.finance.models import Investor, InvestorTransaction
from mizania.finance.schemas.books import (
    BookCheck,
    BookCheckKind,
    BookDifference,
    CheckedRecordType,
)
from mizania.ledger.chart import get_account_id
from mizania.ledger.models import Account, AccountKey, JournalEntry, JournalLine
from mizania.loans.models import Loan, MatchState, Payment

# Rows of a record's id, its label and the amount that the ledger should hold for it.
_RecordAmounts = Select[UUID, str, Decimal]
# Rows of a record's id and the amount that the ledger holds for it.
_LedgerAmounts = Select[Any, Decimal]

_NET_DEBIT = JournalLine.amount
_NET_CREDIT = -JournalLine.amount


def reconcile_accounts(session: Session, actor: Actor) -> list[BookCheck]:
    return [
        _check_journal(session, actor),
        *_check_loan_accounts(session, actor),
        _check_unmatched_receipts(session, actor),
        _check_investor_capital(session, actor),
        _check_clearing_accounts(session, actor),
    ]


def _check_journal(session: Session, actor: Actor) -> BookCheck:
    in_scope = build_scope_filter(actor, JournalLine)
    debit = func.sum(func.greatest(_NET_DEBIT, ZERO))
    credit = func.sum(func.greatest(_NET_CREDIT, ZERO))
    total_debit, total_credit = session.execute(select(debit, credit).where(in_scope)).one()
    unbalanced_entries = session.execute(
        select(JournalLine.entry_id, debit, credit)
        .where(in_scope)
        .group_by(JournalLine.entry_id)
        .having(debit != credit)
    )
    differences = [
        BookDifference(
            record_type=CheckedRecordType.JOURNAL_ENTRY,
            record_id=entry_id,
            label=session.get_one(JournalEntry, entry_id).description,
            expected=entry_debit,
            actual=entry_credit,
        )
        for entry_id, entry_debit, entry_credit in unbalanced_entries
    ]
    return build_check(
        BookCheckKind.JOURNAL,
        expected=total_debit or ZERO,
        actual=total_credit or ZERO,
        differences=differences,
    )


def _check_loan_accounts(session: Session, actor: Actor) -> list[BookCheck]:
    comparisons = [
        (BookCheckKind.LOANS, Loan.principal_outstanding, AccountKey.LOANS, _NET_DEBIT),
        (BookCheckKind.CLIENT_CREDIT, Loan.credit, AccountKey.CLIENT_CREDIT, _NET_CREDIT),
        (BookCheckKind.CLIENT_RECEIVABLE, Loan.shortfall, AccountKey.CLIENT_RECEIVABLE, _NET_DEBIT),
    ]
    return [
        _compare_amounts(
            session,
            kind,
            CheckedRecordType.LOAN,
            records=select(Loan.id, Loan.account_no, column).where(build_scope_filter(actor, Loan)),
            ledger=_select_ledger_amounts(actor, [key], amount, JournalEntry.loan_id),
        )
        for kind, column, key, amount in comparisons
    ]


def _check_unmatched_receipts(session: Session, actor: Actor) -> BookCheck:
    unmatched_amount = case((Payment.match_state == MatchState.UNMATCHED, Payment.amount), else_=0)
    return _compare_amounts(
        session,
        BookCheckKind.UNMATCHED_RECEIPTS,
        CheckedRecordType.PAYMENT,
        records=select(Payment.id, Payment.receipt_no, unmatched_amount).where(
            build_scope_filter(actor, Payment)
        ),
        ledger=_select_ledger_amounts(
            actor, [AccountKey.UNMATCHED_RECEIPTS], _NET_CREDIT, JournalEntry.source_id
        ),
    )


def _check_investor_capital(session: Session, actor: Actor) -> BookCheck:
    capital = func.sum(CAPITAL_CHANGE).filter(InvestorTransaction.voided_at.is_(None))
    return _compare_amounts(
        session,
        BookCheckKind.INVESTOR_CAPITAL,
        CheckedRecordType.INVESTOR,
        records=select(Investor.id, Investor.name, capital)
        .join(InvestorTransaction, InvestorTransaction.investor_id == Investor.id)
        .where(build_scope_filter(actor, Investor))
        .group_by(Investor.id),
        ledger=_select_ledger_amounts(
            actor, [AccountKey.INVESTOR_CAPITAL], _NET_CREDIT, InvestorTransaction.investor_id
        ).outerjoin(InvestorTransaction, InvestorTransaction.id == JournalEntry.source_id),
    )


def _check_clearing_accounts(session: Session, actor: Actor) -> BookCheck:
    """Whatever leaves one branch or loan must arrive in another."""
    keys = [AccountKey.INTER_BRANCH, AccountKey.CREDIT_TRANSFERS]
    return _compare_amounts(
        session,
        BookCheckKind.CLEARING_ACCOUNTS,
        CheckedRecordType.ACCOUNT,
        records=select(Account.id, Account.name, literal(ZERO)).where(
            build_scope_filter(actor, Account), Account.key.in_(keys)
        ),
        ledger=_select_ledger_amounts(actor, keys, _NET_DEBIT, JournalLine.account_id),
    )


def _select_ledger_amounts(
    actor: Actor,
    keys: Sequence[AccountKey],
    amount: SQLColumnExpression[Decimal],
    record_id: SQLColumnExpression[Any],
) -> _LedgerAmounts:
    account_ids = [get_account_id(actor.institution_id, key) for key in keys]
    return (
        select(record_id, func.sum(amount))
        .select_from(JournalLine)
        .join(JournalLine.entry)
        .where(build_scope_filter(actor, JournalLine), JournalLine.account_id.in_(account_ids))
        .group_by(record_id)
    )


def _compare_amounts(
    session: Session,
    kind: BookCheckKind,
    record_type: CheckedRecordType,
    *,
    records: _RecordAmounts,
    ledger: _LedgerAmounts,
) -> BookCheck:
    record_rows, ledger_rows = records.subquery(), ledger.subquery()
    record_id, label, record_amount = record_rows.columns
    ledger_record_id, ledger_amount = ledger_rows.columns
    pairs = record_rows.join(ledger_rows, record_id == ledger_record_id, full=True)
    expected, actual = func.coalesce(record_amount, ZERO), func.coalesce(ledger_amount, ZERO)

    expected_total, actual_total = session.execute(
        select(func.sum(expected), func.sum(actual)).select_from(pairs)
    ).one()
    differing_rows = session.execute(
        select(
            record_id.label("record_id"),
            func.coalesce(label, "").label("label"),
            expected.label("expected"),
            actual.label("actual"),
        )
        .select_from(pairs)
        .where(expected != actual)
        .order_by(label)
    )
    return build_check(
        kind,
        expected=expected_total or ZERO,
        actual=actual_total or ZERO,
        differences=[
            BookDifference(record_type=record_type, **row) for row in differing_rows.mappings()
        ],
    )
