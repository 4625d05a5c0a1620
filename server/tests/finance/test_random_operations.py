import pytest

from tests.support.finance import run_book_check
from tests.support.random_operations import RandomOperations

ROUND_COUNT = 8


def get_report(lender, name, branch):
    params = {"branchId": str(branch.id)} if branch else {}
    return lender.accountant.get(f"/reports/{name}", params=params).raise_for_status().json()


@pytest.mark.parametrize("seed", range(3))
def test_books_balance_after_random_operations_of_every_kind(lender, clock, seed):
    operations = RandomOperations(lender, clock, seed)

    for _ in range(ROUND_COUNT):
        operations.run_round()

        for branch in [*operations.branches, None]:
            trial_balance = get_report(lender, "trial-balance", branch)
            balance_sheet = get_report(lender, "balance-sheet", branch)
            assert trial_balance["totalDebit"] == trial_balance["totalCredit"]
            assert balance_sheet["assets"]["total"] == balance_sheet["liabilitiesAndEquity"]
        assert [check for check in run_book_check(lender).checks if check.differences] == []

    assert [name for name, count in operations.accepted_counts.items() if not count] == []
