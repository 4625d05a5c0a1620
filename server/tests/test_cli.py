import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from mizania import cli
from mizania.loans.models import Loan
from tests.support.accounts import generate_email, give_password, sign_in, start_empty_server


@pytest.fixture
def http(settings):
    """Commands act on every institution in the database, so each test has its own."""
    with start_empty_server(settings) as client:
        yield client


@pytest.fixture
def run_command(http):
    settings = http.app.state.settings
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "CALLBACK_SECRET": settings.callback_secret.get_secret_value(),
        "PASSWORD_HASH_ROUNDS": str(settings.password_hash_rounds),
    }
    return lambda *arguments: CliRunner().invoke(cli.app, arguments, env=environment)


def test_reset_password_prints_a_working_password(lender, http, run_command):
    email = give_password(lender, lender.admin)

    password = run_command("reset-password", email).stdout.split()[-1]

    assert sign_in(http, email, password).status_code == 200


def test_reset_password_ends_sign_ins(lender, run_command):
    run_command("reset-password", give_password(lender, lender.admin))

    assert lender.admin.get("/auth/me").status_code == 401


def test_reset_password_fails_for_an_unknown_email(run_command):
    result = run_command("reset-password", generate_email())

    assert result.exit_code == 1
    assert "no active user" in result.output


def test_verify_ledger_passes_on_consistent_books(lender, run_command):
    lender.pay(lender.create_active_loan(), 5_200)

    result = run_command("verify-ledger")

    assert (result.exit_code, result.output) == (0, "Test Credit: passed (loans checked: 1)\n")


def test_verify_ledger_names_a_loan_whose_balance_was_altered(lender, run_command):
    loan = lender.create_active_loan()
    with lender.begin() as session:
        session.execute(update(Loan).values(balance=1))

    result = run_command("verify-ledger")

    assert result.exit_code == 1
    assert f"{loan.account_no}: expected 15600.00, found 1.00" in result.output
