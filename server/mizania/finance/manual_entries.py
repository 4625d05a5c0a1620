"""Journal entries that an accountant writes line by line."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import sum_amounts
from mizania.core.scope import get_in_scope
from mizania.finance.errors import (
    ControlledAccountError,
    RepeatedAccountError,
    UnbalancedEntryError,
)
from mizania.finance.models import ManualEntry
from mizania.finance.posted_records import store_record, void_record
from mizania.finance.schemas.books import ManualEntryInput, ManualLineInput
from mizania.ledger.models import Account, EntryKind, EntrySide
from mizania.ledger.posting import AccountReference, NewEntry, post_entries


def record_manual_entry(session: Session, actor: Actor, *, values: ManualEntryInput) -> ManualEntry:
    _check_accounts(session, actor, values.lines)
    debits = _collect_side(values.lines, EntrySide.DEBIT)
    credits_ = _collect_side(values.lines, EntrySide.CREDIT)
    total_debit, total_credit = sum_amounts(debits.values()), sum_amounts(credits_.values())
    if total_debit != total_credit:
        raise UnbalancedEntryError(
            f"debits total {total_debit} but credits total {total_credit}",
            total_debit=total_debit,
            total_credit=total_credit,
        )
    record = ManualEntry(**values.model_dump(exclude={"lines"}), amount=total_debit)
    period = store_record(session, actor, record, action="manual_entry.recorded")
    entry = NewEntry(
        branch_id=record.branch_id,
        event_date=record.date,
        kind=EntryKind.MANUAL,
        source_id=record.id,
        description=record.description,
        debits=debits,
        credits=credits_,
    )
    post_entries(session, actor, period, [entry])
    return record


def void_manual_entry(
    session: Session, actor: Actor, *, manual_entry_id: UUID, reason: str
) -> ManualEntry:
    return void_record(
        session, actor, ManualEntry, manual_entry_id, reason=reason, action="manual_entry.voided"
    )


def _check_accounts(session: Session, actor: Actor, lines: Sequence[ManualLineInput]) -> None:
    seen_ids = set()
    for index, line in enumerate(lines):
        field = f"lines.{index}.accountId"
        account = get_in_scope(session, actor, Account, line.account_id)
        if not account.accepts_manual_entries:
            raise ControlledAccountError(
                f"account {account.code} accepts no manual entries", field=field
            )
        if account.id in seen_ids:
            raise RepeatedAccountError(f"account {account.code} is on two lines", field=field)
        seen_ids.add(account.id)


def _collect_side(
    lines: Sequence[ManualLineInput], side: EntrySide
) -> dict[AccountReference, Decimal]:
    return {line.account_id: line.amount for line in lines if line.side is side}
