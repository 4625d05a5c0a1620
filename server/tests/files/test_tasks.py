import pytest

from mizania.auth.permissions import Permission
from mizania.core.jobs import JobContext
from mizania.files.access import claim_file
from mizania.files.tasks import delete_unclaimed_files
from tests.support.files import upload_image


@pytest.fixture
def count_stored_files_on(lender, clock, settings, session_factory):
    def run_job_and_count(day):
        clock.move_to(day)
        delete_unclaimed_files(JobContext(settings, session_factory))
        directory = settings.storage_directory / "files" / str(lender.institution.id)
        return len(list(directory.rglob("*.full")))

    return run_job_and_count


def test_unclaimed_upload_is_kept_for_30_days(lender, count_stored_files_on):
    upload_image(lender.officer)

    assert count_stored_files_on("2026-03-11") == 1


def test_unclaimed_upload_is_deleted_after_30_days(lender, count_stored_files_on):
    upload_image(lender.officer)

    assert count_stored_files_on("2026-03-13") == 0


def test_claimed_file_is_kept(lender, count_stored_files_on):
    path = upload_image(lender.admin)
    lender.call(claim_file, path=path, field="path", permission=Permission.ADMINISTER)

    assert count_stored_files_on("2030-01-01") == 1
