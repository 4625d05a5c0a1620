"""Secret URL segments that authenticate provider callbacks, which carry no signature."""

import hmac
import re
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from mizania.core.errors import ForbiddenError
from mizania.core.settings import Settings

CallbackPurpose = Literal["paybill", "ussd"]

# Hexadecimal only, because Safaricom refuses URLs that contain words such as "sql" or "exe".
_TOKEN_PATTERN = re.compile(r"(?P<institution>[0-9a-f]{32})(?P<version>[0-9a-f]{4})[0-9a-f]{32}")


@dataclass(frozen=True)
class CallbackIdentity:
    institution_id: UUID
    version: int


def create_callback_token(
    settings: Settings, purpose: CallbackPurpose, identity: CallbackIdentity
) -> str:
    payload = f"{identity.institution_id.hex}{identity.version:04x}"
    secret = settings.callback_secret.get_secret_value().encode()
    signature = hmac.new(secret, f"{purpose}:{payload}".encode(), "sha256").hexdigest()
    return payload + signature[:32]


def verify_callback_token(
    settings: Settings, purpose: CallbackPurpose, token: str
) -> CallbackIdentity:
    """Check the signature without the database. The caller checks that `version` is current."""
    match = _TOKEN_PATTERN.fullmatch(token)
    if match:
        identity = CallbackIdentity(UUID(match["institution"]), int(match["version"], 16))
        if hmac.compare_digest(token, create_callback_token(settings, purpose, identity)):
            return identity
    raise ForbiddenError(f"{purpose} callback token has an invalid signature")
