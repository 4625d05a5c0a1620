import pytest

from mizania.core.settings import Settings, load_settings
from mizania.mail.smtp import create_smtp_mailer


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///mizania")
    monkeypatch.setenv("SECRET_KEY", "a" * 32)
    monkeypatch.setenv("CALLBACK_SECRET", "b" * 32)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "CALLBACK_SECRET"])
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: is not set"):
        load_settings(Settings)


def test_invalid_secret_is_named_but_not_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "too-short")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .*at least 32") as failure:
        load_settings(Settings)

    assert "too-short" not in str(failure.value)


def test_variable_is_named_with_its_prefix(monkeypatch):
    monkeypatch.setenv("SMTP_PORT", "submission")

    with pytest.raises(SystemExit, match="SMTP_PORT"):
        create_smtp_mailer()


def test_only_the_first_institution_can_be_created_by_default(monkeypatch):
    monkeypatch.delenv("SIGNUP_MODE", raising=False)

    assert load_settings(Settings).signup_mode == "first_only"
