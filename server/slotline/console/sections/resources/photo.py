"""A resource's photo."""

from typing import BinaryIO

from fastapi import APIRouter, Response

from slotline.console.dependencies import Page, Submission
from slotline.core.schema_types import Id
from slotline.domains.activity.service import record_activity
from slotline.domains.photos.changes import apply_photo_change, prepare_photo_change
from slotline.domains.photos.schemas import PhotoSize
from slotline.domains.photos.service import get_photo
from slotline.domains.resources.records import get_resource_record, lock_resource_record

router = APIRouter(prefix="/{resource_id}/photo")


@router.get("")
async def show_resource_photo(page: Page, resource_id: Id) -> Response:
    media_directory = page.settings.media_directory
    content = await get_photo(
        page.connection, media_directory, resource_id, PhotoSize.DETAIL, include_inactive=True
    )
    return Response(content, media_type="image/jpeg")


@router.post("")
async def save_resource_photo(submission: Submission, resource_id: Id) -> Response:
    return await _replace_photo(submission, resource_id, submission.get_file("file").file)


@router.get("/remove")
async def show_resource_photo_removal(page: Page, resource_id: Id) -> Response:
    resource = await get_resource_record(page.connection, resource_id)
    return page.render("resources/remove_photo.html", resource=resource)


@router.post("/remove")
async def remove_resource_photo(submission: Submission, resource_id: Id) -> Response:
    return await _replace_photo(submission, resource_id, None)


async def _replace_photo(
    submission: Submission, resource_id: int, upload: BinaryIO | None
) -> Response:
    async with (
        prepare_photo_change(submission.settings.media_directory, upload) as change,
        submission.begin() as context,
    ):
        resource = await lock_resource_record(context.connection, resource_id)
        submission.require_unchanged({"photo_id": resource.photo_id})
        await apply_photo_change(context.connection, resource_id, change)
        await record_activity(
            context,
            "resource.remove_photo" if upload is None else "resource.set_photo",
            resource.name,
            subject_id=resource_id,
        )
        message_key = "resources.photo.removed" if upload is None else "resources.photo.saved"
        return await submission.redirect(f"resources/{resource_id}", message_key)
