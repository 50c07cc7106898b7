"""Photo files in the media directory. A photo's files never change: an upload gets a new id."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
import aiofiles.tempfile

from slotline.domains.photos.schemas import PhotoSize

PROBE_BYTES = 1024 * 1024


async def write_photo(media_directory: Path, images: dict[PhotoSize, bytes]) -> str:
    """Store one file for each size and return the new photo id."""
    photo_id = uuid4().hex
    await aiofiles.os.makedirs(media_directory, mode=0o700, exist_ok=True)
    try:
        for size, content in images.items():
            await _write_file(build_photo_path(media_directory, photo_id, size), content)
    except OSError:
        await delete_photo(media_directory, photo_id)
        raise
    return photo_id


async def _write_file(path: Path, content: bytes) -> None:
    async with aiofiles.open(path, "xb") as file:
        await file.write(content)
        # The database will name this file durably, and the previous photo is then deleted.
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())


async def probe_media_directory(media_directory: Path) -> None:
    """Raise OSError unless PROBE_BYTES can be stored in `media_directory`."""
    # The first upload creates the directory, so its nearest existing ancestor decides.
    paths = (media_directory, *media_directory.parents)
    existing_path = next(path for path in paths if os.path.exists(path))
    async with aiofiles.tempfile.TemporaryFile("wb", dir=existing_path) as file:
        await file.write(bytes(PROBE_BYTES))
        await file.flush()


async def read_photo(media_directory: Path, photo_id: str, size: PhotoSize) -> bytes:
    async with aiofiles.open(build_photo_path(media_directory, photo_id, size), "rb") as file:
        return await file.read()


async def delete_photo(media_directory: Path, photo_id: str) -> None:
    for size in PhotoSize:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(build_photo_path(media_directory, photo_id, size))


def build_photo_path(media_directory: Path, photo_id: str, size: PhotoSize) -> Path:
    return media_directory / f"{photo_id}-{size}.jpg"
