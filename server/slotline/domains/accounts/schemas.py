from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictBool

from slotline.core.schema_types import ApiModel, constrain_text
from slotline.domains.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from slotline.models.accounts import MAX_USERNAME_LENGTH, Language, Role

# Passwords are never trimmed.
EnteredPassword = Annotated[str, Field(min_length=1, max_length=1024, repr=False)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, repr=False)
]


class LoginRequest(ApiModel):
    username: Annotated[str, constrain_text(min_length=1, max_length=MAX_USERNAME_LENGTH)]
    password: EnteredPassword


class Session(ApiModel):
    token: str
    user_id: int
    expires_at: datetime


class Me(ApiModel):
    id: int
    username: str
    display_name: str
    role: Role
    active: bool
    assigned_resource_ids: list[int]
    email: str | None
    language: Language
    email_notifications: bool
    must_change_password: bool
    calendar_feed_active: bool


class PreferencesUpdate(ApiModel):
    language: Language | None = None
    email_notifications: StrictBool | None = None


class PasswordChange(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword
