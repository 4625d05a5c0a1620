"""What each role may do. The app receives the signed-in user's permissions from the API."""

from enum import StrEnum

from mizania.core.actor import Actor, Role


class Permission(StrEnum):
    MANAGE_CLIENTS = "manage_clients"
    CONTROL_CREDIT = "control_credit"
    VIEW_LOANS = "view_loans"
    APPLY_FOR_LOANS = "apply_for_loans"
    DECIDE_LOANS = "decide_loans"
    FOLLOW_UP_LOANS = "follow_up_loans"
    MANAGE_PAYMENTS = "manage_payments"
    SEND_SMS = "send_sms"
    SEND_BULK_SMS = "send_bulk_sms"
    MANAGE_FINANCE = "manage_finance"
    VIEW_REPORTS = "view_reports"
    MANAGE_HR = "manage_hr"
    ADMINISTER = "administer"


_OFFICER_PERMISSIONS = frozenset(
    {
        Permission.MANAGE_CLIENTS,
        Permission.VIEW_LOANS,
        Permission.APPLY_FOR_LOANS,
        Permission.FOLLOW_UP_LOANS,
        Permission.SEND_SMS,
    }
)

PERMISSIONS_BY_ROLE: dict[Role, frozenset[Permission]] = {
    Role.ADMIN: frozenset(Permission),
    Role.MANAGER: _OFFICER_PERMISSIONS
    | {
        Permission.CONTROL_CREDIT,
        Permission.DECIDE_LOANS,
        Permission.MANAGE_PAYMENTS,
        Permission.SEND_BULK_SMS,
        Permission.VIEW_REPORTS,
    },
    Role.OFFICER: _OFFICER_PERMISSIONS,
    Role.ACCOUNTANT: frozenset(
        {
            Permission.VIEW_LOANS,
            Permission.MANAGE_PAYMENTS,
            Permission.MANAGE_FINANCE,
            Permission.VIEW_REPORTS,
        }
    ),
    Role.HR: frozenset({Permission.MANAGE_HR}),
}

# Users in these roles are limited to their branch when they have one.
BRANCH_LIMITED_ROLES = frozenset({Role.OFFICER, Role.MANAGER})


def has_permission(actor: Actor, permission: Permission) -> bool:
    return actor.role is not None and permission in PERMISSIONS_BY_ROLE[actor.role]
