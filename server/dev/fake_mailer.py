"""A mailer that saves each email as an .eml file and prints it."""

import sys
from dataclasses import dataclass
from email.message import EmailMessage
from pathlib import Path

from mizania.core.models import generate_id
from mizania.core.settings import Settings
from mizania.mail.mailer import Mailer


@dataclass(frozen=True)
class FileMailer:
    output_directory: Path

    def send(self, message: EmailMessage) -> None:
        self.output_directory.mkdir(parents=True, exist_ok=True)
        path = self.output_directory / f"{generate_id()}.eml"
        path.write_bytes(message.as_bytes())
        body = message.get_body(("plain",))
        text = body.get_content() if body else ""
        heading = f"Email to {message['To']}: {message['Subject']}\nSaved as {path}"
        # Celery redirects sys.stdout to its log.
        print(f"\n{heading}\n\n{text}", file=sys.__stdout__, flush=True)


def create_dev_mailer(settings: Settings) -> Mailer:
    return FileMailer(settings.storage_directory / "mail")
