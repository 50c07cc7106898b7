from typing import Annotated

from fastapi import APIRouter, Query

from slotline.api.dependencies import Reader, Writer
from slotline.core.schema_types import Id
from slotline.domains.resources import favorites, service
from slotline.domains.resources.schemas import Resource, ResourcePage, ResourceQuery

router = APIRouter(tags=["resources"])


@router.get("/resources")
async def list_resources(context: Reader, query: Annotated[ResourceQuery, Query()]) -> ResourcePage:
    return ResourcePage(items=await service.list_resources(context, query), next_cursor=None)


@router.get("/resources/{resource_id}")
async def get_resource(context: Reader, resource_id: Id) -> Resource:
    return await service.get_resource(context, resource_id)


@router.put("/me/favorites/{resource_id}", status_code=204)
async def add_favorite(context: Writer, resource_id: Id) -> None:
    await favorites.add_favorite(context, resource_id)


@router.delete("/me/favorites/{resource_id}", status_code=204)
async def remove_favorite(context: Writer, resource_id: Id) -> None:
    await favorites.remove_favorite(context, resource_id)
