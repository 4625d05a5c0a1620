from dataclasses import replace
from datetime import date
from decimal import Decimal

from mizania.hr.calculation import (
    Absence,
    AttendanceStatus,
    Employment,
    compute_pay,
    list_missing_days,
)
from mizania.hr.work_calendar import DEFAULT_WORKING_WEEKDAYS, WorkMonth

SEPTEMBER = WorkMonth("2026-09", DEFAULT_WORKING_WEEKDAYS, "KE")
OCTOBER = WorkMonth("2026-10", DEFAULT_WORKING_WEEKDAYS, "KE")
MASHUJAA_DAY = date(2026, 10, 20)
EMPLOYMENT = Employment(
    basic_pay=Decimal(22_000),
    allowances=Decimal(0),
    deductions=Decimal(0),
    start_date=date(2026, 1, 1),
    end_date=None,
)


def build_statuses(*statuses):
    """Assign `statuses` to the first working days of September."""
    return dict(zip(SEPTEMBER.working_days, map(AttendanceStatus, statuses), strict=False))


def test_two_absences_in_22_working_days_deduct_2000():
    pay = compute_pay(EMPLOYMENT, SEPTEMBER, build_statuses("absent", "absent"))

    assert (pay.working_days, pay.net) == (22, 20_000)


def test_half_day_is_half_an_absence():
    pay = compute_pay(EMPLOYMENT, SEPTEMBER, build_statuses("absent", "absent", "half_day"))

    assert pay.net == 19_500


def test_leave_is_paid():
    assert compute_pay(EMPLOYMENT, SEPTEMBER, build_statuses("leave")).net == 22_000


def test_allowances_are_added_and_deductions_subtracted():
    employment = replace(EMPLOYMENT, allowances=Decimal(3_000), deductions=Decimal("1250.50"))

    pay = compute_pay(employment, SEPTEMBER, build_statuses("absent"))

    assert (pay.gross, pay.deductions, pay.net) == (25_000, Decimal("2250.50"), Decimal("22749.50"))


def test_absence_deduction_is_rounded_once():
    employment = replace(EMPLOYMENT, basic_pay=Decimal(10_000))  # 454.55 a day

    pay = compute_pay(employment, SEPTEMBER, build_statuses("absent", "absent", "absent"))

    assert pay.absence_deduction == 1_364


def test_absence_deduction_rounds_half_up():
    employment = replace(EMPLOYMENT, basic_pay=Decimal(22_011))  # 1,000.50 a day

    assert compute_pay(employment, SEPTEMBER, build_statuses("absent")).absence_deduction == 1_001


def test_carried_absence_is_rounded_together_with_the_current_one():
    employment = replace(EMPLOYMENT, basic_pay=Decimal(10_000))
    carried = Absence(days=Decimal(1), monthly_basic_pay=Decimal(10_000), working_days=22)

    pay = compute_pay(employment, SEPTEMBER, build_statuses("absent"), [carried])

    assert pay.absence_deduction == 909


def test_start_date_prorates_basic_pay_and_allowances_but_not_deductions():
    employment = replace(
        EMPLOYMENT, start_date=date(2026, 9, 16), allowances=Decimal(4_400), deductions=Decimal(500)
    )

    pay = compute_pay(employment, SEPTEMBER, {})

    assert (pay.basic_pay, pay.allowances, pay.other_deductions) == (11_000, 2_200, 500)


def test_end_date_is_the_last_paid_day():
    employment = replace(EMPLOYMENT, end_date=date(2026, 9, 4))

    assert compute_pay(employment, SEPTEMBER, {}).net == 4_000


def test_absence_after_the_end_date_is_not_deducted():
    employment = replace(EMPLOYMENT, end_date=date(2026, 9, 1))

    assert compute_pay(employment, SEPTEMBER, build_statuses("present", "absent")).net == 1_000


def test_full_month_keeps_the_cents_of_basic_pay():
    employment = replace(EMPLOYMENT, basic_pay=Decimal("22000.75"))

    assert compute_pay(employment, SEPTEMBER, {}).net == Decimal("22000.75")


def test_six_day_week_lowers_the_daily_rate():
    six_day_month = WorkMonth("2026-09", range(1, 7), "KE")

    pay = compute_pay(EMPLOYMENT, six_day_month, build_statuses("absent"))

    assert (pay.working_days, pay.absence_deduction) == (26, 846)


def test_public_holiday_is_a_paid_working_day():
    employment = replace(EMPLOYMENT, start_date=MASHUJAA_DAY, end_date=MASHUJAA_DAY)

    assert compute_pay(employment, OCTOBER, {}).net == 1_000


def test_public_holiday_needs_no_attendance():
    employment = replace(EMPLOYMENT, start_date=date(2026, 10, 19))

    missing_days = list_missing_days(employment, OCTOBER, (), today=date(2026, 10, 22))

    assert missing_days == [date(2026, 10, 19), date(2026, 10, 21)]


def test_country_without_holiday_data_has_no_holidays():
    work_month = WorkMonth("2026-12", DEFAULT_WORKING_WEEKDAYS, "ZZ")

    assert work_month.attendance_days == work_month.working_days
