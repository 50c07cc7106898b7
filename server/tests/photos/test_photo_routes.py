import io
import resource as process_resource
from contextlib import contextmanager

import pytest
from PIL import Image

from slotline.domains.checks.service import run_checks
from slotline.models.resources import ResourceRow
from tests.support.api import get_error
from tests.support.images import create_png


@pytest.fixture
def photo_path(resource):
    return f"/resources/{resource.id}/photo"


@pytest.fixture
def upload_photo(client, admin, photo_path):
    async def put_photo(content=None, user=admin):
        files = {"file": ("photo.png", content or create_png())}
        return await client.put(photo_path, files=files, headers=user.headers)

    return put_photo


@pytest.mark.parametrize(("size", "expected_width"), [("card", 480), ("detail", 1000)])
async def test_member_gets_each_size(
    client, upload_photo, photo_path, member, size, expected_width
):
    await upload_photo()

    response = await client.get(photo_path, params={"size": size}, headers=member.headers)

    assert response.headers["content-type"] == "image/jpeg"
    assert Image.open(io.BytesIO(response.content)).width == expected_width


async def test_photo_requires_a_token(client, upload_photo, photo_path):
    await upload_photo()

    assert (await client.get(photo_path)).status_code == 401


async def test_photo_of_an_inactive_resource_is_hidden(
    client, factory, upload_photo, photo_path, resource, member
):
    await upload_photo()
    await factory.update_row(ResourceRow, resource.id, active=False)

    assert (await client.get(photo_path, headers=member.headers)).status_code == 404


async def test_photo_whose_file_is_missing_is_not_found(
    client, factory, photo_path, resource, member
):
    await factory.update_row(ResourceRow, resource.id, photo_id="absent")

    assert (await client.get(photo_path, headers=member.headers)).status_code == 404


async def test_new_upload_replaces_the_previous_files(upload_photo, settings):
    await upload_photo()

    photo_id = (await upload_photo()).json()["photoId"]

    file_names = {path.name for path in settings.media_directory.iterdir()}
    assert file_names == {f"{photo_id}-card.jpg", f"{photo_id}-detail.jpg"}


async def test_delete_removes_the_photo_and_its_files(
    client, factory, upload_photo, photo_path, resource, admin, settings
):
    await upload_photo()

    await client.delete(photo_path, headers=admin.headers)

    assert (await factory.load_row(ResourceRow, resource.id)).photo_id is None
    assert list(settings.media_directory.iterdir()) == []


async def test_other_administrator_cannot_upload(factory, upload_photo):
    assert (await upload_photo(user=await factory.create_admin())).status_code == 403


async def test_member_cannot_delete(client, photo_path, member):
    assert (await client.delete(photo_path, headers=member.headers)).status_code == 403


async def test_invalid_upload_keeps_the_previous_photo(factory, upload_photo, resource):
    photo_id = (await upload_photo()).json()["photoId"]

    response = await upload_photo(b"not an image")

    assert response.json()["fieldErrors"]["file"]["code"] == "invalid_image"
    assert (await factory.load_row(ResourceRow, resource.id)).photo_id == photo_id


async def test_too_many_pixels_are_refused_with_the_limit(upload_photo):
    response = await upload_photo(create_png(8000, 7000, mode="1"))

    error = response.json()["fieldErrors"]["file"]

    assert (error["code"], error["params"]) == ("image_too_large", {"maxMegapixels": 26})


@pytest.mark.parametrize(("megabytes", "expected_status"), [(10, 200), (11, 413)])
async def test_upload_is_limited_to_10_megabytes(upload_photo, megabytes, expected_status):
    response = await upload_photo(create_png().ljust(megabytes * 1024 * 1024, b"\0"))

    assert response.status_code == expected_status


async def test_oversized_upload_gets_the_api_error_body(upload_photo):
    response = await upload_photo(bytes(11 * 1024 * 1024))

    assert get_error(response) == (413, "body_too_large")


async def test_upload_without_a_token_is_refused_before_its_body_is_read(client, photo_path):
    read_chunks = []

    async def generate_chunks():
        read_chunks.append(b"--boundary\r\n")
        yield read_chunks[-1]

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    response = await client.put(photo_path, content=generate_chunks(), headers=headers)

    assert (response.status_code, read_chunks) == (401, [])


@pytest.fixture
def full_disk():
    """Make a write past 1 KB fail with an OSError, as on a full disk."""
    limits = process_resource.getrlimit(process_resource.RLIMIT_FSIZE)

    @contextmanager
    def limit_file_size():
        process_resource.setrlimit(process_resource.RLIMIT_FSIZE, (1024, limits[1]))
        try:
            yield
        finally:
            process_resource.setrlimit(process_resource.RLIMIT_FSIZE, limits)

    return limit_file_size


# The larger upload already fails in the temporary directory.
@pytest.mark.parametrize("upload_bytes", [500, 3_000_000])
async def test_upload_to_a_full_disk_returns_503(upload_photo, full_disk, upload_bytes):
    with full_disk():
        response = await upload_photo(create_png(mode="1").ljust(upload_bytes, b"\0"))

    assert get_error(response) == (503, "unavailable")


async def test_upload_to_a_full_disk_leaves_no_file(upload_photo, full_disk, settings):
    with full_disk():
        await upload_photo(create_png(mode="1"))

    assert list(settings.media_directory.iterdir()) == []


async def test_check_fails_on_a_full_disk(database, full_disk, settings, clock):
    with full_disk():
        results = await run_checks(settings, clock())

    assert [result.name for result in results if result.status == "error"] == ["photos"]
