"""One employee's pay for one month, as pure functions."""

from collections.abc import Container, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from fractions import Fraction

from mizania.core.money import ZERO, round_to_unit, sum_amounts
from mizania.hr.work_calendar import WorkMonth


class AttendanceStatus(StrEnum):
    PRESENT = "present"
    ABSENT = "absent"
    LEAVE = "leave"
    HALF_DAY = "half_day"


ABSENT_DAYS_BY_STATUS = {
    AttendanceStatus.ABSENT: Decimal(1),
    AttendanceStatus.HALF_DAY: Decimal("0.5"),
}


@dataclass(frozen=True, slots=True)
class Employment:
    """Monthly amounts, and the first and last day on which they are earned."""

    basic_pay: Decimal
    allowances: Decimal
    deductions: Decimal
    start_date: date
    end_date: date | None

    def includes(self, day: date) -> bool:
        return self.start_date <= day <= (self.end_date or date.max)


@dataclass(frozen=True, slots=True)
class Absence:
    """Unpaid days, with the basic pay and the working days of the month in which they fell."""

    days: Decimal
    monthly_basic_pay: Decimal
    working_days: int


@dataclass(frozen=True, slots=True)
class Pay:
    monthly_basic_pay: Decimal
    working_days: int
    employed_days: int
    absent_days: Decimal
    carried_absent_days: Decimal
    basic_pay: Decimal
    allowances: Decimal
    gross: Decimal
    absence_deduction: Decimal
    other_deductions: Decimal
    deductions: Decimal
    net: Decimal


def compute_pay(
    employment: Employment,
    work_month: WorkMonth,
    statuses: Mapping[date, AttendanceStatus],
    carried_absences: Sequence[Absence] = (),
) -> Pay:
    """A day missing from `statuses` counts as present.

    `carried_absences` were marked in earlier months after those months' runs were approved.
    """
    working_days = len(work_month.working_days)
    employed_days = sum(employment.includes(day) for day in work_month.working_days)
    absent_days = sum_amounts(
        ABSENT_DAYS_BY_STATUS.get(statuses[day], ZERO)
        for day in work_month.attendance_days
        if day in statuses and employment.includes(day)
    )
    absence = Absence(absent_days, employment.basic_pay, working_days)
    absence_deduction = _compute_absence_deduction([absence, *carried_absences])
    basic_pay = _prorate_amount(employment.basic_pay, employed_days, working_days)
    allowances = _prorate_amount(employment.allowances, employed_days, working_days)
    gross = basic_pay + allowances
    deductions = absence_deduction + employment.deductions
    return Pay(
        monthly_basic_pay=employment.basic_pay,
        working_days=working_days,
        employed_days=employed_days,
        absent_days=absent_days,
        carried_absent_days=sum_amounts(carried.days for carried in carried_absences),
        basic_pay=basic_pay,
        allowances=allowances,
        gross=gross,
        absence_deduction=absence_deduction,
        other_deductions=employment.deductions,
        deductions=deductions,
        net=gross - deductions,
    )


def list_missing_days(
    employment: Employment, work_month: WorkMonth, marked_days: Container[date], today: date
) -> list[date]:
    """Return the days before `today` that need attendance and have none."""
    return [
        day
        for day in work_month.attendance_days
        if day < today and day not in marked_days and employment.includes(day)
    ]


def _prorate_amount(monthly_amount: Decimal, employed_days: int, working_days: int) -> Decimal:
    if employed_days == working_days:
        return monthly_amount
    return round_to_unit(monthly_amount * employed_days / working_days)


def _compute_absence_deduction(absences: Sequence[Absence]) -> Decimal:
    """Add exact fractions, so that the total is rounded only once."""
    total = sum(
        Fraction(absence.days * absence.monthly_basic_pay) / absence.working_days
        for absence in absences
    )
    return round_to_unit(Decimal(total.numerator) / total.denominator)
