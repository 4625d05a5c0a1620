from mizania.core.actor import Role
from tests.support.loans import create_overpaid_loan, get_loan_detail, refresh_loan


def get_reasons(user, loan):
    return {
        action["name"]: action["unavailableReason"]
        for action in get_loan_detail(user, loan)["actions"]
    }


def test_manager_may_decide_pending_loan(lender):
    reasons = get_reasons(lender.manager, lender.create_pending_loan())

    assert reasons == {"approve": None, "reject": None, "write_off": None}


def test_applicant_is_told_that_someone_else_must_approve(lender):
    lender.create_user(Role.MANAGER)

    assert get_reasons(lender.admin, lender.create_pending_loan())["approve"] == "self_approval"


def test_officer_is_told_that_approval_needs_another_role(lender):
    lender.create_user(Role.MANAGER)

    assert get_reasons(lender.officer, lender.create_pending_loan())["approve"] == "role"


def test_only_approver_is_told_that_nobody_else_can_approve(lender):
    assert get_reasons(lender.admin, lender.create_pending_loan())["approve"] == "no_other_approver"


def test_manager_of_another_branch_is_not_an_approver(lender):
    lender.create_user(Role.MANAGER, branch=lender.create_branch("Thika"))

    assert get_reasons(lender.admin, lender.create_pending_loan())["approve"] == "no_other_approver"


def test_approval_is_unavailable_once_limit_is_used(lender):
    client = lender.create_client()
    loan = lender.create_pending_loan(client=client, principal=30_000)
    lender.create_approved_loan(client=client, principal=30_000)

    assert get_reasons(lender.manager, loan)["approve"] == "credit_limit_exceeded"


def test_disbursement_is_unavailable_for_blacklisted_client(lender):
    loan = lender.create_approved_loan()
    body = {"status": "blacklisted", "reason": "Fraud"}
    lender.manager.put(f"/clients/{loan.client_id}/status", json=body).raise_for_status()

    assert get_reasons(lender.manager, loan)["disburse"] == "client_cannot_borrow"


def test_accountant_may_only_record_payments(lender):
    reasons = get_reasons(lender.accountant, lender.create_active_loan())

    assert reasons == {"record_payment": None, "add_follow_up": "role", "write_off": "role"}


def test_waiver_is_offered_once_there_is_a_penalty(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-14")
    refresh_loan(lender, loan)

    assert get_reasons(lender.manager, loan)["waive_penalty"] is None


def test_credit_cannot_be_moved_without_another_open_loan(lender):
    loan, _ = create_overpaid_loan(lender)

    reasons = get_reasons(lender.manager, loan)

    assert reasons == {"refund_credit": None, "move_credit": "no_other_open_loan"}
