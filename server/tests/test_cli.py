import pytest
from typer.testing import CliRunner

from mizania import cli
from tests.support.accounts import generate_email, give_password, sign_in


@pytest.fixture
def run_command(settings):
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
