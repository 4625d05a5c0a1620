from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mizania.core.schemas import ApiModel
from mizania.hr.calculation import AttendanceStatus
from mizania.hr.work_calendar import DayKind


class WorkingWeek(ApiModel):
    working_weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(
        min_length=1, max_length=7, description="ISO weekday numbers: Monday is 1"
    )


class PublicHoliday(ApiModel):
    date: date
    name: str


class AttendanceMark(ApiModel):
    employee_id: UUID
    status: AttendanceStatus


class AttendanceInput(ApiModel):
    marks: list[AttendanceMark] = Field(min_length=1, max_length=5000)


class AttendanceCounts(ApiModel):
    present: int = 0
    absent: int = 0
    leave: int = 0
    half_day: int = 0
    unmarked: int = 0


class CalendarDay(ApiModel):
    date: date
    kind: DayKind
    holiday_name: str | None


class AttendanceRow(ApiModel):
    employee_id: UUID
    name: str
    role: str
    branch_name: str
    status: AttendanceStatus | None
    locked: bool = Field(description="An approved payroll run has taken this mark into account")


class AttendanceSheet(CalendarDay):
    rows: list[AttendanceRow]


class AttendanceDay(CalendarDay):
    missing_count: int = Field(description="Unmarked employees; 0 for today and later days")


class AttendanceMonth(ApiModel):
    month: str
    days: list[AttendanceDay]


class EmployeeDay(CalendarDay):
    status: AttendanceStatus | None
    employed: bool
    missing: bool


class EmployeeMonth(ApiModel):
    month: str
    days: list[EmployeeDay]
    counts: AttendanceCounts
