from typing import Annotated

from fastapi import APIRouter, Query

from slotline.http.dependencies import Context
from slotline.resources import service
from slotline.resources.schemas import Resource, ResourcePage, ResourceQuery
from slotline.schema_types import Id

router = APIRouter(tags=["resources"])


@router.get("/resources")
async def list_resources(
    context: Context, query: Annotated[ResourceQuery, Query()]
) -> ResourcePage:
    return ResourcePage(items=await service.list_resources(context, query), next_cursor=None)


@router.get("/resources/{resource_id}")
async def get_resource(context: Context, resource_id: Id) -> Resource:
    return await service.get_resource(context, resource_id)
