"""Deactivates a person after showing what depends on them, and activates them again."""

from fastapi import APIRouter, Response

from slotline.console.dependencies import Page, Submission
from slotline.core.schema_types import Id
from slotline.domains.accounts.queries import get_user
from slotline.domains.accounts.users import is_last_operator
from slotline.domains.membership.deactivation import (
    DeactivationPreview,
    activate_user,
    deactivate_user,
    preview_deactivation,
)

router = APIRouter()


@router.get("/{user_id}/deactivate")
async def show_person_deactivation(page: Page, user_id: Id) -> Response:
    user = await get_user(page.connection, user_id)
    preview = await preview_deactivation(page.connection, [user_id], page.now)
    return page.render(
        "people/deactivate.html",
        user=user,
        preview=preview,
        effects=_summarize_effects(preview),
        is_last_operator=await is_last_operator(page.connection, user_id),
    )


@router.post("/{user_id}/deactivate")
async def deactivate_person(submission: Submission, user_id: Id) -> Response:
    async with submission.begin() as context:
        user = await get_user(context.connection, user_id)
        preview = await preview_deactivation(context.connection, [user_id], context.now)
        submission.require_unchanged(_summarize_effects(preview))
        await deactivate_user(context, user_id)
        return await submission.redirect(
            f"people/{user_id}", "people.deactivate.done", name=user.display_name
        )


@router.post("/{user_id}/activate")
async def activate_person(submission: Submission, user_id: Id) -> Response:
    async with submission.begin() as context:
        user = await get_user(context.connection, user_id)
        await activate_user(context, user_id)
        return await submission.redirect(
            f"people/{user_id}", "people.activated", name=user.display_name
        )


def _summarize_effects(preview: DeactivationPreview) -> dict[str, object]:
    """Return what the operator confirms, so that the form is stale if it changes."""
    return {
        "pending_ids": [reservation.id for reservation in preview.pending],
        "unreviewed_resources": preview.unreviewed_resources,
    }
