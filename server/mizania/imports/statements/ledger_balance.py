"""The ledger's M-PESA balance at an instant, to compare with a statement's closing balance."""

from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import and_, case, func, or_, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.clock import to_local_date
from mizania.core.money import ZERO
from mizania.core.scope import build_scope_filter
from mizania.imports.models import StatementRow, StatementRowKind
from mizania.ledger.balances import get_account_balance
from mizania.ledger.chart import get_account_id
from mizania.ledger.models import AccountKey, JournalEntry, JournalLine
from mizania.loans.models import MatchState, Payment, PaymentSource


def compute_mpesa_balance(session: Session, actor: Actor, instant: datetime) -> Decimal:
    """Count each movement when M-PESA made it, which is not always the date of its entry.

    A reversal, and any row in a closed month, is posted on the day of the import.
    """
    previous_day = to_local_date(instant, actor.timezone) - timedelta(days=1)
    return (
        get_account_balance(session, actor, AccountKey.MPESA, as_of=previous_day)
        + _sum_later_lines_of_earlier_movements(session, actor, instant)
        + _sum_receipts_reversed_later(session, actor, instant)
    )


def _sum_later_lines_of_earlier_movements(
    session: Session, actor: Actor, instant: datetime
) -> Decimal:
    """Sum the lines dated from the day of `instant` on. A payment's include its reversal."""
    day = to_local_date(instant, actor.timezone)
    earlier_source_ids = select(StatementRow.source_id).where(
        build_scope_filter(actor, StatementRow), StatementRow.completed_at <= instant
    )
    is_earlier = case(
        (Payment.id.is_not(None), Payment.paid_at <= instant),
        else_=or_(JournalLine.date == day, JournalEntry.source_id.in_(earlier_source_ids)),
    )
    # A refund is a withdrawal of its own, on the date of its entry.
    is_source = and_(
        Payment.id == JournalEntry.source_id, Payment.match_state != MatchState.REFUNDED
    )
    statement = (
        select(func.sum(JournalLine.amount))
        .join(JournalLine.entry)
        .outerjoin(Payment, is_source)
        .where(
            build_scope_filter(actor, JournalLine),
            JournalLine.account_id == get_account_id(actor.institution_id, AccountKey.MPESA),
            JournalLine.date >= day,
            is_earlier,
        )
    )
    return session.scalar(statement) or ZERO


def _sum_receipts_reversed_later(session: Session, actor: Actor, instant: datetime) -> Decimal:
    """Sum the receipts that M-PESA still held at `instant`, and that a later statement reversed."""
    reversed_nos = select(StatementRow.original_receipt_no).where(
        build_scope_filter(actor, StatementRow),
        StatementRow.kind == StatementRowKind.REVERSAL,
        StatementRow.completed_at > instant,
    )
    statement = select(func.sum(Payment.amount)).where(
        build_scope_filter(actor, Payment),
        Payment.source == PaymentSource.MPESA,
        Payment.receipt_no.in_(reversed_nos),
        Payment.match_state == MatchState.REVERSED,
        Payment.paid_at <= instant,
    )
    return session.scalar(statement) or ZERO
