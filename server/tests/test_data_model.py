"""Integrations read these field names, so a response may add fields but not drop one."""

from tests.support.finance import record_expense
from tests.support.loans import get_loan_detail


def test_loan_has_every_published_field(lender):
    loan = get_loan_detail(lender.admin, lender.create_active_loan())

    assert loan.keys() >= {
        *("id", "accountNo", "clientId", "productId", "principal", "termCount", "fee", "totalDue"),
        *("balance", "credit", "state", "appliedAt", "approvedBy", "disbursedAt"),
        *("disburseMethod", "disburseRef"),
    }


def test_installment_has_every_published_field(lender):
    loan = get_loan_detail(lender.admin, lender.create_active_loan())

    assert loan["installments"][0].keys() >= {
        *("id", "loanId", "no", "dueDate", "principalDue", "interestDue", "penalty", "paid"),
        "status",
    }


def test_expense_has_every_published_field(lender):
    assert record_expense(lender).keys() >= {
        *("id", "branchId", "categoryId", "amount", "date", "payee", "receiptPath", "createdBy"),
    }


def test_branch_has_every_published_field(lender):
    [branch] = lender.admin.get("/branches").json()["items"]

    assert branch.keys() >= {"id", "institutionId", "name"}


def test_user_has_every_published_field(lender):
    [user] = lender.admin.get("/users").json()["items"]

    assert user.keys() >= {"id", "institutionId", "branchId", "name", "role", "active"}
