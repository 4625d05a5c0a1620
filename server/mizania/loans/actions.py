"""The actions that a loan's screen offers, and why one is unavailable to its user.

This is advice for the app. Each service function enforces its own rules under a lock.
"""

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from mizania.auth.models import StaffUser
from mizania.auth.permissions import (
    BRANCH_LIMITED_ROLES,
    PERMISSIONS_BY_ROLE,
    Permission,
    has_permission,
)
from mizania.clients.models import ClientStatus
from mizania.core.actor import Actor
from mizania.core.scope import build_scope_filter
from mizania.loans.credit_limit import compute_available_limit
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState
from mizania.loans.schemas.outputs import LoanAction, LoanActionName, UnavailableReason

_PERMISSIONS_BY_ACTION = {
    LoanActionName.APPROVE: Permission.DECIDE_LOANS,
    LoanActionName.REJECT: Permission.DECIDE_LOANS,
    LoanActionName.DISBURSE: Permission.DECIDE_LOANS,
    LoanActionName.RECORD_PAYMENT: Permission.MANAGE_PAYMENTS,
    LoanActionName.ADD_FOLLOW_UP: Permission.FOLLOW_UP_LOANS,
    LoanActionName.WAIVE_PENALTY: Permission.DECIDE_LOANS,
    LoanActionName.REFUND_CREDIT: Permission.DECIDE_LOANS,
    LoanActionName.MOVE_CREDIT: Permission.DECIDE_LOANS,
    LoanActionName.WRITE_OFF: Permission.DECIDE_LOANS,
}

_APPROVER_ROLES = [
    role
    for role, permissions in PERMISSIONS_BY_ROLE.items()
    if Permission.DECIDE_LOANS in permissions
]


def list_loan_actions(session: Session, actor: Actor, loan: Loan) -> list[LoanAction]:
    return [
        LoanAction(name=name, unavailable_reason=_find_reason(session, actor, loan, name))
        for name in _list_applicable_actions(loan)
    ]


def _list_applicable_actions(loan: Loan) -> list[LoanActionName]:
    is_pending = loan.state is LoanState.PENDING
    is_approved = loan.state is LoanState.APPROVED
    is_owed = loan.disbursed_on is not None and loan.balance > 0
    applicability = {
        LoanActionName.APPROVE: is_pending,
        LoanActionName.REJECT: is_pending,
        LoanActionName.DISBURSE: is_approved,
        LoanActionName.RECORD_PAYMENT: is_owed,
        LoanActionName.ADD_FOLLOW_UP: is_owed,
        LoanActionName.WAIVE_PENALTY: loan.penalty_due > 0,
        LoanActionName.REFUND_CREDIT: loan.credit > 0,
        LoanActionName.MOVE_CREDIT: loan.credit > 0,
        LoanActionName.WRITE_OFF: is_pending or is_approved or loan.state in OPEN_STATES,
    }
    return [name for name, applies in applicability.items() if applies]


def _find_reason(
    session: Session, actor: Actor, loan: Loan, name: LoanActionName
) -> UnavailableReason | None:
    if name is LoanActionName.APPROVE:
        if not _has_other_approver(session, actor, loan):
            return UnavailableReason.NO_OTHER_APPROVER
        if loan.applied_by == actor.user_id:
            return UnavailableReason.SELF_APPROVAL
    if not has_permission(actor, _PERMISSIONS_BY_ACTION[name]):
        return UnavailableReason.ROLE
    if name in (LoanActionName.APPROVE, LoanActionName.DISBURSE):
        return _find_borrowing_reason(session, loan)
    if name is LoanActionName.MOVE_CREDIT and not _has_other_open_loan(session, actor, loan):
        return UnavailableReason.NO_OTHER_OPEN_LOAN
    return None


def _find_borrowing_reason(session: Session, loan: Loan) -> UnavailableReason | None:
    if loan.client.status is not ClientStatus.ACTIVE:
        return UnavailableReason.CLIENT_CANNOT_BORROW
    available_limit = compute_available_limit(
        session, loan.client, subtract_approved=loan.state is LoanState.PENDING
    )
    return UnavailableReason.CREDIT_LIMIT_EXCEEDED if loan.principal > available_limit else None


def _has_other_approver(session: Session, actor: Actor, loan: Loan) -> bool:
    approver_exists = exists().where(
        build_scope_filter(actor, StaffUser),
        StaffUser.active,
        StaffUser.id.is_distinct_from(loan.applied_by),
        StaffUser.role.in_(_APPROVER_ROLES),
        or_(
            StaffUser.role.not_in(BRANCH_LIMITED_ROLES),
            StaffUser.branch_id.is_(None),
            StaffUser.branch_id == loan.branch_id,
        ),
    )
    return bool(session.scalar(select(approver_exists)))


def _has_other_open_loan(session: Session, actor: Actor, loan: Loan) -> bool:
    loan_exists = exists().where(
        build_scope_filter(actor, Loan),
        Loan.client_id == loan.client_id,
        Loan.id != loan.id,
        Loan.state.in_(OPEN_STATES),
    )
    return bool(session.scalar(select(loan_exists)))
