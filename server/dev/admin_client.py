"""An HTTP client for the running development server, signed in as the demo administrator."""

import httpx2

from dev.logins import load_demo_logins
from dev.settings import API_PORT
from mizania.core.actor import Role


def create_admin_client() -> httpx2.Client:
    logins = load_demo_logins()
    client = httpx2.Client(base_url=f"http://localhost:{API_PORT}")
    credentials = {"email": logins.emails[Role.ADMIN], "password": logins.password}
    try:
        response = client.post("/auth/login", json=credentials).raise_for_status()
    except httpx2.HTTPError as error:
        raise SystemExit(
            f"Cannot sign in to the demo institution at {client.base_url}: {error}\n"
            "Start it with `npm run dev`, or pass --url."
        ) from None
    client.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"
    return client
