import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Numeric, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.core.models import BranchRecord, InstitutionRecord, UserId
from mizania.hr.calculation import AttendanceStatus
from mizania.institutions.models import Branch
from mizania.ledger.models import CashAccount


class PayrollState(StrEnum):
    DRAFT = "draft"
    APPROVED = "approved"
    PAID = "paid"


class PayrollSettings(InstitutionRecord):
    """Exists once an institution has changed the default working week."""

    __tablename__ = "payroll_settings"
    __table_args__ = (UniqueConstraint("institution_id"),)

    # ISO weekday numbers: Monday is 1.
    working_weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))


class Employee(BranchRecord):
    __tablename__ = "employees"
    __table_args__ = (
        UniqueConstraint("institution_id", "national_id"),
        Index(None, "institution_id", "name", "id"),
    )

    name: Mapped[str]
    national_id: Mapped[str]
    phone: Mapped[str]
    # The job title, which is unrelated to a staff user's role.
    role: Mapped[str]
    basic_pay: Mapped[Decimal]
    allowances: Mapped[Decimal]
    deductions: Mapped[Decimal]
    start_date: Mapped[datetime.date]
    # The last day of employment.
    end_date: Mapped[datetime.date | None]

    branch: Mapped[Branch] = relationship(lazy="joined", innerjoin=True, viewonly=True)


class Attendance(InstitutionRecord):
    __tablename__ = "attendance"
    __table_args__ = (
        UniqueConstraint("employee_id", "date"),
        Index(None, "institution_id", "date"),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    date: Mapped[datetime.date]
    status: Mapped[AttendanceStatus]
    # The approved run that took this row into account. Once it is set, the row is read-only.
    payroll_run_id: Mapped[UUID | None] = mapped_column(ForeignKey("payroll_runs.id"), index=True)


class PayrollRun(InstitutionRecord):
    __tablename__ = "payroll_runs"
    __table_args__ = (UniqueConstraint("institution_id", "month"),)

    # YYYY-MM
    month: Mapped[str]
    state: Mapped[PayrollState] = mapped_column(default=PayrollState.DRAFT)
    approved_by: Mapped[UserId | None]
    approved_on: Mapped[datetime.date | None]
    paid_on: Mapped[datetime.date | None]
    payment_method: Mapped[CashAccount | None]


class Payslip(BranchRecord):
    """Stored on approval. A draft run's payslips are computed on every read."""

    __tablename__ = "payslips"
    __table_args__ = (UniqueConstraint("run_id", "employee_id"),)

    run_id: Mapped[UUID] = mapped_column(ForeignKey("payroll_runs.id"))
    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), index=True)
    employee_name: Mapped[str]
    national_id: Mapped[str]
    phone: Mapped[str]
    role: Mapped[str]
    # The remaining columns are the fields of `calculation.Pay`.
    monthly_basic_pay: Mapped[Decimal]
    working_days: Mapped[int]
    employed_days: Mapped[int]
    absent_days: Mapped[Decimal] = mapped_column(Numeric(5, 1))
    carried_absent_days: Mapped[Decimal] = mapped_column(Numeric(5, 1))
    basic_pay: Mapped[Decimal]
    allowances: Mapped[Decimal]
    gross: Mapped[Decimal]
    absence_deduction: Mapped[Decimal]
    other_deductions: Mapped[Decimal]
    deductions: Mapped[Decimal]
    net: Mapped[Decimal]
