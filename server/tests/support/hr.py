"""Builders for employees, attendance and payroll. September 2026 has 22 working days."""

from itertools import count

_sequence = count(1)


def build_employee_input(lender, **values):
    number = next(_sequence)
    return {
        "branchId": str(lender.branch.id),
        "name": f"Employee {number}",
        "nationalId": f"{20_000_000 + number}",
        "phone": "0712 345 678",
        "role": "Loan officer",
        "basicPay": "22000",
        "startDate": "2026-01-01",
    } | values


def create_employee(lender, **values):
    body = build_employee_input(lender, **values)
    return lender.hr.post("/employees", json=body).raise_for_status().json()


def update_employee(lender, employee, **values):
    return lender.hr.put(f"/employees/{employee['id']}", json=employee | values)


def mark_day(lender, employee, day, status):
    marks = [{"employeeId": employee["id"], "status": status}]
    return lender.hr.put(f"/attendance/{day}", json={"marks": marks})


def create_run(lender, month="2026-09"):
    return lender.hr.post("/payroll-runs", json={"month": month}).raise_for_status().json()


def get_run(lender, run):
    return lender.hr.get(f"/payroll-runs/{run['id']}").raise_for_status().json()


def mark_missing_as_present(lender, run):
    for missing in get_run(lender, run)["missingAttendance"]:
        marks = [{**employee, "status": "present"} for employee in missing["employees"]]
        lender.hr.put(f"/attendance/{missing['date']}", json={"marks": marks}).raise_for_status()


def approve_run(lender, run, **body):
    return lender.hr.post(f"/payroll-runs/{run['id']}/approve", json=body)


def create_approved_run(lender, month="2026-09"):
    run = create_run(lender, month)
    mark_missing_as_present(lender, run)
    return approve_run(lender, run).raise_for_status().json()


def pay_run(lender, run, **body):
    return lender.hr.post(f"/payroll-runs/{run['id']}/pay", json={"method": "bank"} | body)
