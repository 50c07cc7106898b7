"""Turns an uploaded image into the JPEG files that the app shows."""

import io
from enum import StrEnum
from typing import BinaryIO

from PIL import Image, ImageOps

MAX_MEGAPIXELS = 52  # The "50 MP" sensors of phones deliver up to 8192 x 6144 pixels.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 82


class PhotoSize(StrEnum):
    CARD = "card"
    DETAIL = "detail"


MAX_EDGE_PIXELS = {PhotoSize.CARD: 480, PhotoSize.DETAIL: 1440}


class InvalidImageError(Exception):
    """The upload is not a complete image in one of ACCEPTED_FORMATS."""


class ImageTooLargeError(Exception):
    """The image has more than MAX_MEGAPIXELS."""


def render_photo_sizes(upload: BinaryIO) -> dict[PhotoSize, bytes]:
    """Return an upright JPEG without metadata for each size."""
    image = _decode_image(upload)
    return {size: _encode_jpeg(image, edge) for size, edge in MAX_EDGE_PIXELS.items()}


def _decode_image(upload: BinaryIO) -> Image.Image:
    max_edge = max(MAX_EDGE_PIXELS.values())
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as source:
            # Only the header has been read so far.
            if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
                raise ImageTooLargeError
            # Shrinking first lets the JPEG decoder skip most of the pixels.
            source.thumbnail((max_edge, max_edge))
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:  # Pillow raises each for corrupt data.
        raise InvalidImageError from error

    # A new image has none of the source's metadata, and shows white where that was transparent.
    opaque = Image.new("RGB", upright.size, "white")
    opaque.paste(upright, mask=upright)
    return opaque


def _encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_edge, max_edge))
    output = io.BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
