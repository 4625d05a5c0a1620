from fastapi import FastAPI
from fastapi.testclient import TestClient

from mizania.core.error_handlers import register_error_handlers


def test_unhandled_exception_gets_the_standard_error_body_without_its_message():
    app = FastAPI()
    register_error_handlers(app)

    @app.get("/")
    def raise_exception():
        raise RuntimeError("national ID 12345678")

    response = TestClient(app, raise_server_exceptions=False).get("/")

    assert (response.status_code, response.json()["code"]) == (500, "unexpected")
    assert "12345678" not in response.text
