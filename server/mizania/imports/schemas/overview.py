import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from mizania.core.schemas import ApiModel, DateInput, Money, NonNegativeAmount
from mizania.imports.models import ImportKind


class ImportQuery(ApiModel):
    dry_run: bool = False


class LoanImportQuery(ImportQuery):
    cutover_date: DateInput | None = Field(
        default=None, description="The file's figures are as at its end; yesterday by default"
    )


class ImportProgress(ApiModel):
    """Both are 0 while no import is writing."""

    processed_count: int = 0
    total_count: int = 0


class ImportSummary(ApiModel):
    id: UUID
    kind: ImportKind
    file_name: str
    accepted_count: int
    skipped_count: int
    cutover_on: datetime.date | None
    created_at: datetime.datetime
    created_by_name: str = Field(validation_alias=AliasPath("creator", "name"))


class OpeningBalanceInput(ApiModel):
    date: DateInput
    cash: NonNegativeAmount
    bank: NonNegativeAmount
    mpesa: NonNegativeAmount


class OpeningBalanceDetail(ApiModel):
    date: datetime.date
    cash: Money
    bank: Money
    mpesa: Money
    total: Money


class BranchOpeningBalance(ApiModel):
    branch_id: UUID
    branch_name: str
    balance: OpeningBalanceDetail | None


class ImportOverview(ApiModel):
    """How far the institution is with moving in."""

    product_count: int
    client_count: int
    imported_loan_count: int
    cutover_date: datetime.date | None
    opening_total: Money | None = Field(description="None until a balance is entered")
    branches: list[BranchOpeningBalance]
