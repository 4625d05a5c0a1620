from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth import users
from mizania.auth.dependencies import Administrator
from mizania.auth.models import StaffUser
from mizania.auth.schemas import UserInput, UserPasswordInput, UserQuery, UserSummary, UserUpdate
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import AppSettings, DatabaseSession, create_router
from mizania.core.scope import get_in_scope

router = create_router("users")


@router.get("/users", response_model=Page[UserSummary])
def list_users(
    session: DatabaseSession, actor: Administrator, query: Annotated[UserQuery, Query()]
) -> ResultPage[StaffUser]:
    return users.list_users(session, actor, query)


@router.post("/users", response_model=UserSummary, status_code=201)
def create_user(
    session: DatabaseSession, settings: AppSettings, actor: Administrator, body: UserInput
) -> StaffUser:
    return users.create_user(session, actor, settings, body)


@router.get("/users/{user_id}", response_model=UserSummary)
def get_user(session: DatabaseSession, actor: Administrator, user_id: UUID) -> StaffUser:
    return get_in_scope(session, actor, StaffUser, user_id)


@router.put("/users/{user_id}", response_model=UserSummary)
def update_user(
    session: DatabaseSession, actor: Administrator, user_id: UUID, body: UserUpdate
) -> StaffUser:
    return users.update_user(session, actor, user_id=user_id, values=body)


@router.put("/users/{user_id}/password", status_code=204)
def set_user_password(
    session: DatabaseSession,
    settings: AppSettings,
    actor: Administrator,
    user_id: UUID,
    body: UserPasswordInput,
) -> None:
    users.set_user_password(session, actor, settings, user_id=user_id, password=body.password)
