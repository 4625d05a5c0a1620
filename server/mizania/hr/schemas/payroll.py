from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.core.schemas import ApiModel, DateInput, Money
from mizania.hr.models import PayrollState
from mizania.hr.schemas.attendance import AttendanceCounts, CalendarDay
from mizania.hr.schemas.fields import Month
from mizania.ledger.models import CashAccount


class PayrollRunInput(ApiModel):
    month: Month


class PayrollApprovalInput(ApiModel):
    expected_net: Money | None = Field(
        default=None, description="The total that was reviewed. A different total is refused."
    )


class PayrollPaymentInput(ApiModel):
    method: CashAccount
    paid_on: DateInput | None = None


class PayComponent(StrEnum):
    BASIC_PAY = "basic_pay"
    ALLOWANCES = "allowances"
    ABSENCE_DEDUCTION = "absence_deduction"
    OTHER_DEDUCTIONS = "other_deductions"


class PayChange(ApiModel):
    component: PayComponent
    previous: Money
    current: Money


class PayslipFigures(ApiModel):
    run_id: UUID
    employee_id: UUID
    employee_name: str
    role: str
    monthly_basic_pay: Money
    working_days: int
    employed_days: int
    absent_days: float
    carried_absent_days: float
    basic_pay: Money
    allowances: Money
    gross: Money
    absence_deduction: Money
    other_deductions: Money
    deductions: Money
    net: Money


class PayslipDetail(PayslipFigures):
    net_change: Money | None = Field(description="Null without a payslip in the previous month")
    changes: list[PayChange]


class EmployeePayslip(ApiModel):
    run_id: UUID
    month: str
    state: PayrollState
    net: Money


class EmployeeReference(ApiModel):
    employee_id: UUID
    name: str


class MissingAttendance(ApiModel):
    date: date
    employees: list[EmployeeReference]


class PayrollRunSummary(ApiModel):
    id: UUID
    month: str
    state: PayrollState
    approved_on: date | None
    paid_on: date | None
    payment_method: CashAccount | None
    employee_count: int
    gross: Money
    deductions: Money
    net: Money


class PayrollRunDetail(PayrollRunSummary):
    net_change: Money | None = Field(description="Null without payslips in the previous month")
    payslips: list[PayslipDetail]
    can_approve: bool
    missing_attendance: list[MissingAttendance]
    negative_net_employees: list[EmployeeReference]
    departed_employees: list[EmployeeReference] = Field(
        description="On the previous month's run and not on this one"
    )
    omitted_employees: list[EmployeeReference] = Field(
        description="Employed in this month, but added after the run was approved"
    )


class HrOverview(ApiModel):
    today: CalendarDay
    employee_count: int
    counts: AttendanceCounts
    incomplete_days: list[date]
    current_run: PayrollRunSummary | None
    earlier_unpaid_runs: list[PayrollRunSummary]
