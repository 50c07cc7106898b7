from fastapi import APIRouter

from slotline.console.sections.resources import (
    administrators,
    blackouts,
    details,
    photo,
    rules,
    sharing,
)
from slotline.domains.photos.service import MAX_UPLOAD_BYTES

router = APIRouter()
# sharing precedes details, whose /{resource_id} would also match /labels.
for module in (sharing, details, photo, administrators, rules, blackouts):
    router.include_router(module.router, prefix="/resources")

# The largest body of each upload route, in bytes.
UPLOAD_LIMITS: dict[object, int] = {photo.save_resource_photo: MAX_UPLOAD_BYTES}
