"""Finds the loan that a Paybill account reference pays."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import or_, select, union_all
from sqlalchemy.orm import Session

from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.references import normalize_reference
from mizania.core.scope import build_scope_filter, lock_rows, select_in_scope
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState


class CandidateLoans:
    """The locked loans that a batch of account references can pay."""

    def __init__(self, loans: Sequence[Loan], client_ids_by_reference: Mapping[str, UUID]) -> None:
        self._client_ids_by_reference = client_ids_by_reference
        self._loans_by_account_key = {loan.account_key: loan for loan in loans}
        self._loans_by_client_id: dict[UUID, list[Loan]] = defaultdict(list)
        for loan in loans:
            self._loans_by_client_id[loan.client_id].append(loan)

    def find_loan(self, account_ref: str) -> Loan | None:
        reference = normalize_reference(account_ref)
        named_loan = self._loans_by_account_key.get(reference)
        if named_loan is None:
            client_id = self._client_ids_by_reference.get(reference)
            return self._find_oldest_open_loan(client_id) if client_id else None
        if is_collectible(named_loan):
            return named_loan
        # Clients reuse the numbers of their earlier loans.
        closed_loan = named_loan if named_loan.state is LoanState.CLOSED else None
        return self._find_oldest_open_loan(named_loan.client_id) or closed_loan

    def _find_oldest_open_loan(self, client_id: UUID) -> Loan | None:
        loans = [loan for loan in self._loans_by_client_id[client_id] if loan.state in OPEN_STATES]
        return min(loans, key=lambda loan: (loan.disbursed_at, loan.id), default=None)


def is_collectible(loan: Loan) -> bool:
    """A loan that was written off before its disbursement counts as rejected."""
    is_recoverable = loan.state is LoanState.WRITTEN_OFF and loan.disbursed_on is not None
    return loan.state in OPEN_STATES or is_recoverable


def is_before_cutover(loan: Loan, paid_on: date) -> bool:
    """The opening balance of an imported loan already includes such a payment."""
    return loan.cutover_on is not None and paid_on <= loan.cutover_on


def lock_candidate_loans(
    session: Session, actor: Actor, account_refs: Collection[str]
) -> CandidateLoans:
    references = {normalize_reference(account_ref) for account_ref in account_refs}
    owners = union_all(
        select(Loan.account_key, Loan.client_id).where(
            build_scope_filter(actor, Loan), Loan.account_key.in_(references)
        ),
        select(Client.national_id, Client.id).where(
            build_scope_filter(actor, Client), Client.national_id.in_(references)
        ),
    )
    owner_rows = session.execute(owners).all()
    candidates = (
        select_in_scope(actor, Loan)
        .where(
            Loan.client_id.in_({client_id for _, client_id in owner_rows}),
            or_(Loan.state.in_(OPEN_STATES), Loan.account_key.in_(references)),
        )
        .order_by(Loan.id)
    )
    loans = session.scalars(lock_rows(candidates, Loan)).all()
    return CandidateLoans(loans, dict(owner_rows))
