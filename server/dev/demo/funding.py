"""Investors and transfers, sized so that no branch's Cash, Bank or M-PESA is ever overdrawn."""

import math
from datetime import date, timedelta
from decimal import Decimal
from itertools import accumulate, cycle

import time_machine
from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select

from dev.demo.context import DemoContext
from mizania.core.actor import Role
from mizania.core.clock import get_now, get_start_of_day
from mizania.core.money import sum_amounts
from mizania.finance.cash import record_transfer
from mizania.finance.investors import create_investor, record_transaction
from mizania.finance.models import InvestorTransactionKind
from mizania.finance.schemas.cash import TransferInput
from mizania.finance.schemas.investors import (
    InvestorInput,
    InvestorSummary,
    InvestorTransactionInput,
)
from mizania.institutions.models import Branch
from mizania.ledger.chart import get_account_id
from mizania.ledger.models import CashAccount, JournalLine

FLOATS = {CashAccount.CASH: 10_000, CashAccount.BANK: 50_000, CashAccount.MPESA: 50_000}
HEAD_OFFICE_RESERVE = 250_000
WITHDRAWAL = 100_000

_INVESTORS = [
    InvestorInput(name="Grace Wanjiru", phone="0722 418 305"),
    InvestorInput(name="Jamii Impact Fund", phone="0711 902 644"),
    InvestorInput(name="Umoja Women's Chama", phone="0733 560 127"),
    InvestorInput(name="Dr. Joseph Kariuki", phone="0720 774 019"),
]


def seed_funding(demo: DemoContext) -> None:
    actor = demo.actors[Role.ACCOUNTANT]
    with travel_to_day(demo, demo.opened_on):
        investors = [create_investor(demo.session, actor, values=values) for values in _INVESTORS]
    first_days = [max(month, demo.opened_on) for month in list_months(demo)]
    for investor, day in zip(cycle(investors), first_days):
        if day == first_days[-3]:
            _record_capital(demo, investors[0], InvestorTransactionKind.WITHDRAWAL, WITHDRAWAL, day)
        _replenish_floats(demo, day)
        amount = _compute_top_up(demo, demo.branches[0], CashAccount.BANK, day, HEAD_OFFICE_RESERVE)
        if amount > 0:
            _record_capital(demo, investor, InvestorTransactionKind.CONTRIBUTION, amount, day)


def list_months(demo: DemoContext) -> list[date]:
    """Return the first day of each month since the institution opened."""
    first_month = demo.opened_on.replace(day=1)
    age = relativedelta(demo.today, first_month)
    month_count = age.years * 12 + age.months + 1
    return [first_month + relativedelta(months=index) for index in range(month_count)]


def travel_to_day(demo: DemoContext, day: date) -> time_machine.travel:
    morning = get_start_of_day(day, demo.actors[Role.ADMIN].timezone) + timedelta(hours=10)
    return time_machine.travel(min(morning, get_now()))


def _replenish_floats(demo: DemoContext, day: date) -> None:
    """Top up each account from the head office's bank, or bank what it does not need."""
    head_office_bank = (demo.branches[0], CashAccount.BANK)
    for branch in demo.branches:
        for account, minimum in FLOATS.items():
            if (branch, account) == head_office_bank:
                continue
            amount = _compute_top_up(demo, branch, account, day, minimum)
            if amount > 0:
                _transfer_funds(demo, head_office_bank, (branch, account), amount, day, "Float")
            elif amount < 0:
                _transfer_funds(demo, (branch, account), head_office_bank, -amount, day, "Banking")


def _compute_top_up(
    demo: DemoContext, branch: Branch, account: CashAccount, day: date, minimum: int
) -> int:
    """Return the multiple of `minimum` that keeps the balance above it until the month ends."""
    daily_changes = demo.session.execute(
        select(JournalLine.date, func.sum(JournalLine.amount))
        .where(
            JournalLine.branch_id == branch.id,
            JournalLine.account_id == get_account_id(branch.institution_id, account.key),
            JournalLine.date <= day + relativedelta(day=31),
        )
        .group_by(JournalLine.date)
        .order_by(JournalLine.date)
    ).all()
    opening = sum_amounts(change for item, change in daily_changes if item <= day)
    later_changes = [change for item, change in daily_changes if item > day]
    lowest = min(accumulate(later_changes, initial=opening))
    return math.ceil((minimum - lowest) / minimum) * minimum


def _transfer_funds(
    demo: DemoContext,
    source: tuple[Branch, CashAccount],
    target: tuple[Branch, CashAccount],
    amount: int,
    day: date,
    note: str,
) -> None:
    (from_branch, from_account), (to_branch, to_account) = source, target
    values = TransferInput(
        branch_id=from_branch.id,
        from_account=from_account,
        to_branch_id=to_branch.id,
        to_account=to_account,
        amount=Decimal(amount),
        date=day,
        note=note,
    )
    with travel_to_day(demo, day):
        record_transfer(demo.session, demo.actors[Role.ACCOUNTANT], values=values)


def _record_capital(
    demo: DemoContext,
    investor: InvestorSummary,
    kind: InvestorTransactionKind,
    amount: int,
    day: date,
) -> None:
    values = InvestorTransactionInput(
        branch_id=demo.branches[0].id,
        kind=kind,
        account=CashAccount.BANK,
        amount=Decimal(amount),
        date=day,
        reference=f"FT{day:%y%j}{demo.random.randrange(1000, 9999)}",
    )
    with travel_to_day(demo, day):
        actor = demo.actors[Role.ACCOUNTANT]
        record_transaction(demo.session, actor, investor_id=investor.id, values=values)
