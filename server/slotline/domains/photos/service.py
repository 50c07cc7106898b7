import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from sqlalchemy import bindparam, select, update

from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.photos import storage
from slotline.domains.photos.images import (
    MAX_MEGAPIXELS,
    ImageTooLargeError,
    InvalidImageError,
    PhotoSize,
    render_photo_sizes,
)
from slotline.domains.resources.schemas import Resource
from slotline.domains.resources.service import get_resource
from slotline.domains.schedules.access import require_administrator
from slotline.models.resources import ResourceRow

# One image at a time bounds the memory that decoding takes in a worker process.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo")

_HAS_RESOURCE_ID = ResourceRow.id == bindparam("resource_id")
_SELECT_PHOTO_ID = select(ResourceRow.photo_id).where(_HAS_RESOURCE_ID, ResourceRow.active)

_PREVIOUS_ROW = (
    select(ResourceRow.id, ResourceRow.photo_id)
    .where(_HAS_RESOURCE_ID)
    .with_for_update(key_share=True)
    .subquery()
)
_SWAP_PHOTO_ID = (
    update(ResourceRow)
    .where(ResourceRow.id == _PREVIOUS_ROW.c.id)
    .values(photo_id=bindparam("new_photo_id"))
    .returning(_PREVIOUS_ROW.c.photo_id)
)


async def get_photo(context: RequestContext, resource_id: int, size: PhotoSize) -> bytes:
    photo_id = await context.connection.scalar(_SELECT_PHOTO_ID, {"resource_id": resource_id})
    if photo_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    try:
        return await storage.read_photo(context.settings.media_directory, photo_id, size)
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND) from error


async def set_photo(context: WriteContext, resource_id: int, upload: BinaryIO) -> Resource:
    await require_administrator(context, resource_id)
    images = await _render_upload(upload)
    photo_id = await storage.write_photo(context.settings.media_directory, images)
    await _replace_photo(context, resource_id, photo_id)
    return await get_resource(context, resource_id)


async def remove_photo(context: WriteContext, resource_id: int) -> None:
    await require_administrator(context, resource_id)
    await _replace_photo(context, resource_id, None)


async def _render_upload(upload: BinaryIO) -> dict[PhotoSize, bytes]:
    try:
        return await asyncio.wrap_future(_executor.submit(render_photo_sizes, upload))
    except InvalidImageError as error:
        raise InvalidFieldError(
            "file", FieldErrorCode.INVALID_IMAGE, "The file is not a JPEG, PNG or WebP image"
        ) from error
    except ImageTooLargeError as error:
        raise InvalidFieldError(
            "file",
            FieldErrorCode.IMAGE_TOO_LARGE,
            f"The image has more than {MAX_MEGAPIXELS} megapixels",
            {"maxMegapixels": MAX_MEGAPIXELS},
        ) from error


async def _replace_photo(context: WriteContext, resource_id: int, photo_id: str | None) -> None:
    previous_photo_id = await context.connection.scalar(
        _SWAP_PHOTO_ID, {"resource_id": resource_id, "new_photo_id": photo_id}
    )
    # The previous files are deleted only after the commit.
    await context.connection.commit()
    if previous_photo_id:
        await storage.delete_photo(context.settings.media_directory, previous_photo_id)
