import json

from mizania.paybill.held import hold_callbacks
from mizania.paybill.models import HoldReason
from tests.access.rules import (
    ACCOUNTANT,
    ADMIN,
    MANAGER,
    Sample,
    Scope,
    declare_public_route,
    protected_route,
)
from tests.support.paybill import build_body, build_callback, ingest_receipt, list_held_receipts

PAYMENT_MANAGERS = [ADMIN, MANAGER, ACCOUNTANT]

declare_public_route("POST /paybill/confirm/{token}", reason="checks the URL's signed token")
declare_public_route("POST /paybill/validate/{token}", reason="checks the URL's signed token")


def create_held_path(lender):
    callback = build_callback(lender, json.dumps(build_body("unknown")))
    lender.call(hold_callbacks, callbacks=[callback], reason=HoldReason.OLD_TOKEN)
    return {"held_receipt_id": list_held_receipts(lender)[0]["id"]}


@protected_route("GET /paybill/review-counts", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH)
def count_receipts_to_review(lender, user):
    ingest_receipt(lender, "unknown", 7319)
    return Sample(marker='"unmatchedAmount":"7319.00"')


@protected_route("GET /held-receipts", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH)
def list_held(lender, user):
    return Sample(marker=create_held_path(lender)["held_receipt_id"])


@protected_route(
    "POST /held-receipts/{held_receipt_id}/accept", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH
)
def accept_held_receipt(lender, user):
    return Sample(path=create_held_path(lender), json={})


@protected_route(
    "POST /held-receipts/{held_receipt_id}/dismiss", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH
)
def dismiss_held_receipt(lender, user):
    return Sample(path=create_held_path(lender), json={"reason": "Not on the statement"})


@protected_route("GET /settings/paybill", roles=[ADMIN], scope=Scope.INSTITUTION)
def get_paybill_settings(lender, user):
    return Sample(marker=lender.institution.id.hex)


@protected_route("PUT /settings/paybill", roles=[ADMIN], scope=Scope.CALLER)
def update_paybill_settings(lender, user):
    return Sample(json={"paybill": "4012345"})


@protected_route("POST /settings/paybill/rotate", roles=[ADMIN], scope=Scope.CALLER)
def rotate_paybill_token(lender, user):
    return Sample()
