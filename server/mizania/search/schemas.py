from typing import Annotated

from pydantic import Field

from mizania.clients.schemas import ClientDetail
from mizania.core.pagination import Page
from mizania.core.schemas import ApiModel, ShortText
from mizania.loans.schemas.outputs import LoanSummary
from mizania.payments.schemas import PaymentListItem


class SearchQuery(ApiModel):
    search: Annotated[ShortText, Field(min_length=2)]


class SearchResults(ApiModel):
    """The first matches of each kind. Each `nextCursor` continues on that kind's list route."""

    clients: Page[ClientDetail] | None = Field(description="Null for users who may not see clients")
    loans: Page[LoanSummary]
    payments: Page[PaymentListItem]
