from fastapi import APIRouter

from tossup.auth.dependencies import ViewerDep
from tossup.comments import likes, mention_suggestions, posting, queries, removal
from tossup.comments.schemas import CommentCreate, CommentThread, CommentView, CommentWithThread
from tossup.core.context import ContextDep
from tossup.core.pagination import CursorQuery, Page
from tossup.core.schemas import PathId
from tossup.users.schemas import UserSearchQuery
from tossup.users.summaries import UserSummary

router = APIRouter(tags=["comments"])


@router.get("/dilemmas/{id}/comments", operation_id="listComments")
async def list_comments(
    dilemma_id: PathId, viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[CommentThread]:
    """Top-level comments by score. Later pages keep the order that the first page had."""
    return await queries.list_threads(
        context, viewer_id=viewer.id, dilemma_id=dilemma_id, cursor=cursor
    )


@router.post("/dilemmas/{id}/comments", operation_id="createComment", status_code=201)
async def create_comment(
    dilemma_id: PathId, body: CommentCreate, viewer: ViewerDep, context: ContextDep
) -> CommentView:
    async with context.begin() as transaction:
        comment_id = await posting.create_comment(
            transaction, author_id=viewer.id, dilemma_id=dilemma_id, body=body
        )
    return await queries.get_comment(context, viewer_id=viewer.id, comment_id=comment_id)


@router.get("/dilemmas/{id}/mention-suggestions", operation_id="listMentionSuggestions")
async def list_mention_suggestions(
    dilemma_id: PathId, viewer: ViewerDep, context: ContextDep, query: UserSearchQuery = ""
) -> Page[UserSummary]:
    return await mention_suggestions.list_mention_suggestions(
        context, viewer_id=viewer.id, dilemma_id=dilemma_id, query=query
    )


@router.get("/comments/{id}", operation_id="getComment")
async def get_comment(
    comment_id: PathId, viewer: ViewerDep, context: ContextDep
) -> CommentWithThread:
    return await queries.get_comment_with_thread(
        context, viewer_id=viewer.id, comment_id=comment_id
    )


@router.get("/comments/{id}/replies", operation_id="listReplies")
async def list_replies(
    comment_id: PathId, viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[CommentView]:
    """Oldest first."""
    return await queries.list_replies(
        context, viewer_id=viewer.id, comment_id=comment_id, cursor=cursor
    )


@router.delete("/comments/{id}", operation_id="deleteComment", status_code=204)
async def delete_comment(comment_id: PathId, viewer: ViewerDep, context: ContextDep) -> None:
    async with context.begin() as transaction:
        await removal.delete_comment(transaction, user_id=viewer.id, comment_id=comment_id)


@router.put("/comments/{id}/like", operation_id="likeComment")
async def like_comment(comment_id: PathId, viewer: ViewerDep, context: ContextDep) -> CommentView:
    async with context.begin() as transaction:
        await likes.like_comment(transaction, user_id=viewer.id, comment_id=comment_id)
    return await queries.get_comment(context, viewer_id=viewer.id, comment_id=comment_id)


@router.delete("/comments/{id}/like", operation_id="unlikeComment")
async def unlike_comment(comment_id: PathId, viewer: ViewerDep, context: ContextDep) -> CommentView:
    async with context.begin() as transaction:
        await likes.unlike_comment(transaction, user_id=viewer.id, comment_id=comment_id)
    return await queries.get_comment(context, viewer_id=viewer.id, comment_id=comment_id)
