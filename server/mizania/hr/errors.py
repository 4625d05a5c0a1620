from mizania.core.errors import ConflictError, InvalidInputError


class DuplicateEmployeeError(ConflictError):
    code = "duplicate_employee"
    field = "nationalId"


class EndBeforeStartError(InvalidInputError):
    code = "end_before_start"
    field = "endDate"


class NotWorkingDayError(InvalidInputError):
    code = "not_working_day"


class NotEmployedError(InvalidInputError):
    code = "not_employed"


class AttendanceLockedError(ConflictError):
    code = "attendance_locked"


class FutureMonthError(InvalidInputError):
    code = "future_month"
    field = "month"


class DuplicatePayrollRunError(ConflictError):
    code = "duplicate_payroll_run"
    field = "month"


class InvalidPayrollStateError(ConflictError):
    code = "invalid_payroll_state"


class EmptyPayrollError(ConflictError):
    code = "empty_payroll"


class AttendanceIncompleteError(ConflictError):
    code = "attendance_incomplete"


class NegativeNetPayError(ConflictError):
    code = "negative_net_pay"


class PayrollChangedError(ConflictError):
    code = "payroll_changed"


class PaidBeforeApprovalError(InvalidInputError):
    code = "paid_before_approval"
    field = "paidOn"
