from fastapi import APIRouter

from slotline.api.dependencies import (
    Reader,
    Writer,
)
from slotline.core.schema_types import Id
from slotline.domains.blackouts import service
from slotline.domains.blackouts.schemas import BlackoutCreate, BlackoutPage, CreatedBlackout

router = APIRouter(prefix="/resources/{resource_id}/blackouts", tags=["blackouts"])


@router.get("")
async def list_blackouts(context: Reader, resource_id: Id) -> BlackoutPage:
    return BlackoutPage(items=await service.list_blackouts(context, resource_id), next_cursor=None)


@router.post("", status_code=201)
async def create_blackout(
    context: Writer, resource_id: Id, body: BlackoutCreate
) -> CreatedBlackout:
    return await service.create_blackout(context, resource_id, body)


@router.delete("/{blackout_id}", status_code=204)
async def delete_blackout(context: Writer, resource_id: Id, blackout_id: Id) -> None:
    await service.delete_blackout(context, resource_id, blackout_id)
