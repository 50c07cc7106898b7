"""A resource's calendar feed, and the QR labels."""

from functools import lru_cache
from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.concurrency import run_in_threadpool
from markupsafe import Markup

from slotline.console.dependencies import ConsoleRequest, Page, Submission
from slotline.core.schema_types import Id
from slotline.domains.calendar_feed.resource_feed import create_resource_feed, revoke_resource_feed
from slotline.domains.resources.records import get_resource_record, lock_resource_record
from slotline.domains.resources.table import LabelQuery, list_labels, list_locations

router = APIRouter()

# The blank margin that a scanner needs, in modules (ISO/IEC 18004).
QUIET_ZONE_WIDTH = 4


@router.get("/labels")
async def show_labels(page: Page, query: Annotated[LabelQuery, Query()]) -> Response:
    resources = await list_labels(page.connection, query)
    return page.render(
        "resources/labels.html",
        query=query,
        locations=await list_locations(page.connection),
        resources=resources,
        qr_codes=await _render_qr_codes(page, [resource.id for resource in resources]),
    )


@router.get("/{resource_id}/sharing")
async def show_resource_sharing(page: Page, resource_id: Id) -> Response:
    return page.render(
        "resources/sharing.html",
        resource=await get_resource_record(page.connection, resource_id),
        qr_codes=await _render_qr_codes(page, [resource_id]),
    )


@router.post("/{resource_id}/feed")
async def create_feed(submission: Submission, resource_id: Id) -> Response:
    async with submission.begin() as context:
        resource = await lock_resource_record(context.connection, resource_id)
        submission.require_unchanged(dict(resource))
        path = await create_resource_feed(context, resource_id)
        public_url = submission.settings.public_url
        return await submission.render_secret(
            "resources/feed_link.html",
            f"resources/{resource_id}/sharing",
            resource=resource,
            link=f"{public_url or ''}{path}?language={submission.translate.language}",
            is_absolute=public_url is not None,
        )


@router.get("/{resource_id}/feed/revoke")
async def show_feed_revocation(page: Page, resource_id: Id) -> Response:
    resource = await get_resource_record(page.connection, resource_id)
    return page.render("resources/revoke_feed.html", resource=resource)


@router.post("/{resource_id}/feed/revoke")
async def revoke_feed(submission: Submission, resource_id: Id) -> Response:
    async with submission.begin() as context:
        await revoke_resource_feed(context, resource_id)
        return await submission.redirect(
            f"resources/{resource_id}/sharing", "resources.feed.revoked"
        )


async def _render_qr_codes(
    request: ConsoleRequest, resource_ids: list[int]
) -> dict[int, Markup] | None:
    """Return None without a public URL. A code takes milliseconds, so a sheet needs a thread."""
    public_url = request.settings.public_url
    if public_url is None:
        return None
    return await run_in_threadpool(
        lambda: {item: _render_qr_code(f"{public_url}/r/{item}") for item in resource_ids}
    )


@lru_cache(maxsize=1024)
def _render_qr_code(url: str) -> Markup:
    # Imported here, because the library would add to the memory of every idle worker.
    import segno

    code = segno.make_qr(url, error="m")
    return Markup(code.svg_inline(omitsize=True, border=QUIET_ZONE_WIDTH, light="white"))
