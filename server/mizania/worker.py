"""The production entry point of Celery: `celery -A mizania.worker worker` and `... beat`."""

from mizania.celery_app import create_celery_app
from mizania.core.settings import Settings
from mizania.integrations import create_integrations

app = create_celery_app(Settings(), create_integrations())
