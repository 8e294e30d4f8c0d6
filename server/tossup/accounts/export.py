"""The download of a user's own data."""

import asyncio
from typing import Any
from uuid import UUID

import limits
from sqlalchemy import case, select
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_dilemma_visible, is_user_visible
from tossup.accounts.export_schemas import AccountExport
from tossup.accounts.service import get_account
from tossup.core.context import Context
from tossup.core.rate_limits import RateLimit
from tossup.core.sql import AnySelect
from tossup.dilemmas.cards import OPTIONS_JSON
from tossup.models.aura import AuraEvent
from tossup.models.chat import ChatMessage, Conversation, Membership, MembershipState, Reaction
from tossup.models.comments import Comment, CommentLike, CommentState
from tossup.models.dilemmas import Dilemma, DilemmaState, Option, Save, ShareLink, Vote
from tossup.models.media import Media
from tossup.models.moderation import ModerationCase, Report
from tossup.models.relationships import Block, Follow
from tossup.models.sessions import AuthSession
from tossup.models.users import User

EXPORT_LIMIT = RateLimit("exports", limits.parse("10/hour"))


def _select_own_rows(owner_column: Any, *extra_columns: Any) -> AnySelect:
    """Select the viewer's rows of `owner_column`'s table. The schemas choose the fields."""
    table = owner_column.class_
    return (
        select(table, *extra_columns)
        .select_from(table)
        .where(owner_column == VIEWER_ID)
        .order_by(table.created_at)
    )


def _select_related_users(owner_column: Any, other_user_column: Any) -> AnySelect:
    return _select_own_rows(owner_column, User.handle).join(User, other_user_column == User.id)


_VISIBLE_LABEL = case((is_dilemma_visible(Dilemma, User), Option.label))

_STATEMENTS_BY_SECTION: dict[str, AnySelect] = {
    "dilemmas": _select_own_rows(Dilemma.author_id, OPTIONS_JSON).where(
        col(Dilemma.state) != DilemmaState.DELETED
    ),
    "votes": _select_own_rows(Vote.user_id, _VISIBLE_LABEL.label("option_label"))
    .join(Option, col(Option.id) == Vote.option_id)
    .join(Dilemma, col(Dilemma.id) == Vote.dilemma_id)
    .join(User, col(User.id) == Dilemma.author_id),
    "saves": _select_own_rows(Save.user_id),
    "share_links": _select_own_rows(ShareLink.sharer_id),
    "comments": _select_own_rows(Comment.author_id).where(
        col(Comment.state) != CommentState.DELETED
    ),
    "likes": _select_own_rows(CommentLike.user_id),
    "following": _select_related_users(Follow.follower_id, Follow.followee_id).where(
        is_user_visible(User)
    ),
    "followers": _select_related_users(Follow.followee_id, Follow.follower_id).where(
        is_user_visible(User)
    ),
    "blocked_users": _select_related_users(Block.blocker_id, Block.blocked_id).where(
        col(User.handle).is_not(None)
    ),
    "conversations": select(Conversation)
    .join(Membership)
    .where(col(Membership.user_id) == VIEWER_ID, col(Membership.state) == MembershipState.ACTIVE)
    .order_by(col(Conversation.created_at)),
    "messages": _select_own_rows(ChatMessage.sender_id).where(~col(ChatMessage.deleted_for_all)),
    "reactions": _select_own_rows(Reaction.user_id),
    "uploads": _select_own_rows(Media.uploader_id),
    "aura_events": _select_own_rows(AuraEvent.user_id),
    "reports": _select_own_rows(
        Report.reporter_id, ModerationCase.target_kind, ModerationCase.target_id
    ).join(ModerationCase),
    "sessions": _select_own_rows(AuthSession.user_id),
}


async def export_account(context: Context, user_id: UUID) -> str:
    """Return an `AccountExport` as indented JSON."""
    await context.runtime.rate_limiter.consume(EXPORT_LIMIT, user_id)
    account = await get_account(context, user_id)
    results = {
        section: await context.execute(statement, {"viewer_id": user_id})
        for section, statement in _STATEMENTS_BY_SECTION.items()
    }

    def serialize() -> str:
        sections = {section: result.mappings().all() for section, result in results.items()}
        export = AccountExport.model_validate(
            {"exported_at": context.now, "account": account, **sections}
        )
        return export.model_dump_json(indent=2)

    return await asyncio.to_thread(serialize)
