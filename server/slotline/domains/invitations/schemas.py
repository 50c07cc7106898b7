from slotline.core.schema_types import ApiModel
from slotline.domains.accounts.schemas import NewPassword, UsernameOrEmail


class SignInOptions(ApiModel):
    password_reset_enabled: bool
    directory_enabled: bool
    help_contact: str | None


class PasswordResetRequest(ApiModel):
    username: UsernameOrEmail


class PasswordChoice(ApiModel):
    password: NewPassword
