"""Photo files in the media directory. A photo's files never change: an upload gets a new id."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from slotline.domains.photos.images import PhotoSize


async def write_photo(media_directory: Path, images: dict[PhotoSize, bytes]) -> str:
    """Store one file for each size and return the new photo id."""
    photo_id = uuid4().hex
    await aiofiles.os.makedirs(media_directory, mode=0o700, exist_ok=True)
    for size, content in images.items():
        async with aiofiles.open(build_photo_path(media_directory, photo_id, size), "xb") as file:
            await file.write(content)
            # The database will name this file durably, and the previous photo is then deleted.
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
    return photo_id


async def read_photo(media_directory: Path, photo_id: str, size: PhotoSize) -> bytes:
    async with aiofiles.open(build_photo_path(media_directory, photo_id, size), "rb") as file:
        return await file.read()


async def delete_photo(media_directory: Path, photo_id: str) -> None:
    for size in PhotoSize:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(build_photo_path(media_directory, photo_id, size))


def build_photo_path(media_directory: Path, photo_id: str, size: PhotoSize) -> Path:
    return media_directory / f"{photo_id}-{size}.jpg"
