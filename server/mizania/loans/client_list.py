"""The client list, with the loans that each client has applied for or is repaying."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.orm import Session

from mizania.clients.queries import list_clients
from mizania.clients.schemas import ClientQuery
from mizania.core.actor import Actor
from mizania.core.pagination import ResultPage
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState
from mizania.loans.schemas.outputs import ClientListItem, CurrentLoan

CURRENT_STATES = (LoanState.PENDING, LoanState.APPROVED, *OPEN_STATES)


def list_clients_with_loans(
    session: Session, actor: Actor, *, query: ClientQuery
) -> ResultPage[ClientListItem]:
    page = list_clients(session, actor, query).convert_items(ClientListItem.model_validate)
    loans_by_client_id = _fetch_current_loans(session, [client.id for client in page.items])
    for client in page.items:
        client.current_loans = loans_by_client_id[client.id]
    return page


def _fetch_current_loans(
    session: Session, client_ids: list[UUID]
) -> defaultdict[UUID, list[CurrentLoan]]:
    amount = case((Loan.state.in_(OPEN_STATES), Loan.balance), else_=Loan.principal)
    rows = session.execute(
        select(Loan.id, Loan.client_id, Loan.account_no, Loan.state, amount.label("amount"))
        .where(Loan.client_id.in_(client_ids), Loan.state.in_(CURRENT_STATES))
        .order_by(Loan.id)
    )
    loans_by_client_id = defaultdict(list)
    for row in rows:
        loans_by_client_id[row.client_id].append(CurrentLoan.model_validate(row))
    return loans_by_client_id
