import json
from contextlib import ExitStack

import pytest
from sqlalchemy import text

from mizania.auth.models import StaffUser
from mizania.core.actor import Role
from mizania.events.listener import APPLICATION_NAME
from mizania.events.publishing import LiveEvent, publish_events
from tests.support.paybill import send_receipt
from tests.support.waiting import wait_until

# Socket.IO packet types, each after Engine.IO's "4" for a message.
CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"

_LISTENER_PIDS = text("""
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = :name AND query LIKE 'LISTEN%'
""").bindparams(name=APPLICATION_NAME)


@pytest.fixture
def open_socket(http, session_factory):
    """Returns a socket and the server's answer to its `auth`."""
    wait_until(lambda: list_listener_pids(session_factory))
    with ExitStack() as sockets:

        def open_with_auth(auth):
            socket = sockets.enter_context(
                http.websocket_connect(
                    "/socket.io/?EIO=4&transport=websocket", headers={"Upgrade": "websocket"}
                )
            )
            socket.receive_text()
            socket.send_text(CONNECT + json.dumps(auth))
            return socket, socket.receive_text()

        yield open_with_auth


@pytest.fixture
def connect(open_socket):
    def connect_user(user):
        socket, answer = open_socket({"token": user.access_token})
        assert answer.startswith(CONNECT)
        return socket

    return connect_user


def list_listener_pids(session_factory):
    with session_factory() as session:
        return session.scalars(_LISTENER_PIDS).all()


def receive_event(socket):
    return json.loads(socket.receive_text().removeprefix(EVENT))


def build_event(lender, branch):
    return LiveEvent(name="loan.state", institution_id=lender.institution.id, branch_id=branch.id)


def publish_event(lender, branch):
    with lender.begin() as session:
        publish_events(session, [build_event(lender, branch)])


def update_user(lender, user, **values):
    with lender.begin() as session:
        record = session.get_one(StaffUser, user.id)
        for name, value in values.items():
            setattr(record, name, value)


def receive_until_matched(socket):
    """Events of the test's set-up can still be on their way when a socket connects."""
    while (event := receive_event(socket))[0] != "payment.matched":
        pass
    return event[1]


def test_matched_receipt_reaches_an_officer_of_the_loans_branch(http, lender, connect):
    loan = lender.create_active_loan()
    socket = connect(lender.officer)

    send_receipt(http, lender, loan.account_no)

    assert receive_until_matched(socket)["loanId"] == str(loan.id)


def test_user_with_no_branch_receives_events_of_any_branch(lender, connect):
    branch = lender.create_branch("Nakuru")
    socket = connect(lender.accountant)

    publish_event(lender, branch)

    assert receive_event(socket) == [
        "loan.state",
        {"branchId": str(branch.id), "loanId": None, "paymentId": None},
    ]


def test_officer_receives_no_events_of_another_branch(lender, connect):
    socket = connect(lender.officer)

    publish_event(lender, lender.create_branch("Nakuru"))
    publish_event(lender, lender.branch)

    assert receive_event(socket)[1]["branchId"] == str(lender.branch.id)


def test_user_receives_no_events_of_another_institution(lender, other_lender, connect):
    socket = connect(lender.admin)

    publish_event(other_lender, other_lender.branch)
    publish_event(lender, lender.branch)

    assert receive_event(socket)[1]["branchId"] == str(lender.branch.id)


def test_event_of_a_rolled_back_transaction_is_not_sent(lender, connect, session_factory):
    socket = connect(lender.admin)
    with session_factory() as session:
        publish_events(session, [build_event(lender, lender.create_branch("Nakuru"))])

    publish_event(lender, lender.branch)

    assert receive_event(socket)[1]["branchId"] == str(lender.branch.id)


def test_hr_receives_no_lending_events(lender, connect):
    hr_socket, admin_socket = connect(lender.hr), connect(lender.admin)
    publish_event(lender, lender.branch)
    receive_event(admin_socket)

    # The disconnection marks the end of what this socket will ever receive.
    update_user(lender, lender.hr, active=False)
    publish_event(lender, lender.branch)

    assert hr_socket.receive_text() == DISCONNECT


@pytest.mark.parametrize("values", [{"active": False}, {"role": Role.HR}, {"branch_id": None}])
def test_changed_user_is_disconnected_before_the_next_event(lender, connect, values):
    socket = connect(lender.officer)
    update_user(lender, lender.officer, **values)

    publish_event(lender, lender.branch)

    assert socket.receive_text() == DISCONNECT


def test_signed_out_user_is_disconnected_before_the_next_event(lender, connect):
    socket = connect(lender.officer)
    lender.officer.post("/auth/logout")

    publish_event(lender, lender.branch)

    assert socket.receive_text() == DISCONNECT


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": 7}])
def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    _, answer = open_socket(auth)

    assert answer == CONNECT_ERROR + '{"message":"unauthenticated"}'


def test_polling_transport_is_refused(http):
    assert http.get("/socket.io/?EIO=4&transport=polling").status_code == 400


def test_listener_resumes_after_losing_its_connection(lender, connect, session_factory):
    socket = connect(lender.admin)
    with session_factory() as session:
        for pid in list_listener_pids(session_factory):
            session.execute(text("SELECT pg_terminate_backend(:pid)"), {"pid": pid})

    assert receive_event(socket) == ["events.resumed"]
    publish_event(lender, lender.branch)
    assert receive_event(socket)[0] == "loan.state"
