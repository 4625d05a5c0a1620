from http.client import HTTPConnection

import pytest

from tests.faults.harness.processes import HOST, TIMEOUT_SECONDS
from tests.support.paybill import get_confirmation_path

pytestmark = pytest.mark.faults

DECLARED_BYTE_COUNT = 10 * 1024**3


@pytest.fixture(scope="module")
def api(shared_deployment):
    api = shared_deployment.start_api()
    api.wait_until_ready()
    return api


def post_headers_only(api, path, content_type):
    """Declare a body of 10 GiB and send none of it. Return the response's status."""
    connection = HTTPConnection(HOST, api.http.base_url.port, timeout=TIMEOUT_SECONDS)
    try:
        headers = {"Content-Type": content_type, "Content-Length": str(DECLARED_BYTE_COUNT)}
        connection.request("POST", path, headers=headers)
        return connection.getresponse().status
    finally:
        connection.close()


@pytest.mark.parametrize(
    ("path", "content_type"),
    [("/auth/login", "application/json"), ("/files", "multipart/form-data; boundary=b")],
)
def test_oversized_body_is_refused_before_it_is_sent(api, path, content_type):
    assert post_headers_only(api, path, content_type) == 413


def test_oversized_callback_is_refused_before_it_is_sent(api, shared_deployment):
    path = get_confirmation_path(shared_deployment.create_lender())

    assert post_headers_only(api, path, "application/json") == 413
