from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from tossup.auth.dependencies import ViewerDep
from tossup.core.context import ContextDep
from tossup.core.pagination import CursorQuery, Page
from tossup.relationships import blocks, follows, queries
from tossup.relationships.schemas import BlockStatus
from tossup.users.handles import HandleLookup, get_visible_user_id
from tossup.users.profiles import get_profile
from tossup.users.schemas import Profile, UserListItem, UserSearchQuery
from tossup.users.summaries import UserSummary

router = APIRouter(tags=["relationships"])


async def _get_user_id(handle: HandleLookup, viewer: ViewerDep, context: ContextDep) -> UUID:
    return await get_visible_user_id(context, viewer_id=viewer.id, handle=handle)


_UserIdDep = Annotated[UUID, Depends(_get_user_id)]


@router.put("/users/{handle}/follow", operation_id="followUser")
async def follow_user(
    handle: HandleLookup, user_id: _UserIdDep, viewer: ViewerDep, context: ContextDep
) -> Profile:
    async with context.begin() as transaction:
        await follows.follow_user(transaction, follower_id=viewer.id, followee_id=user_id)
    return await get_profile(context, viewer_id=viewer.id, handle=handle)


@router.delete("/users/{handle}/follow", operation_id="unfollowUser")
async def unfollow_user(
    handle: HandleLookup, user_id: _UserIdDep, viewer: ViewerDep, context: ContextDep
) -> Profile:
    async with context.begin() as transaction:
        await follows.unfollow_user(transaction, follower_id=viewer.id, followee_id=user_id)
    return await get_profile(context, viewer_id=viewer.id, handle=handle)


@router.put("/users/{handle}/block", operation_id="blockUser")
async def block_user(handle: HandleLookup, viewer: ViewerDep, context: ContextDep) -> BlockStatus:
    async with context.begin() as transaction:
        return await blocks.block_user(transaction, blocker_id=viewer.id, handle=handle)


@router.delete("/users/{handle}/block", operation_id="unblockUser")
async def unblock_user(handle: HandleLookup, viewer: ViewerDep, context: ContextDep) -> BlockStatus:
    async with context.begin() as transaction:
        return await blocks.unblock_user(transaction, blocker_id=viewer.id, handle=handle)


@router.get("/users/{handle}/followers", operation_id="listFollowers")
async def list_followers(
    user_id: _UserIdDep, viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[UserListItem]:
    return await queries.list_followers(
        context, viewer_id=viewer.id, user_id=user_id, cursor=cursor
    )


@router.get("/users/{handle}/following", operation_id="listFollowing")
async def list_following(
    user_id: _UserIdDep, viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[UserListItem]:
    return await queries.list_following(
        context, viewer_id=viewer.id, user_id=user_id, cursor=cursor
    )


@router.get("/following", operation_id="searchFollowing")
async def search_following(
    viewer: ViewerDep, context: ContextDep, query: UserSearchQuery = "", cursor: CursorQuery = None
) -> Page[UserListItem]:
    """The people whom the signed-in user follows. An empty `query` lists them all."""
    return await queries.list_following(
        context, viewer_id=viewer.id, user_id=viewer.id, cursor=cursor, query=query
    )


@router.get("/blocked-users", operation_id="listBlockedUsers")
async def list_blocked_users(
    viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[UserSummary]:
    return await queries.list_blocked_users(context, viewer_id=viewer.id, cursor=cursor)
