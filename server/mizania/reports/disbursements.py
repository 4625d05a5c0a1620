"""Loans paid out in a period. An imported loan was paid out before these books began."""

from collections.abc import Iterator
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.orm import Bundle, Session

from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.money import sum_amounts
from mizania.core.pagination import PageQuery, ResultPage, fetch_page, iterate_pages
from mizania.core.schemas import ApiModel, Money
from mizania.core.scope import build_scope_filter
from mizania.institutions.models import Branch
from mizania.ledger.models import CashAccount
from mizania.loans.models import Loan, LoanProduct
from mizania.reports.breakdowns import (
    DaySubtotal,
    MethodSubtotal,
    Subtotal,
    sum_by_day,
    sum_by_key,
    sum_by_method,
)
from mizania.reports.scope import ReportScope

_FETCH_SIZE = 5000


class ProductSubtotal(Subtotal):
    name: str


class DisbursementsReport(ApiModel):
    """The subtotals are of principal."""

    loan_count: int
    principal: Money
    fees: Money
    paid_out: Money
    by_day: list[DaySubtotal]
    by_method: list[MethodSubtotal]
    by_product: list[ProductSubtotal]


class DisbursedLoan(ApiModel):
    id: UUID
    account_no: str
    client_name: str
    product_name: str
    branch_name: str
    disbursed_on: date
    disburse_method: CashAccount
    disburse_ref: str
    principal: Money
    fee: Money
    paid_out: Money


def compute_disbursements(
    session: Session, actor: Actor, scope: ReportScope
) -> DisbursementsReport:
    dimensions = (Loan.disbursed_on, Loan.disburse_method, LoanProduct.name)
    groups = session.execute(
        select(
            *dimensions,
            func.count().label("loan_count"),
            func.sum(Loan.principal).label("principal"),
            func.sum(Loan.fee).label("fees"),
        )
        .join(Loan.product)
        .where(_build_filter(actor, scope))
        .group_by(*dimensions)
    ).all()
    principal = sum_amounts(row.principal for row in groups)
    fees = sum_amounts(row.fees for row in groups)
    by_product = sum_by_key((row.name, row.loan_count, row.principal) for row in groups)
    return DisbursementsReport(
        loan_count=sum(row.loan_count for row in groups),
        principal=principal,
        fees=fees,
        paid_out=principal - fees,
        by_day=sum_by_day((row.disbursed_on, row.loan_count, row.principal) for row in groups),
        by_method=sum_by_method(
            (row.disburse_method, row.loan_count, row.principal) for row in groups
        ),
        by_product=[ProductSubtotal(name=name, **dict(item)) for name, item in by_product.items()],
    )


def list_disbursed_loans(
    session: Session, actor: Actor, scope: ReportScope, page: PageQuery
) -> ResultPage[DisbursedLoan]:
    """Return one page, newest first."""
    order_by = [Loan.disbursed_on, Loan.id]
    rows = fetch_page(
        session, _select_loans(actor, scope), page, order_by=order_by, descending=True
    )
    return rows.convert_items(DisbursedLoan.model_validate)


def iterate_disbursed_loans(
    session: Session, actor: Actor, scope: ReportScope
) -> Iterator[DisbursedLoan]:
    """Yield every loan, oldest first."""
    statement = _select_loans(actor, scope)

    def fetch_loans(page_session: Session, page: PageQuery) -> ResultPage[Any]:
        return fetch_page(page_session, statement, page, order_by=[Loan.disbursed_on, Loan.id])

    rows = iterate_pages(session.get_bind(), fetch_loans, page_size=_FETCH_SIZE)
    return map(DisbursedLoan.model_validate, rows)


def _build_filter(actor: Actor, scope: ReportScope) -> ColumnElement[bool]:
    return and_(
        build_scope_filter(actor, Loan, branch_id=scope.branch_id),
        Loan.disbursed_on.between(scope.start, scope.end),
        Loan.cutover_on.is_(None),
    )


def _select_loans(actor: Actor, scope: ReportScope) -> Select[Any]:
    loan: Bundle[Any] = Bundle(
        "loan",
        Loan.id,
        Loan.account_no,
        Client.full_name.label("client_name"),
        LoanProduct.name.label("product_name"),
        Branch.name.label("branch_name"),
        Loan.disbursed_on,
        Loan.disburse_method,
        Loan.disburse_ref,
        Loan.principal,
        Loan.fee,
        (Loan.principal - Loan.fee).label("paid_out"),
    )
    return (
        select(loan)
        .select_from(Loan)
        .join(Loan.client)
        .join(Loan.product)
        .join(Branch, Branch.id == Loan.branch_id)
        .where(_build_filter(actor, scope))
    )
