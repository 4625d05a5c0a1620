"""The demo institution's logins, which the end-to-end tests read from the same file."""

from pathlib import Path

from pydantic import BaseModel

from mizania.core.actor import Role

_LOGINS_PATH = Path(__file__).parents[2] / "dev" / "test-logins.json"


class DemoLogins(BaseModel):
    password: str
    emails: dict[Role, str]


def load_demo_logins() -> DemoLogins:
    return DemoLogins.model_validate_json(_LOGINS_PATH.read_bytes())


def format_demo_logins() -> str:
    logins = load_demo_logins()
    rows = [f"  {role:<12}{email}" for role, email in logins.emails.items()]
    return "\n".join([f"Test logins (password: {logins.password})", *rows])
