from decimal import Decimal

from sqlalchemy import select

from mizania.clients.models import Client, ClientStatus
from mizania.core.bulk import insert_rows, update_rows


def insert_client(lender, **values):
    row = {
        "institution_id": lender.institution.id,
        "branch_id": lender.branch.id,
        "full_name": "Amina Hassan",
        "national_id": "12345678",
        "phone": "+254712345678",
    }
    with lender.begin() as session:
        insert_rows(session, Client, [row | values])
        return session.scalars(select(Client).filter_by(branch_id=lender.branch.id)).one()


def test_omitted_column_takes_the_default_of_the_model(lender):
    assert insert_client(lender).status is ClientStatus.ACTIVE


def test_text_is_stored_unchanged(lender):
    name = "Ng'ang'a \"Mũthoni\" \\n 100%"

    assert insert_client(lender, full_name=name).full_name == name


def test_largest_amount_keeps_its_cents(lender):
    amount = Decimal("999999999999.99")

    assert insert_client(lender, credit_limit=amount).credit_limit == amount


def test_update_changes_only_the_row_with_the_given_key(lender):
    updated, other = lender.create_client(), lender.create_client()

    with lender.begin() as session:
        update_rows(session, Client, [{"id": updated.id, "credit_limit": Decimal(7)}])
        limits = [session.get_one(Client, client.id).credit_limit for client in (updated, other)]

    assert limits == [7, other.credit_limit]


def test_update_also_changes_a_loaded_record(lender):
    client_id = lender.create_client().id

    with lender.begin() as session:
        client = session.get_one(Client, client_id)
        update_rows(session, Client, [{"id": client_id, "credit_limit": Decimal(7)}])

    assert client.credit_limit == 7
