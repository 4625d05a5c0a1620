from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import Administrator, SignedInActor
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.institutions import lookup, service
from mizania.institutions.models import Branch, Institution
from mizania.institutions.schemas import (
    BranchInput,
    BranchQuery,
    BranchSummary,
    InstitutionDetail,
    InstitutionUpdate,
)

router = create_router("institutions")


@router.get("/settings/institution", response_model=InstitutionDetail)
def get_institution(session: DatabaseSession, actor: Administrator) -> Institution:
    return lookup.get_institution(session, actor)


@router.put("/settings/institution", response_model=InstitutionDetail)
def update_institution(
    session: DatabaseSession, actor: Administrator, body: InstitutionUpdate
) -> Institution:
    return service.rename_institution(session, actor, name=body.name)


@router.get("/branches", response_model=Page[BranchSummary])
def list_branches(
    session: DatabaseSession, actor: SignedInActor, query: Annotated[BranchQuery, Query()]
) -> ResultPage[Branch]:
    return service.list_branches(session, actor, query)


@router.post("/branches", response_model=BranchSummary, status_code=201)
def create_branch(session: DatabaseSession, actor: Administrator, body: BranchInput) -> Branch:
    return service.create_branch(session, actor, name=body.name)


@router.put("/branches/{branch_id}", response_model=BranchSummary)
def update_branch(
    session: DatabaseSession, actor: Administrator, branch_id: UUID, body: BranchInput
) -> Branch:
    return service.rename_branch(session, actor, branch_id=branch_id, name=body.name)
