from tests.access.rules import ADMIN, Sample, Scope, declare_public_route, protected_route

declare_public_route("POST /ussd/{token}", reason="checks the URL's signed token")


@protected_route("GET /settings/ussd", roles=[ADMIN], scope=Scope.INSTITUTION)
def get_ussd_settings(lender, user):
    return Sample(marker=lender.institution.id.hex)


@protected_route("PUT /settings/ussd", roles=[ADMIN], scope=Scope.CALLER)
def update_ussd_settings(lender, user):
    return Sample(json={"enabled": True})


@protected_route("POST /settings/ussd/rotate", roles=[ADMIN], scope=Scope.CALLER)
def rotate_ussd_token(lender, user):
    return Sample()
