"""The records behind the journal entries that an accountant makes."""

import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.audit.recording import NOT_AUDITED
from mizania.auth.models import StaffUser
from mizania.core.models import BranchRecord, InstitutionRecord, UserId
from mizania.institutions.models import Branch
from mizania.ledger.models import Account, CashAccount


class PostedRecord(BranchRecord):
    """The source of journal entries. It is never edited: a mistake is voided and entered again."""

    __abstract__ = True

    amount: Mapped[Decimal]
    date: Mapped[datetime.date]
    created_by: Mapped[UserId | None]
    voided_at: Mapped[datetime.datetime | None]
    void_reason: Mapped[str | None]


def _require_positive_amount() -> CheckConstraint:
    return CheckConstraint("amount > 0", name="amount_is_positive")


class ExpenseCategory(InstitutionRecord):
    """Has its own expense account, which is one line of the income and expenditure statement."""

    __tablename__ = "expense_categories"
    __table_args__ = (
        Index(
            "uq_expense_categories_name", "institution_id", func.lower(text("name")), unique=True
        ),
    )

    name: Mapped[str]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), info=NOT_AUDITED)
    active: Mapped[bool] = mapped_column(default=True)

    account: Mapped[Account] = relationship(viewonly=True)


class Expense(PostedRecord):
    __tablename__ = "expenses"
    __table_args__ = (_require_positive_amount(), Index(None, "institution_id", "date", "id"))

    category_id: Mapped[UUID] = mapped_column(ForeignKey("expense_categories.id"))
    payee: Mapped[str]
    paid_from: Mapped[CashAccount]
    note: Mapped[str]
    # The API path of the receipt photo: `/files/{id}`.
    receipt_path: Mapped[str | None]

    category: Mapped[ExpenseCategory] = relationship(viewonly=True)
    branch: Mapped[Branch] = relationship(viewonly=True)
    creator: Mapped[StaffUser | None] = relationship(viewonly=True)


class OtherIncome(PostedRecord):
    """Income that does not come from a loan."""

    __tablename__ = "other_incomes"
    __table_args__ = (_require_positive_amount(),)

    description: Mapped[str]
    received_in: Mapped[CashAccount]


class Transfer(PostedRecord):
    """Belongs to the sending branch."""

    __tablename__ = "transfers"
    __table_args__ = (_require_positive_amount(), Index(None, "institution_id", "date", "id"))

    from_account: Mapped[CashAccount]
    to_branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    to_account: Mapped[CashAccount]
    note: Mapped[str]

    branch: Mapped[Branch] = relationship(foreign_keys="Transfer.branch_id", viewonly=True)
    to_branch: Mapped[Branch] = relationship(foreign_keys=to_branch_id, viewonly=True)


class ManualEntry(PostedRecord):
    """Its lines are those of its journal entry. `amount` is the total of either side."""

    __tablename__ = "manual_entries"
    __table_args__ = (_require_positive_amount(),)

    description: Mapped[str]


class Investor(InstitutionRecord):
    __tablename__ = "investors"
    __table_args__ = (Index(None, "institution_id", "name", "id"),)

    name: Mapped[str]
    phone: Mapped[str]


class InvestorTransactionKind(StrEnum):
    CONTRIBUTION = "contribution"
    WITHDRAWAL = "withdrawal"


class InvestorTransaction(PostedRecord):
    __tablename__ = "investor_transactions"
    __table_args__ = (_require_positive_amount(), Index(None, "investor_id", "date", "id"))

    investor_id: Mapped[UUID] = mapped_column(ForeignKey("investors.id"))
    kind: Mapped[InvestorTransactionKind]
    account: Mapped[CashAccount]
    reference: Mapped[str]

    branch: Mapped[Branch] = relationship(viewonly=True)
