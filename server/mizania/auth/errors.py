from mizania.core.errors import ConflictError, InvalidInputError, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"


class WrongPasswordError(InvalidInputError):
    code = "wrong_password"
    field = "currentPassword"


class InvalidResetCodeError(InvalidInputError):
    code = "invalid_reset_code"
    field = "code"


class EmailTakenError(ConflictError):
    code = "email_taken"
    field = "email"


class BranchRequiredError(InvalidInputError):
    code = "branch_required"
    field = "branchId"


class LastAdministratorError(ConflictError):
    code = "last_administrator"


class OwnPasswordError(ConflictError):
    code = "own_password"
