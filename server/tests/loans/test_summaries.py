import pytest

from tests.support.loans import get_loan_detail, refresh_loan


def list_account_nos(user, **params):
    return [item["accountNo"] for item in user.get("/loans", params=params).json()["items"]]


def test_newest_application_is_first(lender):
    first, second = lender.create_pending_loan(), lender.create_pending_loan()

    assert list_account_nos(lender.manager) == [second.account_no, first.account_no]


def test_cursor_continues_after_first_page(lender):
    oldest, *_ = [lender.create_pending_loan() for _ in range(3)]
    cursor = lender.manager.get("/loans?limit=2").json()["nextCursor"]

    assert list_account_nos(lender.manager, cursor=cursor) == [oldest.account_no]


def test_list_is_filtered_by_several_states(lender):
    lender.create_pending_loan()
    approved, active = lender.create_approved_loan(), lender.create_active_loan()

    account_nos = list_account_nos(lender.manager, state=["approved", "active"])

    assert account_nos == [active.account_no, approved.account_no]


def test_list_is_filtered_by_client(lender):
    loan, _ = lender.create_pending_loan(), lender.create_pending_loan()

    assert list_account_nos(lender.manager, clientId=str(loan.client_id)) == [loan.account_no]


@pytest.mark.parametrize("search", ["achieng", "0711 222 333", "28765432", "ln-1001"])
def test_search_finds_loan_by_client_or_account_number(lender, search):
    client = lender.create_client(
        full_name="Grace Achieng", phone="+254711222333", national_id="28765432"
    )
    loan = lender.create_pending_loan(client=client)
    lender.create_pending_loan()

    assert list_account_nos(lender.manager, search=search) == [loan.account_no]


@pytest.mark.parametrize("search", ["%", "_", "-", "' OR 1=1 --"])
def test_search_treats_punctuation_as_text(lender, search):
    lender.create_pending_loan()

    assert list_account_nos(lender.manager, search=search) == []


def test_officer_lists_only_own_branch(lender):
    lender.create_pending_loan(client=lender.create_client(branch=lender.create_branch("Thika")))

    assert list_account_nos(lender.officer) == []


def test_counts_are_by_state(lender):
    lender.create_pending_loan()
    lender.create_pending_loan()
    lender.create_active_loan()

    counts = lender.manager.get("/loans/counts").json()

    assert {name: count for name, count in counts.items() if count} == {
        "total": 3,
        "pending": 2,
        "active": 1,
    }


def test_counts_follow_search(lender):
    loan, _ = lender.create_pending_loan(), lender.create_pending_loan()

    assert lender.manager.get(f"/loans/counts?search={loan.account_no}").json()["total"] == 1


def test_accountant_sees_client_name_but_no_profile(lender):
    client = lender.create_client(full_name="Grace Achieng", photo_path="/files/photo")

    detail = get_loan_detail(lender.accountant, lender.create_active_loan(client=client))

    assert detail["clientName"] == "Grace Achieng"
    assert (detail["clientPhone"], detail["clientPhotoPath"]) == (None, None)


def test_days_late_count_from_due_date_of_oldest_late_installment(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-04-20")
    refresh_loan(lender, loan)

    assert get_loan_detail(lender.manager, loan)["daysLate"] == 41


def test_paid_penalties_do_not_count_as_progress(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")

    lender.pay(loan, 5_564)

    assert get_loan_detail(lender.manager, loan)["repaidPct"] == 33
