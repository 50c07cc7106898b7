"""Finds the user for whom an administrator wants to book."""

from typing import Annotated

from pydantic import Field
from sqlalchemy import exists, select

from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.pagination import MAX_PAGE_SIZE, Page
from slotline.core.schema_types import ApiModel, constrain_text
from slotline.core.text_search import filter_by_search
from slotline.domains.context import RequestContext
from slotline.domains.schedules.access import build_caller_parameters, filter_administered
from slotline.models.accounts import MAX_DISPLAY_NAME_LENGTH, UserRow
from slotline.models.base import order_by_name
from slotline.models.resources import ResourceRow

_SELECT_ADMINISTERS_ANY = select(
    exists().where(filter_administered(ResourceRow.id), ResourceRow.active)
)
_SELECT_ACTIVE_USERS = (
    select(UserRow.id, UserRow.display_name, UserRow.username)
    .where(UserRow.active)
    .order_by(order_by_name(UserRow.display_name), UserRow.id)
)


class UserSummary(ApiModel):
    id: int
    display_name: str
    username: str


class UserSummaryPage(Page[UserSummary]):
    pass


class UserQuery(ApiModel):
    search: Annotated[str, constrain_text(max_length=MAX_DISPLAY_NAME_LENGTH)] = ""
    limit: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE)


async def search_users(context: RequestContext, query: UserQuery) -> list[UserSummary]:
    """Return the first active users whose name or username matches, in alphabetical order."""
    caller = build_caller_parameters(context.user)
    if not await context.connection.scalar(_SELECT_ADMINISTERS_ANY, caller):
        raise ApiError(ErrorCode.FORBIDDEN)
    matches = filter_by_search(query.search, [UserRow.display_name, UserRow.username])
    result = await context.connection.execute(
        _SELECT_ACTIVE_USERS.where(matches).limit(query.limit)
    )
    return [UserSummary.model_validate(row) for row in fetch_dicts(result)]
