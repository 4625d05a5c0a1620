"""Email addresses, which are stored in lower case."""

from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError


def _validate_address(text: str) -> str:
    try:
        # `test_environment` admits the .test domain of staging servers and skips the DNS lookup.
        result = validate_email(text, allow_smtputf8=False, test_environment=True)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "value is not a valid email address") from error
    return f"{result.local_part}@{result.ascii_domain}".lower()


EmailAddress = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(_validate_address)
]
