"""A resource's booking rules and opening hours."""

from collections.abc import Mapping

from fastapi import APIRouter, Response

from slotline.booking.local_time import OpeningPeriod
from slotline.console.dependencies import Page, Submission
from slotline.console.posted_form import FormValue
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import Id
from slotline.domains.groups.queries import list_groups
from slotline.domains.resources.opening_hours_text import (
    WEEKDAY_NAMES,
    format_day_hours,
    parse_day_hours,
)
from slotline.domains.resources.operator_rules import set_opening_hours, set_rules
from slotline.domains.resources.operator_schemas import RuleChanges
from slotline.domains.resources.records import get_resource_record, lock_resource_record

router = APIRouter(prefix="/{resource_id}")

# Prefilled for a resource that is always open, in case the operator limits its hours.
_SUGGESTED_PERIODS = [OpeningPeriod(weekday, 8 * 60, 18 * 60) for weekday in range(1, 6)]


@router.get("/rules")
async def show_resource_rules(page: Page, resource_id: Id) -> Response:
    resource = await get_resource_record(page.connection, resource_id)
    return page.render(
        "resources/rules.html",
        resource=resource,
        values=resource.model_dump(include=set(RuleChanges.model_fields)),
        groups=await list_groups(page.connection),
    )


@router.post("/rules")
async def save_resource_rules(submission: Submission, resource_id: Id) -> Response:
    async with submission.begin() as context:
        stored = await lock_resource_record(context.connection, resource_id)
        submission.require_unchanged(dict(stored))
        await set_rules(context, resource_id, submission.parse(RuleChanges))
        return await submission.redirect(f"resources/{resource_id}/rules", "resources.rules.saved")


@router.get("/opening-hours")
async def show_opening_hours(page: Page, resource_id: Id) -> Response:
    resource = await get_resource_record(page.connection, resource_id)
    return page.render(
        "resources/opening_hours.html",
        resource=resource,
        values=_format_week(resource.opening_periods),
        weekday_names=WEEKDAY_NAMES,
    )


@router.post("/opening-hours")
async def save_opening_hours(submission: Submission, resource_id: Id) -> Response:
    async with submission.begin() as context:
        stored = await lock_resource_record(context.connection, resource_id)
        submission.require_unchanged(_format_week(stored.opening_periods))
        await set_opening_hours(context, resource_id, _parse_week(submission.values))
        return await submission.redirect(
            f"resources/{resource_id}/opening-hours", "resources.hours.saved"
        )


def _format_week(periods: list[OpeningPeriod]) -> dict[str, str]:
    """Return the form's values: `mode`, and one field named for each weekday."""
    days = {
        name: format_day_hours(periods or _SUGGESTED_PERIODS, weekday)
        for weekday, name in enumerate(WEEKDAY_NAMES, start=1)
    }
    return {"mode": "weekly" if periods else "always", **days}


def _parse_week(values: Mapping[str, FormValue]) -> list[OpeningPeriod]:
    if values.get("mode") == "always":
        return []
    periods = [
        period
        for name in WEEKDAY_NAMES
        for period in parse_day_hours(name, str(values.get(name, "")))
    ]
    if not periods:
        raise InvalidFieldError("mode", FieldErrorCode.REQUIRED, "At least one day needs hours")
    return periods
