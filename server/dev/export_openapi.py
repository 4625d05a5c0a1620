"""Prints the API's OpenAPI document."""

import json

from dev.settings import load_dev_settings
from mizania.api import create_app
from mizania.integrations import Integrations

if __name__ == "__main__":
    print(json.dumps(create_app(load_dev_settings(), Integrations()).openapi(), indent=2))
