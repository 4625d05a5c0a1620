import pytest

from mizania.payments.reversal import reverse_payment
from tests.support.paybill import ingest_receipt, list_payments


def list_ids(lender, **filters):
    return [item["id"] for item in list_payments(lender, **filters)]


def test_list_is_newest_first(lender):
    loan = lender.create_active_loan(disbursed_on="2026-02-01")
    newer, older = lender.pay(loan, 100), lender.pay(loan, 100, paid_on="2026-02-05")

    assert list_ids(lender) == [str(newer.id), str(older.id)]


def test_list_filters_by_match_state(lender):
    lender.pay(lender.create_active_loan(), 100)
    unmatched = ingest_receipt(lender, "unknown")

    assert list_ids(lender, matchState="unmatched") == [str(unmatched.id)]


@pytest.mark.parametrize(("parameter", "attribute"), [("loanId", "id"), ("clientId", "client_id")])
def test_list_filters_by_owner(lender, parameter, attribute):
    lender.pay(lender.create_active_loan(), 100)
    loan = lender.create_active_loan()
    payment = lender.pay(loan, 100)

    assert list_ids(lender, **{parameter: getattr(loan, attribute)}) == [str(payment.id)]


def test_list_filters_by_date_range(lender):
    loan = lender.create_active_loan(disbursed_on="2026-02-01")
    _, payment, _ = (lender.pay(loan, 100, paid_on=f"2026-02-0{day}") for day in (4, 5, 6))

    assert list_ids(lender, **{"from": "2026-02-05", "to": "2026-02-05"}) == [str(payment.id)]


@pytest.mark.parametrize("search", ["7k2m9", "otieno", "wanjiru", "29001122"])
def test_search_finds_receipt_no_payer_and_client(lender, search):
    lender.pay(lender.create_active_loan(), 100)
    client = lender.create_client(full_name="Wanjirũ Kamau", national_id="29001122")
    loan = lender.create_active_loan(client=client)
    payment = ingest_receipt(lender, loan.account_no, receipt_no="UCF7K2M9QD", payer_name="OTIENO")

    assert list_ids(lender, search=search) == [str(payment.id)]


def test_search_finds_the_loans_account_no(lender):
    lender.pay(lender.create_active_loan(), 100)
    loan = lender.create_active_loan()
    payment = lender.pay(loan, 100)

    assert list_ids(lender, search=loan.account_no.lower()) == [str(payment.id)]


def test_search_with_too_many_loans_to_list_finds_all_their_payments(lender, monkeypatch):
    monkeypatch.setattr("mizania.clients.search._MAX_LISTED_ID_COUNT", 1)
    lender.pay(lender.create_active_loan(), 100)
    clients = [lender.create_client(full_name="Mary Wanjiku") for _ in range(3)]
    payments = [lender.pay(lender.create_active_loan(client=client), 100) for client in clients]

    assert set(list_ids(lender, search="wanjiku")) == {str(payment.id) for payment in payments}


def test_search_treats_wildcards_as_text(lender):
    ingest_receipt(lender, "unknown")

    assert list_ids(lender, search="%") == []


def test_day_total_includes_payments_on_later_pages(lender):
    loan = lender.create_active_loan()
    lender.pay(loan, 100)
    lender.pay(loan, 250)

    [item] = list_payments(lender, limit=1)

    assert item["dayTotal"] == "350.00"


def test_day_total_leaves_out_reversed_payments(lender):
    loan = lender.create_active_loan()
    lender.pay(loan, 100)
    lender.call(reverse_payment, payment_id=lender.pay(loan, 250).id, reason="Typing error")

    assert list_payments(lender)[0]["dayTotal"] == "100.00"


def test_officer_does_not_see_receipts_that_have_no_loan(lender):
    payment = ingest_receipt(lender, "unknown")

    assert lender.officer.get("/payments").json()["items"] == []
    assert lender.officer.get(f"/payments/{payment.id}").status_code == 404


def test_detail_splits_the_payment_into_penalty_interest_and_principal(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    payment = lender.pay(loan, 2000)

    split = lender.accountant.get(f"/payments/{payment.id}").json()["split"]

    assert [split[name] for name in ("penalty", "interest", "principal")] == [
        "364.00",
        "1200.00",
        "436.00",
    ]


@pytest.mark.parametrize(
    ("role", "expected_actions"), [("accountant", ["move", "reverse"]), ("officer", [])]
)
def test_detail_lists_the_actions_of_the_users_role(lender, role, expected_actions):
    payment = lender.pay(lender.create_active_loan(), 100)

    response = getattr(lender, role).get(f"/payments/{payment.id}")

    assert response.json()["allowedActions"] == expected_actions


def test_reversed_date_range_is_a_field_error(lender):
    response = lender.accountant.get("/payments", params={"from": "2026-02-11", "to": "2026-02-10"})

    assert response.json()["fieldErrors"] == {"to": "reversed_date_range"}
