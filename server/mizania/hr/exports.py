"""Payslips as PDF and the payment list as CSV. A draft has neither, so nobody is paid from one."""

from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

import phonenumbers
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.errors import NotFoundError
from mizania.core.exports.document import Column, Document, Row, RowStyle, Table
from mizania.core.exports.responses import create_csv_response, create_pdf_response
from mizania.core.money import format_amount
from mizania.core.scope import get_in_scope, select_in_scope
from mizania.hr.models import PayrollRun, PayrollState, Payslip
from mizania.hr.payroll import check_run_state
from mizania.hr.payslips import load_payslips
from mizania.hr.work_calendar import format_month
from mizania.institutions.lookup import get_branch, get_institution
from mizania.institutions.models import Branch

_PAYMENT_LIST_COLUMNS = [
    Column("Name"),
    Column("National ID"),
    Column("Phone"),
    Column("Branch"),
    Column("Gross", is_numeric=True),
    Column("Absence", is_numeric=True),
    Column("Other deductions", is_numeric=True),
    Column("Net pay", is_numeric=True),
]


def export_payment_list(session: Session, actor: Actor, *, run_id: UUID) -> StreamingResponse:
    run = _get_approved_run(session, actor, run_id)
    branches = session.scalars(select_in_scope(actor, Branch))
    branch_names = {branch.id: branch.name for branch in branches}
    rows = [
        Row(
            [
                payslip.employee_name,
                payslip.national_id,
                _format_phone(payslip.phone),
                branch_names[payslip.branch_id],
                payslip.gross,
                payslip.absence_deduction,
                payslip.other_deductions,
                payslip.net,
            ]
        )
        for payslip in load_payslips(session, actor, run)
    ]
    table = Table(_PAYMENT_LIST_COLUMNS, rows)
    return create_csv_response([table], filename=f"payment-list-{run.month}.csv")


def export_payslip(
    session: Session, actor: Actor, *, run_id: UUID, employee_id: UUID
) -> StreamingResponse:
    run = _get_approved_run(session, actor, run_id)
    payslip = session.scalar(
        select_in_scope(actor, Payslip).where(
            Payslip.run_id == run_id, Payslip.employee_id == employee_id
        )
    )
    if payslip is None:
        raise NotFoundError(f"employee {employee_id} has no payslip in run {run.month}")
    institution = get_institution(session, actor)
    document = Document(
        institution_name=institution.name,
        title=f"Payslip for {format_month(run.month)}",
        details={
            "Employee": payslip.employee_name,
            "National ID": payslip.national_id,
            "Job title": payslip.role,
            "Branch": get_branch(session, actor, payslip.branch_id).name,
        },
        figures={"Gross": payslip.gross, "Deductions": payslip.deductions, "Net pay": payslip.net},
        tables=[_build_payslip_table(payslip, institution.currency)],
        basis=(
            f"Monthly basic pay is {institution.currency} "
            f"{format_amount(payslip.monthly_basic_pay)} for {payslip.working_days} working days. "
            "Leave and public holidays are paid."
        ),
        generated_at=get_now().astimezone(ZoneInfo(actor.timezone)),
    )
    return create_pdf_response(document, filename=f"payslip-{run.month}.pdf")


def _get_approved_run(session: Session, actor: Actor, run_id: UUID) -> PayrollRun:
    run = get_in_scope(session, actor, PayrollRun, run_id)
    check_run_state(run, PayrollState.APPROVED, PayrollState.PAID)
    return run


def _build_payslip_table(payslip: Payslip, currency: str) -> Table:
    days_paid = f"{payslip.employed_days} of {payslip.working_days} working days"
    absence = _format_days(payslip.absent_days)
    if payslip.carried_absent_days:
        absence += f", and {_format_days(payslip.carried_absent_days)} from an earlier month"
    return Table(
        [Column("Item", width=3), Column(f"Amount ({currency})", is_numeric=True)],
        [
            Row([f"Basic pay ({days_paid})", payslip.basic_pay]),
            Row(["Allowances", payslip.allowances]),
            Row(["Gross pay", payslip.gross], RowStyle.SUBTOTAL),
            Row([f"Absence ({absence})", payslip.absence_deduction]),
            Row(["Other deductions", payslip.other_deductions]),
            Row(["Total deductions", payslip.deductions], RowStyle.SUBTOTAL),
            Row(["Net pay", payslip.net], RowStyle.TOTAL),
        ],
    )


def _format_days(days: Decimal) -> str:
    return "1 day" if days == 1 else f"{days.normalize():f} days"


def _format_phone(phone: str) -> str:
    """The national form has a space, which keeps a spreadsheet from reading it as a number."""
    return phonenumbers.format_number(
        phonenumbers.parse(phone), phonenumbers.PhoneNumberFormat.NATIONAL
    )
