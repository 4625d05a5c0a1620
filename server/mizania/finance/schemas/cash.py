from uuid import UUID

from pydantic import AliasPath, Field

from mizania.core.schemas import ApiModel, Money, ShortText
from mizania.finance.schemas.common import PostedRecordInput, PostedRecordSummary
from mizania.ledger.models import CashAccount


class CashAccountBalance(ApiModel):
    account: CashAccount
    account_id: UUID
    balance: Money


class CashPosition(ApiModel):
    total: Money
    accounts: list[CashAccountBalance]


class BranchCashPosition(CashPosition):
    branch_id: UUID
    branch_name: str


class CashBalances(CashPosition):
    branches: list[BranchCashPosition]


class TransferInput(PostedRecordInput):
    """`branchId` is the sending branch."""

    from_account: CashAccount
    to_branch_id: UUID
    to_account: CashAccount
    note: ShortText = ""


class TransferSummary(PostedRecordSummary):
    branch_name: str = Field(validation_alias=AliasPath("branch", "name"))
    from_account: CashAccount
    to_branch_id: UUID
    to_branch_name: str = Field(validation_alias=AliasPath("to_branch", "name"))
    to_account: CashAccount
    note: str
