import pytest

from mizania.core.actor import Role
from tests.support.paybill import ingest_receipt

PHONE_HASH = "54f65df3bfa35fabd44ff4249b6b9eaf2bb1168c1f55fc205812a27676e1a19d"


@pytest.fixture
def loan(lender):
    client = lender.create_client(
        full_name="Amina Otieno", phone="+254700000123", national_id="29001122"
    )
    return lender.create_active_loan(client=client)


def list_suggestions(user, payment):
    suggestions = user.get(f"/payments/{payment.id}/suggestions").json()
    return [(item["loan"]["accountNo"], item["reasons"]) for item in suggestions]


@pytest.mark.parametrize(
    ("payer_phone", "expected_reason"),
    [
        ("254700000123", "payer_phone"),
        (PHONE_HASH, "payer_phone"),
        ("2547 ***** 123", "masked_payer_phone"),
        ("25470****123", "masked_payer_phone"),
        ("070****123", "masked_payer_phone"),
    ],
)
def test_payers_phone_suggests_their_loan(lender, loan, payer_phone, expected_reason):
    payment = ingest_receipt(lender, "rent", payer_phone=payer_phone)

    assert list_suggestions(lender.admin, payment) == [(loan.account_no, [expected_reason])]


@pytest.mark.parametrize(
    ("account_ref", "expected_reason"),
    [
        ("0700 000 123", "phone_as_reference"),
        ("29001123", "similar_national_id"),
        ("2900112", "similar_national_id"),
        ("92001122", "similar_national_id"),
    ],
)
def test_reference_suggests_the_clients_loan(lender, loan, account_ref, expected_reason):
    payment = ingest_receipt(lender, account_ref)

    assert list_suggestions(lender.admin, payment) == [(loan.account_no, [expected_reason])]


@pytest.mark.parametrize("prefix", ["LM", "L", ""])
def test_mistyped_account_no_suggests_its_loan(lender, loan, prefix):
    payment = ingest_receipt(lender, prefix + loan.account_no.removeprefix("LN"))

    assert list_suggestions(lender.admin, payment) == [(loan.account_no, ["similar_account_no"])]


def test_loan_disbursed_after_its_receipt_is_suggested(lender):
    client = lender.create_client(national_id="29001122")
    payment = ingest_receipt(lender, "29001122")
    loan = lender.create_active_loan(client=client)

    assert list_suggestions(lender.admin, payment) == [(loan.account_no, ["same_reference"])]


def test_payers_name_ranks_clients_who_share_a_masked_number(lender, loan):
    namesake = lender.create_client(full_name="Brian Kamau", phone="+254711111123")
    expected_loan = lender.create_active_loan(client=namesake)
    payment = ingest_receipt(lender, "rent", payer_phone="2547 ***** 123", payer_name="BRIAN")

    account_nos = [account_no for account_no, _ in list_suggestions(lender.admin, payment)]

    assert account_nos == [expected_loan.account_no, loan.account_no]


def test_closed_loan_is_not_suggested(lender, loan):
    lender.pay(loan, 15_600)
    payment = ingest_receipt(lender, "rent", payer_phone="254700000123")

    assert list_suggestions(lender.admin, payment) == []


def test_loan_of_another_branch_is_not_suggested_to_a_branch_manager(lender):
    client = lender.create_client(branch=lender.create_branch("Nakuru"))
    lender.create_active_loan(client=client)
    payment = ingest_receipt(lender, client.phone)

    assert list_suggestions(lender.create_user(Role.MANAGER, branch=lender.branch), payment) == []
