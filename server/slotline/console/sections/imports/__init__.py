from fastapi import APIRouter

from slotline.console.sections.imports import applying, checking, uploading
from slotline.domains.spreadsheets.limits import MEGABYTE
from slotline.domains.spreadsheets.sources import MAX_FILE_BYTES

router = APIRouter()
for step in (uploading, checking, applying):
    router.include_router(step.router, prefix="/import")

# The largest body of each upload route, in bytes.
UPLOAD_LIMITS: dict[object, int] = {uploading.upload_import_file: MAX_FILE_BYTES + MEGABYTE}
