from sqlalchemy import ColumnElement, ForeignKey, Index, SQLColumnExpression, func, select, text
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base, PrimaryKey, build_text_constraint, order_by_name

MAX_GROUP_NAME_LENGTH = 100


class GroupRow(Base):
    __tablename__ = "groups"
    __table_args__ = (
        Index("uq_groups_name", text("lower(name)"), unique=True),
        build_text_constraint("name", MAX_GROUP_NAME_LENGTH),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]


class GroupMemberRow(Base):
    __tablename__ = "group_members"

    group_id: Mapped[int] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


def select_group_names(user_id: SQLColumnExpression[int]) -> ColumnElement[list[str]]:
    """Return an array column with the names of the user's groups, in alphabetical order."""
    names = (
        select(GroupRow.name)
        .join(GroupMemberRow)
        .where(GroupMemberRow.user_id == user_id)
        .order_by(order_by_name(GroupRow.name))
        .correlate_except(GroupRow, GroupMemberRow)
    )
    return func.array(names.scalar_subquery())
