from mizania.loans.models.events import (
    Allocation,
    CreditWithdrawal,
    MatchState,
    Payment,
    PaymentSource,
    Waiver,
)
from mizania.loans.models.loan import Installment, Loan
from mizania.loans.models.product import LoanProduct, LoanTerms

__all__ = [
    "Allocation",
    "CreditWithdrawal",
    "Installment",
    "Loan",
    "LoanProduct",
    "LoanTerms",
    "MatchState",
    "Payment",
    "PaymentSource",
    "Waiver",
]
