"""Keeps a console session's file between the steps of an import, and publishes its progress."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import Database, DatabaseUnavailableError, Transaction
from slotline.domains.spreadsheets.problems import Problem
from slotline.domains.spreadsheets.progress import Progress, ProgressCallback
from slotline.domains.spreadsheets.schemas import ImportKind
from slotline.domains.spreadsheets.sources import Source
from slotline.models.imports import ImportProgressRow, ImportUploadRow

PROGRESS_INTERVAL_SECONDS = 0.5


async def save_upload(
    transaction: Transaction, session_id: UUID, kind: ImportKind, source: Source
) -> None:
    """Replace the session's earlier file of this kind."""
    await delete_upload(transaction, session_id, kind)
    await transaction.execute(
        insert(ImportUploadRow), {"session_id": session_id, "kind": kind, **asdict(source)}
    )


async def find_upload(
    connection: AsyncConnection, session_id: UUID, kind: ImportKind
) -> Source | None:
    statement = select(ImportUploadRow.__table__).filter_by(session_id=session_id, kind=kind)
    row = (await connection.execute(statement)).first()
    if row is None:
        return None
    warnings = [Problem(**warning) for warning in row.warnings]
    return Source(row.file_name, row.format, row.content, warnings)


async def delete_upload(transaction: Transaction, session_id: UUID, kind: ImportKind) -> None:
    await transaction.execute(delete(ImportUploadRow).filter_by(session_id=session_id, kind=kind))


async def find_progress(connection: AsyncConnection, session_id: UUID) -> Progress | None:
    statement = select(ImportProgressRow.__table__).filter_by(session_id=session_id)
    row = (await connection.execute(statement)).first()
    return Progress(row.stage, row.done_count, row.total_count) if row else None


@asynccontextmanager
async def publish_progress(database: Database, session_id: UUID) -> AsyncIterator[ProgressCallback]:
    """Store the latest progress at intervals, outside the import's own transaction."""
    reports: list[Progress] = []
    is_finished = asyncio.Event()

    async def store_reports() -> None:
        while not is_finished.is_set():
            with suppress(TimeoutError):
                await asyncio.wait_for(is_finished.wait(), PROGRESS_INTERVAL_SECONDS)
            if reports:
                progress = None if is_finished.is_set() else reports[-1]
                # Losing a report must not fail an import that may already be saved.
                with suppress(DatabaseUnavailableError, IntegrityError):
                    await _replace_progress(database, session_id, progress)

    task = asyncio.create_task(store_reports())
    try:
        yield reports.append
    finally:
        is_finished.set()
        await task


async def _replace_progress(
    database: Database, session_id: UUID, progress: Progress | None
) -> None:
    async with database.begin() as transaction:
        await transaction.execute(delete(ImportProgressRow).filter_by(session_id=session_id))
        if progress:
            statement = insert(ImportProgressRow).on_conflict_do_nothing()
            await transaction.execute(statement, {"session_id": session_id, **progress._asdict()})
