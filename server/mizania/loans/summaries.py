"""The loan list, and the row that every list of loans shares."""

from sqlalchemy import ColumnElement, Select, func, select, union
from sqlalchemy.orm import Session, selectinload

from mizania.auth.permissions import Permission, has_permission
from mizania.clients.models import Client
from mizania.clients.search import build_client_search_filter, build_substring_filter
from mizania.core.actor import Actor
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import build_scope_filter
from mizania.loans.models import Loan
from mizania.loans.schemas.inputs import LoanFilter, LoanQuery
from mizania.loans.schemas.outputs import LoanCounts, LoanSummary


def select_loan_summaries(actor: Actor, loan_filter: LoanFilter | None = None) -> Select[Loan]:
    """Select the loans in scope together with what `summarize_loan` reads."""
    return (
        select(Loan)
        .where(*_list_conditions(actor, loan_filter or LoanFilter()))
        .options(selectinload(Loan.client), selectinload(Loan.product))
    )


def summarize_loan(actor: Actor, loan: Loan) -> LoanSummary:
    may_see_client = has_permission(actor, Permission.MANAGE_CLIENTS)
    return LoanSummary(
        id=loan.id,
        account_no=loan.account_no,
        state=loan.state,
        branch_id=loan.branch_id,
        client_id=loan.client_id,
        client_name=loan.client.full_name,
        client_phone=loan.client.phone if may_see_client else None,
        client_photo_path=loan.client.photo_path if may_see_client else None,
        product_id=loan.product_id,
        product_name=loan.product.name,
        principal=loan.principal,
        term_count=loan.term_count,
        period=loan.period,
        total_due=loan.total_due,
        balance=loan.balance,
        arrears=loan.arrears,
        credit=loan.credit,
        days_late=loan.count_days_late(actor.today),
        repaid_pct=loan.repaid_pct,
        next_due_date=loan.next_due_date,
        next_due_amount=loan.next_due_amount,
        applied_at=loan.applied_at,
        disbursed_on=loan.disbursed_on,
    )


def list_loan_summaries(
    session: Session, actor: Actor, *, query: LoanQuery
) -> ResultPage[LoanSummary]:
    """Return the newest applications first."""
    statement = select_loan_summaries(actor, query)
    if query.state:
        statement = statement.where(Loan.state.in_(query.state))
    page = fetch_page(session, statement, query, order_by=[Loan.id], descending=True)
    return page.convert_items(lambda loan: summarize_loan(actor, loan))


def count_loans_by_state(session: Session, actor: Actor, *, loan_filter: LoanFilter) -> LoanCounts:
    rows = session.execute(
        select(Loan.state, func.count())
        .where(*_list_conditions(actor, loan_filter))
        .group_by(Loan.state)
    )
    counts = {state.value: count for state, count in rows}
    return LoanCounts(total=sum(counts.values()), **counts)


def build_loan_search_filter(actor: Actor, search: str) -> ColumnElement[bool]:
    """Match loans by part of the account number, or by their client's name, phone or ID."""
    client_ids = (
        select(Client.id)
        .where(build_scope_filter(actor, Client), build_client_search_filter(search))
        .correlate(None)
    )
    if not any(character.isdigit() for character in search):
        return Loan.client_id.in_(client_ids)
    loan_ids = select(Loan.id).where(build_scope_filter(actor, Loan)).correlate(None)
    # Each branch of a union uses its own index, which an OR across two tables cannot.
    return Loan.id.in_(
        union(
            loan_ids.where(Loan.client_id.in_(client_ids)),
            loan_ids.where(build_substring_filter(Loan.account_key, search)),
        )
    )


def _list_conditions(actor: Actor, loan_filter: LoanFilter) -> list[ColumnElement[bool]]:
    conditions = [build_scope_filter(actor, Loan, branch_id=loan_filter.branch_id)]
    if loan_filter.client_id:
        conditions.append(Loan.client_id == loan_filter.client_id)
    if loan_filter.search:
        conditions.append(build_loan_search_filter(actor, loan_filter.search))
    return conditions
