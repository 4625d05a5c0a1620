"""Two API processes and two workers that share a database, a spool and a Redis broker."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import pytest
from sqlalchemy import func, select

from mizania.messaging.models import SmsMessage, SmsStatus
from mizania.messaging.sending import THREAD_COUNT
from tests.faults.form import FORM
from tests.faults.harness.processes import wait_until
from tests.faults.harness.receipts import ReceiptSender, assert_each_receipt_counted_once
from tests.faults.harness.sockets import list_paid_loan_ids, record_live_events
from tests.support.messaging import create_message

pytestmark = pytest.mark.faults


@pytest.fixture(scope="module")
def servers(shared_deployment):
    shared_deployment.environment["SMS_TIMEOUT_SECONDS"] = "60"
    servers = SimpleNamespace(
        redis=shared_deployment.start_redis(),
        apis=[shared_deployment.start_api() for _ in range(2)],
        workers=[shared_deployment.start_worker(with_beat=index == 0) for index in range(2)],
    )
    shared_deployment.wait_until_ready()
    wait_until(lambda: shared_deployment.count_listeners() == 2)
    return servers


@pytest.fixture
def lender(shared_deployment, servers):
    return shared_deployment.create_lender()


def count_queued_messages(lender):
    with lender.begin() as session:
        return session.scalar(select(func.count()).where(SmsMessage.status == SmsStatus.QUEUED))


def test_overlapping_workers_send_each_sms_once(shared_deployment, lender):
    provider = shared_deployment.sms_provider
    client = lender.create_client()
    bodies = [f"Notice {index}" for index in range(FORM.sms_count)]
    wait_until(lambda: count_queued_messages(lender) == 0)
    provider.messages.clear()

    with provider.withhold_answers():
        for body in bodies:
            create_message(lender, client=client, body=body)
        # Each worker runs two jobs at most, so the third that is sending is on the other worker.
        wait_until(lambda: len(provider.messages) > 2 * THREAD_COUNT)
    wait_until(lambda: count_queued_messages(lender) == 0)

    assert Counter(provider.messages) == Counter(bodies)


def test_live_event_reaches_the_clients_of_both_apis(servers, lender):
    sender = ReceiptSender(lender)
    first_api, second_api = servers.apis

    with (
        record_live_events(first_api, lender.manager) as first_events,
        record_live_events(second_api, lender.officer) as second_events,
    ):
        sender.send_receipt(first_api, sender.build_receipt(0))
        wait_until(lambda: list_paid_loan_ids(first_events) and list_paid_loan_ids(second_events))

    expected_ids = [str(sender.loans[0].id)]
    assert list_paid_loan_ids(first_events) == list_paid_loan_ids(second_events) == expected_ids


def test_receipt_sent_to_both_apis_is_counted_once(shared_deployment, servers, lender):
    sender = ReceiptSender(lender)
    bodies = [sender.build_receipt(index) for index in range(FORM.sms_count)]

    with ThreadPoolExecutor(8) as executor:
        sends = [
            executor.submit(sender.send_receipt, api, body)
            for body in bodies
            for api in servers.apis
        ]
        for send in sends:
            send.result()

    assert_each_receipt_counted_once(shared_deployment, lender, sender)


def test_workers_resume_after_the_broker_is_killed(servers, lender):
    servers.redis.kill()
    servers.redis.start()

    message = create_message(lender)

    wait_until(lambda: lender.reload(message).status is SmsStatus.SENT)
    assert all(worker.is_running for worker in servers.workers)
