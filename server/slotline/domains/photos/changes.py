"""Replaces a resource's photo, so that its files and its row agree whatever fails."""

import asyncio
import logging
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from sqlalchemy import select, update

from slotline.core.database import Transaction
from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.photos import storage
from slotline.domains.photos.errors import ImageTooLargeError, InvalidImageError
from slotline.domains.resource_events import publish_resource_changes
from slotline.models.resources import ResourceRow

logger = logging.getLogger(__name__)

# One image at a time bounds the memory that decoding takes in a worker process.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo")


@dataclass
class PhotoChange:
    new_photo_id: str | None
    previous_photo_id: str | None = None
    is_applied: bool = False


@asynccontextmanager
async def prepare_photo_change(
    media_directory: Path, upload: BinaryIO | None
) -> AsyncIterator[PhotoChange]:
    """Store `upload`, or nothing for a removal, and delete the unused files after the block.

    Begin the transaction inside the block, so that no connection is held during decoding.
    """
    change = PhotoChange(None if upload is None else await _store_upload(media_directory, upload))
    try:
        yield change
    finally:
        # An applied change keeps its files, because a commit without an answer may have succeeded.
        if change.new_photo_id and not change.is_applied:
            await storage.delete_photo(media_directory, change.new_photo_id)
    if change.previous_photo_id:
        await storage.delete_photo(media_directory, change.previous_photo_id)


async def apply_photo_change(
    connection: Transaction, resource_id: int, change: PhotoChange
) -> None:
    is_target = ResourceRow.id == resource_id
    result = await connection.execute(
        select(ResourceRow.photo_id).where(is_target).with_for_update(key_share=True)
    )
    resource = result.first()
    if resource is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    await connection.execute(
        update(ResourceRow).where(is_target).values(photo_id=change.new_photo_id)
    )
    await publish_resource_changes(connection, [resource_id])
    change.previous_photo_id = resource.photo_id
    change.is_applied = True


async def _store_upload(media_directory: Path, upload: BinaryIO) -> str:
    # Imported here, because Pillow would add to the memory of every idle worker.
    from slotline.domains.photos.images import render_photo_sizes

    try:
        images = await asyncio.wrap_future(_executor.submit(render_photo_sizes, upload))
        return await storage.write_photo(media_directory, images)
    except InvalidImageError as error:
        raise InvalidFieldError(
            "file", FieldErrorCode.INVALID_IMAGE, "The file is not a JPEG, PNG or WebP photo"
        ) from error
    except ImageTooLargeError as error:
        params = {"maxMegapixels": error.max_megapixels}
        raise InvalidFieldError(
            "file", FieldErrorCode.IMAGE_TOO_LARGE, str(error), params
        ) from error
    except OSError as error:
        logger.error("Cannot write a photo to %s: %s", media_directory, error)
        raise ApiError(ErrorCode.UNAVAILABLE, "The server cannot store photos") from error
