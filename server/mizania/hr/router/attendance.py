from mizania.auth.dependencies import Administrator, HrOfficer
from mizania.core.routing import DatabaseSession, create_router
from mizania.core.schemas import DateInput
from mizania.hr import attendance, marking, settings
from mizania.hr.schemas.attendance import (
    AttendanceInput,
    AttendanceMonth,
    AttendanceSheet,
    PublicHoliday,
    WorkingWeek,
)
from mizania.hr.schemas.fields import Month

router = create_router("attendance")


@router.get("/attendance")
def get_attendance_month(
    session: DatabaseSession, actor: HrOfficer, month: Month
) -> AttendanceMonth:
    return attendance.get_attendance_month(session, actor, month=month)


@router.get("/attendance/{day}")
def get_attendance_sheet(
    session: DatabaseSession, actor: HrOfficer, day: DateInput
) -> AttendanceSheet:
    return attendance.get_attendance_sheet(session, actor, day=day)


@router.put("/attendance/{day}")
def mark_attendance(
    session: DatabaseSession, actor: HrOfficer, day: DateInput, body: AttendanceInput
) -> AttendanceSheet:
    marking.mark_attendance(session, actor, day=day, marks=body.marks)
    return attendance.get_attendance_sheet(session, actor, day=day)


@router.get("/public-holidays")
def list_public_holidays(session: DatabaseSession, actor: HrOfficer) -> list[PublicHoliday]:
    return settings.list_public_holidays(session, actor)


@router.get("/settings/working-week")
def get_working_week(session: DatabaseSession, actor: HrOfficer) -> WorkingWeek:
    return WorkingWeek(working_weekdays=settings.get_working_weekdays(session, actor))


@router.put("/settings/working-week")
def set_working_week(
    session: DatabaseSession, actor: Administrator, body: WorkingWeek
) -> WorkingWeek:
    weekdays = settings.set_working_weekdays(session, actor, weekdays=body.working_weekdays)
    return WorkingWeek(working_weekdays=weekdays)
