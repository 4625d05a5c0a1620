"""Values that one layer accepts and that can break the layer below it, by the kind of field."""

import base64
import json

TEXTS = ["a\x00b", "a\ud800b", " ", "%_\\{name", "<b>&\u2028\U0001f600", "²٣", "9" * 5_000]
INTEGERS = [-1, 2**31, 10**30, float("nan")]
DECIMALS = [
    float("inf"),
    "NaN",
    "1e999999999",
    "1e-999999999",
    "0e-999999999",
    "0e999999999",
    "1000000000",
]
MONTHS = ["0001-01", "1900-01", "9999-12"]
DATES = ["0001-01-01", "1900-01-01", "2100-12-31", "9999-12-31"]
INSTANTS = [
    "2026-02-10T09:00:00",
    "2026-02-09T09:00:00+23:59",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
]

_ID = "00000000-0000-7000-8000-000000000000"
CURSORS = [
    base64.urlsafe_b64encode(json.dumps(position).encode()).decode()
    for value in ["a\x00b", 10**30, "1e999999", "0001-01-01", *INSTANTS, None]
    for position in ([value], [value, _ID], ["2026-02-10", value], ["2026-02-10", value, _ID])
]


def list_hostile_values(name, schema):
    """`schema` is the field's JSON schema, which is empty if the field can have any type."""
    match name, schema:
        case "cursor", _:
            return CURSORS
        case "month", _:
            return MONTHS
        case _, {"enum": _} | {"type": "boolean"} | {"format": "uuid"}:
            return []
        case _, {"format": "date"}:
            return DATES
        case _, {"format": "date-time"}:
            return INSTANTS
        case _, {"type": "integer"}:
            return INTEGERS
        case _, {"pattern": r"^-?\d+(\.\d+)?$"}:
            return DECIMALS
        case _:
            return TEXTS
