from uuid import UUID

from sqlalchemy.orm import Session

from mizania.auth.permissions import Permission, has_permission
from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.dashboard.attention import find_month_to_close, list_attention_items, list_setup_items
from mizania.dashboard.collections import get_due_today, sum_collections_by_day
from mizania.dashboard.portfolio import PAR30_BANDS, list_portfolio_bands
from mizania.dashboard.schemas import Dashboard, LatenessBand
from mizania.finance.percentages import compute_percentage
from mizania.ledger.balances import OperatingResult, get_operating_result
from mizania.ledger.schemas import LedgerFilter


def get_dashboard(session: Session, actor: Actor, branch_id: UUID | None) -> Dashboard:
    today = actor.today
    bands = list_portfolio_bands(session, actor, branch_id)
    late_bands = [item for item in bands if item.band is not LatenessBand.ON_TIME]
    outstanding = sum_amounts(item.principal for item in bands)
    at_risk = sum_amounts(item.principal for item in bands if item.band in PAR30_BANDS)
    collections = sum_collections_by_day(session, actor, branch_id, since=today)
    month = _get_month_result(session, actor, branch_id)
    return Dashboard(
        today=today,
        portfolio_outstanding=outstanding,
        open_loan_count=sum(item.loan_count for item in bands),
        today_collections=collections.get(today, ZERO),
        overdue_count=sum(item.loan_count for item in late_bands),
        overdue_amount=sum_amounts(item.arrears for item in late_bands),
        par30_pct=compute_percentage(at_risk, outstanding),
        month_income=month.income if month else None,
        month_expenses=month.expenses if month else None,
        month_surplus=month.surplus if month else None,
        due_today=get_due_today(session, actor, branch_id),
        portfolio_bands=bands,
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
