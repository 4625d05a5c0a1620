import pytest
from fastapi.testclient import TestClient

from dev.integrations import create_dev_integrations
from mizania.api import create_app
from mizania.audit.models import AuditLog
from mizania.core.scope import select_in_scope
from mizania.mail.models import OutboxEmail
from mizania.reports import delivery
from tests.support.reports import build_example_books, extract_pdf_text

EMAIL_BODY = {"format": "pdf", "recipient": "auditor@example.com"}


@pytest.fixture(scope="module")
def http(settings):
    """Has a mailer, without which the email routes refuse every request."""
    with TestClient(create_app(settings, create_dev_integrations(settings))) as client:
        yield client


def test_email_carries_the_report_as_an_attachment(lender):
    build_example_books(lender)

    lender.accountant.post("/reports/trial-balance/email", json=EMAIL_BODY)

    with lender.begin() as session:
        email = session.scalars(select_in_scope(lender.system_actor, OutboxEmail)).one()
        assert email.recipient == "auditor@example.com"
        assert "101,560.00" in extract_pdf_text(email.attachments[0].content)


def test_email_is_recorded_in_the_audit_log(lender):
    lender.accountant.post("/reports/trial-balance/email", json=EMAIL_BODY)

    statement = select_in_scope(lender.system_actor, AuditLog).filter_by(action="report.emailed")
    with lender.begin() as session:
        assert session.scalars(statement).one().new_values["recipient"] == "auditor@example.com"


def test_oversized_attachment_is_refused(lender, monkeypatch):
    monkeypatch.setattr(delivery, "MAX_ATTACHMENT_BYTES", 100)

    response = lender.accountant.post("/reports/trial-balance/email", json=EMAIL_BODY)

    assert response.json()["code"] == "attachment_too_large"


def test_recipient_with_a_line_break_is_a_field_error(lender):
    body = EMAIL_BODY | {"recipient": "auditor@example.com\nBcc: other@example.com"}

    response = lender.accountant.post("/reports/trial-balance/email", json=body)

    assert list(response.json()["fieldErrors"]) == ["recipient"]


def test_loan_statement_is_emailed_under_its_account_number(lender):
    loan = lender.create_active_loan()

    lender.officer.post(f"/loans/{loan.id}/statement/email", json=EMAIL_BODY | {"format": "csv"})

    with lender.begin() as session:
        email = session.scalars(select_in_scope(lender.system_actor, OutboxEmail)).one()
        assert email.attachments[0].filename == f"loan-statement_{loan.account_no}_2026-02-10.csv"
