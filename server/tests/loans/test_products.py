import pytest

from tests.support.loans import PRODUCT_BODY, get_loan_detail


def post_product(lender, **values):
    return lender.admin.post("/loan-products", json=PRODUCT_BODY | values)


def test_created_product_is_listed(lender):
    created = post_product(lender).json()

    assert lender.officer.get("/loan-products").json()["items"] == [created]


def test_rate_keeps_six_decimals(lender):
    assert post_product(lender, ratePct="1.166667").json()["ratePct"] == "1.166667"


def test_penalty_is_uncapped_unless_cap_is_given(lender):
    assert post_product(lender).json()["penaltyCapPct"] is None


def test_duplicate_name_is_refused_whatever_its_case(lender):
    post_product(lender, name="Biashara")

    assert post_product(lender, name="BIASHARA").json()["fieldErrors"] == {"name": "duplicate_name"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("maxTerm", 1),
        ("maxTerm", 521),
        ("maxAmount", "999"),
        ("minAmount", "1000.50"),
        ("feePct", "100"),
        ("ratePct", "-1"),
        ("graceDays", -1),
    ],
)
def test_invalid_value_is_reported_under_its_field(lender, field, value):
    assert list(post_product(lender, **{field: value}).json()["fieldErrors"]) == [field]


def test_list_can_omit_inactive_products(lender):
    lender.create_product(active=False)

    assert lender.officer.get("/loan-products?active=true").json()["items"] == []


def test_edit_is_stored(lender):
    product = lender.create_product()

    lender.admin.put(f"/loan-products/{product.id}", json=PRODUCT_BODY | {"ratePct": "7.5"})

    assert lender.admin.get(f"/loan-products/{product.id}").json()["ratePct"] == "7.5"


def test_edit_changes_no_existing_loan(lender):
    product = lender.create_product()
    loan = lender.create_pending_loan(product=product)
    detail_before = get_loan_detail(lender.manager, loan)
    body = PRODUCT_BODY | {"name": product.name, "ratePct": "20", "graceDays": 0}

    lender.admin.put(f"/loan-products/{product.id}", json=body).raise_for_status()

    assert get_loan_detail(lender.manager, loan) == detail_before
