from sqlalchemy import func, select

from mizania.auth.cleanup import delete_expired_rows
from mizania.auth.models import PasswordReset, RateLimitCounter, SignIn
from mizania.auth.passwords import request_password_reset
from mizania.core.clock import get_now
from mizania.core.idempotency import IdempotencyRecord
from tests.support.accounts import refresh, sign_in


def run_cleanup(lender):
    with lender.begin() as session:
        delete_expired_rows(session)


def count_rows(lender, condition):
    with lender.begin() as session:
        return session.scalar(select(func.count()).where(condition))


def create_branch_once(lender):
    return lender.admin.post("/branches", json={"name": "Thika"}, headers={"Idempotency-Key": "1"})


def test_sign_in_unused_for_30_days_is_deleted(lender, tokens, clock):
    clock.move_to("2026-03-13")

    run_cleanup(lender)

    assert count_rows(lender, SignIn.user_id == lender.officer.id) == 0


def test_old_sign_in_that_is_still_in_use_is_kept(lender, phone, tokens, clock):
    clock.move_to("2026-03-01")
    successor = refresh(phone, tokens).json()
    clock.move_to("2026-03-13")

    run_cleanup(lender)

    assert refresh(phone, successor).status_code == 200


def test_expired_reset_code_is_deleted(lender, settings, email, clock):
    with lender.begin() as session:
        request_password_reset(session, settings, email=email)
    clock.move_to("2026-02-11")

    run_cleanup(lender)

    assert count_rows(lender, PasswordReset.user_id == lender.officer.id) == 0


def test_expired_rate_limit_counter_is_deleted(lender, phone, email, clock):
    sign_in(phone, email, "wrong password")
    clock.move_to("2026-02-11")

    run_cleanup(lender)

    assert count_rows(lender, RateLimitCounter.expires_at < get_now()) == 0


def test_idempotency_record_is_kept_within_30_days(lender, clock):
    first_response = create_branch_once(lender)
    clock.move_to("2026-03-11")

    run_cleanup(lender)

    assert create_branch_once(lender).json() == first_response.json()


def test_idempotency_record_is_deleted_after_30_days(lender, clock):
    create_branch_once(lender)
    clock.move_to("2026-03-13")

    run_cleanup(lender)

    assert count_rows(lender, IdempotencyRecord.user_id == lender.admin.id) == 0
