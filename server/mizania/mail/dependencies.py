from fastapi import Request

from mizania.mail.errors import MailNotConfiguredError


async def require_mailer(request: Request) -> None:
    """Refuse a request whose only purpose is an email that could never be delivered."""
    if request.app.state.mailer is None:
        raise MailNotConfiguredError("SMTP_HOST is not set, so this server cannot send email")
