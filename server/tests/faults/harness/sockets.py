from contextlib import contextmanager

import socketio

from tests.faults.harness.processes import TIMEOUT_SECONDS


@contextmanager
def record_live_events(api, user):
    """Yield a list that grows by a (name, payload) pair for each event. Never reconnects."""
    events = []
    client = socketio.Client(reconnection=False, request_timeout=TIMEOUT_SECONDS)
    client.on("*", lambda name, payload=None: events.append((name, payload)))
    client.connect(
        str(api.http.base_url),
        auth={"token": user.access_token},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    try:
        yield events
    finally:
        client.disconnect()


def list_paid_loan_ids(events):
    return [payload["loanId"] for name, payload in events if name == "payment.matched"]
