"""An SMS gateway that writes messages to a file and then posts their delivery reports.

Its mode is a file too, so that this command changes it for a running worker:

    python -m dev.fake_sms_gateway unavailable
"""

import argparse
import json
from collections.abc import Callable, Mapping
from enum import StrEnum
from functools import partial
from pathlib import Path
from threading import Timer
from uuid import uuid4

import httpx2

from dev.settings import load_dev_settings
from mizania.core.settings import Settings
from mizania.messaging.gateway import (
    DeliveryReport,
    GatewayUnavailableError,
    MessageRejectedError,
    SendUnconfirmedError,
)

DELIVERY_TOKEN = "development-sms-delivery-token-0123456789"
REPORT_DELAY_SECONDS = 2


class FakeMode(StrEnum):
    DELIVER = "deliver"
    UNDELIVERED = "undelivered"
    UNAVAILABLE = "unavailable"
    REJECT = "reject"
    TIMEOUT = "timeout"


class FakeSmsGateway:
    delivery_token: str | None = DELIVERY_TOKEN

    def __init__(self, directory: Path, post_report: Callable[[dict[str, str]], object]) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._messages_path = directory / "messages.jsonl"
        self._mode_path = directory / "mode"
        self._post_report = post_report

    def set_mode(self, mode: FakeMode) -> None:
        self._mode_path.write_text(mode)

    def list_messages(self) -> list[dict[str, str]]:
        if not self._messages_path.exists():
            return []
        return [json.loads(line) for line in self._messages_path.read_text().splitlines()]

    def send(self, phone: str, body: str) -> str:
        mode = self._read_mode()
        if mode is FakeMode.UNAVAILABLE:
            raise GatewayUnavailableError("HTTP 503")
        if mode is FakeMode.REJECT:
            raise MessageRejectedError("InsufficientBalance")
        provider_id = f"fake-{uuid4().hex}"
        with self._messages_path.open("a") as file:
            file.write(json.dumps({"id": provider_id, "phone": phone, "body": body}) + "\n")
        if mode is FakeMode.TIMEOUT:
            raise SendUnconfirmedError("ReadTimeout")
        status = "Success" if mode is FakeMode.DELIVER else "AbsentSubscriber"
        self._post_report({"id": provider_id, "status": status})
        return provider_id

    def parse_delivery_report(self, fields: Mapping[str, object]) -> DeliveryReport:
        provider_id, status = (
            "".join(filter(str.isprintable, str(fields.get(name)))) for name in ("id", "status")
        )
        if status == "Success":
            return DeliveryReport(provider_id, is_delivered=True)
        return DeliveryReport(provider_id, is_delivered=False, failure_detail=status)

    def _read_mode(self) -> FakeMode:
        if not self._mode_path.exists():
            return FakeMode.DELIVER
        return FakeMode(self._mode_path.read_text())


def create_dev_sms_gateway(settings: Settings) -> FakeSmsGateway:
    url = f"{settings.public_url}/sms/delivery/{DELIVERY_TOKEN}"
    return FakeSmsGateway(settings.storage_directory / "sms", partial(_post_after_delay, url))


def _post_after_delay(url: str, report: dict[str, str]) -> None:
    timer = Timer(REPORT_DELAY_SECONDS, httpx2.post, [url], {"data": report})
    timer.daemon = True
    timer.start()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Set what the fake SMS gateway does.")
    parser.add_argument("mode", type=FakeMode, choices=list(FakeMode))
    create_dev_sms_gateway(load_dev_settings()).set_mode(parser.parse_args().mode)
