from fastapi import APIRouter, Response, UploadFile

from slotline.api.dependencies import Caller, Reader, UploadRoute
from slotline.core.schema_types import Id
from slotline.domains.photos import service
from slotline.domains.photos.schemas import PhotoSize
from slotline.domains.resources.schemas import Resource
from slotline.web.dependencies import App

router = APIRouter(tags=["photos"])
upload_router = APIRouter(route_class=UploadRoute)


@router.get(
    "/resources/{resource_id}/photo",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {"schema": {"type": "string"}}}}},
)
async def get_photo(
    context: Reader, resource_id: Id, size: PhotoSize = PhotoSize.DETAIL
) -> Response:
    media_directory = context.settings.media_directory
    content = await service.get_photo(context.connection, media_directory, resource_id, size)
    return Response(content, media_type="image/jpeg")


@upload_router.put("/resources/{resource_id}/photo")
async def set_photo(app: App, user: Caller, resource_id: Id, file: UploadFile) -> Resource:
    """Replace the photo with a JPEG, PNG or WebP image of at most 10 MB."""
    return await service.replace_photo(app, user, resource_id, file.file)


@router.delete("/resources/{resource_id}/photo", status_code=204)
async def remove_photo(app: App, user: Caller, resource_id: Id) -> None:
    await service.replace_photo(app, user, resource_id, None)


router.include_router(upload_router)

UPLOAD_LIMITS: dict[object, int] = {set_photo: service.MAX_UPLOAD_BYTES}
