from fastapi import APIRouter

router = APIRouter(prefix="/resources")

# The largest body of each upload route, in bytes.
UPLOAD_LIMITS: dict[object, int] = {}
