from datetime import date
from decimal import Decimal

import pytest

from mizania.clients.models import ClientStatus
from mizania.messaging.models import SmsEvent
from mizania.messaging.outbox import LoanNotice, queue_template_messages
from mizania.messaging.placeholders import LoanFigures
from tests.support.messaging import list_bodies

FIGURES = LoanFigures("LN10017", Decimal("5200.50"), Decimal(10_400), date(2026, 4, 10))


def queue_receipt(lender, client):
    return lender.call(
        queue_template_messages,
        event=SmsEvent.PAYMENT_RECEIVED,
        notices=[LoanNotice(client.id, FIGURES)],
    )


def test_message_is_the_template_filled_with_the_figures(lender):
    queue_receipt(lender, lender.create_client(full_name="Amina Otieno"))

    assert list_bodies(lender, "payment_received") == [
        "Dear Amina Otieno, we have received KES 5,200.50 for loan LN10017. "
        "Your balance is KES 10,400. Thank you."
    ]


def test_message_is_in_the_selected_language(lender):
    lender.admin.put("/settings/sms", json={"language": "sw"})

    queue_receipt(lender, lender.create_client(full_name="Amina Otieno"))

    assert list_bodies(lender, "payment_received")[0].startswith("Mpendwa Amina Otieno, tumepokea")


def test_placeholder_in_a_client_name_stays_text(lender):
    queue_receipt(lender, lender.create_client(full_name="{balance}"))

    assert list_bodies(lender, "payment_received")[0].startswith("Dear {balance},")


def test_blacklisted_client_is_skipped(lender):
    assert queue_receipt(lender, lender.create_client(status=ClientStatus.BLACKLISTED)) == 0


@pytest.mark.parametrize("phone", ["+254202222222", "+25471234", ""])
def test_client_without_a_mobile_number_is_skipped(lender, phone):
    assert queue_receipt(lender, lender.create_client(phone=phone)) == 0


def test_foreign_mobile_number_is_accepted(lender):
    assert queue_receipt(lender, lender.create_client(phone="+256772123456")) == 1


def test_rollback_removes_the_message(lender, session_factory):
    notice = LoanNotice(lender.create_client().id, FIGURES)

    with session_factory() as session:
        queue_template_messages(session, lender.system_actor, SmsEvent.MISSED, [notice])
        session.rollback()

    assert list_bodies(lender, "missed") == []
