"""The tag format."""

import unicodedata
from typing import Annotated, Any

import regex
from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_core import PydanticCustomError

from tossup.core.schemas import normalize_line

# Persian and Indic spelling needs the zero-width joiner and non-joiner.
_TAG_PATTERN = regex.compile(r"[\p{L}\p{M}\p{N}_\p{Join_Control}]+")


def normalize_tag(value: Any) -> Any:
    """Remove the leading number sign, and convert to lower case and NFC."""
    text = normalize_line(value)
    if not isinstance(text, str):
        return text
    return unicodedata.normalize("NFC", text.lstrip("#＃").lower())


def _check_tag_format(tag: str) -> str:
    if not _TAG_PATTERN.fullmatch(tag):
        raise PydanticCustomError(
            "invalid_tag", "A tag must contain only letters, digits and underscores"
        )
    return tag


Tag = Annotated[
    str,
    Field(min_length=1, max_length=50),
    BeforeValidator(normalize_tag),
    AfterValidator(_check_tag_format),
]
TagLookup = Annotated[str, Field(max_length=100), BeforeValidator(normalize_tag)]
"""A tag to look up. One that breaks the format matches no dilemma."""
