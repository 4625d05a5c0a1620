"""An SMS that staff write to one client."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.clients.models import Client
from mizania.collections.errors import NoOpenLoanError
from mizania.collections.loan_filters import IS_OPEN
from mizania.collections.schemas.sms import ClientSmsInput
from mizania.collections.sms_figures import FIGURE_COLUMNS, LOAN_PRIORITY
from mizania.core.actor import Actor
from mizania.core.errors import NotFoundError
from mizania.core.scope import get_in_scope
from mizania.institutions.lookup import get_institution
from mizania.loans.models import Loan
from mizania.messaging.gateway import SmsGateway, check_gateway_is_configured
from mizania.messaging.models import SmsEvent, SmsMessage
from mizania.messaging.placeholders import (
    LoanFigures,
    check_placeholders,
    fill_placeholders,
    has_loan_placeholders,
)
from mizania.messaging.recipients import check_client_can_receive_sms
from mizania.messaging.schemas import SmsPreview
from mizania.messaging.templates import build_preview


def preview_client_sms(session: Session, actor: Actor, *, values: ClientSmsInput) -> SmsPreview:
    client = get_in_scope(session, actor, Client, values.client_id)
    return build_preview(_compose_body(session, actor, client, values))


def queue_client_sms(
    session: Session, actor: Actor, gateway: SmsGateway | None, *, values: ClientSmsInput
) -> SmsMessage:
    client = get_in_scope(session, actor, Client, values.client_id)
    body = _compose_body(session, actor, client, values)
    check_gateway_is_configured(gateway)
    message = SmsMessage(
        institution_id=client.institution_id,
        branch_id=client.branch_id,
        client_id=client.id,
        event=SmsEvent.CUSTOM,
        phone=client.phone,
        body=body,
    )
    return create_record(session, actor, message, action="sms_message.queued")


def _compose_body(session: Session, actor: Actor, client: Client, values: ClientSmsInput) -> str:
    figures = _load_figures(session, actor, values)
    check_client_can_receive_sms(client)
    check_placeholders(values.body)
    if figures is None and has_loan_placeholders(values.body):
        raise NoOpenLoanError(f"body describes a loan, and client {client.id} has no open loan")
    currency = get_institution(session, actor).currency
    return fill_placeholders(values.body, name=client.full_name, figures=figures, currency=currency)


def _load_figures(session: Session, actor: Actor, values: ClientSmsInput) -> LoanFigures | None:
    statement = select(*FIGURE_COLUMNS).where(Loan.client_id == values.client_id)
    if values.loan_id:
        if get_in_scope(session, actor, Loan, values.loan_id).client_id != values.client_id:
            raise NotFoundError(f"client {values.client_id} has no loan {values.loan_id}")
        statement = statement.where(Loan.id == values.loan_id)
    row = session.execute(statement.where(IS_OPEN).order_by(*LOAN_PRIORITY)).first()
    return LoanFigures(*row) if row else None
