from fastapi import APIRouter

from mizania.hr.router import attendance, employees, payroll

router = APIRouter()
router.include_router(employees.router)
router.include_router(attendance.router)
router.include_router(payroll.router)
