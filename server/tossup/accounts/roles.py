"""The moderator role, which only an operator can change."""

from dataclasses import dataclass

from sqlalchemy import func, select, update
from sqlmodel import col

from tossup.core.context import Context
from tossup.core.errors import NotFoundError
from tossup.models.users import Role, User


@dataclass(frozen=True)
class UserIdentity:
    handle: str
    email: str

    def __str__(self) -> str:
        return f"@{self.handle} <{self.email}>"


async def set_role(context: Context, *, handle: str, role: Role) -> UserIdentity:
    result = await context.execute(
        update(User)
        .where(func.lower(User.handle) == handle.lower())
        .values(role=role)
        .returning(col(User.handle), col(User.email))
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"No user has the handle {handle!r}")
    return UserIdentity(*row)


async def list_moderators(context: Context) -> list[UserIdentity]:
    result = await context.execute(
        select(col(User.handle), col(User.email))
        .where(col(User.role) == Role.MODERATOR)
        .order_by(func.lower(User.handle))
    )
    return [UserIdentity(*row) for row in result]
