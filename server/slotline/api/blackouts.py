from fastapi import APIRouter

from slotline.api.dependencies import IdempotencyKey, Reader, Writer
from slotline.core.schema_types import Id
from slotline.domains.blackouts import service
from slotline.domains.blackouts.schemas import (
    BlackoutCreate,
    BlackoutPage,
    BlackoutRequest,
    CreatedBlackout,
)
from slotline.domains.idempotency.service import run_idempotent

router = APIRouter(prefix="/resources/{resource_id}/blackouts", tags=["blackouts"])


@router.get("")
async def list_blackouts(context: Reader, resource_id: Id) -> BlackoutPage:
    return BlackoutPage(items=await service.list_blackouts(context, resource_id), next_cursor=None)


@router.post("", status_code=201)
async def create_blackout(
    context: Writer, resource_id: Id, body: BlackoutCreate, idempotency_key: IdempotencyKey = None
) -> CreatedBlackout:
    """Close the resource, and tell the owners of the affected reservations."""
    request = BlackoutRequest(**dict(body), resource_id=resource_id)
    return await run_idempotent(
        context,
        idempotency_key,
        request,
        CreatedBlackout,
        lambda: service.create_blackout(context, request),
    )


@router.get("/{blackout_id}")
async def get_blackout(context: Reader, resource_id: Id, blackout_id: Id) -> CreatedBlackout:
    """The blackout, with the reservations in it that have not ended."""
    return await service.get_blackout(context, resource_id, blackout_id)


@router.delete("/{blackout_id}", status_code=204)
async def delete_blackout(context: Writer, resource_id: Id, blackout_id: Id) -> None:
    await service.delete_blackout(context, resource_id, blackout_id)
