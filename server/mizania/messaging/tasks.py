from mizania.core.jobs import JobContext, PeriodicJob
from mizania.messaging.gateway import SmsGateway


def list_jobs(context: JobContext, gateway: SmsGateway | None) -> list[PeriodicJob]:
    return []
