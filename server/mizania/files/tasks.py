from datetime import timedelta
from functools import partial

from sqlalchemy import select

from mizania.core.clock import get_now
from mizania.core.jobs import JobContext, PeriodicJob
from mizania.files.models import StoredFile
from mizania.files.storage import delete_content

UNCLAIMED_RETENTION = timedelta(days=30)
BATCH_SIZE = 1000


def list_jobs(context: JobContext) -> list[PeriodicJob]:
    run = partial(delete_unclaimed_files, context)
    return [PeriodicJob("files.delete_unclaimed_files", timedelta(hours=1), run)]


def delete_unclaimed_files(context: JobContext) -> None:
    """Delete uploads that no record claimed, and files that their records released."""
    statement = (
        select(StoredFile)
        .where(StoredFile.unclaimed_since < get_now() - UNCLAIMED_RETENTION)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    with context.session_factory.begin() as session:
        for file in session.scalars(statement).all():
            delete_content(context.settings, file)
            session.delete(file)
