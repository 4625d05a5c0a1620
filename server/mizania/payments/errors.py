from mizania.core.errors import ConflictError, InvalidInputError


class ReceiptNoRequiredError(InvalidInputError):
    code = "receipt_no_required"
    field = "receiptNo"


class InvalidPaymentStateError(ConflictError):
    code = "invalid_payment_state"


class CreditPaymentFixedError(ConflictError):
    code = "credit_payment_fixed"


class SameLoanError(InvalidInputError):
    code = "same_loan"
    field = "loanId"
