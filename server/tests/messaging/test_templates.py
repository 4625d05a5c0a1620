import pytest

from mizania.messaging.defaults import DEFAULT_BODIES
from tests.support.messaging import create_custom_template, get_template, remove_gateway

ALL_DEFAULT_BODIES = [body for bodies in DEFAULT_BODIES.values() for body in bodies.values()]


def post_preview(lender, body):
    return lender.admin.post("/sms/templates/preview", json={"body": body})


def put_template(lender, template, **values):
    return lender.admin.put(f"/sms/templates/{template['id']}", json=values)


def set_language(lender, language):
    lender.admin.put("/settings/sms", json={"language": language})


def test_new_institution_has_an_english_template_for_each_automatic_event(lender):
    templates = lender.admin.get("/sms/templates").json()

    assert {template["event"]: template["language"] for template in templates} == dict.fromkeys(
        ["due_soon", "missed", "payment_received", "disbursed"], "en"
    )


@pytest.mark.parametrize("body", ALL_DEFAULT_BODIES)
def test_default_template_fits_one_segment(lender, body):
    assert post_preview(lender, body).json()["segmentCount"] == 1


def test_choosing_swahili_lists_the_swahili_templates(lender):
    set_language(lender, "sw")

    assert get_template(lender, "missed")["body"].startswith("Mpendwa {name}")


def test_switching_language_and_back_keeps_an_edit(lender):
    put_template(lender, get_template(lender, "missed"), body="Pay {amount}")

    set_language(lender, "sw")
    set_language(lender, "en")

    assert get_template(lender, "missed")["body"] == "Pay {amount}"


def test_preview_fills_every_placeholder(lender):
    response = post_preview(lender, "{name}|{amount}|{due}|{balance}|{account}")

    assert response.json()["text"] == "Amina Wanjiru Otieno|KES 5,200|10/02/2026|KES 15,600|LN10421"


@pytest.mark.parametrize("placeholder", ["{nmae}", "{}", "{name.__class__}", "{ name }"])
def test_unknown_placeholder_is_a_field_error(lender, placeholder):
    response = put_template(lender, get_template(lender, "missed"), body=f"Dear {placeholder}")

    assert response.json()["fieldErrors"] == {"body": "unknown_placeholder"}
    assert response.json()["details"] == {"placeholder": placeholder}


def test_custom_template_is_listed_in_either_language(lender):
    create_custom_template(lender, name="Holiday")

    set_language(lender, "sw")

    assert get_template(lender, "custom")["name"] == "Holiday"


def test_custom_template_names_are_unique(lender):
    create_custom_template(lender, name="Holiday")

    assert create_custom_template(lender, name="Holiday")["code"] == "duplicate_name"


def test_custom_template_can_be_deleted(lender):
    template = create_custom_template(lender)

    lender.admin.delete(f"/sms/templates/{template['id']}")

    assert template not in lender.admin.get("/sms/templates").json()


def test_automatic_template_cannot_be_deleted(lender):
    response = lender.admin.delete(f"/sms/templates/{get_template(lender, 'missed')['id']}")

    assert response.json()["code"] == "automatic_template"


def test_settings_say_when_no_gateway_is_configured(lender, app, monkeypatch):
    remove_gateway(app, monkeypatch)

    assert lender.officer.get("/settings/sms").json()["isConfigured"] is False
