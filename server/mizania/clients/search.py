"""Text search conditions, shared by every list that is searched by client."""

import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    and_,
    func,
    or_,
    true,
)
from sqlalchemy.orm import Session

from mizania.clients.models import Client
from mizania.core.phone import normalize_phone
from mizania.core.references import normalize_reference

_IdStatement = Select[UUID] | CompoundSelect[UUID]

_MAX_LISTED_ID_COUNT = 500
_LIKE_ESCAPE = "/"
_PHONE_FRAGMENT = re.compile(r"\+?[\d\s().-]+")


def build_client_search_filter(text: str) -> ColumnElement[bool]:
    """Match clients by any parts of the name, or by part of the national ID or phone number."""
    conditions = [build_words_filter(Client.search_name, text)]
    if any(character.isdigit() for character in text):
        conditions.append(build_substring_filter(Client.national_id, text))
        if _PHONE_FRAGMENT.fullmatch(text):
            conditions.append(_build_phone_filter(text))
    return or_(*conditions)


def build_words_filter(folded_column: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    """Match rows whose `folded_column`, a result of `fold_text`, contains every word of `text`."""
    patterns = [f"%{_escape_wildcards(word)}%" for word in text.split()]
    return and_(
        true(),
        *(folded_column.like(func.fold_text(item), escape=_LIKE_ESCAPE) for item in patterns),
    )


def build_substring_filter(column: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    """Match references that contain `text`, in the form that `create_substring_index` indexes."""
    return func.upper(column).contains(normalize_reference(text), autoescape=True)


def build_found_id_filter(
    session: Session, column: SQLColumnExpression[Any], statement: _IdStatement
) -> ColumnElement[bool]:
    """Match rows whose `column` is an id that `statement` selects, as one side of an OR."""
    ids = find_ids_if_few(session, statement)
    return column.in_(statement if ids is None else ids)


def find_ids_if_few(session: Session, statement: _IdStatement) -> Sequence[UUID] | None:
    """Return the ids that a search finds, or None if there are too many to list in a query.

    PostgreSQL only guesses how many rows a pattern matches. Given the ids, it uses an index even
    under an OR. When they are many it needs none, because the newest rows soon fill a page.
    """
    ids = session.scalars(statement.limit(_MAX_LISTED_ID_COUNT + 1)).all()
    return ids if len(ids) <= _MAX_LISTED_ID_COUNT else None


def _escape_wildcards(word: str) -> str:
    return re.sub(f"[%_{_LIKE_ESCAPE}]", rf"{_LIKE_ESCAPE}\g<0>", word)


def _build_phone_filter(text: str) -> ColumnElement[bool]:
    if phone := normalize_phone(text):
        return Client.phone == phone
    digits = re.sub(r"\D", "", text)
    # A leading 0 is either the trunk prefix, which E.164 omits, or a digit within the number.
    spellings = {digits, re.sub("^0", "254", digits)}
    return or_(*(build_substring_filter(Client.phone, spelling) for spelling in sorted(spellings)))
