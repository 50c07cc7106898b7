from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import Field
from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.console.csv_download import CsvDownload
from slotline.console.dependencies import ConsoleRequest, Page, Submission
from slotline.console.guards import OperatorSession
from slotline.console.refusals import ConsoleError
from slotline.core.errors import ErrorCode
from slotline.core.schema_types import Id
from slotline.domains.accounts.queries import get_user
from slotline.domains.reservations.operator import cancel_reservations
from slotline.domains.reservations.operator_search import (
    IS_CANCELLABLE,
    ReservationSearch,
    build_search_conditions,
    get_any_reservation,
    has_reservations,
    list_matching_reservations,
    search_reservations,
)
from slotline.domains.reservations.queries import load_history
from slotline.domains.reservations.schemas import Reservation, ReservationCancellation
from slotline.domains.reservations.transition_table import CANCEL_AS_OPERATOR
from slotline.domains.resources.lanes import list_resource_names
from slotline.domains.spreadsheets.reservations.exporting import export_reservations
from slotline.models.filters import filter_by_ids
from slotline.models.reservations import MAX_REASON_LENGTH, ReservationRow
from slotline.web.dependencies import App
from slotline.web.urls import encode_query

router = APIRouter(prefix="/reservations")

MAX_CANCELLED_COUNT = 2_000


class Selection(ReservationSearch):
    """The reservations `id`, or with `all_matching` those of the search that have not ended."""

    id: list[Id] = Field(default_factory=list)
    all_matching: bool = False


@router.get("")
async def show_reservations(page: Page, query: Annotated[ReservationSearch, Query()]) -> Response:
    connection = page.connection
    if query.first_day and query.last_day and query.last_day < query.first_day:
        query.first_day, query.last_day = query.last_day, query.first_day
    table = await search_reservations(connection, query, page.now, page.organisation.time_zone)
    return page.render(
        "reservations/index.html",
        query=query,
        filters=_get_filters(query),
        table=table,
        has_reservations=bool(table.rows) or await has_reservations(connection),
        resource_names=await list_resource_names(connection),
        owner=await get_user(connection, query.user_id) if query.user_id else None,
    )


@router.get("/export")
async def download_reservations(
    app: App, session: OperatorSession, query: Annotated[ReservationSearch, Query()]
) -> Response:
    conditions = build_search_conditions(query, app.clock(), session.organisation.time_zone)
    download = CsvDownload("reservations.csv")
    async with app.database.begin() as transaction:
        await export_reservations(transaction, download.output, *conditions)
    return download.build_response()


@router.get("/cancel")
async def show_cancellation(page: Page, selection: Annotated[Selection, Query()]) -> Response:
    reservations = await _load_selection(page, page.connection, selection)
    return page.render(
        "reservations/cancel.html",
        reservations=reservations,
        versions=_list_versions(reservations),
        filters=_get_filters(selection),
        max_count=MAX_CANCELLED_COUNT,
        max_reason_length=MAX_REASON_LENGTH,
    )


@router.post("/cancel")
async def cancel_selection(
    submission: Submission, selection: Annotated[Selection, Query()]
) -> Response:
    async with submission.begin() as context:
        reservations = await _load_selection(submission, context.connection, selection)
        submission.require_unchanged({"versions": _list_versions(reservations)})
        if not 0 < len(reservations) <= MAX_CANCELLED_COUNT:
            raise ConsoleError(ErrorCode.VALIDATION_FAILED, "errors.unknown")
        references = [{"id": item.id, "version": item.version} for item in reservations]
        await cancel_reservations(
            context, submission.parse(ReservationCancellation, reservations=references)
        )
        return await submission.redirect(
            "reservations" + encode_query(_get_filters(selection)),
            "reservations.cancel.done",
            count=len(reservations),
        )


@router.get("/{reservation_id}")
async def show_reservation(page: Page, reservation_id: Id) -> Response:
    reservation = await get_any_reservation(page.connection, reservation_id)
    return page.render(
        "reservations/detail.html",
        reservation=reservation,
        is_cancellable=reservation.status in CANCEL_AS_OPERATOR.sources,
        history=await load_history(page.connection, reservation_id),
    )


async def _load_selection(
    request: ConsoleRequest, connection: AsyncConnection, selection: Selection
) -> list[Reservation]:
    conditions: list[ColumnElement[bool]] = [filter_by_ids(ReservationRow.id, selection.id)]
    if selection.all_matching:
        conditions = build_search_conditions(selection, request.now, request.organisation.time_zone)
        conditions.append(ReservationRow.end_at > request.now)
    return await list_matching_reservations(
        connection, IS_CANCELLABLE, *conditions, limit=MAX_CANCELLED_COUNT + 1
    )


def _list_versions(reservations: list[Reservation]) -> list[str]:
    return [f"{item.id}:{item.version}" for item in reservations]


def _get_filters(search: ReservationSearch) -> dict[str, object]:
    """Return the query parameters that narrow the list."""
    names = ReservationSearch.model_fields.keys() - {"sort", "page"}
    return search.model_dump(mode="json", include=names, exclude_defaults=True)
