"""The one function that computes a loan's figures, from its history and a date alone."""

from collections.abc import Callable
from datetime import date, timedelta
from decimal import Decimal

from mizania.core.money import ZERO, apply_percentage, round_to_unit
from mizania.loans.history import (
    CreditWithdrawalEvent,
    LoanEvent,
    LoanHistory,
    OpeningBalance,
    PaymentEvent,
    PenaltyTerms,
    WaiverEvent,
    WriteOffEvent,
)
from mizania.loans.position import InstallmentPosition, LoanPosition, Split

_ORDER_WITHIN_DAY = {WaiverEvent: 0, PaymentEvent: 1, CreditWithdrawalEvent: 2, WriteOffEvent: 3}


def replay_loan(
    history: LoanHistory,
    as_of: date,
    *,
    on_event: Callable[[LoanEvent, LoanPosition], None] | None = None,
) -> LoanPosition:
    """Return the position at the end of `as_of`. Events dated later are ignored.

    `on_event` receives each event and the position just after it, which later events mutate.
    """
    position = _create_initial_position(history)
    if history.opening_balance:
        _apply_opening_balance(position, history.opening_balance)
    for event in _list_effective_events(history, as_of):
        _accrue_penalties(position, history.penalty_terms, event.date)
        match event:
            case WaiverEvent():
                _apply_waiver(position, event)
            case PaymentEvent():
                split = _allocate_payment(position, event.amount, event.date)
                position.splits_by_event_id[event.id] = split
            case CreditWithdrawalEvent():
                position.splits_by_event_id[event.id] = _withdraw_credit(position, event.amount)
            case WriteOffEvent():
                _apply_write_off(position)
        if on_event:
            on_event(event, position)
    _accrue_penalties(position, history.penalty_terms, as_of)
    return position


def _create_initial_position(history: LoanHistory) -> LoanPosition:
    grace_period = timedelta(days=history.penalty_terms.grace_days)
    return LoanPosition(
        [
            InstallmentPosition(
                scheduled=scheduled,
                last_grace_day=scheduled.due_date + grace_period,
                accrued_through=scheduled.due_date + grace_period,
                unpaid_principal=scheduled.principal_due,
                unpaid_interest=scheduled.interest_due,
            )
            for scheduled in history.schedule
        ]
    )


def _list_effective_events(history: LoanHistory, as_of: date) -> list[LoanEvent]:
    # The opening balance already includes the payments up to the cutover.
    cutover_on = history.opening_balance.cutover_on if history.opening_balance else date.min
    events = [
        event
        for event in history.events
        if event.date <= as_of
        and not (isinstance(event, PaymentEvent) and event.date <= cutover_on)
    ]
    return sorted(events, key=lambda event: (event.date, _ORDER_WITHIN_DAY[type(event)]))


def _apply_opening_balance(position: LoanPosition, opening: OpeningBalance) -> None:
    _allocate_payment(position, opening.paid, opening.cutover_on)
    for installment in position.installments:
        if installment.settled_on:
            # What was paid before the cutover counts as paid on time.
            installment.settled_on = min(installment.settled_on, installment.scheduled.due_date)
        installment.accrued_through = max(installment.accrued_through, opening.cutover_on)
    if opening.penalty:
        oldest_unpaid = (position.collectible_installments or position.installments[-1:])[0]
        oldest_unpaid.exact_penalty = oldest_unpaid.penalty_charged = opening.penalty
        oldest_unpaid.settled_on = None
        # Money paid beyond the schedule settles the penalty before it counts as credit.
        position.credit -= _pay_installment(
            oldest_unpaid, position.credit, opening.cutover_on
        ).total
    position.opening_split = Split(
        principal=-position.principal_outstanding, credit=position.credit
    )


def _accrue_penalties(position: LoanPosition, terms: PenaltyTerms, day: date) -> None:
    """Charge every late day up to and including `day`, on what is unpaid at its start."""
    for installment in position.collectible_installments:
        late_day_count = (day - installment.accrued_through).days
        if late_day_count <= 0:
            break
        installment.accrued_through = day
        unpaid = installment.unpaid_principal + installment.unpaid_interest
        charge = apply_percentage(unpaid, terms.pct_per_day) * late_day_count
        if terms.cap_pct is not None:
            cap = apply_percentage(installment.scheduled.amount, terms.cap_pct)
            charge = min(charge, cap - installment.exact_penalty)
        if charge > 0:
            installment.exact_penalty += charge
            # A penalty carried in by an import may have cents, which rounding must not remove.
            installment.penalty_charged = max(
                installment.penalty_charged, round_to_unit(installment.exact_penalty)
            )


def _apply_waiver(position: LoanPosition, waiver: WaiverEvent) -> None:
    for installment in position.collectible_installments:
        amount = waiver.amounts_by_installment_no.get(installment.scheduled.no, ZERO)
        installment.penalty_waived += min(amount, installment.unpaid_penalty)
        if not installment.unpaid:
            installment.settled_on = waiver.date


def _allocate_payment(position: LoanPosition, amount: Decimal, day: date) -> Split:
    split = Split()
    remaining = amount
    for installment in position.collectible_installments:
        if not remaining:
            break
        installment_split = _pay_installment(installment, remaining, day)
        split = split.add(installment_split)
        remaining -= installment_split.total

    recovery = min(remaining, position.recoverable or ZERO)
    shortfall = min(remaining - recovery, position.shortfall)
    credit = remaining - recovery - shortfall
    if position.recoverable is not None:
        position.recoverable -= recovery
    position.shortfall -= shortfall
    position.credit += credit
    return split._replace(recovery=recovery, shortfall=shortfall, credit=credit)


def _pay_installment(installment: InstallmentPosition, amount: Decimal, day: date) -> Split:
    penalty = min(amount, installment.unpaid_penalty)
    interest = min(amount - penalty, installment.unpaid_interest)
    principal = min(amount - penalty - interest, installment.unpaid_principal)
    installment.penalty_paid += penalty
    installment.unpaid_interest -= interest
    installment.unpaid_principal -= principal
    if not installment.unpaid:
        installment.settled_on = day
    return Split(penalty=penalty, interest=interest, principal=principal)


def _withdraw_credit(position: LoanPosition, amount: Decimal) -> Split:
    credit = min(amount, position.credit)
    shortfall = amount - credit
    position.credit -= credit
    position.shortfall += shortfall
    return Split(credit=-credit, shortfall=-shortfall)


def _apply_write_off(position: LoanPosition) -> None:
    if position.balance:
        position.write_off_split = Split(principal=position.principal_outstanding)
        position.recoverable = position.balance - position.shortfall
