"""Loan X as a pure history, and helpers for loans that are stored."""

from datetime import date
from decimal import Decimal
from uuid import uuid4

from sqlalchemy import func, select

from mizania.core.scope import lock_in_scope
from mizania.ledger.models import Account, JournalEntry, JournalLine
from mizania.ledger.periods import get_open_period
from mizania.loans.history import LoanHistory, PaymentEvent, PenaltyTerms
from mizania.loans.models import Loan
from mizania.loans.recompute import recompute_loans
from mizania.loans.replay import replay_loan
from mizania.loans.schedule import Period, RateType, build_schedule

DISBURSED_ON = date(2026, 2, 10)

PRODUCT_BODY = {
    "name": "Biashara",
    "rateType": "flat",
    "ratePct": "10",
    "period": "monthly",
    "minTerm": 2,
    "maxTerm": 12,
    "minAmount": "1000",
    "maxAmount": "100000",
    "feePct": "3",
    "penaltyPctPerDay": "1",
    "graceDays": 3,
}


def build_test_schedule(
    principal=12_000,
    rate_pct=10,
    term_count=3,
    *,
    rate_type=RateType.FLAT,
    period=Period.MONTHLY,
    disbursed_on=DISBURSED_ON,
):
    return build_schedule(
        principal=Decimal(principal),
        term_count=term_count,
        rate_type=rate_type,
        rate_pct=Decimal(rate_pct),
        period=period,
        disbursed_on=disbursed_on,
    )


def build_payment_event(day, amount):
    return PaymentEvent(uuid4(), date.fromisoformat(day), Decimal(amount))


def replay_loan_x(as_of, *events, pct_per_day=1, cap_pct=None, opening_balance=None):
    """Loan X has 3 installments of 5,200, due on 10 March, 10 April and 10 May 2026."""
    terms = PenaltyTerms(3, Decimal(pct_per_day), cap_pct and Decimal(cap_pct))
    history = LoanHistory(build_test_schedule(), terms, events, opening_balance)
    return replay_loan(history, date.fromisoformat(as_of))


def refresh_loan(lender, loan):
    """Replay one loan as of today, as the daily job does."""
    actor = lender.system_actor
    with lender.begin() as session:
        locked_loan = lock_in_scope(session, actor, Loan, loan.id)
        recompute_loans(session, actor, get_open_period(session, actor), [locked_loan])
    return locked_loan


def get_loan_detail(user, loan):
    response = user.get(f"/loans/{loan.id}")
    assert response.status_code == 200, response.text
    return response.json()


def post_loan_action(user, loan, action, **body):
    return user.post(f"/loans/{loan.id}/{action}", json=body or None)


def post_payment(user, loan, amount, *, headers=None):
    body = {
        "loanId": str(loan.id),
        "source": "cash",
        "amount": amount,
        "paidAt": "2026-02-10T08:00:00+03:00",
    }
    return user.post("/payments", json=body, headers=headers)


def post_reversal(lender, payment):
    response = lender.manager.post(f"/payments/{payment.id}/reverse", json={"reason": "Mistake"})
    assert response.status_code == 200, response.text


def create_overpaid_loan(lender, **values):
    """Return Loan X, closed with a credit of 400, and the payment that closed it."""
    loan = lender.create_active_loan(**values)
    return loan, lender.pay(loan, 16_000)


def sum_loan_journal(lender, loan):
    """Return debits minus credits of the loan's entries, for each account that is not at zero."""
    total = func.sum(JournalLine.amount)
    statement = (
        select(Account.key, total)
        .select_from(JournalLine)
        .join(Account)
        .join(JournalEntry, JournalEntry.id == JournalLine.entry_id)
        .where(JournalEntry.loan_id == loan.id)
        .group_by(Account.key)
        .having(total != 0)
    )
    with lender.begin() as session:
        return dict(session.execute(statement).all())
