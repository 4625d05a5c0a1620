"""Everything that the loan screen shows."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.core.scope import get_in_scope
from mizania.institutions.lookup import get_branch, get_institution
from mizania.loans.actions import list_loan_actions
from mizania.loans.cost import compute_loan_cost
from mizania.loans.models import Allocation, Installment, Loan
from mizania.loans.schemas.outputs import InstallmentDetail, LoanDetail, PreviewInstallment
from mizania.loans.schemas.products import LoanTermsDetail
from mizania.loans.staff_names import load_staff_names
from mizania.loans.summaries import summarize_loan


def get_loan_detail(session: Session, actor: Actor, *, loan_id: UUID) -> LoanDetail:
    return describe_loan(session, actor, get_in_scope(session, actor, Loan, loan_id))


def describe_loan(session: Session, actor: Actor, loan: Loan) -> LoanDetail:
    cost = compute_loan_cost(
        principal=loan.principal,
        fee=loan.fee,
        installment_amounts=[installment.amount for installment in loan.installments],
        period=loan.period,
    )
    shared_fields = (
        dict(summarize_loan(actor, loan)) | dict(LoanTermsDetail.model_validate(loan)) | dict(cost)
    )
    staff_names = load_staff_names(session, [loan.applied_by, loan.approved_by])
    recovered = (
        session.scalar(select(func.sum(Allocation.recovery)).where(Allocation.loan_id == loan.id))
        or ZERO
    )
    return LoanDetail(
        **shared_fields,
        purpose=loan.purpose,
        branch_name=get_branch(session, actor, loan.branch_id).name,
        paybill=get_institution(session, actor).paybill,
        amount_paid=sum_amounts(item.paid for item in loan.installments) + recovered,
        principal_outstanding=loan.principal_outstanding,
        penalty_due=loan.penalty_due,
        shortfall=loan.shortfall,
        recovered=recovered,
        paid_installment_count=sum(1 for item in loan.installments if item.settled_on),
        applied_by=loan.applied_by,
        applied_by_name=staff_names.get(loan.applied_by),
        approved_by=loan.approved_by,
        approved_by_name=staff_names.get(loan.approved_by),
        rejection_reason=loan.rejection_reason,
        disbursed_at=loan.disbursed_at,
        disburse_method=loan.disburse_method,
        disburse_ref=loan.disburse_ref,
        written_off_on=loan.written_off_on,
        write_off_note=loan.write_off_note,
        cutover_on=loan.cutover_on,
        installments=[_describe_installment(loan, item, actor.today) for item in loan.installments],
        actions=list_loan_actions(session, actor, loan),
    )


def _describe_installment(loan: Loan, installment: Installment, today: date) -> InstallmentDetail:
    return InstallmentDetail(
        **dict(PreviewInstallment.model_validate(installment)),
        id=installment.id,
        loan_id=loan.id,
        penalty=installment.penalty,
        penalty_waived=installment.penalty_waived,
        paid=installment.paid,
        unpaid=installment.unpaid,
        status=installment.status,
        settled_on=installment.settled_on,
        days_late=loan.count_installment_days_late(installment, today),
    )
