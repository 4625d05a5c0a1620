"""Properties of `replay_loan` over random histories."""

from dataclasses import replace
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

from hypothesis import given
from hypothesis import strategies as st

from mizania.loans.history import (
    CreditWithdrawalEvent,
    LoanHistory,
    PaymentEvent,
    PenaltyTerms,
    WaiverEvent,
    WriteOffEvent,
)
from mizania.loans.replay import replay_loan
from mizania.loans.schedule import Period, RateType
from tests.support.loans import DISBURSED_ON, build_test_schedule

LAST_DAY = DISBURSED_ON + timedelta(days=200)

days = st.dates(DISBURSED_ON, LAST_DAY)
amounts = st.decimals("0.01", 12_000, places=2)
payments = st.builds(PaymentEvent, st.uuids(), days, amounts)
adjustments = st.one_of(
    st.builds(WaiverEvent, days, st.dictionaries(st.integers(1, 6), amounts, max_size=3)),
    st.builds(CreditWithdrawalEvent, st.uuids(), days, amounts),
)
schedules = st.builds(
    build_test_schedule,
    st.integers(5_000, 20_000),
    st.decimals(0, 15, places=1),
    st.integers(1, 6),
    rate_type=st.sampled_from(RateType),
    period=st.sampled_from(Period),
)
penalty_terms = st.builds(
    PenaltyTerms,
    st.integers(0, 5),
    st.decimals(0, 2, places=3),
    st.none() | st.decimals(0, 100, places=1),
)
event_lists = st.builds(
    lambda *lists: [event for events in lists for event in events],
    st.lists(payments, max_size=8),
    st.lists(adjustments, max_size=3),
    st.lists(st.builds(WriteOffEvent, days), max_size=1),
)
histories = st.builds(LoanHistory, schedules, penalty_terms, event_lists)
payment_histories = st.builds(LoanHistory, schedules, penalty_terms, st.lists(payments, max_size=8))


def sum_events(history, event_type):
    return sum(event.amount for event in history.events if isinstance(event, event_type))


def simulate_balance_day_by_day(history):
    """An independent, slow statement of the rules, which steps through every day."""
    terms = history.penalty_terms
    rows = [{"unpaid": item.amount, "exact": Decimal(0), "paid": 0} for item in history.schedule]

    def get_unpaid_penalty(row):
        return row["exact"].to_integral_value(ROUND_HALF_UP) - row["paid"]

    for offset in range((LAST_DAY - DISBURSED_ON).days + 1):
        day = DISBURSED_ON + timedelta(days=offset)
        received = sum(event.amount for event in history.events if event.date == day)
        for row, scheduled in zip(rows, history.schedule, strict=True):
            if (day - scheduled.due_date).days > terms.grace_days:
                row["exact"] += row["unpaid"] * terms.pct_per_day / 100
                if terms.cap_pct is not None:
                    row["exact"] = min(row["exact"], scheduled.amount * terms.cap_pct / 100)
            to_penalty = min(received, get_unpaid_penalty(row))
            to_installment = min(received - to_penalty, row["unpaid"])
            row["paid"] += to_penalty
            row["unpaid"] -= to_installment
            received -= to_penalty + to_installment
    return sum(row["unpaid"] + get_unpaid_penalty(row) for row in rows)


@given(payment_histories)
def test_balance_equals_day_by_day_simulation(history):
    assert replay_loan(history, LAST_DAY).balance == simulate_balance_day_by_day(history)


@given(histories, st.data())
def test_order_of_events_does_not_change_figures(history, data):
    shuffled = replace(history, events=data.draw(st.permutations(history.events)))

    first, second = replay_loan(history, LAST_DAY), replay_loan(shuffled, LAST_DAY)

    assert (first.installments, first.balance, first.credit) == (
        second.installments,
        second.balance,
        second.credit,
    )


@given(histories)
def test_each_payment_is_split_completely(history):
    splits = replay_loan(history, LAST_DAY).splits_by_event_id
    payments = [event for event in history.events if isinstance(event, PaymentEvent)]

    assert [splits[item.id].total for item in payments] == [item.amount for item in payments]


@given(histories)
def test_charges_less_net_receipts_equal_balance_less_credit(history):
    position = replay_loan(history, LAST_DAY)

    charges = sum(
        item.scheduled.amount + item.penalty_charged - item.penalty_waived
        for item in position.installments
    )
    net_receipts = sum_events(history, PaymentEvent) - sum_events(history, CreditWithdrawalEvent)
    assert charges - net_receipts == position.balance - position.credit


@given(histories)
def test_no_figure_is_negative(history):
    position = replay_loan(history, LAST_DAY)

    figures = [position.credit, position.shortfall, position.recoverable or 0]
    for item in position.installments:
        figures += [item.unpaid_penalty, item.unpaid_interest, item.unpaid_principal]
    assert min(figures) >= 0


@given(histories)
def test_loan_never_has_both_balance_and_credit(history):
    position = replay_loan(history, LAST_DAY)

    assert position.balance == 0 or position.credit == 0
