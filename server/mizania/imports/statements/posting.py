"""Applies the new rows of a statement to payments, expenses and transfers."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.core.actor import Actor
from mizania.core.clock import to_local_date
from mizania.core.money import sum_amounts
from mizania.core.scope import lock_rows, select_in_scope
from mizania.finance.cash import record_transfer
from mizania.finance.categories import create_category, find_category, update_category
from mizania.finance.defaults import MPESA_CHARGES_CATEGORY_NAME
from mizania.finance.expenses import record_expense
from mizania.finance.models import ExpenseCategory
from mizania.finance.schemas.cash import TransferInput
from mizania.finance.schemas.expenses import ExpenseInput
from mizania.imports.models import ReversalHoldReason, StatementRow, StatementRowKind
from mizania.imports.runs import report_progress, split_into_batches
from mizania.imports.schemas.statements import StatementGroupKind as GroupKind
from mizania.imports.statements.findings import Findings
from mizania.imports.statements.parsing import Transaction
from mizania.institutions.lookup import get_first_branch
from mizania.ledger.models import CashAccount
from mizania.ledger.periods import get_open_period
from mizania.loans.models import Loan, MatchState, Payment, PaymentSource
from mizania.payments.ingestion import Receipt, ingest_receipts
from mizania.payments.matching import is_before_cutover
from mizania.payments.reversal import reverse_receipts

CHARGES_PAYEE = "Safaricom"


class StatementPoster:
    def __init__(self, session: Session, actor: Actor, findings: Findings) -> None:
        self._session = session
        self._actor = actor
        self._findings = findings
        self._period = get_open_period(session, actor)
        self._branch_id = get_first_branch(session, actor).id

    def post_transactions(self, transactions: Sequence[Transaction]) -> None:
        """`transactions` are oldest first: a reversal can reopen a loan for later receipts."""
        by_kind = defaultdict(list)
        for transaction in transactions:
            by_kind[transaction.kind].append(transaction)
        payment_rows = sorted(
            [*by_kind[StatementRowKind.RECEIPT], *by_kind[StatementRowKind.REVERSAL]],
            key=lambda transaction: transaction.completed_at,
        )
        with report_progress(self._session, self._actor, len(payment_rows)) as progress:
            for kind, consecutive_rows in groupby(payment_rows, key=lambda row: row.kind):
                for batch in split_into_batches(list(consecutive_rows)):
                    if kind is StatementRowKind.RECEIPT:
                        self._post_receipts(batch)
                    else:
                        self._post_reversals(batch)
                    progress.advance(len(batch))
            self._post_charges(by_kind[StatementRowKind.CHARGE])
            self._post_settlements(by_kind[StatementRowKind.SETTLEMENT])

    def _post_receipts(self, transactions: Sequence[Transaction]) -> None:
        receipts = [
            Receipt(
                receipt_no=item.receipt_no,
                amount=item.amount,
                paid_at=item.completed_at,
                account_ref=item.account_ref,
                payer_phone=item.payer_phone,
                payer_name=item.payer_name,
            )
            for item in transactions
        ]
        # A confirmation that arrives days late reads like a second payment.
        payments = ingest_receipts(self._session, self._actor, receipts, send_sms=False)
        account_nos = dict(
            self._session.execute(
                select(Payment.receipt_no, Loan.account_no)
                .join(Payment.loan)
                .where(Payment.id.in_([payment.id for payment in payments]))
            ).all()
        )
        stored_nos = {payment.receipt_no for payment in payments}
        for item in transactions:
            if account_no := account_nos.get(item.receipt_no):
                kind = GroupKind.MATCHED_RECEIPTS
                self._findings.add_transaction(kind, item, account_ref=account_no)
            elif item.receipt_no in stored_nos:
                self._findings.add_transaction(GroupKind.UNMATCHED_RECEIPTS, item)

    def _post_reversals(self, transactions: Sequence[Transaction]) -> None:
        for item in transactions:
            row = self._build_row(item)
            row.hold_reason = self._find_hold_reason(item)
            if row.hold_reason:
                create_record(self._session, self._actor, row, action="statement_row.held")
            else:
                reason = f"M-PESA reversal {item.receipt_no}"
                reverse_receipts(
                    self._session, self._actor, [item.original_receipt_no], reason=reason
                )
                self._session.add(row)
            self._findings.add_transaction(
                GroupKind.HELD_REVERSALS if row.hold_reason else GroupKind.REVERSALS,
                item,
                account_ref=item.original_receipt_no,
                hold_reason=row.hold_reason,
            )

    def _find_hold_reason(self, reversal: Transaction) -> ReversalHoldReason | None:
        statement = select_in_scope(self._actor, Payment).where(
            Payment.source == PaymentSource.MPESA,
            Payment.receipt_no == reversal.original_receipt_no,
        )
        original = self._session.scalar(lock_rows(statement, Payment))
        if original is None:
            return ReversalHoldReason.ORIGINAL_NOT_FOUND
        if original.match_state in (MatchState.REVERSED, MatchState.REFUNDED):
            return ReversalHoldReason.ALREADY_REVERSED
        if original.amount != reversal.amount:
            return ReversalHoldReason.AMOUNT_DIFFERS
        if original.loan and is_before_cutover(original.loan, original.paid_on):
            return ReversalHoldReason.BEFORE_CUTOVER
        return None

    def _post_charges(self, transactions: Sequence[Transaction]) -> None:
        """One expense for each day, because a busy Paybill has hundreds of small charges."""
        for day, charges_of_day in groupby(transactions, key=self._get_local_date):
            charges = list(charges_of_day)
            values = ExpenseInput(
                branch_id=self._branch_id,
                amount=sum_amounts(charge.amount for charge in charges),
                date=self._period.get_posting_date(day),
                category_id=self._prepare_charges_category().id,
                payee=CHARGES_PAYEE,
                paid_from=CashAccount.MPESA,
                note=_describe_receipt_range(charges),
            )
            expense = record_expense(self._session, self._actor, values=values)
            for charge in charges:
                self._session.add(self._build_row(charge, source_id=expense.id))
                self._findings.add_transaction(GroupKind.CHARGES, charge)

    def _prepare_charges_category(self) -> ExpenseCategory:
        session, actor, name = self._session, self._actor, MPESA_CHARGES_CATEGORY_NAME
        category = find_category(session, actor, name=name)
        if category is None:
            return create_category(session, actor, name=name)
        if not category.active:
            update_category(session, actor, category_id=category.id, name=name, active=True)
        return category

    def _post_settlements(self, transactions: Sequence[Transaction]) -> None:
        for item in transactions:
            values = TransferInput(
                branch_id=self._branch_id,
                amount=item.amount,
                date=self._period.get_posting_date(self._get_local_date(item)),
                from_account=CashAccount.MPESA,
                to_branch_id=self._branch_id,
                to_account=CashAccount.BANK,
                note=f"M-PESA settlement {item.receipt_no}",
            )
            transfer = record_transfer(self._session, self._actor, values=values)
            self._session.add(self._build_row(item, source_id=transfer.id))
            self._findings.add_transaction(GroupKind.SETTLEMENTS, item, description=item.type_name)

    def _get_local_date(self, transaction: Transaction) -> date:
        return to_local_date(transaction.completed_at, self._actor.timezone)

    def _build_row(self, item: Transaction, *, source_id: UUID | None = None) -> StatementRow:
        return StatementRow(
            institution_id=self._actor.institution_id,
            receipt_no=item.receipt_no,
            kind=item.kind,
            amount=item.amount,
            completed_at=item.completed_at,
            source_id=source_id,
            original_receipt_no=item.original_receipt_no,
        )


def _describe_receipt_range(charges: Sequence[Transaction]) -> str:
    if len(charges) == 1:
        return f"M-PESA charge {charges[0].receipt_no}"
    return f"{len(charges)} M-PESA charges, {charges[0].receipt_no} to {charges[-1].receipt_no}"
