import csv
from decimal import Decimal
from io import BytesIO, StringIO
from zipfile import ZipFile

from tests.support.imports import list_items


def download_tables(lender):
    archive = ZipFile(BytesIO(lender.admin.get("/export").raise_for_status().content))
    return {
        name: list(csv.DictReader(StringIO(archive.read(name).decode("utf-8-sig"))))
        for name in archive.namelist()
    }


def test_archive_holds_a_loan_with_its_schedule_payment_and_journal(lender):
    lender.pay(lender.create_active_loan(), 5200)

    tables = download_tables(lender)

    names = ("clients", "loans", "installments", "payments", "journal_entries")
    assert [len(tables[f"{name}.csv"]) for name in names] == [1, 1, 3, 1, 2]


def test_archive_holds_no_other_institution(lender, other_lender):
    other_lender.create_active_loan()

    assert str(other_lender.institution.id) not in str(download_tables(lender))


def test_archive_holds_no_credentials(lender):
    tables = download_tables(lender)

    assert "password_hash" not in tables["staff_users.csv"][0]
    assert not {"sign_ins.csv", "refresh_tokens.csv", "outbox_emails.csv"} & tables.keys()


def test_text_is_not_exported_as_a_formula(lender):
    lender.create_client(full_name='=1+1, "Jr"')

    assert download_tables(lender)["clients.csv"][0]["full_name"] == '\'=1+1, "Jr"'


def test_rates_keep_all_their_decimals(lender):
    lender.create_product(rate_pct=Decimal("1.234567"))

    assert download_tables(lender)["loan_products.csv"][0]["rate_pct"] == "1.234567"


def test_export_is_audited(lender):
    download_tables(lender)

    assert list_items(lender.admin, "/audit-log")[0]["action"] == "institution.exported"
