from collections.abc import Mapping

from pydantic_core import to_jsonable_python
from sqlalchemy import insert

from slotline.domains.activity.schemas import ActivityAction
from slotline.domains.context import OperatorContext
from slotline.models.activity import ActivityRow


async def record_activity(
    context: OperatorContext,
    action: ActivityAction,
    subject: str = "",
    *,
    subject_id: int | None = None,
    details: Mapping[str, object] | None = None,
) -> None:
    """Record a change. Every operator reads `details`, so they must hold no password or link."""
    await context.connection.execute(
        insert(ActivityRow),
        {
            "occurred_at": context.now,
            "operator_id": context.operator_id,
            "action": action,
            "subject": subject,
            "subject_id": subject_id,
            "details": to_jsonable_python(details or {}, fallback=str),
        },
    )


def diff_fields(before: Mapping[str, object], after: Mapping[str, object]) -> dict[str, object]:
    """Return `{field: {"from": old, "to": new}}` for each field of `after` that differs."""
    return {
        field: {"from": before.get(field), "to": value}
        for field, value in after.items()
        if before.get(field) != value
    }
