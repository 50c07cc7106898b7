"""The declarative base, and the column types, constraints and expressions that tables share."""

from datetime import datetime
from typing import Annotated, Any

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    DateTime,
    Identity,
    MetaData,
    SQLColumnExpression,
    Text,
    bindparam,
    collate,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry
from sqlalchemy.types import TypeEngine

PrimaryKey = Annotated[int, mapped_column(Identity(), primary_key=True)]
DefaultNow = Annotated[datetime, mapped_column(server_default=func.now())]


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
    registry = registry(
        metadata=metadata,
        type_annotation_map={int: BigInteger, str: Text, datetime: DateTime(timezone=True)},
    )


def build_text_constraint(column: str, max_length: int) -> CheckConstraint:
    """Require trimmed, non-empty text. NULL passes."""
    return CheckConstraint(
        f"{column} = btrim({column}) AND char_length({column}) BETWEEN 1 AND {max_length}",
        name=column,
    )


def build_choice_constraint(column: str, choices: tuple[str, ...]) -> CheckConstraint:
    quoted_choices = ", ".join(f"'{choice}'" for choice in choices)
    return CheckConstraint(f"{column} IN ({quoted_choices})", name=column)


def build_interval_constraints() -> tuple[CheckConstraint, ...]:
    """Require start_at and end_at to be ordered whole minutes in the range that the API takes."""
    return (
        CheckConstraint("start_at < end_at", name="end_after_start"),
        CheckConstraint(
            "extract(second FROM start_at) = 0 AND extract(second FROM end_at) = 0",
            name="whole_minutes",
        ),
        CheckConstraint(
            "start_at >= '1970-01-01Z' AND end_at < '2200-01-01Z'", name="supported_years"
        ),
    )


def bind_array(name: str, item_type: TypeEngine[Any]) -> ColumnElement[Any]:
    """Return an array parameter for unnest() that lets PostgreSQL reuse the statement's plan.

    The subquery hides the length. A planner that sees a short array replans at every execution.
    """
    return select(bindparam(name, type_=ARRAY(item_type))).scalar_subquery()


def order_by_name(column: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Return the sort key for "ălbum, Lab 2, Lab 10, Șura, Zona", whatever the database's locale.

    A migration creates the collation.
    """
    return collate(column, "name_order")
