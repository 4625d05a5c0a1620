"""Posts a receipt in Safaricom's format to the running development server."""

import argparse
import secrets
from decimal import Decimal
from hashlib import sha256
from string import ascii_uppercase, digits

import httpx2

from dev.admin_client import create_admin_client
from mizania.core.clock import get_now
from mizania.paybill.confirmation import SAFARICOM_TIMEZONE, TRANS_TIME_FORMAT


def generate_trans_id() -> str:
    return "U" + "".join(secrets.choice(ascii_uppercase + digits) for _ in range(9))


def format_msisdn(phone: str, form: str) -> str:
    phone_digits = phone.removeprefix("+")
    return {
        "plain": phone_digits,
        "masked": f"{phone_digits[:4]} ***** {phone_digits[-3:]}",
        "hashed": sha256(phone_digits.encode()).hexdigest(),
        "empty": "",
    }[form]


def build_confirmation(
    *,
    account_ref: str,
    amount: Decimal,
    trans_id: str | None = None,
    msisdn: str = "2547 ***** 999",
    first_name: str = "AMINA",
) -> dict[str, str]:
    return {
        "TransactionType": "Pay Bill",
        "TransID": trans_id or generate_trans_id(),
        "TransTime": get_now().astimezone(SAFARICOM_TIMEZONE).strftime(TRANS_TIME_FORMAT),
        "TransAmount": f"{amount:.2f}",
        "BusinessShortCode": "600123",
        "BillRefNumber": account_ref,
        "InvoiceNumber": "",
        "OrgAccountBalance": "",
        "ThirdPartyTransID": "",
        "MSISDN": msisdn,
        "FirstName": first_name,
    }


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("account", help="what the payer types: an account number or national ID")
    parser.add_argument("amount", type=Decimal)
    parser.add_argument("--receipt-no", help="repeat a number to send a duplicate")
    parser.add_argument("--name", default="AMINA")
    parser.add_argument("--phone", default="+254700000999", help="in E.164")
    parser.add_argument(
        "--phone-form", choices=["plain", "masked", "hashed", "empty"], default="masked"
    )
    parser.add_argument("--url", help="the confirmation URL; by default the demo institution's")
    return parser.parse_args()


def post_receipt(arguments: argparse.Namespace) -> None:
    url = arguments.url or create_admin_client().get("/settings/paybill").json()["confirmationUrl"]
    body = build_confirmation(
        account_ref=arguments.account,
        amount=arguments.amount,
        trans_id=arguments.receipt_no,
        msisdn=format_msisdn(arguments.phone, arguments.phone_form),
        first_name=arguments.name,
    )
    response = httpx2.post(url, json=body)
    print(f"Receipt {body['TransID']}: HTTP {response.status_code} {response.text}")


if __name__ == "__main__":
    post_receipt(parse_arguments())
