from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from mizania.loans.history import CreditWithdrawalEvent, OpeningBalance, WaiverEvent, WriteOffEvent
from mizania.loans.position import InstallmentStatus, LoanState, Split
from tests.support.loans import build_payment_event, replay_loan_x

WRITE_OFF_ON_20_MARCH = WriteOffEvent(date(2026, 3, 20))


def build_waiver_event(day, amount):
    return WaiverEvent(date.fromisoformat(day), {1: Decimal(amount)})


def build_refund_event(day, amount):
    return CreditWithdrawalEvent(uuid4(), date.fromisoformat(day), Decimal(amount))


def build_opening_balance(paid, penalty=0):
    return OpeningBalance(date(2026, 4, 20), Decimal(paid), Decimal(penalty))


class TestPenalty:
    @pytest.mark.parametrize(
        ("day", "expected"), [("2026-03-13", 0), ("2026-03-14", 52), ("2026-03-20", 364)]
    )
    def test_accrues_on_each_day_after_grace(self, day, expected):
        assert replay_loan_x(day).penalty_due == expected

    @pytest.mark.parametrize(
        ("day", "expected"), [("2026-03-13", LoanState.ACTIVE), ("2026-03-14", LoanState.OVERDUE)]
    )
    def test_loan_is_overdue_only_after_grace(self, day, expected):
        assert replay_loan_x(day).state is expected

    @pytest.mark.parametrize(("day", "expected"), [("2026-03-20", 13_964), ("2026-03-30", 14_320)])
    def test_accrues_on_what_a_part_payment_leaves(self, day, expected):
        assert replay_loan_x(day, build_payment_event("2026-03-20", 2_000)).balance == expected

    def test_payment_on_last_grace_day_is_not_charged(self):
        position = replay_loan_x("2026-03-20", build_payment_event("2026-03-13", 5_200))

        assert position.balance == 10_400

    def test_is_rounded_cumulatively_not_daily(self):
        assert replay_loan_x("2026-03-23", pct_per_day="0.005").penalty_due == 3

    def test_stops_at_cap(self):
        position = replay_loan_x("2026-04-12", cap_pct=10)

        assert position.penalty_due == 520

    def test_does_not_resume_after_capped_penalty_is_paid(self):
        position = replay_loan_x("2026-04-12", build_payment_event("2026-04-01", 520), cap_pct=10)

        assert position.penalty_due == 0

    def test_arrears_include_only_late_installments(self):
        assert replay_loan_x("2026-03-20").arrears == 5_564


class TestWaiver:
    def test_removes_unpaid_penalty(self):
        assert replay_loan_x("2026-03-20", build_waiver_event("2026-03-20", 364)).balance == 15_600

    def test_does_not_stop_later_penalties(self):
        assert replay_loan_x("2026-03-22", build_waiver_event("2026-03-20", 364)).penalty_due == 104

    def test_excess_lapses(self):
        position = replay_loan_x("2026-03-22", build_waiver_event("2026-03-20", 1_000))

        assert position.penalty_due == 104

    def test_precedes_payments_of_its_day(self):
        payment = build_payment_event("2026-03-20", 5_200)

        position = replay_loan_x("2026-03-20", payment, build_waiver_event("2026-03-20", 364))

        assert position.splits_by_event_id[payment.id] == Split(interest=1_200, principal=4_000)


