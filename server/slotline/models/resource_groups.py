from typing import Literal, get_args

from sqlalchemy import (
    ColumnElement,
    ForeignKey,
    Label,
    SQLColumnExpression,
    Text,
    exists,
    func,
    select,
)
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base, build_choice_constraint, order_by_name
from slotline.models.groups import GroupMemberRow, GroupRow
from slotline.models.resources import ResourceRow

GroupKind = Literal["allowed", "automatic"]


class ResourceGroupRow(Base):
    """A group that may reserve a resource, or whose requests for it are approved automatically."""

    __tablename__ = "resource_groups"
    __table_args__ = (build_choice_constraint("kind", get_args(GroupKind)),)

    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"), primary_key=True)
    kind: Mapped[GroupKind] = mapped_column(Text, primary_key=True)
    # No cascade: deleting a resource's last allowed group would open the resource to everyone.
    group_id: Mapped[int] = mapped_column(ForeignKey("groups.id"), primary_key=True, index=True)


def _filter_kind(kind: GroupKind) -> ColumnElement[bool]:
    return (ResourceGroupRow.resource_id == ResourceRow.id) & (ResourceGroupRow.kind == kind)


def _filter_group_member(kind: GroupKind, user_id: SQLColumnExpression[int]) -> ColumnElement[bool]:
    """Match the resources that have a group of `kind` with the member `user_id`."""
    return (
        exists()
        .where(
            _filter_kind(kind),
            GroupMemberRow.group_id == ResourceGroupRow.group_id,
            GroupMemberRow.user_id == user_id,
        )
        .correlate_except(ResourceGroupRow, GroupMemberRow)
    )


def filter_allowed(user_id: SQLColumnExpression[int]) -> ColumnElement[bool]:
    """Match the resources that `user_id` may reserve. One without allowed groups is open to all."""
    is_restricted = exists().where(_filter_kind("allowed")).correlate_except(ResourceGroupRow)
    return ~is_restricted | _filter_group_member("allowed", user_id)


def filter_automatic(user_id: SQLColumnExpression[int]) -> ColumnElement[bool]:
    """Match the resources that approve the requests of `user_id` automatically."""
    return (ResourceRow.approval == "automatic") | _filter_group_member("automatic", user_id)


def _select_group_names(kind: GroupKind) -> Label[list[str]]:
    names = (
        select(GroupRow.name)
        .join(ResourceGroupRow)
        .where(_filter_kind(kind))
        .order_by(order_by_name(GroupRow.name))
    )
    return func.array(names.scalar_subquery()).label(f"{kind}_groups")


ALLOWED_GROUPS = _select_group_names("allowed")
AUTOMATIC_GROUPS = _select_group_names("automatic")
