from typing import Annotated

from fastapi import Query

from tossup.users.handles import HandleLookup
from tossup.users.summaries import UserSummary

UserSearchQuery = Annotated[
    HandleLookup, Query(description="The start of a handle or of a name, in any letter case")
]


class UserListItem(UserSummary):
    is_following: bool
    """The viewer follows this user."""


class Profile(UserListItem):
    bio: str
    aura: int
    follower_count: int
    following_count: int
    is_followed_by: bool
    """This user follows the viewer."""
