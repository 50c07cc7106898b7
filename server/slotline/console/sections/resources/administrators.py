"""Who reviews a resource's requests."""

from fastapi import APIRouter, Response
from pydantic import BaseModel

from slotline.console.dependencies import Page, Submission
from slotline.core.schema_types import Id
from slotline.domains.resources.administrators import list_candidates, replace_administrators
from slotline.domains.resources.records import get_resource_record, lock_resource_record

router = APIRouter(prefix="/{resource_id}/administrators")


class AdministratorSelection(BaseModel):
    admin_ids: list[Id]


@router.get("")
async def show_resource_administrators(page: Page, resource_id: Id) -> Response:
    resource = await get_resource_record(page.connection, resource_id)
    return page.render(
        "resources/administrators.html",
        resource=resource,
        candidates=await list_candidates(page.connection, resource.admin_ids),
    )


@router.post("")
async def save_resource_administrators(submission: Submission, resource_id: Id) -> Response:
    async with submission.begin() as context:
        stored = await lock_resource_record(context.connection, resource_id)
        submission.require_unchanged(dict(stored))
        selection = submission.parse(AdministratorSelection)
        await replace_administrators(context, resource_id, selection.admin_ids)
        return await submission.redirect(
            f"resources/{resource_id}/administrators", "resources.administrators.saved"
        )
