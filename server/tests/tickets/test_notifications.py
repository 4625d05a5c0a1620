from mizania.auth.models import StaffUser
from mizania.core.actor import Role
from mizania.core.scope import select_in_scope
from mizania.mail.models import OutboxEmail
from tests.support.tickets import create_ticket, post_reply


def list_emails(lender):
    with lender.begin() as session:
        statement = select_in_scope(lender.system_actor, OutboxEmail).order_by(OutboxEmail.id)
        return session.scalars(statement).all()


def get_address(lender, user):
    with lender.begin() as session:
        return session.get_one(StaffUser, user.id).email


def test_new_ticket_is_emailed_to_administrators(lender):
    address = get_address(lender, lender.admin)

    create_ticket(lender.officer, subject="Printer")

    [email] = list_emails(lender)
    assert (email.recipient, email.subject) == (address, "[Test Credit] Printer")


def test_reply_is_emailed_to_the_author_and_not_to_its_writer(lender):
    ticket = create_ticket(lender.officer)

    post_reply(lender.admin, ticket, "Try again now.")

    emails = [email for email in list_emails(lender) if "Try again now." in email.body]
    assert [email.recipient for email in emails] == [get_address(lender, lender.officer)]


def test_deactivated_administrator_gets_no_email(lender):
    with lender.begin() as session:
        session.get_one(StaffUser, lender.create_user(Role.ADMIN).id).active = False

    create_ticket(lender.officer)

    assert list_emails(lender) == []


def test_support_address_gets_a_copy(lender, settings, monkeypatch):
    monkeypatch.setattr(settings, "support_email", "help@example.com")

    create_ticket(lender.admin)

    assert [email.recipient for email in list_emails(lender)] == ["help@example.com"]
