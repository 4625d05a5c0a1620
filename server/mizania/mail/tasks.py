from mizania.core.jobs import JobContext, PeriodicJob
from mizania.mail.mailer import Mailer


def list_jobs(context: JobContext, mailer: Mailer | None) -> list[PeriodicJob]:
    return []
