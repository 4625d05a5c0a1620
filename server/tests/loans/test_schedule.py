from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, reject, settings
from hypothesis import strategies as st

from mizania.loans.errors import FeeExceedsPrincipalError, UnevenScheduleError
from mizania.loans.schedule import Period, RateType, compute_apr_pct, compute_fee
from tests.support.loans import build_test_schedule


def list_amounts(schedule):
    return [installment.amount for installment in schedule]


def test_flat_installments_are_equal():
    assert list_amounts(build_test_schedule(12_000, 10, 3)) == [5_200, 5_200, 5_200]


def test_last_flat_installment_absorbs_rounding():
    assert list_amounts(build_test_schedule(10_000, 10, 3)) == [4_333, 4_333, 4_334]


def test_flat_interest_shares_round_cumulatively():
    schedule = build_test_schedule(1_005, 5, 4)

    assert [installment.interest_due for installment in schedule] == [50, 51, 50, 50]


def test_last_reducing_installment_absorbs_rounding():
    schedule = build_test_schedule(12_000, 10, 3, rate_type=RateType.REDUCING)

    assert list_amounts(schedule) == [4_825, 4_825, 4_827]


def test_reducing_interest_is_charged_on_opening_principal():
    schedule = build_test_schedule(12_000, 10, 3, rate_type=RateType.REDUCING)

    assert [installment.interest_due for installment in schedule] == [1_200, 838, 439]


def test_reducing_loan_without_interest_divides_principal():
    schedule = build_test_schedule(1_250, 0, 4, rate_type=RateType.REDUCING)

    assert list_amounts(schedule) == [313, 313, 313, 311]


def test_schedule_with_negative_last_installment_is_refused():
    with pytest.raises(UnevenScheduleError):
        build_test_schedule(500, 1, 52)


@pytest.mark.parametrize(
    ("principal", "term_count"), [(114, 12), (129, 30)], ids=["under half", "over double"]
)
def test_last_installment_far_from_regular_one_is_refused(principal, term_count):
    with pytest.raises(UnevenScheduleError, match="outside"):
        build_test_schedule(principal, 0, term_count)


def test_monthly_due_dates_are_clamped_to_month_end():
    schedule = build_test_schedule(disbursed_on=date(2026, 1, 31))

    assert [str(item.due_date) for item in schedule] == ["2026-02-28", "2026-03-31", "2026-04-30"]


def test_weekly_due_dates_are_seven_days_apart():
    schedule = build_test_schedule(period=Period.WEEKLY)

    assert [str(item.due_date) for item in schedule] == ["2026-02-17", "2026-02-24", "2026-03-03"]


def test_fee_rounds_half_up():
    assert compute_fee(Decimal(1_050), Decimal(1)) == 11


def test_fee_that_leaves_nothing_to_disburse_is_refused():
    with pytest.raises(FeeExceedsPrincipalError):
        compute_fee(Decimal(10), Decimal(99))


@pytest.mark.parametrize(("received", "expected"), [(12_000, "172.3"), (11_640, "194.4")])
def test_apr_is_computed_on_amount_received(received, expected):
    apr_pct = compute_apr_pct(Decimal(received), [Decimal(5_200)] * 3, Period.MONTHLY)

    assert apr_pct == Decimal(expected)


def test_weekly_apr_counts_52_periods():
    assert compute_apr_pct(Decimal(1_000), [Decimal(1_010)], Period.WEEKLY) == 52


@st.composite
def accepted_schedules(draw):
    principal = draw(st.integers(1, 1_000_000_000))
    term_count = draw(st.integers(1, 24) | st.integers(1, 520))
    rate_pct = draw(st.decimals(0, 15, places=2) | st.decimals(0, 100, places=6))
    try:
        schedule = build_test_schedule(
            principal, rate_pct, term_count, rate_type=draw(st.sampled_from(RateType))
        )
    except UnevenScheduleError:
        reject()
    return principal, term_count, schedule


@given(accepted_schedules())
def test_row_count_equals_term(example):
    _, term_count, schedule = example

    assert len(schedule) == term_count


@given(accepted_schedules())
def test_principals_sum_to_loan(example):
    principal, _, schedule = example

    assert sum(installment.principal_due for installment in schedule) == principal


@given(accepted_schedules())
def test_every_installment_is_positive(example):
    _, _, schedule = example

    assert min(list_amounts(schedule)) > 0


@settings(max_examples=400)
@given(accepted_schedules(), st.integers(0, 99))
def test_apr_discounts_installments_to_amount_received(example, fee_pct):
    principal, _, schedule = example
    received = Decimal(principal - principal * fee_pct // 100)
    amounts = list_amounts(schedule)

    apr_pct = compute_apr_pct(received, amounts, Period.MONTHLY)

    def discount_at(annual_pct):
        growth = 1 + annual_pct / 1200
        return sum(amount / growth**no for no, amount in enumerate(amounts, start=1))

    precision = Decimal("0.06")
    assert discount_at(apr_pct + precision) <= received <= discount_at(apr_pct - precision)
