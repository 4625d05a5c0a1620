"""The institution's clients by national ID, read once for a whole file."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.scope import build_scope_filter


class KnownClient(NamedTuple):
    id: UUID
    national_id: str
    full_name: str
    phone: str


def strip_leading_zeros(national_id: str) -> str:
    """Return what is left of an ID that a spreadsheet stored as a number."""
    return national_id.lstrip("0")


class KnownClients:
    def __init__(self, session: Session, actor: Actor) -> None:
        rows = session.execute(
            select(Client.id, Client.national_id, Client.full_name, Client.phone).where(
                build_scope_filter(actor, Client)
            )
        )
        self.by_national_id = {row.national_id: KnownClient(*row) for row in rows}
        self._by_stripped_id = {
            strip_leading_zeros(national_id): client
            for national_id, client in self.by_national_id.items()
        }

    def find_client(self, national_id: str) -> KnownClient | None:
        exact_match = self.by_national_id.get(national_id)
        return exact_match or self._by_stripped_id.get(strip_leading_zeros(national_id))
