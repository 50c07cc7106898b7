from fastapi import APIRouter

from slotline.api.dependencies import IdempotencyKey, Reader, Writer
from slotline.core.schema_types import Id
from slotline.domains.idempotency.service import run_idempotent
from slotline.domains.reservations.transition_table import CANCEL, REJECT, RELEASE
from slotline.domains.series import actions, service
from slotline.domains.series.schemas import (
    ApprovedSeries,
    CreatedSeries,
    ReasonedSeriesStatusChange,
    Series,
    SeriesCreate,
    SeriesPreview,
    SeriesResult,
    SeriesStatusChange,
)

router = APIRouter(prefix="/reservations/series", tags=["series"])


@router.post("", status_code=201)
async def create_series(
    context: Writer, body: SeriesCreate, idempotency_key: IdempotencyKey = None
) -> CreatedSeries:
    return await run_idempotent(
        context, idempotency_key, body, CreatedSeries, lambda: service.create_series(context, body)
    )


@router.post("/preview")
async def preview_series(context: Reader, body: SeriesCreate) -> SeriesPreview:
    return await service.preview_series(context, body)


@router.get("/{series_id}")
async def get_series(context: Reader, series_id: Id) -> Series:
    return await service.get_series(context, series_id)


@router.post("/{series_id}/cancel")
async def cancel_series(
    context: Writer, series_id: Id, body: SeriesStatusChange = SeriesStatusChange()
) -> SeriesResult:
    return await actions.change_series(context, series_id, CANCEL, body.occurrences)


@router.post("/{series_id}/approve")
async def approve_series(
    context: Writer, series_id: Id, body: SeriesStatusChange = SeriesStatusChange()
) -> ApprovedSeries:
    return await actions.approve_series(context, series_id, body.occurrences)


@router.post("/{series_id}/reject")
async def reject_series(
    context: Writer, series_id: Id, body: ReasonedSeriesStatusChange = ReasonedSeriesStatusChange()
) -> SeriesResult:
    return await actions.change_series(context, series_id, REJECT, body.occurrences, body.reason)


@router.post("/{series_id}/release")
async def release_series(
    context: Writer, series_id: Id, body: ReasonedSeriesStatusChange = ReasonedSeriesStatusChange()
) -> SeriesResult:
    return await actions.change_series(context, series_id, RELEASE, body.occurrences, body.reason)
