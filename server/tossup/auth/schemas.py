from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from tossup.core.schemas import AS_LINE, Schema

EmailAddress = Annotated[EmailStr, Field(max_length=254), AS_LINE, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]
CurrentPassword = Annotated[str, Field(min_length=1, max_length=128)]


class SignInRequest(Schema):
    email: EmailAddress
    password: CurrentPassword


class SessionToken(Schema):
    token: str
    account_id: UUID
