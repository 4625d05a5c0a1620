import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, Name, ShortText
from mizania.files.schemas import FilePath
from mizania.finance.schemas.common import PostedRecordInput, PostedRecordSummary
from mizania.ledger.models import CashAccount
from mizania.ledger.schemas import LedgerFilter


class ExpenseCategoryQuery(PageQuery):
    active: bool | None = None


class ExpenseCategoryInput(ApiModel):
    name: Name


class ExpenseCategoryUpdate(ExpenseCategoryInput):
    active: bool


class ExpenseCategorySummary(ApiModel):
    id: UUID
    name: str
    active: bool
    account_id: UUID


class ExpenseFilter(LedgerFilter):
    category_id: UUID | None = None
    search: ShortText | None = Field(default=None, description="Part of the payee or the note")


class ExpenseQuery(ExpenseFilter, PageQuery):
    pass


class ExpenseInput(PostedRecordInput):
    category_id: UUID
    payee: Name
    paid_from: CashAccount
    note: ShortText = ""
    receipt_path: FilePath | None = None


class ExpenseReceiptInput(ApiModel):
    receipt_path: FilePath


class ExpenseSummary(PostedRecordSummary):
    category_id: UUID
    category_name: str = Field(validation_alias=AliasPath("category", "name"))
    payee: str
    paid_from: CashAccount
    receipt_path: str | None
    created_by: UUID | None


class ExpenseDetail(ExpenseSummary):
    branch_name: str = Field(validation_alias=AliasPath("branch", "name"))
    note: str
    created_at: datetime.datetime
    created_by_name: str | None = Field(None, validation_alias=AliasPath("creator", "name"))
