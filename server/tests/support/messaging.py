"""A gateway for tests, and builders for SMS."""

from sqlalchemy import delete

from dev.fake_sms_gateway import FakeSmsGateway
from mizania.messaging.dependencies import get_sms_gateway
from mizania.messaging.models import SmsEvent, SmsMessage
from mizania.messaging.sending import process_outbox


class OutboxWorker:
    """Runs the sending job against the fake gateway, and keeps its delivery reports unposted."""

    def __init__(self, session_factory, directory):
        self._session_factory = session_factory
        self.reports = []
        self.gateway = FakeSmsGateway(directory, self.reports.append)
        # The job serves every institution, so it would also send what other tests queued.
        with session_factory.begin() as session:
            session.execute(delete(SmsMessage))

    def run(self):
        process_outbox(self._session_factory, self.gateway)

    @property
    def sent_bodies(self):
        return [message["body"] for message in self.gateway.list_messages()]


def remove_gateway(app, monkeypatch):
    monkeypatch.setitem(app.dependency_overrides, get_sms_gateway, lambda: None)


def create_message(lender, *, client=None, body="Hello", **values):
    client = client or lender.create_client()
    return lender.save(
        SmsMessage(
            branch_id=client.branch_id,
            client_id=client.id,
            event=SmsEvent.CUSTOM,
            phone=client.phone,
            body=body,
            **values,
        )
    )


def list_messages(lender, event):
    """Return the send log's messages of one event, oldest first."""
    items = lender.admin.get("/sms/messages", params={"limit": 500}).json()["items"]
    return [item for item in reversed(items) if item["event"] == event]


def list_bodies(lender, event):
    return [message["body"] for message in list_messages(lender, event)]


def get_template(lender, event):
    templates = lender.admin.get("/sms/templates").json()
    return next(template for template in templates if template["event"] == event)


def create_custom_template(lender, name="Holiday", body="Dear {name}, we close on Friday."):
    return lender.admin.post("/sms/templates", json={"name": name, "body": body}).json()


def send_bulk_sms(user, **values):
    defaults = {"audience": "all_clients", "body": "Hello {name}", "maxRecipientCount": 100}
    return user.post("/sms/batches", json=defaults | values)
