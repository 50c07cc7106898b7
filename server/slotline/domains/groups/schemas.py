from typing import Annotated, NamedTuple

from slotline.core.operator_fields import SINGLE_LINE
from slotline.core.schema_types import ApiModel, constrain_text
from slotline.domains.accounts.fields import IDENTIFIER
from slotline.models.groups import MAX_GROUP_NAME_LENGTH
from slotline.models.resource_groups import GroupKind

GroupName = Annotated[
    str, constrain_text(min_length=1, max_length=MAX_GROUP_NAME_LENGTH), SINGLE_LINE, IDENTIFIER
]


class GroupFields(ApiModel):
    name: GroupName


class Group(ApiModel):
    id: int
    name: str
    member_count: int


class GroupRule(NamedTuple):
    """A resource that names a group in its rules."""

    resource_id: int
    resource_name: str
    kind: GroupKind
