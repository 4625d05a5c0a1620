"""Settings for development, where every variable has a default."""

import os
from pathlib import Path

from mizania.core.settings import Settings

API_PORT = int(os.environ.get("API_PORT", "8000"))

_DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///mizania_dev",
    "SECRET_KEY": "development-secret-key-0123456789abcdef",
    "CALLBACK_SECRET": "development-callback-secret-0123456789abcdef",
    "PUBLIC_URL": f"http://localhost:{API_PORT}",
    "STORAGE_DIRECTORY": str(Path(__file__).parents[1] / "storage"),
    "SIGNUP_MODE": "open",
}


def load_dev_settings() -> Settings:
    for name, value in _DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    return Settings()
