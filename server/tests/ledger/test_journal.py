from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from mizania.ledger.models import AccountKey, EntryKind, JournalEntry, JournalLine
from mizania.ledger.periods import get_open_period
from mizania.ledger.posting import NewEntry, post_entries
from tests.support.finance import (
    get_account_path,
    record_expense,
    record_income,
    record_transfer,
    void,
)


def list_entries(user, **filters):
    return user.get("/journal-entries", params=filters).json()["items"]


def get_newest_entry(user):
    return user.get(f"/journal-entries/{list_entries(user)[0]['id']}").json()


def test_database_rejects_an_unbalanced_entry(lender):
    entry = NewEntry(
        branch_id=lender.branch.id,
        event_date=lender.system_actor.today,
        kind=EntryKind.MANUAL,
        source_id=uuid4(),
        description="Unbalanced",
        debits={AccountKey.CASH: Decimal(10)},
        credits={AccountKey.BANK: Decimal(9)},
    )
    actor = lender.system_actor

    with pytest.raises(IntegrityError, match="does not balance"), lender.begin() as session:
        post_entries(session, actor, get_open_period(session, actor), [entry])


@pytest.mark.parametrize(
    "statement", [update(JournalEntry).values(description="Edited"), delete(JournalLine)]
)
def test_database_rejects_changes_to_the_journal(lender, statement):
    with pytest.raises(IntegrityError, match="append-only"), lender.begin() as session:
        session.execute(statement)


def test_entry_lists_debits_before_credits(lender):
    lender.pay(lender.create_active_loan(), 5200)

    lines = get_newest_entry(lender.accountant)["lines"]

    assert [(line["account"]["key"], line["side"], line["amount"]) for line in lines] == [
        ("cash", "debit", "5200.00"),
        ("loans", "credit", "4000.00"),
        ("interest_income", "credit", "1200.00"),
    ]


def test_entry_links_to_its_payment_and_loan(lender):
    loan = lender.create_active_loan()
    payment = lender.pay(loan, 5200)

    entry = get_newest_entry(lender.accountant)

    assert (entry["sourceId"], entry["loanId"]) == (str(payment.id), str(loan.id))


def test_entry_is_canceled_once_its_record_is_voided(lender):
    expense = record_expense(lender)
    assert get_newest_entry(lender.accountant)["isCanceled"] is False

    void(lender, "expenses", expense)

    assert get_newest_entry(lender.accountant)["isCanceled"] is True


def test_transfer_entry_relates_to_the_other_branch(lender):
    record_transfer(lender, toBranchId=str(lender.create_branch("Thika").id))

    entry = get_newest_entry(lender.accountant)

    assert [other["branchName"] for other in entry["relatedEntries"]] == ["Head Office"]


def test_related_entries_of_another_branch_are_hidden_from_a_branch_manager(lender):
    record_transfer(lender, toBranchId=str(lender.create_branch("Thika").id))
    manager = lender.create_user("manager", branch=lender.branch)

    assert get_newest_entry(manager)["relatedEntries"] == []


def test_entries_filter_by_kind(lender):
    record_expense(lender, amount="3000")
    record_income(lender)

    entries = list_entries(lender.accountant, kind="expense")

    assert [(item["kind"], item["amount"]) for item in entries] == [("expense", "3000.00")]


def test_reversed_date_range_is_a_field_error(lender):
    params = {"from": "2026-02-10", "to": "2026-02-09"}

    response = lender.accountant.get("/journal-entries", params=params)

    assert response.json()["fieldErrors"] == {"to": "reversed_date_range"}


def test_activity_carries_the_opening_balance_into_the_range(lender):
    record_income(lender, amount="1000", date="2026-01-31")
    record_income(lender, amount="500", date="2026-02-01")
    record_expense(lender, amount="200", date="2026-02-05", paidFrom="cash")
    record_income(lender, amount="9", date="2026-02-06")

    activity = lender.accountant.get(
        get_account_path(lender, "cash"), params={"from": "2026-02-01", "to": "2026-02-05"}
    ).json()

    names = ["openingBalance", "totalDebit", "totalCredit", "closingBalance"]
    assert [activity[name] for name in names] == ["1000.00", "500.00", "200.00", "1300.00"]


def test_income_balance_is_positive_on_the_credit_side(lender):
    record_income(lender, amount="500")

    activity = lender.accountant.get(get_account_path(lender, "other_income")).json()

    assert activity["closingBalance"] == "500.00"


def test_account_lines_filter_by_branch(lender):
    thika = lender.create_branch("Thika")
    record_income(lender, description="Head Office income")
    record_income(lender, description="Thika income", branchId=str(thika.id))

    lines = lender.accountant.get(
        f"{get_account_path(lender, 'cash')}/lines", params={"branchId": str(thika.id)}
    ).json()["items"]

    assert [line["entry"]["description"] for line in lines] == ["Thika income"]
