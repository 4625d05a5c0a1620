from uuid import uuid4

from mizania.auth.hashing import hash_password
from mizania.auth.models import StaffUser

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
