import io
import struct

import pytest
from PIL import ExifTags, Image, TiffTags

from slotline.domains.photos.errors import ImageTooLargeError, InvalidImageError
from slotline.domains.photos.images import render_photo_sizes
from slotline.domains.photos.schemas import PhotoSize
from tests.support.images import encode_image


def render_photo(content, size=PhotoSize.DETAIL):
    return Image.open(io.BytesIO(render_photo_sizes(io.BytesIO(content))[size]))


@pytest.mark.parametrize(
    ("size", "expected_dimensions"), [(PhotoSize.CARD, (480, 240)), (PhotoSize.DETAIL, (1440, 720))]
)
def test_large_image_is_scaled_to_each_size(size, expected_dimensions):
    content = encode_image(Image.new("RGB", (3000, 1500)), "JPEG")

    assert render_photo(content, size).size == expected_dimensions


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("RGBA", "WEBP")]
)
def test_accepted_image_becomes_an_rgb_jpeg(mode, image_format):
    photo = render_photo(encode_image(Image.new(mode, (40, 20)), image_format))

    assert (photo.format, photo.mode) == ("JPEG", "RGB")


def test_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = render_photo(encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif))

    assert photo.size == (20, 40)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(
        Image.new("RGB", (40, 20)), "JPEG", exif=exif, comment="private", xmp=b"private"
    )

    photos = render_photo_sizes(io.BytesIO(content))

    assert [b"private" in photo for photo in photos.values()] == [False, False]


def test_transparency_becomes_white():
    photo = render_photo(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert photo.getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="tiff"),
        pytest.param(encode_image(Image.effect_noise((200, 200), 50), "JPEG")[:2000], id="cut"),
    ],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidImageError):
        render_photo(content)


def test_image_above_the_pixel_limit_is_refused():
    with pytest.raises(ImageTooLargeError):
        render_photo(encode_image(Image.new("1", (8000, 7000)), "PNG"))


def build_exif(*entries):
    """Return little-endian EXIF with one (tag, type, count, 4-byte value) for each entry."""
    fields = b"".join(struct.pack("<HHI4s", *entry) for entry in entries)
    return b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries)) + fields + bytes(4)


def test_orientation_is_applied_beside_a_mistyped_tag():
    exif = build_exif(
        (ExifTags.Base.Orientation, TiffTags.SHORT, 1, b"\6"),
        (ExifTags.Base.XResolution, TiffTags.ASCII, 3, b"72"),
    )

    photo = render_photo(encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif))

    assert photo.size == (20, 40)


@pytest.mark.filterwarnings("ignore:Corrupt EXIF")
@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
@pytest.mark.parametrize("exif_length", [8, 12, 16])
def test_truncated_exif_is_ignored(image_format, exif_length):
    exif = build_exif((ExifTags.Base.Orientation, TiffTags.SHORT, 1, b"\6"))[:exif_length]

    photo = render_photo(encode_image(Image.new("RGB", (40, 20)), image_format, exif=exif))

    assert photo.size == (40, 20)


def test_16_bit_grey_keeps_its_shade():
    photo = render_photo(encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG"))

    assert photo.getpixel((4, 4)) == (128, 128, 128)


def test_image_with_an_edge_that_no_photo_has_is_refused():
    with pytest.raises(InvalidImageError):
        render_photo(encode_image(Image.new("1", (1_000_000, 1)), "PNG"))


def test_webp_has_a_lower_pixel_limit_than_jpeg():
    content = encode_image(Image.new("L", (6000, 3000)), "WEBP", lossless=True, method=0)

    with pytest.raises(ImageTooLargeError):
        render_photo(content)
