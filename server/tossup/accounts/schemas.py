from datetime import date
from typing import Annotated

from pydantic import Field

from tossup.auth.schemas import EmailAddress, NewPassword
from tossup.core.schemas import AS_LINE, AS_TEXT, Schema
from tossup.models.notifications import NotificationKind
from tossup.models.users import Gender, Locale, Role
from tossup.users.handles import Handle
from tossup.users.summaries import UserSummary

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
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    bio: Bio | None = None
    gender: Gender | None = None
    locale: Locale | None = None
    show_online: bool | None = None
    muted_notification_kinds: list[NotificationKind] | None = Field(
        default=None, max_length=len(NotificationKind)
    )
