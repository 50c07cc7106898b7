"""Reading a resource's photo, and its administrator's changes to it."""

from pathlib import Path
from typing import BinaryIO

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.context import AppContext, RequestContext, SessionUser, WriteContext
from slotline.domains.photos import storage
from slotline.domains.photos.changes import apply_photo_change, prepare_photo_change
from slotline.domains.photos.schemas import PhotoSize
from slotline.domains.resources.schemas import Resource
from slotline.domains.resources.service import get_resource
from slotline.domains.schedules.access import require_administrator
from slotline.models.resources import ResourceRow

MAX_FILE_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096
MAX_UPLOAD_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


async def get_photo(
    connection: AsyncConnection,
    media_directory: Path,
    resource_id: int,
    size: PhotoSize,
    *,
    include_inactive: bool = False,
) -> bytes:
    statement = select(ResourceRow.photo_id).where(ResourceRow.id == resource_id)
    photo_id = await connection.scalar(
        statement if include_inactive else statement.where(ResourceRow.active)
    )
    if photo_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    try:
        return await storage.read_photo(media_directory, photo_id, size)
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND) from error


async def replace_photo(
    app: AppContext, user: SessionUser, resource_id: int, upload: BinaryIO | None
) -> Resource:
    """Make `upload` the resource's photo. None removes the photo."""
    async with app.database.connect() as connection:
        await require_administrator(
            RequestContext(connection, user, app.clock(), app.settings), resource_id
        )
    async with (
        prepare_photo_change(app.settings.media_directory, upload) as change,
        app.database.begin() as transaction,
    ):
        await apply_photo_change(transaction, resource_id, change)
        return await get_resource(
            WriteContext(transaction, user, app.clock(), app.settings), resource_id
        )
