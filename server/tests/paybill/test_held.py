import pytest

from mizania.core.clock import get_now
from tests.support.paybill import (
    build_body,
    get_confirmation_path,
    list_held_receipts,
    list_payments,
    post_confirmation,
    send_receipt,
)


@pytest.fixture
def loan(lender):
    return lender.create_active_loan()


@pytest.fixture
def old_path(lender):
    path = get_confirmation_path(lender)
    lender.admin.post("/settings/paybill/rotate")
    return path


@pytest.fixture
def old_token_receipt(http, lender, loan, old_path):
    post_confirmation(http, old_path, json=build_body(loan.account_no, TransID="UCF7K2M9QD"))
    return list_held_receipts(lender)[0]


@pytest.fixture
def unparseable_receipt(http, lender):
    post_confirmation(http, get_confirmation_path(lender), content="TransID=UCF7K2M9QD")
    return list_held_receipts(lender)[0]


def post_acceptance(lender, held, **body):
    return lender.accountant.post(f"/held-receipts/{held['id']}/accept", json=body)


def post_dismissal(lender, held):
    return lender.accountant.post(f"/held-receipts/{held['id']}/dismiss", json={"reason": "Test"})


def test_receipt_with_an_old_token_is_held_and_credits_nothing(lender, old_token_receipt):
    assert old_token_receipt["reason"] == "old_token"
    assert list_payments(lender) == []


def test_stored_receipt_repeated_with_an_old_token_is_not_held(http, lender, old_path):
    send_receipt(http, lender, "unknown", TransID="UCF7K2M9QD")

    post_confirmation(http, old_path, json=build_body("unknown", TransID="UCF7K2M9QD"))

    assert list_held_receipts(lender) == []


def test_unparseable_receipt_keeps_its_raw_text(unparseable_receipt):
    assert unparseable_receipt["body"] == "TransID=UCF7K2M9QD"


def test_body_delivered_twice_is_held_once(http, lender, unparseable_receipt):
    post_confirmation(http, get_confirmation_path(lender), content=unparseable_receipt["body"])

    assert len(list_held_receipts(lender)) == 1


def test_accepted_receipt_is_matched(lender, loan, old_token_receipt):
    post_acceptance(lender, old_token_receipt)

    assert lender.reload(loan).balance == 10_400
    assert list_held_receipts(lender) == []


def test_receipt_that_was_stored_meanwhile_is_not_accepted(http, lender, loan, old_token_receipt):
    send_receipt(http, lender, loan.account_no, TransID="UCF7K2M9QD")

    assert post_acceptance(lender, old_token_receipt).json()["code"] == "duplicate_receipt"


def test_unparseable_receipt_is_not_accepted_without_a_correction(lender, unparseable_receipt):
    assert post_acceptance(lender, unparseable_receipt).json()["code"] == "receipt_unreadable"


def test_unparseable_receipt_is_matched_from_its_correction(lender, loan, unparseable_receipt):
    correction = {
        "receiptNo": "ucf7k2m9qd",
        "amount": "600",
        "paidAt": get_now().isoformat(),
        "accountRef": loan.account_no,
    }

    post_acceptance(lender, unparseable_receipt, correction=correction)

    [payment] = list_payments(lender)
    assert (payment["receiptNo"], payment["loan"]["balance"]) == ("UCF7K2M9QD", "15000.00")


def test_dismissed_receipt_leaves_the_list(lender, old_token_receipt):
    post_dismissal(lender, old_token_receipt)

    assert list_held_receipts(lender) == []


def test_dismissed_receipt_cannot_be_accepted(lender, old_token_receipt):
    post_dismissal(lender, old_token_receipt)

    assert post_acceptance(lender, old_token_receipt).json()["code"] == "held_receipt_resolved"


def test_review_counts_cover_unmatched_and_held_receipts(http, lender, unparseable_receipt):
    send_receipt(http, lender, "unknown", 700)

    counts = lender.accountant.get("/paybill/review-counts").json()

    assert counts == {"unmatchedCount": 1, "unmatchedAmount": "700.00", "heldCount": 1}
