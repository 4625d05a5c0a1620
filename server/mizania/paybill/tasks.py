from datetime import timedelta
from functools import partial

from mizania.core.jobs import JobContext, PeriodicJob
from mizania.paybill.processing import drain_spool
from mizania.paybill.spool import Spool


def list_jobs(context: JobContext) -> list[PeriodicJob]:
    """API processes match on arrival. This job takes what a stopped one left in the spool."""
    run = partial(drain_spool, Spool(context.settings), context.session_factory)
    return [PeriodicJob("paybill.drain_spool", timedelta(seconds=15), run)]
