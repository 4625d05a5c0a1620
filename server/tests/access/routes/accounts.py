from uuid import uuid4

from tests.access.rules import (
    ADMIN,
    EVERY_ROLE,
    OFFICER,
    Sample,
    Scope,
    declare_public_route,
    protected_route,
)
from tests.support.accounts import PASSWORD, build_user_body, give_password

declare_public_route("POST /institutions", reason="SIGNUP_MODE decides who may create one")
declare_public_route("POST /auth/login", reason="checks the password, with a rate limit")
declare_public_route("POST /auth/refresh", reason="checks the refresh token")
declare_public_route("POST /auth/reset", reason="only emails the account's owner")
declare_public_route("POST /auth/reset/confirm", reason="checks the code, with a rate limit")


@protected_route("POST /auth/logout", roles=EVERY_ROLE, scope=Scope.CALLER)
def sign_out(lender, user):
    return Sample()


@protected_route("GET /auth/me", roles=EVERY_ROLE, scope=Scope.BRANCH)
def get_current_user(lender, user):
    return Sample(marker=user.id)


@protected_route("PUT /auth/me", roles=EVERY_ROLE, scope=Scope.CALLER)
def update_profile(lender, user):
    return Sample(json={"name": "Mary Atieno"})


@protected_route("PUT /auth/password", roles=EVERY_ROLE, scope=Scope.CALLER)
def change_password(lender, user):
    give_password(lender, user)
    return Sample(json={"currentPassword": PASSWORD, "newPassword": uuid4().hex})


@protected_route("GET /settings/institution", roles=[ADMIN], scope=Scope.INSTITUTION)
def get_institution(lender, user):
    return Sample(marker=lender.institution.id)


@protected_route("PUT /settings/institution", roles=[ADMIN], scope=Scope.CALLER)
def update_institution(lender, user):
    return Sample(json={"name": "Imara Credit"})


@protected_route("GET /branches", roles=EVERY_ROLE, scope=Scope.BRANCH)
def list_branches(lender, user):
    return Sample(marker=lender.branch.id)


@protected_route("POST /branches", roles=[ADMIN], scope=Scope.CALLER)
def create_branch(lender, user):
    return Sample(json={"name": "Thika"})


@protected_route("PUT /branches/{branch_id}", roles=[ADMIN], scope=Scope.INSTITUTION)
def update_branch(lender, user):
    return Sample(path={"branch_id": lender.branch.id}, json={"name": "Thika"})


@protected_route("GET /users", roles=[ADMIN], scope=Scope.INSTITUTION)
def list_users(lender, user):
    return Sample(marker=lender.officer.id)


@protected_route("POST /users", roles=[ADMIN], scope=Scope.INSTITUTION)
def create_user(lender, user):
    return Sample(json=build_user_body(role=OFFICER, branchId=lender.branch.id))


@protected_route("GET /users/{user_id}", roles=[ADMIN], scope=Scope.INSTITUTION)
def get_user(lender, user):
    return Sample(path={"user_id": lender.officer.id})


@protected_route("PUT /users/{user_id}", roles=[ADMIN], scope=Scope.INSTITUTION)
def update_user(lender, user):
    return Sample(path={"user_id": lender.officer.id}, json=build_user_body(active=True))


@protected_route("PUT /users/{user_id}/password", roles=[ADMIN], scope=Scope.INSTITUTION)
def set_user_password(lender, user):
    return Sample(path={"user_id": lender.officer.id}, json={"password": PASSWORD})
