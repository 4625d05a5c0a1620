"""Receipts that need a person: mistyped references, a reversal, a refund and a held callback."""

import json
from datetime import timedelta
from decimal import Decimal
from string import ascii_uppercase, digits

from dev.demo.context import DemoContext
from dev.paybill_simulator import build_confirmation, format_msisdn
from mizania.core.actor import Role
from mizania.core.clock import get_now
from mizania.core.scope import select_in_scope
from mizania.institutions.lookup import create_system_actor, get_institution
from mizania.ledger.models import CashAccount
from mizania.loans.models import Loan, Payment
from mizania.loans.position import LoanState
from mizania.paybill.held import hold_callbacks
from mizania.paybill.models import HoldReason
from mizania.paybill.settings import set_paybill_number
from mizania.paybill.spool import Callback
from mizania.payments.ingestion import Receipt, ingest_receipts
from mizania.payments.reversal import refund_payment, reverse_payment


def seed_payments(demo: DemoContext) -> None:
    admin = demo.actors[Role.ADMIN]
    statement = select_in_scope(admin, Loan).where(Loan.state == LoanState.ACTIVE)
    loans = list(demo.session.scalars(statement.order_by(Loan.disbursed_at).limit(5)))
    _seed_unmatched_receipts(demo, *loans[:3])
    _seed_corrections(demo, loans[3])
    _seed_held_receipt(demo, loans[4])
    set_paybill_number(demo.session, admin, paybill="600123")


def _seed_unmatched_receipts(demo: DemoContext, first: Loan, second: Loan, third: Loan) -> None:
    _receive_from_client(demo, first, first.account_no.replace("LN", "LM"), "masked", age_hours=2)
    _receive_from_client(demo, second, "0" + second.client.phone[4:], "hashed", age_hours=20)
    _receive_from_client(demo, third, "mkopo", "plain", age_hours=27)
    _ingest_receipt(demo, "HSE B14", Decimal(8_500), "KEVIN", "2547 ***** 000", age_hours=52)


def _seed_corrections(demo: DemoContext, loan: Loan) -> None:
    accountant = demo.actors[Role.ACCOUNTANT]
    reversed_payment = _receive_from_client(demo, loan, loan.account_no, "masked", age_hours=75)
    reason = "Safaricom reversed it at the payer's request."
    reverse_payment(demo.session, accountant, payment_id=reversed_payment.id, reason=reason)
    stray = _ingest_receipt(
        demo, "ADM 4471", Decimal(12_000), "LUCY", "2541 ***** 000", age_hours=98
    )
    reason = "School fees sent to the wrong Paybill number."
    refund_payment(
        demo.session, accountant, payment_id=stray.id, method=CashAccount.MPESA, reason=reason
    )


def _seed_held_receipt(demo: DemoContext, loan: Loan) -> None:
    system = create_system_actor(get_institution(demo.session, demo.actors[Role.ADMIN]))
    body = build_confirmation(
        account_ref=loan.account_no,
        amount=loan.next_due_amount,
        trans_id=_generate_receipt_no(demo),
        msisdn=format_msisdn(loan.client.phone, "masked"),
        first_name=loan.client.full_name.split()[0].upper(),
    )
    truncated_body = json.dumps(body)[:-24]
    callback = Callback(institution_id=system.institution_id, token_version=1, body=truncated_body)
    hold_callbacks(demo.session, system, [callback], HoldReason.UNPARSEABLE)


def _receive_from_client(
    demo: DemoContext, loan: Loan, account_ref: str, phone_form: str, *, age_hours: int
) -> Payment:
    name = loan.client.full_name.upper()
    phone = format_msisdn(loan.client.phone, phone_form)
    return _ingest_receipt(
        demo, account_ref, loan.next_due_amount, name, phone, age_hours=age_hours
    )


def _ingest_receipt(
    demo: DemoContext, account_ref: str, amount: Decimal, name: str, phone: str, *, age_hours: int
) -> Payment:
    system = create_system_actor(get_institution(demo.session, demo.actors[Role.ADMIN]))
    receipt = Receipt(
        receipt_no=_generate_receipt_no(demo),
        amount=amount,
        paid_at=get_now() - timedelta(hours=age_hours, minutes=demo.random.randrange(60)),
        account_ref=account_ref,
        payer_phone=phone,
        payer_name=name,
    )
    [payment] = ingest_receipts(demo.session, system, [receipt], send_sms=False)
    return payment


def _generate_receipt_no(demo: DemoContext) -> str:
    return "U" + "".join(demo.random.choices(ascii_uppercase + digits, k=9))
