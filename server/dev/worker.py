"""The development entry point of Celery, with a fake mailer and SMS gateway."""

from dev.integrations import create_dev_integrations
from dev.settings import load_dev_settings
from mizania.celery_app import create_celery_app

settings = load_dev_settings()
app = create_celery_app(settings, create_dev_integrations(settings))
