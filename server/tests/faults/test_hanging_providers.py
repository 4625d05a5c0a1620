import pytest

from mizania.mail.outbox import queue_email
from tests.faults.harness.processes import wait_until
from tests.faults.harness.receipts import ReceiptSender, assert_each_receipt_counted_once

pytestmark = pytest.mark.faults


def test_receipts_are_matched_while_both_providers_hang(deployment):
    sms, smtp = deployment.sms_provider, deployment.smtp_provider
    api = deployment.start_api()
    lender = deployment.create_lender()
    sender = ReceiptSender(lender)
    lender.call(queue_email, recipient="owner@example.com", subject="Report", body="Attached")

    with sms.withhold_answers(), smtp.withhold_answers():
        deployment.start_worker()
        deployment.wait_until_ready()
        wait_until(lambda: sms.messages and smtp.messages)
        for index in range(20):
            sender.send_receipt(api, sender.build_receipt(index))

        assert_each_receipt_counted_once(deployment, lender, sender)
