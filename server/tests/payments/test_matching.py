from datetime import timedelta

import pytest
from sqlalchemy import event

from mizania.clients.models import ClientStatus
from mizania.core.clock import get_now
from mizania.ledger.models import AccountKey
from mizania.loans.decisions import reject_loan, write_off_loan
from mizania.loans.models import MatchState
from mizania.payments.ingestion import ingest_receipts
from tests.support.messaging import list_bodies
from tests.support.paybill import build_receipt, ingest_receipt
from tests.support.reports import import_loan


@pytest.fixture
def client(lender):
    return lender.create_client()


def create_closed_loan(lender, client):
    loan = lender.create_active_loan(client=client)
    lender.pay(loan, 15_600)
    return loan


def write_off(lender, loan):
    return lender.call(write_off_loan, loan_id=loan.id, note="Left the country")


def test_account_no_of_an_active_loan_pays_that_loan_and_not_an_older_one(lender, client):
    lender.create_active_loan(client=client, disbursed_on="2026-02-01")
    loan = lender.create_active_loan(client=client)

    assert ingest_receipt(lender, loan.account_no).loan_id == loan.id


def test_account_no_of_an_overdue_loan_pays_that_loan(lender):
    loan = lender.create_active_loan(disbursed_on="2025-12-01")

    assert loan.state == "overdue"
    assert ingest_receipt(lender, loan.account_no).loan_id == loan.id


def test_account_no_of_a_written_off_loan_pays_that_loan(lender, client):
    lender.create_active_loan(client=client)
    loan = write_off(lender, lender.create_active_loan(client=client))

    assert ingest_receipt(lender, loan.account_no).loan_id == loan.id


def test_account_no_of_a_closed_loan_pays_the_clients_oldest_open_loan(lender, client):
    closed_loan = create_closed_loan(lender, client)
    lender.create_active_loan(client=client)
    oldest_loan = lender.create_active_loan(client=client, disbursed_on="2026-02-01")

    assert ingest_receipt(lender, closed_loan.account_no).loan_id == oldest_loan.id


def test_account_no_of_a_closed_loan_becomes_credit_when_no_loan_is_open(lender, client):
    loan = create_closed_loan(lender, client)

    ingest_receipt(lender, loan.account_no, 400)

    assert lender.reload(loan).credit == 400


def test_account_no_of_a_pending_loan_pays_the_clients_open_loan(lender, client):
    open_loan = lender.create_active_loan(client=client)
    pending_loan = lender.create_pending_loan(client=client)

    assert ingest_receipt(lender, pending_loan.account_no).loan_id == open_loan.id


def test_account_no_of_a_rejected_loan_is_unmatched_when_no_loan_is_open(lender):
    loan = lender.call(reject_loan, loan_id=lender.create_pending_loan().id, reason="No income")

    assert ingest_receipt(lender, loan.account_no).match_state is MatchState.UNMATCHED


def test_loan_written_off_before_disbursement_counts_as_rejected(lender):
    loan = write_off(lender, lender.create_approved_loan())

    assert ingest_receipt(lender, loan.account_no).match_state is MatchState.UNMATCHED


def test_national_id_pays_the_earliest_disbursed_open_loan(lender, client):
    lender.create_active_loan(client=client)
    oldest_loan = lender.create_active_loan(client=client, disbursed_on="2026-02-01")

    assert ingest_receipt(lender, client.national_id).loan_id == oldest_loan.id


def test_national_id_is_unmatched_when_no_loan_is_open(lender, client):
    create_closed_loan(lender, client)

    assert ingest_receipt(lender, client.national_id).match_state is MatchState.UNMATCHED


@pytest.mark.parametrize("account_ref", ["school fees", "", "%", "LN"])
def test_any_other_reference_is_unmatched(lender, account_ref):
    lender.create_active_loan()

    assert ingest_receipt(lender, account_ref).match_state is MatchState.UNMATCHED


def test_reference_ignores_letter_case_spaces_and_hyphens(lender):
    loan = lender.create_active_loan()

    assert ingest_receipt(lender, f" l n-{loan.account_no[2:]} ").loan_id == loan.id


def test_reference_to_another_institutions_loan_is_unmatched(lender, other_lender):
    loan = other_lender.create_active_loan()

    assert ingest_receipt(lender, loan.account_no).match_state is MatchState.UNMATCHED


def test_blacklisted_client_can_pay(lender, client):
    loan = lender.create_active_loan(client=client)
    client.status = ClientStatus.BLACKLISTED
    lender.save(client)

    assert ingest_receipt(lender, loan.account_no).loan_id == loan.id


def test_unmatched_receipt_is_posted_to_unmatched_receipts(lender):
    ingest_receipt(lender, "unknown", 700)

    assert lender.get_account_balance(AccountKey.MPESA) == 700
    assert lender.get_account_balance(AccountKey.UNMATCHED_RECEIPTS) == -700


def test_receipt_before_the_disbursement_counts_on_the_disbursement_date(lender):
    loan = lender.create_active_loan()
    yesterday = get_now() - timedelta(days=1)

    ingest_receipt(lender, loan.account_no, paid_at=yesterday)

    assert lender.get_account_balance(AccountKey.MPESA, as_of=yesterday.date()) == 0
    assert lender.get_account_balance(AccountKey.MPESA) == 5200


def test_receipt_repeated_within_a_batch_is_stored_once(lender):
    receipt = build_receipt(lender.create_active_loan().account_no)

    assert len(lender.call(ingest_receipts, receipts=[receipt, receipt])) == 1


def test_receipt_after_one_that_closes_a_loan_in_its_batch_pays_the_next_loan(lender, client):
    oldest_loan = lender.create_active_loan(client=client, disbursed_on="2026-02-01")
    next_loan = lender.create_active_loan(client=client)
    receipts = [build_receipt(client.national_id, 15_600), build_receipt(client.national_id, 600)]

    payments = lender.call(ingest_receipts, receipts=receipts)

    assert [payment.loan_id for payment in payments] == [oldest_loan.id, next_loan.id]


def count_ingestion_statements(lender, loan_count):
    references = [lender.create_active_loan().account_no for _ in range(loan_count)]
    receipts = [build_receipt(item) for loan_no in references for item in (loan_no, "unknown")]
    statements = []
    with lender.begin() as session:
        event.listen(
            session.connection(), "before_cursor_execute", lambda *args: statements.append(args)
        )
        ingest_receipts(session, lender.system_actor, receipts)
    return len(statements)


def test_statement_count_does_not_grow_with_the_batch(lender):
    assert count_ingestion_statements(lender, 8) == count_ingestion_statements(lender, 2)


def test_receipt_that_the_opening_balance_covers_sends_no_sms(lender):
    ingest_receipt(lender, import_loan(lender, paid=5200).account_no)

    assert list_bodies(lender, "payment_received") == []
