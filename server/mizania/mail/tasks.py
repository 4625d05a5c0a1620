from datetime import timedelta
from functools import partial

from mizania.core.jobs import JobContext, PeriodicJob
from mizania.mail.delivery import delete_expired_emails, deliver_due_emails
from mizania.mail.mailer import Mailer


def list_jobs(context: JobContext, mailer: Mailer | None) -> list[PeriodicJob]:
    def clean_outbox() -> None:
        with context.session_factory.begin() as session:
            delete_expired_emails(session)

    jobs = [PeriodicJob("mail.clean_outbox", timedelta(hours=1), clean_outbox)]
    if mailer:
        deliver_outbox = partial(deliver_due_emails, context.session_factory, mailer)
        jobs.append(PeriodicJob("mail.deliver_outbox", timedelta(seconds=5), deliver_outbox))
    return jobs
