"""The life cycle of a payroll run: draft, approved, paid."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, update
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, create_records, delete_record, update_record
from mizania.core.actor import Actor
from mizania.core.database import raise_on_duplicate
from mizania.core.money import sum_amounts
from mizania.core.scope import build_scope_filter, lock_in_scope, lock_rows, select_in_scope
from mizania.hr.attendance import find_missing_attendance
from mizania.hr.errors import (
    AttendanceIncompleteError,
    DuplicatePayrollRunError,
    EmptyPayrollError,
    FutureMonthError,
    InvalidPayrollStateError,
    NegativeNetPayError,
    PaidBeforeApprovalError,
    PayrollChangedError,
)
from mizania.hr.models import Attendance, Employee, PayrollRun, PayrollState, Payslip
from mizania.hr.payslips import build_carried_attendance_filter, load_payslips
from mizania.hr.settings import load_work_month
from mizania.hr.work_calendar import WorkMonth, format_month, get_month
from mizania.ledger.models import AccountKey, CashAccount, EntryKind
from mizania.ledger.periods import get_open_period
from mizania.ledger.posting import NewEntry, post_entries


def create_run(session: Session, actor: Actor, *, month: str) -> PayrollRun:
    if month > get_month(actor.today):
        raise FutureMonthError(f"month {month} is after the current month")
    run = PayrollRun(institution_id=actor.institution_id, month=month)
    with raise_on_duplicate(DuplicatePayrollRunError(f"month {month} already has a payroll run")):
        return create_record(session, actor, run, action="payroll_run.created")


def delete_run(session: Session, actor: Actor, *, run_id: UUID) -> None:
    run = lock_in_scope(session, actor, PayrollRun, run_id)
    check_run_state(run, PayrollState.DRAFT)
    delete_record(session, actor, run, action="payroll_run.deleted")


def approve_run(
    session: Session, actor: Actor, *, run_id: UUID, expected_net: Decimal | None = None
) -> PayrollRun:
    run = lock_in_scope(session, actor, PayrollRun, run_id)
    check_run_state(run, PayrollState.DRAFT)
    _lock_all_employees(session, actor)
    work_month = load_work_month(session, actor, run.month)
    _check_attendance_is_complete(session, actor, work_month)
    payslips = load_payslips(session, actor, run)
    _check_payslips(payslips, expected_net)

    period = get_open_period(session, actor)
    create_records(session, actor, payslips, action="payslip.created")
    _freeze_attendance(session, actor, run, work_month, payslips)
    values = {
        "state": PayrollState.APPROVED,
        "approved_by": actor.user_id,
        "approved_on": period.today,
    }
    update_record(session, actor, run, values, action="payroll_run.approved")
    # Salaries are an expense of the month in which they were earned.
    expense_date = min(period.today, work_month.days[-1])
    post_entries(session, actor, period, _build_approval_entries(run, payslips, expense_date))
    return run


def pay_run(
    session: Session,
    actor: Actor,
    *,
    run_id: UUID,
    method: CashAccount,
    paid_on: date | None = None,
) -> PayrollRun:
    run = lock_in_scope(session, actor, PayrollRun, run_id)
    check_run_state(run, PayrollState.APPROVED)
    period = get_open_period(session, actor)
    paid_on = paid_on or period.today
    period.check_date(paid_on, field="paidOn")
    if run.approved_on and paid_on < run.approved_on:
        raise PaidBeforeApprovalError(f"paidOn {paid_on} is before approval on {run.approved_on}")
    values = {"state": PayrollState.PAID, "paid_on": paid_on, "payment_method": method}
    update_record(session, actor, run, values, action="payroll_run.paid")
    payslips = load_payslips(session, actor, run)
    post_entries(session, actor, period, _build_payment_entries(run, payslips, method, paid_on))
    return run


def check_run_state(run: PayrollRun, *expected_states: PayrollState) -> None:
    if run.state not in expected_states:
        raise InvalidPayrollStateError(
            f"payroll run {run.month} is {run.state}; expected {' or '.join(expected_states)}"
        )


def _lock_all_employees(session: Session, actor: Actor) -> None:
    """Keep pay and attendance from changing between the calculation and the commit."""
    statement = select_in_scope(actor, Employee).order_by(Employee.id)
    session.scalars(lock_rows(statement, Employee)).all()


def _check_attendance_is_complete(session: Session, actor: Actor, work_month: WorkMonth) -> None:
    if missing_days := find_missing_attendance(session, actor, work_month):
        raise AttendanceIncompleteError(
            f"attendance is incomplete on {', '.join(map(str, missing_days))}"
        )


def _check_payslips(payslips: Sequence[Payslip], expected_net: Decimal | None) -> None:
    if not payslips:
        raise EmptyPayrollError("nobody was employed in the run's month")
    for payslip in payslips:
        if payslip.net < 0:
            message = f"net pay of employee {payslip.employee_id} is {payslip.net}"
            raise NegativeNetPayError(message, name=payslip.employee_name)
    total_net = sum_amounts(payslip.net for payslip in payslips)
    if expected_net not in (None, total_net):
        raise PayrollChangedError(f"total net is {total_net}; expectedNet is {expected_net}")


def _freeze_attendance(
    session: Session,
    actor: Actor,
    run: PayrollRun,
    work_month: WorkMonth,
    payslips: Sequence[Payslip],
) -> None:
    """Assign to `run` its month's marks and the marks that it carried from earlier months."""
    is_in_month = and_(build_scope_filter(actor, Attendance), Attendance.date.in_(work_month.days))
    is_carried = and_(
        build_carried_attendance_filter(actor, run.month),
        Attendance.employee_id.in_([payslip.employee_id for payslip in payslips]),
    )
    for condition in (is_in_month, is_carried):
        session.execute(update(Attendance).where(condition).values(payroll_run_id=run.id))


def _build_approval_entries(
    run: PayrollRun, payslips: Sequence[Payslip], expense_date: date
) -> list[NewEntry]:
    """Pay withheld for absence was never earned, so it is neither an expense nor payable."""
    entries = []
    for branch_id, branch_payslips in _group_by_branch(payslips).items():
        net = sum_amounts(payslip.net for payslip in branch_payslips)
        withheld = sum_amounts(payslip.other_deductions for payslip in branch_payslips)
        entries.append(
            NewEntry(
                branch_id=branch_id,
                event_date=expense_date,
                kind=EntryKind.PAYROLL_APPROVED,
                source_id=run.id,
                description=f"Payroll {format_month(run.month)}",
                debits={AccountKey.SALARIES: net + withheld},
                credits={AccountKey.NET_PAY_PAYABLE: net, AccountKey.DEDUCTIONS_PAYABLE: withheld},
            )
        )
    return entries


def _build_payment_entries(
    run: PayrollRun, payslips: Sequence[Payslip], method: CashAccount, paid_on: date
) -> list[NewEntry]:
    entries = []
    for branch_id, branch_payslips in _group_by_branch(payslips).items():
        net = sum_amounts(payslip.net for payslip in branch_payslips)
        entries.append(
            NewEntry(
                branch_id=branch_id,
                event_date=paid_on,
                kind=EntryKind.PAYROLL_PAID,
                source_id=run.id,
                description=f"Net pay {format_month(run.month)}",
                debits={AccountKey.NET_PAY_PAYABLE: net},
                credits={method.key: net},
            )
        )
    return entries


def _group_by_branch(payslips: Sequence[Payslip]) -> dict[UUID, list[Payslip]]:
    payslips_by_branch = defaultdict(list)
    for payslip in payslips:
        payslips_by_branch[payslip.branch_id].append(payslip)
    return payslips_by_branch
