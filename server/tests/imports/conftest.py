import pytest

from tests.support.imports import CLIENT_ROW, LOAN_ROW, import_clients, import_loans, list_items


@pytest.fixture
def borrower(lender, clock):
    """The client and the product that LOAN_ROW names, three days after the cutover."""
    clock.move_to("2026-03-17")
    lender.create_product(name="Biashara", fee_pct=3)
    import_clients(lender, CLIENT_ROW)
    return list_items(lender.admin, "/clients")[0]


@pytest.fixture
def imported_loan(lender, borrower):
    import_loans(lender, LOAN_ROW)
    return list_items(lender.admin, "/loans")[0]
