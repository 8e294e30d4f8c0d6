import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic_core import PydanticCustomError

from tossup.core.schemas import normalize_line, normalize_text

valid_text = st.text(st.characters(exclude_categories=["Cc", "Cs"], include_characters="\n\t"))


@given(valid_text)
def test_normalization_is_idempotent(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)


@given(valid_text)
def test_line_has_no_line_break(text):
    assert len(normalize_line(text).splitlines()) <= 1


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Cafe\u0301 ", "Café"),
        ("one\r\ntwo", "one\ntwo"),
        ("\u200b\u00a0\u3164", ""),
        ("👩\u200d💻", "👩\u200d💻"),
    ],
)
def test_text_is_trimmed_and_composed(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize("text", ["a\0b", "a\ud800b"])
def test_text_that_postgresql_cannot_store_is_refused(text):
    with pytest.raises(PydanticCustomError):
        normalize_text(text)


def test_long_run_of_combining_marks_is_refused():
    with pytest.raises(PydanticCustomError, match="combining marks"):
        normalize_text("a" + "\u0301" * 101)
