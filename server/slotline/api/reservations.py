from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from slotline.api.dependencies import Context, IdempotencyKey
from slotline.api.query_models import describe_query, parse_query
from slotline.api.responses import UnvalidatedJsonResponse
from slotline.core.database import begin_transaction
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


@router.get(
    "/reservations", response_model=ReservationPage, openapi_extra=describe_query(ReservationQuery)
)
async def list_reservations(context: Context, request: Request) -> Response:
    query = parse_query(request, ReservationQuery)
    return UnvalidatedJsonResponse(await queries.list_reservations(context, query))


@router.post("/reservations", status_code=201)
async def create_reservation(
    context: Context, body: ReservationCreate, idempotency_key: IdempotencyKey = None
) -> Reservation:
    return await run_idempotent(
        context,
        idempotency_key,
        body,
        Reservation,
        lambda: service.create_reservation(context, body),
    )


@router.get("/reservations/{reservation_id}")
async def get_reservation(context: Context, reservation_id: Id) -> ReservationDetail:
    return await queries.get_reservation(context, reservation_id)


@router.put("/reservations/{reservation_id}")
async def edit_reservation(
    context: Context, reservation_id: Id, body: ReservationUpdate
) -> Reservation:
    async with begin_transaction(context.connection):
        return await service.edit_reservation(context, reservation_id, body)


@router.post("/reservations/{reservation_id}/cancel")
async def cancel_reservation(
    context: Context, reservation_id: Id, body: StatusChange = StatusChange()
) -> Reservation:
    async with begin_transaction(context.connection):
        return await change_status(context, reservation_id, "cancelled", version=body.version)


@router.post("/reservations/{reservation_id}/approve")
async def approve_reservation(
    context: Context, reservation_id: Id, body: StatusChange = StatusChange()
) -> Reservation:
    async with begin_transaction(context.connection):
        return await change_status(context, reservation_id, "approved", version=body.version)


@router.post("/reservations/{reservation_id}/reject")
async def reject_reservation(
    context: Context, reservation_id: Id, body: Rejection = Rejection()
) -> Reservation:
    async with begin_transaction(context.connection):
        return await change_status(
            context, reservation_id, "rejected", version=body.version, reason=body.reason
        )


@router.get("/approvals")
async def list_approvals(context: Context, query: Annotated[PageQuery, Query()]) -> ApprovalPage:
    return await approvals.list_approvals(context, query)
