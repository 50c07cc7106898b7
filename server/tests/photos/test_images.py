import io

import pytest
from PIL import ExifTags, Image

from slotline.domains.photos.images import (
    ImageTooLargeError,
    InvalidImageError,
    PhotoSize,
    render_photo_sizes,
)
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
