from mizania.clients.models import ClientStatus
from mizania.messaging.models import SmsFailureReason, SmsStatus
from tests.support.messaging import create_message


def create_failed_message(lender, **values):
    return create_message(
        lender,
        status=SmsStatus.FAILED,
        failure_reason=SmsFailureReason.GATEWAY_UNAVAILABLE,
        attempt_count=3,
        **values,
    )


def list_ids(lender, **params):
    return [
        item["id"] for item in lender.officer.get("/sms/messages", params=params).json()["items"]
    ]


def post_resend(lender, message):
    return lender.officer.post(f"/sms/messages/{message.id}/resend")


def test_log_lists_the_newest_message_first(lender):
    older, newer = create_message(lender), create_message(lender)

    assert list_ids(lender) == [str(newer.id), str(older.id)]


def test_log_filters_by_client(lender):
    message, _ = create_message(lender), create_message(lender)

    assert list_ids(lender, clientId=str(message.client_id)) == [str(message.id)]


def test_log_filters_by_status(lender):
    failed, _ = create_failed_message(lender), create_message(lender)

    assert list_ids(lender, status="failed") == [str(failed.id)]


def test_message_resent_on_the_next_day_is_sent(lender, worker, clock):
    message = create_failed_message(lender)
    clock.move_to("2026-02-11")

    post_resend(lender, message)
    worker.run()

    assert worker.sent_bodies == [message.body]


def test_resend_uses_the_corrected_number(lender):
    client = lender.create_client()
    message = create_failed_message(lender, client=client)
    client.phone = "+254711222333"
    lender.save(client)

    assert post_resend(lender, message).json()["phone"] == "+254711222333"


def test_message_that_did_not_fail_cannot_be_resent(lender):
    message = create_message(lender, status=SmsStatus.SENT)

    assert post_resend(lender, message).json()["code"] == "sms_not_resendable"


def test_message_older_than_three_days_cannot_be_resent(lender, clock):
    message = create_failed_message(lender)
    clock.move_to("2026-02-14")

    assert post_resend(lender, message).json()["code"] == "sms_not_resendable"


def test_message_cannot_be_resent_to_a_blacklisted_client(lender):
    client = lender.create_client(status=ClientStatus.BLACKLISTED)

    response = post_resend(lender, create_failed_message(lender, client=client))

    assert response.json()["code"] == "sms_client_blacklisted"
