from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.faults.form import FORM
from tests.faults.harness.processes import wait_until
from tests.faults.harness.receipts import ReceiptSender, assert_each_receipt_counted_once
from tests.support.messaging import create_message

pytestmark = pytest.mark.faults

SENDER_THREAD_COUNT = 8


def restart_after_sigkill(*processes):
    for process in processes:
        process.kill()
    for process in processes:
        process.start()


def test_receipts_sent_twice_are_counted_once_while_processes_are_killed(deployment):
    api, worker = deployment.start_api(), deployment.start_worker()
    lender = deployment.create_lender()
    sender = ReceiptSender(lender)
    bodies = [sender.build_receipt(index) for index in range(FORM.receipt_count)]
    # The copies are adjacent, so a later one cannot replace a receipt that a kill lost.
    deliveries = [body for body in bodies for _ in range(2)]
    kill_interval = len(deliveries) // (FORM.kill_count + 1)
    deployment.wait_until_ready()

    with ThreadPoolExecutor(SENDER_THREAD_COUNT) as executor:
        sends = [executor.submit(sender.send_until_acknowledged, api, body) for body in deliveries]
        for kill_number in range(1, FORM.kill_count + 1):
            sends[kill_number * kill_interval].result()
            restart_after_sigkill(api, worker)
        for send in sends:
            send.result()

    assert_each_receipt_counted_once(deployment, lender, sender)


def test_worker_survives_a_broker_message_that_a_kill_left_empty(deployment):
    queue_directory = deployment.settings.storage_directory / "celery" / "queue"
    queue_directory.mkdir(parents=True)
    (queue_directory / "0_truncated.celery.msg").touch()
    create_message(deployment.create_lender(), body="After the kill")

    worker = deployment.start_worker()

    wait_until(lambda: deployment.sms_provider.messages or not worker.is_running)
    assert deployment.sms_provider.messages == ["After the kill"], worker.read_log()
