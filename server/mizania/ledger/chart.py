"""The chart of accounts that every institution starts with."""

from functools import lru_cache
from uuid import UUID, uuid5

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.ledger.models import Account, AccountKey, AccountType

_CHART = {
    AccountKey.CASH: (1010, "Cash", AccountType.ASSET),
    AccountKey.BANK: (1020, "Bank", AccountType.ASSET),
    AccountKey.MPESA: (1030, "M-PESA", AccountType.ASSET),
    AccountKey.LOANS: (1100, "Loans", AccountType.ASSET),
    AccountKey.CLIENT_RECEIVABLE: (1200, "Client receivable", AccountType.ASSET),
    AccountKey.INTER_BRANCH: (1900, "Inter-branch", AccountType.ASSET),
    AccountKey.CLIENT_CREDIT: (2010, "Client credit", AccountType.LIABILITY),
    AccountKey.CREDIT_TRANSFERS: (2015, "Credit moved between loans", AccountType.LIABILITY),
    AccountKey.UNMATCHED_RECEIPTS: (2020, "Unmatched receipts", AccountType.LIABILITY),
    AccountKey.NET_PAY_PAYABLE: (2100, "Net pay payable", AccountType.LIABILITY),
    AccountKey.DEDUCTIONS_PAYABLE: (2110, "Deductions payable", AccountType.LIABILITY),
    AccountKey.INVESTOR_CAPITAL: (3010, "Investor capital", AccountType.EQUITY),
    AccountKey.OPENING_EQUITY: (3020, "Opening equity", AccountType.EQUITY),
    AccountKey.INTEREST_INCOME: (4010, "Interest income", AccountType.INCOME),
    AccountKey.FEE_INCOME: (4020, "Fee income", AccountType.INCOME),
    AccountKey.PENALTY_INCOME: (4030, "Penalty income", AccountType.INCOME),
    AccountKey.RECOVERY_INCOME: (4040, "Recoveries", AccountType.INCOME),
    AccountKey.OTHER_INCOME: (4090, "Other income", AccountType.INCOME),
    AccountKey.LOAN_LOSSES: (5010, "Loan losses", AccountType.EXPENSE),
    AccountKey.SALARIES: (5020, "Salaries", AccountType.EXPENSE),
}


@lru_cache(maxsize=4096)
def get_account_id(institution_id: UUID, key: AccountKey) -> UUID:
    """Derive the id of a standard account, so that posting needs no lookup query."""
    return uuid5(institution_id, key)


def create_standard_accounts(session: Session, actor: Actor) -> None:
    session.add_all(
        Account(
            id=get_account_id(actor.institution_id, key),
            institution_id=actor.institution_id,
            key=key,
            code=code,
            name=name,
            type=account_type,
        )
        for key, (code, name, account_type) in _CHART.items()
    )
    session.flush()
