from datetime import timedelta
from functools import partial

from mizania.collections.daily_jobs import run_due_jobs
from mizania.core.jobs import JobContext, PeriodicJob


def list_jobs(context: JobContext) -> list[PeriodicJob]:
    run = partial(run_due_jobs, context.session_factory)
    return [PeriodicJob("collections.run_due_jobs", timedelta(minutes=1), run)]
