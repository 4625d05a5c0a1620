"""The Cash, Bank and M-PESA balances, and transfers between accounts and branches."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.core.pagination import PageQuery, ResultPage, fetch_page
from mizania.core.scope import build_scope_filter, select_in_scope
from mizania.finance.errors import SameAccountError
from mizania.finance.models import Transfer
from mizania.finance.posted_records import build_entry, store_record, void_record
from mizania.finance.schemas.cash import (
    BranchCashPosition,
    CashAccountBalance,
    CashBalances,
    CashPosition,
    TransferInput,
)
from mizania.institutions.lookup import get_branch
from mizania.institutions.models import Branch
from mizania.ledger.chart import get_account_id
from mizania.ledger.models import AccountKey, CashAccount, EntryKind, JournalLine
from mizania.ledger.posting import NewEntry, post_entries

# Balances by branch id and account id.
_Balances = Mapping[tuple[UUID, UUID], Decimal]


def get_cash_balances(session: Session, actor: Actor) -> CashBalances:
    account_ids = [get_account_id(actor.institution_id, account.key) for account in CashAccount]
    rows = session.execute(
        select(JournalLine.branch_id, JournalLine.account_id, func.sum(JournalLine.amount))
        .where(build_scope_filter(actor, JournalLine), JournalLine.account_id.in_(account_ids))
        .group_by(JournalLine.branch_id, JournalLine.account_id)
    )
    balances = {(branch_id, account_id): amount for branch_id, account_id, amount in rows}
    branches = session.scalars(
        select_in_scope(actor, Branch).order_by(Branch.created_at, Branch.id)
    ).all()
    return CashBalances(
        **dict(_sum_position(actor, balances, branches)),
        branches=[
            BranchCashPosition(
                **dict(_sum_position(actor, balances, [branch])),
                branch_id=branch.id,
                branch_name=branch.name,
            )
            for branch in branches
        ],
    )


def record_transfer(session: Session, actor: Actor, *, values: TransferInput) -> Transfer:
    if (values.branch_id, values.from_account) == (values.to_branch_id, values.to_account):
        raise SameAccountError(f"fromAccount and toAccount are both {values.to_account}")
    get_branch(session, actor, values.to_branch_id)
    transfer = Transfer(**values.model_dump())
    period = store_record(session, actor, transfer, action="transfer.recorded")
    post_entries(session, actor, period, _build_transfer_entries(transfer))
    return transfer


def void_transfer(session: Session, actor: Actor, *, transfer_id: UUID, reason: str) -> Transfer:
    return void_record(
        session, actor, Transfer, transfer_id, reason=reason, action="transfer.voided"
    )


def list_transfers(session: Session, actor: Actor, *, query: PageQuery) -> ResultPage[Transfer]:
    statement = select_in_scope(actor, Transfer).options(
        joinedload(Transfer.branch), joinedload(Transfer.to_branch)
    )
    order_by = [Transfer.date, Transfer.id]
    return fetch_page(session, statement, query, order_by=order_by, descending=True)


def _sum_position(actor: Actor, balances: _Balances, branches: Sequence[Branch]) -> CashPosition:
    accounts = []
    for account in CashAccount:
        account_id = get_account_id(actor.institution_id, account.key)
        balance = sum_amounts(balances.get((branch.id, account_id), ZERO) for branch in branches)
        accounts.append(CashAccountBalance(account=account, account_id=account_id, balance=balance))
    return CashPosition(total=sum_amounts(item.balance for item in accounts), accounts=accounts)


def _build_transfer_entries(transfer: Transfer) -> list[NewEntry]:
    kind, note = EntryKind.TRANSFER, transfer.note
    sending, receiving = transfer.from_account.key, transfer.to_account.key
    if transfer.branch_id == transfer.to_branch_id:
        return [build_entry(transfer, kind, note, debit=receiving, credit=sending)]
    return [
        build_entry(transfer, kind, note, debit=AccountKey.INTER_BRANCH, credit=sending),
        build_entry(
            transfer,
            kind,
            note,
            debit=receiving,
            credit=AccountKey.INTER_BRANCH,
            branch_id=transfer.to_branch_id,
        ),
    ]
