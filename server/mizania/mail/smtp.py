from mizania.mail.mailer import Mailer


def create_smtp_mailer() -> Mailer | None:
    return None
