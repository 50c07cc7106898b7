"""The resources that a user has marked as favourites."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from slotline.domains.context import WriteContext
from slotline.domains.schedules.access import get_active_resource_name
from slotline.models.resources import FavoriteRow


async def add_favorite(context: WriteContext, resource_id: int) -> None:
    await get_active_resource_name(context.connection, resource_id)
    statement = insert(FavoriteRow).values(user_id=context.user.id, resource_id=resource_id)
    await context.connection.execute(statement.on_conflict_do_nothing())


async def remove_favorite(context: WriteContext, resource_id: int) -> None:
    statement = delete(FavoriteRow).filter_by(user_id=context.user.id, resource_id=resource_id)
    await context.connection.execute(statement)
