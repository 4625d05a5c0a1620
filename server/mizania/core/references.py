"""Identifiers that people type: account numbers, national IDs and Paybill references."""

import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError


def normalize_reference(text: str) -> str:
    """Return the form in which references are compared: upper case, no spaces or hyphens."""
    return re.sub(r"[\s-]", "", text).upper()


def _validate_national_id(text: str) -> str:
    national_id = normalize_reference(text)
    if not re.fullmatch(r"[A-Z0-9]{1,14}", national_id):
        raise PydanticCustomError("invalid_national_id", "value must be 1 to 14 letters or digits")
    return national_id


NationalId = Annotated[str, StringConstraints(max_length=30), AfterValidator(_validate_national_id)]
