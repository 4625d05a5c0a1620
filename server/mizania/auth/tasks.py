from datetime import timedelta

from mizania.auth.cleanup import delete_expired_rows
from mizania.core.jobs import JobContext, PeriodicJob


def list_jobs(context: JobContext) -> list[PeriodicJob]:
    def clean_tables() -> None:
        with context.session_factory.begin() as session:
            delete_expired_rows(session)

    return [PeriodicJob("auth.delete_expired_rows", timedelta(hours=1), clean_tables)]
