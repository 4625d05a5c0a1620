"""The outbox and the SMTP mailer, against a real SMTP server on the loopback interface."""

import socket
from concurrent.futures import ThreadPoolExecutor
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import delete

from mizania.mail.delivery import delete_expired_emails, deliver_due_emails
from mizania.mail.models import OutboxEmail
from mizania.mail.outbox import Attachment, queue_email
from mizania.mail.smtp import SmtpMailer, SmtpSettings
from tests.support.accounts import list_queued_emails

HOST = "127.0.0.1"


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipients = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture(autouse=True)
def empty_outbox(session_factory):
    with session_factory.begin() as session:
        session.execute(delete(OutboxEmail))


@pytest.fixture
def closed_socket():
    """Holds a port that refuses connections until `listen` is called."""
    with socket.socket() as server_socket:
        server_socket.bind((HOST, 0))
        yield server_socket


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def smtp_port(inbox):
    with socket.create_server((HOST, 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(inbox, hostname=HOST, port=port, server_hostname="localhost")
    controller.start()
    yield port
    controller.stop()


@pytest.fixture
def deliver(session_factory):
    def deliver_to_port(port, **values):
        defaults = {"security": "none", "sender": "Mizania <mail@example.com>"}
        mailer = SmtpMailer(HOST, SmtpSettings(port=port, **defaults | values))
        deliver_due_emails(session_factory, mailer)

    return deliver_to_port


def queue_test_email(lender, **values):
    defaults = {"recipient": "mary@example.com", "subject": "Report", "body": "Habari, Wanjirũ"}
    return lender.call(queue_email, **defaults | values)


def test_email_arrives_as_queued(lender, deliver, smtp_port, inbox):
    queue_test_email(lender)

    deliver(smtp_port)

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("Mizania <mail@example.com>", "mary@example.com")
    assert (message["Subject"], message.get_content().strip()) == ("Report", "Habari, Wanjirũ")


def test_attachment_arrives_unchanged(lender, deliver, smtp_port, inbox):
    content = bytes(range(256))
    queue_test_email(
        lender, attachments=[Attachment("ripoti ya mwezi.pdf", "application/pdf", content)]
    )

    deliver(smtp_port)

    [attachment] = inbox.messages[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("ripoti ya mwezi.pdf", content)


def test_line_break_in_the_subject_adds_no_header(lender, deliver, smtp_port, inbox):
    queue_test_email(lender, subject="Help\r\nBcc: other@example.com")

    deliver(smtp_port)

    assert inbox.messages[0]["Subject"] == "Help Bcc: other@example.com"
    assert inbox.recipients == ["mary@example.com"]


def test_delivered_email_is_deleted(lender, deliver, smtp_port):
    queue_test_email(lender)

    deliver(smtp_port)

    assert list_queued_emails(lender) == []


@pytest.mark.faults
def test_concurrent_workers_send_each_email_once(lender, deliver, smtp_port, inbox):
    for index in range(6):
        queue_test_email(lender, subject=str(index))

    with ThreadPoolExecutor() as executor:
        list(executor.map(deliver, [smtp_port] * 3))

    assert sorted(message["Subject"] for message in inbox.messages) == list("012345")


@pytest.mark.faults
def test_email_is_retried_after_the_server_was_down(
    lender, deliver, closed_socket, smtp_port, inbox, clock
):
    queue_test_email(lender)
    deliver(closed_socket.getsockname()[1])
    clock.move_to("2026-02-10", "09:01")

    deliver(smtp_port)

    assert len(inbox.messages) == 1


def test_failed_email_does_not_delay_later_ones(lender, deliver, closed_socket, smtp_port, inbox):
    queue_test_email(lender, subject="Failed")
    deliver(closed_socket.getsockname()[1])
    queue_test_email(lender, subject="Later")

    deliver(smtp_port)

    assert [message["Subject"] for message in inbox.messages] == ["Later"]


@pytest.mark.faults
def test_hanging_server_costs_one_timeout_and_loses_nothing(lender, deliver, closed_socket):
    closed_socket.listen()
    queue_test_email(lender)
    queue_test_email(lender)

    deliver(closed_socket.getsockname()[1], timeout_seconds=0.2)

    assert [email.attempt_count for email in list_queued_emails(lender)] == [1, 0]


def test_nothing_is_sent_unencrypted_when_starttls_is_unavailable(
    lender, deliver, smtp_port, inbox
):
    queue_test_email(lender)

    deliver(smtp_port, security="starttls")

    assert inbox.messages == []
    assert list_queued_emails(lender)[0].attempt_count == 1


def test_expired_email_is_not_sent(lender, deliver, smtp_port, inbox, clock):
    queue_test_email(lender)
    clock.move_to("2026-02-13")

    deliver(smtp_port)

    assert inbox.messages == []


def test_expired_email_is_deleted(lender, clock):
    queue_test_email(lender, attachments=[Attachment("report.csv", "text/csv", b"")])
    clock.move_to("2026-02-13")

    with lender.begin() as session:
        delete_expired_emails(session)

    assert list_queued_emails(lender) == []
