"""Column types and constraint names that all tables share."""

from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, Enum, String, Uuid
from sqlmodel import SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}

STRING_ARRAY: Any = ARRAY(String)
UUID_ARRAY: Any = ARRAY(Uuid)


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store the members' values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
