from typing import Annotated

from fastapi import APIRouter, Query

from slotline.api.dependencies import (
    IdempotencyKey,
    Reader,
    Writer,
)
from slotline.core.pagination import PageQuery
from slotline.core.schema_types import Id
from slotline.domains.idempotency.service import run_idempotent
from slotline.domains.reservations import approvals, queries, service
from slotline.domains.reservations.schemas import (
    ApprovalPage,
    Rejection,
    Reservation,
    ReservationCreate,
    ReservationDetail,
    ReservationPage,
    ReservationQuery,
    ReservationUpdate,
    StatusChange,
)
from slotline.domains.reservations.transitions import change_status

router = APIRouter(tags=["reservations"])


@router.get("/reservations")
async def list_reservations(
    context: Reader, query: Annotated[ReservationQuery, Query()]
) -> ReservationPage:
    return await queries.list_reservations(context, query)


@router.post("/reservations", status_code=201)
async def create_reservation(
    context: Writer, body: ReservationCreate, idempotency_key: IdempotencyKey = None
) -> Reservation:
    return await run_idempotent(
        context,
        idempotency_key,
        body,
        Reservation,
        lambda: service.create_reservation(context, body),
    )


@router.get("/reservations/{reservation_id}")
async def get_reservation(context: Reader, reservation_id: Id) -> ReservationDetail:
    return await queries.get_reservation(context, reservation_id)


@router.put("/reservations/{reservation_id}")
async def edit_reservation(
    context: Writer, reservation_id: Id, body: ReservationUpdate
) -> Reservation:
    return await service.edit_reservation(context, reservation_id, body)


@router.post("/reservations/{reservation_id}/cancel")
async def cancel_reservation(
    context: Writer, reservation_id: Id, body: StatusChange = StatusChange()
) -> Reservation:
    return await change_status(context, reservation_id, "cancelled", version=body.version)


@router.post("/reservations/{reservation_id}/approve")
async def approve_reservation(
    context: Writer, reservation_id: Id, body: StatusChange = StatusChange()
) -> Reservation:
    return await change_status(context, reservation_id, "approved", version=body.version)


@router.post("/reservations/{reservation_id}/reject")
async def reject_reservation(
    context: Writer, reservation_id: Id, body: Rejection = Rejection()
) -> Reservation:
    return await change_status(
        context, reservation_id, "rejected", version=body.version, reason=body.reason
    )


@router.get("/approvals")
async def list_approvals(context: Reader, query: Annotated[PageQuery, Query()]) -> ApprovalPage:
    return await approvals.list_approvals(context, query)
