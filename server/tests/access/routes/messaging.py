from mizania.messaging.models import SmsStatus
from tests.access.rules import (
    ADMIN,
    MANAGER,
    OFFICER,
    Sample,
    Scope,
    declare_public_route,
    protected_route,
)
from tests.support.messaging import create_custom_template, create_message, send_bulk_sms

SENDERS = [ADMIN, MANAGER, OFFICER]

declare_public_route("POST /sms/delivery/{token}", reason="checks SMS_DELIVERY_TOKEN")


def create_batch(lender):
    lender.create_client()
    return send_bulk_sms(lender.admin, branchId=str(lender.branch.id)).json()


@protected_route("GET /settings/sms", roles=SENDERS, scope=Scope.CALLER)
def get_sms_settings(lender, user):
    return Sample()


@protected_route("PUT /settings/sms", roles=[ADMIN], scope=Scope.CALLER)
def update_sms_settings(lender, user):
    return Sample(json={"language": "sw"})


@protected_route("GET /sms/templates", roles=SENDERS, scope=Scope.INSTITUTION)
def list_sms_templates(lender, user):
    return Sample(marker=create_custom_template(lender)["id"])


@protected_route("POST /sms/templates", roles=[ADMIN], scope=Scope.CALLER)
def create_sms_template(lender, user):
    return Sample(json={"name": "Holiday", "body": "Hello"})


@protected_route("POST /sms/templates/preview", roles=[ADMIN, MANAGER], scope=Scope.CALLER)
def preview_sms_template(lender, user):
    return Sample(json={"body": "Hello"})


@protected_route("PUT /sms/templates/{template_id}", roles=[ADMIN], scope=Scope.INSTITUTION)
def update_sms_template(lender, user):
    return Sample(path={"template_id": create_custom_template(lender)["id"]}, json={"body": "Hi"})


@protected_route("DELETE /sms/templates/{template_id}", roles=[ADMIN], scope=Scope.INSTITUTION)
def delete_sms_template(lender, user):
    return Sample(path={"template_id": create_custom_template(lender)["id"]})


@protected_route("GET /sms/messages", roles=SENDERS, scope=Scope.BRANCH)
def list_sms_messages(lender, user):
    return Sample(marker=create_message(lender).id)


@protected_route("POST /sms/messages/{message_id}/resend", roles=SENDERS, scope=Scope.BRANCH)
def resend_sms_message(lender, user):
    return Sample(path={"message_id": create_message(lender, status=SmsStatus.FAILED).id})


@protected_route("GET /sms/batches", roles=[ADMIN, MANAGER], scope=Scope.BRANCH)
def list_sms_batches(lender, user):
    return Sample(marker=create_batch(lender)["id"])


@protected_route("GET /sms/batches/{batch_id}", roles=[ADMIN, MANAGER], scope=Scope.BRANCH)
def get_sms_batch(lender, user):
    return Sample(path={"batch_id": create_batch(lender)["id"]})
