from fastapi import APIRouter

from tossup.auth.dependencies import ViewerDep
from tossup.core.context import ContextDep
from tossup.core.pagination import CursorQuery, Page
from tossup.users import profiles, search, suggestions
from tossup.users.handles import HandleLookup
from tossup.users.schemas import Profile, UserListItem, UserSearchQuery

router = APIRouter(tags=["users"])


@router.get("/users/{handle}", operation_id="getProfile")
async def get_profile(handle: HandleLookup, viewer: ViewerDep, context: ContextDep) -> Profile:
    return await profiles.get_profile(context, viewer_id=viewer.id, handle=handle)


@router.get("/search/users", operation_id="searchUsers")
async def search_users(
    query: UserSearchQuery, viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[UserListItem]:
    return await search.search_users(context, viewer_id=viewer.id, query=query, cursor=cursor)


@router.get("/suggested-users", operation_id="listSuggestedUsers")
async def list_suggested_users(viewer: ViewerDep, context: ContextDep) -> Page[UserListItem]:
    return await suggestions.list_suggested_users(context, viewer.id)
