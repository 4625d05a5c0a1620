"""What may be done to a payment. The services enforce this, and the app shows it."""

from enum import StrEnum

from mizania.auth.permissions import Permission, has_permission
from mizania.core.actor import Actor
from mizania.loans.models import MatchState, Payment, PaymentSource
from mizania.payments.errors import CreditPaymentFixedError, InvalidPaymentStateError


class PaymentAction(StrEnum):
    ASSIGN = "assign"
    MOVE = "move"
    REFUND = "refund"
    REVERSE = "reverse"


_ACTIONS_BY_STATE: dict[MatchState, list[PaymentAction]] = {
    MatchState.MATCHED: [PaymentAction.MOVE, PaymentAction.REVERSE],
    MatchState.UNMATCHED: [PaymentAction.ASSIGN, PaymentAction.REFUND, PaymentAction.REVERSE],
    MatchState.REVERSED: [],
    MatchState.REFUNDED: [],
}


def list_allowed_actions(actor: Actor, payment: Payment) -> list[PaymentAction]:
    if payment.source is PaymentSource.CREDIT:
        return []
    if not has_permission(actor, Permission.MANAGE_PAYMENTS):
        return []
    return _ACTIONS_BY_STATE[payment.match_state]


def check_action(payment: Payment, action: PaymentAction) -> None:
    if payment.source is PaymentSource.CREDIT:
        raise CreditPaymentFixedError(
            f"cannot {action} payment {payment.receipt_no}, which is credit from another loan"
        )
    if action not in _ACTIONS_BY_STATE[payment.match_state]:
        raise InvalidPaymentStateError(
            f"cannot {action} payment {payment.receipt_no}, which is {payment.match_state}"
        )
