from mizania.clients.models import ClientStatus
from tests.support.collections import run_daily_jobs
from tests.support.messaging import list_bodies, remove_gateway

LOAN_BODY = "{account}: {amount} by {due}, balance {balance}"


def send_sms(lender, client_id, body="Hello {name}", *, path="/sms/messages", **values):
    return lender.officer.post(path, json={"clientId": str(client_id), "body": body, **values})


def test_message_is_queued_to_the_number_of_the_client(lender):
    client = lender.create_client(full_name="Amina Otieno")

    message = send_sms(lender, client.id).json()

    assert (message["status"], message["phone"]) == ("queued", client.phone)
    assert message["body"] == "Hello Amina Otieno"


def test_amount_is_the_next_installment_of_an_active_loan(lender):
    loan = lender.create_active_loan()

    body = send_sms(lender, loan.client_id, LOAN_BODY).json()["body"]

    assert body == f"{loan.account_no}: KES 5,200 by 10/03/2026, balance KES 15,600"


def test_amount_is_the_arrears_of_an_overdue_loan(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    run_daily_jobs(lender)

    body = send_sms(lender, loan.client_id, LOAN_BODY).json()["body"]

    assert body == f"{loan.account_no}: KES 5,564 by 10/03/2026, balance KES 15,964"


def test_loan_id_selects_among_several_loans(lender):
    client = lender.create_client()
    _, second = (lender.create_active_loan(client=client) for _ in range(2))

    response = send_sms(lender, client.id, "{account}", loanId=str(second.id))

    assert response.json()["body"] == second.account_no


def test_loan_of_another_client_is_refused(lender):
    loan = lender.create_active_loan()

    assert send_sms(lender, lender.create_client().id, loanId=str(loan.id)).status_code == 404


def test_loan_placeholder_needs_an_open_loan(lender):
    response = send_sms(lender, lender.create_client().id, LOAN_BODY)

    assert response.json()["fieldErrors"] == {"body": "sms_no_open_loan"}


def test_blacklisted_client_is_refused(lender):
    client = lender.create_client(status=ClientStatus.BLACKLISTED)

    assert send_sms(lender, client.id).json()["code"] == "sms_client_blacklisted"


def test_landline_is_refused(lender):
    client = lender.create_client(phone="+254202222222")

    assert send_sms(lender, client.id).json()["code"] == "sms_invalid_number"


def test_message_is_refused_without_a_gateway(lender, app, monkeypatch):
    remove_gateway(app, monkeypatch)

    assert send_sms(lender, lender.create_client().id).json()["code"] == "sms_not_configured"


def test_preview_queues_nothing(lender):
    client = lender.create_client(full_name="Amina")

    preview = send_sms(lender, client.id, path="/sms/messages/preview").json()

    assert preview["text"] == "Hello Amina"
    assert list_bodies(lender, "custom") == []
