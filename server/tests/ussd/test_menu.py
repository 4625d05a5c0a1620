from urllib.parse import urlsplit

import pytest

from mizania.payments.reversal import reverse_payment

PHONE = "+254700000123"
MENU = "CON Test Credit\n1 Balance\n2 Next due\n3 Mini statement"


@pytest.fixture
def client(lender):
    return lender.create_client(phone=PHONE)


@pytest.fixture
def ussd_path(lender):
    settings = lender.admin.put("/settings/ussd", json={"enabled": True}).json()
    return urlsplit(settings["callbackUrl"]).path


@pytest.fixture
def dial(http, ussd_path):
    def send_inputs(text="", phone=PHONE):
        form = {"sessionId": "1", "serviceCode": "*384#", "phoneNumber": phone, "text": text}
        return http.post(ussd_path, data=form)

    return send_inputs


def get_first_line(response):
    return response.text.splitlines()[0]


def test_registered_caller_gets_the_menu_as_plain_text(dial, client):
    response = dial()

    assert response.text == MENU
    assert response.headers["Content-Type"].startswith("text/plain")


@pytest.mark.parametrize("phone", ["+254700000999", "", "anonymous"])
def test_unknown_number_is_not_registered(dial, client, phone):
    assert dial(phone=phone).text == "END Number not registered"


def test_client_of_another_institution_is_not_registered(dial, other_lender):
    other_lender.create_client(phone=PHONE)

    assert dial().text == "END Number not registered"


def test_balance_says_how_to_pay(lender, dial, client):
    loan = lender.create_active_loan(client=client)

    assert dial("1").text == (
        f"END Your balance is KES 15,600\nPaybill 600123\nAccount {loan.account_no}"
    )


def test_balance_sums_the_open_loans(lender, dial, client):
    lender.create_active_loan(client=client)
    lender.pay(lender.create_active_loan(client=client), 600)
    lender.create_pending_loan(client=client)

    assert get_first_line(dial("1")) == "END Your balance is KES 30,600 on 2 loans"


@pytest.mark.parametrize("choice", ["1", "2"])
def test_client_with_no_open_loan_is_told_so(dial, client, choice):
    assert dial(choice).text == "END You have no loan to repay"


def test_next_due_is_the_earliest_installment(lender, dial, client):
    lender.create_active_loan(client=client)
    lender.create_active_loan(client=client, disbursed_on="2026-02-01")

    assert get_first_line(dial("2")) == "END KES 5,200 due 1 Mar 2026"


def test_next_due_includes_arrears(lender, dial, client, clock):
    clock.move_to("2026-03-20")
    lender.create_active_loan(client=client, disbursed_on="2026-02-10")

    assert dial("2").text.splitlines()[:2] == [
        "END KES 10,764 due 10 Apr 2026",
        "Includes KES 5,564 overdue, due now",
    ]


def test_loan_past_its_last_installment_is_due_now(lender, dial, client, clock):
    clock.move_to("2026-03-14")
    lender.create_active_loan(client=client, disbursed_on="2026-02-10", term_count=1)

    assert get_first_line(dial("2")) == "END KES 13,332 due now"


def test_mini_statement_lists_the_last_three_payments(lender, dial, client):
    loan = lender.create_active_loan(client=client, disbursed_on="2026-02-01")
    for day in range(2, 6):
        lender.pay(loan, day * 100, paid_on=f"2026-02-0{day}")

    assert dial("3").text == (
        "END Last payments\n5 Feb 2026 KES 500\n4 Feb 2026 KES 400\n3 Feb 2026 KES 300"
    )


def test_mini_statement_omits_reversed_payments(lender, dial, client):
    payment = lender.pay(lender.create_active_loan(client=client), 500)
    lender.call(reverse_payment, payment_id=payment.id, reason="Bounced")

    assert dial("3").text == "END You have made no payments yet"


def test_invalid_choice_asks_again(dial, client):
    assert get_first_line(dial("7")) == "CON Choose 1, 2 or 3"


@pytest.mark.parametrize("text", ["7*1", "0*1", "00*98*1"])
def test_invalid_and_navigation_inputs_before_a_choice_are_ignored(dial, client, text):
    assert dial(text).text == "END You have no loan to repay"


def test_shared_phone_is_asked_for_the_national_id(lender, dial, client):
    lender.create_client(phone=PHONE)

    assert dial().text == "CON Enter your national ID number"


def test_national_id_selects_one_of_the_clients_who_share_a_phone(lender, dial, client):
    lender.create_active_loan(client=client)
    spouse = lender.create_client(phone=PHONE)
    lender.create_active_loan(client=spouse, principal=1000)

    assert get_first_line(dial(f"{spouse.national_id}*1")) == "END Your balance is KES 1,300"


def test_national_id_of_a_client_with_another_phone_is_refused(lender, dial, client):
    lender.create_client(phone=PHONE)

    response = dial(f"{lender.create_client().national_id}*1")

    assert response.text == "END This ID number is not registered to this phone"


@pytest.mark.parametrize("text", ["", "1", "2", "3", "9"])
def test_screens_fit_160_characters_with_long_names_and_large_amounts(lender, dial, text):
    lender.admin.put("/settings/institution", json={"name": "Mũrang'a & Thika " * 7})
    client = lender.create_client(phone=PHONE, credit_limit=1_000_000_000)
    product = lender.create_product(max_amount=1_000_000_000)
    loan = lender.create_active_loan(
        client=client, product=product, principal=900_000_000, disbursed_on="2025-12-20"
    )
    for _ in range(3):
        lender.pay(loan, "100000000.55")

    screen = dial(text).text

    assert len(screen) <= 160
    assert screen.isascii()


def test_new_institution_answers_without_any_setting(http, lender, client):
    path = urlsplit(lender.admin.get("/settings/ussd").json()["callbackUrl"]).path

    assert http.post(path, data={"phoneNumber": PHONE}).text == MENU


def test_rotation_leaves_ussd_on(lender):
    lender.admin.post("/settings/ussd/rotate")

    assert lender.admin.get("/settings/ussd").json()["enabled"] is True


def test_menu_is_unavailable_when_turned_off(lender, dial, client):
    lender.admin.put("/settings/ussd", json={"enabled": False})

    assert dial("1").text == "END This service is not available"


def test_wrong_token_is_refused(http, ussd_path, client):
    response = http.post(ussd_path[:-32] + "0" * 32, data={"phoneNumber": PHONE})

    assert response.status_code == 403


def test_rotation_refuses_the_previous_url(lender, dial, client):
    lender.admin.post("/settings/ussd/rotate")

    assert dial().status_code == 403
