from mizania.core.errors import ConflictError, InvalidInputError


class AlreadyVoidedError(ConflictError):
    code = "already_voided"


class InactiveCategoryError(InvalidInputError):
    code = "inactive_category"
    field = "categoryId"


class ReceiptAlreadyAttachedError(ConflictError):
    code = "receipt_already_attached"


class SameAccountError(InvalidInputError):
    code = "same_account"
    field = "toAccount"


class UnbalancedEntryError(InvalidInputError):
    code = "unbalanced_entry"


class ControlledAccountError(InvalidInputError):
    code = "controlled_account"


class RepeatedAccountError(InvalidInputError):
    code = "repeated_account"


class InsufficientCapitalError(InvalidInputError):
    code = "insufficient_capital"
    field = "amount"


class CapitalAlreadyWithdrawnError(ConflictError):
    code = "capital_already_withdrawn"


class MonthNotEndedError(ConflictError):
    code = "month_not_ended"


class MonthAlreadyClosedError(ConflictError):
    code = "month_already_closed"


class NotNewestClosedMonthError(ConflictError):
    code = "not_newest_closed_month"
