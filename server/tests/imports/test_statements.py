import pytest

from mizania.finance.categories import find_category, update_category
from mizania.ledger.models import AccountKey
from tests.support.clock import Clock
from tests.support.finance import close_month, run_book_check
from tests.support.imports import (
    build_receipt_row,
    build_reversal_row,
    build_statement,
    build_withdrawal_row,
    build_xls,
    import_statement,
    join_lines,
    list_errors,
    list_items,
    upload_file,
)
from tests.support.paybill import ingest_receipt

pytestmark = pytest.mark.usefixtures("imported_loan")

CHARGE_ROW = build_withdrawal_row("R1", "Pay Bill Charge", 25, at="15-03-2026 10:00:00")
SETTLEMENT_ROW = build_withdrawal_row(
    "S1", "Utility Account to Organization Settlement Account", 5000, at="16-03-2026 17:00:00"
)
# They leave 175 in the Paybill.
ROWS = [
    build_receipt_row("R1", 5200),
    CHARGE_ROW,
    build_receipt_row("R2", 1000, at="15-03-2026 14:00:00", ref="01234567"),
    build_reversal_row("R2", 1000),
    SETTLEMENT_ROW,
]


def count_groups(result):
    return {group["kind"]: group["count"] for group in result["summary"]["groups"]}


def get_group_item(result, kind):
    [group] = [group for group in result["summary"]["groups"] if group["kind"] == kind]
    return group["items"][0]


def receive_callback(lender, receipt_no, amount, *, day="2026-03-15", time="10:00"):
    paid_at = Clock.parse_local_time(day, time)
    return ingest_receipt(lender, "OLD-7", amount, receipt_no=receipt_no, paid_at=paid_at)


def test_every_kind_of_row_reaches_the_ledger(lender):
    import_statement(lender, *ROWS)

    assert lender.get_account_balance(AccountKey.MPESA) == 175
    assert lender.get_account_balance(AccountKey.BANK) == 5000
    assert run_book_check(lender).passed


def test_missing_receipt_pays_its_loan(lender):
    import_statement(lender, build_receipt_row())

    assert list_items(lender.admin, "/loans")[0]["balance"] == "5200.00"


def test_receipt_with_an_unknown_reference_is_unmatched(lender):
    result = import_statement(lender, build_receipt_row(ref="school fees charge"))

    assert count_groups(result) == {"unmatched_receipts": 1}


def test_dry_run_changes_nothing(lender):
    import_statement(lender, *ROWS, dry_run=True)

    assert list_items(lender.admin, "/payments") == list_items(lender.admin, "/expenses") == []


def test_dry_run_shows_what_confirming_does(lender):
    assert import_statement(lender, *ROWS, dry_run=True) == import_statement(lender, *ROWS)


def test_second_import_changes_nothing(lender):
    import_statement(lender, *ROWS)

    result = import_statement(lender, *ROWS)

    assert (result["acceptedCount"], result["skippedCount"]) == (0, 5)
    assert lender.get_account_balance(AccountKey.MPESA) == 175


def test_charge_is_applied_although_its_receipt_came_by_callback(lender):
    receive_callback(lender, "R1", 5200)

    assert count_groups(import_statement(lender, build_receipt_row(), CHARGE_ROW)) == {"charges": 1}


def test_charges_of_one_day_are_one_expense(lender):
    import_statement(lender, CHARGE_ROW, CHARGE_ROW.replace("R1", "R2"))

    [expense] = list_items(lender.admin, "/expenses")
    assert (expense["categoryName"], expense["amount"]) == ("M-PESA charges", "50.00")


@pytest.mark.parametrize(("name", "active"), [("Fees", True), ("M-PESA charges", False)])
def test_charge_is_recorded_after_its_category_was_changed(lender, name, active):
    category = lender.call(find_category, name="M-PESA charges")
    lender.call(update_category, category_id=category.id, name=name, active=active)

    import_statement(lender, CHARGE_ROW)

    assert list_items(lender.admin, "/expenses")[0]["categoryName"] == "M-PESA charges"


def test_closing_balance_agrees_although_the_reversal_is_posted_today(lender):
    result = import_statement(lender, *ROWS, closing_balance=175)

    assert result["summary"]["closingBalance"]["difference"] == "0.00"


def test_closing_balance_agrees_when_the_month_is_closed(lender, clock):
    clock.move_to("2026-04-02")
    close_month(lender, "2026-03")

    result = import_statement(lender, *ROWS, closing_balance=175)

    assert result["summary"]["closingBalance"]["difference"] == "0.00"


def test_closing_balance_leaves_out_a_receipt_after_the_statement(lender):
    receive_callback(lender, "R9", 700, day="2026-03-16", time="15:00")

    result = import_statement(lender, build_receipt_row(), ends_at="16-03-2026 12:00:00")

    assert result["summary"]["closingBalance"]["ledger"] == "5200.00"


