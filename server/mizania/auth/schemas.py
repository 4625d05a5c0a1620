from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from mizania.auth.permissions import Permission
from mizania.core.actor import Role
from mizania.core.pagination import SearchPageQuery
from mizania.core.schemas import ApiModel, Name
from mizania.institutions.schemas import InstitutionSummary
from mizania.mail.addresses import EmailAddress

NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
EnteredSecret = Annotated[str, StringConstraints(min_length=1, max_length=128)]


class CurrentUser(ApiModel):
    """`branch_id` is the only branch that the user may access; None means every branch."""

    id: UUID
    name: str
    email: str
    role: Role
    branch_id: UUID | None
    branch_name: str | None
    permissions: list[Permission]
    institution: InstitutionSummary


class AuthTokens(ApiModel):
    access_token: str
    refresh_token: str
    user: CurrentUser


class LoginInput(ApiModel):
    email: EmailAddress
    password: EnteredSecret


class RefreshInput(ApiModel):
    refresh_token: EnteredSecret


class ProfileInput(ApiModel):
    name: Name


class PasswordChangeInput(ApiModel):
    current_password: EnteredSecret
    new_password: NewPassword


class ResetRequestInput(ApiModel):
    email: EmailAddress


class ResetConfirmationInput(ApiModel):
    email: EmailAddress
    code: EnteredSecret
    new_password: NewPassword


class UserFields(ApiModel):
    name: Name
    email: EmailAddress
    role: Role
    branch_id: UUID | None = None


class UserInput(UserFields):
    password: NewPassword


class UserUpdate(UserFields):
    active: bool


class UserPasswordInput(ApiModel):
    password: NewPassword


class UserQuery(SearchPageQuery):
    role: Role | None = None


class UserSummary(ApiModel):
    id: UUID
    institution_id: UUID
    name: str
    email: str
    role: Role
    branch_id: UUID | None
    branch_name: str | None
    active: bool
    created_at: datetime
