"""What a reconciliation found, grouped as the accountant reviews it."""

from collections import defaultdict

from mizania.core.money import sum_amounts
from mizania.imports.schemas.statements import StatementGroup, StatementGroupKind, StatementItem
from mizania.imports.statements.parsing import Transaction

MAX_LISTED_ITEM_COUNT = 100

_REPORTED_KINDS = frozenset(
    {
        StatementGroupKind.NOT_ON_STATEMENT,
        StatementGroupKind.DIFFERENT_AMOUNTS,
        StatementGroupKind.OTHER_ROWS,
    }
)


class Findings:
    def __init__(self) -> None:
        self._items_by_kind: dict[StatementGroupKind, list[StatementItem]] = defaultdict(list)

    def add_item(self, kind: StatementGroupKind, item: StatementItem) -> None:
        self._items_by_kind[kind].append(item)

    def add_transaction(
        self, kind: StatementGroupKind, transaction: Transaction, **values: object
    ) -> None:
        defaults = {
            "receipt_no": transaction.receipt_no,
            "completed_at": transaction.completed_at,
            "amount": transaction.amount,
            "description": transaction.payer_name or transaction.type_name,
            "account_ref": transaction.account_ref,
        }
        self.add_item(kind, StatementItem.model_validate(defaults | values))

    def list_groups(self) -> list[StatementGroup]:
        return [
            StatementGroup(
                kind=kind,
                is_applied=kind not in _REPORTED_KINDS,
                count=len(items),
                amount=sum_amounts(item.amount for item in items),
                items=items[:MAX_LISTED_ITEM_COUNT],
            )
            for kind in StatementGroupKind
            if (items := self._items_by_kind[kind])
        ]
