"""The list of resources, and each one's details and activation."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from slotline.console.dependencies import Page, Submission
from slotline.core.schema_types import Id
from slotline.domains.photos.service import MAX_UPLOAD_BYTES
from slotline.domains.resources import operator
from slotline.domains.resources.closures import list_remaining_reservations
from slotline.domains.resources.operator_schemas import ResourceChanges, ResourceFields
from slotline.domains.resources.records import get_resource_record, lock_resource_record
from slotline.domains.resources.table import (
    ResourceTableQuery,
    list_locations,
    list_types,
    load_resource_table,
)
from slotline.models.resources import RESOURCE_ICONS

router = APIRouter()


@router.get("")
async def show_resources(page: Page, query: Annotated[ResourceTableQuery, Query()]) -> Response:
    return page.render(
        "resources/index.html",
        query=query,
        table=await load_resource_table(page.connection, query),
        locations=await list_locations(page.connection),
    )


@router.get("/new")
async def show_new_resource(page: Page) -> Response:
    return page.render("resources/new.html", choices=await _load_choices(page))


@router.post("/new")
async def create_resource(submission: Submission) -> Response:
    async with submission.begin() as context:
        resource = await operator.create_resource(context, submission.parse(ResourceFields))
        return await submission.redirect(
            f"resources/{resource.id}/administrators", "resources.created", name=resource.name
        )


@router.get("/{resource_id}")
async def show_resource(page: Page, resource_id: Id) -> Response:
    resource = await get_resource_record(page.connection, resource_id)
    return page.render(
        "resources/details.html",
        resource=resource,
        values=resource.model_dump(include=set(ResourceChanges.model_fields)),
        choices=await _load_choices(page),
        max_photo_bytes=MAX_UPLOAD_BYTES,
    )


@router.post("/{resource_id}")
async def save_resource(submission: Submission, resource_id: Id) -> Response:
    async with submission.begin() as context:
        stored = await lock_resource_record(context.connection, resource_id)
        submission.require_unchanged(dict(stored))
        await operator.update_resource(context, resource_id, submission.parse(ResourceChanges))
        return await submission.redirect(f"resources/{resource_id}", "resources.details.saved")


@router.get("/{resource_id}/deactivate")
async def show_resource_deactivation(page: Page, resource_id: Id) -> Response:
    return page.render(
        "resources/deactivate.html",
        resource=await get_resource_record(page.connection, resource_id),
        affected=await list_remaining_reservations(page.connection, [resource_id], page.now),
    )


@router.post("/{resource_id}/deactivate")
async def deactivate_resource(submission: Submission, resource_id: Id) -> Response:
    async with submission.begin() as context:
        affected = await operator.deactivate_resource(context, resource_id)
        submission.require_unchanged({"reservation_ids": [item.id for item in affected]})
        return await submission.redirect(f"resources/{resource_id}", "resources.deactivated")


@router.post("/{resource_id}/activate")
async def activate_resource(submission: Submission, resource_id: Id) -> Response:
    async with submission.begin() as context:
        await operator.activate_resource(context, resource_id)
        return await submission.redirect(f"resources/{resource_id}", "resources.activated")


async def _load_choices(page: Page) -> dict[str, object]:
    return {
        "types": await list_types(page.connection),
        "locations": await list_locations(page.connection),
        "icons": RESOURCE_ICONS,
    }
