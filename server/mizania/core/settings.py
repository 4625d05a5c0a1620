"""Process configuration, read from environment variables."""

from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class Settings(BaseSettings):
    """Settings that every process needs. An integration declares its own in its domain."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    callback_secret: SecretStr = Field(min_length=32)
    public_url: str = Field(default="http://localhost:8000", pattern=r"^https?://\S+$")
    storage_directory: Path = Path("storage")
    signup_mode: Literal["first_only", "open"] = "first_only"
    password_hash_rounds: int = Field(default=12, ge=4, le=16)
    celery_broker_url: str = "filesystem://"
    support_email: str | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit naming each missing or invalid variable but not its value."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        lines = ["Mizania cannot start. Correct these environment variables:"]
        for failure in error.errors():
            name = prefix + "".join(map(str, failure["loc"])).upper()
            problem = "is not set" if failure["type"] == "missing" else failure["msg"]
            lines.append(f"  {name}: {problem}")
        raise SystemExit("\n".join(lines)) from None
