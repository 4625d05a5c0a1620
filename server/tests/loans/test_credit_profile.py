import pytest

from tests.support.loans import post_loan_action, refresh_loan


@pytest.fixture
def client(lender):
    return lender.create_client()


def get_profile(lender, client):
    return lender.officer.get(f"/clients/{client.id}/credit-profile").json()


def get_band(lender, client):
    return get_profile(lender, client)["score"]["band"]


def test_totals_cover_disbursed_loans(lender, client):
    lender.pay(lender.create_active_loan(client=client), 15_600)
    lender.pay(lender.create_active_loan(client=client), 5_200)
    lender.create_pending_loan(client=client)

    profile = get_profile(lender, client)

    expected = {
        "availableLimit": "39600.00",
        "outstandingBalance": "10400.00",
        "totalBorrowed": "24000.00",
        "totalRepaid": "20800.00",
        "loanCount": 2,
        "openLoanCount": 1,
    }
    assert {name: profile[name] for name in expected} == expected


def test_available_limit_is_never_negative(lender, client):
    lender.create_active_loan(client=client, principal=50_000)

    profile = get_profile(lender, client)

    assert (profile["availableLimit"], profile["limitUsedPct"]) == ("0.00", 100)


def test_client_without_loans_is_new(lender, client):
    assert get_band(lender, client) == "new"


def test_client_is_new_until_an_installment_falls_due(lender, client):
    lender.create_active_loan(client=client)

    assert get_band(lender, client) == "new"


@pytest.mark.parametrize(
    ("paid_on", "band", "days_late"),
    [
        ("2026-03-13", "A", 0),
        ("2026-03-14", "B", 4),
        ("2026-03-17", "B", 7),
        ("2026-03-18", "C", 8),
        ("2026-04-09", "C", 30),
        ("2026-04-10", "D", 31),
    ],
)
def test_band_follows_worst_days_late(lender, clock, client, paid_on, band, days_late):
    loan = lender.create_active_loan(client=client)
    clock.move_to(paid_on)
    lender.pay(loan, 20_000)

    score = get_profile(lender, client)["score"]

    assert (score["band"], score["worstDaysLate"]) == (band, days_late)


def test_unpaid_installment_counts_up_to_today(lender, clock, client):
    loan = lender.create_active_loan(client=client)
    clock.move_to("2026-03-20")
    refresh_loan(lender, loan)

    assert get_profile(lender, client)["score"]["worstDaysLate"] == 10


def test_lateness_is_forgotten_after_twelve_months(lender, clock, client):
    loan = lender.create_active_loan(client=client)
    clock.move_to("2026-03-20")
    lender.pay(loan, 20_000)
    clock.move_to("2027-03-21")

    assert get_band(lender, client) == "A"


def test_write_off_gives_lowest_band(lender, client):
    loan = lender.create_active_loan(client=client)
    post_loan_action(lender.manager, loan, "write-off", note="Gone")

    score = get_profile(lender, client)["score"]

    assert (score["band"], score["reason"]) == ("D", "write_off")


def test_undisbursed_write_off_does_not_affect_band(lender, client):
    loan = lender.create_approved_loan(client=client)
    post_loan_action(lender.manager, loan, "write-off", note="Withdrawn").raise_for_status()

    assert get_band(lender, client) == "new"
