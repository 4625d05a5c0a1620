from mizania.core.jobs import JobContext, PeriodicJob


def list_jobs(context: JobContext) -> list[PeriodicJob]:
    return []
