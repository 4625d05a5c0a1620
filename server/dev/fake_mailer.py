from mizania.core.settings import Settings
from mizania.mail.mailer import Mailer


def create_dev_mailer(settings: Settings) -> Mailer | None:
    return None
