"""SQL expression helpers."""

from enum import StrEnum
from typing import Any, TypeAlias

from sqlalchemy import JSON, ColumnElement, Select, String, func, literal_column
from sqlalchemy.exc import IntegrityError

AnySelect: TypeAlias = Select[*tuple[Any, ...]]


def inline_constant(constant: StrEnum) -> ColumnElement[str]:
    """Render `constant` in the SQL text, so that prepared statements can use partial indexes."""
    return literal_column(f"'{constant.value}'", String)


def build_json_object(**columns: Any) -> ColumnElement[Any]:
    """Build a JSON object whose keys are the argument names."""
    arguments: list[Any] = []
    for name, column in columns.items():
        arguments += [literal_column(f"'{name}'"), column]
    return func.json_build_object(*arguments, type_=JSON)


def get_constraint_name(error: IntegrityError) -> str | None:
    """Return the name of the constraint or unique index that `error` reports."""
    return error.orig.diag.constraint_name  # type: ignore[union-attr, no-any-return]
