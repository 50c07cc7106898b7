"""Step 2 of an import: match the columns, and preview every change."""

import asyncio
from typing import Annotated, Any, get_args

from fastapi import APIRouter, Query, Response
from pydantic.alias_generators import to_camel

from slotline.console.dependencies import Page, PageRequest
from slotline.console.sections.imports.choices import (
    IGNORED,
    Encoding,
    ImportQuery,
    list_column_choices,
    read_chosen_table,
)
from slotline.console.sections.imports.preview import build_preview
from slotline.console.sections.imports.problem_text import describe_problem, describe_problems
from slotline.domains.accounts.queries import list_users
from slotline.domains.membership.deactivation import preview_deactivation
from slotline.domains.resources.records import list_resource_records
from slotline.domains.spreadsheets.plan import ImportPlan
from slotline.domains.spreadsheets.problems import InvalidFileError
from slotline.domains.spreadsheets.service import COLUMNS_BY_KIND, plan_import
from slotline.domains.spreadsheets.uploads import find_upload, publish_progress

router = APIRouter()


@router.get("/check")
async def show_import_preview(page: Page, query: Annotated[ImportQuery, Query()]) -> Response:
    session_id = page.operator.session_id
    source = await find_upload(page.connection, session_id, query.kind)
    if source is None:
        return page.render("imports/gone.html", kind=query.kind)

    variables = {"query": query, "source": source, **await _list_options(page, query)}
    try:
        table = await read_chosen_table(source, query)
        variables["column_choices"] = list_column_choices(table)
        async with publish_progress(page.app.database, session_id) as report_progress:
            plan = await plan_import(
                page.connection, query.kind, table, query.build_options(), report_progress
            )
    except InvalidFileError as error:
        file_error = describe_problems(error.problems, page.translate)
        return page.render("imports/check.html", file_error=file_error, **variables)

    # The column fields already show which ones are ignored.
    warnings = [warning for warning in plan.warnings if warning.code != "ignored_column"]
    return page.render(
        "imports/check.html",
        file_error=None,
        plan=plan,
        digest=await asyncio.to_thread(plan.compute_digest),
        counts=plan.count_outcomes() | {"error": len(plan.invalid_rows)},
        preview=build_preview(page, plan, query),
        preview_columns=[to_camel(field) for field in plan.fields],
        warnings=[describe_problem(warning, page.translate) for warning in warnings]
        + await _describe_deactivations(page, query, plan),
        can_invite=page.settings.public_url is not None,
        **variables,
    )


async def _list_options(page: PageRequest, query: ImportQuery) -> dict[str, object]:
    translate = page.translate
    columns = translate.list_options("imports.columns", COLUMNS_BY_KIND[query.kind])
    options: dict[str, object] = {
        "column_choices": [],
        "column_options": [(IGNORED, translate("imports.ignore")), *columns],
        "encoding_options": translate.list_options("imports.encodings", get_args(Encoding)),
    }
    if query.kind == "reservations":
        resources = await list_resource_records(page.connection)
        options["resource_options"] = [(resource.id, resource.name) for resource in resources]
        options["owner_options"] = [
            (user.id, f"{user.username} ({user.display_name})")
            for user in await list_users(page.connection)
        ]
    return options


async def _describe_deactivations(
    page: PageRequest, query: ImportQuery, plan: ImportPlan[Any]
) -> list[str]:
    switched = plan.index_changed_records("active")
    deactivated_ids = [row_id for row_id, record in switched.items() if not record.active]
    if not deactivated_ids:
        return []
    translate = page.translate
    if query.kind == "resources":
        return [translate("imports.deactivates_resources", count=len(deactivated_ids))]
    effects = await preview_deactivation(page.connection, deactivated_ids, page.now)
    sentences = [
        translate(
            "imports.deactivates_people",
            count=len(deactivated_ids),
            pending=len(effects.pending),
            approved=len(effects.approved_ahead),
        )
    ]
    if effects.unreviewed_resources:
        names = ", ".join(effects.unreviewed_resources)
        sentences.append(translate("imports.unreviewed_resources", names=names))
    return sentences
