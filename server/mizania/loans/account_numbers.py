"""Loan account numbers, which clients type as the Paybill reference."""

from sqlalchemy import exists, or_, select, update
from sqlalchemy.orm import Session
from stdnum import damm

from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.institutions.models import Institution
from mizania.loans.models import Loan


def generate_account_no(session: Session, actor: Actor) -> str:
    """Return `LN`, the next sequence number and a check digit.

    The Damm check digit catches every single wrong digit and every adjacent transposition.
    """
    while True:
        sequence = session.scalar(
            update(Institution)
            .where(Institution.id == actor.institution_id)
            .values(last_loan_sequence=Institution.last_loan_sequence + 1)
            .returning(Institution.last_loan_sequence)
        )
        account_no = f"LN{sequence}{damm.calc_check_digit(str(sequence))}"
        if not _is_reference_taken(session, actor, account_no):
            return account_no


def _is_reference_taken(session: Session, actor: Actor, reference: str) -> bool:
    """An imported loan's number or a passport number can have the same form."""
    is_loan = exists().where(
        Loan.institution_id == actor.institution_id, Loan.account_key == reference
    )
    is_client = exists().where(
        Client.institution_id == actor.institution_id, Client.national_id == reference
    )
    return bool(session.scalar(select(or_(is_loan, is_client))))
