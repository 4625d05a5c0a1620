import pytest

from mizania.core.actor import Role
from mizania.search.service import MATCHES_PER_KIND


def search_ids(user, text):
    results = user.get("/search", params={"search": text}).raise_for_status().json()
    return {kind: page and [item["id"] for item in page["items"]] for kind, page in results.items()}


@pytest.fixture
def client(lender):
    return lender.create_client(full_name="Wanjirũ Kamau", phone="+254712345678")


@pytest.fixture
def loan(lender, client):
    return lender.create_active_loan(client=client)


@pytest.fixture
def payment(lender, loan):
    return lender.pay(loan, 5200)


def test_name_finds_the_client_with_their_loans_and_receipts(lender, client, loan, payment):
    assert search_ids(lender.officer, "wanjiru") == {
        "clients": [str(client.id)],
        "loans": [str(loan.id)],
        "payments": [str(payment.id)],
    }


def test_phone_finds_the_client(lender, client):
    assert search_ids(lender.officer, "0712 345 678")["clients"] == [str(client.id)]


def test_account_number_finds_the_loan(lender, loan):
    assert search_ids(lender.officer, loan.account_no.lower())["loans"] == [str(loan.id)]


def test_receipt_number_finds_the_payment(lender, payment):
    assert search_ids(lender.accountant, payment.receipt_no)["payments"] == [str(payment.id)]


def test_accountant_gets_no_client_profiles(lender, client):
    assert search_ids(lender.accountant, client.full_name)["clients"] is None


@pytest.mark.usefixtures("payment")
def test_another_branch_finds_nothing(lender):
    officer = lender.create_user(Role.OFFICER, branch=lender.create_branch("Kisumu"))

    assert search_ids(officer, "kamau") == {"clients": [], "loans": [], "payments": []}


def test_cursor_continues_on_the_list_route(lender):
    clients = [lender.create_client(full_name="Mary Kamau") for _ in range(MATCHES_PER_KIND + 1)]
    results = lender.officer.get("/search", params={"search": "kamau"}).json()

    params = {"search": "kamau", "cursor": results["clients"]["nextCursor"]}
    remaining = lender.officer.get("/clients", params=params).json()["items"]

    assert [item["id"] for item in remaining] == [str(clients[-1].id)]


@pytest.mark.parametrize("text", ["k", "  ", "a\x00b", "k" * 201])
def test_unusable_search_text_is_refused(lender, text):
    assert lender.officer.get("/search", params={"search": text}).status_code == 422
