"""The @handles in a comment."""

from uuid import UUID

import regex
from sqlalchemy import String, func, select
from sqlmodel import col

from tossup.access.predicates import is_user_visible
from tossup.comments.errors import TooManyMentionsError
from tossup.core.context import Context
from tossup.models.users import User

MAX_MENTION_COUNT = 10

# Links and email addresses match first, which keeps an @ inside them from starting a mention.
_MENTION_PATTERN = regex.compile(
    r"""
    (?: :// | \w\.[a-z]{2,}/ ) \S*
    | \w @ [\w-]+ \. \w+
    | (?<! [\p{Latin}\d_@] ) @ (?P<handle> [A-Za-z0-9_]{3,20} ) (?! [\p{Latin}\p{M}\d_@] )
    """,
    regex.VERBOSE,
)


def parse_mentions(text: str) -> set[str]:
    """Return the mentioned handles in lower case."""
    return {handle.lower() for handle in _MENTION_PATTERN.findall(text) if handle}


def starts_with_mention(text: str, handle: str) -> bool:
    match = _MENTION_PATTERN.match(text)
    return match is not None and match[0].lower() == f"@{handle.lower()}"


async def resolve_mentions(context: Context, *, author_id: UUID, text: str) -> list[UUID]:
    """Return the ids of the mentioned users who are visible to `author_id`."""
    handles = parse_mentions(text)
    if not handles:
        return []
    result = await context.execute(
        select(col(User.id)).where(
            func.lower(User.handle, type_=String).in_(handles), is_user_visible(User)
        ),
        {"viewer_id": author_id},
    )
    user_ids = list(result.scalars())
    if len(user_ids) > MAX_MENTION_COUNT:
        raise TooManyMentionsError(
            f"text must mention at most {MAX_MENTION_COUNT} users; got {len(user_ids)}",
            fields={"text": TooManyMentionsError.code},
        )
    return user_ids
