"""Step 1 of an import: choose a file. The exports are here too, as its templates."""

from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse

from slotline.console.csv_download import CsvDownload
from slotline.console.dependencies import Page, PageRequest, Submission
from slotline.console.rendering import build_redirect
from slotline.console.sections.imports.problem_text import convert_file_error
from slotline.core.operator_fields import normalize_name
from slotline.domains.spreadsheets.limits import MAX_FILE_MEGABYTES, MAX_ROW_COUNT
from slotline.domains.spreadsheets.problems import InvalidFileError
from slotline.domains.spreadsheets.reservations.exporting import export_reservations
from slotline.domains.spreadsheets.resources.exporting import export_resources
from slotline.domains.spreadsheets.schemas import ImportKind
from slotline.domains.spreadsheets.service import COLUMNS_BY_KIND
from slotline.domains.spreadsheets.sources import load_source
from slotline.domains.spreadsheets.uploads import find_progress, publish_progress, save_upload
from slotline.domains.spreadsheets.users.exporting import export_users
from slotline.web.urls import encode_query

MAX_FILE_NAME_LENGTH = 200

router = APIRouter()


@router.get("")
async def show_import(page: Page, kind: ImportKind = "users") -> Response:
    return page.render(
        "imports/upload.html",
        kind=kind,
        kinds=list(COLUMNS_BY_KIND),
        max_megabytes=MAX_FILE_MEGABYTES,
        max_row_count=MAX_ROW_COUNT,
    )


@router.post("")
async def upload_import_file(submission: Submission, kind: ImportKind = "users") -> Response:
    file, session_id = submission.get_file("file"), submission.operator.session_id
    file_name = normalize_name(str(file.filename).replace("\0", ""))[-MAX_FILE_NAME_LENGTH:]
    database = submission.app.database
    try:
        async with publish_progress(database, session_id) as report_progress:
            source = await load_source(
                file_name, await file.read(), submission.now, report_progress
            )
    except InvalidFileError as error:
        raise convert_file_error(error, submission.translate) from error
    # Not submission.begin(): a corrected file of the same name and size is no repeat.
    async with database.begin() as transaction:
        await save_upload(transaction, session_id, kind, source)
    query = {"kind": kind, "defaultLanguage": submission.translate.language}
    return build_redirect(submission.request, "import/check" + encode_query(query))


@router.get("/progress")
async def get_import_progress(page: Page) -> Response:
    progress = await find_progress(page.connection, page.operator.session_id)
    if progress is None:
        return JSONResponse({"text": page.translate("imports.progress.waiting"), "share": None})
    text = page.translate(f"imports.progress.{progress.stage}", count=progress.done_count)
    share = progress.done_count / progress.total_count if progress.total_count else None
    return JSONResponse({"text": text, "share": share})


@router.get("/export")
async def download_export(page: Page, kind: ImportKind = "users") -> Response:
    download = CsvDownload(f"{kind}.csv")
    await _write_export(page, kind, download)
    return download.build_response()


async def _write_export(page: PageRequest, kind: ImportKind, download: CsvDownload) -> None:
    match kind:
        case "users":
            await export_users(page.connection, download.output)
        case "resources":
            await export_resources(page.connection, download.output)
        case "reservations":
            async with page.app.database.begin() as transaction:
                await export_reservations(transaction, download.output)
