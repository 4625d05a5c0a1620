from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import HrOfficer
from mizania.core.routing import DatabaseSession, create_router
from mizania.hr import attendance, employees, review
from mizania.hr.schemas.attendance import EmployeeMonth
from mizania.hr.schemas.employees import EmployeeDetail, EmployeeInput, EmployeePage, EmployeeQuery
from mizania.hr.schemas.fields import Month
from mizania.hr.schemas.payroll import EmployeePayslip

router = create_router("employees")


@router.get("/employees")
def list_employees(
    session: DatabaseSession, actor: HrOfficer, query: Annotated[EmployeeQuery, Query()]
) -> EmployeePage:
    return employees.list_employees(session, actor, query=query)


@router.post("/employees", status_code=201)
def create_employee(
    session: DatabaseSession, actor: HrOfficer, body: EmployeeInput
) -> EmployeeDetail:
    return employees.create_employee(session, actor, values=body)


@router.get("/employees/{employee_id}")
def get_employee(session: DatabaseSession, actor: HrOfficer, employee_id: UUID) -> EmployeeDetail:
    return employees.get_employee(session, actor, employee_id=employee_id)


@router.put("/employees/{employee_id}")
def update_employee(
    session: DatabaseSession, actor: HrOfficer, employee_id: UUID, body: EmployeeInput
) -> EmployeeDetail:
    return employees.update_employee(session, actor, employee_id=employee_id, values=body)


@router.get("/employees/{employee_id}/attendance")
def get_employee_attendance(
    session: DatabaseSession, actor: HrOfficer, employee_id: UUID, month: Month
) -> EmployeeMonth:
    return attendance.get_employee_month(session, actor, employee_id=employee_id, month=month)


@router.get("/employees/{employee_id}/payslips")
def list_employee_payslips(
    session: DatabaseSession, actor: HrOfficer, employee_id: UUID
) -> list[EmployeePayslip]:
    return review.list_employee_payslips(session, actor, employee_id=employee_id)
