"""One outage of each kind is run under traffic, and each test checks one thing that it showed."""

import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from itertools import count
from threading import Event

import httpx2
import pytest

from tests.faults.form import FORM
from tests.faults.harness.deployment import build_headers
from tests.faults.harness.processes import wait_until
from tests.faults.harness.receipts import ReceiptSender, assert_each_receipt_counted_once
from tests.faults.harness.sockets import list_paid_loan_ids, record_live_events
from tests.support.lender import Lender
from tests.support.messaging import create_message
from tests.support.threads import run_concurrently

pytestmark = pytest.mark.faults

RECEIPT_INTERVAL_SECONDS = 0.05
# More than the API has database connections (10) or request threads (40).
APP_REQUEST_COUNT = 50


@dataclass
class Outage:
    lender: Lender
    sender: ReceiptSender
    live_events: list
    acknowledgment_seconds: list[float]
    app_responses: list[httpx2.Response]
    write_response: httpx2.Response
    readiness_response: httpx2.Response
    health_response: httpx2.Response


@pytest.fixture(scope="module")
def api(shared_deployment):
    api = shared_deployment.start_api()
    shared_deployment.start_worker()
    shared_deployment.wait_until_ready()
    return api


@pytest.fixture(scope="module", params=["paused", "stopped"])
def outage(request, cluster, shared_deployment, api):
    interrupt_database = {"paused": cluster.keep_paused, "stopped": cluster.keep_stopped}
    lender = shared_deployment.create_lender()
    sender = ReceiptSender(lender)
    get = partial(api.http.get, headers=build_headers(lender.admin))
    # The worker and the API must hold open connections when the outage begins.
    wait_until_sms_is_sent(shared_deployment, lender, f"Before being {request.param}")
    run_concurrently([partial(get, "/dashboard")] * 10)

    with record_live_events(api, lender.admin) as live_events, ThreadPoolExecutor() as executor:
        stop_event = Event()
        receipts = executor.submit(send_receipts_until_stopped, sender, api, stop_event)
        try:
            wait_until(lambda: list_paid_loan_ids(live_events))
            with interrupt_database[request.param]():
                end_time = time.monotonic() + FORM.min_outage_seconds
                count_before = len(sender.acknowledged_bodies)
                write_response, readiness_response, *app_responses = run_concurrently(
                    [
                        partial(post_branch, api, lender),
                        partial(get, "/ready"),
                        *[partial(get, "/dashboard")] * APP_REQUEST_COUNT,
                    ]
                )
                wait_until(lambda: len(sender.acknowledged_bodies) >= count_before + 20)
                wait_until(lambda: time.monotonic() >= end_time)
                health_response = get("/health")
        finally:
            stop_event.set()
        yield Outage(
            lender=lender,
            sender=sender,
            live_events=live_events,
            acknowledgment_seconds=receipts.result(),
            app_responses=app_responses,
            write_response=write_response,
            readiness_response=readiness_response,
            health_response=health_response,
        )


def send_receipts_until_stopped(sender, api, stop_event):
    durations = []
    for index in count():
        if stop_event.wait(RECEIPT_INTERVAL_SECONDS):
            break
        durations.append(sender.send_receipt(api, sender.build_receipt(index)))
    return durations


def post_branch(api, lender):
    headers = build_headers(lender.admin) | {"Idempotency-Key": "during-the-outage"}
    return api.http.post("/branches", json={"name": "Thika"}, headers=headers)


def list_branch_names(api, lender):
    response = api.http.get("/branches", headers=build_headers(lender.admin))
    return sorted(branch["name"] for branch in response.json()["items"])


def wait_until_sms_is_sent(deployment, lender, body):
    create_message(lender, body=body)
    wait_until(lambda: body in deployment.sms_provider.messages)


def test_every_receipt_is_acknowledged_promptly(outage, record_property):
    record_property("max_seconds", max(outage.acknowledgment_seconds))

    assert max(outage.acknowledgment_seconds) < FORM.max_acknowledgment_seconds


def test_acknowledged_receipts_are_counted_once(outage, shared_deployment):
    assert_each_receipt_counted_once(shared_deployment, outage.lender, outage.sender)


def test_app_requests_get_a_clear_503(outage):
    answers = {(response.status_code, response.json()["code"]) for response in outage.app_responses}

    assert answers == {(503, "service_unavailable")}


def test_app_requests_are_refused_before_the_app_times_out(outage, record_property):
    max_seconds = max(response.elapsed.total_seconds() for response in outage.app_responses)
    record_property("max_seconds", max_seconds)

    assert max_seconds < FORM.max_refusal_seconds


def test_api_reports_that_it_is_alive_but_not_ready(outage):
    assert (outage.health_response.status_code, outage.readiness_response.status_code) == (200, 503)


def test_api_answers_again_without_a_restart(outage, api):
    get_dashboard = partial(api.http.get, "/dashboard", headers=build_headers(outage.lender.admin))

    responses = run_concurrently([get_dashboard] * APP_REQUEST_COUNT)

    assert {response.status_code for response in responses} == {200}


def test_refused_write_takes_effect_only_when_it_is_retried(outage, api):
    assert outage.write_response.status_code == 503
    assert list_branch_names(api, outage.lender) == ["Head Office"]

    assert post_branch(api, outage.lender).status_code == 201
    assert list_branch_names(api, outage.lender) == ["Head Office", "Thika"]


def test_open_socket_receives_live_events_again(outage, shared_deployment):
    wait_until(lambda: shared_deployment.count_listeners() == 1)
    loan = outage.lender.create_active_loan()

    outage.lender.pay(loan, 100)

    wait_until(lambda: str(loan.id) in list_paid_loan_ids(outage.live_events))


def test_worker_sends_sms_again_without_a_restart(outage, shared_deployment):
    body = f"After the outage of {outage.lender.institution.id}"

    wait_until_sms_is_sent(shared_deployment, outage.lender, body)

    assert shared_deployment.sms_provider.messages.count(body) == 1
