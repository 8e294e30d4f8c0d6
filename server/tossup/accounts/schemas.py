from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tossup.auth.schemas import CurrentPassword, EmailAddress, NewPassword
from tossup.core.schemas import AS_LINE, AS_TEXT, Schema
from tossup.models.notifications import NotificationKind
from tossup.models.users import Gender, Locale, Role, UserStatus
from tossup.users.handles import Handle
from tossup.users.summaries import UserSummary

RESET_CODE_LENGTH = 6

DisplayName = Annotated[str, Field(min_length=1, max_length=50), AS_LINE]
Bio = Annotated[str, Field(max_length=160), AS_TEXT]


class OnboardingRequest(Schema):
    email: EmailAddress
    password: NewPassword
    handle: Handle
    display_name: DisplayName
    birth_date: date
    gender: Gender
    locale: Locale = Locale.EN


class HandleAvailability(Schema):
    handle: str
    is_available: bool


class Account(UserSummary):
    email: str
    bio: str
    birth_date: date
    gender: Gender
    locale: Locale
    aura: int
    role: Role
    show_online: bool
    muted_notification_kinds: list[NotificationKind]
    support_email: str


class AccountUpdate(Schema):
    """A field that is absent or null keeps its value, except that a null `avatarMediaId`
    removes the avatar.
    """

    avatar_media_id: UUID | None = None
    display_name: DisplayName | None = None
    bio: Bio | None = None
    gender: Gender | None = None
    locale: Locale | None = None
    show_online: bool | None = None
    muted_notification_kinds: list[NotificationKind] | None = Field(
        default=None, max_length=len(NotificationKind)
    )


class AccountStatus(Schema):
    handle: str
    status: UserStatus
    suspension_reason: str | None
    support_email: str


class SupportContact(Schema):
    email: str


class PasswordResetRequest(Schema):
    email: EmailAddress


class PasswordResetConfirmation(Schema):
    email: EmailAddress
    code: Annotated[
        str,
        Field(min_length=RESET_CODE_LENGTH, max_length=RESET_CODE_LENGTH, pattern=r"^[0-9]+$"),
        AS_LINE,
    ]
    new_password: NewPassword


class PasswordChangeRequest(Schema):
    current_password: CurrentPassword
    new_password: NewPassword


class OtherSessions(Schema):
    count: int
