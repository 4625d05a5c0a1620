"""Running costs, other income, funding and closed months."""

from datetime import date
from decimal import Decimal
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from dev.demo.context import DemoContext
from dev.demo.funding import list_months, seed_funding, travel_to_day
from dev.demo.hr import PAID_MONTH_COUNT
from mizania.core.actor import Role
from mizania.core.money import apply_percentage, round_to_unit
from mizania.core.scope import select_in_scope
from mizania.finance.categories import create_category
from mizania.finance.expenses import record_expense, void_expense
from mizania.finance.income import record_other_income
from mizania.finance.manual_entries import record_manual_entry
from mizania.finance.models import Expense, ExpenseCategory
from mizania.finance.months import close_month
from mizania.finance.schemas.books import ManualEntryInput, ManualLineInput
from mizania.finance.schemas.expenses import ExpenseInput
from mizania.finance.schemas.income import OtherIncomeInput
from mizania.ledger.balances import get_account_balance, get_operating_result
from mizania.ledger.chart import get_account_id
from mizania.ledger.models import AccountKey, CashAccount, EntrySide
from mizania.ledger.schemas import LedgerFilter

DEDUCTIONS_DUE_DAY = 9
COMMISSION_PCT = Decimal(45)


class MonthlyCost(NamedTuple):
    day: int
    branch_index: int
    category: str
    payee: str
    amount: int
    paid_from: CashAccount


_MONTHLY_COSTS = [
    MonthlyCost(1, 0, "Airtime and internet", "Zuku Fibre", 2_900, CashAccount.MPESA),
    MonthlyCost(3, 0, "Rent", "Kimathi House Ltd", 14_000, CashAccount.BANK),
    MonthlyCost(5, 1, "Rent", "Mama Ngina Arcade", 6_000, CashAccount.BANK),
    MonthlyCost(5, 2, "Rent", "Lakeview Properties", 6_500, CashAccount.BANK),
    MonthlyCost(7, 1, "Transport", "Kamau Boda Services", 1_800, CashAccount.CASH),
    MonthlyCost(9, 0, "Utilities", "Kenya Power", 2_400, CashAccount.MPESA),
    MonthlyCost(16, 2, "Transport", "Mololine Shuttle", 1_500, CashAccount.CASH),
    MonthlyCost(20, 0, "Office supplies", "Moi Avenue Stationers", 2_200, CashAccount.CASH),
    MonthlyCost(28, 0, "M-PESA charges", "Safaricom", 1_300, CashAccount.MPESA),
]


def seed_finance(demo: DemoContext) -> None:
    """Runs after every other step that moves money, since it funds them and closes months."""
    _record_running_costs(demo)
    _record_commissions(demo)
    _record_other_income(demo)
    _remit_deductions(demo)
    seed_funding(demo)
    month = demo.today.replace(day=1) - relativedelta(months=2)
    close_month(demo.session, demo.actors[Role.ACCOUNTANT], month=month)


def _list_monthly_dates(demo: DemoContext, day: int) -> list[date]:
    dates = (month.replace(day=day) for month in list_months(demo))
    return [item for item in dates if demo.opened_on <= item <= demo.today]


def _record_running_costs(demo: DemoContext) -> None:
    actor = demo.actors[Role.ACCOUNTANT]
    categories = demo.session.scalars(select_in_scope(actor, ExpenseCategory))
    category_ids = {category.name: category.id for category in categories}

    def record_cost(cost: MonthlyCost, day: date) -> Expense:
        variation = 0 if cost.category == "Rent" else demo.random.randrange(-400, 400, 10)
        values = ExpenseInput(
            branch_id=demo.branches[cost.branch_index].id,
            category_id=category_ids[cost.category],
            amount=Decimal(cost.amount + variation),
            date=day,
            payee=cost.payee,
            paid_from=cost.paid_from,
        )
        with travel_to_day(demo, day):
            return record_expense(demo.session, actor, values=values)

    for cost in _MONTHLY_COSTS:
        for day in _list_monthly_dates(demo, cost.day):
            record_cost(cost, day)
    duplicate = record_cost(_MONTHLY_COSTS[0], demo.today.replace(day=1))
    void_expense(demo.session, actor, expense_id=duplicate.id, reason="Entered twice.")


def _record_commissions(demo: DemoContext) -> None:
    """Before it had a payroll, the institution paid its field agents a share of its income."""
    actor = demo.actors[Role.ACCOUNTANT]
    category = create_category(demo.session, demo.actors[Role.ADMIN], name="Agent commissions")
    for month in list_months(demo)[: -PAID_MONTH_COUNT - 1]:
        last_day = month + relativedelta(day=31)
        for branch in demo.branches:
            query = LedgerFilter(from_date=month, to_date=last_day, branch_id=branch.id)
            income = get_operating_result(demo.session, actor, query=query).income
            if income <= 0:
                continue
            values = ExpenseInput(
                branch_id=branch.id,
                category_id=category.id,
                amount=round_to_unit(apply_percentage(income, COMMISSION_PCT)),
                date=last_day,
                payee=f"{branch.name} field agents",
                paid_from=CashAccount.MPESA,
            )
            with travel_to_day(demo, last_day):
                record_expense(demo.session, actor, values=values)


def _record_other_income(demo: DemoContext) -> None:
    for day in _list_monthly_dates(demo, 6):
        values = OtherIncomeInput(
            branch_id=demo.branches[0].id,
            amount=Decimal(demo.random.randrange(3_000, 9_000, 500)),
            date=day,
            description="Business training fees",
            received_in=CashAccount.CASH,
        )
        with travel_to_day(demo, day):
            record_other_income(demo.session, demo.actors[Role.ACCOUNTANT], values=values)


def _remit_deductions(demo: DemoContext) -> None:
    actor = demo.actors[Role.ACCOUNTANT]
    sides = {AccountKey.DEDUCTIONS_PAYABLE: EntrySide.DEBIT, AccountKey.BANK: EntrySide.CREDIT}
    for day in _list_monthly_dates(demo, DEDUCTIONS_DUE_DAY):
        for branch in demo.branches:
            payable = -get_account_balance(
                demo.session, actor, AccountKey.DEDUCTIONS_PAYABLE, branch_id=branch.id, as_of=day
            )
            if not payable:
                continue
            lines = [
                ManualLineInput(
                    account_id=get_account_id(actor.institution_id, key), side=side, amount=payable
                )
                for key, side in sides.items()
            ]
            values = ManualEntryInput(
                branch_id=branch.id, date=day, description="PAYE, NSSF and SHIF", lines=lines
            )
            with travel_to_day(demo, day):
                record_manual_entry(demo.session, actor, values=values)
