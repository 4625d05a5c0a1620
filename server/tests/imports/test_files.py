from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import openpyxl
import pytest

from tests.support.imports import (
    CLIENT_HEADER,
    CLIENT_ROW,
    build_xls,
    build_xlsx,
    import_clients,
    join_lines,
    list_errors,
    list_items,
    save_workbook,
    upload_file,
)

HEADINGS = ["NAME", "ID No.", "Mobile Number", "D.O.B", "Credit Limit (KES)"]
CELLS = ["Zoë Atieno", 12345678, 711000111, "25/03/1988", 50000]
TEXT = f"{','.join(HEADINGS)}\r\n{','.join(map(str, CELLS))}\r\n"

SAVED_FILES = {
    "utf-8": TEXT.encode("utf-8-sig"),
    "windows-1252": TEXT.encode("cp1252"),
    "utf-16 with tabs": TEXT.replace(",", "\t").encode("utf-16"),
    "semicolons": TEXT.replace(",", ";").encode(),
    "title and empty rows": f"Members, 2026\n\n{TEXT},,,,\n".encode(),
    "totals row": f"{TEXT}Total,,,,50000".encode(),
    "repeated header": f"{TEXT}{','.join(HEADINGS)}".encode(),
    "xlsx": build_xlsx([["Notes"]], [[], HEADINGS, [*CELLS[:3], date(1988, 3, 25), 50000]]),
    "xls": build_xls([["Members"], HEADINGS, CELLS]),
}


@pytest.mark.parametrize("form", SAVED_FILES)
def test_file_as_people_save_it_gives_the_same_client(lender, form):
    upload_file(lender.admin, "clients", SAVED_FILES[form])

    [client] = list_items(lender.admin, "/clients")
    values = [client[name] for name in ("fullName", "nationalId", "phone", "dob", "creditLimit")]
    assert values == ["Zoë Atieno", "12345678", "+254711000111", "1988-03-25", "50000.00"]


def test_dry_run_lists_recognized_and_ignored_columns(lender):
    result = import_clients(lender, "1,A,1,0711000111", header="ID,Name,ID No,Tel", dryRun=True)

    assert [column["heading"] for column in result["columns"]] == ["Name", "ID No", "Tel"]
    assert result["ignoredHeadings"] == ["ID"]


def test_dry_run_shows_how_dates_were_read(lender):
    result = import_clients(lender, CLIENT_ROW.replace("25/03", "04/11"), dryRun=True)

    assert result["dateReadings"] == [{"row": 2, "text": "04/11/1988", "date": "1988-11-04"}]


def test_missing_column_is_named(lender):
    result = import_clients(lender, "Njeri,1234", header="Name,ID")

    assert list_errors(result) == [(1, "phone", "missing_column")]


def test_repeated_column_is_not_guessed(lender):
    result = import_clients(lender, "A,1,0711000111,0722000222", header="Name,ID,Phone,Phone")

    assert list_errors(result) == [(1, "phone", "duplicate_column")]


def test_unquoted_thousands_separator_is_an_error(lender):
    result = import_clients(lender, CLIENT_ROW.replace("50000", "50,000"))

    assert list_errors(result) == [(2, None, "extra_cells")]


def test_workbook_error_names_the_row_as_the_spreadsheet_does(lender):
    content = build_xlsx([[], [], [None, *HEADINGS], [None, *CELLS[:4], "#REF!"]])

    result = upload_file(lender.admin, "clients", content).json()

    assert list_errors(result) == [(4, "credit_limit", "formula_error")]


def test_long_list_of_errors_is_cut_short_and_counted(lender):
    result = import_clients(lender, *(f"A,{index},0" for index in range(1, 251)))

    assert (len(result["errors"]), result["errorCount"]) == (200, 250)


def build_expanding_workbook():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/workbook.xml", b" " * 101 * 1024 * 1024)
    return output.getvalue()


def build_sparse_workbook():
    workbook = openpyxl.Workbook()
    workbook.active["A1"] = workbook.active["ZZ20000"] = "x"
    return save_workbook(workbook)


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"x" * (20 * 1024 * 1024 + 1), "spreadsheet_too_large"),
        (lambda: join_lines(CLIENT_HEADER, *["x"] * 100_001), "too_many_rows"),
        (build_expanding_workbook, "workbook_too_large"),
        (build_sparse_workbook, "workbook_too_large"),
        (lambda: SAVED_FILES["xlsx"][:500], "unreadable_spreadsheet"),
        (lambda: SAVED_FILES["xls"][:700], "unreadable_spreadsheet"),
        (lambda: build_xlsx([HEADINGS, CELLS], [HEADINGS, CELLS]), "several_sheets"),
        (lambda: join_lines(CLIENT_HEADER, f'"{CLIENT_ROW}', CLIENT_ROW), "malformed_csv"),
        (lambda: join_lines(CLIENT_ROW), "header_not_found"),
        (lambda: b"", "header_not_found"),
        (lambda: join_lines(CLIENT_HEADER), "no_rows"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(lender, build_content, expected_code):
    response = upload_file(lender.admin, "clients", build_content())

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize("kind", ["clients", "loans"])
def test_every_column_of_the_template_is_recognized(lender, kind):
    content = lender.admin.get(f"/imports/{kind}/template").content + b"x"

    result = upload_file(lender.admin, kind, content, dryRun=True, cutoverDate="2026-02-01").json()

    assert len(result["columns"]) == content.count(b",") + 1
