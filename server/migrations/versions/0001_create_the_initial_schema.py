"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("handle", sa.String(), nullable=True),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("bio", sa.String(), nullable=False),
        sa.Column("avatar_url", sa.String(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("woman", "man", "undisclosed", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "locale",
            sa.Enum("en", "es", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("show_online", sa.Boolean(), nullable=False),
        sa.Column("muted_notification_kinds", sa.ARRAY(sa.String()), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "moderator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active", "suspended", "deleted", name="userstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("suspension_reason", sa.String(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("following_count", sa.Integer(), nullable=False),
        sa.Column("aura", sa.Integer(), nullable=False),
        sa.Column("week_aura", sa.Integer(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        "ix_users_search_handle",
        "users",
        [
            sa.literal_column(
                "regexp_replace(normalize(lower(handle COLLATE \"und-x-icu\") COLLATE \"C\", NFKD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text)"
            ),
            "id",
        ],
        unique=False,
    )
    op.create_index(
        "ix_users_search_last_name",
        "users",
        [
            sa.literal_column(
                "regexp_replace(normalize(lower(regexp_replace(display_name, '^.* '::text, ''::text, 'g'::text) COLLATE \"und-x-icu\") COLLATE \"C\", NFKD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text)"
            ),
            "id",
        ],
        unique=False,
    )
    op.create_index(
        "ix_users_search_name",
        "users",
        [
            sa.literal_column(
                "regexp_replace(normalize(lower(display_name COLLATE \"und-x-icu\") COLLATE \"C\", NFKD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text)"
            ),
            "id",
        ],
        unique=False,
    )
    op.create_index(
        "ix_users_search_second_name",
        "users",
        [
            sa.literal_column(
                "regexp_replace(normalize(lower(regexp_replace(display_name, '^[^ ]* ?'::text, ''::text, 'g'::text) COLLATE \"und-x-icu\") COLLATE \"C\", NFKD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text)"
            ),
            "id",
        ],
        unique=False,
    )
    op.create_index(
        "uq_users_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("email IS NOT NULL"),
    )
    op.create_index("uq_users_handle", "users", [sa.literal_column("lower(handle)")], unique=True)
    op.create_table(
        "aura_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "vote_received",
                "comment_received",
                "like_received",
                "follow_received",
                "share_vote",
                name="aurakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_aura_events_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_aura_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_aura_events")),
    )
    op.create_index(
        op.f("ix_aura_events_actor_id_source_id"),
        "aura_events",
        ["actor_id", "source_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_aura_events_user_id"), "aura_events", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(
        op.f("ix_blocks_blocked_id_blocker_id"),
        "blocks",
        ["blocked_id", "blocker_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at_blocked_id"),
        "blocks",
        ["blocker_id", "created_at", "blocked_id"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("direct", "group", name="conversationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("direct_key", sa.String(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_conversations_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("direct_key", name=op.f("uq_conversations_direct_key")),
    )
    op.create_table(
        "dilemmas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("tags", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("duration_hours", sa.Integer(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("public", "unlisted", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "closed",
                "hidden",
                "deleted",
                name="dilemmastate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("outcome_option_id", sa.Uuid(), nullable=True),
        sa.Column("outcome_note", sa.String(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("closes_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("vote_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_dilemmas_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dilemmas")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_dilemmas_author_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_dilemmas_author_id_created_at_id"),
        "dilemmas",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_dilemmas_created_at"), "dilemmas", ["created_at"], unique=False)
    op.create_index(
        "ix_dilemmas_open_by_author",
        "dilemmas",
        ["author_id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_dilemmas_open_by_deadline",
        "dilemmas",
        ["closes_at"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_dilemmas_open_by_time",
        "dilemmas",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id")),
        sa.ForeignKeyConstraint(["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id")),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followee_id_created_at_follower_id"),
        "follows",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follows_follower_id_created_at_followee_id"),
        "follows",
        ["follower_id", "created_at", "followee_id"],
        unique=False,
    )
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_kind",
            sa.Enum(
                "dilemma",
                "comment",
                "user",
                "message",
                name="targetkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("is_underage", sa.Boolean(), nullable=False),
        sa.Column("reporter_count", sa.Integer(), nullable=False),
        sa.Column("opened_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_moderation_cases_author_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_cases")),
        sa.UniqueConstraint(
            "target_id", "target_kind", name=op.f("uq_moderation_cases_target_id_target_kind")
        ),
    )
    op.create_index(
        op.f("ix_moderation_cases_author_id"), "moderation_cases", ["author_id"], unique=False
    )
    op.create_index(
        "ix_moderation_cases_queue",
        "moderation_cases",
        [
            sa.literal_column("(NOT is_underage)"),
            sa.literal_column("(- reporter_count)"),
            "opened_at",
            "id",
        ],
        unique=False,
        postgresql_where=sa.text("reporter_count > 0"),
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
        ),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_index(
        op.f("ix_password_resets_expires_at"), "password_resets", ["expires_at"], unique=False
    )
    op.create_table(
        "pending_erasures",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
        ),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "presences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_seen_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_presences_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_presences")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("socket_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column("push_platform", sa.String(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_sessions_push_token")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dilemma_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("mentions", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("sort_key", sa.BigInteger(), nullable=False),
        sa.Column("has_earned_aura", sa.Boolean(), nullable=False),
        sa.Column("is_deleted_with_account", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "visible", "hidden", "deleted", name="commentstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["dilemma_id"], ["dilemmas.id"], name=op.f("fk_comments_dilemma_id")
        ),
        sa.ForeignKeyConstraint(["parent_id"], ["comments.id"], name=op.f("fk_comments_parent_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_comments_author_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_comments_author_id_dilemma_id"),
        "comments",
        ["author_id", "dilemma_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comments_dilemma_id_created_at"),
        "comments",
        ["dilemma_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comments_dilemma_id_sort_key_created_at_id"),
        "comments",
        ["dilemma_id", "sort_key", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.create_index(
        op.f("ix_comments_parent_id_created_at_id"),
        "comments",
        ["parent_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_table(
        "dilemma_tags",
        sa.Column("dilemma_id", sa.Uuid(), nullable=False),
        sa.Column("tag", sa.String(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dilemma_id"], ["dilemmas.id"], name=op.f("fk_dilemma_tags_dilemma_id")
        ),
        sa.PrimaryKeyConstraint("dilemma_id", "tag", name=op.f("pk_dilemma_tags")),
    )
    op.create_index(
        op.f("ix_dilemma_tags_tag_created_at_dilemma_id"),
        "dilemma_tags",
        ["tag", "created_at", "dilemma_id"],
        unique=False,
    )
    op.create_table(
        "fan_outs",
        sa.Column("dilemma_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "vote",
                "comment",
                "mention",
                "follow",
                "like",
                "message",
                "rank_up",
                "dilemma_closed",
                "outcome",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_user_id", sa.Uuid(), nullable=False),
        sa.Column("batch_count", sa.Integer(), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dilemma_id"], ["dilemmas.id"], name=op.f("fk_fan_outs_dilemma_id")
        ),
        sa.PrimaryKeyConstraint("dilemma_id", "kind", name=op.f("pk_fan_outs")),
    )
    op.create_index(
        "ix_fan_outs_pending",
        "fan_outs",
        ["batch_count"],
        unique=False,
        postgresql_where=sa.text("NOT is_complete"),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", "gif", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "usage",
            sa.Enum(
                "unattached",
                "dilemma",
                "message",
                "avatar",
                name="mediausage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("dilemma_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("url", sa.String(), nullable=False),
        sa.Column("thumbnail_url", sa.String(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Float(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["dilemma_id"], ["dilemmas.id"], name=op.f("fk_media_dilemma_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_dilemma_id"), "media", ["dilemma_id"], unique=False)
    op.create_index(
        "ix_media_unattached",
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("usage = 'unattached'"),
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "request", "active", "left", name="membershipstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("joined_sequence", sa.Integer(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("joined_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_activity_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_memberships_conversation_id")
        ),
        sa.ForeignKeyConstraint(["peer_id"], ["users.id"], name=op.f("fk_memberships_peer_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(
        op.f("ix_memberships_user_id_state_last_activity_at_conversation_id"),
        "memberships",
        ["user_id", "state", "last_activity_at", "conversation_id"],
        unique=False,
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("dismiss", "hide", "suspend", name="actionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("undone_by_id", sa.Uuid(), nullable=True),
        sa.Column("undone_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["case_id"], ["moderation_cases.id"], name=op.f("fk_moderation_actions_case_id")
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_moderation_actions_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["undone_by_id"], ["users.id"], name=op.f("fk_moderation_actions_undone_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_case_id"), "moderation_actions", ["case_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"),
        "moderation_actions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_table(
        "saves",
        sa.Column("dilemma_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["dilemma_id"], ["dilemmas.id"], name=op.f("fk_saves_dilemma_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saves_user_id")),
        sa.PrimaryKeyConstraint("dilemma_id", "user_id", name=op.f("pk_saves")),
    )
    op.create_index(
        op.f("ix_saves_user_id_created_at_dilemma_id"),
        "saves",
        ["user_id", "created_at", "dilemma_id"],
        unique=False,
    )
    op.create_table(
        "share_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dilemma_id", sa.Uuid(), nullable=False),
        sa.Column("sharer_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dilemma_id"], ["dilemmas.id"], name=op.f("fk_share_links_dilemma_id")
        ),
        sa.ForeignKeyConstraint(["sharer_id"], ["users.id"], name=op.f("fk_share_links_sharer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_links")),
        sa.UniqueConstraint(
            "sharer_id", "dilemma_id", name=op.f("uq_share_links_sharer_id_dilemma_id")
        ),
    )
    op.create_table(
        "comment_likes",
        sa.Column("comment_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_comment_likes_comment_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_comment_likes_user_id")),
        sa.PrimaryKeyConstraint("comment_id", "user_id", name=op.f("pk_comment_likes")),
    )
    op.create_index(op.f("ix_comment_likes_user_id"), "comment_likes", ["user_id"], unique=False)
    op.create_table(
        "comment_score_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("dilemma_id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=False),
        sa.Column("sort_key_delta", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_comment_score_changes_comment_id")
        ),
        sa.ForeignKeyConstraint(
            ["dilemma_id"], ["dilemmas.id"], name=op.f("fk_comment_score_changes_dilemma_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comment_score_changes")),
    )
    op.create_index(
        op.f("ix_comment_score_changes_comment_id"),
        "comment_score_changes",
        ["comment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comment_score_changes_dilemma_id_id"),
        "comment_score_changes",
        ["dilemma_id", "id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("quoted_id", sa.Uuid(), nullable=True),
        sa.Column("dilemma_id", sa.Uuid(), nullable=True),
        sa.Column("share_id", sa.Uuid(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_for_all", sa.Boolean(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(
            ["dilemma_id"], ["dilemmas.id"], name=op.f("fk_messages_dilemma_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_messages_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["quoted_id"], ["messages.id"], name=op.f("fk_messages_quoted_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["share_id"], ["share_links.id"], name=op.f("fk_messages_share_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
        sa.UniqueConstraint(
            "sender_id", "idempotency_key", name=op.f("uq_messages_sender_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_version"),
        "messages",
        ["conversation_id", "version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_media_id"),
        "messages",
        ["media_id"],
        unique=False,
        postgresql_where=sa.text("media_id IS NOT NULL"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "vote",
                "comment",
                "mention",
                "follow",
                "like",
                "message",
                "rank_up",
                "dilemma_closed",
                "outcome",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("dilemma_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("option_id", sa.Uuid(), nullable=True),
        sa.Column("rank", sa.String(), nullable=True),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_notifications_comment_id")
        ),
        sa.ForeignKeyConstraint(
            ["dilemma_id"], ["dilemmas.id"], name=op.f("fk_notifications_dilemma_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "kind", "ref_id", name=op.f("uq_notifications_user_id_kind_ref_id")
        ),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_updated_at_id"),
        "notifications",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "options",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dilemma_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("vote_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dilemma_id"], ["dilemmas.id"], name=op.f("fk_options_dilemma_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_options_media_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_options")),
        sa.UniqueConstraint("dilemma_id", "position", name=op.f("uq_options_dilemma_id_position")),
    )
    op.create_index(
        op.f("ix_options_media_id"),
        "options",
        ["media_id"],
        unique=False,
        postgresql_where=sa.text("media_id IS NOT NULL"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "nudity",
                "underage",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "dismissed", "actioned", name="reportstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("action_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("resolved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["action_id"], ["moderation_actions.id"], name=op.f("fk_reports_action_id")
        ),
        sa.ForeignKeyConstraint(
            ["case_id"], ["moderation_cases.id"], name=op.f("fk_reports_case_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_action_id"), "reports", ["action_id"], unique=False)
    op.create_index(
        op.f("ix_reports_case_id_state_created_at"),
        "reports",
        ["case_id", "state", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_resolved_at"), "reports", ["resolved_at"], unique=False)
    op.create_table(
        "reactions",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("emoji", sa.String(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_reactions_message_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reactions_user_id")),
        sa.PrimaryKeyConstraint("message_id", "user_id", name=op.f("pk_reactions")),
    )
    op.create_index(op.f("ix_reactions_user_id"), "reactions", ["user_id"], unique=False)
    op.create_table(
        "votes",
        sa.Column("dilemma_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("option_id", sa.Uuid(), nullable=False),
        sa.Column("via_share_id", sa.Uuid(), nullable=True),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("seconds_after_post", sa.Integer(), nullable=False),
        sa.Column("voter_age", sa.Integer(), nullable=False),
        sa.Column(
            "voter_gender",
            sa.Enum("woman", "man", "undisclosed", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["dilemma_id"], ["dilemmas.id"], name=op.f("fk_votes_dilemma_id")),
        sa.ForeignKeyConstraint(["option_id"], ["options.id"], name=op.f("fk_votes_option_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_votes_user_id")),
        sa.ForeignKeyConstraint(
            ["via_share_id"], ["share_links.id"], name=op.f("fk_votes_via_share_id")
        ),
        sa.PrimaryKeyConstraint("dilemma_id", "user_id", name=op.f("pk_votes")),
    )
    op.create_index(
        "ix_votes_insights",
        "votes",
        ["dilemma_id", "sequence_number"],
        unique=False,
        postgresql_include=["seconds_after_post", "voter_age", "voter_gender"],
    )
    op.create_index(
        op.f("ix_votes_user_id_created_at_dilemma_id"),
        "votes",
        ["user_id", "created_at", "dilemma_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_votes_user_id_created_at_dilemma_id"), table_name="votes")
    op.drop_index(
        "ix_votes_insights",
        table_name="votes",
        postgresql_include=["seconds_after_post", "voter_age", "voter_gender"],
    )
    op.drop_table("votes")
    op.drop_index(op.f("ix_reactions_user_id"), table_name="reactions")
    op.drop_table("reactions")
    op.drop_index(op.f("ix_reports_resolved_at"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_case_id_state_created_at"), table_name="reports")
    op.drop_index(op.f("ix_reports_action_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        op.f("ix_options_media_id"),
        table_name="options",
        postgresql_where=sa.text("media_id IS NOT NULL"),
    )
    op.drop_table("options")
    op.drop_index(op.f("ix_notifications_user_id_updated_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_table("notifications")
    op.drop_index(
        op.f("ix_messages_media_id"),
        table_name="messages",
        postgresql_where=sa.text("media_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_messages_conversation_id_version"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(
        op.f("ix_comment_score_changes_dilemma_id_id"), table_name="comment_score_changes"
    )
    op.drop_index(op.f("ix_comment_score_changes_comment_id"), table_name="comment_score_changes")
    op.drop_table("comment_score_changes")
    op.drop_index(op.f("ix_comment_likes_user_id"), table_name="comment_likes")
    op.drop_table("comment_likes")
    op.drop_table("share_links")
    op.drop_index(op.f("ix_saves_user_id_created_at_dilemma_id"), table_name="saves")
    op.drop_table("saves")
    op.drop_index(op.f("ix_moderation_actions_created_at_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_case_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(
        op.f("ix_memberships_user_id_state_last_activity_at_conversation_id"),
        table_name="memberships",
    )
    op.drop_table("memberships")
    op.drop_index(op.f("ix_media_uploader_id"), table_name="media")
    op.drop_index(
        "ix_media_unattached", table_name="media", postgresql_where=sa.text("usage = 'unattached'")
    )
    op.drop_index(op.f("ix_media_dilemma_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(
        "ix_fan_outs_pending", table_name="fan_outs", postgresql_where=sa.text("NOT is_complete")
    )
    op.drop_table("fan_outs")
    op.drop_index(op.f("ix_dilemma_tags_tag_created_at_dilemma_id"), table_name="dilemma_tags")
    op.drop_table("dilemma_tags")
    op.drop_index(
        op.f("ix_comments_parent_id_created_at_id"),
        table_name="comments",
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_comments_dilemma_id_sort_key_created_at_id"),
        table_name="comments",
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.drop_index(op.f("ix_comments_dilemma_id_created_at"), table_name="comments")
    op.drop_index(op.f("ix_comments_author_id_dilemma_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_expires_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("presences")
    op.drop_table("pending_erasures")
    op.drop_index(op.f("ix_password_resets_expires_at"), table_name="password_resets")
    op.drop_table("password_resets")
    op.drop_index(
        "ix_moderation_cases_queue",
        table_name="moderation_cases",
        postgresql_where=sa.text("reporter_count > 0"),
    )
    op.drop_index(op.f("ix_moderation_cases_author_id"), table_name="moderation_cases")
    op.drop_table("moderation_cases")
    op.drop_index(op.f("ix_follows_follower_id_created_at_followee_id"), table_name="follows")
    op.drop_index(op.f("ix_follows_followee_id_created_at_follower_id"), table_name="follows")
    op.drop_table("follows")
    op.drop_index(
        "ix_dilemmas_open_by_time",
        table_name="dilemmas",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(
        "ix_dilemmas_open_by_deadline",
        table_name="dilemmas",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(
        "ix_dilemmas_open_by_author",
        table_name="dilemmas",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(op.f("ix_dilemmas_created_at"), table_name="dilemmas")
    op.drop_index(op.f("ix_dilemmas_author_id_created_at_id"), table_name="dilemmas")
    op.drop_table("dilemmas")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_blocks_blocker_id_created_at_blocked_id"), table_name="blocks")
    op.drop_index(op.f("ix_blocks_blocked_id_blocker_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_aura_events_user_id"), table_name="aura_events")
    op.drop_index(
        op.f("ix_aura_events_actor_id_source_id"),
        table_name="aura_events",
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.drop_table("aura_events")
    op.drop_index("uq_users_handle", table_name="users")
    op.drop_index(
        "uq_users_email", table_name="users", postgresql_where=sa.text("email IS NOT NULL")
    )
    op.drop_index("ix_users_search_second_name", table_name="users")
    op.drop_index("ix_users_search_name", table_name="users")
    op.drop_index("ix_users_search_last_name", table_name="users")
    op.drop_index("ix_users_search_handle", table_name="users")
    op.drop_table("users")
