"""The USSD menu. It keeps no state: every request carries all of its session's inputs."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.callback_tokens import CallbackIdentity
from mizania.core.errors import ForbiddenError
from mizania.core.phone import normalize_phone
from mizania.core.references import normalize_reference
from mizania.core.scope import select_in_scope
from mizania.institutions.lookup import create_system_actor
from mizania.institutions.models import Institution
from mizania.loans.models import Loan, MatchState, Payment, PaymentSource
from mizania.loans.position import OPEN_STATES
from mizania.ussd import screens
from mizania.ussd.settings import load_configuration

MINI_STATEMENT_LENGTH = 3

# Back, home and more, which operators may pass on with the caller's own inputs.
_NAVIGATION_INPUTS = {"", "0", "00", "98"}


def answer_request(
    session: Session, identity: CallbackIdentity, *, phone_number: str, text: str
) -> str:
    """Return the next screen, starting with `CON` if it asks for input and otherwise `END`."""
    institution = session.get(Institution, identity.institution_id)
    if institution is None:
        raise ForbiddenError("ussd callback token names an unknown institution")
    actor = create_system_actor(institution)
    configuration = load_configuration(session, actor)
    if identity.version != configuration.token_version:
        raise ForbiddenError(f"ussd callback token version {identity.version} was replaced")
    if not configuration.enabled:
        return f"END {screens.UNAVAILABLE}"

    clients = _find_clients(session, actor, phone_number)
    if not clients:
        return f"END {screens.NOT_REGISTERED}"
    inputs = [item.strip() for item in text.split("*") if item.strip() not in _NAVIGATION_INPUTS]
    if len(clients) > 1:
        if not inputs:
            return f"CON {screens.ENTER_NATIONAL_ID}"
        national_id = normalize_reference(inputs.pop(0))
        clients = [client for client in clients if client.national_id == national_id]
        if not clients:
            return f"END {screens.UNKNOWN_NATIONAL_ID}"
    return _answer_choice(session, institution, clients[0], inputs[-1] if inputs else None)


def _answer_choice(
    session: Session, institution: Institution, client: Client, choice: str | None
) -> str:
    """Earlier choices were invalid, since a valid one ends the session."""
    actor = create_system_actor(institution)
    match choice:
        case None:
            return f"CON {screens.format_menu(institution)}"
        case "1":
            loans = _list_open_loans(session, actor, client)
            return f"END {screens.format_balance(institution, loans)}"
        case "2":
            loans = _list_open_loans(session, actor, client)
            return f"END {screens.format_next_due(institution, loans)}"
        case "3":
            payments = _list_last_payments(session, actor, client)
            return f"END {screens.format_mini_statement(institution, payments)}"
        case _:
            return f"CON {screens.format_invalid_choice()}"


def _find_clients(session: Session, actor: Actor, phone_number: str) -> Sequence[Client]:
    phone = normalize_phone(phone_number)
    if phone is None:
        return []
    return session.scalars(select_in_scope(actor, Client).where(Client.phone == phone)).all()


def _list_open_loans(session: Session, actor: Actor, client: Client) -> Sequence[Loan]:
    statement = (
        select_in_scope(actor, Loan)
        .where(Loan.client_id == client.id, Loan.state.in_(OPEN_STATES))
        .order_by(Loan.disbursed_at, Loan.id)
    )
    return session.scalars(statement).all()


def _list_last_payments(session: Session, actor: Actor, client: Client) -> Sequence[Payment]:
    statement = (
        select_in_scope(actor, Payment)
        .join(Loan, Loan.id == Payment.loan_id)
        .where(
            Loan.client_id == client.id,
            Payment.match_state == MatchState.MATCHED,
            Payment.source != PaymentSource.CREDIT,
        )
        .order_by(Payment.paid_at.desc(), Payment.id.desc())
        .limit(MINI_STATEMENT_LENGTH)
    )
    return session.scalars(statement).all()
