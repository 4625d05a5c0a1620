"""Support tickets in each status."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import cycle
from typing import NamedTuple

import time_machine
from sqlalchemy import delete

from dev.demo.context import DemoContext
from mizania.core.actor import Role
from mizania.core.clock import get_start_of_day
from mizania.mail.models import OutboxEmail
from mizania.support.schemas import TicketInput
from mizania.support.service import close_ticket, create_ticket, reply_to_ticket


class DemoTicket(NamedTuple):
    role: Role
    age_days: int
    subject: str
    body: str
    # Written in turn by the administrator and the author.
    replies: Sequence[str] = ()
    is_closed: bool = False


_TICKETS = [
    DemoTicket(
        Role.OFFICER,
        12,
        "I cannot find a Thika client",
        "A client from Thika came to our office today and she does not appear in my search.",
        [
            "Officers see only their own branch. Ask David to look her up for you.",
            "He found her, thank you.",
        ],
        is_closed=True,
    ),
    DemoTicket(
        Role.HR,
        6,
        "Should Saturdays count as working days?",
        "Nakuru wants to open on Saturday mornings from next quarter. What changes in payroll?",
        ["We stay on Monday to Friday for now. I will add Saturday if the board agrees."],
    ),
    DemoTicket(
        Role.ACCOUNTANT,
        3,
        "New expense category for insurance",
        "The motorbike cover is due next month. Please add an Insurance category.",
    ),
    DemoTicket(
        Role.OFFICER,
        1,
        "Client paid with her phone number as the account",
        "She showed me the M-PESA message, but her balance has not changed.",
        ["It is waiting under Unmatched. Peter will assign it to her loan."],
    ),
]


def seed_support(demo: DemoContext) -> None:
    for ticket in _TICKETS:
        _create_ticket(demo, ticket)
    # The tickets are in the past, so their notifications are not sent now.
    demo.session.execute(delete(OutboxEmail))


def _create_ticket(demo: DemoContext, ticket: DemoTicket) -> None:
    session, settings, author = demo.session, demo.settings, demo.actors[ticket.role]
    day_start = get_start_of_day(demo.today - timedelta(days=ticket.age_days), author.timezone)
    with time_machine.travel(day_start + timedelta(hours=10, minutes=12)) as traveller:
        values = TicketInput(subject=ticket.subject, body=ticket.body)
        ticket_id = create_ticket(session, author, settings=settings, values=values).id
        for writer, body in zip(
            cycle([demo.actors[Role.ADMIN], author]), ticket.replies, strict=False
        ):
            traveller.shift(timedelta(minutes=47))
            reply_to_ticket(session, writer, settings=settings, ticket_id=ticket_id, body=body)
        if ticket.is_closed:
            close_ticket(session, author, ticket_id=ticket_id)
