from contextlib import contextmanager
from uuid import uuid4

from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.databases import create_database_if_absent, drop_database, replace_database_name
from mizania.api import create_app
from mizania.auth.hashing import hash_password
from mizania.auth.models import StaffUser
from mizania.core.migrations import upgrade_database
from mizania.integrations import Integrations
from mizania.mail.models import OutboxEmail

PASSWORD = "correct horse battery"


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_user_body(**values):
    defaults = {"name": "Mary Atieno", "email": generate_email(), "role": "manager"}
    return defaults | {"password": PASSWORD} | values


def build_institution_body(**values):
    defaults = {
        "name": "Imara Credit",
        "country": "KE",
        "currency": "KES",
        "branchName": "Kisumu",
        "adminName": "Mary Atieno",
        "email": generate_email(),
        "password": PASSWORD,
    }
    return defaults | values


def give_password(lender, user):
    """Set the password of `user` to PASSWORD, and return their email."""
    with lender.begin() as session:
        record = session.get_one(StaffUser, user.id)
        record.password_hash = hash_password(lender._http.app.state.settings, PASSWORD)
        return record.email


def create_phone(app):
    """Return an HTTP client with its own network address, and so its own rate limits."""
    return TestClient(app, client=(uuid4().hex, 50000))


def sign_in(phone, email, password=PASSWORD):
    return phone.post("/auth/login", json={"email": email, "password": password})


def refresh(phone, tokens):
    return phone.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def build_authorization(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def get_current_user(phone, tokens):
    return phone.get("/auth/me", headers=build_authorization(tokens))


def list_queued_emails(lender):
    statement = select(OutboxEmail).filter_by(institution_id=lender.institution.id)
    with lender.begin() as session:
        return session.scalars(statement.order_by(OutboxEmail.id)).all()


@contextmanager
def start_empty_server(settings, **overrides):
    """Yield an HTTP client of a server whose database holds no other test's institution."""
    url = replace_database_name(settings.database_url, f"mizania_test_{uuid4().hex[:12]}")
    create_database_if_absent(url)
    try:
        upgrade_database(url)
        server_settings = settings.model_copy(update={"database_url": url, **overrides})
        with TestClient(create_app(server_settings, Integrations())) as http:
            yield http
    finally:
        drop_database(url)
