from datetime import date

from sqlalchemy import event

from mizania.core.scope import lock_in_scope
from mizania.ledger.models import AccountKey
from mizania.ledger.periods import get_open_period
from mizania.loans.models import Loan
from mizania.loans.position import LoanState
from mizania.loans.recompute import recompute_loans
from tests.support.loans import create_overpaid_loan, post_reversal, refresh_loan, sum_loan_journal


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


def test_fee_is_deducted_at_disbursement(lender):
    loan = lender.create_active_loan(product=lender.create_product(fee_pct=3))

    assert sum_loan_journal(lender, loan) == {
        AccountKey.LOANS: 12_000,
        AccountKey.BANK: -11_640,
        AccountKey.FEE_INCOME: -360,
    }


def test_backdated_payment_keeps_penalties_up_to_its_date(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-30")
    refresh_loan(lender, loan)

    lender.pay(loan, 2_000, paid_on="2026-03-20")

    assert lender.reload(loan).balance == 14_320


def test_payment_and_its_reversal_cancel_in_every_account(lender, clock):
    loan = lender.create_active_loan()
    journal_before = sum_loan_journal(lender, loan)
    clock.move_to("2026-03-20")

    post_reversal(lender, lender.pay(loan, 17_000))

    assert sum_loan_journal(lender, loan) == journal_before


def test_reversal_reopens_closed_loan(lender):
    loan, payment = create_overpaid_loan(lender)

    post_reversal(lender, payment)

    assert lender.reload(loan).state is LoanState.ACTIVE


def test_reversal_leaves_earlier_dates_unchanged(lender, clock):
    payment = lender.pay(lender.create_active_loan(), 5_200)
    clock.move_to("2026-03-01")

    post_reversal(lender, payment)

    assert lender.get_account_balance(AccountKey.LOANS, as_of=date(2026, 2, 28)) == 8_000


def test_missed_daily_runs_change_nothing(lender, clock):
    replayed_daily, replayed_once = lender.create_active_loan(), lender.create_active_loan()
    for day in range(13, 20):
        clock.move_to(f"2026-03-{day}")
        refresh_loan(lender, replayed_daily)
    clock.move_to("2026-03-20")

    balances = [refresh_loan(lender, loan).balance for loan in (replayed_daily, replayed_once)]

    assert balances == [15_964, 15_964]


def test_repeated_run_posts_nothing(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    lender.pay(loan, 2_000)
    journal_before = sum_loan_journal(lender, loan)

    refresh_loan(lender, loan)

    assert sum_loan_journal(lender, loan) == journal_before


def test_batch_updates_its_loans_in_one_statement(lender, clock):
    loans = [lender.create_active_loan(disbursed_on=day) for day in ("2026-01-01", "2026-02-10")]
    clock.move_to("2026-02-11")
    actor = lender.system_actor
    statements = []

    with lender.begin() as session:
        loans = [lock_in_scope(session, actor, Loan, loan.id) for loan in loans]
        event.listen(
            session.connection(), "before_cursor_execute", lambda *call: statements.append(call[2])
        )
        recompute_loans(session, actor, get_open_period(session, actor), loans)

    assert sum(statement.startswith("UPDATE loans") for statement in statements) == 1
