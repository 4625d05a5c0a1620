from mizania.core.actor import Role


def list_branch_names(user):
    return [branch["name"] for branch in user.get("/branches").json()["items"]]


def test_renamed_institution_reaches_every_user(lender):
    lender.admin.put("/settings/institution", json={"name": "Imara Credit"})

    assert lender.officer.get("/auth/me").json()["institution"]["name"] == "Imara Credit"


def test_branches_are_listed_oldest_first(lender):
    lender.admin.post("/branches", json={"name": "Embu"})

    assert list_branch_names(lender.admin) == ["Head Office", "Embu"]


def test_manager_of_one_branch_lists_only_that_branch(lender):
    manager = lender.create_user(Role.MANAGER, branch=lender.create_branch("Thika"))

    assert list_branch_names(manager) == ["Thika"]


def test_branch_name_is_unique_regardless_of_case(lender):
    response = lender.admin.post("/branches", json={"name": "head office"})

    assert response.json()["fieldErrors"] == {"name": "duplicate_name"}


def test_branch_is_renamed(lender):
    lender.admin.put(f"/branches/{lender.branch.id}", json={"name": "Nairobi CBD"})

    assert list_branch_names(lender.admin) == ["Nairobi CBD"]


def test_branch_cannot_take_the_name_of_another(lender):
    branch = lender.create_branch("Thika")

    response = lender.admin.put(f"/branches/{branch.id}", json={"name": "Head Office"})

    assert response.json()["fieldErrors"] == {"name": "duplicate_name"}


def test_current_user_has_the_offset_of_the_timezone(lender):
    assert lender.officer.get("/auth/me").json()["institution"]["utcOffsetMinutes"] == 180
