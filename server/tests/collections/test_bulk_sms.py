import pytest

from mizania.clients.models import ClientStatus
from mizania.core.actor import Role
from tests.support.messaging import OutboxWorker, list_bodies, remove_gateway, send_bulk_sms


def get_preview(lender, **values):
    body = {"audience": "all_clients", "body": "Hello {name}", **values}
    return lender.manager.post("/sms/batches/preview", json=body).json()


def create_borrower(lender, name, *, disbursed_on=None):
    client = lender.create_client(full_name=name)
    lender.create_active_loan(client=client, disbursed_on=disbursed_on)
    return client


@pytest.mark.parametrize(
    ("group", "expected_names"),
    [
        ({"audience": "all_clients"}, {"Current", "Due", "Late", "Very late", "No loan"}),
        ({"audience": "open_loans"}, {"Current", "Due", "Late", "Very late"}),
        ({"audience": "overdue"}, {"Late", "Very late"}),
        ({"audience": "overdue", "band": "31_to_90"}, {"Very late"}),
        ({"audience": "due_this_week"}, {"Due"}),
        ({"audience": "no_open_loan"}, {"No loan"}),
    ],
)
def test_audience_selects_its_clients(lender, group, expected_names):
    create_borrower(lender, "Current")
    create_borrower(lender, "Due", disbursed_on="2026-01-12")
    create_borrower(lender, "Late", disbursed_on="2026-01-01")
    create_borrower(lender, "Very late", disbursed_on="2025-12-01")
    lender.create_client(full_name="No loan")
    lender.create_client(full_name="Closed", status=ClientStatus.CLOSED)

    send_bulk_sms(lender.manager, body="{name}", **group)

    assert set(list_bodies(lender, "custom")) == expected_names


def test_client_with_two_loans_gets_one_message_about_the_earliest_due(lender):
    client = create_borrower(lender, "Amina")
    earliest = lender.create_active_loan(client=client, disbursed_on="2026-02-01")

    send_bulk_sms(lender.manager, body="{account}")

    assert list_bodies(lender, "custom") == [earliest.account_no]


def test_manager_of_a_branch_reaches_only_its_clients(lender):
    branch = lender.create_branch("Thika")
    lender.create_client(full_name="Thika client", branch=branch)
    lender.create_client(full_name="Head Office client")

    send_bulk_sms(lender.create_user(Role.MANAGER, branch=branch), body="{name}")

    assert list_bodies(lender, "custom") == ["Thika client"]


def test_preview_counts_the_segments_of_each_filled_message(lender):
    lender.create_client(full_name="Ann")
    lender.create_client(full_name="Wanjirũ")

    result = get_preview(lender, body="{name} " + "a" * 100)

    assert (result["recipientCount"], result["segmentCount"]) == (2, 3)


def test_preview_counts_the_clients_who_are_skipped(lender):
    create_borrower(lender, "Amina")
    lender.create_client(status=ClientStatus.BLACKLISTED)
    lender.create_client(phone="+254202222222")
    lender.create_client()

    result = get_preview(lender, body="Balance {balance}")

    counts = result["recipientCount"], result["unreachableCount"], result["withoutLoanCount"]
    assert counts == (1, 2, 1)


def test_group_larger_than_the_confirmed_count_is_refused(lender):
    lender.create_client()
    lender.create_client()

    response = send_bulk_sms(lender.manager, maxRecipientCount=1)

    assert response.json()["code"] == "sms_recipient_count_changed"


def test_empty_group_is_refused(lender):
    assert send_bulk_sms(lender.manager).json()["code"] == "sms_no_recipients"


def test_bulk_sms_is_refused_without_a_gateway(lender, app, monkeypatch):
    remove_gateway(app, monkeypatch)
    lender.create_client()

    assert send_bulk_sms(lender.manager).json()["code"] == "sms_not_configured"


def test_progress_follows_the_worker(lender, session_factory, tmp_path):
    worker = OutboxWorker(session_factory, tmp_path)
    lender.create_client()
    lender.create_client()
    queued = send_bulk_sms(lender.manager).json()

    worker.run()

    sent = lender.manager.get(f"/sms/batches/{queued['id']}").json()
    assert (queued["queuedCount"], queued["sentCount"]) == (2, 0)
    assert (sent["queuedCount"], sent["sentCount"]) == (0, 2)


def test_closed_client_who_is_in_arrears_stays_in_the_overdue_audience(lender):
    client = create_borrower(lender, "Amina", disbursed_on="2026-01-01")
    status = {"status": "closed", "reason": "Moved to Mombasa"}
    lender.manager.put(f"/clients/{client.id}/status", json=status).raise_for_status()

    assert get_preview(lender, audience="overdue")["recipientCount"] == 1
