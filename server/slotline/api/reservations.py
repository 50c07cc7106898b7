from typing import Annotated

from fastapi import APIRouter, Query

from slotline.api.dependencies import IdempotencyKey, Reader, Writer
from slotline.core.schema_types import Id
from slotline.domains.availability.schemas import SuggestionPage
from slotline.domains.idempotency.service import run_idempotent
from slotline.domains.reservations import actions, approvals, extensions, owners, queries, service
from slotline.domains.reservations.owners import UserQuery, UserSummaryPage
from slotline.domains.reservations.schemas import (
    ApprovalPage,
    ApprovalQuery,
    ApprovedReservation,
    BulkRejection,
    BulkResult,
    ReasonedStatusChange,
    Reservation,
    ReservationCreate,
    ReservationDetail,
    ReservationPage,
    ReservationQuery,
    ReservationUpdate,
    StatusChange,
)
from slotline.domains.reservations.transition_table import CANCEL, REJECT, RELEASE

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


@router.post("/reservations/reject")
async def reject_reservations(context: Writer, body: BulkRejection) -> BulkResult:
    return await actions.reject_reservations(context, body)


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
    return await actions.change_reservation(context, reservation_id, CANCEL, body.version)


@router.post("/reservations/{reservation_id}/approve")
async def approve_reservation(
    context: Writer, reservation_id: Id, body: StatusChange = StatusChange()
) -> ApprovedReservation:
    return await actions.approve_reservation(context, reservation_id, body.version)


@router.post("/reservations/{reservation_id}/reject")
async def reject_reservation(
    context: Writer, reservation_id: Id, body: ReasonedStatusChange = ReasonedStatusChange()
) -> Reservation:
    return await actions.change_reservation(
        context, reservation_id, REJECT, body.version, body.reason
    )


@router.post("/reservations/{reservation_id}/release")
async def release_reservation(
    context: Writer, reservation_id: Id, body: ReasonedStatusChange = ReasonedStatusChange()
) -> Reservation:
    return await actions.change_reservation(
        context, reservation_id, RELEASE, body.version, body.reason
    )


@router.post("/reservations/{reservation_id}/check-in")
async def check_in_reservation(context: Writer, reservation_id: Id) -> Reservation:
    return await actions.check_in_reservation(context, reservation_id)


@router.get("/reservations/{reservation_id}/extensions")
async def list_extensions(context: Reader, reservation_id: Id) -> SuggestionPage:
    items = await extensions.list_extensions(context, reservation_id)
    return SuggestionPage(items=items, next_cursor=None)


@router.get("/approvals")
async def list_approvals(context: Reader, query: Annotated[ApprovalQuery, Query()]) -> ApprovalPage:
    return await approvals.list_approvals(context, query)


@router.get("/users")
async def search_users(context: Reader, query: Annotated[UserQuery, Query()]) -> UserSummaryPage:
    return UserSummaryPage(items=await owners.search_users(context, query), next_cursor=None)
