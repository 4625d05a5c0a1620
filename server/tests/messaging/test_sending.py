from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.fake_sms_gateway import FakeMode
from mizania.clients.models import ClientStatus
from mizania.core.clock import get_now
from mizania.messaging import sending
from tests.support.messaging import create_message, send_bulk_sms


def get_outcome(lender, message):
    stored = lender.reload(message)
    return stored.status, stored.failure_reason, stored.attempt_count


def run_at(worker, clock, *times):
    for time in times:
        clock.move_to("2026-02-10", time)
        worker.run()


def test_accepted_message_is_sent_with_the_provider_id(lender, worker):
    message = create_message(lender)

    worker.run()

    stored = lender.reload(message)
    assert stored.status == "sent"
    assert worker.gateway.list_messages() == [
        {"id": stored.provider_id, "phone": message.phone, "body": message.body}
    ]


def test_unavailable_gateway_is_not_retried_before_the_delay(lender, worker):
    message = create_message(lender)
    worker.gateway.set_mode(FakeMode.UNAVAILABLE)

    worker.run()
    worker.run()

    assert get_outcome(lender, message) == ("queued", None, 1)


@pytest.mark.faults
def test_message_fails_after_three_attempts(lender, worker, clock):
    message = create_message(lender)
    worker.gateway.set_mode(FakeMode.UNAVAILABLE)

    run_at(worker, clock, "09:01", "09:03", "09:15", "10:00")

    assert get_outcome(lender, message) == ("failed", "gateway_unavailable", 3)


@pytest.mark.faults
def test_retry_succeeds_when_the_gateway_is_back(lender, worker, clock):
    message = create_message(lender)
    worker.gateway.set_mode(FakeMode.UNAVAILABLE)
    worker.run()
    worker.gateway.set_mode(FakeMode.DELIVER)

    run_at(worker, clock, "09:02")

    assert get_outcome(lender, message) == ("sent", None, 2)


def test_rejected_message_is_not_retried(lender, worker, clock):
    message = create_message(lender)
    worker.gateway.set_mode(FakeMode.REJECT)

    run_at(worker, clock, "09:01", "10:00")

    assert get_outcome(lender, message) == ("failed", "rejected", 1)


@pytest.mark.faults
def test_message_is_not_sent_again_after_a_read_timeout(lender, worker, clock):
    message = create_message(lender)
    worker.gateway.set_mode(FakeMode.TIMEOUT)

    run_at(worker, clock, "09:01", "10:00")

    assert worker.sent_bodies == [message.body]
    assert get_outcome(lender, message) == ("failed", "unconfirmed", 1)


@pytest.mark.faults
def test_message_claimed_by_a_killed_worker_fails_without_being_sent_again(lender, worker, clock):
    message = create_message(lender, claimed_at=get_now(), attempt_count=1)

    run_at(worker, clock, "09:01", "09:11")

    assert worker.sent_bodies == []
    assert get_outcome(lender, message) == ("failed", "unconfirmed", 1)


def test_two_workers_send_each_message_once(lender, worker):
    client = lender.create_client()
    bodies = [create_message(lender, client=client, body=f"{index:02}").body for index in range(30)]

    with ThreadPoolExecutor() as executor:
        runs = [executor.submit(worker.run), executor.submit(worker.run)]

    assert [run.exception() for run in runs] == [None, None]
    assert sorted(worker.sent_bodies) == bodies


def test_client_blacklisted_after_queueing_gets_nothing(lender, worker):
    message = create_message(lender, client=lender.create_client(status=ClientStatus.BLACKLISTED))

    worker.run()

    assert worker.sent_bodies == []
    assert lender.reload(message).failure_reason == "blacklisted"


def test_message_expires_instead_of_going_out_after_downtime(lender, worker, clock):
    message = create_message(lender)

    run_at(worker, clock, "21:01")

    assert get_outcome(lender, message) == ("failed", "expired", 0)


def test_message_stays_queued_without_a_gateway(lender, worker, session_factory):
    message = create_message(lender)

    sending.process_outbox(session_factory, None)

    assert get_outcome(lender, message) == ("queued", None, 0)


def test_message_fails_after_twelve_hours_without_a_gateway(lender, worker, session_factory, clock):
    message = create_message(lender)
    clock.move_to("2026-02-10", "21:01")

    sending.process_outbox(session_factory, None)

    assert get_outcome(lender, message) == ("failed", "not_configured", 0)


def test_single_message_goes_before_an_earlier_bulk_sms(lender, worker, monkeypatch):
    monkeypatch.setattr(sending, "THREAD_COUNT", 1)
    client = lender.create_client()
    send_bulk_sms(lender.manager, body="Bulk")
    create_message(lender, client=client, body="Single")

    worker.run()

    assert worker.sent_bodies == ["Single", "Bulk"]
