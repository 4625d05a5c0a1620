from typing import Annotated
from uuid import UUID

from fastapi import Query, Request

from mizania.auth.dependencies import Administrator, require_permission
from mizania.auth.permissions import Permission
from mizania.collections import (
    bulk_sms,
    client_sms,
    daily_jobs,
    follow_ups,
    reminder_rules,
    worklists,
)
from mizania.collections.schemas.follow_ups import FollowUpInput, FollowUpQuery, FollowUpSummary
from mizania.collections.schemas.jobs import LastJobRuns, ReminderRuleSettings
from mizania.collections.schemas.sms import (
    BulkSmsDraft,
    BulkSmsInput,
    BulkSmsPreview,
    ClientSmsInput,
)
from mizania.collections.schemas.worklists import WorklistLoan, WorklistQuery, WorklistTotals
from mizania.core.actor import Actor
from mizania.core.pagination import Page
from mizania.core.routing import DatabaseSession, create_router
from mizania.messaging.dependencies import BulkSmsSender, OptionalSmsGateway, SmsSender
from mizania.messaging.schemas import SmsBatchSummary, SmsMessageSummary, SmsPreview

router = create_router("collections")

Collector = Annotated[Actor, require_permission(Permission.FOLLOW_UP_LOANS)]


@router.get("/collections/loans", response_model=Page[WorklistLoan])
def list_worklist_loans(
    session: DatabaseSession, actor: Collector, query: Annotated[WorklistQuery, Query()]
) -> object:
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
) -> object:
    return follow_ups.list_follow_ups(session, actor, query=query)


@router.post("/follow-ups", status_code=201)
def create_follow_up(
    session: DatabaseSession, actor: Collector, values: FollowUpInput
) -> FollowUpSummary:
    return follow_ups.create_follow_up(session, actor, values=values)


@router.post("/sms/messages/preview")
def preview_client_sms(
    session: DatabaseSession, actor: SmsSender, values: ClientSmsInput
) -> SmsPreview:
    return client_sms.preview_client_sms(session, actor, values=values)


@router.post("/sms/messages", response_model=SmsMessageSummary, status_code=201)
def send_client_sms(
    session: DatabaseSession, actor: SmsSender, gateway: OptionalSmsGateway, values: ClientSmsInput
) -> object:
    return client_sms.queue_client_sms(session, actor, gateway, values=values)


@router.post("/sms/batches/preview")
def preview_bulk_sms(
    session: DatabaseSession, actor: BulkSmsSender, draft: BulkSmsDraft
) -> BulkSmsPreview:
    return bulk_sms.preview_bulk_sms(session, actor, draft=draft)


@router.post("/sms/batches", status_code=201)
def send_bulk_sms(
    session: DatabaseSession,
    actor: BulkSmsSender,
    gateway: OptionalSmsGateway,
    values: BulkSmsInput,
) -> SmsBatchSummary:
    return bulk_sms.queue_bulk_sms(session, actor, gateway, values=values)


@router.get("/settings/reminders", response_model=ReminderRuleSettings)
def get_reminder_rule(session: DatabaseSession, actor: Administrator) -> object:
    return reminder_rules.get_reminder_rule(session, actor)


@router.put("/settings/reminders", response_model=ReminderRuleSettings)
def update_reminder_rule(
    session: DatabaseSession, actor: Administrator, values: ReminderRuleSettings
) -> object:
    return reminder_rules.update_reminder_rule(
        session, actor, days_before=values.days_before, days_after=values.days_after
    )


@router.get("/jobs/daily")
def get_last_job_runs(session: DatabaseSession, actor: Administrator) -> LastJobRuns:
    return daily_jobs.get_last_runs(session, actor)


@router.post("/jobs/daily")
def run_daily_jobs(request: Request, session: DatabaseSession, actor: Administrator) -> LastJobRuns:
    """Run the overdue check, then the reminders. Each batch of loans commits on its own."""
    daily_jobs.run_daily_jobs(request.app.state.session_factory, actor)
    return daily_jobs.get_last_runs(session, actor)
