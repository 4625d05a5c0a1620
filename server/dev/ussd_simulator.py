"""Dials the USSD menu of the running development server, as an aggregator does."""

import argparse
from uuid import uuid4

import httpx2

from dev.admin_client import create_admin_client


def run_session(url: str, phone: str) -> None:
    form = {"sessionId": uuid4().hex, "serviceCode": "*384*600#", "phoneNumber": phone}
    inputs: list[str] = []
    while True:
        response = httpx2.post(url, data={**form, "text": "*".join(inputs)})
        if response.is_error:
            raise SystemExit(f"HTTP {response.status_code} {response.text}")
        prefix, _, screen = response.text.partition(" ")
        print(screen)
        if prefix == "END":
            return
        inputs.append(input("> "))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("phone", help="the caller's number, such as 0712345678")
    parser.add_argument("--url", help="the callback URL; by default the demo institution's")
    arguments = parser.parse_args()
    run_session(
        arguments.url or create_admin_client().get("/settings/ussd").json()["callbackUrl"],
        arguments.phone,
    )
