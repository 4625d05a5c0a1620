from decimal import Decimal
from uuid import uuid4

from sqlalchemy import event, update

from mizania.core.clock import get_now
from mizania.finance.book_check import replay
from mizania.finance.models import InvestorTransaction
from mizania.ledger.models import AccountKey, EntryKind
from mizania.ledger.periods import get_open_period
from mizania.ledger.posting import NewEntry, post_entries
from mizania.loans.models import Installment, Loan, Payment
from tests.support.finance import create_investor, record_investor_transaction, run_book_check


def list_differences(lender):
    report = run_book_check(lender)
    return [
        (check.kind, item.label, item.expected, item.actual)
        for check in report.checks
        for item in check.differences
    ]


def execute_statement(lender, statement):
    with lender.begin() as session:
        session.execute(statement)


def post_stray_entry(lender, key):
    """Debit `key` by 50 with no record behind the entry."""
    entry = NewEntry(
        branch_id=lender.branch.id,
        event_date=lender.system_actor.today,
        kind=EntryKind.MANUAL,
        source_id=uuid4(),
        description="Stray",
        debits={key: Decimal(50)},
        credits={AccountKey.CASH: Decimal(50)},
    )
    with lender.begin() as session:
        actor = lender.system_actor
        post_entries(session, actor, get_open_period(session, actor), [entry])


def test_empty_books_pass(lender):
    assert lender.accountant.get("/books/check").json()["passed"] is True


def test_report_shows_the_totals_that_were_compared(lender):
    lender.pay(lender.create_active_loan(), 5200)

    checks = lender.accountant.get("/books/check").json()["checks"]

    totals = {check["kind"]: (check["expected"], check["actual"]) for check in checks}
    assert totals["journal"] == ("17200.00", "17200.00")
    assert totals["loan_replay"] == ("10400.00", "10400.00")
    assert totals["loans"] == ("8000.00", "8000.00")


def test_loan_that_awaits_the_daily_job_is_not_a_difference(lender, clock):
    lender.create_active_loan()
    clock.move_to("2026-04-01")

    assert run_book_check(lender).passed


def test_every_batch_is_replayed(lender, monkeypatch):
    monkeypatch.setattr(replay, "BATCH_SIZE", 2)
    for _ in range(5):
        lender.create_active_loan()

    assert run_book_check(lender).loan_count == 5


def test_payment_committed_during_the_check_is_not_a_difference(lender, app):
    loan = lender.create_active_loan()
    payments = []

    def pay_before_installments_are_read(connection, cursor, statement, *_):
        if "FROM installments" in statement and not payments:
            payments.append(5200)
            lender.pay(loan, 5200)

    event.listen(app.state.engine, "before_cursor_execute", pay_before_installments_are_read)
    report = run_book_check(lender)
    event.remove(app.state.engine, "before_cursor_execute", pay_before_installments_are_read)

    assert lender.reload(loan).balance == 10_400
    assert report.passed


def test_wrong_balance_names_the_loan(lender):
    loan = lender.create_active_loan()
    execute_statement(lender, update(Loan).where(Loan.id == loan.id).values(balance=15_000))

    assert list_differences(lender) == [("loan_replay", loan.account_no, 15_600, 15_000)]


def test_wrong_installment_names_the_field(lender):
    loan = lender.create_active_loan()
    is_second = (Installment.loan_id == loan.id) & (Installment.no == 2)
    execute_statement(lender, update(Installment).where(is_second).values(paid=1))

    [difference] = [item for check in run_book_check(lender).checks for item in check.differences]

    assert difference.fields == ["installments.2.paid"]


def test_credit_missing_from_the_ledger_names_the_loan(lender):
    loan = lender.create_active_loan()
    execute_statement(lender, update(Loan).where(Loan.id == loan.id).values(credit=400))

    assert ("client_credit", loan.account_no, 400, 0) in list_differences(lender)


def test_unposted_receipt_is_named(lender):
    lender.save(
        Payment(
            branch_id=lender.branch.id,
            source="mpesa",
            receipt_no="SBA1",
            amount=Decimal(700),
            paid_at=get_now(),
            paid_on=lender.system_actor.today,
            match_state="unmatched",
        )
    )

    assert list_differences(lender) == [("unmatched_receipts", "SBA1", 700, 0)]


def test_changed_contribution_names_the_investor(lender):
    transaction = record_investor_transaction(lender, create_investor(lender, "Otieno"))
    is_changed = InvestorTransaction.id == transaction["id"]
    execute_statement(lender, update(InvestorTransaction).where(is_changed).values(amount=1))

    assert list_differences(lender) == [("investor_capital", "Otieno", 1, 100_000)]


def test_ledger_line_with_no_loan_is_reported(lender):
    post_stray_entry(lender, AccountKey.LOANS)

    assert list_differences(lender) == [("loans", "", 0, 50)]


def test_one_sided_branch_transfer_fails_the_check(lender):
    post_stray_entry(lender, AccountKey.INTER_BRANCH)

    assert list_differences(lender) == [("clearing_accounts", "Inter-branch", 0, 50)]
    assert not run_book_check(lender).passed
