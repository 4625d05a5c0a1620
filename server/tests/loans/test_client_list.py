from tests.support.loans import post_payment


def list_current_loans(lender):
    [client] = lender.manager.get("/clients").json()["items"]
    return [(loan["state"], loan["amount"]) for loan in client["currentLoans"]]


def test_active_loan_is_listed_with_its_balance(lender):
    post_payment(lender.manager, lender.create_active_loan(), "5200")

    assert list_current_loans(lender) == [("active", "10400.00")]


def test_pending_loan_is_listed_with_its_principal(lender):
    lender.create_pending_loan()

    assert list_current_loans(lender) == [("pending", "12000.00")]


def test_closed_loan_is_not_listed(lender):
    post_payment(lender.manager, lender.create_active_loan(), "15600")

    assert list_current_loans(lender) == []


def test_each_client_is_listed_with_only_their_own_loans(lender):
    loans = [lender.create_pending_loan(), lender.create_active_loan()]

    clients = lender.manager.get("/clients").json()["items"]

    assert {
        client["id"]: [loan["id"] for loan in client["currentLoans"]] for client in clients
    } == {str(loan.client_id): [str(loan.id)] for loan in loans}
