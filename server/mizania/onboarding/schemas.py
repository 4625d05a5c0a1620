from typing import Annotated

from pydantic import StringConstraints

from mizania.auth.schemas import NewPassword
from mizania.core.schemas import ApiModel, Name
from mizania.institutions.countries import Country
from mizania.mail.addresses import EmailAddress


class InstitutionInput(ApiModel):
    name: Name
    country: Country = Country.KENYA
    currency: Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")] = "KES"
    branch_name: Name
    admin_name: Name
    email: EmailAddress
    password: NewPassword
