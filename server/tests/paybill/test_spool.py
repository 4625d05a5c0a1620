import json

import pytest
from fastapi.testclient import TestClient

from mizania.api import create_app
from mizania.core.jobs import JobContext
from mizania.core.scope import lock_in_scope
from mizania.integrations import Integrations
from mizania.loans.models import Loan
from mizania.paybill import processing
from mizania.paybill.processing import drain_spool, store_callbacks
from mizania.paybill.spool import Spool
from mizania.paybill.tasks import list_jobs
from tests.support.paybill import (
    build_body,
    build_callback,
    get_confirmation_path,
    list_held_receipts,
    list_payments,
)
from tests.support.threads import run_concurrently
from tests.support.waiting import wait_until


@pytest.fixture
def own_settings(settings, tmp_path):
    """Settings with a spool that the shared application's matcher does not drain."""
    return settings.model_copy(update={"storage_directory": tmp_path})


@pytest.fixture
def spool(own_settings):
    return Spool(own_settings)


@pytest.fixture
def settings_without_database(own_settings, tmp_path):
    """The address is a directory in which no server listens."""
    return own_settings.model_copy(update={"database_url": f"postgresql:///none?host={tmp_path}"})


def spool_receipt(spool, lender, account_ref, amount=5200):
    callback = build_callback(lender, json.dumps(build_body(account_ref, amount)))
    spool.write_callback(callback)
    return callback


def make_unwritable(spool):
    """A file in place of the directory fails for every user, root included."""
    spool.directory.touch()


def post_to_new_app(settings, lender):
    with TestClient(create_app(settings, Integrations())) as client:
        return client.post(get_confirmation_path(lender), json=build_body("unknown"))


def test_receipt_is_acknowledged_and_spooled_without_a_database(
    lender, spool, settings_without_database
):
    response = post_to_new_app(settings_without_database, lender)

    assert response.json()["ResultCode"] == 0
    assert len(spool.list_paths()) == 1


def test_api_process_matches_what_an_earlier_one_spooled(lender, spool, own_settings):
    spool_receipt(spool, lender, "unknown")

    with TestClient(create_app(own_settings, Integrations())):
        wait_until(lambda: not spool.list_paths())

    assert len(list_payments(lender)) == 1


@pytest.mark.faults
def test_worker_job_matches_what_remains_in_the_spool(lender, spool, own_settings, session_factory):
    spool_receipt(spool, lender, "unknown")
    [job] = list_jobs(JobContext(own_settings, session_factory))

    job.run()

    assert len(list_payments(lender)) == 1
    assert spool.list_paths() == []


@pytest.mark.faults
def test_receipt_goes_to_the_database_when_the_spool_is_unwritable(lender, spool, own_settings):
    make_unwritable(spool)

    response = post_to_new_app(own_settings, lender)

    assert response.json()["ResultCode"] == 0
    assert len(list_payments(lender)) == 1


@pytest.mark.faults
def test_receipt_stored_nowhere_is_not_acknowledged(lender, spool, settings_without_database):
    make_unwritable(spool)

    assert post_to_new_app(settings_without_database, lender).status_code == 503


@pytest.mark.faults
def test_file_that_outlives_its_commit_credits_nothing_more(lender, spool, session_factory):
    loan = lender.create_active_loan()
    store_callbacks(session_factory, [spool_receipt(spool, lender, loan.account_no)])

    drain_spool(spool, session_factory)

    assert lender.reload(loan).balance == 10_400


@pytest.mark.faults
def test_concurrent_transactions_store_each_receipt_once(lender, spool, session_factory):
    loan = lender.create_active_loan()
    references = [loan.account_no, "unknown"] * 10
    callbacks = [spool_receipt(spool, lender, reference, 100) for reference in references]

    run_concurrently([lambda: store_callbacks(session_factory, callbacks)] * 4)

    assert len(list_payments(lender)) == 20
    assert lender.reload(loan).balance == 14_600


def test_spool_larger_than_a_batch_is_drained_completely(lender, spool, session_factory):
    receipt_count = processing.BATCH_SIZE + 1
    for _ in range(receipt_count):
        spool_receipt(spool, lender, "unknown")

    drain_spool(spool, session_factory)

    assert len(list_payments(lender, limit=500)) == receipt_count


def test_each_institution_gets_only_its_own_receipts(lender, other_lender, spool, session_factory):
    spool_receipt(spool, lender, "unknown", 100)
    spool_receipt(spool, other_lender, "unknown", 200)

    drain_spool(spool, session_factory)

    assert [item["amount"] for item in list_payments(other_lender)] == ["200.00"]


def test_receipt_that_fails_is_held_and_the_rest_are_matched(
    lender, spool, session_factory, monkeypatch
):
    def ingest_or_fail(session, actor, receipts):
        if any(receipt.account_ref == "fails" for receipt in receipts):
            raise ArithmeticError
        return ingest_receipts(session, actor, receipts)

    ingest_receipts = processing.ingest_receipts
    monkeypatch.setattr(processing, "ingest_receipts", ingest_or_fail)
    for reference in ("first", "fails", "last"):
        spool_receipt(spool, lender, reference)

    drain_spool(spool, session_factory)

    assert {item["accountRef"] for item in list_payments(lender)} == {"first", "last"}
    assert [item["reason"] for item in list_held_receipts(lender)] == ["failed"]


def test_receipt_for_a_locked_loan_stays_spooled_and_the_rest_are_matched(
    lender, spool, session_factory, monkeypatch
):
    monkeypatch.setattr(processing, "LOCK_TIMEOUT", "50ms")
    locked_loan, free_loan = lender.create_active_loan(), lender.create_active_loan()
    spool_receipt(spool, lender, locked_loan.account_no)
    spool_receipt(spool, lender, free_loan.account_no)

    with lender.begin() as session:
        lock_in_scope(session, lender.system_actor, Loan, locked_loan.id)
        drain_spool(spool, session_factory)

    assert [item["loanId"] for item in list_payments(lender)] == [str(free_loan.id)]
    assert len(spool.list_paths()) == 1


def test_file_claimed_by_one_matcher_is_skipped_by_another(lender, spool):
    spool_receipt(spool, lender, "unknown")
    paths = spool.list_paths()

    with spool.claim_callbacks(paths) as first, spool.claim_callbacks(paths) as second:
        assert (len(first), len(second)) == (1, 0)


def test_damaged_file_is_kept_aside_and_not_retried(lender, spool, session_factory):
    spool_receipt(spool, lender, "unknown")
    spool.list_paths()[0].write_text("{")

    drain_spool(spool, session_factory)

    assert [path.suffix for path in spool.directory.iterdir()] == [".rejected"]
