"""The `{name}` placeholders of a message body."""

import re
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from mizania.core.money import format_amount
from mizania.messaging.errors import UnknownPlaceholderError

LOAN_PLACEHOLDERS = frozenset({"amount", "due", "balance", "account"})
PLACEHOLDERS = LOAN_PLACEHOLDERS | {"name"}

_PLACEHOLDER_PATTERN = re.compile(r"\{([^{}]*)\}")


@dataclass(frozen=True, slots=True)
class LoanFigures:
    """The values of the placeholders that describe a loan."""

    account: str
    amount: Decimal
    balance: Decimal
    due: date | None


def check_placeholders(body: str) -> None:
    for name in _PLACEHOLDER_PATTERN.findall(body):
        if name not in PLACEHOLDERS:
            raise UnknownPlaceholderError(
                f"body has the placeholder {name!r}; expected one of {sorted(PLACEHOLDERS)}",
                placeholder=f"{{{name}}}",
            )


def has_loan_placeholders(body: str) -> bool:
    return not LOAN_PLACEHOLDERS.isdisjoint(_PLACEHOLDER_PATTERN.findall(body))


def fill_placeholders(body: str, *, name: str, figures: LoanFigures | None, currency: str) -> str:
    """Substitute in one pass, so that braces in a client's name stay text."""
    values = {"name": name}
    if figures:
        values |= {
            "account": figures.account,
            "amount": f"{currency} {format_amount(figures.amount)}",
            "balance": f"{currency} {format_amount(figures.balance)}",
            # Numeric, because the same value serves English and Swahili templates.
            "due": f"{figures.due:%d/%m/%Y}" if figures.due else "-",
        }
    return _PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], body)
