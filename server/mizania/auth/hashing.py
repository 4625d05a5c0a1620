"""One-way forms of passwords, tokens and codes."""

import hmac
from functools import cache

from passlib.context import CryptContext

from mizania.core.settings import Settings


def hash_password(settings: Settings, password: str) -> str:
    return str(_get_password_context(settings.password_hash_rounds).hash(password))


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""
    context = _get_password_context(settings.password_hash_rounds)
    return bool(context.verify(password, password_hash))


def compute_digest(settings: Settings, value: str) -> str:
    """Keyed, so that a copy of the database does not allow a search for short values."""
    secret = settings.secret_key.get_secret_value().encode()
    return hmac.new(secret, value.encode(), "sha256").hexdigest()


@cache
def _get_password_context(rounds: int) -> CryptContext:
    # Plain bcrypt reads only a password's first 72 bytes.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
