"""The input of `replay_loan`: a loan's terms, schedule and dated events."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from mizania.loans.schedule import ScheduledInstallment


@dataclass(frozen=True, slots=True)
class PenaltyTerms:
    grace_days: int
    pct_per_day: Decimal
    cap_pct: Decimal | None = None


@dataclass(frozen=True, slots=True)
class OpeningBalance:
    """The position of an imported loan at the end of its cutover day."""

    cutover_on: date
    paid: Decimal
    penalty: Decimal


@dataclass(frozen=True, slots=True)
class WaiverEvent:
    date: date
    amounts_by_installment_no: Mapping[int, Decimal]


@dataclass(frozen=True, slots=True)
class PaymentEvent:
    id: UUID
    date: date
    amount: Decimal


@dataclass(frozen=True, slots=True)
class CreditWithdrawalEvent:
    """A refund of credit, or a move of credit to another loan."""

    id: UUID
    date: date
    amount: Decimal


@dataclass(frozen=True, slots=True)
class WriteOffEvent:
    date: date


LoanEvent = WaiverEvent | PaymentEvent | CreditWithdrawalEvent | WriteOffEvent


@dataclass(frozen=True, slots=True)
class LoanHistory:
    """Events of one type on one date are replayed in the order in which `events` lists them."""

    schedule: Sequence[ScheduledInstallment]
    penalty_terms: PenaltyTerms
    events: Sequence[LoanEvent] = ()
    opening_balance: OpeningBalance | None = None
