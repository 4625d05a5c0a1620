"""Create files, documents and search indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    _add_client_search()
    op.add_column("clients", sa.Column("status_reason", sa.Text(), nullable=True))
    _create_files()
    _create_documents()


def _add_client_search() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # NFD separates a letter from its accents, U+0300 to U+036F. The rest are apostrophes.
    # Not LANGUAGE sql: PostgreSQL would inline it, ignore COST, and prefer folding every row of
    # a table to reading a trigram index.
    op.execute(r"""
        CREATE FUNCTION fold_text(value text) RETURNS text
        LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 200 AS $$
        BEGIN
            RETURN lower(
                regexp_replace(normalize(value, NFD), '[\u0300-\u036f\u0027\u2018\u2019]', '', 'g')
            );
        END $$
    """)
    op.add_column(
        "clients",
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("fold_text(full_name)", persisted=True),
            nullable=False,
        ),
    )
    for prefix in (["institution_id"], ["institution_id", "status"], ["branch_id"]):
        columns = [*prefix, "search_name", "id"]
        op.create_index(f"ix_clients_{'_'.join(columns)}", "clients", columns)
    op.execute("""
        CREATE INDEX ix_clients_search_name_trigrams ON clients USING gin (search_name gin_trgm_ops)
    """)
    for column in ("national_id", "phone"):
        op.execute(f"""
            CREATE INDEX ix_clients_{column}_substrings ON clients
            USING gin (upper({column}) gin_trgm_ops)
        """)


def _create_files() -> None:
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("institution_id", sa.Uuid(), sa.ForeignKey("institutions.id"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.String(length=40), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), sa.ForeignKey("staff_users.id"), nullable=True),
        sa.Column("unclaimed_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("permission", sa.String(length=40), nullable=True),
        sa.Column("branch_id", sa.Uuid(), sa.ForeignKey("branches.id"), nullable=True),
        sa.Column("reader_id", sa.Uuid(), sa.ForeignKey("staff_users.id"), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(
        "ix_files_unclaimed_since",
        "files",
        ["unclaimed_since"],
        postgresql_where=sa.text("unclaimed_since IS NOT NULL"),
    )


def _create_documents() -> None:
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("institution_id", sa.Uuid(), sa.ForeignKey("institutions.id"), nullable=False),
        sa.Column("owner_type", sa.String(length=40), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name", sa.Text(), sa.Computed("fold_text(name)", persisted=True), nullable=False
        ),
        sa.Column("file_id", sa.Uuid(), sa.ForeignKey("files.id"), nullable=False, unique=True),
        sa.Column("uploaded_by", sa.Uuid(), sa.ForeignKey("staff_users.id"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_documents_institution_id_id", "institution_id", "id"),
        sa.Index("ix_documents_institution_id_owner_type_id", "institution_id", "owner_type", "id"),
        sa.Index(
            "ix_documents_search_name_trigrams",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )
