"""The development entry point of the API, with a fake mailer and SMS gateway."""

import os

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.integrations import create_dev_integrations
from dev.logins import format_demo_logins
from dev.settings import API_PORT, load_dev_settings
from mizania.api import create_app

settings = load_dev_settings()
app = create_app(settings, create_dev_integrations(settings))
# The browser preview is served from another port. A phone needs no CORS headers.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Content-Disposition"],
)

if __name__ == "__main__":
    if os.environ.get("SEED_DEMO_DATA") != "false":
        print(format_demo_logins(), flush=True)
    uvicorn.run(app, host=os.environ.get("API_HOST", "127.0.0.1"), port=API_PORT, access_log=False)
