from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.config import Settings
from slotline.core.database import Database, DatabaseUnavailableError
from slotline.core.revisions import get_head_revision, is_schema_current, load_current_revision
from slotline.domains.checks.attention import (
    LONG_WAIT_HOURS,
    list_overdue_requests,
    list_unadministered_resources,
)
from slotline.domains.checks.result import CheckResult
from slotline.domains.checks.sign_in import check_directory, check_password_links
from slotline.domains.mail.outbox import load_outbox_backlog
from slotline.domains.mail.smtp import MailServerError, probe_mail_server
from slotline.domains.photos.schemas import PhotoSize
from slotline.domains.photos.storage import build_photo_path, probe_media_directory
from slotline.models.base import order_by_name
from slotline.models.resources import ResourceRow


async def run_checks(settings: Settings, now: datetime) -> list[CheckResult]:
    try:
        async with Database(settings.database_url) as database, database.connect() as connection:
            results = await _check_database(database, connection, settings, now)
    except DatabaseUnavailableError as error:
        results = [CheckResult("database", "error", error.cause_text)]
    return [*results, await _check_mail(settings)]


async def _check_database(
    database: Database, connection: AsyncConnection, settings: Settings, now: datetime
) -> list[CheckResult]:
    version = await connection.scalar(select(func.current_setting("server_version")))
    reachable = CheckResult("database", "ok", f"PostgreSQL {version}")
    revision = await load_current_revision(connection)
    if not await is_schema_current(connection):
        detail = (
            f"at {revision or 'none'}, expected {get_head_revision()}; run: slotline db upgrade"
        )
        return [reachable, CheckResult("migrations", "error", detail)]
    await database.require_writable()
    return [
        reachable,
        CheckResult("migrations", "ok", f"at {revision}"),
        await _check_administrators(connection),
        await _check_waiting_requests(connection, now),
        await _check_photos(connection, settings),
        await _check_worker(connection, settings, now),
        await check_password_links(connection, settings, now),
        await check_directory(connection, settings, now),
    ]


async def _check_administrators(connection: AsyncConnection) -> CheckResult:
    if names := [item.resource_name for item in await list_unadministered_resources(connection)]:
        detail = f"no active administrator for: {'; '.join(names)}"
        return CheckResult("administrators", "warning", detail)
    return CheckResult("administrators", "ok", "every resource has an active administrator")


async def _check_waiting_requests(connection: AsyncConnection, now: datetime) -> CheckResult:
    overdue = await list_overdue_requests(connection, now)
    counts = [f"{item.resource_name} ({item.request_count})" for item in overdue]
    if counts:
        detail = f"pending for more than {LONG_WAIT_HOURS} hours: {'; '.join(counts)}"
        return CheckResult("requests", "warning", detail)
    return CheckResult("requests", "ok", f"none pending for more than {LONG_WAIT_HOURS} hours")


async def _check_photos(connection: AsyncConnection, settings: Settings) -> CheckResult:
    directory = settings.media_directory.absolute()
    try:
        await probe_media_directory(directory)
    except OSError as error:
        detail = f"{directory} is not a writable directory: {error.strerror}"
        return CheckResult("photos", "error", detail)

    statement = select(ResourceRow.name, ResourceRow.photo_id).order_by(
        order_by_name(ResourceRow.name)
    )
    names = [
        name
        for name, photo_id in await connection.execute(statement)
        if photo_id and not build_photo_path(directory, photo_id, PhotoSize.CARD).exists()
    ]
    if names:
        return CheckResult("photos", "warning", f"missing from {directory}: {'; '.join(names)}")
    return CheckResult("photos", "ok", f"stored in {directory}")


async def _check_worker(
    connection: AsyncConnection, settings: Settings, now: datetime
) -> CheckResult:
    backlog = await load_outbox_backlog(connection, now)
    if not backlog.overdue_count:
        return CheckResult("worker", "ok", "no overdue mail")
    summary = f"overdue mail: {backlog.overdue_count} since {backlog.oldest_queued_at:%F %R} UTC"
    if not settings.mail_enabled:
        return CheckResult("worker", "warning", f"{summary}; SLOTLINE_SMTP_HOST is not set")
    if backlog.last_error:
        return CheckResult("worker", "error", f"{summary}; last error: {backlog.last_error}")
    return CheckResult("worker", "error", f"{summary}; is `slotline worker` running?")


async def _check_mail(settings: Settings) -> CheckResult:
    if not settings.mail_enabled:
        return CheckResult("mail", "ok", "off: SLOTLINE_SMTP_HOST is not set")
    try:
        await probe_mail_server(settings)
    except MailServerError as error:
        return CheckResult("mail", "error", str(error))
    return CheckResult("mail", "ok", f"connected to {settings.smtp_host}")
