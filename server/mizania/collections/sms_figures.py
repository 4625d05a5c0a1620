"""Which loan figures fill the placeholders of a message that staff write."""

from sqlalchemy import case

from mizania.collections.loan_filters import IS_OVERDUE
from mizania.loans.models import Loan

# In the order of `LoanFigures`: the arrears if there are any, otherwise the next installment.
FIGURE_COLUMNS = (
    Loan.account_no,
    case((IS_OVERDUE, Loan.arrears), else_=Loan.next_due_amount).label("amount"),
    Loan.balance,
    Loan.oldest_unpaid_due_date,
)

# Of a client's several loans, the message describes the one that is due earliest.
LOAN_PRIORITY = (Loan.oldest_unpaid_due_date, Loan.id)
