"""The real gateway against a local HTTP server that answers like Africa's Talking."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from urllib.parse import parse_qsl

import pytest

from mizania.messaging.gateway import (
    DeliveryReport,
    GatewayUnavailableError,
    MessageRejectedError,
    SendUnconfirmedError,
)
from mizania.messaging.http_gateway import create_http_sms_gateway

PHONE = "+254700000123"

# The example in docs/collections-and-sms.md.
ENVIRONMENT = {
    "SMS_HEADERS": '{"apiKey": "test-key"}',
    "SMS_FIELDS": '{"username": "sandbox", "to": "{phone}", "message": "{body}", "bulkSMSMode": 1}',
    "SMS_ACCEPTED_EXPRESSION": (
        "contains(`[100, 101, 102]`, SMSMessageData.Recipients[0].statusCode)"
    ),
    "SMS_RETRYABLE_EXPRESSION": "contains(`[500, 501]`, SMSMessageData.Recipients[0].statusCode)",
    "SMS_MESSAGE_ID_EXPRESSION": "SMSMessageData.Recipients[0].messageId",
    "SMS_ERROR_EXPRESSION": "SMSMessageData.Recipients[0].status || SMSMessageData.Message",
    "SMS_REPORT_DELIVERED_EXPRESSION": "status == 'Success'",
    "SMS_REPORT_FAILED_EXPRESSION": (
        "contains(['Rejected', 'Failed', 'AbsentSubscriber', 'Expired'], status)"
    ),
    "SMS_REPORT_ERROR_EXPRESSION": "failureReason || status",
}


class ProviderHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        provider = self.server
        provider.request_headers = self.headers
        provider.request_body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if provider.is_hanging:
            provider.stopped.wait()
            return
        self.send_response(provider.status_code)
        self.end_headers()
        self.wfile.write(provider.response_body.encode())

    def log_message(self, *arguments):
        pass


class Provider(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ProviderHandler)
        self.stopped = Event()
        self.is_hanging = False
        self.status_code = 201
        self.set_recipient(statusCode=101, status="Success", messageId="ATXid_0a1b2c")
        Thread(target=self.serve_forever, args=[0.01]).start()

    def set_recipient(self, **recipient):
        self.set_message_data(Message="Sent to 1/1", Recipients=[{"number": PHONE, **recipient}])

    def set_message_data(self, **data):
        self.response_body = json.dumps({"SMSMessageData": data})

    def stop(self):
        self.stopped.set()
        self.shutdown()
        self.server_close()


@pytest.fixture
def provider(monkeypatch):
    server = Provider()
    monkeypatch.setenv("SMS_URL", f"http://127.0.0.1:{server.server_port}/version1/messaging")
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    yield server
    server.stop()


def send(body="Hello"):
    return create_http_sms_gateway().send(PHONE, body)


def test_no_gateway_exists_without_a_url(monkeypatch):
    monkeypatch.delenv("SMS_URL", raising=False)

    assert create_http_sms_gateway() is None


def test_url_requires_an_acceptance_expression(provider, monkeypatch):
    monkeypatch.delenv("SMS_ACCEPTED_EXPRESSION")

    with pytest.raises(SystemExit, match="SMS_ACCEPTED_EXPRESSION is required"):
        create_http_sms_gateway()


def test_invalid_expression_is_refused_at_start(provider, monkeypatch):
    monkeypatch.setenv("SMS_MESSAGE_ID_EXPRESSION", "Recipients[")

    with pytest.raises(SystemExit, match="SMS_MESSAGE_ID_EXPRESSION"):
        create_http_sms_gateway()


def test_accepted_message_returns_the_provider_id(provider):
    assert send() == "ATXid_0a1b2c"


def test_form_carries_the_configured_fields_and_the_body_as_text(provider):
    send("A&to=1 {phone}")

    assert dict(parse_qsl(provider.request_body)) == {
        "username": "sandbox",
        "to": PHONE,
        "message": "A&to=1 {phone}",
        "bulkSMSMode": "1",
    }


def test_request_carries_the_configured_headers(provider):
    send()

    assert provider.request_headers["apiKey"] == "test-key"


def test_json_fields_may_be_nested(provider, monkeypatch):
    monkeypatch.setenv("SMS_REQUEST_FORMAT", "json")
    monkeypatch.setenv("SMS_FIELDS", '{"messages": [{"to": "{phone_digits}", "text": "{body}"}]}')

    send('Say "hi"')

    assert json.loads(provider.request_body) == {
        "messages": [{"to": "254700000123", "text": 'Say "hi"'}]
    }


def test_http_201_with_a_rejected_recipient_is_a_rejection(provider):
    provider.set_recipient(statusCode=403, status="InvalidPhoneNumber", messageId="None")

    with pytest.raises(MessageRejectedError, match="InvalidPhoneNumber"):
        send()


def test_http_201_with_no_recipient_is_a_rejection(provider):
    provider.set_message_data(Message="InvalidSenderId", Recipients=[])

    with pytest.raises(MessageRejectedError, match="InvalidSenderId"):
        send()


def test_http_201_with_a_provider_error_is_retryable(provider):
    provider.set_recipient(statusCode=501, status="GatewayError", messageId="None")

    with pytest.raises(GatewayUnavailableError, match="GatewayError"):
        send()


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (401, MessageRejectedError),
        (429, GatewayUnavailableError),
        (503, GatewayUnavailableError),
        (504, SendUnconfirmedError),
    ],
)
def test_http_status_decides_whether_to_retry(provider, status_code, expected_error):
    provider.status_code = status_code

    with pytest.raises(expected_error, match=f"HTTP {status_code}"):
        send()


@pytest.mark.faults
def test_stopped_provider_is_retryable(provider):
    provider.stop()

    with pytest.raises(GatewayUnavailableError):
        send()


@pytest.mark.faults
def test_hanging_provider_times_out_as_unconfirmed(provider, monkeypatch):
    monkeypatch.setenv("SMS_TIMEOUT_SECONDS", "0.3")
    provider.is_hanging = True

    with pytest.raises(SendUnconfirmedError, match="ReadTimeout"):
        send()


def test_success_status_without_json_is_unconfirmed(provider):
    provider.response_body = "<html>OK</html>"

    with pytest.raises(SendUnconfirmedError):
        send()


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"status": "Success"}, DeliveryReport("A1", True)),
        ({"status": "Buffered"}, None),
        ({}, None),
        ({"status": "Expired"}, DeliveryReport("A1", False, "Expired")),
        (
            {"status": "Failed", "failureReason": "UserIsInactive\x00"},
            DeliveryReport("A1", False, "UserIsInactive"),
        ),
    ],
)
def test_delivery_report_is_read_by_the_configured_expressions(provider, fields, expected):
    assert create_http_sms_gateway().parse_delivery_report({"id": "A1", **fields}) == expected
