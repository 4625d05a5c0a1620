from tests.support.hr import create_employee, mark_day


def get_statuses(lender, day):
    return [row["status"] for row in lender.hr.get(f"/attendance/{day}").json()["rows"]]


def set_working_week(user, weekdays):
    return user.put("/settings/working-week", json={"workingWeekdays": weekdays})


def test_second_mark_replaces_the_first(lender):
    employee = create_employee(lender)
    mark_day(lender, employee, "2026-09-03", "present")

    mark_day(lender, employee, "2026-09-03", "half_day")

    assert get_statuses(lender, "2026-09-03") == ["half_day"]


def test_future_day_is_refused(lender):
    response = mark_day(lender, create_employee(lender), "2026-09-04", "present")

    assert response.json()["code"] == "future_date"


def test_today_starts_at_local_midnight(lender, clock):
    clock.move_to("2026-09-04", "00:30")

    assert mark_day(lender, create_employee(lender), "2026-09-04", "present").status_code == 200


def test_weekend_is_refused(lender):
    response = mark_day(lender, create_employee(lender), "2026-08-29", "absent")

    assert response.json()["code"] == "not_working_day"


def test_public_holiday_is_refused(lender):
    response = mark_day(lender, create_employee(lender), "2026-06-01", "absent")

    assert response.json()["code"] == "not_working_day"


def test_sheet_names_the_public_holiday(lender):
    sheet = lender.hr.get("/attendance/2026-06-01").json()

    assert (sheet["kind"], sheet["holidayName"]) == ("holiday", "Madaraka Day")


def test_day_before_the_start_date_is_refused(lender):
    employee = create_employee(lender, startDate="2026-09-03")

    assert mark_day(lender, employee, "2026-09-02", "present").json()["code"] == "not_employed"


def test_employee_of_another_institution_refuses_the_whole_sheet(lender, other_lender):
    employees = [create_employee(lender), create_employee(other_lender)]
    marks = [{"employeeId": employee["id"], "status": "present"} for employee in employees]

    response = lender.hr.put("/attendance/2026-09-03", json={"marks": marks})

    assert (response.status_code, get_statuses(lender, "2026-09-03")) == (404, [None])


def test_sheet_lists_only_those_employed_on_the_day(lender):
    create_employee(lender, name="Current")
    create_employee(lender, endDate="2026-09-01")
    create_employee(lender, startDate="2026-09-03")

    rows = lender.hr.get("/attendance/2026-09-02").json()["rows"]

    assert [row["name"] for row in rows] == ["Current"]


def test_month_counts_unmarked_employees_on_past_days_only(lender):
    create_employee(lender)
    mark_day(lender, create_employee(lender), "2026-09-01", "present")

    days = lender.hr.get("/attendance", params={"month": "2026-09"}).json()["days"]

    assert [day["missingCount"] for day in days[:4]] == [1, 2, 0, 0]


def test_employee_month_counts_each_status(lender):
    employee = create_employee(lender)
    mark_day(lender, employee, "2026-09-01", "half_day")
    mark_day(lender, employee, "2026-09-03", "leave")

    month = lender.hr.get(f"/employees/{employee['id']}/attendance?month=2026-09").json()

    assert month["counts"] == {"present": 0, "absent": 0, "leave": 1, "halfDay": 1, "unmarked": 1}


def test_working_week_defaults_to_monday_to_friday(lender):
    assert lender.hr.get("/settings/working-week").json() == {"workingWeekdays": [1, 2, 3, 4, 5]}


def test_saturday_can_be_marked_in_a_six_day_week(lender):
    set_working_week(lender.admin, [1, 2, 3, 4, 5, 6])

    assert mark_day(lender, create_employee(lender), "2026-08-29", "present").status_code == 200


def test_working_week_is_stored_sorted_and_without_repeats(lender):
    set_working_week(lender.admin, [1])

    assert set_working_week(lender.admin, [6, 2, 2]).json() == {"workingWeekdays": [2, 6]}


def test_empty_working_week_is_refused(lender):
    assert set_working_week(lender.admin, []).status_code == 422


def test_only_an_administrator_changes_the_working_week(lender):
    assert set_working_week(lender.hr, [1]).status_code == 403


def test_public_holidays_are_those_of_the_country_this_year(lender):
    holidays = lender.hr.get("/public-holidays").json()

    assert {"date": "2026-10-20", "name": "Mashujaa Day"} in holidays
