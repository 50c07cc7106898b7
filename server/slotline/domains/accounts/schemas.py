from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, Field, StrictBool

from slotline.core.schema_types import ApiModel, constrain_text
from slotline.domains.accounts.fields import DisplayName, EmailAddress, RoleName, Username
from slotline.domains.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from slotline.models.accounts import MAX_EMAIL_LENGTH, Language, Role

UsernameOrEmail = Annotated[
    str,
    constrain_text(min_length=1, max_length=MAX_EMAIL_LENGTH),
    Field(description="A username, or an email address that belongs to one account"),
]
# Passwords are never trimmed.
EnteredPassword = Annotated[str, Field(min_length=1, max_length=1024, repr=False)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, repr=False)
]


class LoginRequest(ApiModel):
    username: UsernameOrEmail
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
    groups: list[str]
    email: str | None
    language: Language
    email_notifications: bool
    must_change_password: bool
    password_changed_at: datetime | None
    calendar_feed_active: bool
    calendar_feed_created_at: datetime | None
    calendar_feed_revoked_at: datetime | None
    is_directory_user: bool


class PreferencesUpdate(ApiModel):
    language: Language | None = None
    email_notifications: StrictBool | None = None


class PasswordChange(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword


class UserFields(ApiModel):
    """A new account."""

    username: Username
    display_name: DisplayName
    role: RoleName = "member"
    email: EmailAddress | None = None
    active: bool = True
    is_operator: bool = False
    language: Language = "en"


class UserChanges(ApiModel):
    """Only the fields that are set change. `active` is not one: deactivation does more."""

    model_config = ConfigDict(extra="forbid")

    username: Username = ""
    display_name: DisplayName = ""
    role: RoleName = "member"
    email: EmailAddress | None = None
    is_operator: bool = False
    language: Language = "en"


class User(ApiModel):
    """An account as the operator sees it."""

    id: int
    username: str
    display_name: str
    role: Role
    email: str | None
    active: bool
    is_operator: bool
    language: Language
    is_directory_user: bool
