from mizania.core.errors import ConflictError, InvalidInputError


class SmsNotConfiguredError(ConflictError):
    code = "sms_not_configured"


class SmsClientBlacklistedError(ConflictError):
    code = "sms_client_blacklisted"


class SmsInvalidNumberError(ConflictError):
    code = "sms_invalid_number"


class SmsNotResendableError(ConflictError):
    code = "sms_not_resendable"


class AutomaticTemplateError(ConflictError):
    code = "automatic_template"


class UnknownPlaceholderError(InvalidInputError):
    code = "unknown_placeholder"
    field = "body"
