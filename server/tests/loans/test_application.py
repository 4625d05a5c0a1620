import pytest
from stdnum import damm

from mizania.clients.models import ClientStatus
from tests.support.loans import get_loan_detail, post_loan_action


def post_preview(lender, product, **values):
    body = {"productId": str(product.id), "principal": "12000", "termCount": 3, **values}
    return lender.officer.post("/loans/preview", json=body)


def post_application(lender, *, client=None, product=None, **values):
    body = {
        "clientId": str((client or lender.create_client()).id),
        "productId": str((product or lender.create_product()).id),
        "principal": "12000",
        "termCount": 3,
        "purpose": "Stock",
    }
    return lender.officer.post("/loans", json=body | values)


def test_preview_shows_flat_schedule(lender):
    installments = post_preview(lender, lender.create_product()).json()["installments"]

    assert [(item["dueDate"], item["amount"]) for item in installments] == [
        ("2026-03-10", "5200.00"),
        ("2026-04-10", "5200.00"),
        ("2026-05-10", "5200.00"),
    ]


def test_preview_shows_cost_of_credit(lender):
    preview = post_preview(lender, lender.create_product(fee_pct=3)).json()

    del preview["installments"]
    assert preview == {
        "fee": "360.00",
        "amountReceived": "11640.00",
        "totalInterest": "3600.00",
        "totalCost": "3960.00",
        "totalDue": "15600.00",
        "aprPct": "194.4",
    }


def test_preview_counts_due_dates_from_given_disbursement(lender):
    preview = post_preview(lender, lender.create_product(), disbursedOn="2026-01-31").json()

    assert preview["installments"][0]["dueDate"] == "2026-02-28"


def test_preview_refuses_uneven_schedule(lender):
    product = lender.create_product(rate_pct=1)

    response = post_preview(lender, product, principal="500", termCount=52)

    assert response.json()["fieldErrors"] == {"termCount": "uneven_schedule"}


def test_application_is_pending(lender):
    response = post_application(lender)

    assert (response.status_code, response.json()["state"]) == (201, "pending")


def test_account_number_ends_in_check_digit(lender):
    account_no = post_application(lender).json()["accountNo"]

    assert damm.is_valid(account_no.removeprefix("LN"))


def test_account_number_skips_one_that_is_a_clients_id(lender):
    taken = f"LN1001{damm.calc_check_digit('1001')}"
    lender.create_client(national_id=taken)

    assert post_application(lender).json()["accountNo"].startswith("LN1002")


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"principal": "999"}, {"principal": "amount_out_of_range"}),
        ({"principal": "20001"}, {"principal": "amount_out_of_range"}),
        ({"termCount": 1}, {"termCount": "term_out_of_range"}),
        ({"termCount": 7}, {"termCount": "term_out_of_range"}),
    ],
)
def test_value_outside_product_range_is_refused(lender, values, expected):
    product = lender.create_product(min_amount=1_000, max_amount=20_000, min_term=2, max_term=6)

    assert post_application(lender, product=product, **values).json()["fieldErrors"] == expected


def test_principal_with_cents_is_refused(lender):
    assert list(post_application(lender, principal="1200.50").json()["fieldErrors"]) == [
        "principal"
    ]


def test_inactive_product_is_refused(lender):
    response = post_application(lender, product=lender.create_product(active=False))

    assert response.json()["code"] == "product_inactive"


def test_another_institutions_product_is_not_found(lender, other_lender):
    assert post_application(lender, product=other_lender.create_product()).status_code == 404


@pytest.mark.parametrize("status", [ClientStatus.BLACKLISTED, ClientStatus.CLOSED])
def test_inactive_client_cannot_borrow(lender, status):
    response = post_application(lender, client=lender.create_client(status=status))

    assert response.json()["code"] == "client_cannot_borrow"


class TestCreditLimit:
    def test_principal_over_limit_is_refused_with_available_amount(self, lender):
        error = post_application(lender, principal="60000").json()

        assert error["fieldErrors"] == {"principal": "credit_limit_exceeded"}
        assert error["details"] == {"availableLimit": "50000.00"}

    def test_principal_equal_to_limit_is_accepted(self, lender):
        assert post_application(lender, principal="50000").status_code == 201

    def test_open_balance_reduces_limit(self, lender):
        client = lender.create_client()
        lender.create_active_loan(client=client)

        error = post_application(lender, client=client, principal="34401").json()

        assert error["details"] == {"availableLimit": "34400.00"}

    def test_only_one_of_two_applications_can_be_approved(self, lender):
        client = lender.create_client()
        first, second = [
            lender.create_pending_loan(client=client, principal=30_000) for _ in range(2)
        ]
        post_loan_action(lender.manager, first, "approve").raise_for_status()

        response = post_loan_action(lender.manager, second, "approve")

        assert response.json()["code"] == "credit_limit_exceeded"

    def test_limit_lowered_after_approval_blocks_disbursement(self, lender):
        loan = lender.create_approved_loan()
        lender.manager.put(f"/clients/{loan.client_id}/credit-limit", json={"creditLimit": "5000"})

        response = post_loan_action(lender.manager, loan, "disburse", method="cash")

        assert response.json()["code"] == "credit_limit_exceeded"
        assert get_loan_detail(lender.manager, loan)["state"] == "approved"
