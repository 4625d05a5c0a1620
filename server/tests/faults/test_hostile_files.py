"""Imports a valid file, with one cell at a time replaced by each hostile value."""

import random

import pytest

from tests.faults.form import FORM
from tests.faults.hostile_values import DATES, DECIMALS, INTEGERS, TEXTS
from tests.support.imports import (
    CLIENT_HEADER,
    CLIENT_ROW,
    CUTOVER_DATE,
    LOAN_HEADER,
    LOAN_ROW,
    STATEMENT_HEADER,
    build_receipt_row,
    import_clients,
    upload_file,
)

pytestmark = pytest.mark.faults

CELL_VALUES = [*TEXTS, *INTEGERS, *DECIMALS, *DATES, "01/01/0001", "01-01-0001 00:00:00"]


def list_hostile_files(header, row):
    cells = row.split(",")
    rows = [
        ",".join([*cells[:index], str(value), *cells[index + 1 :]])
        for index in range(len(cells))
        for value in CELL_VALUES
    ]
    random.Random(row).shuffle(rows)
    return [
        f"{header}\n{row}".encode(errors="surrogatepass") for row in rows[: FORM.max_variant_count]
    ]


def list_failing_files(lender, kind, files, **params):
    """Each import is a dry run, so that an accepted row does not make the next a duplicate."""
    failures = []
    for content in files:
        try:
            response = upload_file(lender.admin, kind, content, dryRun=True, **params)
        except Exception as error:
            failures.append((content[-200:], repr(error)[:200]))
        else:
            if response.is_server_error:
                failures.append((content[-200:], response.text))
    return failures


def test_client_file_never_causes_5xx(lender):
    files = list_hostile_files(CLIENT_HEADER, CLIENT_ROW)

    assert list_failing_files(lender, "clients", files) == []


def test_loan_file_never_causes_5xx(lender, clock):
    clock.move_to("2026-03-17")
    lender.create_product(name="Biashara")
    import_clients(lender, CLIENT_ROW)
    files = list_hostile_files(LOAN_HEADER, LOAN_ROW)

    assert list_failing_files(lender, "loans", files, cutoverDate=CUTOVER_DATE) == []


def test_statement_never_causes_5xx(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-17")
    files = list_hostile_files(STATEMENT_HEADER, build_receipt_row(ref=loan.account_no))

    assert list_failing_files(lender, "mpesa-statement", files) == []
