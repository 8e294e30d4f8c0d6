"""SQL expression helpers."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Any, TypeAlias
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    String,
    Uuid,
    any_,
    func,
    literal,
    literal_column,
)
from sqlalchemy.exc import IntegrityError

AnySelect: TypeAlias = Select[*tuple[Any, ...]]

EMPTY_JSON_ARRAY: ColumnElement[Any] = literal_column("'[]'::json")


def inline_constant(constant: StrEnum) -> ColumnElement[str]:
    """Render `constant` in the SQL text, so that prepared statements can use partial indexes."""
    return literal_column(f"'{constant.value}'", String)


def inline_integer(value: int) -> ColumnElement[int]:
    """Render `value` in the SQL text, so that a prepared statement's plan can depend on it."""
    return literal_column(str(value), Integer)


def is_any_of(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """`IN` with one array parameter, which has no limit on the number of `ids`."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def build_json_object(**columns: Any) -> ColumnElement[Any]:
    """Build a JSON object whose keys are the argument names."""
    arguments: list[Any] = []
    for name, column in columns.items():
        arguments += [literal_column(f"'{name}'"), column]
    return func.json_build_object(*arguments, type_=JSON)


def get_constraint_name(error: IntegrityError) -> str | None:
    """Return the name of the constraint or unique index that `error` reports."""
    return error.orig.diag.constraint_name  # type: ignore[union-attr, no-any-return]
