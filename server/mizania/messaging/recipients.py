"""Which clients may receive an SMS."""

from typing import NamedTuple
from uuid import UUID

from mizania.clients.models import Client, ClientStatus
from mizania.core.phone import is_mobile_number
from mizania.messaging.errors import SmsClientBlacklistedError, SmsInvalidNumberError


class Recipient(NamedTuple):
    """The columns of a client that a message needs, in the order of `RECIPIENT_COLUMNS`."""

    client_id: UUID
    branch_id: UUID
    name: str
    phone: str
    status: ClientStatus

    @property
    def can_receive_sms(self) -> bool:
        return self.status is not ClientStatus.BLACKLISTED and is_mobile_number(self.phone)


RECIPIENT_COLUMNS = (Client.id, Client.branch_id, Client.full_name, Client.phone, Client.status)


def check_client_can_receive_sms(client: Client) -> None:
    if client.status is ClientStatus.BLACKLISTED:
        raise SmsClientBlacklistedError(f"client {client.id} is blacklisted")
    if not is_mobile_number(client.phone):
        raise SmsInvalidNumberError(f"the phone of client {client.id} is not a mobile number")
