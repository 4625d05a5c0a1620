"""Create held Paybill receipts, USSD settings and the indexes of the payments inbox"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    _create_held_receipts()
    _create_ussd_configurations()
    _create_inbox_indexes()


def _create_held_receipts() -> None:
    op.create_table(
        "held_receipts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("institution_id", sa.Uuid(), sa.ForeignKey("institutions.id"), nullable=False),
        sa.Column("branch_id", sa.Uuid(), sa.ForeignKey("branches.id"), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("body_digest", sa.LargeBinary(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.String(length=40), nullable=False),
        sa.Column("state", sa.String(length=40), nullable=False),
        sa.Column("payment_id", sa.Uuid(), sa.ForeignKey("payments.id"), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("institution_id", "body_digest"),
    )
    op.create_index(None, "held_receipts", ["institution_id", "state", "received_at", "id"])


def _create_ussd_configurations() -> None:
    op.create_table(
        "ussd_configurations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("institution_id", sa.Uuid(), sa.ForeignKey("institutions.id"), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("institution_id"),
    )


def _create_inbox_indexes() -> None:
    op.execute("""
        CREATE INDEX ix_payments_search_text ON payments
        USING gin (fold_text(receipt_no || ' ' || payer_name || ' ' || account_ref) gin_trgm_ops)
    """)
    op.execute("""
        CREATE INDEX ix_payments_not_matched ON payments (institution_id, match_state, paid_at, id)
        WHERE match_state <> 'matched'
    """)
    op.execute("""
        CREATE INDEX ix_clients_phone_digest ON clients (sha256(decode(substr(phone, 2), 'escape')))
    """)
    op.execute("CREATE INDEX ix_clients_phone_suffix ON clients (right(phone, 3))")
