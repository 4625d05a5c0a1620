"""Assembles the Celery application, which runs the worker and beat."""

from celery import Celery

import mizania.tables  # noqa: F401
from mizania.auth import tasks as auth_tasks
from mizania.collections import tasks as collections_tasks
from mizania.core.database import create_database_engine, create_session_factory
from mizania.core.jobs import JobContext, PeriodicJob
from mizania.core.settings import Settings
from mizania.files import tasks as files_tasks
from mizania.integrations import Integrations
from mizania.mail import tasks as mail_tasks
from mizania.messaging import tasks as messaging_tasks
from mizania.paybill import tasks as paybill_tasks


def create_celery_app(settings: Settings, integrations: Integrations) -> Celery:
    app = Celery("mizania", broker=settings.celery_broker_url)
    _configure_state_directory(app, settings)
    app.conf.update(task_ignore_result=True, worker_prefetch_multiplier=1)
    # The engine connects on first use, so each forked worker process has its own connections.
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    context = JobContext(settings, session_factory)
    jobs = [
        *auth_tasks.list_jobs(context),
        *files_tasks.list_jobs(context),
        *mail_tasks.list_jobs(context, integrations.mailer),
        *messaging_tasks.list_jobs(context, integrations.sms_gateway),
        *paybill_tasks.list_jobs(context),
        *collections_tasks.list_jobs(context),
    ]
    for job in jobs:
        _schedule_job(app, job)
    return app


def _configure_state_directory(app: Celery, settings: Settings) -> None:
    directory = settings.storage_directory / "celery"
    queue_directory = directory / "queue"
    queue_directory.mkdir(parents=True, exist_ok=True)
    app.conf.beat_schedule_filename = str(directory / "beat-schedule")
    if settings.celery_broker_url.startswith("filesystem://"):
        app.conf.broker_transport = "mizania.core.file_broker:TolerantTransport"
        app.conf.worker_enable_remote_control = False
        app.conf.broker_transport_options = {
            "data_folder_in": str(queue_directory),
            "data_folder_out": str(queue_directory),
            "control_folder": str(directory / "control"),
        }


def _schedule_job(app: Celery, job: PeriodicJob) -> None:
    @app.task(name=job.name, shared=False)
    def run_job() -> None:
        job.run()

    # Runs that queue up behind a busy worker expire, because the next one does the same work.
    seconds = job.interval.total_seconds()
    app.add_periodic_task(seconds, run_job.s(), name=job.name, expires=max(seconds, 30))
