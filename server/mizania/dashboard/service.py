from uuid import UUID

from sqlalchemy.orm import Session

from mizania.auth.permissions import Permission, has_permission
from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.dashboard.attention import find_month_to_close, list_attention_items, list_setup_items
from mizania.dashboard.collections import get_due_today, sum_collections_by_day
from mizania.dashboard.portfolio import list_portfolio_buckets
from mizania.dashboard.schemas import Dashboard
from mizania.finance.percentages import compute_percentage
from mizania.ledger.balances import OperatingResult, get_operating_result
from mizania.ledger.schemas import LedgerFilter
from mizania.reports.portfolio import PAR30_BUCKETS, RiskBucket


def get_dashboard(session: Session, actor: Actor, branch_id: UUID | None) -> Dashboard:
    today = actor.today
    buckets = list_portfolio_buckets(session, actor, branch_id)
    late_buckets = [item for item in buckets if item.bucket is not RiskBucket.CURRENT]
    outstanding = sum_amounts(item.principal for item in buckets)
    at_risk = sum_amounts(item.principal for item in buckets if item.bucket in PAR30_BUCKETS)
    collections = sum_collections_by_day(session, actor, branch_id, since=today)
    month = _get_month_result(session, actor, branch_id)
    return Dashboard(
        today=today,
        portfolio_outstanding=outstanding,
        open_loan_count=sum(item.loan_count for item in buckets),
        today_collections=collections.get(today, ZERO),
        overdue_count=sum(item.loan_count for item in late_buckets),
        overdue_amount=sum_amounts(item.arrears for item in late_buckets),
        par30_pct=compute_percentage(at_risk, outstanding),
        month_income=month.income if month else None,
        month_expenses=month.expenses if month else None,
        month_surplus=month.surplus if month else None,
        due_today=get_due_today(session, actor, branch_id),
        portfolio_buckets=buckets,
        attention=list_attention_items(session, actor, branch_id),
        month_to_close=find_month_to_close(session, actor),
        setup=list_setup_items(session, actor),
    )


def _get_month_result(
    session: Session, actor: Actor, branch_id: UUID | None
) -> OperatingResult | None:
    if not has_permission(actor, Permission.VIEW_REPORTS):
        return None
    today = actor.today
    query = LedgerFilter(from_date=today.replace(day=1), to_date=today, branch_id=branch_id)
    return get_operating_result(session, actor, query=query)
