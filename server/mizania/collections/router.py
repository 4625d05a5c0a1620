from typing import Annotated
from uuid import UUID

from fastapi import Query, Request

from mizania.auth.dependencies import (
    Administrator,
    BulkSmsSender,
    Collector,
    SmsSender,
)
from mizania.collections import (
    bulk_sms,
    client_sms,
    daily_jobs,
    follow_ups,
    reminder_rules,
    worklists,
)
from mizania.collections.models import ReminderRule
from mizania.collections.schemas.follow_ups import FollowUpInput, FollowUpQuery, FollowUpSummary
from mizania.collections.schemas.jobs import LastJobRuns, ReminderRuleSettings
from mizania.collections.schemas.sms import (
    BulkSmsDraft,
    BulkSmsInput,
    BulkSmsPreview,
    ClientSmsInput,
)
from mizania.collections.schemas.worklists import WorklistLoan, WorklistQuery, WorklistTotals
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.messaging.dependencies import OptionalSmsGateway
from mizania.messaging.models import SmsMessage
from mizania.messaging.schemas import SmsBatchSummary, SmsMessageSummary, SmsPreview

router = create_router("collections")


@router.get("/collections/loans", response_model=Page[WorklistLoan])
def list_worklist_loans(
    session: DatabaseSession, actor: Collector, query: Annotated[WorklistQuery, Query()]
) -> ResultPage[WorklistLoan]:
    return worklists.list_worklist(session, actor, query=query)


@router.get("/collections/totals")
def get_worklist_totals(
    session: DatabaseSession,
    actor: Collector,
    branch_id: Annotated[UUID | None, Query(alias="branchId")] = None,
) -> WorklistTotals:
    return worklists.get_worklist_totals(session, actor, branch_id=branch_id)


@router.get("/follow-ups", response_model=Page[FollowUpSummary])
def list_follow_ups(
    session: DatabaseSession, actor: Collector, query: Annotated[FollowUpQuery, Query()]
) -> ResultPage[FollowUpSummary]:
    return follow_ups.list_follow_ups(session, actor, query=query)


@router.post("/follow-ups", status_code=201)
def create_follow_up(
    session: DatabaseSession, actor: Collector, body: FollowUpInput
) -> FollowUpSummary:
    return follow_ups.create_follow_up(session, actor, values=body)


@router.post("/sms/messages/preview")
def preview_client_sms(
    session: DatabaseSession, actor: SmsSender, body: ClientSmsInput
) -> SmsPreview:
    return client_sms.preview_client_sms(session, actor, values=body)


@router.post("/sms/messages", response_model=SmsMessageSummary, status_code=201)
def send_client_sms(
    session: DatabaseSession, actor: SmsSender, gateway: OptionalSmsGateway, body: ClientSmsInput
) -> SmsMessage:
    return client_sms.queue_client_sms(session, actor, gateway, values=body)


@router.post("/sms/batches/preview")
def preview_bulk_sms(
    session: DatabaseSession, actor: BulkSmsSender, body: BulkSmsDraft
) -> BulkSmsPreview:
    return bulk_sms.preview_bulk_sms(session, actor, draft=body)


@router.post("/sms/batches", status_code=201)
def send_bulk_sms(
    session: DatabaseSession,
    actor: BulkSmsSender,
    gateway: OptionalSmsGateway,
    body: BulkSmsInput,
) -> SmsBatchSummary:
    return bulk_sms.queue_bulk_sms(session, actor, gateway, values=body)


@router.get("/settings/reminders", response_model=ReminderRuleSettings)
def get_reminder_rule(session: DatabaseSession, actor: Administrator) -> ReminderRule:
    return reminder_rules.get_reminder_rule(session, actor)


@router.put("/settings/reminders", response_model=ReminderRuleSettings)
def update_reminder_rule(
    session: DatabaseSession, actor: Administrator, body: ReminderRuleSettings
) -> ReminderRule:
    return reminder_rules.update_reminder_rule(
        session, actor, days_before=body.days_before, days_after=body.days_after
    )


@router.get("/jobs/daily")
def get_last_job_runs(session: DatabaseSession, actor: Administrator) -> LastJobRuns:
    return daily_jobs.get_last_runs(session, actor)


@router.post("/jobs/daily")
def run_daily_jobs(request: Request, session: DatabaseSession, actor: Administrator) -> LastJobRuns:
    """Run the overdue check, then the reminders. Each batch of loans commits on its own."""
    daily_jobs.run_daily_jobs(request.app.state.session_factory, actor)
    return daily_jobs.get_last_runs(session, actor)
