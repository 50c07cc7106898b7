"""Step 3 of an import: save exactly what the preview showed."""

import asyncio
import io
from base64 import b64encode
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Any

from fastapi import APIRouter, Query, Response

from slotline.console.dependencies import Submission, SubmissionRequest
from slotline.console.refusals import ConsoleError
from slotline.console.sections.imports.choices import ImportQuery, read_chosen_table
from slotline.console.sections.imports.problem_text import convert_file_error
from slotline.core.errors import ErrorCode
from slotline.domains.context import OperatorContext
from slotline.domains.spreadsheets.plan import ImportPlan
from slotline.domains.spreadsheets.problems import InvalidFileError
from slotline.domains.spreadsheets.progress import ProgressCallback
from slotline.domains.spreadsheets.reservations.saving import apply_reservation_import
from slotline.domains.spreadsheets.resources.saving import apply_resource_import
from slotline.domains.spreadsheets.schemas import ImportKind
from slotline.domains.spreadsheets.service import plan_import
from slotline.domains.spreadsheets.uploads import delete_upload, find_upload, publish_progress
from slotline.domains.spreadsheets.users import saving as users

router = APIRouter()


@router.post("/check")
async def apply_import(submission: Submission, query: Annotated[ImportQuery, Query()]) -> Response:
    database, session_id = submission.app.database, submission.operator.session_id
    try:
        async with publish_progress(database, session_id) as report_progress:
            plan = await _rebuild_plan(submission, query, report_progress)
            results = await _apply_plan(submission, query.kind, plan, report_progress)
    except InvalidFileError as error:
        raise convert_file_error(error, submission.translate) from error
    return submission.render(
        "imports/result.html",
        kind=query.kind,
        file_name=plan.file_name,
        counts=plan.count_outcomes(),
        **results,
    )


async def _rebuild_plan(
    submission: SubmissionRequest, query: ImportQuery, report_progress: ProgressCallback
) -> ImportPlan[Any]:
    """Plan again, and refuse if the file or the stored data changed after the preview."""
    async with submission.app.database.connect() as connection:
        source = await find_upload(connection, submission.operator.session_id, query.kind)
        if source is None:
            raise ConsoleError(ErrorCode.VERSION_MISMATCH, "common.already_submitted")
        table = await read_chosen_table(source, query)
        options = query.build_options()
        plan = await plan_import(connection, query.kind, table, options, report_progress)
    digest = await asyncio.to_thread(plan.compute_digest)
    if plan.invalid_rows or digest != submission.values.get("digest"):
        raise ConsoleError(ErrorCode.VERSION_MISMATCH, "imports.stale_preview")
    return plan


async def _apply_plan(
    submission: SubmissionRequest,
    kind: ImportKind,
    plan: ImportPlan[Any],
    report_progress: ProgressCallback,
) -> dict[str, object]:
    """Return what the result page shows besides the counts."""
    match kind:
        case "users":
            return await _apply_user_plan(submission, plan, report_progress)
        case "resources":
            async with _begin_import(submission, kind) as context:
                return {"remaining": await apply_resource_import(context, plan)}
        case "reservations":
            async with _begin_import(submission, kind) as context:
                await apply_reservation_import(context, plan, report_progress)
            return {}


async def _apply_user_plan(
    submission: SubmissionRequest, plan: ImportPlan[Any], report_progress: ProgressCallback
) -> dict[str, object]:
    is_inviting = submission.values.get("access") == "invitation"
    credentials = None if is_inviting else await users.create_credentials(plan, report_progress)
    async with _begin_import(submission, "users") as context:
        result = await users.apply_user_import(context, plan, credentials)

    links = [invitation for invitation in result.invitations if invitation.url]
    csv_text = io.StringIO()
    if credentials is None:
        users.write_invitation_links(links, csv_text)
        secrets = [(link.display_name, link.username, link.url) for link in links]
    else:
        users.write_one_time_passwords(plan, credentials, csv_text)
        secrets = [
            (user.display_name, user.username, credential.one_time_password)
            for user, credential in zip(plan.list_new_records(), credentials, strict=True)
        ]
    return {
        "secret_kind": "links" if is_inviting else "passwords",
        "secrets": secrets,
        # The file is inside the page, because the server keeps no copy of a secret.
        "secrets_csv": b64encode(csv_text.getvalue().encode("utf-8-sig")).decode(),
        "emailed_count": len(result.invitations) - len(links),
        "remaining": result.deactivation and result.deactivation.approved_ahead,
        "unreviewed_resources": result.deactivation and result.deactivation.unreviewed_resources,
    }


@asynccontextmanager
async def _begin_import(
    submission: SubmissionRequest, kind: ImportKind
) -> AsyncIterator[OperatorContext]:
    async with submission.begin() as context:
        await delete_upload(context.connection, submission.operator.session_id, kind)
        yield context
