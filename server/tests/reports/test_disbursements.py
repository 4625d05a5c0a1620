from decimal import Decimal

from tests.support.reports import get_report, import_loan


def test_amount_paid_out_is_principal_less_fees(lender):
    lender.create_active_loan(product=lender.create_product(fee_pct=Decimal(3)))

    report = get_report(lender, "disbursements")

    figures = [report[name] for name in ("principal", "fees", "paidOut")]
    assert figures == ["12000.00", "360.00", "11640.00"]


def test_products_are_listed_largest_first(lender):
    lender.create_active_loan(product=lender.create_product(name="Boda"), principal=3000)
    lender.create_active_loan(product=lender.create_product(name="Kilimo"), principal=9000)

    report = get_report(lender, "disbursements")

    shares = [(item["name"], item["sharePct"]) for item in report["byProduct"]]
    assert shares == [("Kilimo", "75"), ("Boda", "25")]


def test_loan_disbursed_before_the_period_is_left_out(lender):
    lender.create_active_loan(disbursed_on="2026-01-31")

    assert get_report(lender, "disbursements")["loanCount"] == 0


def test_imported_loan_is_left_out(lender):
    import_loan(lender, paid=0)

    assert get_report(lender, "disbursements")["loanCount"] == 0


def test_disbursed_loans_are_paged_newest_first(lender):
    older = lender.create_active_loan(disbursed_on="2026-02-02")
    newer = lender.create_active_loan(disbursed_on="2026-02-05")

    first = get_report(lender, "disbursed-loans", limit=1)
    second = get_report(lender, "disbursed-loans", limit=1, cursor=first["nextCursor"])

    account_numbers = [loan["accountNo"] for loan in first["items"] + second["items"]]
    assert account_numbers == [newer.account_no, older.account_no]
