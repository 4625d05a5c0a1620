"""Indexes that the inbox adds to the tables of `loans` and `clients`."""

from sqlalchemy import Index, Integer, Text, func, literal, literal_column

from mizania.clients.models import Client
from mizania.loans.models import MatchState, Payment

PHONE_SUFFIX_LENGTH = 3

# `literal_execute` writes a constant into the SQL, because an index cannot match a parameter.
_FIRST_DIGIT_POSITION = literal(2, Integer, literal_execute=True)
_ESCAPE_FORMAT = literal("escape", Text, literal_execute=True)
_SUFFIX_LENGTH = literal(PHONE_SUFFIX_LENGTH, Integer, literal_execute=True)

# Parenthesized as PostgreSQL reports it, so that Alembic sees no difference.
_SEARCH_TEXT_SQL = "fold_text((((receipt_no || ' ') || payer_name) || ' ') || account_ref)"
PAYMENT_SEARCH_TEXT = literal_column(_SEARCH_TEXT_SQL, Text)

# M-PESA sends a payer's number as the SHA-256 of its digits, or masks all but its ends.
CLIENT_PHONE_DIGEST = func.sha256(
    func.decode(func.substr(Client.phone, _FIRST_DIGIT_POSITION), _ESCAPE_FORMAT)
)
CLIENT_PHONE_SUFFIX = func.right(Client.phone, _SUFFIX_LENGTH)

Payment.metadata.tables["payments"].append_constraint(
    Index(
        "ix_payments_search_text",
        PAYMENT_SEARCH_TEXT.label("search_text"),
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
)
Index(
    "ix_payments_not_matched",
    Payment.institution_id,
    Payment.match_state,
    Payment.paid_at,
    Payment.id,
    postgresql_where=Payment.match_state != MatchState.MATCHED,
)
Index("ix_clients_phone_digest", CLIENT_PHONE_DIGEST)
Index("ix_clients_phone_suffix", CLIENT_PHONE_SUFFIX)
