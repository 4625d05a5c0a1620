from mizania.ledger.models import CashAccount
from tests.support.loans import post_loan_action, post_reversal
from tests.support.paybill import ingest_receipt
from tests.support.reports import get_report


def list_subtotals(subtotals, key):
    return [(item[key], item["count"], item["amount"]) for item in subtotals]


def test_payments_are_totalled_by_day(lender, clock):
    loan = lender.create_active_loan()
    lender.pay(loan, 100)
    clock.move_to("2026-02-12")
    lender.pay(loan, 200)
    lender.pay(loan, "300.50", source=CashAccount.BANK)

    report = get_report(lender, "collections")

    assert list_subtotals(report["byDay"], "date") == [
        ("2026-02-10", 1, "100.00"),
        ("2026-02-12", 2, "500.50"),
    ]


def test_every_method_is_listed_with_its_share(lender):
    loan = lender.create_active_loan()
    lender.pay(loan, 100)
    ingest_receipt(lender, loan.account_no, 300)

    report = get_report(lender, "collections")

    shares = [(item["method"], item["sharePct"]) for item in report["byMethod"]]
    assert shares == [("mpesa", "75"), ("cash", "25"), ("bank", "0")]


def test_payments_are_totalled_by_recording_user(lender):
    loan = lender.create_active_loan()
    lender.pay(loan, 100)
    ingest_receipt(lender, loan.account_no, 300)

    report = get_report(lender, "collections")

    expected = [(None, 1, "300.00"), ("Test admin", 1, "100.00")]
    assert list_subtotals(report["byUser"], "name") == expected


def test_unmatched_receipt_is_left_out(lender):
    ingest_receipt(lender, "UNKNOWN", 300)

    assert get_report(lender, "collections")["paymentCount"] == 0


def test_payment_just_after_local_midnight_belongs_to_that_day(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-01", "00:30")
    lender.pay(loan, 100)

    assert get_report(lender, "collections", end="2026-02-28")["total"] == "0.00"
    assert get_report(lender, "collections", start="2026-03-01")["total"] == "100.00"


def test_reversed_payment_is_left_out(lender):
    payment = lender.pay(lender.create_active_loan(), 100)
    post_reversal(lender, payment)

    assert get_report(lender, "collections")["paymentCount"] == 0


def test_moved_credit_is_not_collected_twice(lender):
    client = lender.create_client()
    source, target = (lender.create_active_loan(client=client) for _ in range(2))
    lender.pay(source, 16_000)
    body = {"amount": "400", "targetLoanId": str(target.id)}
    post_loan_action(lender.manager, source, "move-credit", **body).raise_for_status()

    assert get_report(lender, "collections")["total"] == "16000.00"
