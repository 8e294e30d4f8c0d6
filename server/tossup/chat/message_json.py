"""A message as one member sees it. The enclosing statement selects from `Membership`."""

from typing import Any

from sqlalchemy import ColumnElement, case, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.chat.access import is_visible_to_member
from tossup.chat.schemas import MessageStatus
from tossup.core.sql import EMPTY_JSON_ARRAY, build_json_object, inline_constant, inline_integer
from tossup.media.queries import build_single_media_json
from tossup.models.chat import ChatMessage, Membership, Reaction
from tossup.models.users import User, UserStatus
from tossup.users.summaries import build_summary_json

_EMPTY_TEXT: ColumnElement[str] = literal_column("''")


def is_after_joining(message: type[ChatMessage]) -> ColumnElement[bool]:
    return col(message.sequence) > col(Membership.joined_sequence)


def _build_status_column(message: type[ChatMessage], sender: type[User]) -> ColumnElement[str]:
    unavailable = inline_constant(MessageStatus.UNAVAILABLE)
    deleted = inline_constant(MessageStatus.DELETED)
    return case(
        (~is_after_joining(message), unavailable),
        (col(sender.status) == inline_constant(UserStatus.DELETED), deleted),
        (~is_visible_to_member(sender, Membership), unavailable),
        (col(message.deleted_for_all), deleted),
        (col(message.is_hidden), inline_constant(MessageStatus.HIDDEN)),
        else_=inline_constant(MessageStatus.VISIBLE),
    )


def _build_reactions_json(message: type[ChatMessage]) -> ColumnElement[Any]:
    user = aliased(User)
    reaction = build_json_object(user_id=col(Reaction.user_id), emoji=col(Reaction.emoji))
    return (
        select(func.json_agg(aggregate_order_by(reaction, col(Reaction.created_at))))
        .join_from(Reaction, user)
        .where(col(Reaction.message_id) == col(message.id), is_visible_to_member(user, Membership))
        .correlate(message, Membership)
        .scalar_subquery()
    )


def _build_json(message: type[ChatMessage], *, has_details: bool) -> ColumnElement[Any]:
    sender = aliased(User)
    # OFFSET 0 stops PostgreSQL from inlining the subquery and evaluating `status` once per use.
    view = (
        select(
            _build_status_column(message, sender).label("status"),
            case((col(sender.handle).is_not(None), build_summary_json(sender))).label("sender"),
        )
        .where(col(sender.id) == col(message.sender_id))
        .correlate(message, Membership)
        .offset(inline_integer(0))
        .lateral()
    )
    is_available = view.c.status != inline_constant(MessageStatus.UNAVAILABLE)

    def show_if_visible(column: Any, default: Any = None) -> ColumnElement[Any]:
        is_visible = view.c.status == inline_constant(MessageStatus.VISIBLE)
        return case((is_visible, column), else_=default)

    fields = {
        "id": col(message.id),
        "sequence": col(message.sequence),
        "status": view.c.status,
        "deleted_for_all": view.c.status == inline_constant(MessageStatus.DELETED),
        "sender": case((is_available, view.c.sender)),
        "body": show_if_visible(col(message.body), _EMPTY_TEXT),
        "media": show_if_visible(build_single_media_json(col(message.media_id))),
        "dilemma_id": show_if_visible(col(message.dilemma_id)),
        "created_at": col(message.created_at),
    }
    if has_details:
        quoted = aliased(ChatMessage)
        quote = (
            select(build_message_summary_json(quoted))
            .select_from(quoted)
            .where(col(quoted.id) == col(message.quoted_id))
            .correlate(message, Membership)
            .scalar_subquery()
        )
        is_own = col(message.sender_id) == col(Membership.user_id)
        fields |= {
            "conversation_id": col(message.conversation_id),
            "version": col(message.version),
            "idempotency_key": case((is_own, col(message.idempotency_key))),
            "share_id": show_if_visible(col(message.share_id)),
            "quote": show_if_visible(quote),
            "reactions": func.coalesce(
                show_if_visible(_build_reactions_json(message)), EMPTY_JSON_ARRAY
            ),
        }
    return (
        select(build_json_object(**fields))
        .select_from(view)
        .correlate(message, Membership)
        .scalar_subquery()
    )


def build_message_summary_json(message: type[ChatMessage]) -> ColumnElement[Any]:
    """Select the fields of `MessageSummary` as one JSON column."""
    return _build_json(message, has_details=False)


def build_message_json(message: type[ChatMessage]) -> ColumnElement[Any]:
    """Select the fields of `Message` as one JSON column."""
    return _build_json(message, has_details=True)
