from decimal import Decimal

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from mizania.audit.models import AuditLog
from mizania.core.clock import get_now
from mizania.core.models import generate_id
from mizania.ledger.models import AccountKey, EntryKind, JournalEntry, JournalLine
from mizania.ledger.periods import get_open_period
from mizania.ledger.posting import NewEntry, post_entries
from mizania.loans.models import Allocation

APPEND_ONLY_MODELS = [JournalEntry, JournalLine, Allocation, AuditLog]


def post_entry(lender, *, debit, credit):
    actor = lender.system_actor
    entry = NewEntry(
        branch_id=lender.branch.id,
        event_date=actor.today,
        kind=EntryKind.MANUAL,
        source_id=generate_id(),
        description="Test",
        debits={AccountKey.CASH: Decimal(debit)},
        credits={AccountKey.OTHER_INCOME: Decimal(credit)},
    )
    with lender.begin() as session:
        post_entries(session, actor, get_open_period(session, actor), [entry])


def test_balanced_entry_is_committed(lender):
    post_entry(lender, debit=100, credit=100)

    assert lender.get_account_balance(AccountKey.CASH) == 100


def test_unbalanced_entry_is_rejected(lender):
    with pytest.raises(IntegrityError, match="does not balance"):
        post_entry(lender, debit=100, credit="99.99")


@pytest.mark.parametrize("model", APPEND_ONLY_MODELS)
def test_update_is_rejected(lender, model):
    lender.create_active_loan()
    statement = update(model).where(model.institution_id == lender.institution.id)

    with pytest.raises(IntegrityError, match="append-only"), lender.begin() as session:
        session.execute(statement.values(created_at=get_now()))


@pytest.mark.parametrize("model", APPEND_ONLY_MODELS)
def test_delete_is_rejected(lender, model):
    lender.create_active_loan()

    with pytest.raises(IntegrityError, match="append-only"), lender.begin() as session:
        session.execute(delete(model).where(model.institution_id == lender.institution.id))
