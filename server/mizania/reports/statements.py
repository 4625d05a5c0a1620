"""Financial statements. Each is derived from one query over the journal, so it always balances."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.core.schemas import ApiModel, Money
from mizania.core.scope import build_scope_filter, select_in_scope
from mizania.ledger.models import Account, AccountKey, AccountType, JournalLine
from mizania.reports.scope import ReportScope

# Listed even when zero, so that an empty period still reads as a statement.
_ALWAYS_LISTED_ACCOUNTS = {
    AccountKey.CASH,
    AccountKey.BANK,
    AccountKey.MPESA,
    AccountKey.LOANS,
    AccountKey.INVESTOR_CAPITAL,
    AccountKey.INTEREST_INCOME,
    AccountKey.FEE_INCOME,
    AccountKey.PENALTY_INCOME,
    AccountKey.SALARIES,
}


class ReportAccount(ApiModel):
    id: UUID
    # None for an expense category, whose `name` is the institution's own text.
    key: AccountKey | None
    code: int
    name: str
    type: AccountType


class StatementLine(ApiModel):
    account: ReportAccount
    amount: Money
    previous_amount: Money


class StatementSection(ApiModel):
    lines: list[StatementLine]
    total: Money
    previous_total: Money


class IncomeStatement(ApiModel):
    """Each `previous` figure is that of the comparative period."""

    previous_start: date
    previous_end: date
    income: StatementSection
    expenses: StatementSection
    surplus: Money
    previous_surplus: Money


class BalanceSheet(ApiModel):
    """Each `previous` figure is as at `previous_end`, the day before the period."""

    previous_end: date
    assets: StatementSection
    liabilities: StatementSection
    # Its totals include the accumulated surplus, which has no account.
    equity: StatementSection
    accumulated_surplus: Money
    previous_accumulated_surplus: Money
    liabilities_and_equity: Money
    previous_liabilities_and_equity: Money


class TrialBalanceRow(ApiModel):
    account: ReportAccount
    debit: Money
    credit: Money


class TrialBalance(ApiModel):
    rows: list[TrialBalanceRow]
    total_debit: Money
    total_credit: Money


class AccountTotals(NamedTuple):
    """Debits minus credits, before the report's period and within it."""

    account: ReportAccount
    before: Decimal
    within: Decimal


def compute_income_statement(session: Session, actor: Actor, scope: ReportScope) -> IncomeStatement:
    previous_start = _get_previous_period_start(scope)
    totals = _sum_accounts(
        session, actor, scope, [AccountType.INCOME, AccountType.EXPENSE], since=previous_start
    )
    lines = [_build_line(account, within, before) for account, before, within in totals]
    income = _build_section(lines, AccountType.INCOME)
    expenses = _build_section(lines, AccountType.EXPENSE)
    return IncomeStatement(
        previous_start=previous_start,
        previous_end=scope.start - timedelta(days=1),
        income=income,
        expenses=expenses,
        surplus=income.total - expenses.total,
        previous_surplus=income.previous_total - expenses.previous_total,
    )


def compute_balance_sheet(session: Session, actor: Actor, scope: ReportScope) -> BalanceSheet:
    totals = _sum_accounts(session, actor, scope, list(AccountType))
    lines = [_build_line(account, before + within, before) for account, before, within in totals]
    income = _build_section(lines, AccountType.INCOME)
    expenses = _build_section(lines, AccountType.EXPENSE)
    surplus = income.total - expenses.total
    previous_surplus = income.previous_total - expenses.previous_total
    liabilities = _build_section(lines, AccountType.LIABILITY)
    equity = _build_section(lines, AccountType.EQUITY)
    equity.total += surplus
    equity.previous_total += previous_surplus
    return BalanceSheet(
        previous_end=scope.start - timedelta(days=1),
        assets=_build_section(lines, AccountType.ASSET),
        liabilities=liabilities,
        equity=equity,
        accumulated_surplus=surplus,
        previous_accumulated_surplus=previous_surplus,
        liabilities_and_equity=liabilities.total + equity.total,
        previous_liabilities_and_equity=liabilities.previous_total + equity.previous_total,
    )


def compute_trial_balance(session: Session, actor: Actor, scope: ReportScope) -> TrialBalance:
    rows = [
        TrialBalanceRow(account=account, debit=max(balance, ZERO), credit=max(-balance, ZERO))
        for account, before, within in _sum_accounts(session, actor, scope, list(AccountType))
        if (balance := before + within)
    ]
    return TrialBalance(
        rows=rows,
        total_debit=sum_amounts(row.debit for row in rows),
        total_credit=sum_amounts(row.credit for row in rows),
    )


def list_accounts(session: Session, actor: Actor) -> list[ReportAccount]:
    accounts = session.scalars(select_in_scope(actor, Account).order_by(Account.code))
    return [ReportAccount.model_validate(account) for account in accounts]


def _sum_accounts(
    session: Session,
    actor: Actor,
    scope: ReportScope,
    account_types: Sequence[AccountType],
    *,
    since: date = date.min,
) -> list[AccountTotals]:
    accounts = [item for item in list_accounts(session, actor) if item.type in account_types]
    statement = (
        select(
            JournalLine.account_id,
            func.coalesce(func.sum(JournalLine.amount).filter(JournalLine.date < scope.start), 0),
            func.coalesce(func.sum(JournalLine.amount).filter(JournalLine.date >= scope.start), 0),
        )
        .where(
            build_scope_filter(actor, JournalLine, branch_id=scope.branch_id),
            JournalLine.account_id.in_([account.id for account in accounts]),
            JournalLine.date.between(since, scope.end),
        )
        .group_by(JournalLine.account_id)
    )
    sums = {account_id: amounts for account_id, *amounts in session.execute(statement)}
    return [AccountTotals(account, *sums.get(account.id, (ZERO, ZERO))) for account in accounts]


def _get_previous_period_start(scope: ReportScope) -> date:
    """A period that starts on the 1st compares with as many months; another, with as many days."""
    if scope.start.day == 1:
        month_count = (scope.end.year - scope.start.year) * 12 + scope.end.month - scope.start.month
        return scope.start - relativedelta(months=month_count + 1)
    return scope.start - (scope.end - scope.start) - timedelta(days=1)


def _build_line(account: ReportAccount, amount: Decimal, previous_amount: Decimal) -> StatementLine:
    return StatementLine(
        account=account,
        amount=account.type.to_normal_balance(amount),
        previous_amount=account.type.to_normal_balance(previous_amount),
    )


def _build_section(lines: Sequence[StatementLine], account_type: AccountType) -> StatementSection:
    listed_lines = [
        line
        for line in lines
        if line.account.type is account_type
        and (line.amount or line.previous_amount or line.account.key in _ALWAYS_LISTED_ACCOUNTS)
    ]
    return StatementSection(
        lines=listed_lines,
        total=sum_amounts(line.amount for line in listed_lines),
        previous_total=sum_amounts(line.previous_amount for line in listed_lines),
    )
