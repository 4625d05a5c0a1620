from mizania.ledger.models import AccountKey
from tests.support.loans import (
    create_overpaid_loan,
    get_loan_detail,
    post_loan_action,
    post_reversal,
)


def post_refund(lender, loan, amount="400"):
    return post_loan_action(lender.manager, loan, "refund-credit", amount=amount, method="mpesa")


def post_move(lender, loan, target, amount="400"):
    body = {"amount": amount, "targetLoanId": str(target.id)}
    return post_loan_action(lender.manager, loan, "move-credit", **body)


def create_loan_pair(lender):
    """Return an overpaid loan, its payment, and an active loan of the same client."""
    client = lender.create_client()
    loan, payment = create_overpaid_loan(lender, client=client)
    return loan, payment, lender.create_active_loan(client=client)


def test_refund_reduces_credit(lender):
    loan, _ = create_overpaid_loan(lender)

    assert post_refund(lender, loan, "150.50").json()["credit"] == "249.50"


def test_refund_is_paid_from_chosen_account(lender):
    loan, _ = create_overpaid_loan(lender)

    post_refund(lender, loan)

    assert lender.get_account_balance(AccountKey.MPESA) == -400
    assert lender.get_account_balance(AccountKey.CLIENT_CREDIT) == 0


def test_refund_beyond_credit_is_refused(lender):
    loan, _ = create_overpaid_loan(lender)

    error = post_refund(lender, loan, "400.01").json()

    assert error["fieldErrors"] == {"amount": "amount_exceeds_credit"}


def test_reversal_after_refund_adds_shortfall_instead_of_negative_credit(lender):
    loan, payment = create_overpaid_loan(lender)
    post_refund(lender, loan)

    post_reversal(lender, payment)

    detail = get_loan_detail(lender.manager, loan)
    assert (detail["credit"], detail["balance"]) == ("0.00", "16000.00")


def test_shortfall_is_held_as_client_receivable(lender):
    loan, payment = create_overpaid_loan(lender)
    post_refund(lender, loan)

    post_reversal(lender, payment)

    assert lender.get_account_balance(AccountKey.CLIENT_RECEIVABLE) == 400


def test_moved_credit_pays_target_loan(lender):
    loan, _, target = create_loan_pair(lender)

    assert post_move(lender, loan, target).json()["credit"] == "0.00"
    assert lender.reload(target).balance == 15_200


def test_move_leaves_clearing_account_at_zero(lender):
    loan, _, target = create_loan_pair(lender)

    post_move(lender, loan, target).raise_for_status()

    assert lender.get_account_balance(AccountKey.CREDIT_TRANSFERS) == 0


def test_move_stands_when_its_payment_is_reversed(lender):
    loan, payment, target = create_loan_pair(lender)
    post_move(lender, loan, target)

    post_reversal(lender, payment)

    assert (lender.reload(loan).balance, lender.reload(target).balance) == (16_000, 15_200)


def test_move_beyond_credit_is_refused(lender):
    loan, _, target = create_loan_pair(lender)

    assert post_move(lender, loan, target, "401").json()["code"] == "amount_exceeds_credit"


def test_move_to_another_clients_loan_is_refused(lender):
    loan, _ = create_overpaid_loan(lender)

    assert (
        post_move(lender, loan, lender.create_active_loan()).json()["code"]
        == "invalid_credit_target"
    )


def test_move_to_undisbursed_loan_is_refused(lender):
    client = lender.create_client()
    loan, _ = create_overpaid_loan(lender, client=client)

    response = post_move(lender, loan, lender.create_approved_loan(client=client))

    assert response.json()["code"] == "invalid_credit_target"
