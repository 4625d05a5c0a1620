"""Client photos, and documents of clients, loans, employees and the institution."""

from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy import select

from dev.demo.context import DemoContext
from dev.demo.drawings import draw_card, draw_portrait, write_letter
from mizania.clients.models import Client
from mizania.clients.schemas import ClientProfileInput
from mizania.clients.service import update_client
from mizania.core.actor import Actor, Role
from mizania.documents.models import OwnerType
from mizania.documents.schemas import DocumentInput
from mizania.documents.service import attach_document
from mizania.files.uploads import store_upload
from mizania.hr.models import Employee
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES

PHOTO_INTERVAL = 3
DOCUMENTED_LOAN_COUNT = 8
DOCUMENTED_EMPLOYEE_COUNT = 3


def seed_documents(demo: DemoContext) -> None:
    session = demo.session
    clients = session.scalars(select(Client).order_by(Client.search_name)).all()
    for client in clients[::PHOTO_INTERVAL]:
        _add_photo(demo, client)
    _attach_institution_documents(demo)
    employees = select(Employee).order_by(Employee.name).limit(DOCUMENTED_EMPLOYEE_COUNT)
    for employee in session.scalars(employees).all():
        _attach_contract(demo, employee)
    loans = (
        select(Loan)
        .where(Loan.state.in_(OPEN_STATES))
        .order_by(Loan.disbursed_at.desc())
        .limit(DOCUMENTED_LOAN_COUNT)
    )
    for loan in reversed(session.scalars(loans).all()):
        with time_machine.travel(loan.applied_at):
            _attach_loan_documents(demo, loan)


def _add_photo(demo: DemoContext, client: Client) -> None:
    actor = demo.actors[Role.ADMIN]
    values = ClientProfileInput.model_validate(client)
    values.photo_path = _upload_file(demo, actor, "photo", draw_portrait(demo.random))
    update_client(demo.session, actor, client_id=client.id, values=values)


def _attach_institution_documents(demo: DemoContext) -> None:
    actor = demo.actors[Role.ADMIN]
    policy = ["A new client borrows at most KES 20,000.", "Every loan needs a second approver."]
    content = write_letter("Credit policy", policy)
    with time_machine.travel(datetime.combine(demo.opened_on, time(10), ZoneInfo(actor.timezone))):
        _attach_file(
            demo, actor, OwnerType.INSTITUTION, actor.institution_id, "Credit policy", content
        )


def _attach_contract(demo: DemoContext, employee: Employee) -> None:
    name = "Employment contract"
    terms = f"{employee.name} is employed as {employee.role} from {employee.start_date:%d %B %Y}."
    content = write_letter(name, [terms])
    with time_machine.travel(employee.created_at):
        _attach_file(demo, demo.actors[Role.HR], OwnerType.EMPLOYEE, employee.id, name, content)


def _attach_loan_documents(demo: DemoContext, loan: Loan) -> None:
    actor, client = demo.actors[Role.ADMIN], loan.client
    card = draw_card("SPECIMEN IDENTITY CARD", [client.full_name, f"No. {client.national_id}"])
    _attach_file(demo, actor, OwnerType.CLIENT, client.id, "National ID", card)
    terms = [
        f"{client.full_name} borrows KES {loan.principal:,.0f} on account {loan.account_no}.",
        f"The borrower repays KES {loan.total_due:,.0f} in {loan.term_count} installments.",
    ]
    agreement = write_letter("Loan agreement", terms)
    _attach_file(demo, actor, OwnerType.LOAN, loan.id, "Loan agreement", agreement)


def _upload_file(demo: DemoContext, actor: Actor, name: str, content: bytes) -> str:
    return store_upload(demo.session, actor, demo.settings, name=name, content=content).path


def _attach_file(
    demo: DemoContext,
    actor: Actor,
    owner_type: OwnerType,
    owner_id: UUID,
    name: str,
    content: bytes,
) -> None:
    path = _upload_file(demo, actor, name, content)
    values = DocumentInput(owner_type=owner_type, owner_id=owner_id, name=name, path=path)
    attach_document(demo.session, actor, values=values)