def test_closing_balance_keeps_a_receipt_that_a_later_statement_reversed(lender):
    import_statement(lender, build_receipt_row(), build_reversal_row())

    result = import_statement(lender, build_receipt_row(), ends_at="15-03-2026 23:59:59")

    assert result["summary"]["closingBalance"]["ledger"] == "5200.00"


def test_receipt_that_the_statement_lacks_is_listed(lender):
    payment = receive_callback(lender, "R9", 700)

    item = get_group_item(import_statement(lender), "not_on_statement")

    assert item["paymentId"] == str(payment.id)


def test_receipt_with_another_amount_shows_both(lender):
    receive_callback(lender, "R1", 5000)

    item = get_group_item(import_statement(lender, build_receipt_row()), "different_amounts")

    assert (item["amount"], item["recordedAmount"]) == ("5200.00", "5000.00")


def test_rows_up_to_the_end_of_the_cutover_day_are_skipped_and_counted(lender):
    result = import_statement(
        lender,
        build_receipt_row("R1", at="14-03-2026 23:59:59"),
        build_receipt_row("R2", at="15-03-2026 00:30:00"),
    )

    assert (result["summary"]["beforeCutoverCount"], result["acceptedCount"]) == (1, 1)


def test_row_that_is_not_completed_is_skipped(lender):
    result = import_statement(lender, build_receipt_row().replace("Completed", "Declined"))

    assert (result["summary"]["notCompletedCount"], result["acceptedCount"]) == (1, 0)


def test_internal_transfer_paid_in_is_not_a_receipt(lender):
    row = "T1,15-03-2026 10:00:00,Organization Transfer from MMF to Utility,Completed,9000,,,,,,"

    assert count_groups(import_statement(lender, row)) == {"other_rows": 1}


def test_statement_of_another_paybill_is_refused(lender):
    content = build_statement(*ROWS, short_code="999111")

    response = upload_file(lender.accountant, "mpesa-statement", content)

    assert response.json()["code"] == "other_paybill"


def test_statement_with_an_error_applies_nothing(lender):
    result = import_statement(lender, build_receipt_row(), build_receipt_row("R2", "abc"))

    assert list_errors(result) == [(5, "paid_in", "invalid_amount")]
    assert list_items(lender.admin, "/payments") == []


def test_layout_without_title_rows_takes_the_reference_from_details(lender):
    content = join_lines(
        "Receipt No,Completion Time,Details,Transaction Status,Paid In (KSHs),Withdrawn (KSHs)",
        'R1,15/03/2026 10:00:00,Pay Bill from 0711****111 - N Acc. OLD-7,Completed,"1,100.00",0.00',
    )

    result = upload_file(lender.accountant, "mpesa-statement", content).json()

    assert count_groups(result) == {"matched_receipts": 1}


def test_xls_export_with_numeric_cells_gives_the_same_result(lender):
    lines = build_statement(*ROWS, closing_balance=175).decode().splitlines()
    rows = [
        [float(cell) if cell.strip(" -").isdigit() else cell for cell in line.split(",")]
        for line in lines
    ]

    result = upload_file(lender.accountant, "mpesa-statement", build_xls(rows), dryRun=True).json()

    assert result["summary"] == import_statement(lender, *ROWS, closing_balance=175)["summary"]


@pytest.mark.parametrize(
    ("reversal_row", "expected_reason"),
    [
        (build_reversal_row("R404"), "original_not_found"),
        (build_reversal_row("R1", 200), "amount_differs"),
    ],
)
def test_reversal_with_no_reversible_original_is_held(lender, reversal_row, expected_reason):
    import_statement(lender, build_receipt_row(), reversal_row)

    assert list_items(lender.accountant, "/held-reversals")[0]["holdReason"] == expected_reason
    assert lender.get_account_balance(AccountKey.MPESA) == 5200


def test_reversal_that_an_accountant_already_made_is_held(lender):
    payment = receive_callback(lender, "R1", 5200)
    lender.accountant.post(f"/payments/{payment.id}/reverse", json={"reason": "Recalled"})

    import_statement(lender, build_reversal_row())

    assert list_items(lender.accountant, "/held-reversals")[0]["holdReason"] == "already_reversed"


def test_reviewed_reversal_is_not_held_again(lender):
    import_statement(lender, build_reversal_row())
    [held] = list_items(lender.accountant, "/held-reversals")

    lender.accountant.post(f"/held-reversals/{held['id']}/review", json={"note": "Old receipt"})
    import_statement(lender, build_reversal_row())

    assert list_items(lender.accountant, "/held-reversals") == []
