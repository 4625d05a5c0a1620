"""The production entry point of Celery: `celery -A mizania.worker worker` and `... beat`."""

from celery.signals import setup_logging

from mizania.celery_app import create_celery_app
from mizania.core.logs import configure_logging
from mizania.core.settings import Settings, load_settings
from mizania.integrations import create_integrations

settings = load_settings(Settings)
app = create_celery_app(settings, create_integrations())


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(settings.log_level)
