import pytest

from mizania.paybill.settings import find_url_problem
from tests.support.paybill import get_confirmation_path, list_payments, send_receipt


def test_paybill_number_is_saved(lender):
    lender.admin.put("/settings/paybill", json={"paybill": "4012345"})

    assert lender.admin.get("/settings/paybill").json()["paybill"] == "4012345"


@pytest.mark.parametrize("paybill", ["", "1234", "12345678", "ABC123"])
def test_paybill_number_must_be_5_to_7_digits(lender, paybill):
    response = lender.admin.put("/settings/paybill", json={"paybill": paybill})

    assert list(response.json()["fieldErrors"]) == ["paybill"]


def test_rotation_replaces_the_url(lender):
    old_path = get_confirmation_path(lender)

    lender.admin.post("/settings/paybill/rotate")

    assert get_confirmation_path(lender) != old_path


def test_receipt_at_the_rotated_url_is_stored(http, lender):
    lender.admin.post("/settings/paybill/rotate")

    send_receipt(http, lender, "unknown")

    assert len(list_payments(lender)) == 1


def test_settings_show_when_the_last_receipt_was_paid(http, lender):
    send_receipt(http, lender, "unknown")

    settings = lender.admin.get("/settings/paybill").json()

    assert settings["lastReceiptAt"] == list_payments(lender)[0]["paidAt"]


@pytest.mark.parametrize(
    ("public_url", "expected_problem"),
    [
        ("https://api.example.com", None),
        ("http://api.example.com", "not_https"),
        ("https://M-Pesa.example.com", "forbidden_word"),
    ],
)
def test_url_that_safaricom_refuses_is_reported(public_url, expected_problem):
    assert find_url_problem(public_url) == expected_problem
