from tests.access.rules import EVERY_ROLE, Sample, Scope, protected_route
from tests.support.files import build_pdf, post_file


@protected_route("POST /files", roles=EVERY_ROLE, scope=Scope.CALLER)
def upload_file(lender, user):
    return Sample(files={"file": ("agreement.pdf", build_pdf())})


@protected_route("GET /files/{file_id}", roles=EVERY_ROLE, scope=Scope.BRANCH)
def download_file(lender, user):
    return Sample(path={"file_id": post_file(user, build_pdf()).json()["id"]})
