from mizania.core.errors import ConflictError, InvalidInputError


class PastPromiseDateError(InvalidInputError):
    code = "past_promise_date"
    field = "promiseDate"


class MissingPromiseDateError(InvalidInputError):
    code = "missing_promise_date"
    field = "promiseDate"


class NoOpenLoanError(InvalidInputError):
    code = "sms_no_open_loan"
    field = "body"


class NoRecipientsError(ConflictError):
    code = "sms_no_recipients"


class RecipientCountChangedError(ConflictError):
    code = "sms_recipient_count_changed"
