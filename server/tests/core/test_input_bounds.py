import base64
import json
from uuid import uuid4

import pytest


@pytest.mark.parametrize("amount", ["0e-999999999", "1e-999999999", "0e999999999"])
def test_amount_with_an_extreme_exponent_is_refused(lender, amount):
    path = f"/clients/{lender.create_client().id}/credit-limit"

    response = lender.manager.put(path, json={"creditLimit": amount})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["creditLimit"])


def test_cursor_that_postgresql_cannot_read_is_refused(lender):
    cursor = base64.urlsafe_b64encode(json.dumps(["a\x00b", str(uuid4())]).encode()).decode()

    response = lender.admin.get("/clients", params={"cursor": cursor})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["cursor"])
