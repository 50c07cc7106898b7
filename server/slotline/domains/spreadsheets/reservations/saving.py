"""Saves a plan of reservations, and notifies nobody.

No resource is locked, because a long import would then block every booking. The exclusion
constraint on approved reservations refuses one that was approved in the meantime.
"""

from sqlalchemy import ARRAY, Insert, and_, bindparam, case, func, insert, literal, null, select

from slotline.core.events import build_notify_call
from slotline.domains.activity.service import record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.spreadsheets.plan import ImportPlan, refuse_concurrent_changes
from slotline.domains.spreadsheets.progress import Progress, ProgressCallback
from slotline.domains.spreadsheets.reservations.comparison import compare_with_schedules
from slotline.domains.spreadsheets.reservations.records import ImportedReservation
from slotline.models.filters import filter_by_ids
from slotline.models.reservations import ReservationEventRow, ReservationRow
from slotline.models.resources import ResourceRow

BATCH_ROW_COUNT = 2_500

_TAKE_IMPORT_LOCK = select(func.pg_advisory_xact_lock(func.hashtext("slotline.import")))
_NOTIFY_OPEN_SCREENS = build_notify_call(
    "reservations_changed", resourceId=ResourceRow.id, reservationIds=null()
)
_FIELDS_BY_COLUMN = {
    "resource_id": "resource_id",
    "user_id": "user_id",
    "start_at": "start",
    "end_at": "end",
    "status": "status",
    "description": "description",
    "reviewed_by": "reviewed_by",
    "reviewed_at": "reviewed_at",
    "reject_reason": "reject_reason",
    "created_at": "created_at",
}


def _build_insert() -> Insert:
    """Return a statement that takes one array for each field, and also writes the history."""
    columns = ReservationRow.__table__.c
    arrays = [
        bindparam(f"{field}_values", type_=ARRAY(columns[column].type))
        for column, field in _FIELDS_BY_COLUMN.items()
    ]
    given = func.unnest(*arrays).table_valued(*_FIELDS_BY_COLUMN).render_derived().c
    now = bindparam("now", type_=columns.updated_at.type)
    # Nobody could check in to one in progress, so the worker would release it at once.
    has_missed_check_in = and_(
        given.status == "approved",
        given.start_at <= now,
        given.end_at > now,
        given.resource_id.in_(select(ResourceRow.id).where(ResourceRow.check_in_minutes > 0)),
    )
    values = {column: given[column] for column in _FIELDS_BY_COLUMN} | {
        "created_at": func.coalesce(given.created_at, func.least(given.start_at, now)),
        "updated_at": now,
        "checked_in_at": case((has_missed_check_in, now)),
    }
    insertion = insert(ReservationRow).from_select(list(values), select(*values.values()))
    saved = insertion.returning(columns.id, columns.start_at, columns.end_at).cte("saved")
    return insert(ReservationEventRow).from_select(
        ["reservation_id", "start_at", "end_at", "type", "occurred_at"],
        select(saved, literal("imported"), now),
    )


_INSERT = _build_insert()


async def apply_reservation_import(
    context: OperatorContext,
    plan: ImportPlan[ImportedReservation],
    report_progress: ProgressCallback,
) -> None:
    # Of two imports of one file, the second waits here and then finds its rows stored.
    await context.connection.execute(_TAKE_IMPORT_LOCK)
    await compare_with_schedules(context.connection, plan)
    plan.require_valid()
    # Future rows go last: an approval that overlaps one waits until this transaction ends.
    records = sorted(plan.list_new_records(), key=lambda record: record.start)
    if not records:
        return
    for offset in range(0, len(records), BATCH_ROW_COUNT):
        batch = records[offset : offset + BATCH_ROW_COUNT]
        arrays = {
            f"{field}_values": [getattr(record, field) for record in batch]
            for field in _FIELDS_BY_COLUMN.values()
        }
        with refuse_concurrent_changes():
            await context.connection.execute(_INSERT, {**arrays, "now": context.now})
        if len(records) > BATCH_ROW_COUNT:
            report_progress(Progress("saving", offset + len(batch), len(records)))
    resource_ids = {record.resource_id for record in records}
    await context.connection.execute(
        select(_NOTIFY_OPEN_SCREENS).where(filter_by_ids(ResourceRow.id, resource_ids))
    )
    await record_activity(
        context, "import.reservations", plan.file_name, details=plan.count_outcomes()
    )
