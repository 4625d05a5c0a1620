"""Eight employees, three paid months and a draft for the current month."""

from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

import time_machine
from dateutil.relativedelta import relativedelta

from dev.demo.context import DemoContext
from dev.demo.institution import STAFF_NAMES
from mizania.core.actor import Role
from mizania.core.clock import get_start_of_day
from mizania.hr.attendance import get_attendance_sheet
from mizania.hr.calculation import AttendanceStatus
from mizania.hr.employees import create_employee
from mizania.hr.marking import mark_attendance
from mizania.hr.payroll import approve_run, create_run, pay_run
from mizania.hr.schemas.attendance import AttendanceMark
from mizania.hr.schemas.employees import EmployeeInput
from mizania.hr.settings import load_work_month
from mizania.hr.work_calendar import get_month
from mizania.ledger.models import CashAccount

PAID_MONTH_COUNT = 3


class DemoEmployee(NamedTuple):
    name: str
    role: str
    branch_index: int
    basic_pay: int
    allowances: int
    deductions: int
    is_new_hire: bool = False


_EMPLOYEES = [
    DemoEmployee(STAFF_NAMES[Role.MANAGER], "Manager", 0, 26_000, 2_000, 2_950),
    DemoEmployee(STAFF_NAMES[Role.ACCOUNTANT], "Accountant", 0, 20_000, 1_000, 2_150),
    DemoEmployee(STAFF_NAMES[Role.HR], "HR officer", 0, 17_000, 500, 1_790),
    DemoEmployee(STAFF_NAMES[Role.OFFICER], "Loan officer", 0, 16_000, 2_000, 1_850),
    DemoEmployee("Halima Abdi", "Loan officer", 1, 16_000, 2_000, 1_850),
    DemoEmployee("Kevin Kiprono", "Loan officer", 2, 15_500, 2_000, 1_790),
    DemoEmployee("Esther Njoki", "Cashier, part time", 1, 9_000, 0, 930),
    DemoEmployee("Samuel Wekesa", "Rider, part time", 2, 8_000, 1_000, 930, is_new_hire=True),
]

_STATUS_WEIGHTS = {
    AttendanceStatus.PRESENT: 93,
    AttendanceStatus.LEAVE: 3,
    AttendanceStatus.ABSENT: 2,
    AttendanceStatus.HALF_DAY: 2,
}


def seed_hr(demo: DemoContext) -> None:
    actor = demo.actors[Role.HR]
    _create_employees(demo)
    for months_ago in range(PAID_MONTH_COUNT, 0, -1):
        _pay_month(demo, get_month(demo.today - relativedelta(months=months_ago)))
    month = get_month(demo.today)
    for day in load_work_month(demo.session, actor, month).attendance_days:
        if day < demo.today:
            _mark_day(demo, day)
    create_run(demo.session, actor, month=month)


def _create_employees(demo: DemoContext) -> None:
    hired_on = demo.today - relativedelta(months=1, day=10)
    for employee in _EMPLOYEES:
        values = EmployeeInput(
            branch_id=demo.branches[employee.branch_index].id,
            name=employee.name,
            national_id=str(demo.random.randrange(24_000_000, 39_000_000)),
            phone=f"07{demo.random.randrange(10_000_000, 29_000_000)}",
            role=employee.role,
            basic_pay=Decimal(employee.basic_pay),
            allowances=Decimal(employee.allowances),
            deductions=Decimal(employee.deductions),
            start_date=hired_on if employee.is_new_hire else demo.opened_on,
        )
        create_employee(demo.session, demo.actors[Role.HR], values=values)


def _pay_month(demo: DemoContext, month: str) -> None:
    actor = demo.actors[Role.HR]
    days = load_work_month(demo.session, actor, month).attendance_days
    with time_machine.travel(get_start_of_day(days[-1], actor.timezone) + timedelta(hours=15)):
        for day in days:
            _mark_day(demo, day)
        run = create_run(demo.session, actor, month=month)
        approve_run(demo.session, actor, run_id=run.id)
        pay_run(demo.session, actor, run_id=run.id, method=CashAccount.BANK)


def _mark_day(demo: DemoContext, day: date) -> None:
    actor = demo.actors[Role.HR]
    rows = get_attendance_sheet(demo.session, actor, day=day).rows
    statuses = demo.random.choices(
        list(_STATUS_WEIGHTS), list(_STATUS_WEIGHTS.values()), k=len(rows)
    )
    marks = [
        AttendanceMark(employee_id=row.employee_id, status=status)
        for row, status in zip(rows, statuses, strict=True)
    ]
    mark_attendance(demo.session, actor, day=day, marks=marks)
