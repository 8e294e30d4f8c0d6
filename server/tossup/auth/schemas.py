from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from tossup.core.schemas import AS_LINE, Schema

EmailAddress = Annotated[EmailStr, Field(max_length=254), AS_LINE, AfterValidator(str.lower)]
_Password = Annotated[str, Field(max_length=128, json_schema_extra={"format": "password"})]
NewPassword = Annotated[_Password, Field(min_length=8)]
CurrentPassword = Annotated[_Password, Field(min_length=1)]


class SignInRequest(Schema):
    email: EmailAddress
    password: CurrentPassword


class SessionToken(Schema):
    token: str
    account_id: UUID
