from fastapi import APIRouter

from slotline.api.dependencies import (
    IdempotencyKey,
    Reader,
    Writer,
)
from slotline.core.schema_types import Id
from slotline.domains.idempotency.service import run_idempotent
from slotline.domains.series import service
from slotline.domains.series.schemas import (
    CreatedSeries,
    Series,
    SeriesCreate,
    SeriesPreview,
    SeriesRejection,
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
    return await service.change_series_status(
        context, series_id, "cancelled", occurrences=body.occurrences
    )


@router.post("/{series_id}/approve")
async def approve_series(
    context: Writer, series_id: Id, body: SeriesStatusChange = SeriesStatusChange()
) -> SeriesResult:
    return await service.change_series_status(
        context, series_id, "approved", occurrences=body.occurrences
    )


@router.post("/{series_id}/reject")
async def reject_series(
    context: Writer, series_id: Id, body: SeriesRejection = SeriesRejection()
) -> SeriesResult:
    return await service.change_series_status(
        context, series_id, "rejected", occurrences=body.occurrences, reason=body.reason
    )
