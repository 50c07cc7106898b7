"""The operator's tables of people, and one person's profile."""

from datetime import datetime
from typing import Literal, NamedTuple

from sqlalchemy import ColumnElement, Select, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.schema_types import Id
from slotline.core.table_paging import TablePage, TableQuery, load_table_page
from slotline.domains.accounts.queries import SELECT_USERS, get_user
from slotline.domains.accounts.schemas import User
from slotline.domains.invitations.service import IS_NEW_USER, filter_invited
from slotline.models.accounts import SessionRow, UserRow
from slotline.models.base import order_by_name
from slotline.models.groups import GroupMemberRow, select_group_names
from slotline.models.password_links import LinkPurpose, PasswordLinkRow
from slotline.models.resources import ResourceAdminRow, ResourceRow

# "invited" and "new" have yet to choose a password, with and without an open invitation.
PersonStatus = Literal["active", "invited", "new", "deactivated"]
RoleFilter = Literal["member", "admin", "operator"]


class PeopleQuery(TableQuery):
    status: PersonStatus | None = None
    role: RoleFilter | None = None
    group_id: Id | None = None


class LinkState(NamedTuple):
    purpose: LinkPurpose
    expires_at: datetime
    is_mail_pending: bool
    last_error: str | None


class Profile(NamedTuple):
    user: User
    status: PersonStatus
    has_one_time_password: bool
    is_deactivated_by_directory: bool
    has_calendar_feed: bool
    session_count: int
    # The (id, name) of each resource that the user is assigned to.
    resources: list[tuple[int, str]]
    latest_link: LinkState | None


def filter_members(group_id: int) -> ColumnElement[bool]:
    return (
        exists()
        .where(GroupMemberRow.group_id == group_id, GroupMemberRow.user_id == UserRow.id)
        .correlate(UserRow)
    )


async def load_people_page(
    connection: AsyncConnection, query: PeopleQuery, now: datetime, *conditions: ColumnElement[bool]
) -> TablePage:
    """Each row has the fields of User, `status` and `group_names`."""
    status = _build_status_column(now)
    statement = SELECT_USERS.add_columns(
        status.label("status"), select_group_names(UserRow.id).label("group_names")
    ).where(*conditions)
    if query.status is not None:
        statement = statement.where(status == query.status)
    if query.role is not None:
        has_role = UserRow.is_operator if query.role == "operator" else UserRow.role == query.role
        statement = statement.where(has_role)
    if query.group_id is not None:
        statement = statement.where(filter_members(query.group_id))
    return await load_table_page(
        connection,
        statement,
        query,
        sort_columns={
            "name": order_by_name(UserRow.display_name),
            "role": UserRow.role,
            "status": status,
        },
        search_columns=[UserRow.display_name, UserRow.username, UserRow.email],
        tiebreaker=UserRow.id,
    )


async def count_people(connection: AsyncConnection, now: datetime) -> dict[PersonStatus, int]:
    statuses = select(_build_status_column(now).label("status")).subquery()
    result = await connection.execute(select(statuses.c.status, func.count()).group_by("status"))
    return dict(result.all())


async def load_profile(connection: AsyncConnection, user_id: int, now: datetime) -> Profile:
    user = await get_user(connection, user_id)
    session_count = select(func.count()).where(
        SessionRow.user_id == user_id, SessionRow.expires_at > now
    )
    state = await connection.execute(
        select(
            _build_status_column(now),
            UserRow.must_change_password,
            UserRow.is_deactivated_by_directory,
            UserRow.calendar_feed_hash.is_not(None),
            session_count.scalar_subquery(),
        ).where(UserRow.id == user_id)
    )
    resources = await connection.execute(
        select(ResourceRow.id, ResourceRow.name)
        .join(ResourceAdminRow)
        .where(ResourceAdminRow.user_id == user_id, ResourceRow.active)
        .order_by(order_by_name(ResourceRow.name))
    )
    link = (await connection.execute(_select_latest_link(user_id, now))).first()
    return Profile(user, *state.one(), list(resources), LinkState(*link) if link else None)


def _select_latest_link(
    user_id: int, now: datetime
) -> Select[LinkPurpose, datetime, bool, str | None]:
    return (
        select(
            PasswordLinkRow.purpose,
            PasswordLinkRow.expires_at,
            PasswordLinkRow.mail_due_at.is_not(None),
            PasswordLinkRow.last_error,
        )
        .where(PasswordLinkRow.user_id == user_id, PasswordLinkRow.expires_at > now)
        .order_by(PasswordLinkRow.id.desc())
        .limit(1)
    )


def _build_status_column(now: datetime) -> ColumnElement[PersonStatus]:
    return case(
        (~UserRow.active, "deactivated"),
        (~IS_NEW_USER, "active"),
        (filter_invited(now), "invited"),
        else_="new",
    )
