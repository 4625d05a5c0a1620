"""Local SMS and SMTP servers that record what they receive, and can be made to hang."""

import asyncio
import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from uuid import uuid4

from aiosmtpd.controller import Controller

from tests.faults.harness.processes import HOST, TIMEOUT_SECONDS, reserve_port


class Provider:
    """`messages` holds an SMS's body or an email's recipient from the moment that it arrives."""

    def __init__(self):
        self.messages = []
        self.environment = {}
        self._may_answer = Event()
        self._may_answer.set()

    def receive_message(self, message):
        self.messages.append(message)
        self._may_answer.wait()

    @contextmanager
    def withhold_answers(self):
        self._may_answer.clear()
        try:
            yield
        finally:
            self._may_answer.set()


@contextmanager
def run_sms_provider():
    provider = Provider()

    class RequestHandler(BaseHTTPRequestHandler):
        def do_POST(self):
            fields = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
            provider.receive_message(fields["message"])
            self.send_response(201)
            self.end_headers()
            self.wfile.write(json.dumps({"id": uuid4().hex}).encode())

        def log_message(self, *_):
            """Keeps a line for each request out of pytest's output."""

    with ThreadingHTTPServer((HOST, 0), RequestHandler) as server:
        provider.environment = {
            "SMS_URL": f"http://{HOST}:{server.server_port}",
            "SMS_REQUEST_FORMAT": "json",
            "SMS_ACCEPTED_EXPRESSION": "id",
            "SMS_DELIVERY_TOKEN": uuid4().hex,
        }
        Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield provider
        finally:
            server.shutdown()


@contextmanager
def run_smtp_provider():
    provider = Provider()

    class MessageHandler:
        async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
            await asyncio.to_thread(provider.receive_message, envelope.rcpt_tos[0])
            return "250 OK"

    with reserve_port() as port:
        provider.environment = {"SMTP_HOST": HOST, "SMTP_PORT": str(port), "SMTP_SECURITY": "none"}
        controller = Controller(MessageHandler(), HOST, port, ready_timeout=TIMEOUT_SECONDS)
        controller.start()
        try:
            yield provider
        finally:
            controller.stop()
