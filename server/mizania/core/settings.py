"""Process configuration, read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Settings that every process needs. An integration declares its own in its domain."""

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    callback_secret: SecretStr = Field(min_length=32)
    public_url: str = "http://localhost:8000"
    storage_directory: Path = Path("storage")
    signup_mode: Literal["first_only", "open"] = "first_only"
    password_hash_rounds: int = Field(default=12, ge=4, le=16)
    celery_broker_url: str = "filesystem://"
    support_email: str | None = None
