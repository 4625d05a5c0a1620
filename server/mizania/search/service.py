"""One search over clients, loans and receipts, made of their own list queries."""

from sqlalchemy.orm import Session

from mizania.auth.permissions import Permission, has_permission
from mizania.clients.queries import list_clients
from mizania.clients.schemas import ClientQuery
from mizania.core.actor import Actor
from mizania.loans.schemas.inputs import LoanQuery
from mizania.loans.summaries import list_loan_summaries
from mizania.payments.inbox import list_payments
from mizania.payments.schemas import PaymentQuery
from mizania.search.schemas import SearchResults

MATCHES_PER_KIND = 4


def search_records(session: Session, actor: Actor, *, search: str) -> SearchResults:
    clients = None
    if has_permission(actor, Permission.MANAGE_CLIENTS):
        clients = list_clients(session, actor, ClientQuery(search=search, limit=MATCHES_PER_KIND))
    loan_query = LoanQuery(search=search, limit=MATCHES_PER_KIND)
    payment_query = PaymentQuery(search=search, limit=MATCHES_PER_KIND)
    return SearchResults.model_validate(
        {
            "clients": clients,
            "loans": list_loan_summaries(session, actor, query=loan_query),
            "payments": list_payments(session, actor, payment_query),
        }
    )
