"""Turns an uploaded image into the JPEG files that the app shows."""

import io
import struct
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from slotline.domains.photos.errors import ImageTooLargeError, InvalidImageError
from slotline.domains.photos.schemas import PhotoSize

# Each keeps decoding under about 300 MB. JPEG is decoded at a reduced size, so it can take the
# "50 MP" of phones, up to 8192 x 6144 pixels. MPO is a JPEG that holds further pictures.
MAX_MEGAPIXELS = {"JPEG": 52, "MPO": 52, "PNG": 26, "WEBP": 17}
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Wider than a phone's panorama. Resizing needs memory in proportion to the longest edge.
MAX_SOURCE_EDGE_PIXELS = 32_000
JPEG_QUALITY = 82

# Pillow raises each of these for corrupt data.
_DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, struct.error)

MAX_EDGE_PIXELS = {PhotoSize.CARD: 480, PhotoSize.DETAIL: 1440}


def render_photo_sizes(upload: BinaryIO) -> dict[PhotoSize, bytes]:
    """Return an upright JPEG without metadata for each size."""
    image = _decode_image(upload)
    return {size: _encode_jpeg(image, edge) for size, edge in MAX_EDGE_PIXELS.items()}


def _decode_image(upload: BinaryIO) -> Image.Image:
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as source:
            _check_dimensions(source)
            reduced = _reduce_to_rgba(source)
            orientation = _read_orientation(source)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(max(MAX_MEGAPIXELS.values())) from error
    except _DECODING_ERRORS as error:
        raise InvalidImageError from error

    # A new image has none of the source's metadata, and shows white where that was transparent.
    opaque = Image.new("RGB", reduced.size, "white")
    opaque.paste(reduced, mask=reduced)
    opaque.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(opaque)


def _check_dimensions(source: Image.Image) -> None:
    """Refuse an image by its header, before any pixel is decoded."""
    if max(source.size) > MAX_SOURCE_EDGE_PIXELS:
        raise InvalidImageError
    max_megapixels = MAX_MEGAPIXELS[str(source.format)]
    if source.width * source.height > max_megapixels * 1_000_000:
        raise ImageTooLargeError(max_megapixels)


def _reduce_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    max_edge = max(MAX_EDGE_PIXELS.values())
    # Shrinking first lets the JPEG decoder skip most of the pixels.
    image.thumbnail((max_edge, max_edge))
    return image.convert("RGBA")


def _read_orientation(source: Image.Image) -> object:
    try:
        return source.getexif().get(ExifTags.Base.Orientation)
    except _DECODING_ERRORS:
        # The pixels are usable although the Exif data is corrupt.
        return None


def _encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_edge, max_edge))
    output = io.BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
