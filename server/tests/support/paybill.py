"""Sends Paybill callbacks as Safaricom does."""

from decimal import Decimal
from urllib.parse import urlsplit

from dev.paybill_simulator import build_confirmation, generate_trans_id
from mizania.core.clock import get_now
from mizania.paybill.spool import Callback
from mizania.payments.ingestion import Receipt, ingest_receipts
from tests.support.waiting import wait_until


def get_confirmation_path(lender):
    return urlsplit(lender.admin.get("/settings/paybill").json()["confirmationUrl"]).path


def build_body(account_ref, amount=5200, **fields):
    return build_confirmation(account_ref=account_ref, amount=Decimal(amount)) | fields


def build_callback(lender, body):
    return Callback(institution_id=lender.institution.id, token_version=1, body=body)


def post_confirmation(http, path, **options):
    """Return the response once the matcher has stored the callback."""
    response = http.post(path, **options)
    wait_until(lambda: not http.app.state.paybill_receiver.spool.list_paths())
    return response


def send_receipt(http, lender, account_ref, amount=5200, **fields):
    body = build_body(account_ref, amount, **fields)
    return post_confirmation(http, get_confirmation_path(lender), json=body)


def build_receipt(account_ref, amount=5200, **values):
    defaults = {"receipt_no": generate_trans_id(), "paid_at": get_now()}
    return Receipt(account_ref=account_ref, amount=Decimal(amount), **defaults | values)


def ingest_receipt(lender, account_ref, amount=5200, **values):
    """Return the payment of a receipt that is matched without a callback."""
    receipts = [build_receipt(account_ref, amount, **values)]
    [payment] = lender.call(ingest_receipts, lender.system_actor, receipts=receipts)
    return payment


def list_payments(lender, **filters):
    return lender.admin.get("/payments", params=filters).json()["items"]


def list_held_receipts(lender):
    return lender.admin.get("/held-receipts").json()["items"]
