from datetime import date

from mizania.ledger.models import AccountKey


def test_disbursement_moves_principal_from_bank_to_loans(lender):
    lender.create_active_loan()

    assert lender.get_account_balance(AccountKey.LOANS) == 12_000
    assert lender.get_account_balance(AccountKey.BANK) == -12_000


def test_payment_reduces_balance(lender):
    loan = lender.create_active_loan()

    lender.pay(loan, 5_200)

    assert lender.reload(loan).balance == 10_400


def test_late_payment_settles_penalties_first(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-04-20")

    lender.pay(loan, 8_000)

    assert lender.reload(loan).balance == 9_940
    assert lender.get_account_balance(AccountKey.PENALTY_INCOME) == -(1_976 + 364)


def test_backdated_payment_changes_a_later_split_on_the_later_date(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    lender.pay(loan, 2_000)
    clock.move_to("2026-03-25")

    lender.pay(loan, 5_200, paid_on="2026-03-10")

    assert lender.get_account_balance(AccountKey.PENALTY_INCOME, as_of=date(2026, 3, 19)) == 0
    assert lender.get_account_balance(AccountKey.PENALTY_INCOME, as_of=date(2026, 3, 20)) == 0
