"""Queues the "due soon" and "missed" messages.

Each unpaid installment schedules reminders on certain dates. A run takes, for each loan and
event, only the latest one scheduled up to today, and queues it unless that one or a later one
was queued before. So a repeated run queues nothing, and a run after downtime queues one message.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from operator import attrgetter
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, load_only

from mizania.collections.models import LatestReminder, ReminderRule
from mizania.collections.reminder_rules import get_reminder_rule
from mizania.core.actor import Actor
from mizania.core.bulk import build_bulk_insert
from mizania.core.scope import build_scope_filter
from mizania.loans.models import Installment, Loan
from mizania.loans.position import OPEN_STATES, InstallmentStatus
from mizania.messaging.models import SmsEvent
from mizania.messaging.outbox import LoanNotice, queue_template_messages
from mizania.messaging.placeholders import LoanFigures

_LOAN_COLUMNS = (
    Loan.client_id,
    Loan.account_no,
    Loan.grace_days,
    Loan.balance,
    Loan.arrears,
    Loan.cutover_on,
)


@dataclass(frozen=True, slots=True)
class _Reminder:
    loan_id: UUID
    event: SmsEvent
    scheduled_on: date
    notice: LoanNotice


def list_loans_to_remind(session: Session, actor: Actor) -> Sequence[UUID]:
    last_due_date = _get_last_due_date(get_reminder_rule(session, actor), actor.today)
    return session.scalars(
        select(Loan.id)
        .where(
            build_scope_filter(actor, Loan),
            Loan.state.in_(OPEN_STATES),
            Loan.oldest_unpaid_due_date <= last_due_date,
        )
        .order_by(Loan.id)
    ).all()


def queue_reminders(session: Session, actor: Actor, loan_ids: Sequence[UUID]) -> int:
    """Queue the reminders that the loans are due, and return how many were queued."""
    today = actor.today
    rule = get_reminder_rule(session, actor)
    unpaid_installments = session.execute(
        select(Loan, Installment)
        .join(Loan.installments)
        .options(load_only(*_LOAN_COLUMNS))
        .where(
            Loan.id.in_(loan_ids),
            Loan.state.in_(OPEN_STATES),
            Installment.status != InstallmentStatus.PAID,
            Installment.due_date <= _get_last_due_date(rule, today),
        )
    )
    reminders = [
        reminder
        for loan, installment in unpaid_installments
        for reminder in _schedule_reminders(rule, loan, installment, today)
        # Reminders up to an imported loan's cutover were the previous system's to send.
        if (loan.cutover_on or date.min) < reminder.scheduled_on <= today
    ]
    reminders.sort(key=attrgetter("loan_id", "scheduled_on"))
    queued_count = 0
    for event in (SmsEvent.MISSED, SmsEvent.DUE_SOON):
        latest_by_loan_id = {item.loan_id: item for item in reminders if item.event is event}
        new_loan_ids = _claim_reminders(session, actor, list(latest_by_loan_id.values()))
        notices = [latest_by_loan_id[loan_id].notice for loan_id in new_loan_ids]
        queued_count += queue_template_messages(session, actor, event, notices)
    return queued_count


def _get_last_due_date(rule: ReminderRule, today: date) -> date:
    return today + timedelta(days=rule.days_before)


def _schedule_reminders(
    rule: ReminderRule, loan: Loan, installment: Installment, today: date
) -> Iterator[_Reminder]:
    due_date = installment.due_date
    if due_date >= today:
        figures = LoanFigures(loan.account_no, installment.unpaid, loan.balance, due_date)
        scheduled_on = due_date - timedelta(days=rule.days_before)
        yield _Reminder(
            loan.id, SmsEvent.DUE_SOON, scheduled_on, LoanNotice(loan.client_id, figures)
        )
    elif installment.status is InstallmentStatus.LATE:
        figures = LoanFigures(loan.account_no, loan.arrears, loan.balance, due_date)
        for day_count in rule.days_after:
            scheduled_on = due_date + timedelta(days=loan.grace_days + day_count)
            yield _Reminder(
                loan.id, SmsEvent.MISSED, scheduled_on, LoanNotice(loan.client_id, figures)
            )


def _claim_reminders(
    session: Session, actor: Actor, reminders: Sequence[_Reminder]
) -> Sequence[UUID]:
    """Return the ids of the loans whose reminder is new. Of two concurrent runs, one gets each."""
    if not reminders:
        return []
    rows = [
        {
            "institution_id": actor.institution_id,
            "loan_id": reminder.loan_id,
            "event": reminder.event,
            "scheduled_on": reminder.scheduled_on,
        }
        for reminder in reminders
    ]
    statement = build_bulk_insert(LatestReminder, rows)
    upsert = statement.on_conflict_do_update(
        index_elements=[LatestReminder.loan_id, LatestReminder.event],
        set_={"scheduled_on": statement.excluded.scheduled_on},
        where=LatestReminder.scheduled_on < statement.excluded.scheduled_on,
    )
    return session.connection().scalars(upsert.returning(LatestReminder.loan_id)).all()
