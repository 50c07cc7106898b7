"""A resource's blackouts."""

from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.console.dependencies import Page, Submission
from slotline.core.schema_types import Id
from slotline.domains.blackouts import operator
from slotline.domains.blackouts.schemas import BlackoutFields
from slotline.domains.blackouts.service import load_blackout
from slotline.domains.resources.closures import list_affected_reservations
from slotline.domains.resources.records import get_resource_record, list_active_resource_ids

router = APIRouter(prefix="/{resource_id}/blackouts")


@router.get("")
async def show_blackouts(page: Page, resource_id: Id) -> Response:
    return page.render(
        "resources/blackouts.html",
        resource=await get_resource_record(page.connection, resource_id),
        blackouts=await operator.list_blackouts(page.connection, page.now, resource_id),
    )


@router.post("")
async def add_blackout(submission: Submission, resource_id: Id) -> Response:
    """Add the blackout, after a confirmation if it affects reservations."""
    fields = submission.parse(BlackoutFields)
    if "is_confirmed" not in submission.values:
        async with submission.app.database.connect() as connection:
            resource_ids = await _list_closed_ids(connection, submission, resource_id)
            blackout = await operator.resolve_blackout_times(connection, fields)
            affected = await operator.preview_blackouts(
                connection, resource_ids, blackout, submission.now
            )
            if affected:
                return submission.render(
                    "resources/add_blackout.html",
                    resource=await get_resource_record(connection, resource_id),
                    blackout=blackout,
                    affected=affected,
                    posted_values=submission.values,
                )
    async with submission.begin() as context:
        resource_ids = await _list_closed_ids(context.connection, submission, resource_id)
        affected = await operator.add_blackouts(context, resource_ids, fields)
        submission.require_unchanged({"reservation_ids": [item.id for item in affected]})
        return await submission.redirect(
            f"resources/{resource_id}/blackouts",
            "resources.blackouts.added",
            count=len(resource_ids),
        )


@router.get("/{blackout_id}")
async def show_blackout(page: Page, resource_id: Id, blackout_id: Id) -> Response:
    connection = page.connection
    blackout = await load_blackout(connection, resource_id, blackout_id)
    return page.render(
        "resources/remove_blackout.html",
        resource=await get_resource_record(connection, resource_id),
        blackout=blackout,
        affected=await list_affected_reservations(
            connection, [resource_id], blackout.interval, page.now
        ),
        matching_ids=await operator.list_matching_blackout_ids(connection, blackout),
    )


@router.post("/{blackout_id}")
async def remove_blackout(submission: Submission, resource_id: Id, blackout_id: Id) -> Response:
    async with submission.begin() as context:
        blackout = await load_blackout(context.connection, resource_id, blackout_id)
        blackout_ids = [blackout_id]
        if submission.values.get("all_resources") == "true":
            blackout_ids = await operator.list_matching_blackout_ids(context.connection, blackout)
            submission.require_unchanged({"matching_ids": blackout_ids})
        await operator.remove_blackouts(context, blackout_ids)
        return await submission.redirect(
            f"resources/{resource_id}/blackouts",
            "resources.blackouts.removed",
            count=len(blackout_ids),
        )


async def _list_closed_ids(
    connection: AsyncConnection, submission: Submission, resource_id: int
) -> set[int]:
    if submission.values.get("all_resources") == "true":
        return {resource_id, *await list_active_resource_ids(connection)}
    return {resource_id}
