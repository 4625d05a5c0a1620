"""Payroll runs as the app shows them: totals, what blocks approval and what changed."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import sum_amounts
from mizania.core.pagination import PageQuery, ResultPage, fetch_page
from mizania.core.scope import build_scope_filter, get_in_scope, select_in_scope
from mizania.hr.attendance import find_missing_attendance, list_month_employees
from mizania.hr.models import Employee, PayrollRun, PayrollState, Payslip
from mizania.hr.payslips import load_payslips
from mizania.hr.schemas.payroll import (
    EmployeePayslip,
    EmployeeReference,
    MissingAttendance,
    PayChange,
    PayComponent,
    PayrollRunDetail,
    PayrollRunSummary,
    PayslipDetail,
    PayslipFigures,
)
from mizania.hr.settings import load_work_month
from mizania.hr.work_calendar import get_previous_month

# Employee count, gross, deductions and net.
RunTotals = tuple[int, Decimal, Decimal, Decimal]


def list_runs(session: Session, actor: Actor, *, query: PageQuery) -> ResultPage[PayrollRunSummary]:
    statement = select_in_scope(actor, PayrollRun)
    page = fetch_page(session, statement, query, order_by=[PayrollRun.month], descending=True)
    return ResultPage(summarize_runs(session, actor, page.items), page.next_cursor)


def summarize_runs(
    session: Session, actor: Actor, runs: Sequence[PayrollRun]
) -> list[PayrollRunSummary]:
    statement = (
        select(
            Payslip.run_id,
            func.count(),
            func.sum(Payslip.gross),
            func.sum(Payslip.deductions),
            func.sum(Payslip.net),
        )
        .where(build_scope_filter(actor, Payslip), Payslip.run_id.in_([run.id for run in runs]))
        .group_by(Payslip.run_id)
    )
    totals = {row[0]: row[1:] for row in session.execute(statement)}
    for run in runs:
        if run.state == PayrollState.DRAFT:
            totals[run.id] = _compute_totals(load_payslips(session, actor, run))
    return [_build_summary(run, totals[run.id]) for run in runs]


def review_run(session: Session, actor: Actor, *, run_id: UUID) -> PayrollRunDetail:
    run = get_in_scope(session, actor, PayrollRun, run_id)
    is_draft = run.state == PayrollState.DRAFT
    payslips = load_payslips(session, actor, run)
    employee_ids = {payslip.employee_id for payslip in payslips}
    previous_payslips = _load_previous_payslips(session, actor, run)
    previous_net = sum_amounts(payslip.net for payslip in previous_payslips.values())
    summary = _build_summary(run, _compute_totals(payslips))
    missing_attendance = _list_missing_attendance(session, actor, run) if is_draft else []
    negative_payslips = [payslip for payslip in payslips if payslip.net < 0]
    return PayrollRunDetail(
        **dict(summary),
        net_change=summary.net - previous_net if previous_payslips else None,
        payslips=[
            _compare_payslips(payslip, previous_payslips.get(payslip.employee_id))
            for payslip in payslips
        ],
        can_approve=is_draft and bool(payslips) and not (missing_attendance or negative_payslips),
        missing_attendance=missing_attendance,
        negative_net_employees=_list_payees(negative_payslips),
        departed_employees=_list_payees(
            payslip
            for payslip in previous_payslips.values()
            if payslip.employee_id not in employee_ids
        ),
        omitted_employees=[] if is_draft else _list_omitted(session, actor, run, employee_ids),
    )


def list_employee_payslips(
    session: Session, actor: Actor, *, employee_id: UUID
) -> list[EmployeePayslip]:
    """Return the employee's approved payslips, newest first."""
    get_in_scope(session, actor, Employee, employee_id)
    statement = (
        select(Payslip.run_id, PayrollRun.month, PayrollRun.state, Payslip.net)
        .join(PayrollRun)
        .where(build_scope_filter(actor, Payslip), Payslip.employee_id == employee_id)
        .order_by(PayrollRun.month.desc())
    )
    return [EmployeePayslip.model_validate(row) for row in session.execute(statement)]


def _compute_totals(payslips: Sequence[Payslip]) -> RunTotals:
    return (
        len(payslips),
        sum_amounts(payslip.gross for payslip in payslips),
        sum_amounts(payslip.deductions for payslip in payslips),
        sum_amounts(payslip.net for payslip in payslips),
    )


def _build_summary(run: PayrollRun, totals: RunTotals) -> PayrollRunSummary:
    employee_count, gross, deductions, net = totals
    return PayrollRunSummary(
        id=run.id,
        month=run.month,
        state=run.state,
        approved_on=run.approved_on,
        paid_on=run.paid_on,
        payment_method=run.payment_method,
        employee_count=employee_count,
        gross=gross,
        deductions=deductions,
        net=net,
    )


def _load_previous_payslips(session: Session, actor: Actor, run: PayrollRun) -> dict[UUID, Payslip]:
    previous_run = session.scalar(
        select_in_scope(actor, PayrollRun).where(PayrollRun.month == get_previous_month(run.month))
    )
    payslips = load_payslips(session, actor, previous_run) if previous_run else []
    return {payslip.employee_id: payslip for payslip in payslips}


def _compare_payslips(payslip: Payslip, previous: Payslip | None) -> PayslipDetail:
    figures = dict(PayslipFigures.model_validate(payslip))
    if previous is None:
        return PayslipDetail(**figures, net_change=None, changes=[])
    changes = [
        PayChange(
            component=component,
            previous=getattr(previous, component),
            current=getattr(payslip, component),
        )
        for component in PayComponent
        if getattr(previous, component) != getattr(payslip, component)
    ]
    return PayslipDetail(**figures, net_change=payslip.net - previous.net, changes=changes)


def _list_missing_attendance(
    session: Session, actor: Actor, run: PayrollRun
) -> list[MissingAttendance]:
    work_month = load_work_month(session, actor, run.month)
    return [
        MissingAttendance(date=day, employees=_list_references(employees))
        for day, employees in find_missing_attendance(session, actor, work_month).items()
    ]


def _list_omitted(
    session: Session, actor: Actor, run: PayrollRun, paid_employee_ids: set[UUID]
) -> list[EmployeeReference]:
    employees = list_month_employees(session, actor, load_work_month(session, actor, run.month))
    return _list_references(
        employee for employee in employees if employee.id not in paid_employee_ids
    )


def _list_references(employees: Iterable[Employee]) -> list[EmployeeReference]:
    return [
        EmployeeReference(employee_id=employee.id, name=employee.name) for employee in employees
    ]


def _list_payees(payslips: Iterable[Payslip]) -> list[EmployeeReference]:
    return [
        EmployeeReference(employee_id=payslip.employee_id, name=payslip.employee_name)
        for payslip in payslips
    ]
