import pytest

from mizania.clients.models import ClientStatus

NAME = "Wanjirũ Ng'ang'a Kamau"


def list_names(user, **params):
    return [client["fullName"] for client in user.get("/clients", params=params).json()["items"]]


@pytest.fixture
def _two_clients(lender):
    lender.create_client(full_name=NAME, national_id="A9000011", phone="+254712345078")
    lender.create_client(full_name="Brian Otieno", national_id="55555555", phone="+254799999999")


@pytest.mark.usefixtures("_two_clients")
@pytest.mark.parametrize(
    "search",
    ["wanjiru", "WANJIRŨ", "anji", "kamau wanjiru", "nganga", "Ng\u2019ang\u2019a"],
)
def test_search_finds_any_part_of_the_name(lender, search):
    assert list_names(lender.officer, search=search) == [NAME]


@pytest.mark.usefixtures("_two_clients")
@pytest.mark.parametrize(
    "search",
    ["0712345078", "+254 712 345 078", "254712345078", "712-345-078", "0712 3", "+25471", "078"],
)
def test_search_finds_a_phone_in_any_spelling(lender, search):
    assert list_names(lender.officer, search=search) == [NAME]


@pytest.mark.usefixtures("_two_clients")
@pytest.mark.parametrize("search", ["A9000011", "a900 0011", "9000"])
def test_search_finds_a_national_id(lender, search):
    assert list_names(lender.officer, search=search) == [NAME]


@pytest.mark.usefixtures("_two_clients")
@pytest.mark.parametrize("search", ["%", "_", "\\", "/", "5%5", "' OR 1=1 --", "kamau otieno"])
def test_search_text_is_matched_literally(lender, search):
    assert list_names(lender.officer, search=search) == []


def test_search_follows_a_changed_name(lender):
    client = lender.create_client()
    body = {"fullName": NAME, "nationalId": client.national_id, "phone": client.phone}

    lender.officer.put(f"/clients/{client.id}", json=body)

    assert list_names(lender.officer, search="wanjiru") == [NAME]


def test_pages_are_sorted_without_regard_to_case_or_accents(lender):
    for name in ["Zawadi", "émile", "Faith", "Baraka"]:
        lender.create_client(full_name=name)

    cursor = lender.officer.get("/clients", params={"limit": 1}).json()["nextCursor"]

    assert list_names(lender.officer, cursor=cursor) == ["émile", "Faith", "Zawadi"]


def test_officer_does_not_see_another_branch_even_by_filtering_for_it(lender):
    branch = lender.create_branch("Kisumu")
    lender.create_client(branch=branch)

    assert list_names(lender.officer) == []
    assert list_names(lender.officer, branchId=str(branch.id)) == []


def test_list_is_filtered_by_branch(lender):
    branch = lender.create_branch("Kisumu")
    lender.create_client()
    lender.create_client(branch=branch, full_name=NAME)

    assert list_names(lender.manager, branchId=str(branch.id)) == [NAME]


def test_list_is_filtered_by_status(lender):
    lender.create_client()
    lender.create_client(status=ClientStatus.CLOSED, full_name=NAME)

    assert list_names(lender.officer, status="closed") == [NAME]


def test_list_row_holds_the_whole_record(lender):
    client = lender.create_client(occupation="Tailor")

    rows = lender.officer.get("/clients").json()["items"]

    assert rows == [lender.officer.get(f"/clients/{client.id}").json() | {"currentLoans": []}]


def test_counts_follow_the_search_and_the_scope(lender):
    lender.create_client(full_name="Mary Kamau")
    lender.create_client(full_name="John Kamau", status=ClientStatus.BLACKLISTED)
    lender.create_client(full_name="Brian Otieno")
    lender.create_client(full_name="Ann Kamau", branch=lender.create_branch("Kisumu"))

    counts = lender.officer.get("/clients/counts", params={"search": "kamau"}).json()

    assert counts == {"total": 2, "active": 1, "blacklisted": 1, "closed": 0}
