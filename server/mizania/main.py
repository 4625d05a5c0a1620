"""The production entry point of the API: `uvicorn mizania.main:app`."""

from mizania.api import create_app
from mizania.core.settings import Settings
from mizania.integrations import create_integrations

app = create_app(Settings(), create_integrations())
