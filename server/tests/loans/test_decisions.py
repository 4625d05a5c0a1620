from datetime import date

import pytest
from sqlalchemy import select

from mizania.institutions.models import Institution
from mizania.ledger.models import AccountKey
from mizania.messaging.models import SmsEvent, SmsMessage
from tests.support.loans import get_loan_detail, post_loan_action, sum_loan_journal


def post_disbursement(lender, loan, **values):
    body = {"method": "mpesa", "reference": "UBA1234567", **values}
    return post_loan_action(lender.manager, loan, "disburse", **body)


def write_off(lender, loan):
    return post_loan_action(lender.manager, loan, "write-off", note="Client emigrated")


class TestApproval:
    def test_manager_approves_pending_loan(self, lender):
        detail = post_loan_action(lender.manager, lender.create_pending_loan(), "approve").json()

        assert (detail["state"], detail["approvedBy"]) == ("approved", str(lender.manager.id))

    def test_administrator_cannot_approve_own_application(self, lender):
        response = post_loan_action(lender.admin, lender.create_pending_loan(), "approve")

        assert (response.status_code, response.json()["code"]) == (403, "self_approval")

    def test_active_loan_cannot_be_approved(self, lender):
        response = post_loan_action(lender.manager, lender.create_active_loan(), "approve")

        assert response.json()["code"] == "invalid_loan_state"


class TestRejection:
    def test_keeps_reason(self, lender):
        loan = lender.create_pending_loan()

        detail = post_loan_action(lender.manager, loan, "reject", reason="No income").json()

        assert (detail["state"], detail["rejectionReason"]) == ("rejected", "No income")

    def test_active_loan_cannot_be_rejected(self, lender):
        response = post_loan_action(
            lender.manager, lender.create_active_loan(), "reject", reason="No income"
        )

        assert response.json()["code"] == "invalid_loan_state"


class TestDisbursement:
    def test_new_loan_x_has_its_documented_figures(self, lender):
        detail = post_disbursement(lender, lender.create_approved_loan()).json()

        expected = {
            "state": "active",
            "totalDue": "15600.00",
            "balance": "15600.00",
            "principalOutstanding": "12000.00",
            "arrears": "0.00",
            "daysLate": 0,
            "nextDueDate": "2026-03-10",
            "nextDueAmount": "5200.00",
        }
        assert {name: detail[name] for name in expected} == expected

    def test_pending_loan_cannot_be_disbursed(self, lender):
        assert (
            post_disbursement(lender, lender.create_pending_loan()).json()["code"]
            == "invalid_loan_state"
        )

    def test_due_dates_count_from_disbursement_not_application(self, lender, clock):
        loan = lender.create_approved_loan()
        clock.move_to("2026-02-20")

        assert post_disbursement(lender, loan).json()["installments"][0]["dueDate"] == "2026-03-20"

    def test_date_is_local_just_after_midnight(self, lender, clock):
        loan = lender.create_approved_loan()
        clock.move_to("2026-02-11", "00:30")

        assert post_disbursement(lender, loan).json()["disbursedOn"] == "2026-02-11"

    def test_backdated_loan_is_overdue_at_once(self, lender):
        detail = post_disbursement(
            lender, lender.create_approved_loan(), disbursedOn="2026-01-01"
        ).json()

        assert (detail["state"], detail["daysLate"]) == ("overdue", 9)

    @pytest.mark.parametrize(
        ("day", "code"), [("2026-02-11", "future_date"), ("2016-02-10", "disbursement_too_old")]
    )
    def test_implausible_date_is_refused(self, lender, day, code):
        response = post_disbursement(lender, lender.create_approved_loan(), disbursedOn=day)

        assert response.json()["fieldErrors"] == {"disbursedOn": code}

    def test_date_in_closed_month_is_refused(self, lender):
        with lender.begin() as session:
            session.get_one(Institution, lender.institution.id).closed_through = date(2026, 1, 31)

        response = post_disbursement(
            lender, lender.create_approved_loan(), disbursedOn="2026-01-31"
        )

        assert response.json()["fieldErrors"] == {"disbursedOn": "closed_month"}

    def test_queues_sms_with_amount_paid_out(self, lender):
        loan = lender.create_approved_loan(product=lender.create_product(fee_pct=3))

        post_disbursement(lender, loan)

        with lender.begin() as session:
            statement = select(SmsMessage).where(SmsMessage.client_id == loan.client_id)
            message = session.scalars(statement).one()
        assert message.event is SmsEvent.DISBURSED
        assert "11,640" in message.body


class TestWriteOff:
    def test_moves_unpaid_principal_to_losses(self, lender):
        loan = lender.create_active_loan()
        lender.pay(loan, 5_200)

        write_off(lender, loan)

        assert lender.get_account_balance(AccountKey.LOAN_LOSSES) == 8_000
        assert lender.get_account_balance(AccountKey.LOANS) == 0

    def test_requires_note(self, lender):
        response = post_loan_action(
            lender.manager, lender.create_active_loan(), "write-off", note=""
        )

        assert list(response.json()["fieldErrors"]) == ["note"]

    def test_undisbursed_loan_posts_nothing(self, lender):
        loan = lender.create_approved_loan()

        assert write_off(lender, loan).json()["state"] == "written_off"
        assert sum_loan_journal(lender, loan) == {}

    def test_closed_loan_cannot_be_written_off(self, lender):
        loan = lender.create_active_loan()
        lender.pay(loan, 15_600)

        assert write_off(lender, loan).json()["code"] == "invalid_loan_state"

    def test_later_receipt_is_recovery_income(self, lender, clock):
        loan = lender.create_active_loan()
        write_off(lender, loan)
        clock.move_to("2026-02-11")

        lender.pay(loan, 1_000)

        assert lender.get_account_balance(AccountKey.RECOVERY_INCOME) == -1_000

    def test_recovery_beyond_balance_becomes_credit(self, lender, clock):
        loan = lender.create_active_loan()
        write_off(lender, loan)
        clock.move_to("2026-02-11")

        lender.pay(loan, 16_000)

        detail = get_loan_detail(lender.manager, loan)
        assert (detail["recovered"], detail["credit"]) == ("15600.00", "400.00")

    def test_backdated_payment_reduces_loss(self, lender, clock):
        loan = lender.create_active_loan()
        clock.move_to("2026-06-01")
        write_off(lender, loan)

        lender.pay(loan, 5_200, paid_on="2026-03-10")

        assert lender.get_account_balance(AccountKey.LOAN_LOSSES) == 8_000
