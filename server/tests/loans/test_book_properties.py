"""Properties of stored loans and the ledger, over random histories entered in random order."""

from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from mizania.ledger.models import AccountKey
from mizania.loans.models import Allocation
from tests.support.loans import (
    DISBURSED_ON,
    get_loan_detail,
    post_loan_action,
    post_reversal,
    refresh_loan,
    sum_loan_journal,
)

TODAY = date(2026, 6, 1)
FIGURES = ("state", "balance", "arrears", "credit", "principalOutstanding", "installments")

payments = st.tuples(st.dates(DISBURSED_ON, TODAY).map(str), st.decimals(1, 9_000, places=2))
payment_lists = st.lists(payments, min_size=1, max_size=5)
steps = st.lists(
    st.tuples(
        st.sampled_from(["pay", "pay", "pay", "reverse", "waive", "refund", "write_off"]),
        st.integers(0, 30),
        st.decimals(1, 12_000, places=2),
    ),
    min_size=3,
    max_size=9,
)
few_examples = settings(max_examples=15)


@pytest.fixture
def create_loan_with_payments(lender, clock):
    clock.move_to(TODAY, "18:00")

    def create(payments):
        loan = lender.create_active_loan(disbursed_on=str(DISBURSED_ON))
        return loan, [lender.pay(loan, amount, paid_on=day) for day, amount in payments]

    return create


def read_books(lender, loan):
    """Return what two loans with the same history have in common, so no ids."""
    detail = get_loan_detail(lender.manager, loan)
    for installment in detail["installments"]:
        del installment["id"], installment["loanId"]
    return {name: detail[name] for name in FIGURES}, sum_loan_journal(lender, loan)


def play_steps(lender, clock, steps):
    """Return Loan X after `steps`, and the net cash that it received since disbursement."""
    day = DISBURSED_ON
    clock.move_to(day, "18:00")
    loan = lender.create_active_loan()
    standing_payments = []
    refunded = 0
    for action, day_count, amount in steps:
        previous_day, day = day, day + timedelta(days=day_count)
        clock.move_to(day, "18:00")
        loan = refresh_loan(lender, loan)
        if action == "pay":
            standing_payments.append(lender.pay(loan, amount, paid_on=str(previous_day)))
        elif action == "reverse" and standing_payments:
            post_reversal(lender, standing_payments.pop(0))
        elif action == "waive" and loan.penalty_due:
            body = {"amount": str(min(amount, loan.penalty_due)), "note": "Illness"}
            post_loan_action(lender.manager, loan, "waive-penalty", **body).raise_for_status()
        elif action == "refund" and loan.credit:
            body = {"amount": str(loan.credit), "method": "cash"}
            post_loan_action(lender.manager, loan, "refund-credit", **body).raise_for_status()
            refunded += loan.credit
        elif action == "write_off" and loan.principal_outstanding:
            post_loan_action(lender.manager, loan, "write-off", note="Gone").raise_for_status()
    return lender.reload(loan), sum(payment.amount for payment in standing_payments) - refunded


@few_examples
@given(payments=payment_lists, data=st.data())
def test_order_of_entry_does_not_change_books(lender, create_loan_with_payments, payments, data):
    in_date_order, _ = create_loan_with_payments(sorted(payments))
    in_random_order, _ = create_loan_with_payments(data.draw(st.permutations(payments)))

    assert read_books(lender, in_random_order) == read_books(lender, in_date_order)


@few_examples
@given(payments=payment_lists, data=st.data())
def test_reversed_payment_equals_one_never_made(lender, create_loan_with_payments, payments, data):
    index = data.draw(st.integers(0, len(payments) - 1))
    never_paid, _ = create_loan_with_payments(payments[:index] + payments[index + 1 :])
    loan, stored_payments = create_loan_with_payments(payments)

    post_reversal(lender, stored_payments[index])

    assert read_books(lender, loan) == read_books(lender, never_paid)


@few_examples
@given(steps=steps)
def test_cash_account_equals_money_received_less_refunds(lender, clock, steps):
    loan, net_cash = play_steps(lender, clock, steps)

    assert sum_loan_journal(lender, loan).get(AccountKey.CASH, 0) == net_cash


@few_examples
@given(steps=steps)
def test_loan_figures_equal_their_ledger_accounts(lender, clock, steps):
    loan, _ = play_steps(lender, clock, steps)

    journal = sum_loan_journal(lender, loan)
    assert journal.get(AccountKey.LOANS, 0) == loan.principal_outstanding
    assert journal.get(AccountKey.CLIENT_CREDIT, 0) == -loan.credit
    assert journal.get(AccountKey.CLIENT_RECEIVABLE, 0) == loan.shortfall


@few_examples
@given(steps=steps, as_of=st.dates(DISBURSED_ON, TODAY))
def test_allocations_give_ledger_portfolio_at_any_date(lender, clock, steps, as_of):
    play_steps(lender, clock, steps)

    with lender.begin() as session:
        repaid = session.scalar(
            select(func.sum(Allocation.principal)).where(
                Allocation.institution_id == lender.institution.id, Allocation.date <= as_of
            )
        )
    assert -repaid == lender.get_account_balance(AccountKey.LOANS, as_of=as_of)
