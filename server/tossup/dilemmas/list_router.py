"""Routes that list dilemmas and tags."""

from fastapi import APIRouter

from tossup.auth.dependencies import ViewerDep
from tossup.core.context import ContextDep
from tossup.core.pagination import CursorQuery, Page
from tossup.dilemmas import lists
from tossup.dilemmas.schemas import DilemmaCard, FeedTab, PopularTags
from tossup.dilemmas.tags import TagLookup
from tossup.users.handles import HandleLookup

router = APIRouter(tags=["dilemmas"])


@router.get("/feed", operation_id="getFeed")
async def get_feed(
    viewer: ViewerDep,
    context: ContextDep,
    tab: FeedTab = FeedTab.FOR_YOU,
    cursor: CursorQuery = None,
) -> Page[DilemmaCard]:
    return await lists.list_feed(context, viewer_id=viewer.id, tab=tab, cursor=cursor)


@router.get("/feed/needs-votes", operation_id="listDilemmasNeedingVotes")
async def list_dilemmas_needing_votes(viewer: ViewerDep, context: ContextDep) -> Page[DilemmaCard]:
    return await lists.list_needing_votes(context, viewer_id=viewer.id)


@router.get("/saved", operation_id="listSavedDilemmas")
async def list_saved_dilemmas(
    viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[DilemmaCard]:
    return await lists.list_saved(context, viewer_id=viewer.id, cursor=cursor)


@router.get("/my-votes", operation_id="listVotedDilemmas")
async def list_voted_dilemmas(
    viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[DilemmaCard]:
    return await lists.list_voted(context, viewer_id=viewer.id, cursor=cursor)


@router.get("/users/{handle}/dilemmas", operation_id="listUserDilemmas")
async def list_user_dilemmas(
    handle: HandleLookup, viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[DilemmaCard]:
    return await lists.list_by_author(context, viewer_id=viewer.id, handle=handle, cursor=cursor)


@router.get("/search/dilemmas", operation_id="searchDilemmas")
async def search_dilemmas(
    tag: TagLookup, viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[DilemmaCard]:
    return await lists.list_by_tag(context, viewer_id=viewer.id, tag=tag, cursor=cursor)


@router.get("/tags/popular", operation_id="listPopularTags")
async def list_popular_tags(
    viewer: ViewerDep, context: ContextDep, prefix: TagLookup = ""
) -> PopularTags:
    return await lists.list_popular_tags(context, viewer_id=viewer.id, prefix=prefix)
