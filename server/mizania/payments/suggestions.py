"""Likely loans for a receipt, each with its reasons. Only a person applies one."""

import re
from collections import defaultdict
from string import ascii_uppercase, digits
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session, joinedload

from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.phone import normalize_phone
from mizania.core.references import normalize_reference
from mizania.core.scope import build_scope_filter, get_in_scope, select_in_scope
from mizania.loans.models import Loan, Payment
from mizania.payments.matching import is_collectible
from mizania.payments.models import CLIENT_PHONE_DIGEST, CLIENT_PHONE_SUFFIX, PHONE_SUFFIX_LENGTH
from mizania.payments.schemas import LoanSuggestion, PaymentLoan, SuggestionReason

MAX_SUGGESTION_COUNT = 5

_COMPARABLE_REFERENCE = re.compile(r"[A-Z0-9]{4,20}")
_HASHED_PHONE = re.compile(r"[0-9a-fA-F]{64}")
_MASKED_PHONE = re.compile(r"(?:\+?254|0)(?P<prefix>\d*)\*+(?P<suffix>\d{3,})", re.ASCII)


def suggest_loans(session: Session, actor: Actor, *, payment_id: UUID) -> list[LoanSuggestion]:
    payment = get_in_scope(session, actor, Payment, payment_id)
    reference = normalize_reference(payment.account_ref)
    similar_references = list_similar_references(reference)
    client_reasons = _find_client_reasons(session, actor, payment, similar_references)
    # Payers often leave out the letters of an account number.
    similar_account_keys = {*similar_references, f"LN{reference}"}
    loans = session.scalars(
        select_in_scope(actor, Loan)
        .where(
            or_(
                Loan.client_id.in_(client_reasons),
                Loan.account_key.in_({reference, *similar_account_keys}),
            )
        )
        .options(joinedload(Loan.client))
        .order_by(Loan.disbursed_at, Loan.id)
    )
    suggestions = []
    for loan in loans:
        if not is_collectible(loan) or loan.id == payment.loan_id:
            continue
        reasons = set(client_reasons.get(loan.client_id, ()))
        if loan.account_key == reference:
            reasons.add(SuggestionReason.SAME_REFERENCE)
        if loan.account_key in similar_account_keys:
            reasons.add(SuggestionReason.SIMILAR_ACCOUNT_NO)
        if _split_name(payment.payer_name) & _split_name(loan.client.full_name):
            reasons.add(SuggestionReason.PAYER_NAME)
        suggestions.append(
            LoanSuggestion(
                loan=PaymentLoan.model_validate(loan), reasons=sorted(reasons, key=_get_rank)
            )
        )
    return sorted(suggestions, key=_get_sort_key)[:MAX_SUGGESTION_COUNT]


def list_similar_references(reference: str) -> set[str]:
    """Return every string one deletion, insertion, substitution or transposition away.

    Looking these up uses the unique indexes; comparing with every stored reference would not.
    """
    if not _COMPARABLE_REFERENCE.fullmatch(reference):
        return set()
    variants = set()
    for index in range(len(reference) + 1):
        head, tail = reference[:index], reference[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        for character in ascii_uppercase + digits:
            variants.add(head + character + tail)
            variants.add(head + character + tail[1:])
    return variants - {reference}


def _find_client_reasons(
    session: Session, actor: Actor, payment: Payment, similar_references: set[str]
) -> dict[UUID, list[SuggestionReason]]:
    conditions = {
        SuggestionReason.SAME_REFERENCE: (
            Client.national_id == normalize_reference(payment.account_ref)
        ),
        SuggestionReason.SIMILAR_NATIONAL_ID: Client.national_id.in_(similar_references),
        **_build_payer_phone_conditions(payment.payer_phone),
    }
    if phone := normalize_phone(payment.account_ref):
        conditions[SuggestionReason.PHONE_AS_REFERENCE] = Client.phone == phone
    reasons_by_client_id = defaultdict(list)
    for reason, condition in conditions.items():
        statement = select(Client.id).where(build_scope_filter(actor, Client), condition)
        for client_id in session.scalars(statement):
            reasons_by_client_id[client_id].append(reason)
    return reasons_by_client_id


def _build_payer_phone_conditions(payer_phone: str) -> dict[SuggestionReason, ColumnElement[bool]]:
    if _HASHED_PHONE.fullmatch(payer_phone):
        digest = bytes.fromhex(payer_phone)
        return {SuggestionReason.PAYER_PHONE: CLIENT_PHONE_DIGEST.in_([digest])}
    if mask := _MASKED_PHONE.fullmatch(payer_phone.replace(" ", "")):
        condition = and_(
            CLIENT_PHONE_SUFFIX.in_([mask["suffix"][-PHONE_SUFFIX_LENGTH:]]),
            Client.phone.like(f"+254{mask['prefix']}%{mask['suffix']}"),
        )
        return {SuggestionReason.MASKED_PAYER_PHONE: condition}
    if phone := normalize_phone(payer_phone):
        return {SuggestionReason.PAYER_PHONE: Client.phone == phone}
    return {}


def _split_name(name: str) -> set[str]:
    return set(name.casefold().split())


def _get_rank(reason: SuggestionReason) -> int:
    return list(SuggestionReason).index(reason)


def _get_sort_key(suggestion: LoanSuggestion) -> tuple[int, int]:
    """More reasons come first, then the stronger first reason."""
    return -len(suggestion.reasons), _get_rank(suggestion.reasons[0])
