"""The declarative base and the columns that tables have in common."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Enum,
    ForeignKey,
    Index,
    MetaData,
    Numeric,
    Text,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from uuid_utils.compat import uuid7

from mizania.core.clock import get_now

Percentage = Annotated[Decimal, mapped_column(Numeric(12, 6))]
UserId = Annotated[UUID, mapped_column(ForeignKey("staff_users.id"))]


def generate_id() -> UUID:
    """Return a time-ordered UUID, so that new rows are appended to their indexes."""
    return uuid7()


def create_substring_index(table: str, column: str) -> Index:
    """Index `upper(column)` for LIKE patterns that start with a wildcard.

    PostgreSQL would use a trigram index of the plain column for `=` too, at a hundred times the
    cost of a B-tree.
    """
    return Index(
        f"ix_{table}_{column}_substrings",
        func.upper(literal_column(column)).label(column),
        postgresql_using="gin",
        postgresql_ops={column: "gin_trgm_ops"},
    )


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        Decimal: Numeric(14, 2),
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=_list_enum_values),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id, sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=1)


class InstitutionRecord(Record):
    """A row that only its institution's users may access."""

    __abstract__ = True

    institution_id: Mapped[UUID] = mapped_column(ForeignKey("institutions.id"), sort_order=-2)


class BranchRecord(InstitutionRecord):
    """A row that is also hidden from users who are limited to another branch."""

    __abstract__ = True

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), sort_order=-1)
