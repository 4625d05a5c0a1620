from tests.support.loans import post_loan_action, post_reversal
from tests.support.reports import extract_pdf_text, import_loan


def get_statement(lender, loan):
    return lender.officer.get(f"/loans/{loan.id}/statement").json()


def list_lines(lender, loan):
    lines = get_statement(lender, loan)["lines"]
    return [(line["date"], line["kind"], line["amount"], line["balance"]) for line in lines]


def test_running_balance_includes_penalties_up_to_each_payment(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    lender.pay(loan, 2000)
    clock.move_to("2026-03-30")

    assert list_lines(lender, loan) == [
        ("2026-02-10", "principal", "12000.00", "12000.00"),
        ("2026-02-10", "interest", "3600.00", "15600.00"),
        ("2026-03-20", "penalty", "364.00", "15964.00"),
        ("2026-03-20", "payment", "-2000.00", "13964.00"),
        ("2026-03-30", "penalty", "356.00", "14320.00"),
    ]


def test_waiver_reduces_the_balance(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    post_loan_action(lender.manager, loan, "waive-penalty", amount="300", note="Illness")

    assert list_lines(lender, loan)[-1] == ("2026-03-20", "waiver", "-300.00", "15664.00")


def test_refund_reduces_the_credit(lender):
    loan = lender.create_active_loan()
    lender.pay(loan, 16_000)
    post_loan_action(lender.manager, loan, "refund-credit", amount="150", method="cash")

    assert list_lines(lender, loan)[-1] == ("2026-02-10", "credit_withdrawal", "150.00", "-250.00")


def test_reversed_payment_is_left_out(lender):
    loan = lender.create_active_loan()
    payment = lender.pay(loan, 2000)
    post_reversal(lender, payment)

    assert [kind for _, kind, _, _ in list_lines(lender, loan)] == ["principal", "interest"]


def test_lines_of_a_written_off_loan_end_at_its_balance(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    post_loan_action(lender.manager, loan, "write-off", note="Left the county")
    clock.move_to("2026-05-01")
    lender.pay(loan, 1000)

    statement = get_statement(lender, loan)

    assert statement["lines"][-1]["balance"] == statement["balance"] == "14964.00"


def test_lines_of_an_imported_loan_end_at_its_balance(lender):
    statement = get_statement(lender, import_loan(lender, paid=5200, penalty=100))

    assert statement["lines"][-1]["balance"] == statement["balance"] == "10500.00"


def test_undisbursed_loan_has_no_statement(lender):
    response = lender.officer.get(f"/loans/{lender.create_pending_loan().id}/statement")

    assert response.json()["code"] == "invalid_loan_state"


def test_pdf_tells_the_client_how_to_pay(lender):
    loan = lender.create_active_loan()

    response = lender.officer.get(f"/loans/{loan.id}/statement/export?format=pdf")

    assert f"Paybill 600123, account {loan.account_no}" in extract_pdf_text(response.content)
