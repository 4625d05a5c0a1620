"""Create expenses, income, transfers, manual entries and investors"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    _create_institution_table(
        "expense_categories",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), sa.ForeignKey("accounts.id"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
    )
    op.create_index(
        "uq_expense_categories_name",
        "expense_categories",
        ["institution_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    _create_posted_record_table(
        "expenses",
        sa.Column("category_id", sa.Uuid(), sa.ForeignKey("expense_categories.id"), nullable=False),
        sa.Column("payee", sa.Text(), nullable=False),
        sa.Column("paid_from", sa.String(length=40), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("receipt_path", sa.Text(), nullable=True),
        sa.Index(None, "institution_id", "date", "id"),
    )
    _create_posted_record_table(
        "other_incomes",
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("received_in", sa.String(length=40), nullable=False),
    )
    _create_posted_record_table(
        "transfers",
        sa.Column("from_account", sa.String(length=40), nullable=False),
        sa.Column("to_branch_id", sa.Uuid(), sa.ForeignKey("branches.id"), nullable=False),
        sa.Column("to_account", sa.String(length=40), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Index(None, "institution_id", "date", "id"),
    )
    _create_posted_record_table(
        "manual_entries", sa.Column("description", sa.Text(), nullable=False)
    )
    _create_institution_table(
        "investors",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Index(None, "institution_id", "name", "id"),
    )
    _create_posted_record_table(
        "investor_transactions",
        sa.Column("investor_id", sa.Uuid(), sa.ForeignKey("investors.id"), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("account", sa.String(length=40), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Index(None, "investor_id", "date", "id"),
    )


def _create_institution_table(name: str, *items: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("institution_id", sa.Uuid(), sa.ForeignKey("institutions.id"), nullable=False),
        *items,
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def _create_posted_record_table(name: str, *items: SchemaItem) -> None:
    _create_institution_table(
        name,
        sa.Column("branch_id", sa.Uuid(), sa.ForeignKey("branches.id"), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_by", sa.Uuid(), sa.ForeignKey("staff_users.id"), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.CheckConstraint("amount > 0", name="amount_is_positive"),
        *items,
    )