class TestAllocation:
    def test_settles_penalty_then_interest_then_principal(self):
        payment = build_payment_event("2026-03-20", 2_000)

        split = replay_loan_x("2026-03-20", payment).splits_by_event_id[payment.id]

        assert split == Split(penalty=364, interest=1_200, principal=436)

    def test_settles_one_installment_at_a_time(self):
        position = replay_loan_x("2026-04-20", build_payment_event("2026-04-20", 8_000))

        first, second, _ = position.installments
        assert (first.penalty_paid, first.status) == (1_976, InstallmentStatus.PAID)
        assert (second.penalty_paid, second.unpaid_interest) == (364, 1_200 - 460)
        assert position.balance == 9_940

    def test_excess_prepays_later_installments(self):
        position = replay_loan_x("2026-03-01", build_payment_event("2026-03-01", 6_000))

        assert [installment.unpaid for installment in position.installments] == [0, 4_400, 5_200]

    def test_overpayment_closes_loan_with_credit(self):
        position = replay_loan_x("2026-02-10", build_payment_event("2026-02-10", 16_000))

        assert (position.state, position.credit) == (LoanState.CLOSED, 400)

    def test_clearing_arrears_makes_loan_active(self):
        position = replay_loan_x("2026-03-20", build_payment_event("2026-03-20", 5_564))

        assert position.state is LoanState.ACTIVE

    def test_cents_are_kept(self):
        position = replay_loan_x("2026-03-01", build_payment_event("2026-03-01", "100.55"))

        assert position.balance == Decimal("15499.45")

    def test_later_events_are_ignored(self):
        position = replay_loan_x("2026-03-01", build_payment_event("2026-03-02", 5_200))

        assert position.balance == 15_600


class TestShortfall:
    def test_refund_without_credit_joins_balance(self):
        assert replay_loan_x("2026-02-20", build_refund_event("2026-02-11", 400)).balance == 16_000

    def test_is_settled_last(self):
        payment = build_payment_event("2026-02-20", 15_700)

        position = replay_loan_x("2026-02-20", build_refund_event("2026-02-11", 400), payment)

        assert (position.principal_outstanding, position.shortfall) == (0, 300)

    def test_is_free_of_penalty(self):
        events = [build_payment_event("2026-02-10", 15_600), build_refund_event("2026-02-11", 400)]

        assert replay_loan_x("2027-01-01", *events).balance == 400


class TestWriteOff:
    def test_stops_penalties(self):
        assert replay_loan_x("2026-12-01", WRITE_OFF_ON_20_MARCH).balance == 15_964

    def test_expenses_only_unpaid_principal(self):
        payment = build_payment_event("2026-03-10", 5_200)

        position = replay_loan_x("2026-03-20", payment, WRITE_OFF_ON_20_MARCH)

        assert position.write_off_split == Split(principal=8_000)

    def test_recovery_beyond_balance_written_off_is_credit(self):
        payment = build_payment_event("2026-04-01", 16_000)

        position = replay_loan_x("2026-04-01", WRITE_OFF_ON_20_MARCH, payment)

        assert position.splits_by_event_id[payment.id] == Split(recovery=15_964, credit=36)

    def test_follows_payments_of_its_day(self):
        payment = build_payment_event("2026-03-20", 5_564)

        position = replay_loan_x("2026-03-20", WRITE_OFF_ON_20_MARCH, payment)

        assert position.write_off_split == Split(principal=8_000)

    def test_loan_that_owed_nothing_is_closed_instead(self):
        payment = build_payment_event("2026-03-01", 15_600)

        assert replay_loan_x("2026-04-01", WRITE_OFF_ON_20_MARCH, payment).state is LoanState.CLOSED


class TestOpeningBalance:
    def test_amount_paid_settles_installments_without_lateness(self):
        position = replay_loan_x("2026-04-20", opening_balance=build_opening_balance(5_200))

        assert (position.balance, position.principal_outstanding) == (10_400, 8_000)

    def test_carried_penalty_attaches_to_oldest_unpaid_installment(self):
        position = replay_loan_x("2026-04-20", opening_balance=build_opening_balance(5_200, 300))

        assert [item.unpaid_penalty for item in position.installments] == [0, 300, 0]

    def test_penalties_accrue_from_day_after_cutover(self):
        position = replay_loan_x("2026-04-22", opening_balance=build_opening_balance(5_200))

        assert position.penalty_due == 104

    def test_receipt_on_cutover_day_is_ignored(self):
        payment = build_payment_event("2026-04-20", 1_000)

        position = replay_loan_x(
            "2026-04-20", payment, opening_balance=build_opening_balance(5_200)
        )

        assert position.balance == 10_400

    def test_overpayment_settles_carried_penalty(self):
        position = replay_loan_x("2026-04-20", opening_balance=build_opening_balance(15_700, 300))

        assert (position.balance, position.credit) == (200, 0)
