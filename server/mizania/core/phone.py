"""Phone numbers, which are stored in E.164."""

import re
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

DEFAULT_REGION = "KE"

# New Kenyan mobile ranges are in use before the library's metadata lists them.
_KENYAN_MOBILE_NUMBER = re.compile(r"\+254[17]\d{8}")


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164, or None if it is not a valid phone number."""
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    e164 = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    is_valid = _KENYAN_MOBILE_NUMBER.fullmatch(e164) or phonenumbers.is_valid_number(number)
    return e164 if is_valid else None


def _validate_phone(text: str) -> str:
    phone = normalize_phone(text)
    if phone is None:
        raise PydanticCustomError("invalid_phone", "value is not a valid phone number")
    return phone


Phone = Annotated[str, StringConstraints(max_length=30), AfterValidator(_validate_phone)]
