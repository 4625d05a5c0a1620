"""The only writer of the journal."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session, selectinload

from mizania.core.actor import Actor
from mizania.core.bulk import insert_rows
from mizania.core.models import generate_id
from mizania.core.scope import select_in_scope
from mizania.ledger.chart import get_account_id
from mizania.ledger.models import AccountKey, EntryKind, JournalEntry, JournalLine
from mizania.ledger.periods import OpenPeriod

# A standard account by key, or any account by id.
AccountReference = AccountKey | UUID


@dataclass(frozen=True, slots=True)
class NewEntry:
    """Amounts may be zero, which adds no line, or negative, which swaps the side."""

    branch_id: UUID
    event_date: date
    kind: EntryKind
    source_id: UUID
    description: str
    debits: Mapping[AccountReference, Decimal]
    credits: Mapping[AccountReference, Decimal]
    loan_id: UUID | None = None
    id: UUID = field(default_factory=generate_id)


def post_entries(
    session: Session, actor: Actor, period: OpenPeriod, entries: Sequence[NewEntry]
) -> None:
    """Append `entries`, each dated on its event, or today if that month is closed."""
    entry_rows: list[dict[str, object]] = []
    line_rows: list[dict[str, object]] = []
    for entry in entries:
        signed_amounts = _list_signed_amounts(actor, entry)
        if not signed_amounts:
            continue
        common_values = {
            "institution_id": actor.institution_id,
            "branch_id": entry.branch_id,
            "date": period.get_posting_date(entry.event_date),
        }
        entry_rows.append(
            {
                **common_values,
                "id": entry.id,
                "kind": entry.kind,
                "source_id": entry.source_id,
                "loan_id": entry.loan_id,
                "description": entry.description,
                "created_by": actor.user_id,
            }
        )
        line_rows += [
            {**common_values, "entry_id": entry.id, "account_id": account_id, "amount": amount}
            for account_id, amount in signed_amounts
        ]
    if entry_rows:
        session.flush()
        insert_rows(session, JournalEntry, entry_rows)
        insert_rows(session, JournalLine, line_rows)


def cancel_entries(session: Session, actor: Actor, period: OpenPeriod, source_id: UUID) -> None:
    """Post the opposite of every entry of `source_id`, on the same date if that is still open."""
    entries = session.scalars(
        select_in_scope(actor, JournalEntry)
        .where(JournalEntry.source_id == source_id)
        .options(selectinload(JournalEntry.lines))
        .order_by(JournalEntry.id)
    )
    post_entries(session, actor, period, [_build_opposite_entry(entry) for entry in entries])


def _build_opposite_entry(entry: JournalEntry) -> NewEntry:
    return NewEntry(
        branch_id=entry.branch_id,
        event_date=entry.date,
        kind=entry.kind,
        source_id=entry.source_id,
        loan_id=entry.loan_id,
        description=entry.description,
        debits={line.account_id: -line.amount for line in entry.lines if line.amount < 0},
        credits={line.account_id: line.amount for line in entry.lines if line.amount > 0},
    )


def _list_signed_amounts(actor: Actor, entry: NewEntry) -> list[tuple[UUID, Decimal]]:
    credits_ = [(account, -amount) for account, amount in entry.credits.items()]
    return [
        (_resolve_account_id(actor, account), amount)
        for account, amount in [*entry.debits.items(), *credits_]
        if amount
    ]


def _resolve_account_id(actor: Actor, account: AccountReference) -> UUID:
    return account if isinstance(account, UUID) else get_account_id(actor.institution_id, account)
