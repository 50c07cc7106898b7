from fastapi import APIRouter, Response, UploadFile

from slotline.api.dependencies import (
    Reader,
    Writer,
)
from slotline.core.schema_types import Id
from slotline.domains.photos import service
from slotline.domains.photos.images import PhotoSize
from slotline.domains.resources.schemas import Resource

MAX_FILE_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096

router = APIRouter(tags=["photos"])


@router.get(
    "/resources/{resource_id}/photo",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {"schema": {"type": "string"}}}}},
)
async def get_photo(
    context: Reader, resource_id: Id, size: PhotoSize = PhotoSize.DETAIL
) -> Response:
    return Response(await service.get_photo(context, resource_id, size), media_type="image/jpeg")


@router.put("/resources/{resource_id}/photo")
async def set_photo(context: Writer, resource_id: Id, file: UploadFile) -> Resource:
    """Replace the photo with a JPEG, PNG or WebP image of at most 10 MB."""
    return await service.set_photo(context, resource_id, file.file)


@router.delete("/resources/{resource_id}/photo", status_code=204)
async def remove_photo(context: Writer, resource_id: Id) -> None:
    await service.remove_photo(context, resource_id)


UPLOAD_LIMITS: dict[object, int] = {set_photo: MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES}
