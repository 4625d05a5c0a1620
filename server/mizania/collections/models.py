from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Integer, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from mizania.core.models import Base, BranchRecord, InstitutionRecord, UserId
from mizania.loans.models import Loan
from mizania.messaging.models import SmsEvent


class FollowUp(BranchRecord):
    __tablename__ = "follow_ups"
    __table_args__ = (
        Index(None, "loan_id", "created_at"),
        Index(
            None,
            "institution_id",
            "promise_date",
            postgresql_where=text("promise_date IS NOT NULL"),
        ),
    )

    loan_id: Mapped[UUID] = mapped_column(ForeignKey("loans.id"))
    user_id: Mapped[UserId]
    note: Mapped[str]
    promise_date: Mapped[date | None]
    promise_amount: Mapped[Decimal | None]


class ReminderRule(InstitutionRecord):
    __tablename__ = "reminder_rules"
    __table_args__ = (UniqueConstraint("institution_id"),)

    days_before: Mapped[int]
    # Counted from the end of grace: 1 is the first late day.
    days_after: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class LatestReminder(Base):
    """The newest reminder of each kind that a loan has had. No older one is ever queued."""

    __tablename__ = "latest_reminders"

    loan_id: Mapped[UUID] = mapped_column(ForeignKey("loans.id"), primary_key=True)
    event: Mapped[SmsEvent] = mapped_column(primary_key=True)
    institution_id: Mapped[UUID]
    scheduled_on: Mapped[date]


class DailyJob(StrEnum):
    OVERDUE_CHECK = "overdue_check"
    REMINDERS = "reminders"


class JobRun(InstitutionRecord):
    """A finished run. One that is interrupted leaves no row, and so is started again."""

    __tablename__ = "job_runs"
    __table_args__ = (Index(None, "institution_id", "job", "started_at"),)

    job: Mapped[DailyJob]
    started_at: Mapped[datetime]
    checked_count: Mapped[int]
    # Loans that became overdue, or messages queued.
    result_count: Mapped[int]
    failed_count: Mapped[int]
    started_by: Mapped[UserId | None]


# The orders of the Overdue and Collect lists.
Index(
    "ix_loans_overdue",
    Loan.institution_id,
    Loan.oldest_unpaid_due_date,
    Loan.id,
    postgresql_where=text("state = 'overdue'"),
)
Index("ix_loans_next_due", Loan.institution_id, Loan.next_due_date, Loan.id)
