import pytest

from tests.support.accounts import create_phone, give_password, sign_in


@pytest.fixture
def phone(app):
    return create_phone(app)


@pytest.fixture
def email(lender):
    """The officer's email. Their password is PASSWORD."""
    return give_password(lender, lender.officer)


@pytest.fixture
def tokens(phone, email):
    return sign_in(phone, email).json()
