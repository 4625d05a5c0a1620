"""Follow-ups, a bulk SMS, today's job runs, and delivery reports for everything queued."""

from datetime import timedelta
from decimal import Decimal
from itertools import cycle

import time_machine
from sqlalchemy.orm import joinedload, sessionmaker

from dev.demo.context import DemoContext
from dev.fake_sms_gateway import create_dev_sms_gateway
from mizania.collections.bulk_sms import queue_bulk_sms
from mizania.collections.daily_jobs import run_daily_jobs
from mizania.collections.follow_ups import create_follow_up
from mizania.collections.schemas.follow_ups import FollowUpInput
from mizania.collections.schemas.sms import BulkSmsInput, SmsAudience
from mizania.core.actor import Actor, Role
from mizania.core.clock import get_now
from mizania.core.scope import select_in_scope
from mizania.loans.models import Loan, MatchState, Payment
from mizania.loans.position import LoanState
from mizania.messaging.models import SmsFailureReason, SmsMessage, SmsStatus
from mizania.messaging.templates import create_custom_template

CUSTOM_TEMPLATES = {
    "Call us": "Dear {name}, please call us today about the {amount} due on loan {account}.",
    "Office visit": "Dear {name}, please visit our office this week with your ID. Thank you.",
}

# The note, its age in days, and the promise date in days from today.
OVERDUE_FOLLOW_UPS = [
    ("Visited the shop. Stock is low after the rains; will pay on market day.", 1, 3),
    ("Called. Waiting for a customer to settle an invoice.", 6, -2),
    ("Called. Will send it by M-PESA after closing today.", 0, 0),
    ("Phone was off. Left a message with the next of kin.", 1, None),
]


def seed_collections(demo: DemoContext) -> None:
    admin = demo.actors[Role.ADMIN]
    for name, body in CUSTOM_TEMPLATES.items():
        create_custom_template(demo.session, admin, name=name, body=body)
    _seed_overdue_follow_ups(demo)
    _seed_kept_promises(demo)
    _seed_bulk_sms(demo)
    demo.session.flush()
    # The jobs commit savepoints of the seed's transaction.
    session_factory = sessionmaker(
        demo.session.connection(), join_transaction_mode="create_savepoint"
    )
    run_daily_jobs(session_factory, Actor(admin.institution_id, admin.timezone))
    _deliver_queued_messages(demo)


def _get_collector(demo: DemoContext, loan: Loan) -> Actor:
    officer = demo.actors[Role.OFFICER]
    return officer if officer.branch_id == loan.branch_id else demo.actors[Role.MANAGER]


def _seed_overdue_follow_ups(demo: DemoContext) -> None:
    loans = demo.session.scalars(
        select_in_scope(demo.actors[Role.ADMIN], Loan)
        .where(
            Loan.state == LoanState.OVERDUE,
            Loan.oldest_unpaid_due_date < demo.today - timedelta(days=5),
        )
        .order_by(Loan.branch_id, Loan.oldest_unpaid_due_date)
    ).all()
    for loan, (note, age_days, promise_days) in zip(loans, cycle(OVERDUE_FOLLOW_UPS)):
        values = FollowUpInput(
            loan_id=loan.id, note=note, created_at=get_now() - timedelta(days=age_days)
        )
        if promise_days is not None:
            values.promise_date = demo.today + timedelta(days=promise_days)
            values.promise_amount = max(loan.arrears // 1_000 * 500, Decimal(500))
        create_follow_up(demo.session, _get_collector(demo, loan), values=values)


def _seed_kept_promises(demo: DemoContext) -> None:
    payments = demo.session.scalars(
        select_in_scope(demo.actors[Role.ADMIN], Payment)
        .options(joinedload(Payment.loan))
        .where(Payment.match_state == MatchState.MATCHED)
        .order_by(Payment.paid_at.desc())
        .limit(4)
    ).all()
    for payment in payments:
        assert payment.loan is not None
        values = FollowUpInput(
            loan_id=payment.loan.id,
            note="Called with a reminder. Will pay by M-PESA.",
            promise_date=payment.paid_on,
            promise_amount=payment.amount,
            created_at=payment.paid_at - timedelta(days=2),
        )
        create_follow_up(demo.session, _get_collector(demo, payment.loan), values=values)


def _seed_bulk_sms(demo: DemoContext) -> None:
    values = BulkSmsInput(
        audience=SmsAudience.OPEN_LOANS,
        body="Dear {name}, our offices are now open on Saturdays from 9am to 1pm. Karibu.",
        max_recipient_count=1_000,
    )
    gateway = create_dev_sms_gateway(demo.settings)
    with time_machine.travel(get_now() - timedelta(days=2)):
        queue_bulk_sms(demo.session, demo.actors[Role.MANAGER], gateway, values=values)


def _deliver_queued_messages(demo: DemoContext) -> None:
    """Store the outcome directly: the worker would expire messages that were queued long ago."""
    messages = demo.session.scalars(
        select_in_scope(demo.actors[Role.ADMIN], SmsMessage).order_by(SmsMessage.created_at.desc())
    )
    for index, message in enumerate(messages):
        message.attempt_count = 1
        message.provider_id = f"demo-{message.id.hex}"
        message.sent_at = message.created_at
        if index % 25 == 2:
            message.status = SmsStatus.FAILED
            message.failure_reason = SmsFailureReason.UNDELIVERED
            message.failure_detail = "AbsentSubscriber"
        else:
            message.status = SmsStatus.DELIVERED
    demo.session.flush()
