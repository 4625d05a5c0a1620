"""Phone numbers, which are stored in E.164."""

import re
from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberType
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

DEFAULT_REGION = "KE"

# New Kenyan mobile ranges are in use before the library's metadata lists them.
_KENYAN_MOBILE_NUMBER = re.compile(r"\+254[17]\d{8}")
_MOBILE_NUMBER_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164, or None if it is not a valid phone number."""
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    e164 = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    is_valid = _KENYAN_MOBILE_NUMBER.fullmatch(e164) or phonenumbers.is_valid_number(number)
    return e164 if is_valid else None


def is_mobile_number(phone: str) -> bool:
    if _KENYAN_MOBILE_NUMBER.fullmatch(phone):
        return True
    e164 = normalize_phone(phone)
    return e164 is not None and (
        phonenumbers.number_type(phonenumbers.parse(e164)) in _MOBILE_NUMBER_TYPES
    )


def _validate_phone(text: str) -> str:
    phone = normalize_phone(text)
    if phone is None:
        raise PydanticCustomError("invalid_phone", "value is not a valid phone number")
    return phone


Phone = Annotated[str, StringConstraints(max_length=30), AfterValidator(_validate_phone)]
