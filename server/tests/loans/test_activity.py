from tests.support.loans import create_overpaid_loan, post_loan_action, post_reversal


def list_entries(lender, loan):
    return lender.officer.get(f"/loans/{loan.id}/activity").json()["items"]


def list_kinds(lender, loan):
    return [entry["kind"] for entry in list_entries(lender, loan)]


def test_repaid_loan_lists_its_life_newest_first(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    lender.pay(loan, 15_964)

    assert list_kinds(lender, loan) == [
        "closed",
        "payment_received",
        "installment_missed",
        "disbursed",
        "approved",
        "applied",
    ]


def test_backdated_payment_removes_missed_installment(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")

    lender.pay(loan, 5_200, paid_on="2026-03-10")

    assert "installment_missed" not in list_kinds(lender, loan)


def test_rejection_names_its_author_and_reason(lender):
    loan = lender.create_pending_loan()
    post_loan_action(lender.manager, loan, "reject", reason="No income")

    entry = list_entries(lender, loan)[0]

    assert (entry["kind"], entry["userName"], entry["note"]) == (
        "rejected",
        "Test manager",
        "No income",
    )


def test_waiver_shows_its_total(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-04-20")
    post_loan_action(lender.manager, loan, "waive-penalty", amount="2000", note="Illness")

    entry = list_entries(lender, loan)[0]

    assert (entry["kind"], entry["amount"]) == ("penalty_waived", "2000.00")


def test_reversed_payment_stays_beside_its_reversal(lender):
    loan, payment = create_overpaid_loan(lender)

    post_reversal(lender, payment)

    assert list_kinds(lender, loan)[:2] == ["payment_reversed", "payment_received"]


def test_payment_moved_to_another_loan_leaves_an_entry(lender):
    loan, payment = create_overpaid_loan(lender)
    body = {"loanId": str(lender.create_active_loan().id), "reason": "Wrong account"}

    lender.manager.post(f"/payments/{payment.id}/move", json=body).raise_for_status()

    assert list_kinds(lender, loan)[0] == "payment_moved"


def test_refund_follows_closure(lender):
    loan, _ = create_overpaid_loan(lender)

    post_loan_action(lender.manager, loan, "refund-credit", amount="400", method="cash")

    assert list_kinds(lender, loan)[:2] == ["credit_refunded", "closed"]
