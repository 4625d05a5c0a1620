"""The base model and field types of request and response bodies."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_AMOUNT = 1_000_000_000
MAX_EXPONENT = 18


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def _serialize_money(amount: Decimal) -> str:
    return f"{amount:z.2f}"


def _serialize_percentage(percentage: Decimal) -> str:
    return f"{percentage.normalize():f}"


def _check_exponent(number: Decimal) -> Decimal:
    """`decimal_places` admits "0e-999999" and "1e-9999999", which overflow PostgreSQL's NUMERIC."""
    if abs(int(number.as_tuple().exponent)) > MAX_EXPONENT:
        raise ValueError(f"the exponent must be between -{MAX_EXPONENT} and {MAX_EXPONENT}")
    return number


_BOUNDED_EXPONENT = AfterValidator(_check_exponent)
_DECIMAL_STRING = WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d+)?$"})

Money = Annotated[Decimal, PlainSerializer(_serialize_money, when_used="json"), _DECIMAL_STRING]
Percent = Annotated[
    Decimal, PlainSerializer(_serialize_percentage, when_used="json"), _DECIMAL_STRING
]

NonNegativeAmount = Annotated[
    Decimal, Field(ge=0, le=MAX_AMOUNT, decimal_places=2), _BOUNDED_EXPONENT, _DECIMAL_STRING
]
PositiveAmount = Annotated[
    Decimal, Field(gt=0, le=MAX_AMOUNT, decimal_places=2), _BOUNDED_EXPONENT, _DECIMAL_STRING
]
WholeAmount = Annotated[
    Decimal, Field(gt=0, le=MAX_AMOUNT, decimal_places=0), _BOUNDED_EXPONENT, _DECIMAL_STRING
]
PercentInput = Annotated[
    Decimal, Field(ge=0, le=100, decimal_places=6), _BOUNDED_EXPONENT, _DECIMAL_STRING
]

DateInput = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 12, 31))]
InstantInput = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(2100, 12, 31, tzinfo=UTC))
]

_SINGLE_LINE = r"^[^\x00-\x1f\x7f]*$"
_MULTILINE = r"^[^\x00]*$"

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=120, pattern=_SINGLE_LINE),
]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=_SINGLE_LINE)
]
Note = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000, pattern=_MULTILINE)
]
