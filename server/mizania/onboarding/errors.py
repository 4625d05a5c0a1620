from mizania.core.errors import ForbiddenError


class SignupClosedError(ForbiddenError):
    code = "signup_closed"
