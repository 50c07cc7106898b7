from typing import Annotated

from fastapi import APIRouter, Query

from slotline.api.dependencies import (
    Reader,
)
from slotline.core.schema_types import Id
from slotline.domains.resources import service
from slotline.domains.resources.schemas import Resource, ResourcePage, ResourceQuery

router = APIRouter(tags=["resources"])


@router.get("/resources")
async def list_resources(context: Reader, query: Annotated[ResourceQuery, Query()]) -> ResourcePage:
    return ResourcePage(items=await service.list_resources(context, query), next_cursor=None)


@router.get("/resources/{resource_id}")
async def get_resource(context: Reader, resource_id: Id) -> Resource:
    return await service.get_resource(context, resource_id)
