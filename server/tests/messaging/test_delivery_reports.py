import pytest

from dev.fake_sms_gateway import DELIVERY_TOKEN, FakeMode
from tests.support.messaging import create_message, remove_gateway

URL = f"/sms/delivery/{DELIVERY_TOKEN}"


@pytest.fixture
def sent_message(lender, worker):
    message = create_message(lender)
    worker.run()
    return message


def test_success_report_marks_the_message_delivered(http, lender, worker, sent_message):
    http.post(URL, data=worker.reports[0])

    assert lender.reload(sent_message).status == "delivered"


def test_report_may_be_json(http, lender, worker, sent_message):
    http.post(URL, json=worker.reports[0])

    assert lender.reload(sent_message).status == "delivered"


def test_failure_report_marks_the_message_failed_with_the_provider_reason(http, lender, worker):
    message = create_message(lender)
    worker.gateway.set_mode(FakeMode.UNDELIVERED)
    worker.run()

    http.post(URL, data=worker.reports[0])

    stored = lender.reload(message)
    assert (stored.status, stored.failure_detail) == ("failed", "AbsentSubscriber")


@pytest.mark.parametrize("statuses", [("Success", "Failed"), ("Failed", "Success")])
def test_delivery_wins_in_either_order_of_reports(http, lender, worker, sent_message, statuses):
    for status in statuses:
        http.post(URL, data=worker.reports[0] | {"status": status})

    stored = lender.reload(sent_message)
    assert (stored.status, stored.failure_reason) == ("delivered", None)


def test_report_with_a_wrong_token_changes_nothing(http, lender, worker, sent_message):
    response = http.post("/sms/delivery/wröng", data=worker.reports[0])

    assert response.status_code == 403
    assert lender.reload(sent_message).status == "sent"


def test_report_is_refused_without_a_gateway(http, app, monkeypatch):
    remove_gateway(app, monkeypatch)

    assert http.post(URL, data={"id": "1", "status": "Success"}).status_code == 403


def test_report_for_an_unknown_message_is_an_error_so_that_it_is_repeated(http):
    assert http.post(URL, data={"id": "unknown", "status": "Success"}).status_code == 404


def test_json_that_is_not_an_object_is_refused(http):
    assert http.post(URL, json=["Success"]).status_code == 422
