from mizania.core.errors import ConflictError, ForbiddenError, InvalidInputError


class AmountOutOfRangeError(InvalidInputError):
    code = "amount_out_of_range"
    field = "principal"


class TermOutOfRangeError(InvalidInputError):
    code = "term_out_of_range"
    field = "termCount"


class UnevenScheduleError(InvalidInputError):
    code = "uneven_schedule"
    field = "termCount"


class FeeExceedsPrincipalError(InvalidInputError):
    code = "fee_exceeds_principal"
    field = "principal"


class CreditLimitExceededError(InvalidInputError):
    code = "credit_limit_exceeded"
    field = "principal"


class ProductInactiveError(InvalidInputError):
    code = "product_inactive"
    field = "productId"


class ClientCannotBorrowError(ConflictError):
    code = "client_cannot_borrow"


class InvalidLoanStateError(ConflictError):
    code = "invalid_loan_state"


class SelfApprovalError(ForbiddenError):
    code = "self_approval"


class PaymentBeforeDisbursementError(InvalidInputError):
    code = "payment_before_disbursement"
    field = "paidAt"


class PaymentBeforeCutoverError(InvalidInputError):
    code = "payment_before_cutover"
    field = "paidAt"


class DuplicateReceiptError(ConflictError):
    code = "duplicate_receipt"
    field = "receiptNo"


class WaiverExceedsPenaltyError(InvalidInputError):
    code = "waiver_exceeds_penalty"
    field = "amount"


class AmountExceedsCreditError(InvalidInputError):
    code = "amount_exceeds_credit"
    field = "amount"


class InvalidCreditTargetError(InvalidInputError):
    code = "invalid_credit_target"
    field = "targetLoanId"


class DisbursementTooOldError(InvalidInputError):
    code = "disbursement_too_old"
    field = "disbursedOn"
