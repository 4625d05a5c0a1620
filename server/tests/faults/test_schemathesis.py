"""Schemathesis calls every operation of openapi.json as the demo institution's administrator."""

import random
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

import pytest
import requests
import schemathesis
from pydantic.alias_generators import to_snake
from schemathesis.checks import not_a_server_error
from sqlalchemy import select

from dev.demo.seed import seed_demo_data
from mizania.auth.access_tokens import create_access_token
from mizania.auth.models import SignIn, StaffUser
from mizania.core.actor import Role
from mizania.core.callback_tokens import CallbackIdentity, create_callback_token
from mizania.core.models import Base
from tests.faults.form import FORM
from tests.faults.harness.deployment import SERVER_DIRECTORY
from tests.faults.harness.processes import TIMEOUT_SECONDS

pytestmark = pytest.mark.faults

SEED = 20260210
# The other generated ids stay as they are, and so name no record.
REAL_ID_PROBABILITY = 0.95

TABLES_BY_ID_NAME = {
    "account_id": "accounts",
    "batch_id": "sms_batches",
    "branch_id": "branches",
    "category_id": "expense_categories",
    "client_id": "clients",
    "document_id": "documents",
    "employee_id": "employees",
    "entity_id": "loans",
    "entry_id": "journal_entries",
    "expense_id": "expenses",
    "file_id": "files",
    "held_receipt_id": "held_receipts",
    "income_id": "other_incomes",
    "investor_id": "investors",
    "loan_id": "loans",
    "manual_entry_id": "manual_entries",
    "message_id": "sms_messages",
    "owner_id": "clients",
    "payment_id": "payments",
    "product_id": "loan_products",
    "row_id": "statement_rows",
    "run_id": "payroll_runs",
    "target_loan_id": "loans",
    "template_id": "sms_templates",
    "ticket_id": "tickets",
    "to_branch_id": "branches",
    "transaction_id": "investor_transactions",
    "transfer_id": "transfers",
    "user_id": "staff_users",
}

config = schemathesis.Config.from_dict(
    {
        "seed": SEED,
        "generation": {"max-examples": FORM.example_count, "no-shrink": True, "database": "none"},
        "phases": {
            phase: {"enabled": phase in FORM.schemathesis_phases}
            for phase in ("examples", "coverage", "fuzzing")
        },
    }
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@dataclass
class Demo:
    institution_id: UUID
    sign_in_id: UUID
    ids_by_name: dict[str, list[UUID]]
    choice_generator: random.Random

    def insert_real_ids(self, value, name=""):
        """Return `value` with its well-formed ids replaced by those of existing records."""
        match value:
            case dict():
                return {key: self.insert_real_ids(item, key) for key, item in value.items()}
            case list():
                return [self.insert_real_ids(item, name) for item in value]
        real_ids = self.ids_by_name.get(to_snake(name))
        if real_ids and is_uuid(value) and self.choice_generator.random() < REAL_ID_PROBABILITY:
            return str(self.choice_generator.choice(real_ids))
        return value


@pytest.fixture(scope="module")
def api(shared_deployment):
    return shared_deployment.start_api()


@pytest.fixture(scope="module")
def demo(shared_deployment, api):
    with shared_deployment.session_factory.begin() as session:
        seed_demo_data(session, shared_deployment.settings)
        admin = session.scalars(select(StaffUser).where(StaffUser.role == Role.ADMIN)).first()
        sign_in = SignIn(institution_id=admin.institution_id, user_id=admin.id)
        session.add(sign_in)
        ids_by_name = {
            name: list_ids(session, Base.metadata.tables[table_name])
            for name, table_name in TABLES_BY_ID_NAME.items()
        }
    # A change to the administrator would end the sign-in that every later request uses.
    ids_by_name["user_id"].remove(admin.id)
    shared_deployment.wait_until_ready()
    return Demo(admin.institution_id, sign_in.id, ids_by_name, random.Random(SEED))


def list_ids(session, table):
    return list(session.scalars(select(table.c.id).order_by(table.c.id)))


def is_uuid(value):
    with suppress(ValueError):
        return bool(UUID(str(value)))
    return False


def get_callback_token(deployment, demo, path):
    purpose = path.split("/")[1]
    if purpose == "sms":
        return deployment.environment["SMS_DELIVERY_TOKEN"]
    identity = CallbackIdentity(demo.institution_id, version=1)
    return create_callback_token(deployment.settings, purpose, identity)


@schema.parametrize()
def test_operation_never_answers_5xx(case, shared_deployment, api, demo):
    case.path_parameters = demo.insert_real_ids(dict(case.path_parameters or {}))
    case.query = demo.insert_real_ids(dict(case.query or {}))
    case.body = demo.insert_real_ids(case.body)
    if "{token}" in case.path:
        case.path_parameters["token"] = get_callback_token(shared_deployment, demo, case.path)
    access_token = create_access_token(shared_deployment.settings, demo.sign_in_id)

    with requests.Session() as session:
        session.trust_env = False
        case.call_and_validate(
            base_url=str(api.http.base_url),
            session=session,
            headers={"Authorization": f"Bearer {access_token}"},
            checks=[not_a_server_error],
            timeout=TIMEOUT_SECONDS,
        )


def test_administrator_was_signed_in_throughout(shared_deployment, api, demo):
    assert get_as_admin(shared_deployment, api, demo, "/auth/me").json()["role"] == "admin"


def test_books_pass_after_every_operation(shared_deployment, api, demo):
    report = get_as_admin(shared_deployment, api, demo, "/books/check").json()

    assert report["passed"], report


def get_as_admin(deployment, api, demo, path):
    access_token = create_access_token(deployment.settings, demo.sign_in_id)
    return api.http.get(path, headers={"Authorization": f"Bearer {access_token}"})
