"""Which clients may receive an SMS."""

import re
from typing import NamedTuple
from uuid import UUID

import phonenumbers
from phonenumbers import PhoneNumberType

from mizania.clients.models import Client, ClientStatus
from mizania.core.phone import normalize_phone
from mizania.messaging.errors import SmsClientBlacklistedError, SmsInvalidNumberError

_KENYAN_MOBILE_NUMBER = re.compile(r"\+254[17]\d{8}")
_MOBILE_NUMBER_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)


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


def is_mobile_number(phone: str) -> bool:
    if _KENYAN_MOBILE_NUMBER.fullmatch(phone):
        return True
    e164 = normalize_phone(phone)
    return e164 is not None and (
        phonenumbers.number_type(phonenumbers.parse(e164)) in _MOBILE_NUMBER_TYPES
    )


def check_client_can_receive_sms(client: Client) -> None:
    if client.status is ClientStatus.BLACKLISTED:
        raise SmsClientBlacklistedError(f"client {client.id} is blacklisted")
    if not is_mobile_number(client.phone):
        raise SmsInvalidNumberError(f"the phone of client {client.id} is not a mobile number")
