from datetime import timedelta
from functools import partial

from mizania.core.jobs import JobContext, PeriodicJob
from mizania.messaging.gateway import SmsGateway
from mizania.messaging.sending import process_outbox


def list_jobs(context: JobContext, gateway: SmsGateway | None) -> list[PeriodicJob]:
    run = partial(process_outbox, context.session_factory, gateway)
    return [PeriodicJob("messaging.process_outbox", timedelta(seconds=5), run)]
