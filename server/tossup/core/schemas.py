"""The base class and text types of request and response bodies."""

import unicodedata
from typing import Annotated, Any
from uuid import UUID

import regex
from fastapi import Path
from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

_CONTROL_CHARACTER = regex.compile(r"[[\p{Cc}\p{Cs}]--\s]", regex.V1)
# The time to normalize a run of combining marks is quadratic in its length.
MAX_COMBINING_MARKS = 100
_EXCESSIVE_MARKS = regex.compile(rf"\p{{M}}{{{MAX_COMBINING_MARKS + 1}}}")
_INVISIBLE_TEXT = regex.compile(r"[\s\p{Default_Ignorable_Code_Point}]*")


class Schema(BaseModel):
    """A body that is snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        hide_input_in_errors=True,
    )


def normalize_text(value: Any) -> Any:
    """Trim a string and convert it to NFC. A string with nothing visible becomes empty."""
    if not isinstance(value, str):
        return value
    if _CONTROL_CHARACTER.search(value):
        raise PydanticCustomError("invalid_character", "Text must not contain control characters")
    if _EXCESSIVE_MARKS.search(value):
        raise PydanticCustomError(
            "invalid_character",
            "Text must have at most {maximum} combining marks in a row",
            {"maximum": MAX_COMBINING_MARKS},
        )
    if _INVISIBLE_TEXT.fullmatch(value):
        return ""
    return unicodedata.normalize("NFC", value.replace("\r\n", "\n")).strip()


def normalize_line(value: Any) -> Any:
    """Apply `normalize_text`, and replace each run of whitespace with one space."""
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


# List a validator after the length constraints, which then count the normalized code points:
# Annotated[str, Field(min_length=1, max_length=80), AS_LINE]
AS_TEXT = BeforeValidator(normalize_text)
AS_LINE = BeforeValidator(normalize_line)

PathId = Annotated[UUID, Path(alias="id")]
"""The `{id}` of a route's path, for a parameter with a more specific name."""
