"""Routes that identify the server and report its readiness. They need no token."""

from importlib.metadata import version
from typing import Literal

from fastapi import APIRouter

from slotline.core.database import RETRY_AFTER_SECONDS
from slotline.core.errors import RETRY_AFTER_PARAM, ApiError, ErrorCode
from slotline.core.revisions import is_schema_current
from slotline.core.schema_types import ApiModel
from slotline.web.dependencies import App

SERVER_VERSION = version("slotline")
API_VERSION = 1

router = APIRouter(tags=["health"])


class Health(ApiModel):
    service: Literal["slotline"]
    version: str
    api_version: int


@router.get("/health")
async def get_health() -> Health:
    return Health(service="slotline", version=SERVER_VERSION, api_version=API_VERSION)


@router.get("/health/ready")
async def get_readiness(app: App) -> Health:
    async with app.database.connect() as connection:
        if not await is_schema_current(connection):
            raise ApiError(
                ErrorCode.UNAVAILABLE,
                "The database is not migrated; run `slotline db upgrade`",
                params={RETRY_AFTER_PARAM: RETRY_AFTER_SECONDS},
            )
    await app.database.require_writable()
    return await get_health()
