import pytest

from tests.support.files import upload_image, upload_pdf
from tests.support.tickets import create_ticket, post_reply, post_ticket


def list_subjects(user, **params):
    return [ticket["subject"] for ticket in user.get("/tickets", params=params).json()["items"]]


def test_new_ticket_is_open(lender):
    assert create_ticket(lender.officer)["status"] == "open"


def test_reply_of_an_administrator_answers_the_ticket(lender):
    assert post_reply(lender.admin, create_ticket(lender.officer)).json()["status"] == "answered"


def test_author_can_close_the_ticket(lender):
    ticket = create_ticket(lender.officer)

    assert lender.officer.post(f"/tickets/{ticket['id']}/close").json()["status"] == "closed"


def test_reply_of_the_author_reopens_a_closed_ticket(lender):
    ticket = create_ticket(lender.officer)
    lender.admin.post(f"/tickets/{ticket['id']}/close")

    assert post_reply(lender.officer, ticket).json()["status"] == "open"


def test_replies_are_listed_oldest_first_with_their_writers(lender):
    ticket = create_ticket(lender.officer)
    post_reply(lender.admin, ticket, "First")

    replies = post_reply(lender.officer, ticket, "Second").json()["replies"]

    assert [(reply["userName"], reply["body"]) for reply in replies] == [
        ("Test admin", "First"),
        ("Test officer", "Second"),
    ]


def test_blank_reply_is_refused(lender):
    assert post_reply(lender.admin, create_ticket(lender.officer), "  ").status_code == 422


def test_subject_with_a_line_break_is_refused(lender):
    response = post_ticket(lender.officer, subject="Help\nBcc: other@example.com")

    assert "subject" in response.json()["fieldErrors"]


def test_user_lists_only_their_own_tickets(lender):
    create_ticket(lender.officer, subject="Own")
    create_ticket(lender.manager, subject="Other")

    assert list_subjects(lender.officer) == ["Own"]


def test_colleague_cannot_reply(lender):
    assert post_reply(lender.manager, create_ticket(lender.officer)).status_code == 404


def test_administrator_lists_all_tickets_by_latest_message(lender):
    older = create_ticket(lender.officer, subject="Older")
    create_ticket(lender.manager, subject="Newer")

    post_reply(lender.officer, older)

    assert list_subjects(lender.admin) == ["Older", "Newer"]


def test_list_filters_by_status(lender):
    create_ticket(lender.officer, subject="Waiting")
    post_reply(lender.admin, create_ticket(lender.officer, subject="Answered"))

    assert list_subjects(lender.admin, status="open") == ["Waiting"]


def test_list_counts_each_status(lender):
    post_reply(lender.admin, create_ticket(lender.officer))

    page = lender.admin.get("/tickets", params={"status": "open"}).json()

    assert (page["openCount"], page["answeredCount"], page["closedCount"]) == (0, 1, 0)


@pytest.mark.parametrize(("role", "status"), [("officer", 200), ("admin", 200), ("manager", 404)])
def test_screenshot_is_readable_by_the_author_and_administrators(lender, role, status):
    ticket = create_ticket(lender.officer, screenshotPath=upload_image(lender.officer))

    assert getattr(lender, role).get(ticket["screenshotPath"]).status_code == status


def test_screenshot_must_be_an_image(lender):
    response = post_ticket(lender.officer, screenshotPath=upload_pdf(lender.officer))

    assert response.json()["fieldErrors"] == {"screenshotPath": "image_required"}
