"""Keyset pagination: a deep page costs the same as the first."""

import base64
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Connection, Engine, Select, SQLColumnExpression, tuple_
from sqlalchemy.exc import DataError
from sqlalchemy.orm import Session

from mizania.core.errors import InvalidInputError
from mizania.core.schemas import ApiModel, ShortText

ItemT = TypeVar("ItemT")
ConvertedT = TypeVar("ConvertedT")

_FORGED_CURSOR_MESSAGE = "cursor was not issued by this route"


class PageQuery(ApiModel):
    """Query parameters of a list route. Subclasses add the route's filters."""

    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=30, ge=1, le=500)


class SearchPageQuery(PageQuery):
    search: ShortText | None = None


class Page(ApiModel, Generic[ItemT]):
    """The response body of a list route."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class ResultPage(Generic[ItemT]):
    """What a service returns for a list route; the route's `response_model` is a `Page`."""

    items: list[ItemT]
    next_cursor: str | None

    def convert_items(self, convert: Callable[[ItemT], ConvertedT]) -> "ResultPage[ConvertedT]":
        return ResultPage([convert(item) for item in self.items], self.next_cursor)


def fetch_page(
    session: Session,
    statement: Select[ItemT],
    query: PageQuery,
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    descending: bool = False,
) -> ResultPage[ItemT]:
    """Return one page of `statement`. The `order_by` columns must be non-null and end in a key."""
    sort_key = tuple_(*order_by)
    if query.cursor:
        position = _decode_cursor(query.cursor, [item.python_type for item in sort_key.type.types])
        statement = statement.where(sort_key < position if descending else sort_key > position)
        # Implied by the line above, but an index needs it when the key spans two tables.
        first_column, first_value = order_by[0], position[0]
        statement = statement.where(
            first_column <= first_value if descending else first_column >= first_value
        )
    try:
        rows = session.execute(
            statement.add_columns(*order_by)
            .order_by(*(column.desc() if descending else column for column in order_by))
            .limit(query.limit + 1)
        ).all()
    except DataError as error:
        # A forged cursor can hold what its column cannot, such as NUL or a 100-bit integer.
        if query.cursor:
            raise InvalidInputError(_FORGED_CURSOR_MESSAGE, field="cursor") from error
        raise
    page_rows = rows[: query.limit]
    next_cursor = _encode_cursor(page_rows[-1][1:]) if len(rows) > query.limit else None
    return ResultPage([row[0] for row in page_rows], next_cursor)


def iterate_pages(
    bind: Engine | Connection,
    fetch: Callable[[Session, PageQuery], ResultPage[ItemT]],
    *,
    page_size: int,
) -> Iterator[ItemT]:
    """Yield the items of every page, each page fetched in a session of its own.

    No connection is held between pages, so a download may read them at its own pace, after its
    request's transaction has ended.
    """
    # Not validated, because `page_size` may exceed what a request can ask for.
    query = PageQuery.model_construct(limit=page_size)
    while True:
        with Session(bind) as session:
            page = fetch(session, query)
        yield from page.items
        if page.next_cursor is None:
            return
        query.cursor = page.next_cursor


def _encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode().rstrip("=")


def _decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[object, ...]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor + "=="))
        return tuple(
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidInputError(_FORGED_CURSOR_MESSAGE, field="cursor") from error
