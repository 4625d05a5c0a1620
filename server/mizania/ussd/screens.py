"""The text that a caller sees. Operators paginate a screen that exceeds 160 characters."""

import re
import unicodedata
from collections.abc import Sequence
from decimal import Decimal

from mizania.core.exports.document import format_date
from mizania.core.money import format_amount, sum_amounts
from mizania.institutions.models import Institution
from mizania.loans.models import Loan, Payment

UNAVAILABLE = "This service is not available"
NOT_REGISTERED = "Number not registered"
ENTER_NATIONAL_ID = "Enter your national ID number"
UNKNOWN_NATIONAL_ID = "This ID number is not registered to this phone"
NO_OPEN_LOAN = "You have no loan to repay"
NO_PAYMENTS = "You have made no payments yet"

_OPTIONS = "1 Balance\n2 Next due\n3 Mini statement"
_MAX_NAME_LENGTH = 60


def format_menu(institution: Institution) -> str:
    return f"{_to_basic_text(institution.name)[:_MAX_NAME_LENGTH]}\n{_OPTIONS}"


def format_invalid_choice() -> str:
    return f"Choose 1, 2 or 3\n{_OPTIONS}"


def format_balance(institution: Institution, open_loans: Sequence[Loan]) -> str:
    if not open_loans:
        return NO_OPEN_LOAN
    balance = _format_money(institution, sum_amounts(loan.balance for loan in open_loans))
    loan_count = f" on {len(open_loans)} loans" if len(open_loans) > 1 else ""
    lines = [f"Your balance is {balance}{loan_count}"]
    return "\n".join(lines + _list_paybill_lines(institution, open_loans[0]))


def format_next_due(institution: Institution, open_loans: Sequence[Loan]) -> str:
    """Arrears are due now, and are included in the amount of the next due date."""
    if not open_loans:
        return NO_OPEN_LOAN
    arrears = sum_amounts(loan.arrears for loan in open_loans)
    due_date = min((loan.next_due_date for loan in open_loans if loan.next_due_date), default=None)
    due_loans = [loan for loan in open_loans if loan.next_due_date == due_date]
    if due_date:
        amount = arrears + sum_amounts(loan.next_due_amount for loan in due_loans)
        lines = [f"{_format_money(institution, amount)} due {format_date(due_date)}"]
        if arrears:
            lines.append(f"Includes {_format_money(institution, arrears)} overdue, due now")
    else:
        balance = sum_amounts(loan.balance for loan in open_loans)
        lines = [f"{_format_money(institution, balance)} due now"]
    most_urgent_loan = next((loan for loan in open_loans if loan.arrears), due_loans[0])
    return "\n".join(lines + _list_paybill_lines(institution, most_urgent_loan))


def format_mini_statement(institution: Institution, payments: Sequence[Payment]) -> str:
    if not payments:
        return NO_PAYMENTS
    lines = [
        f"{format_date(payment.paid_on)} {_format_money(institution, payment.amount)}"
        for payment in payments
    ]
    return "\n".join(["Last payments", *lines])


def _list_paybill_lines(institution: Institution, loan: Loan) -> list[str]:
    if not institution.paybill:
        return []
    return [f"Paybill {institution.paybill}", f"Account {loan.account_no}"]


def _format_money(institution: Institution, amount: Decimal) -> str:
    return f"{institution.currency} {format_amount(amount)}"


def _to_basic_text(text: str) -> str:
    """Remove accents and symbols, which some networks refuse or garble."""
    decomposed = unicodedata.normalize("NFKD", text.replace("&", "and"))
    return re.sub(r"[^A-Za-z0-9 .,'()-]", "", decomposed).strip()
