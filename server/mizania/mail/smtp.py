"""Sends email through the SMTP server named by the `SMTP_*` environment variables."""

import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from smtplib import SMTP, SMTP_SSL
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from mizania.core.settings import load_settings
from mizania.mail.mailer import Mailer


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", env_ignore_empty=True)

    host: str | None = None
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str = "Mizania <no-reply@localhost>"
    timeout_seconds: float = Field(default=20, gt=0)


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    settings: SmtpSettings

    def send(self, message: EmailMessage) -> None:
        settings = self.settings
        message["From"] = settings.sender
        with self._connect() as connection:
            if settings.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.username:
                connection.login(settings.username, settings.password.get_secret_value())
            connection.send_message(message)

    def _connect(self) -> SMTP:
        port, timeout = self.settings.port, self.settings.timeout_seconds
        if self.settings.security == "tls":
            return SMTP_SSL(self.host, port, timeout=timeout, context=ssl.create_default_context())
        return SMTP(self.host, port, timeout=timeout)


def create_smtp_mailer() -> Mailer | None:
    settings = load_settings(SmtpSettings)
    return SmtpMailer(settings.host, settings) if settings.host else None
