"""What the operator enters for a resource, in a command, a form or a spreadsheet."""

from typing import Annotated

from pydantic import BeforeValidator, Field

from slotline.core.operator_fields import SINGLE_LINE
from slotline.core.schema_types import EMPTY_AS_NONE, ApiModel, constrain_text
from slotline.models.groups import MAX_GROUP_NAME_LENGTH
from slotline.models.resources import (
    MAX_ADVANCE_DAYS,
    MAX_BOOKING_MINUTES,
    MAX_BUFFER_MINUTES,
    MAX_CAPACITY,
    MAX_CHECK_IN_MINUTES,
    MAX_DESCRIPTION_LENGTH,
    MAX_LOCATION_LENGTH,
    MAX_NAME_LENGTH,
    MAX_TYPE_LENGTH,
    MAX_WEEKLY_QUOTA_MINUTES,
    Approval,
    ResourceIcon,
)

_OFF_AS_NONE = BeforeValidator(lambda value: None if value in ("", 0, "0") else value)
_EMPTY_AS_ZERO = BeforeValidator(lambda value: value or 0)

_Name = Annotated[str, constrain_text(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
_Type = Annotated[str, constrain_text(min_length=1, max_length=MAX_TYPE_LENGTH), SINGLE_LINE]
_Description = Annotated[str, constrain_text(max_length=MAX_DESCRIPTION_LENGTH), EMPTY_AS_NONE]
_Location = Annotated[
    str, constrain_text(max_length=MAX_LOCATION_LENGTH), SINGLE_LINE, EMPTY_AS_NONE
]
_GroupName = Annotated[str, constrain_text(min_length=1, max_length=MAX_GROUP_NAME_LENGTH)]
_BookingMinutes = Annotated[int, Field(ge=1, le=MAX_BOOKING_MINUTES)]
_OptionalNumber = Annotated[int | None, _OFF_AS_NONE]


class _OptionalDetails(ApiModel):
    """An empty value, or a capacity of 0, is stored as NULL."""

    description: _Description | None = None
    location: _Location | None = None
    capacity: _OptionalNumber = Field(default=None, ge=0, le=MAX_CAPACITY)
    icon: Annotated[ResourceIcon | None, _OFF_AS_NONE] = None


class ResourceFields(_OptionalDetails):
    name: _Name
    type: _Type
    max_booking_minutes: _BookingMinutes


class ResourceChanges(_OptionalDetails):
    """Only the fields that are set change, so the defaults are never stored."""

    name: _Name = ""
    type: _Type = ""
    max_booking_minutes: _BookingMinutes = 1


class RuleChanges(ApiModel):
    """Only the fields that are set change. 0, an empty value or an empty list turns a rule off."""

    buffer_minutes: Annotated[int, _EMPTY_AS_ZERO] = Field(default=0, ge=0, le=MAX_BUFFER_MINUTES)
    max_advance_days: _OptionalNumber = Field(default=None, ge=0, le=MAX_ADVANCE_DAYS)
    weekly_quota_minutes: _OptionalNumber = Field(default=None, ge=0, le=MAX_WEEKLY_QUOTA_MINUTES)
    check_in_minutes: _OptionalNumber = Field(default=None, ge=0, le=MAX_CHECK_IN_MINUTES)
    approval: Approval = "manual"
    allow_release: bool = False
    allowed_groups: list[_GroupName] = Field(default_factory=list)
    automatic_groups: list[_GroupName] = Field(default_factory=list)
