"""What a loan costs its client if every installment is paid on time."""

from collections.abc import Sequence
from decimal import Decimal

from mizania.core.money import sum_amounts
from mizania.loans.schedule import Period, compute_apr_pct
from mizania.loans.schemas.outputs import LoanCost


def compute_loan_cost(
    *, principal: Decimal, fee: Decimal, installment_amounts: Sequence[Decimal], period: Period
) -> LoanCost:
    total_due = sum_amounts(installment_amounts)
    amount_received = principal - fee
    return LoanCost(
        fee=fee,
        total_due=total_due,
        total_interest=total_due - principal,
        amount_received=amount_received,
        total_cost=total_due - amount_received,
        apr_pct=compute_apr_pct(amount_received, installment_amounts, period),
    )
