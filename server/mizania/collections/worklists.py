"""The lists of loans that staff work through to collect."""

from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, aliased, joinedload

from mizania.collections.follow_ups import load_follow_up_summaries
from mizania.collections.loan_filters import (
    IS_OVERDUE,
    build_due_this_week_filter,
    build_due_today_filter,
    build_overdue_filter,
)
from mizania.collections.models import FollowUp
from mizania.collections.promises import build_promise_filter, build_promise_status
from mizania.collections.schemas.follow_ups import FollowUpSummary, PromiseStatus
from mizania.collections.schemas.worklists import (
    BandTotal,
    DaysLateBand,
    Worklist,
    WorklistLoan,
    WorklistQuery,
    WorklistTotal,
    WorklistTotals,
)
from mizania.core.actor import Actor
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import build_scope_filter, select_in_scope
from mizania.loans.models import Loan
from mizania.loans.summaries import build_loan_search_filter

# How long a kept or broken promise stays on its list.
PROMISE_HISTORY = timedelta(days=30)

_PROMISE_STATUSES = {
    Worklist.PROMISES_DUE: PromiseStatus.DUE,
    Worklist.PROMISES_KEPT: PromiseStatus.KEPT,
    Worklist.PROMISES_BROKEN: PromiseStatus.BROKEN,
}


def list_worklist(
    session: Session, actor: Actor, *, query: WorklistQuery
) -> ResultPage[WorklistLoan]:
    statement = select_in_scope(actor, Loan, branch_id=query.branch_id)
    if query.search:
        statement = statement.where(build_loan_search_filter(actor, query.search))
    page = _fetch_loans(session, actor, statement.options(joinedload(Loan.client)), query)
    follow_ups = _load_latest_follow_ups(
        session, actor, page.items, promises_only=query.worklist in _PROMISE_STATUSES
    )
    return page.convert_items(lambda loan: _summarize_loan(loan, follow_ups, actor.today))


def get_worklist_totals(
    session: Session, actor: Actor, *, branch_id: UUID | None
) -> WorklistTotals:
    today = actor.today
    in_scope = build_scope_filter(actor, Loan, branch_id=branch_id)
    overdue, *band_totals = _sum_loans(
        session,
        and_(in_scope, IS_OVERDUE),
        Loan.arrears,
        [build_overdue_filter(today, band) for band in (None, *DaysLateBand)],
    )
    is_due_this_week = build_due_this_week_filter(today)
    due_today, due_this_week = _sum_loans(
        session,
        and_(in_scope, is_due_this_week),
        Loan.next_due_amount,
        [build_due_today_filter(today), is_due_this_week],
    )
    promise_counts = _count_promises(session, actor, in_scope)
    return WorklistTotals(
        overdue=overdue,
        bands=[
            BandTotal(band=band, count=total.count, amount=total.amount)
            for band, total in zip(DaysLateBand, band_totals, strict=True)
        ],
        due_today=due_today,
        due_this_week=due_this_week,
        promises_due_count=promise_counts[PromiseStatus.DUE],
        promises_kept_count=promise_counts[PromiseStatus.KEPT],
        promises_broken_count=promise_counts[PromiseStatus.BROKEN],
    )


def _fetch_loans(
    session: Session, actor: Actor, statement: Select[Loan], query: WorklistQuery
) -> ResultPage[Loan]:
    today = actor.today
    if query.worklist is Worklist.OVERDUE:
        statement = statement.where(build_overdue_filter(today, query.band))
        sort_date = Loan.oldest_unpaid_due_date
    elif query.worklist is Worklist.DUE_TODAY:
        statement = statement.where(build_due_today_filter(today))
        sort_date = Loan.next_due_date
    elif query.worklist is Worklist.DUE_THIS_WEEK:
        statement = statement.where(build_due_this_week_filter(today))
        sort_date = Loan.next_due_date
    else:
        statement = statement.join(FollowUp, _build_listed_promise_filter(actor)).where(
            build_promise_filter(_PROMISE_STATUSES[query.worklist], today)
        )
        sort_date = FollowUp.promise_date
    return fetch_page(session, statement, query, order_by=[sort_date, Loan.id])


def _build_listed_promise_filter(actor: Actor) -> ColumnElement[bool]:
    """Join a loan to its latest promise. A loan with no balance has nothing due or broken."""
    newer = aliased(FollowUp)
    has_newer_promise = exists().where(
        newer.loan_id == FollowUp.loan_id,
        newer.promise_date.is_not(None),
        tuple_(newer.created_at, newer.id) > tuple_(FollowUp.created_at, FollowUp.id),
    )
    return and_(
        FollowUp.loan_id == Loan.id,
        build_scope_filter(actor, FollowUp),
        FollowUp.promise_date >= actor.today - PROMISE_HISTORY,
        ~has_newer_promise,
        or_(Loan.balance > 0, build_promise_filter(PromiseStatus.KEPT, actor.today)),
    )


def _count_promises(
    session: Session, actor: Actor, loan_filter: ColumnElement[bool]
) -> Counter[str | None]:
    status = build_promise_status(actor.today).label("promise_status")
    rows = session.execute(
        select(status, func.count())
        .join_from(Loan, FollowUp, _build_listed_promise_filter(actor))
        .where(loan_filter)
        .group_by(status)
    )
    return Counter(dict(rows.all()))


def _sum_loans(
    session: Session,
    loan_filter: ColumnElement[bool],
    amount: SQLColumnExpression[Decimal],
    conditions: Sequence[ColumnElement[bool]],
) -> list[WorklistTotal]:
    """Return one total for each condition, from a single scan of the loans."""
    counts = [func.count().filter(condition) for condition in conditions]
    sums = [func.coalesce(func.sum(amount).filter(condition), 0) for condition in conditions]
    row = session.execute(select(*counts, *sums).where(loan_filter)).one()
    return [
        WorklistTotal(count=count, amount=total)
        for count, total in zip(row[: len(counts)], row[len(counts) :], strict=True)
    ]


def _load_latest_follow_ups(
    session: Session, actor: Actor, loans: Sequence[Loan], *, promises_only: bool
) -> dict[UUID, FollowUpSummary]:
    statement = (
        select(FollowUp.id)
        .where(FollowUp.loan_id.in_([loan.id for loan in loans]))
        .ext(distinct_on(FollowUp.loan_id))
        .order_by(FollowUp.loan_id, FollowUp.created_at.desc(), FollowUp.id.desc())
    )
    if promises_only:
        statement = statement.where(FollowUp.promise_date.is_not(None))
    summaries = load_follow_up_summaries(session, actor, session.scalars(statement).all())
    return {summary.loan_id: summary for summary in summaries.values()}


def _summarize_loan(
    loan: Loan, follow_ups: Mapping[UUID, FollowUpSummary], today: date
) -> WorklistLoan:
    return WorklistLoan(
        id=loan.id,
        account_no=loan.account_no,
        state=loan.state,
        client_id=loan.client_id,
        client_name=loan.client.full_name,
        client_phone=loan.client.phone,
        client_photo_path=loan.client.photo_path,
        balance=loan.balance,
        arrears=loan.arrears,
        days_late=loan.count_days_late(today),
        next_due_date=loan.next_due_date,
        next_due_amount=loan.next_due_amount,
        follow_up=follow_ups.get(loan.id),
    )
