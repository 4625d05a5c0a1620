from mizania.core.errors import ConflictError, InvalidInputError


class HeldReceiptResolvedError(ConflictError):
    code = "held_receipt_resolved"


class ReceiptUnreadableError(InvalidInputError):
    code = "receipt_unreadable"
