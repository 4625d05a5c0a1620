from tests.access.rules import ADMIN, HR, Sample, Scope, protected_route
from tests.support.hr import build_employee_input, create_approved_run, create_employee, create_run

ROLES = [ADMIN, HR]
MONTH = "2026-02"
TODAY = "2026-02-10"


def create_payslip(lender):
    """Return the path parameters of a payslip in an approved run."""
    employee = create_employee(lender, startDate=TODAY)
    return {"run_id": create_approved_run(lender, MONTH)["id"], "employee_id": employee["id"]}


@protected_route("GET /employees", roles=ROLES, scope=Scope.INSTITUTION)
def list_employees(lender, user):
    return Sample(marker=create_employee(lender)["id"])


@protected_route("POST /employees", roles=ROLES, scope=Scope.INSTITUTION)
def add_employee(lender, user):
    return Sample(json=build_employee_input(lender))


@protected_route("GET /employees/{employee_id}", roles=ROLES, scope=Scope.INSTITUTION)
def get_employee(lender, user):
    return Sample(path={"employee_id": create_employee(lender)["id"]})


@protected_route("PUT /employees/{employee_id}", roles=ROLES, scope=Scope.INSTITUTION)
def update_employee(lender, user):
    employee = create_employee(lender)
    return Sample(path={"employee_id": employee["id"]}, json=employee)


@protected_route("GET /employees/{employee_id}/attendance", roles=ROLES, scope=Scope.INSTITUTION)
def get_employee_attendance(lender, user):
    return Sample(path={"employee_id": create_employee(lender)["id"]}, params={"month": MONTH})


@protected_route("GET /employees/{employee_id}/payslips", roles=ROLES, scope=Scope.INSTITUTION)
def list_employee_payslips(lender, user):
    return Sample(path={"employee_id": create_employee(lender)["id"]})


@protected_route("GET /attendance", roles=ROLES, scope=Scope.INSTITUTION)
def get_attendance_month(lender, user):
    create_employee(lender)
    return Sample(params={"month": MONTH}, marker='"missingCount":1')


@protected_route("GET /attendance/{day}", roles=ROLES, scope=Scope.INSTITUTION)
def get_attendance_sheet(lender, user):
    return Sample(path={"day": TODAY}, marker=create_employee(lender)["id"])


@protected_route("PUT /attendance/{day}", roles=ROLES, scope=Scope.INSTITUTION)
def mark_attendance(lender, user):
    marks = [{"employeeId": create_employee(lender)["id"], "status": "present"}]
    return Sample(path={"day": TODAY}, json={"marks": marks})


@protected_route("GET /public-holidays", roles=ROLES, scope=Scope.CALLER)
def list_public_holidays(lender, user):
    return Sample()


@protected_route("GET /settings/working-week", roles=ROLES, scope=Scope.CALLER)
def get_working_week(lender, user):
    return Sample()


@protected_route("PUT /settings/working-week", roles=[ADMIN], scope=Scope.CALLER)
def set_working_week(lender, user):
    return Sample(json={"workingWeekdays": [1, 2, 3]})


@protected_route("GET /hr/overview", roles=ROLES, scope=Scope.INSTITUTION)
def get_hr_overview(lender, user):
    return Sample(marker=create_run(lender, MONTH)["id"])


@protected_route("GET /payroll-runs", roles=ROLES, scope=Scope.INSTITUTION)
def list_payroll_runs(lender, user):
    return Sample(marker=create_run(lender, MONTH)["id"])


@protected_route("POST /payroll-runs", roles=ROLES, scope=Scope.CALLER)
def create_payroll_run(lender, user):
    return Sample(json={"month": MONTH})


@protected_route("GET /payroll-runs/{run_id}", roles=ROLES, scope=Scope.INSTITUTION)
def get_payroll_run(lender, user):
    return Sample(path={"run_id": create_run(lender, MONTH)["id"]})


@protected_route("DELETE /payroll-runs/{run_id}", roles=ROLES, scope=Scope.INSTITUTION)
def delete_payroll_run(lender, user):
    return Sample(path={"run_id": create_run(lender, MONTH)["id"]})


@protected_route("POST /payroll-runs/{run_id}/approve", roles=ROLES, scope=Scope.INSTITUTION)
def approve_payroll_run(lender, user):
    create_employee(lender, startDate=TODAY)
    return Sample(path={"run_id": create_run(lender, MONTH)["id"]}, json={})


@protected_route("POST /payroll-runs/{run_id}/pay", roles=ROLES, scope=Scope.INSTITUTION)
def pay_payroll_run(lender, user):
    return Sample(path=create_payslip(lender), json={"method": "bank"})


@protected_route("GET /payroll-runs/{run_id}/payment-list", roles=ROLES, scope=Scope.INSTITUTION)
def export_payment_list(lender, user):
    return Sample(path=create_payslip(lender))


@protected_route(
    "GET /payroll-runs/{run_id}/payslips/{employee_id}", roles=ROLES, scope=Scope.INSTITUTION
)
def export_payslip(lender, user):
    return Sample(path=create_payslip(lender))
