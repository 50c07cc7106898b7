from typing import Literal

from pydantic import Field

from slotline.core.schema_types import ApiModel, Id
from slotline.domains.spreadsheets.times import DateOrder
from slotline.models.accounts import Language

ImportKind = Literal["users", "resources", "reservations"]


class ImportOptions(ApiModel):
    encoding: str = "utf-8"
    # The column that each title in the file fills, or "" to ignore it.
    column_choices: dict[str, str] = Field(default_factory=dict)

    # Only for users: the language of new accounts, and so of their invitations.
    default_language: Language = "en"

    # Only for reservations: the resource of every row, and the owner of those with no known one.
    resource_id: Id | None = None
    default_owner_id: Id | None = None
    date_order: DateOrder | None = None
