import json
from urllib.parse import urlsplit

import pytest

from mizania.ledger.models import AccountKey
from tests.support.paybill import (
    build_body,
    get_confirmation_path,
    list_held_receipts,
    list_payments,
    post_confirmation,
    send_receipt,
)


def test_confirmation_is_acknowledged_in_safaricoms_format(http, lender):
    response = send_receipt(http, lender, "unknown")

    assert (response.status_code, response.json()) == (
        200,
        {"ResultCode": 0, "ResultDesc": "Success"},
    )


def test_receipt_for_an_account_no_lowers_the_balance(http, lender):
    loan = lender.create_active_loan()

    send_receipt(http, lender, loan.account_no, 5200)

    [payment] = list_payments(lender)
    assert (payment["matchState"], payment["loan"]["balance"]) == ("matched", "10400.00")


def test_receipt_keeps_its_cents(http, lender):
    send_receipt(http, lender, "unknown", "99.50")

    assert list_payments(lender)[0]["amount"] == "99.50"


def test_duplicate_receipt_is_ignored(http, lender):
    send_receipt(http, lender, "unknown", TransID="UCF7K2M9QD")
    send_receipt(http, lender, "unknown", TransID="UCF7K2M9QD")

    assert len(list_payments(lender)) == 1
    assert lender.get_account_balance(AccountKey.MPESA) == 5200


def test_two_institutions_can_hold_the_same_receipt_no(http, lender, other_lender):
    send_receipt(http, other_lender, "unknown", TransID="UCF7K2M9QD")
    send_receipt(http, lender, "unknown", TransID="UCF7K2M9QD")

    assert len(list_payments(lender)) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"MSISDN": "254700000123"},
        {"MSISDN": 254700000123},
        {"MSISDN": "2547 ***** 123"},
        {"MSISDN": "25470****123"},
        {"MSISDN": "54f65df3bfa35fabd44ff4249b6b9eaf2bb1168c1f55fc205812a27676e1a19d"},
        {"MSISDN": "", "TransactionType": "Organization To Organization Transfer"},
        {"MSISDN": None, "FirstName": "", "MiddleName": None, "LastName": None},
        {"FirstName": "AMI\x00NA" * 100},
        {"TransAmount": "5200", "TransactionType": "Something new"},
        {"TransAmount": 5200, "TransTime": 20260210083000},
    ],
)
def test_every_documented_form_is_accepted(http, lender, fields):
    loan = lender.create_active_loan()

    send_receipt(http, lender, loan.account_no, **fields)

    assert lender.reload(loan).balance == 10_400


def test_receipt_at_half_past_midnight_counts_in_that_local_day(http, lender):
    send_receipt(http, lender, "unknown", TransTime="20260210003012")

    [payment] = list_payments(lender)
    assert payment["paidOn"] == "2026-02-10"


def test_time_in_the_future_is_clamped_to_now(http, lender):
    loan = lender.create_active_loan()

    send_receipt(http, lender, loan.account_no, TransTime="20260301120000")

    [payment] = list_payments(lender)
    assert (payment["paidOn"], payment["loan"]["balance"]) == ("2026-02-10", "10400.00")


def test_wrong_token_credits_nothing_despite_the_right_short_code(http, lender):
    path = get_confirmation_path(lender)[:-32] + "0" * 32

    response = post_confirmation(http, path, json=build_body("unknown", BusinessShortCode="600123"))

    assert response.status_code == 403
    assert list_payments(lender) == list_held_receipts(lender) == []


def test_ussd_token_is_not_a_paybill_token(http, lender):
    token = lender.admin.get("/settings/ussd").json()["callbackUrl"].rpartition("/")[2]

    assert http.post(f"/paybill/confirm/{token}", json=build_body("unknown")).status_code == 403


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<xml/>",
        b"[]",
        b"\xff\x00\xfe",
        b"x" * 100_000,
        json.dumps(build_body("LN1", TransAmount="NaN")),
        json.dumps(build_body("LN1", TransAmount="-5.00")),
        json.dumps(build_body("LN1", TransAmount="1e30")),
        json.dumps(build_body("LN1", TransTime="00010101000000")),
        json.dumps(build_body("LN1", TransID="")),
    ],
    ids=range(10),
)
def test_unparseable_body_is_acknowledged_and_held(http, lender, content):
    response = post_confirmation(http, get_confirmation_path(lender), content=content)

    assert response.json()["ResultCode"] == 0
    assert [item["reason"] for item in list_held_receipts(lender)] == ["unparseable"]


def test_validation_accepts_an_unknown_account(http, lender):
    path = urlsplit(lender.admin.get("/settings/paybill").json()["validationUrl"]).path

    response = http.post(path, json=build_body("unknown"))

    assert response.json() == {"ResultCode": "0", "ResultDesc": "Accepted"}


def test_validation_refuses_a_wrong_token(http):
    assert http.post(f"/paybill/validate/{'0' * 68}", json={}).status_code == 403
