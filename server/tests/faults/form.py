"""The size of each fault test: FAULT_TESTS is `quick` in CI, and `long` for the full run."""

import os
from dataclasses import dataclass


@dataclass(frozen=True)
class Form:
    receipt_count: int
    kill_count: int
    sms_count: int
    min_outage_seconds: float
    max_acknowledgment_seconds: float
    max_refusal_seconds: float
    # Selects the routes that get hostile input.
    path_pattern: str
    example_count: int
    schemathesis_phases: tuple[str, ...]
    # None sends every combination of a field and a value.
    max_variant_count: int | None


_FORMS = {
    # Its time limits are loose, because CI machines are busy.
    "quick": Form(
        receipt_count=200,
        kill_count=1,
        sms_count=60,
        min_outage_seconds=0,
        max_acknowledgment_seconds=15,
        max_refusal_seconds=30,
        path_pattern=r"/(loans|payments|paybill|ussd|sync)",
        example_count=3,
        schemathesis_phases=("fuzzing",),
        max_variant_count=10,
    ),
    "long": Form(
        receipt_count=5_000,
        kill_count=5,
        sms_count=1_000,
        min_outage_seconds=30,
        max_acknowledgment_seconds=1,
        max_refusal_seconds=10,
        path_pattern="/",
        example_count=10,
        schemathesis_phases=("coverage", "fuzzing"),
        max_variant_count=None,
    ),
}

FORM = _FORMS[os.environ.get("FAULT_TESTS", "quick")]
