"""Runs the overdue check and the reminders, on their schedule or on request."""

import logging
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.collections.models import DailyJob, JobRun
from mizania.collections.overdue_check import list_loans_to_replay, replay_loans
from mizania.collections.reminders import list_loans_to_remind, queue_reminders
from mizania.collections.schemas.jobs import LastJobRuns
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.database import SessionFactory
from mizania.core.scope import select_in_scope
from mizania.institutions.lookup import create_system_actor
from mizania.institutions.models import Institution

logger = logging.getLogger(__name__)

# Small, because a payment to one of a batch's loans waits until the batch commits.
BATCH_SIZE = 200
FAILURE_RETRY_DELAY = timedelta(hours=1)


@dataclass(frozen=True)
class _JobDefinition:
    # The local times between which a scheduled run may start.
    earliest_start: time
    latest_start: time
    list_loan_ids: Callable[[Session, Actor], Sequence[UUID]]
    process_loans: Callable[[Session, Actor, Sequence[UUID]], int]


# In running order: reminders state the figures that the overdue check stores.
_DEFINITIONS = {
    DailyJob.OVERDUE_CHECK: _JobDefinition(time.min, time.max, list_loans_to_replay, replay_loans),
    DailyJob.REMINDERS: _JobDefinition(time(8), time(20), list_loans_to_remind, queue_reminders),
}


def run_due_jobs(session_factory: SessionFactory) -> None:
    """Run, for every institution, each job whose local time has come and that has not run since."""
    with session_factory() as session:
        actors = [create_system_actor(item) for item in session.scalars(select(Institution))]
    for actor in actors:
        try:
            run_due_jobs_of_institution(session_factory, actor)
        except Exception:
            logger.exception("Daily jobs failed for institution %s", actor.institution_id)


def run_due_jobs_of_institution(session_factory: SessionFactory, actor: Actor) -> None:
    for job in _DEFINITIONS:
        with session_factory() as session:
            last_run = _get_last_run(session, actor, job)
        if _is_due(job, last_run, get_now().astimezone(ZoneInfo(actor.timezone))):
            _run_job(session_factory, actor, job)


def run_daily_jobs(session_factory: SessionFactory, actor: Actor) -> None:
    for job in _DEFINITIONS:
        _run_job(session_factory, actor, job)


def get_last_runs(session: Session, actor: Actor) -> LastJobRuns:
    return LastJobRuns.model_validate({job: _get_last_run(session, actor, job) for job in DailyJob})


def _get_last_run(session: Session, actor: Actor, job: DailyJob) -> JobRun | None:
    statement = select_in_scope(actor, JobRun).where(JobRun.job == job)
    return session.scalar(statement.order_by(JobRun.started_at.desc()).limit(1))


def _is_due(job: DailyJob, last_run: JobRun | None, local_now: datetime) -> bool:
    definition = _DEFINITIONS[job]
    if not definition.earliest_start <= local_now.time() <= definition.latest_start:
        return False
    scheduled_at = datetime.combine(local_now.date(), definition.earliest_start, local_now.tzinfo)
    if last_run is None or last_run.started_at < scheduled_at:
        return True
    return last_run.failed_count > 0 and local_now - last_run.started_at >= FAILURE_RETRY_DELAY


def _run_job(session_factory: SessionFactory, actor: Actor, job: DailyJob) -> None:
    started_at = get_now()
    with session_factory() as session:
        loan_ids = _DEFINITIONS[job].list_loan_ids(session, actor)
    run = JobRun(
        institution_id=actor.institution_id,
        job=job,
        started_at=started_at,
        started_by=actor.user_id,
        checked_count=len(loan_ids),
        result_count=0,
        failed_count=0,
    )
    for start in range(0, len(loan_ids), BATCH_SIZE):
        _process_batch(session_factory, actor, run, loan_ids[start : start + BATCH_SIZE])
    with session_factory.begin() as session:
        create_record(session, actor, run, action="job_run.finished")


def _process_batch(
    session_factory: SessionFactory, actor: Actor, run: JobRun, loan_ids: Sequence[UUID]
) -> None:
    """Process the loans in one transaction. If that fails, give each loan its own."""
    try:
        with session_factory.begin() as session:
            result_count = _DEFINITIONS[run.job].process_loans(session, actor, loan_ids)
    except OperationalError:
        # The database failed, not a loan. The run stops, and the scheduler starts it again.
        raise
    except Exception:
        if len(loan_ids) == 1:
            logger.exception("Job %s failed for loan %s", run.job, loan_ids[0])
            run.failed_count += 1
        else:
            for loan_id in loan_ids:
                _process_batch(session_factory, actor, run, [loan_id])
    else:
        run.result_count += result_count
