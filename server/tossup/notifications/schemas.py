from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from tossup.core.schemas import AS_LINE, Schema
from tossup.core.socket import ServerEvent
from tossup.models.notifications import NotificationKind
from tossup.users.ranks import Rank
from tossup.users.summaries import UserSummary


class NotificationPublic(Schema):
    id: UUID
    kind: NotificationKind
    ref_id: UUID = Field(description="For `message`, the conversation")
    actor: UserSummary | None = Field(description="The actor of the latest event; never a voter")
    count: int = Field(
        description="For `vote`, the dilemma's votes; otherwise the events that this row groups"
    )
    dilemma_id: UUID | None
    dilemma_text: str | None
    is_own_dilemma: bool
    comment_id: UUID | None
    comment_text: str | None
    is_reply: bool = Field(description="The comment replies to another comment")
    option_label: str | None = Field(
        description="For `dilemma_closed`, the sole leader, if any; for `outcome`, the choice"
    )
    rank: Rank | None
    read: bool
    updated_at: datetime


class UnreadNotificationCount(Schema):
    count: int = Field(description="At most 100")


def _check_utc_range(time: datetime) -> datetime:
    try:
        return time.astimezone(UTC)
    except OverflowError:
        raise ValueError("must be within the years 1 to 9999 in UTC") from None


class NotificationReadRequest(Schema):
    until: Annotated[AwareDatetime, AfterValidator(_check_utc_range)] = Field(
        description="`updatedAt` of the newest notification on screen"
    )


class PushTokenRegistration(Schema):
    token: Annotated[str, Field(min_length=1, max_length=512), AS_LINE]
    platform: Literal["ios", "android"]


NOTIFICATION_NEW = ServerEvent("notification:new", NotificationPublic)
