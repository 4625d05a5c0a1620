from uuid import uuid4

from tests.support.files import upload_pdf
from tests.support.hr import create_employee, mark_day


def build_draft(draft_type, **values):
    return {"id": str(uuid4()), "type": draft_type, "values": values}


def build_client_draft(lender, **values):
    defaults = {
        "branchId": str(lender.branch.id),
        "fullName": "Amina Otieno",
        "nationalId": "90000011",
        "phone": "0712345678",
    }
    return build_draft("client", **defaults | values)


def build_attendance_draft(employee):
    marks = [{"employeeId": employee["id"], "status": "absent"}]
    return build_draft("attendance", date="2026-02-09", marks=marks)


def sync_drafts(user, *drafts):
    return user.post("/sync", json={"drafts": drafts}).raise_for_status().json()["results"]


def list_statuses(results):
    return [result["status"] for result in results]


def get_attendance_status(lender):
    return lender.hr.get("/attendance/2026-02-09").json()["rows"][0]["status"]


def test_client_takes_the_id_of_its_draft(lender):
    draft = build_client_draft(lender)

    sync_drafts(lender.officer, draft)

    assert lender.officer.get(f"/clients/{draft['id']}").json()["fullName"] == "Amina Otieno"


def test_one_conflict_among_100_drafts_rejects_only_that_draft(lender):
    lender.create_client(national_id="1050")
    drafts = [build_client_draft(lender, nationalId=str(1000 + index)) for index in range(100)]

    results = sync_drafts(lender.officer, *drafts)

    assert list_statuses(results) == [200] * 50 + [409] + [200] * 49
    assert lender.officer.get("/clients/counts").json()["total"] == 100


def test_conflict_reveals_nothing_from_another_branch(lender):
    branch = lender.create_branch("Thika")
    client = lender.create_client(branch=branch, national_id="90000011", full_name="Hidden Name")

    [result] = sync_drafts(lender.officer, build_client_draft(lender))

    assert result["status"] == 409
    assert not any(text in str(result) for text in ("Hidden Name", "Thika", str(client.id)))


def test_draft_sent_twice_creates_one_client(lender):
    draft = build_client_draft(lender)
    sync_drafts(lender.officer, draft)

    assert list_statuses(sync_drafts(lender.officer, draft)) == [200]
    assert lender.officer.get("/clients/counts").json()["total"] == 1


def test_draft_of_a_client_that_was_created_online_creates_no_duplicate(lender):
    draft = build_client_draft(lender)
    lender.officer.post("/clients", json={"id": draft["id"], **draft["values"]}).raise_for_status()

    assert list_statuses(sync_drafts(lender.officer, draft)) == [200]
    assert lender.officer.get("/clients/counts").json()["total"] == 1


def test_rejected_draft_can_be_corrected(lender):
    draft = build_client_draft(lender, phone="12")
    sync_drafts(lender.officer, draft)

    draft["values"]["phone"] = "0712345678"

    assert list_statuses(sync_drafts(lender.officer, draft)) == [200]


def test_invalid_draft_names_its_field(lender):
    [result] = sync_drafts(lender.officer, build_client_draft(lender, phone="12"))

    assert (result["status"], result["error"]["fieldErrors"]) == (422, {"phone": "invalid_phone"})


def test_draft_for_another_branch_is_not_found(lender):
    draft = build_client_draft(lender, branchId=str(lender.create_branch("Thika").id))

    assert list_statuses(sync_drafts(lender.officer, draft)) == [404]


def test_draft_for_another_institution_is_not_found(lender, other_lender):
    assert list_statuses(sync_drafts(lender.admin, build_client_draft(other_lender))) == [404]


def test_draft_outside_the_role_is_forbidden(lender):
    assert list_statuses(sync_drafts(lender.hr, build_client_draft(lender))) == [403]


def test_draft_id_of_another_user_is_a_conflict(lender):
    draft = build_client_draft(lender)
    sync_drafts(lender.officer, draft)

    assert list_statuses(sync_drafts(lender.manager, draft)) == [409]


def test_follow_up_draft_is_stored_on_its_loan(lender):
    loan = lender.create_active_loan()

    sync_drafts(lender.officer, build_draft("follow_up", loanId=str(loan.id), note="Visited"))

    follow_ups = lender.officer.get("/follow-ups", params={"loanId": str(loan.id)}).json()["items"]
    assert [follow_up["note"] for follow_up in follow_ups] == ["Visited"]


def test_attendance_draft_marks_the_day(lender):
    sync_drafts(lender.hr, build_attendance_draft(create_employee(lender)))

    assert get_attendance_status(lender) == "absent"


def test_attendance_draft_sent_again_keeps_a_later_correction(lender):
    employee = create_employee(lender)
    draft = build_attendance_draft(employee)
    sync_drafts(lender.hr, draft)
    mark_day(lender, employee, "2026-02-09", "leave")

    sync_drafts(lender.hr, draft)

    assert get_attendance_status(lender) == "leave"


def test_document_draft_sent_twice_attaches_one_document(lender):
    owner = {"ownerType": "client", "ownerId": str(lender.create_client().id)}
    draft = build_draft("document", **owner, name="ID", path=upload_pdf(lender.officer))

    sync_drafts(lender.officer, draft, draft)

    assert len(lender.officer.get("/documents", params=owner).json()["items"]) == 1
