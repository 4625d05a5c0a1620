from uuid import UUID

from pydantic import AliasPath, Field

from mizania.core.phone import Phone
from mizania.core.schemas import ApiModel, Money, Name, Percent, ShortText
from mizania.finance.models import InvestorTransactionKind
from mizania.finance.schemas.common import PostedRecordInput, PostedRecordSummary
from mizania.ledger.models import CashAccount


class InvestorInput(ApiModel):
    name: Name
    phone: Phone


class CapitalTotals(ApiModel):
    contributed: Money
    withdrawn: Money
    capital: Money


class InvestorSummary(CapitalTotals):
    id: UUID
    name: str
    phone: str
    share_pct: Percent = Field(description="Share of all investors' capital")


class InvestorTransactionInput(PostedRecordInput):
    kind: InvestorTransactionKind
    account: CashAccount
    reference: ShortText = ""


class InvestorTransactionSummary(PostedRecordSummary):
    investor_id: UUID
    branch_name: str = Field(validation_alias=AliasPath("branch", "name"))
    kind: InvestorTransactionKind
    account: CashAccount
    reference: str
