import pytest

from mizania.auth.permissions import Permission
from mizania.core.actor import Role
from mizania.files.access import claim_file, release_file
from mizania.files.errors import UploadUnavailableError
from tests.support.files import upload_image


def claim_upload(lender, user, path, permission=Permission.MANAGE_CLIENTS, **scope):
    return lender.call(
        claim_file, user.actor, path=path, field="path", permission=permission, **scope
    )


@pytest.fixture
def branch_file_path(lender):
    path = upload_image(lender.manager)
    claim_upload(lender, lender.manager, path, branch_id=lender.branch.id)
    return path


def test_unclaimed_upload_is_hidden_even_from_an_administrator(lender):
    assert lender.admin.get(upload_image(lender.officer)).status_code == 404


def test_claimed_file_is_readable_in_its_branch(lender, branch_file_path):
    assert lender.officer.get(branch_file_path).status_code == 200


def test_claimed_file_is_hidden_from_another_branch(lender, branch_file_path):
    officer = lender.create_user(Role.OFFICER, branch=lender.create_branch("Kisumu"))

    assert officer.get(branch_file_path).status_code == 404


def test_claimed_file_is_hidden_from_a_role_without_its_permission(lender, branch_file_path):
    assert lender.accountant.get(branch_file_path).status_code == 404


def test_claimed_file_is_hidden_from_another_institution(other_lender, branch_file_path):
    assert other_lender.admin.get(branch_file_path).status_code == 404


@pytest.mark.parametrize(("keeps_access", "expected_status"), [(False, 404), (True, 200)])
def test_claim_decides_whether_the_uploader_keeps_access(lender, keeps_access, expected_status):
    path = upload_image(lender.officer)

    claim_upload(
        lender, lender.officer, path, Permission.ADMINISTER, uploader_keeps_access=keeps_access
    )

    assert lender.officer.get(path).status_code == expected_status


def test_upload_of_another_user_cannot_be_claimed(lender):
    with pytest.raises(UploadUnavailableError):
        claim_upload(lender, lender.admin, upload_image(lender.officer))


def test_file_cannot_be_claimed_twice(lender):
    path = upload_image(lender.officer)
    claim_upload(lender, lender.officer, path, uploader_keeps_access=True)

    with pytest.raises(UploadUnavailableError):
        claim_upload(lender, lender.officer, path)


def test_released_file_is_hidden_from_its_uploader(lender, branch_file_path):
    lender.call(release_file, path=branch_file_path)

    assert lender.manager.get(branch_file_path).status_code == 404
